package history_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

func getOptionNames(page *api.HistoryFilterOptionPage) []string {
	return database.MapRows(page.Items, func(option api.HistoryFilterOption) string { return option.Name })
}

func TestMemberOptionsListAdminsAndPastAndPresentColleagues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSite := f.CreateSite(t, "Site B", "Europe/Berlin")
	f.SetMemberSites(t, f.CreateMember(t, api.RoleAuditor).ID, otherSite.ID)
	f.CreateMember(t, api.RoleManager, otherSite.ID)
	f.CreateMember(t, api.RoleAdmin, otherSite.ID)
	f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin)

	response, err := f.worker.ListHistoryMembersWithResponse(t.Context(), nil)

	require.NoError(t, err)
	require.Equal(t, []string{"Test admin", "Test auditor", "Test worker"}, getOptionNames(response.JSON200))
}

func TestTemplateOptionsIncludeArchivedTemplate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	newFixtureOnServer(t, f.WithNewOrganisation(t))
	f.ExecuteSQL(t, "UPDATE templates SET archived_at = updated_at")

	response, err := f.worker.ListHistoryTemplatesWithResponse(t.Context(), nil)

	require.NoError(t, err)
	require.Equal(t, []api.HistoryFilterOption{{ID: f.version.TemplateID, Name: "Chiller checks", Active: false}},
		response.JSON200.Items)
}

func TestTemplateOptionsPageThroughSearchResultsByName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, name := range []string{"cafe opening", "Café closing"} {
		content := f.version.Content
		content.Name = name
		f.CreateTemplateVersion(t, f.worker, content)
	}
	params := api.ListHistoryTemplatesParams{Search: new("CAFE"), Limit: new(1)}

	firstPage, err := f.worker.ListHistoryTemplatesWithResponse(t.Context(), &params)
	require.NoError(t, err)
	params.Cursor = firstPage.JSON200.NextCursor
	secondPage, err := f.worker.ListHistoryTemplatesWithResponse(t.Context(), &params)
	require.NoError(t, err)

	require.Equal(t, []string{"Café closing"}, getOptionNames(firstPage.JSON200))
	require.Equal(t, []string{"cafe opening"}, getOptionNames(secondPage.JSON200))
	require.Nil(t, secondPage.JSON200.NextCursor)
}
