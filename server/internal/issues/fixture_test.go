package issues_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/notifications"
)

// fixture is a server with a manager and a worker at its site.
type fixture struct {
	*testserver.Server
	manager, worker *testserver.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return populateFixture(t, testserver.New(t))
}

func populateFixture(t *testing.T, server *testserver.Server) fixture {
	t.Helper()
	return fixture{
		Server: server, manager: server.CreateMember(t, api.RoleManager), worker: server.CreateMember(t, api.RoleWorker),
	}
}

// withNewSite returns a fixture for another site of the same organisation.
func (f fixture) withNewSite(t *testing.T) fixture {
	t.Helper()
	view := *f.Server
	view.Site = f.CreateSite(t, "Site B", "Pacific/Honolulu")
	return populateFixture(t, &view)
}

func (f fixture) buildPhoto() api.PhotoInput {
	photo := testserver.BuildStepPhoto(uuid.Nil, f.Clock.Now())
	photo.StepID = nil
	return photo
}

func (f fixture) buildIssueItem(severity api.Severity) api.PushItem {
	return api.PushItem{Issue: &api.IssueInput{
		ID: ids.New(), SiteID: f.Site.ID, Title: "Fire exit is chained", Description: "Rear door",
		Severity: severity, CreatedAt: f.Clock.Now(), Photos: []api.PhotoInput{},
	}}
}

func (f fixture) buildCommentItem(issueID uuid.UUID, text string) api.PushItem {
	return api.PushItem{Comment: &api.CommentInput{
		ID: ids.New(), IssueID: issueID, Text: text, CreatedAt: f.Clock.Now(), Photos: []api.PhotoInput{},
	}}
}

func (f fixture) buildStatusItem(issueID uuid.UUID, status api.IssueStatus, comment string) api.PushItem {
	return api.PushItem{StatusChange: &api.StatusChangeInput{
		ID: ids.New(), IssueID: issueID, Status: status, Comment: comment, CreatedAt: f.Clock.Now(),
		Photos: []api.PhotoInput{},
	}}
}

// buildLaterStatusItem advances the clock and returns a status change that is not pushed yet.
func (f fixture) buildLaterStatusItem(issueID uuid.UUID, status api.IssueStatus) api.PushItem {
	f.Clock.AdvanceTime(time.Minute)
	return f.buildStatusItem(issueID, status, "Checked")
}

// applyItem pushes item and fails the test unless it is applied.
func applyItem(t *testing.T, member *testserver.Member, item api.PushItem) {
	t.Helper()
	testserver.RequireApplied(t, member.SendItems(t, item)...)
}

// reportIssue has the worker report an issue, and returns its ID.
func (f fixture) reportIssue(t *testing.T, severity api.Severity) uuid.UUID {
	t.Helper()
	item := f.buildIssueItem(severity)
	applyItem(t, f.worker, item)
	return item.Issue.ID
}

// createOwnedIssue returns the ID of an open issue that the worker owns.
func (f fixture) createOwnedIssue(t *testing.T) uuid.UUID {
	t.Helper()
	issueID := f.reportIssue(t, api.SeverityMedium)
	f.updateIssue(t, issueID, api.IssueUpdate{OwnerID: &f.worker.ID})
	return issueID
}

// setStatus has the manager move the issue through statuses.
func (f fixture) setStatus(t *testing.T, issueID uuid.UUID, statuses ...api.IssueStatus) {
	t.Helper()
	for _, status := range statuses {
		applyItem(t, f.manager, f.buildStatusItem(issueID, status, "Checked"))
	}
}

func (f fixture) updateIssue(t *testing.T, issueID uuid.UUID, update api.IssueUpdate) api.IssueDetail {
	t.Helper()
	response, err := f.manager.UpdateIssueWithResponse(t.Context(), issueID, update)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func (f fixture) getDetail(t *testing.T, issueID uuid.UUID) api.IssueDetail {
	t.Helper()
	response, err := f.manager.GetIssueWithResponse(t.Context(), issueID)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func listIssues(t *testing.T, member *testserver.Member, params api.ListIssuesParams) api.IssueGroupPage {
	t.Helper()
	response, err := member.ListIssuesWithResponse(t.Context(), &params)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func (f fixture) publishStep(t *testing.T, step api.Step) api.TemplateVersion {
	t.Helper()
	return f.CreateTemplateVersion(t, f.manager, testserver.BuildContent(step))
}

func (f fixture) publishPassFailStep(t *testing.T) api.TemplateVersion {
	t.Helper()
	return f.publishStep(t, testserver.BuildStep(api.StepTypePassfail))
}

// buildRun advances the clock and returns a run whose first step is answered.
func (f fixture) buildRun(version api.TemplateVersion, value, note string) api.RunInput {
	f.Clock.AdvanceTime(time.Minute)
	run := testserver.BuildRunInput(version, f.Site.ID, f.Clock.Now(), value)
	run.Answers[0].Note = note
	return run
}

// editAnswer advances the clock and has the worker push a new answer to the run's first step.
func (f fixture) editAnswer(t *testing.T, run api.RunInput, value, note string) {
	t.Helper()
	f.Clock.AdvanceTime(time.Minute)
	edit := testserver.BuildAnswerEdit(run.Answers[0].StepID, value, f.Clock.Now())
	edit.Note = note
	run.Answers = []api.AnswerEdit{edit}
	f.worker.PushRun(t, run)
}

// submitFailure has the worker complete a run whose step fails, and returns its issue's ID.
func (f fixture) submitFailure(t *testing.T, version api.TemplateVersion) uuid.UUID {
	t.Helper()
	run := f.buildRun(version, "fail", "Seal is torn")
	f.worker.SubmitRun(t, run)
	return f.getRunIssue(t, run.ID).Issue.ID
}

// getRunIssue returns the only issue of a run.
func (f fixture) getRunIssue(t *testing.T, runID uuid.UUID) api.IssueDetail {
	t.Helper()
	rows, err := f.Queries.ListIssuesOfRun(t.Context(), runID)
	require.NoError(t, err)
	require.Len(t, rows, 1)
	return f.getDetail(t, rows[0].ID)
}

func pullInbox(t *testing.T, member *testserver.Member) []api.Notification {
	t.Helper()
	return *member.PullSince(t, "").Notifications
}

// deliverPushes registers the recipient's phone, runs the server's jobs and returns what was sent.
func (f fixture) deliverPushes(t *testing.T, recipient *testserver.Member) []notifications.Push {
	t.Helper()
	_, err := recipient.RegisterPushTokenWithResponse(t.Context(),
		api.PushTokenInput{Token: "device-token", Platform: api.PushPlatformAndroid})
	require.NoError(t, err)
	for _, job := range httpserver.ListJobs(httpserver.Config{Secret: f.Sessions.Secret}, f.Dependencies) {
		require.NoError(t, job.Run(t.Context()))
	}
	return f.PushLog.ListMessages()
}
