package roster_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/imports/roster"
)

func fuzzSpreadsheet(f *testing.F, checkSource func(*testing.T, document.Document)) {
	f.Fuzz(func(t *testing.T, text string) {
		if source, err := document.ReadSpreadsheet(document.File{Name: "file.csv", Content: []byte(text)}); err == nil {
			checkSource(t, source)
		}
	})
}

func FuzzSecondSiteImportChangesNothing(f *testing.F) {
	f.Add("Code;Name;Time zone\n01;Hull;GMT+00:00 europe/london\n1;Rye;\nb2;Bath;UTC\nB2;;x")
	f.Add("01,Hull,UTC")
	fuzzSpreadsheet(f, func(t *testing.T, source document.Document) {
		sheet, err := roster.SelectSiteSheet(source, columns.Choices{}, "UTC")
		require.NoError(t, err)
		var sites []database.Site
		for _, change := range sheet.PlanImport(nil).Changes {
			input := change.Input
			sites = append(sites, database.Site{ID: ids.New(), Code: input.Code, Name: input.Name, TimeZone: input.TimeZone})
		}

		require.Empty(t, sheet.PlanImport(sites).Changes)
	})
}

func FuzzSecondMemberImportChangesNothing(f *testing.F) {
	f.Add("Email,First name,Name,Role,Sites\nA@example.com,Ann,Li,Admin,\"7, YK\"\nb@example.com,,Ben,,York")
	f.Add("Ann Li,ann@example.com,worker,007")
	fuzzSpreadsheet(f, func(t *testing.T, source document.Document) {
		sheet, err := roster.SelectMemberSheet(source, columns.Choices{})
		require.NoError(t, err)
		state := roster.OrganisationState{AdminID: ids.New(), Sites: []database.Site{leeds, york}}
		for _, invite := range sheet.PlanImport(state).NewInvites {
			state.Members = append(state.Members, database.MemberDetail{
				ID: ids.New(), Email: invite.Email, Name: invite.Name, Role: string(invite.Role), SiteIds: invite.SiteIds,
				Active: true,
			})
		}

		require.Empty(t, sheet.PlanImport(state).Result.Changes)
	})
}
