package runs_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func (f *runFixture) buildCorrection(value string) api.CorrectionInput {
	return api.CorrectionInput{ID: ids.New(), StepID: f.steps[0].ID, Value: value, Reason: "Wrong chiller"}
}

func (f *runFixture) sendCorrection(role api.Role, input api.CorrectionInput) *apiclient.CreateCorrectionResponse {
	f.t.Helper()
	response, err := f.CreateMember(f.t, role).CreateCorrectionWithResponse(f.t.Context(), f.runID, input)
	require.NoError(f.t, err)
	return response
}

func TestCorrectionKeepsOriginalAndIncreasesRevision(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	expectedRun := f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "fail")))
	input := f.buildCorrection("pass")

	response := f.sendCorrection(api.RoleManager, input)

	expectedRun.Summary.Revision++
	expectedRun.Corrections = []api.Correction{{
		ID: input.ID, StepID: input.StepID, Value: "pass", Reason: "Wrong chiller",
		AuthorName: "Test manager", CreatedAt: f.Clock.Now(),
	}}
	require.Equal(t, &expectedRun, response.JSON201)
}

func TestCorrectionIsLoggedAgainstPreviousCorrection(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, testserver.BuildStep(api.StepTypeNumber))
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "41")))
	f.sendCorrection(api.RoleManager, f.buildCorrection("4"))

	f.sendCorrection(api.RoleManager, f.buildCorrection("4.1"))

	entries := f.listRunEntries()
	require.JSONEq(t, fmt.Sprintf(
		`{"stepId": {"to": %q}, "value": {"from": "4", "to": "4.1"}, "reason": {"to": "Wrong chiller"}}`, f.steps[0].ID,
	), entries[len(entries)-1].Diff)
}

func TestRepeatedCorrectionWritesNothing(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "fail")))
	input := f.buildCorrection("pass")
	f.sendCorrection(api.RoleManager, input)
	expectedVersions := f.listRowVersions()

	response := f.sendCorrection(api.RoleManager, input)

	require.Len(t, response.JSON201.Corrections, 1)
	require.Equal(t, expectedVersions, f.listRowVersions())
}

func TestCorrectionRejectsAuditor(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "fail")))

	response := f.sendCorrection(api.RoleAuditor, f.buildCorrection("pass"))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "role_forbidden")
}

func TestCorrectionRejectsManagerOfAnotherSite(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "fail")))
	manager := f.CreateMember(t, api.RoleManager, f.CreateSite(t, "Site B", "Europe/Berlin").ID)

	response, err := manager.CreateCorrectionWithResponse(t.Context(), f.runID, f.buildCorrection("pass"))

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}

func TestCorrectionRejectsRunUnderWay(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "fail")))

	response := f.sendCorrection(api.RoleManager, f.buildCorrection("pass"))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "run_not_completed")
}

func TestCorrectionReportsInvalidInputAtItsField(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "fail")))
	withoutReason, unknownStep := f.buildCorrection("pass"), f.buildCorrection("pass")
	withoutReason.Reason, unknownStep.StepID = " ", ids.New()

	for input, expectedError := range map[api.CorrectionInput]api.FieldError{
		withoutReason:             {Path: "reason", Code: "field_invalid"},
		unknownStep:               {Path: "stepId", Code: "step_unknown"},
		f.buildCorrection("yes"):  {Path: "value", Code: "answer_invalid"},
		f.buildCorrection(""):     {Path: "value", Code: "answer_invalid"},
		f.buildCorrection("fail"): {Path: "value", Code: "correction_unchanged"},
	} {
		response := f.sendCorrection(api.RoleManager, input)

		require.Equal(t, []api.FieldError{expectedError}, response.ApplicationProblemJSONDefault.Errors)
	}
}
