package exports_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestFilterSelectsCompletedRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateMember(t, api.RoleAdmin)
	londonID := admin.SubmitRun(t, f.buildRun("-18", "pass")).Summary.ID.String()
	admin.PushRun(t, f.buildRun("-18"))
	// StartTime is still 10 January in Honolulu.
	f.Site = f.CreateSite(t, "Honolulu", "Pacific/Honolulu")
	f.version = f.CreateTemplateVersion(t, admin, testserver.BuildContent(testserver.BuildStep(api.StepTypeYesno)))
	honoluluID := admin.SubmitRun(t, f.buildRun("yes")).Summary.ID.String()
	bySite, byTemplate, byDate := f.filter, f.filter, f.filter
	bySite.Sites, byTemplate.Templates = []uuid.UUID{f.Site.ID}, []uuid.UUID{f.version.TemplateID}
	byDate.From.Time, byDate.To.Time = testserver.StartTime, testserver.StartTime

	for name, test := range map[string]struct {
		member      *testserver.Member
		filter      api.GetExportSummaryParams
		expectedIDs []string
	}{
		"of all sites for an executive": {f.CreateMember(t, api.RoleExecutive), f.filter, []string{honoluluID, londonID}},
		"of own sites for a manager":    {f.manager, f.filter, []string{londonID}},
		"by site":                       {admin, bySite, []string{honoluluID}},
		"by template":                   {admin, byTemplate, []string{honoluluID}},
		"by site-local date":            {admin, byDate, []string{londonID}},
	} {
		t.Run(name, func(t *testing.T) {
			caller := fixture{manager: test.member, filter: test.filter}

			require.Equal(t, test.expectedIDs, caller.fetchColumns(t, api.ExportTableRuns)["Run ID"])
		})
	}
}

func TestFilterIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	foreign := f.WithNewOrganisation(t)
	foreignVersion := foreign.CreateTemplateVersion(t, foreign.CreateMember(t, api.RoleAdmin), f.version.Content)
	otherSite, foreignSite, foreignTemplate, unknownTemplate := f.filter, f.filter, f.filter, f.filter
	otherSite.Sites = []uuid.UUID{f.CreateSite(t, "Site B", "Europe/Berlin").ID}
	foreignSite.Sites = []uuid.UUID{foreign.Site.ID}
	foreignTemplate.Templates = []uuid.UUID{foreignVersion.TemplateID}
	unknownTemplate.Templates = []uuid.UUID{ids.New()}
	reversedDates := api.GetExportSummaryParams{From: f.filter.To, To: f.filter.From}

	for name, test := range map[string]struct {
		role         api.Role
		filter       api.GetExportSummaryParams
		expectedCode string
	}{
		"for an auditor":          {api.RoleAuditor, f.filter, "role_forbidden"},
		"for another site":        {api.RoleManager, otherSite, "site_forbidden"},
		"for a foreign site":      {api.RoleAdmin, foreignSite, "organisation_forbidden"},
		"for a foreign template":  {api.RoleAdmin, foreignTemplate, "organisation_forbidden"},
		"for an unknown template": {api.RoleAdmin, unknownTemplate, "template_not_found"},
		"for reversed dates":      {api.RoleAdmin, reversedDates, "date_range_invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			response, err := f.CreateMember(t, test.role).DownloadEvidenceWithResponse(
				t.Context(), new(api.DownloadEvidenceParams(test.filter)))

			require.NoError(t, err)
			require.Equal(t, test.expectedCode, response.ApplicationProblemJSONDefault.Code)
		})
	}
}
