package runs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

func TestRunSummaryCountsOnlyVisibleSteps(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildConditionalSteps()...)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "yes")))

	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "no")))

	require.Equal(t, 1, f.fetchRun().Summary.StepCount)
}

func TestLiveStatusCountsOnlyVisibleSteps(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildConditionalSteps()...)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "no")))

	response, err := f.CreateMember(t, api.RoleManager).GetLiveStatusWithResponse(t.Context(), nil)

	require.NoError(t, err)
	require.Equal(t, 1, response.JSON200.Items[0].Rows[0].StepCount)
}

func TestIssueKeepsItsNoteAndIsMarkedWhenItsStepIsHidden(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, buildConditionalSteps()...)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "yes"), withNote(f.editAnswer(1, "fail"), "Seal is torn")))

	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "no")))

	require.Equal(t, 1, f.CountRows(t, "issues WHERE answer_changed AND description = 'Seal is torn'"))
}
