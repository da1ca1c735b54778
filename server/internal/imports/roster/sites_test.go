package roster_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testfiles"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/imports/roster"
)

var (
	leeds = database.Site{ID: ids.New(), Code: "007", Name: "Leeds, Kirkgate", TimeZone: "Europe/London"}
	york  = database.Site{ID: ids.New(), Code: "YK", Name: "York", TimeZone: "Europe/London"}
)

func readLines(t *testing.T, lines ...string) document.Document {
	t.Helper()
	source, err := document.ReadSpreadsheet(document.File{Name: "file.csv", Content: []byte(strings.Join(lines, "\n"))})
	require.NoError(t, err)
	return source
}

func planSites(t *testing.T, defaultTimeZone string, lines ...string) roster.SitePlan {
	t.Helper()
	sheet, err := roster.SelectSiteSheet(readLines(t, lines...), columns.Choices{}, defaultTimeZone)
	require.NoError(t, err)
	return sheet.PlanImport([]database.Site{leeds, york})
}

func TestSitePlanReadsTimeZoneAsPeopleWriteIt(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"GMT+01:00 Europe/Madrid":      "Europe/Madrid",
		"(UTC-05:00) America/New York": "America/New_York",
		"europe/rome (CET)":            "Europe/Rome",
		"Europe/Oslo GMT+1":            "Europe/Oslo",
		"AMERICA/PORT-AU-PRINCE":       "America/Port-au-Prince",
		"Asia/Saigon":                  "Asia/Saigon",
		"us/pacific":                   "US/Pacific",
		"utc":                          "UTC",
	} {
		t.Run(text, func(t *testing.T) {
			plan := planSites(t, "", "Code,Name,Time zone", "1,Hull,"+text)

			require.Empty(t, plan.Result.Errors)
			require.Equal(t, expected, plan.Changes[0].Input.TimeZone)
		})
	}
}

func TestSitePlanReportsRowError(t *testing.T) {
	t.Parallel()
	longCode := strings.Repeat("9", 41)
	for row, expected := range map[string]api.ImportRowError{
		",Bath,UTC":            {Code: "value_missing", Column: "code"},
		"B2,,UTC":              {Code: "value_missing", Column: "name"},
		"B2,Bath,":             {Code: "value_missing", Column: "timeZone"},
		"B2,Bath,Europe/Bath":  {Code: "time_zone_unknown", Column: "timeZone", Value: "Europe/Bath"},
		"B2,Bath,GMT":          {Code: "time_zone_unknown", Column: "timeZone", Value: "GMT"},
		"h1,Bath,UTC":          {Code: "duplicate", Column: "code", Value: "h1", FirstRowNumber: new(2)},
		longCode + ",Bath,UTC": {Code: "value_too_long", Column: "code", Value: longCode, MaxLength: new(40)},
	} {
		t.Run(row, func(t *testing.T) {
			expected.RowNumber = 3

			plan := planSites(t, "", "Code,Name,Time zone", "H1,Hull,UTC", row)

			require.Equal(t, []api.ImportRowError{expected}, plan.Result.Errors)
			require.Len(t, plan.Changes, 1)
		})
	}
}

func TestSitePlanFindsColumnsInAnyLayout(t *testing.T) {
	t.Parallel()
	workbook := testfiles.BuildWorkbook(t,
		testfiles.Sheet{Name: "Notes", Rows: []string{"Updated monthly"}},
		testfiles.Sheet{Name: "Branches", Rows: []string{"Code|Name|TZ", "01|Hull|UTC"}})
	for name, text := range map[string]string{
		"title and other columns": "Branches;;;\n\nTIMEZONE;Region;Branch name;Branch No.\nUTC;North;Hull;01\n;A note;;",
		"no header":               "01,Hull,UTC",
		"unknown header":          "Tunnus,Nimi,Aikavyöhyke\n01,Hull,UTC",
		"repeated header":         "Code,Name,TZ\n01,Hull,UTC\nCode,Name,TZ",
		"second sheet":            string(workbook),
	} {
		t.Run(name, func(t *testing.T) {
			plan := planSites(t, "", text)

			require.Empty(t, plan.Result.Errors)
			require.Len(t, plan.Changes, 1)
			require.Equal(t, api.SiteInput{Code: "01", Name: "Hull", TimeZone: "UTC"}, *plan.Changes[0].Input)
		})
	}
}

func TestSitePlanDoesNotTakeOtherColumnAsName(t *testing.T) {
	t.Parallel()

	plan := planSites(t, "", "Code,Region", "YK,North")

	require.Equal(t, []api.ColumnMeaning{api.ColumnMeaningName}, plan.Result.Layout.MissingMeanings)
	require.Empty(t, plan.Changes)
}

func TestDefaultTimeZoneAppliesOnlyToNewSites(t *testing.T) {
	t.Parallel()

	plan := planSites(t, "Europe/Paris", "Code,Name", "yk,York", "P1,Paris")

	require.Len(t, plan.Changes, 1)
	require.Equal(t, api.SiteInput{Code: "P1", Name: "Paris", TimeZone: "Europe/Paris"}, *plan.Changes[0].Input)
}

func TestSitePlanMatchesCodeThatLostLeadingZeros(t *testing.T) {
	t.Parallel()

	plan := planSites(t, "", "Code,Name", "7,Leeds Market")

	require.Equal(t, []api.ImportChange{{
		RowNumber: 2, Action: api.ImportChangeActionUpdate, Key: "007", Name: "Leeds Market",
		Fields: []api.ImportFieldChange{{Column: api.ColumnMeaningName, From: leeds.Name, To: "Leeds Market"}},
	}}, plan.Result.Changes)
}
