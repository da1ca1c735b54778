package runs_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFailureWithoutEvidenceRaisesNoIssueBeforeSubmission(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	f.worker.PushRun(t, f.buildInput(withNote(f.editAnswer(0, "fail"), " ")))

	require.Zero(t, f.CountRows(t, "issues"))
}

func TestFailureKeepsOneIssueWithItsCurrentNote(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(withNote(f.editAnswer(0, "fail"), "Seal")))

	f.worker.PushRun(t, f.buildInput(withNote(f.editAnswer(0, "fail"), "Seal is torn")))

	require.Equal(t, 1, f.CountRows(t, "issues WHERE description = 'Seal is torn'"))
}

func TestPhotoThatFollowsFailureRaisesIssue(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))

	f.worker.PushRun(t, withPhotos(f.buildInput(), f.buildPhotos(0, 1)))

	require.Equal(t, 1, f.CountRows(t, "issues"))
}

func TestCompletionRaisesIssueForFailureWithoutEvidence(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	input := f.buildInput(f.editAnswer(0, "fail"))
	f.worker.PushRun(t, input)

	f.worker.SubmitRun(t, input)

	require.Equal(t, 1, f.CountRows(t, "issues"))
}

func TestHiddenFailureRaisesNoIssue(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildConditionalSteps()...)

	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "no"), withNote(f.editAnswer(1, "fail"), "Seal is torn")))

	require.Zero(t, f.CountRows(t, "issues WHERE source_step_id = $1", f.steps[1].ID))
}

func TestIssueIsMarkedWhenAnswerChangesToPass(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(withNote(f.editAnswer(0, "fail"), "Seal is torn")))

	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	require.Equal(t, 1, f.CountRows(t, "issues WHERE answer_changed"))
}

func TestSupersededFailureRaisesMarkedIssue(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	earlier := withNote(f.editAnswer(0, "fail"), "Seal is torn")
	f.other.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.worker.PushRun(t, f.buildInput(earlier))

	require.Equal(t, 1, f.CountRows(t, "issues WHERE answer_changed"))
}
