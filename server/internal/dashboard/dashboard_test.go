package dashboard_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

var lastWeek = api.GetDashboardParams{From: getDate(-6), To: getDate(0)}

func fetchMetrics(t *testing.T, member *testserver.Member, params api.GetDashboardParams) api.DashboardMetrics {
	t.Helper()
	response, err := member.GetDashboardWithResponse(t.Context(), &params)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200.Metrics
}

// auditFixture is a manager with a published audit that has one number step.
type auditFixture struct {
	*testserver.Server
	manager *testserver.Member
	step    api.Step
	version api.TemplateVersion
}

func newAuditFixture(t *testing.T) auditFixture {
	server := testserver.New(t)
	manager := server.CreateMember(t, api.RoleManager)
	step := testserver.BuildStep(api.StepTypeNumber)
	step.Max, step.Unit = new(5.0), "°C"
	content := testserver.BuildContent(step)
	content.Category = api.CategoryAudit
	return auditFixture{server, manager, step, server.CreateTemplateVersion(t, manager, content)}
}

func (f auditFixture) submitRun(t *testing.T, version api.TemplateVersion, value string) uuid.UUID {
	return f.manager.SubmitRun(t, buildRunInput(version, f.Site.ID, f.Clock.Now(), value)).Summary.ID
}

func (f auditFixture) publishVersion(t *testing.T, number int, step api.Step) api.TemplateVersion {
	version := f.version
	version.ID, version.Version, version.Content = ids.New(), number, testserver.BuildContent(step)
	f.ExecuteSQL(t, `
		INSERT INTO template_versions (id, version, content,
			template_id, org_id, updated_by, updated_at, published_at, name, category, step_count)
		SELECT $2, $3, $4, template_id, org_id, updated_by, updated_at, published_at, name, category, step_count
		FROM template_versions WHERE id = $1`, f.version.ID, version.ID, number, version.Content)
	return version
}

func TestGetDashboardRejectsInvalidRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherSite, foreignSite := lastWeek, lastWeek
	otherSite.Sites = []uuid.UUID{server.CreateSite(t, "Site B", "Europe/Berlin").ID}
	foreignSite.Sites = []uuid.UUID{server.WithNewOrganisation(t).Site.ID}
	reversed := api.GetDashboardParams{From: getDate(1), To: getDate(0)}
	tooLong := api.GetDashboardParams{From: getDate(-1830), To: getDate(0)}

	for name, testCase := range map[string]struct {
		role           api.Role
		params         api.GetDashboardParams
		expectedStatus int
		expectedCode   string
	}{
		"worker":             {api.RoleWorker, lastWeek, http.StatusForbidden, "role_forbidden"},
		"auditor":            {api.RoleAuditor, lastWeek, http.StatusForbidden, "role_forbidden"},
		"other site":         {api.RoleManager, otherSite, http.StatusForbidden, "site_forbidden"},
		"other organisation": {api.RoleExecutive, foreignSite, http.StatusForbidden, "organisation_forbidden"},
		"reversed range":     {api.RoleManager, reversed, http.StatusBadRequest, "date_range_invalid"},
		"range over limit":   {api.RoleManager, tooLong, http.StatusBadRequest, "date_range_too_long"},
	} {
		t.Run(name, func(t *testing.T) {
			member := server.CreateMember(t, testCase.role)

			response, err := member.GetDashboardWithResponse(t.Context(), &testCase.params)

			require.NoError(t, err)
			problem := response.ApplicationProblemJSONDefault
			testserver.RequireProblem(t, problem, testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestDashboardCoversSitesOfRole(t *testing.T) {
	t.Parallel()
	fixture := newAuditFixture(t)
	for _, siteID := range []uuid.UUID{fixture.Site.ID, fixture.CreateSite(t, "Site B", "Europe/Berlin").ID} {
		fixture.CreateAssignment(t, fixture.version, siteID, nil, testserver.StartTime.Add(-time.Hour))
	}

	for role, expectedCount := range map[api.Role]int{api.RoleManager: 1, api.RoleExecutive: 2, api.RoleAdmin: 2} {
		metrics := fetchMetrics(t, fixture.CreateMember(t, role), lastWeek)

		require.Equal(t, expectedCount, metrics.Current.OverdueCount, role)
	}
}

func TestDashboardOmitsRatesWhenNothingIsDue(t *testing.T) {
	t.Parallel()
	fixture := newAuditFixture(t)
	fixture.CreateAssignment(t, fixture.version, fixture.Site.ID, nil, testserver.StartTime.Add(time.Hour))

	metrics := fetchMetrics(t, fixture.manager, lastWeek)

	require.Equal(t, api.PeriodFigures{From: lastWeek.From, To: lastWeek.To}, metrics.Current)
}

func TestUnscheduledRunCountsInScoreButNotInRates(t *testing.T) {
	t.Parallel()
	fixture := newAuditFixture(t)
	fixture.submitRun(t, fixture.version, "4")

	metrics := fetchMetrics(t, fixture.manager, lastWeek)

	require.Equal(t,
		api.PeriodFigures{From: lastWeek.From, To: lastWeek.To, ScoredCount: 1, AverageScoreTenths: new(1000)},
		metrics.Current)
}

func TestCorrectionLeavesDashboardUnchanged(t *testing.T) {
	t.Parallel()
	fixture := newAuditFixture(t)
	runID := fixture.submitRun(t, fixture.version, "40")
	originalMetrics := fetchMetrics(t, fixture.manager, lastWeek)

	response, err := fixture.manager.CreateCorrectionWithResponse(t.Context(), runID,
		api.CorrectionInput{ID: ids.New(), StepID: fixture.step.ID, Value: "4.0", Reason: "Typing error"})

	require.NoError(t, err)
	require.Nil(t, response.ApplicationProblemJSONDefault)
	require.Equal(t, originalMetrics, fetchMetrics(t, fixture.manager, lastWeek))
}

func TestMostFailedStepSpansVersionsUnderItsNewestPrompt(t *testing.T) {
	t.Parallel()
	fixture := newAuditFixture(t)
	rewordedStep := fixture.step
	rewordedStep.Prompt = "Chiller temperature"
	fixture.submitRun(t, fixture.version, "7")
	fixture.submitRun(t, fixture.publishVersion(t, 2, rewordedStep), "8")
	fixture.publishVersion(t, 3, testserver.BuildStep(api.StepTypeText))

	metrics := fetchMetrics(t, fixture.manager, lastWeek)

	require.Equal(t, []api.FailedStep{{
		TemplateID: fixture.version.TemplateID, TemplateName: "Chiller checks",
		StepID: fixture.step.ID, Prompt: "Chiller temperature", FailureCount: 2,
	}}, metrics.MostFailedSteps)
}

func TestFailureRowShowsAnswerAndItsIssue(t *testing.T) {
	t.Parallel()
	fixture := newAuditFixture(t)
	fixture.submitRun(t, fixture.version, "7.5")

	response, err := fixture.manager.ListDashboardFailuresWithResponse(t.Context(), &api.ListDashboardFailuresParams{
		From: lastWeek.From, To: lastWeek.To, TemplateID: fixture.version.TemplateID, StepID: fixture.step.ID,
	})

	require.NoError(t, err)
	failure := response.JSON200.Items[0]
	require.Equal(t, "7.5 °C", failure.DisplayValue)
	require.Equal(t, "Seal torn", failure.Note)
	require.Equal(t, new(api.IssueStatusOpen), failure.IssueStatus)
}
