package verification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func fetchVerification(t *testing.T, member *testserver.Member, runID uuid.UUID) *apiclient.GetRunVerificationResponse {
	response, err := member.GetRunVerificationWithResponse(t.Context(), runID)
	require.NoError(t, err)
	return response
}

func (f *fixture) requireRunMismatch(t *testing.T, expectedPattern string) {
	t.Helper()
	result := fetchVerification(t, f.manager, f.run.ID).JSON200
	require.False(t, result.Verified)
	require.Regexp(t, "^"+expectedPattern, result.Mismatch.Record)
}

func TestWorkerSeesUnalteredRunAsVerifiedWithItsDigest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	result := fetchVerification(t, f.CreateMember(t, api.RoleWorker), f.run.ID).JSON200

	require.True(t, result.Verified)
	require.Equal(t, *f.manager.FetchRun(t, f.run.ID).Summary.Digest, result.Digest)
}

func TestRunVerificationCountsPhotosNotUploaded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun("pass", "Fine")
	run.Photos = []api.PhotoInput{testserver.BuildStepPhoto(run.Answers[0].StepID, f.Clock.Now())}
	f.manager.SubmitRun(t, run)

	result := fetchVerification(t, f.manager, run.ID).JSON200

	require.True(t, result.Verified)
	require.Equal(t, 1, result.PendingPhotoCount)
}

func TestRunVerificationDetectsChange(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct{ statement, expectedPattern string }{
		"altered answer":     {"UPDATE answers SET note = ''", "answer to step"},
		"edited entry":       {"UPDATE audit_log SET received_at = '2027-01-01' WHERE sequence = 3", "log entry 3 "},
		"removed entry":      {"DELETE FROM audit_log WHERE sequence = 2", "log entry 2 "},
		"removed last entry": {"DELETE FROM audit_log WHERE sequence = 9", "correction"},
		"added due time":     {addAssignmentToUnscheduledRun, "run "},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)

			f.executeAsOwner(t, test.statement)

			f.requireRunMismatch(t, test.expectedPattern)
		})
	}
}

func TestRunVerificationDetectsRehashedEntriesByTheirSuccessor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.executeAsOwner(t, "UPDATE audit_log SET received_at = '2027-01-01' WHERE sequence = 1")
	f.rehashChain(t, 4)

	f.requireRunMismatch(t, "log entry 5 ")
}

func TestRunVerificationDetectsReplacedPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.NoError(t, f.MediaBucket.WriteAll(t.Context(), f.getPhotoKey(t), []byte(testserver.JPEGPrefix), nil))

	f.requireRunMismatch(t, "photo "+f.run.Photos[0].ID.String())
}

func TestRunVerificationDoesNotReportFailingStoreAsMismatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.MediaBucket.Close())

	problem := fetchVerification(t, f.manager, f.run.ID).ApplicationProblemJSONDefault

	testserver.RequireProblem(t, problem, http.StatusServiceUnavailable, "media_store_unavailable")
}

func TestRunVerificationRefusesRunUnderWay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun("pass")
	f.manager.PushRun(t, run)

	problem := fetchVerification(t, f.manager, run.ID).ApplicationProblemJSONDefault

	testserver.RequireProblem(t, problem, http.StatusConflict, "run_not_completed")
}

func TestRunVerificationRefusesMemberOfAnotherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	manager := f.CreateMember(t, api.RoleManager, f.CreateSite(t, "Site B", "Europe/Berlin").ID)

	problem := fetchVerification(t, manager, f.run.ID).ApplicationProblemJSONDefault

	testserver.RequireProblem(t, problem, http.StatusForbidden, "site_forbidden")
}
