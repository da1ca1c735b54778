package schedules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

func parseDate(t *testing.T, value string) time.Time {
	t.Helper()
	date, err := time.Parse(time.DateOnly, value)
	require.NoError(t, err)
	return date
}

func TestResolveLocalTime(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ zone, date, dueTime, expected string }{
		"Berlin before clocks go forward": {"Europe/Berlin", "2027-03-27", "09:00", "2027-03-27T08:00:00Z"},
		"Berlin after clocks go forward":  {"Europe/Berlin", "2027-03-28", "09:00", "2027-03-28T07:00:00Z"},
		"Berlin skipped time":             {"Europe/Berlin", "2027-03-28", "02:30", "2027-03-28T01:30:00Z"},
		"Berlin repeated time":            {"Europe/Berlin", "2027-10-31", "02:30", "2027-10-31T00:30:00Z"},
		"New York skipped time":           {"America/New_York", "2027-03-14", "02:30", "2027-03-14T07:30:00Z"},
		"New York repeated time":          {"America/New_York", "2027-11-07", "01:30", "2027-11-07T05:30:00Z"},
		"half-hour gap":                   {"Australia/Lord_Howe", "2027-10-03", "02:15", "2027-10-02T15:45:00Z"},
		"furthest ahead of UTC":           {"Pacific/Kiritimati", "2027-01-11", "00:00", "2027-01-10T10:00:00Z"},
	} {
		t.Run(name, func(t *testing.T) {
			location, err := timezone.LoadLocation(testCase.zone)
			require.NoError(t, err)

			dueAt := resolveLocalTime(parseDate(t, testCase.date), testCase.dueTime, location)

			require.Equal(t, testCase.expected, dueAt.Format(time.RFC3339))
		})
	}
}

func TestListOccurrencesSelectsDates(t *testing.T) {
	t.Parallel()
	startDate, endDate := parseDate(t, "2027-01-11"), parseDate(t, "2027-01-18")
	for name, testCase := range map[string]struct {
		schedule database.Schedule
		expected []string
	}{
		"once on its start date": {database.Schedule{Recurrence: "once", StartDate: startDate}, []string{"11 Jan"}},
		"daily from start to end inclusive": {
			database.Schedule{Recurrence: "daily", StartDate: parseDate(t, "2027-01-16"), EndDate: &endDate},
			[]string{"16 Jan", "17 Jan", "18 Jan"},
		},
		"weekly on Monday and Sunday": {
			database.Schedule{Recurrence: "weekly", Weekdays: []int{1, 7}, StartDate: startDate, EndDate: &endDate},
			[]string{"11 Jan", "17 Jan", "18 Jan"},
		},
		"monthly day 31 on the last day of a shorter month": {
			database.Schedule{Recurrence: "monthly", MonthDay: new(31)},
			[]string{"31 Jan", "28 Feb", "31 Mar", "30 Apr"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			testCase.schedule.DueTimes = []string{"09:00"}

			occurrences := listOccurrences(testCase.schedule, time.UTC, parseDate(t, "2027-01-01"), parseDate(t, "2027-04-30"))

			dates := database.MapRows(occurrences, func(due occurrence) string { return due.dueDate.Format("2 Jan") })
			require.Equal(t, testCase.expected, dates)
		})
	}
}
