package runs_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNASatisfiesRequiredStep(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildPassFailSteps(1)...)
	edit := f.editAnswer(0, "")
	edit.Na = true

	run := f.worker.SubmitRun(t, f.buildInput(edit))

	require.NotNil(t, run.Summary.CompletedAt)
}

func TestFailedStepOfWeightZeroIsNonConformity(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildPassFailSteps(0)...)

	run := f.worker.SubmitRun(t, f.buildInput(withNote(f.editAnswer(0, "fail"), "Seal is torn")))

	require.Equal(t, 1, run.Summary.NonConformityCount)
}

func TestCompletionStoresReportRow(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	require.Equal(t, 1, f.CountRows(t, "reports WHERE run_id = $1", f.runID))
}
