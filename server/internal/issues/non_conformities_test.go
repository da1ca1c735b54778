package issues_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestFailureWithNoteCreatesMediumIssueBeforeSubmit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "Seal is torn")

	f.worker.PushRun(t, run)

	issue := f.getRunIssue(t, run.ID).Issue
	require.Equal(t, "Door seals are intact", issue.Title)
	require.Equal(t, api.SeverityMedium, issue.Severity)
	require.Equal(t, &api.IssueSource{RunID: run.ID, StepID: run.Answers[0].StepID, TemplateName: "Chiller checks"},
		issue.Source)
}

func TestIssueTakesItsStepsFailureSeverity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	step := testserver.BuildStep(api.StepTypePassfail)
	step.FailureSeverity = new(api.SeverityCritical)

	issueID := f.submitFailure(t, f.publishStep(t, step))

	require.Equal(t, api.SeverityCritical, f.getDetail(t, issueID).Issue.Severity)
}

func TestSubmittingUnchangedFailureWritesNothingToItsIssue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "Seal is torn")
	f.worker.PushRun(t, run)

	f.worker.SubmitRun(t, run)

	require.Equal(t, []string{"issue.created"}, f.ListAuditActions(t, f.getRunIssue(t, run.ID).Issue.ID))
}

func TestIssueShowsCurrentAnswerAndNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	step := testserver.BuildStep(api.StepTypeNumber)
	step.Max, step.Unit = new(5.0), "°C"
	run := f.buildRun(f.publishStep(t, step), "6", "Door was open")
	f.worker.PushRun(t, run)

	f.editAnswer(t, run, "7.5", "Still rising")

	detail := f.getRunIssue(t, run.ID)
	require.Equal(t, "Still rising", detail.Issue.Description)
	require.Equal(t, &api.IssueSourceAnswer{Prompt: step.Prompt, AnswerText: "7.5 °C", Note: "Still rising"},
		detail.SourceAnswer)
}

func TestIssueShowsAnswersCurrentPhotos(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "")
	run.Photos = []api.PhotoInput{testserver.BuildStepPhoto(run.Answers[0].StepID, f.Clock.Now())}
	f.worker.PushRun(t, run)

	run.Photos[0].DeletedAt = new(f.Clock.Now())
	run.Photos = append(run.Photos, testserver.BuildStepPhoto(run.Answers[0].StepID, f.Clock.Now()))
	f.worker.PushRun(t, run)

	photos := f.getRunIssue(t, run.ID).Photos
	require.Len(t, photos, 1)
	require.Equal(t, run.Photos[1].ID, photos[0].ID)
}

func TestIssueStaysOpenAndIsMarkedWhenAnswerChangesToPass(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "Seal is torn")
	f.worker.PushRun(t, run)

	f.editAnswer(t, run, "pass", "")

	detail := f.getRunIssue(t, run.ID)
	require.Equal(t, api.IssueStatusOpen, detail.Issue.Status)
	require.True(t, detail.Issue.Source.AnswerChanged)
	require.Equal(t, api.IssueActivityKindAnswerChanged, detail.Activity[1].Kind)
}

func TestAnswerChangedMarkIsClearedWhenStepFailsAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "Seal is torn")
	f.worker.PushRun(t, run)
	f.editAnswer(t, run, "pass", "")

	f.editAnswer(t, run, "fail", "Seal is torn")

	detail := f.getRunIssue(t, run.ID)
	require.False(t, detail.Issue.Source.AnswerChanged)
	require.Equal(t, api.IssueActivityKindAnswerFailedAgain, detail.Activity[2].Kind)
}

func TestEditedNoteKeepsSeverityThatManagerSet(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "Seal is torn")
	f.worker.PushRun(t, run)
	f.updateIssue(t, f.getRunIssue(t, run.ID).Issue.ID, api.IssueUpdate{Severity: new(api.SeverityHigh)})

	f.editAnswer(t, run, "fail", "Both seals are torn")

	require.Equal(t, api.SeverityHigh, f.getRunIssue(t, run.ID).Issue.Severity)
}

func TestFailureAfterCompletionCreatesIssueThatSaysSo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "pass", "")
	f.worker.SubmitRun(t, run)

	f.editAnswer(t, run, "fail", "Seal is torn")

	detail := f.getRunIssue(t, run.ID)
	require.Equal(t, "Seal is torn", detail.Issue.Description)
	require.True(t, detail.SourceAnswer.AfterCompletion)
}

func TestFailureAfterCompletionDoesNotChangeExistingIssue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "Seal is torn")
	f.worker.SubmitRun(t, run)

	f.editAnswer(t, run, "fail", "Only a scratch")

	require.Equal(t, "Seal is torn", f.getRunIssue(t, run.ID).Issue.Description)
}
