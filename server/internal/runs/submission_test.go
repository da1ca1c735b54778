package runs_test

import (
	"encoding/hex"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/runs"
)

func TestSubmissionScoresRun(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for name, test := range map[string]struct {
		weights       []int
		values        []string
		expectedScore *int
	}{
		"7 of 10": {[]int{2, 3, 5}, []string{"pass", "fail", "pass"}, new(700)},
		"23 of 80": {
			[]int{10, 10, 3, 7, 10, 10, 10, 10, 10},
			[]string{"pass", "pass", "pass", "fail", "fail", "fail", "fail", "fail", "fail"},
			new(288),
		},
		"1 of 16": {[]int{1, 5, 10}, []string{"pass", "fail", "fail"}, new(63)},
		"0 of 0":  {[]int{0}, []string{"fail"}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := addRunFixture(t, server, buildPassFailSteps(test.weights...)...)

			run := f.worker.SubmitRun(t, testserver.BuildRunInput(f.version, f.Site.ID, f.Clock.Now(), test.values...))

			require.Equal(t, test.expectedScore, run.Summary.ScoreTenths)
		})
	}
}

func TestNumberIsComparedWithInclusiveMaximum(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for value, test := range map[string]struct {
		maximum              float64
		expectedFailureCount int
	}{"5.9": {5, 1}, "-18": {-18, 0}, "-17.9": {-18, 1}, "-20": {-18, 0}, "4.1": {4.1, 0}} {
		t.Run(value, func(t *testing.T) {
			step := testserver.BuildStep(api.StepTypeNumber)
			step.Max = &test.maximum
			f := addRunFixture(t, server, step)

			run := f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, value)))

			require.Equal(t, test.expectedFailureCount, run.Summary.NonConformityCount)
		})
	}
}

func TestPushRejectsNumberThatIsNotDecimal(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, testserver.BuildStep(api.StepTypeNumber))

	for _, value := range []string{"NaN", "Infinity", "1e999", "1,.2", "0x10"} {
		f.requireRejected(f.worker, f.buildInput(f.editAnswer(0, value)), "answer_invalid")
	}
}

func TestBlankNumberIsUnanswered(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, testserver.BuildStep(api.StepTypeNumber))

	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "")))

	require.Zero(t, f.fetchRun().Summary.AnsweredCount)
}

func TestPushRejectsUnknownStep(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	edit := testserver.BuildAnswerEdit(ids.New(), "pass", f.Clock.Now())

	f.requireRejected(f.worker, f.buildInput(edit), "step_unknown")
}

func TestPushRejectsTwoEditsOfOneStep(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	f.requireRejected(f.worker, f.buildInput(f.editAnswer(0, "pass"), f.editAnswer(0, "fail")), "answer_invalid")
}

func TestSubmissionWithoutRequiredAnswerStoresNothing(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildPassFailSteps(1, 1)...)

	f.requireRejected(f.worker, f.buildSubmission(f.editAnswer(0, "pass")), "required_step_missing")

	require.Zero(t, f.CountRows(t, "runs"))
}

func TestSubmissionRequiresPhotoOfRequiredPhotoStep(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, testserver.BuildStep(api.StepTypePhoto))

	f.requireRejected(f.worker, f.buildSubmission(f.editAnswer(0, "attached")), "required_step_missing")
}

func TestSubmissionDoesNotRequireHiddenStep(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildConditionalSteps()...)

	run := f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "no")))

	require.NotNil(t, run.Summary.CompletedAt)
}

func TestHidingFailedStepRemovesItsNonConformity(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildConditionalSteps()...)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "yes"), f.editAnswer(1, "fail")))

	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "no")))

	require.Zero(t, f.CountRows(t, "answers WHERE non_conformity AND step_id = $1", f.steps[1].ID))
}

func TestFailedCriticalStepFailsRun(t *testing.T) {
	t.Parallel()
	steps := buildPassFailSteps(10, 0)
	steps[1].Critical = true
	f := newRunFixture(t, steps...)

	run := f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass"), f.editAnswer(1, "fail")))

	require.Equal(t, new(1000), run.Summary.ScoreTenths)
	require.Equal(t, new(api.VerdictFailed), run.Summary.Verdict)
}

func TestFirstAnswerStartsAssignment(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	require.Equal(t, 1, f.CountRows(t, "assignments WHERE started_at IS NOT NULL AND completed_at IS NULL"))
}

func TestRunWithoutWorkIsNotStarted(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	f.worker.PushRun(t, f.buildInput())

	require.Zero(t, f.CountRows(t, "runs"))
}

func TestSubmissionCompletesAssignment(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	require.Equal(t, 1, f.CountRows(t, "assignments WHERE completed_at = $1 AND score_tenths = 1000", f.Clock.Now()))
}

func TestCompletionEntryHoldsDigestOfStoredRows(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	edit := f.editAnswer(0, "pass")
	edit.AnsweredAt = edit.AnsweredAt.Add(-1234) // Nanoseconds, which PostgreSQL does not store.

	run := f.worker.SubmitRun(t, withPhotos(f.buildInput(edit), f.buildPhotos(0, 2)))

	answers, err := f.Queries.ListStoredAnswers(t.Context(), f.runID)
	require.NoError(t, err)
	photos, err := f.Queries.ListStoredRunPhotos(t.Context(), f.runID)
	require.NoError(t, err)
	expectedDigest := hex.EncodeToString(runs.CalculateDigest(answers, photos))
	entries := f.listRunEntries()
	require.Equal(t, &expectedDigest, run.Summary.Digest)
	require.Contains(t, entries[len(entries)-1].Diff, expectedDigest)
}

func TestDatabaseRejectsChangesToCompletedRun(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	for _, statement := range []string{
		"UPDATE runs SET score_tenths = 5",
		"UPDATE runs SET completed_at = NULL",
		"DELETE FROM runs",
		"UPDATE answers SET value = 'fail'",
		"DELETE FROM answers",
		"TRUNCATE answers",
		`INSERT INTO answers SELECT org_id, run_id, gen_random_uuid(), id, author_id, answered_at, received_at,
			na, non_conformity, value, note FROM answers`,
		"UPDATE reports SET digest = ''",
		"DELETE FROM reports",
		"UPDATE corrections SET reason = ''",
		"DELETE FROM corrections",
	} {
		_, err := f.Pool.Exec(t.Context(), statement)

		require.ErrorContains(t, err, "is not allowed", statement)
	}
}
