package datasync_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// syncFixture is a worker and a checklist with one text step, which has one training item.
type syncFixture struct {
	*testserver.Server
	worker  *testserver.Member
	version api.TemplateVersion
	step    api.Step
}

func newSyncFixture(t *testing.T) syncFixture {
	t.Helper()
	f := syncFixture{Server: testserver.New(t), step: testserver.BuildStep(api.StepTypeText)}
	f.step.Training = []api.TrainingItem{{ID: ids.New(), Kind: "text", Body: "Check both doors."}}
	f.worker = f.CreateMember(t, api.RoleWorker)
	f.version = f.CreateTemplateVersion(t, f.worker, testserver.BuildContent(f.step))
	return f
}

func (f syncFixture) buildRun(value string) *api.RunInput {
	return new(testserver.BuildRunInput(f.version, f.Site.ID, f.Clock.Now(), value))
}

func (f syncFixture) buildIssue() *api.IssueInput {
	return &api.IssueInput{
		ID: ids.New(), SiteID: f.Site.ID, Title: "Wet floor", Severity: api.SeverityLow,
		CreatedAt: f.Clock.Now(), Photos: []api.PhotoInput{},
	}
}

func buildComment(issue *api.IssueInput) *api.CommentInput {
	return &api.CommentInput{
		ID: ids.New(), IssueID: issue.ID, Text: "Sign is out", CreatedAt: issue.CreatedAt, Photos: []api.PhotoInput{},
	}
}

func listStatuses(results []api.PushItemResult) []string {
	return database.MapRows(results, func(result api.PushItemResult) string { return string(result.Status) })
}

func TestPushStoresEveryKindOfItem(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	issue := f.buildIssue()

	results := f.CreateMember(t, api.RoleManager).SendItems(t,
		api.PushItem{Run: f.buildRun("Clean")},
		api.PushItem{Issue: issue},
		api.PushItem{Comment: buildComment(issue)},
		api.PushItem{StatusChange: &api.StatusChangeInput{
			ID: ids.New(), IssueID: issue.ID, Status: api.IssueStatusInProgress,
			CreatedAt: f.Clock.Now(), Photos: []api.PhotoInput{},
		}},
		api.PushItem{TrainingRead: &api.TrainingRead{
			TemplateID: f.version.TemplateID, TrainingItemID: f.step.Training[0].ID, ReadAt: f.Clock.Now(),
		}},
	)

	testserver.RequireApplied(t, results...)
	for _, source := range []string{"runs", "issues WHERE status = 'in_progress'", "comments", "training_reads"} {
		require.Equal(t, 1, f.CountRows(t, source), source)
	}
}

func TestInvalidItemDoesNotBlockItsBatch(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	results := f.worker.SendItems(t, api.PushItem{Run: f.buildRun("First")},
		api.PushItem{Run: f.buildRun(strings.Repeat("a", 5001))}, api.PushItem{Run: f.buildRun("Third")})

	require.Equal(t, []string{"applied", "rejected", "applied"}, listStatuses(results))
	require.Equal(t, "item.run.answers.0.value: maximum string length is 5000", *results[1].Detail)
	require.Equal(t, 2, f.CountRows(t, "runs"))
}

func TestPushRejectsMalformedItems(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	batch := testserver.BuildPushBatch(t, f.Clock.Now(), api.PushItem{Run: f.buildRun("Clean")})
	validJSON := string(batch.Items[0])

	for _, itemJSON := range []string{
		`null`, `5`, `[]`, `{}`, `{"run": null}`, `{"run": {}}`, `{"unknown": {}}`,
		strings.Replace(validJSON, `"run"`, `"Run"`, 1),
		strings.Replace(validJSON, `"Clean"`, `4.1`, 1),
		strings.Replace(validJSON, f.Site.ID.String(), "site-a", 1),
		strings.Replace(validJSON, "2027-01-11", "2027-02-31", 1),
	} {
		batch.Items[0] = json.RawMessage(itemJSON)

		testserver.RequireRejected(t, f.worker.SendBatch(t, batch)[0], "item_invalid")
	}
}

func TestPushIgnoresPropertyInAnotherLetterCase(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	batch := testserver.BuildPushBatch(t, f.Clock.Now(), api.PushItem{Run: f.buildRun("Clean")})
	batch.Items[0] = bytes.Replace(batch.Items[0], []byte(`"Clean"`), []byte(`"Clean", "VALUE": "Not validated"`), 1)

	testserver.RequireApplied(t, f.worker.SendBatch(t, batch)...)

	require.Equal(t, 1, f.CountRows(t, "answers WHERE value = 'Clean'"))
}

func TestPushAcceptsTextThatEndsInHalfOfSurrogatePair(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	batch := testserver.BuildPushBatch(t, f.Clock.Now(), api.PushItem{Run: f.buildRun("Clean")})
	batch.Items[0] = bytes.Replace(batch.Items[0], []byte(`"Clean"`), []byte(`"Clean \ud83d"`), 1)

	testserver.RequireApplied(t, f.worker.SendBatch(t, batch)...)

	require.Equal(t, 1, f.CountRows(t, "answers WHERE value = 'Clean \uFFFD'"))
}

func TestPushRemovesOnlyNulFromText(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	for note, expectedNote := range map[string]string{
		"Seal\x00 is torn": "Seal is torn", `C:\u0000`: `C:\u0000`, "C:\\\x00": `C:\`,
	} {
		input := f.buildRun("Clean")
		input.Answers[0].Note = note

		require.Equal(t, expectedNote, f.worker.SubmitRun(t, *input).Answers[0].Note)
	}
}

func TestDatabaseFailureGivesRetryToItemAndItsDependants(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.ExecuteSQL(t, "CREATE TRIGGER forced_failure BEFORE INSERT ON issues EXECUTE FUNCTION reject_change()")
	issue := f.buildIssue()

	results := f.worker.SendItems(t,
		api.PushItem{Issue: issue}, api.PushItem{Comment: buildComment(issue)}, api.PushItem{Run: f.buildRun("Clean")})

	require.Equal(t, []string{"retry", "retry", "applied"}, listStatuses(results))
}

func TestPushRefusesMoreThanOneHundredItems(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	items := slices.Repeat([]api.PushItem{{Run: f.buildRun("Clean")}}, 101)

	response, err := f.worker.PushItemsWithResponse(t.Context(), testserver.BuildPushBatch(t, f.Clock.Now(), items...))

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "item_limit_exceeded")
}

func TestPushAcceptsLargestRun(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	steps, longestText := make([]api.Step, 500), strings.Repeat("a", 5000)
	for index := range steps {
		steps[index] = testserver.BuildStep(api.StepTypeText)
	}
	version := f.CreateTemplateVersion(t, f.worker, testserver.BuildContent(steps...))
	input := testserver.BuildRunInput(version, f.Site.ID, f.Clock.Now(), slices.Repeat([]string{longestText}, 500)...)
	for index := range input.Answers {
		input.Answers[index].Note = longestText
	}

	run := f.worker.SubmitRun(t, input)

	require.Equal(t, 500, run.Summary.AnsweredCount)
}

func TestPushRefusesDeactivatedMember(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.ExecuteSQL(t, "UPDATE members SET active = false")
	batch := testserver.BuildPushBatch(t, f.Clock.Now(), api.PushItem{Run: f.buildRun("Clean")})

	response, err := f.worker.PushItemsWithResponse(t.Context(), batch)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusUnauthorized, "member_deactivated")
}
