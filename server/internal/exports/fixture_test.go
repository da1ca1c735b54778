package exports_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// fixture is a server with a template of two steps: a freezer temperature and a pass or fail.
type fixture struct {
	*testserver.Server
	manager     *testserver.Member
	version     api.TemplateVersion
	freezerStep api.Step
	filter      api.GetExportSummaryParams
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{Server: testserver.New(t), filter: testserver.BuildExportFilter()}
	f.manager = f.CreateMember(t, api.RoleManager)
	f.freezerStep = testserver.BuildStep(api.StepTypeNumber)
	f.freezerStep.Prompt, f.freezerStep.Unit, f.freezerStep.Max = "Freezer temperature", "°C", new(-18.0)
	f.version = f.CreateTemplateVersion(t, f.manager,
		testserver.BuildContent(f.freezerStep, testserver.BuildStep(api.StepTypePassfail)))
	return f
}

func (f *fixture) buildRun(values ...string) api.RunInput {
	return testserver.BuildRunInput(f.version, f.Site.ID, f.Clock.Now(), values...)
}

// submitRunWithPhoto returns the photo's ID and its content, which is not uploaded.
func (f *fixture) submitRunWithPhoto(t testing.TB) (uuid.UUID, []byte) {
	t.Helper()
	run, content := f.buildRun("-20", "pass"), testserver.BuildFile(testserver.JPEGPrefix, 200_000)
	run.Photos = []api.PhotoInput{testserver.BuildPhotoRecord(&f.freezerStep.ID, content, f.Clock.Now())}
	f.manager.SubmitRun(t, run)
	return run.Photos[0].ID, content
}

func (f *fixture) reportIssue(t testing.TB, title string) uuid.UUID {
	t.Helper()
	issue := api.IssueInput{
		ID: ids.New(), SiteID: f.Site.ID, Title: title, Severity: api.SeverityHigh, CreatedAt: f.Clock.Now(),
		Photos: []api.PhotoInput{},
	}
	testserver.RequireApplied(t, f.manager.SendItems(t, api.PushItem{Issue: &issue})...)
	return issue.ID
}

func (f *fixture) addComment(t testing.TB, issueID uuid.UUID, text string) {
	t.Helper()
	testserver.RequireApplied(t, f.manager.SendItems(t, api.PushItem{Comment: &api.CommentInput{
		ID: ids.New(), IssueID: issueID, Text: text, CreatedAt: f.Clock.Now(), Photos: []api.PhotoInput{},
	}})...)
}

func (f *fixture) correctAnswer(t testing.TB, runID, stepID uuid.UUID, value, reason string) {
	t.Helper()
	response, err := f.manager.CreateCorrectionWithResponse(t.Context(), runID,
		api.CorrectionInput{ID: ids.New(), StepID: stepID, Value: value, Reason: reason})
	require.NoError(t, err)
	require.Equal(t, http.StatusCreated, response.StatusCode(), string(response.Body))
}

// fetchColumns downloads table and returns the cells of each column by its name.
func (f *fixture) fetchColumns(t testing.TB, table api.ExportTable) map[string][]string {
	t.Helper()
	response, err := f.manager.DownloadCsvWithResponse(t.Context(), table, new(api.DownloadCsvParams(f.filter)))
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode(), string(response.Body))
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, []byte("\uFEFF")))).ReadAll()
	require.NoError(t, err)
	columns := map[string][]string{}
	for _, row := range rows[1:] {
		for index, name := range rows[0] {
			columns[name] = append(columns[name], row[index])
		}
	}
	return columns
}

// insertRuns stores completed runs one second apart, with every step passed and no log entries.
func (f *fixture) insertRuns(t testing.TB, runCount int) {
	t.Helper()
	f.ExecuteSQL(t, `
		WITH new_runs AS (
			INSERT INTO runs (id, org_id, site_id, template_id, template_version_id, category, performer_id,
				local_date, answered_count, started_at, completed_at, submission_id, score_tenths)
			SELECT gen_random_uuid(), org_id, $2, template_id, id, category, $3, $4::timestamptz::date, step_count,
				$4, $4::timestamptz + index * interval '1 second', gen_random_uuid(), 1000
			FROM template_versions, generate_series(1, $5::integer) AS index WHERE id = $1
			RETURNING *
		)
		INSERT INTO answers (org_id, run_id, step_id, id, author_id, answered_at, received_at, na, non_conformity,
			value, note)
		SELECT org_id, id, step_id, gen_random_uuid(), performer_id, completed_at, completed_at, false, false, 'pass', ''
		FROM new_runs, unnest($6::uuid[]) AS step_id ORDER BY completed_at`,
		f.version.ID, f.Site.ID, f.manager.ID, f.Clock.Now(), runCount,
		database.MapRows(f.version.Content.Sections[0].Steps, func(step api.Step) uuid.UUID { return step.ID }))
}
