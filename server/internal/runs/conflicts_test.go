package runs_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestLaterEditWinsWhenItArrivesLast(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))

	answer := f.fetchRun().Answers[0]
	require.Equal(t, "fail", answer.Value)
	require.Equal(t, f.other.ID, answer.AuthorID)
}

func TestEarlierEditThatArrivesLastIsOnlyLogged(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	earlier := f.editAnswer(0, "pass")
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))

	f.worker.PushRun(t, f.buildInput(earlier))

	require.Equal(t, "fail", f.fetchRun().Answers[0].Value)
	require.Equal(t, []string{"run.created", "answer.created", "answer.superseded"}, f.listRunActions())
}

func TestGreaterEditIDBreaksTie(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for name, order := range map[string][2]int{"greater last": {0, 1}, "greater first": {1, 0}} {
		t.Run(name, func(t *testing.T) {
			f := addRunFixture(t, server)
			edits := []api.AnswerEdit{f.editAnswer(0, "pass"), f.editAnswer(0, "fail")}
			edits[1].AnsweredAt = edits[0].AnsweredAt

			f.worker.PushRun(t, f.buildInput(edits[order[0]]))
			f.other.PushRun(t, f.buildInput(edits[order[1]]))

			require.Equal(t, edits[1].ID, f.fetchRun().Answers[0].ID)
		})
	}
}

func TestSubmissionKeepsAuthorOfPulledAnswer(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	pulled := f.editAnswer(0, "pass")
	f.other.PushRun(t, f.buildInput(pulled))

	run := f.worker.SubmitRun(t, f.buildInput(pulled))

	require.Equal(t, f.other.ID, run.Answers[0].AuthorID)
	require.Equal(t, f.worker.ID, run.Summary.PerformerID)
}

func TestSubmissionTakesLaterAnswerOfAnotherPhone(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	earlier := f.editAnswer(0, "pass")
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))

	run := f.worker.SubmitRun(t, f.buildInput(earlier))

	require.Equal(t, new(0), run.Summary.ScoreTenths)
}

func TestSubmittedValueReplacesLaterEmptyOne(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	earlier := f.editAnswer(0, "pass")
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "")))

	run := f.worker.SubmitRun(t, f.buildInput(earlier))

	require.Equal(t, "pass", run.Answers[0].Value)
}

func TestSubmissionRestoresClearedAnswerAsItsAuthorWroteIt(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))
	pulled := withNote(f.editAnswer(0, "fail"), "Seal is torn")
	f.other.PushRun(t, f.buildInput(pulled))
	expectedAnswers := f.fetchRun().Answers
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "")))
	pulled.Value, pulled.Note = "pass", "Altered by the submitter"

	run := f.worker.SubmitRun(t, f.buildInput(pulled))

	require.Equal(t, expectedAnswers, run.Answers)
}

func TestSubmissionIsAcceptedWhenAnotherPhoneRevealedRequiredStep(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildConditionalSteps()...)
	earlier := f.editAnswer(0, "no")
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "yes")))

	run := f.worker.SubmitRun(t, f.buildInput(earlier))

	require.NotNil(t, run.Summary.CompletedAt)
}

func TestSubmissionIsAcceptedWhenAnotherPhoneDeletedRequiredPhoto(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, testserver.BuildStep(api.StepTypePhoto))
	pulled, photos := f.editAnswer(0, "attached"), f.buildPhotos(0, 1)
	f.other.PushRun(t, withPhotos(f.buildInput(pulled), photos))
	photos[0].DeletedAt = new(f.Clock.Now())
	f.other.PushRun(t, withPhotos(f.buildInput(f.editAnswer(0, "")), photos))

	run := f.worker.SubmitRun(t, f.buildInput(pulled))

	require.NotNil(t, run.Summary.CompletedAt)
}

func TestRunStartsAtEarliestStartOfAnyPhone(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	earlier, later := f.buildInput(f.editAnswer(0, "pass")), f.buildInput(f.editAnswer(0, "pass"))
	later.StartedAt = earlier.StartedAt.Add(time.Minute)
	f.other.PushRun(t, later)

	f.worker.PushRun(t, earlier)

	require.Equal(t, earlier.StartedAt, f.fetchRun().Summary.StartedAt)
}

func TestSecondSubmissionLeavesRunUnchanged(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	expectedRun := f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	run := f.other.SubmitRun(t, withPhotos(f.buildInput(f.editAnswer(0, "fail")), f.buildPhotos(0, 1)))

	require.Equal(t, expectedRun, run)
}

func TestSecondSubmissionIsLoggedWithItsAuthor(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))
	entryCount := len(f.listRunEntries())

	f.other.SubmitRun(t, withPhotos(f.buildInput(f.editAnswer(0, "fail")), f.buildPhotos(0, 1)))

	require.Equal(t, []string{"answer.after_completion", "run.after_completion", "photo.after_completion"},
		f.listRunActions()[entryCount:])
	for _, entry := range f.listRunEntries()[entryCount:] {
		require.Equal(t, &f.other.ID, entry.ActorID)
	}
}

func TestFailureAfterCompletionRaisesIssue(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.other.PushRun(t, f.buildInput(withNote(f.editAnswer(0, "fail"), "Seal is torn")))

	require.Equal(t, 1, f.CountRows(t, "issues WHERE description = 'Seal is torn' AND reported_by = $1", f.other.ID))
}

func TestLateAuthorIsToldOnceWhoCompletedRun(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))
	f.other.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	inbox := *f.other.PullSince(t, "").Notifications
	require.Len(t, inbox, 1)
	require.Equal(t, api.NotificationKindRunAlreadyCompleted, inbox[0].Kind)
	require.Contains(t, inbox[0].Body, f.worker.Name)
}
