package imports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const sitesCSV = "Code,Name,Time zone\n007,Málaga,Europe/Madrid\nsite a,Harbour,Europe/Dublin\n009,Rye,Europe/Rye"

func applySites(t testing.TB, admin *testserver.Member, content string) *apiclient.ApplySiteImportResponse {
	t.Helper()
	response, err := admin.ApplySiteImportWithBodyWithResponse(t.Context(), nil,
		multipartContentType, buildFileBody("sites.csv", content))
	require.NoError(t, err)
	return response
}

// listCounts returns the numbers of created, updated, unchanged and invalid rows.
func listCounts(result *api.ImportResult) []int {
	return []int{result.CreateCount, result.UpdateCount, result.UnchangedCount, result.ErrorCount}
}

func TestSitePreviewStoresNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response, err := server.CreateMember(t, api.RoleAdmin).PreviewSiteImportWithBodyWithResponse(t.Context(), nil,
		multipartContentType, buildFileBody("sites.csv", sitesCSV))

	require.NoError(t, err)
	require.Equal(t, []int{1, 1, 0, 1}, listCounts(response.JSON200))
	require.Zero(t, server.CountRows(t, "sites WHERE name <> 'Site A'"))
}

func TestSiteImportSavesValidRowsByCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateMember(t, api.RoleAdmin)

	applySites(t, admin, sitesCSV)

	response, err := admin.ListSitesWithResponse(t.Context())
	require.NoError(t, err)
	require.Equal(t, []api.Site{
		{ID: server.Site.ID, Code: "Site A", Name: "Harbour", TimeZone: "Europe/Dublin", Active: true},
		{ID: (*response.JSON200)[1].ID, Code: "007", Name: "Málaga", TimeZone: "Europe/Madrid", Active: true},
	}, *response.JSON200)
}

func TestSecondSiteImportChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateMember(t, api.RoleAdmin)
	applySites(t, admin, sitesCSV)

	response := applySites(t, admin, sitesCSV)

	require.Equal(t, []int{0, 0, 2, 1}, listCounts(response.JSON200))
	require.Equal(t, 2, server.CountRows(t, "audit_log"))
}

func TestSiteImportLeavesSameCodeInOtherOrganisation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	applySites(t, server.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin), sitesCSV)

	require.Equal(t, 1, server.CountRows(t, "sites WHERE id = $1 AND name = 'Site A'", server.Site.ID))
}

func TestRefusedSiteImportStoresNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateMember(t, api.RoleAdmin)
	for expectedCode, content := range map[string]string{
		"import_column_missing": "Name,Time zone\nHull,UTC",
		"import_file_corrupt":   sitesCSV + "\n010,\"Hull,UTC\n011,Bath,UTC",
	} {
		response := applySites(t, admin, content)

		testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, expectedCode)
		require.Equal(t, 1, server.CountRows(t, "sites"))
	}
}

func TestSitePreviewRejectsUnknownDefaultTimeZone(t *testing.T) {
	t.Parallel()
	admin := testserver.New(t).CreateMember(t, api.RoleAdmin)

	response, err := admin.PreviewSiteImportWithBodyWithResponse(t.Context(),
		&api.PreviewSiteImportParams{DefaultTimeZone: new("Europe/Rye")},
		multipartContentType, buildFileBody("sites.csv", sitesCSV))

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "time_zone_unknown")
}

func TestSampleFilesImportWithoutErrors(t *testing.T) {
	t.Parallel()
	admin := testserver.New(t).CreateMember(t, api.RoleAdmin)
	siteSample, err := admin.GetSiteImportSampleWithResponse(t.Context())
	require.NoError(t, err)
	memberSample, err := admin.GetMemberImportSampleWithResponse(t.Context())
	require.NoError(t, err)

	require.Equal(t, []int{3, 0, 0, 0}, listCounts(applySites(t, admin, siteSample.JSON200.Content).JSON200))
	require.Equal(t, []int{4, 0, 0, 0}, listCounts(applyMembers(t, admin, memberSample.JSON200.Content)))
}
