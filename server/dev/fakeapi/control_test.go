package fakeapi_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/fake"
	"roundmark/server/dev/fakeapi"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestServerErrorFaultFailsItsCountOfRequests(t *testing.T) {
	t.Parallel()
	backend := startFakeBackend(t)
	s := backend.createScenario(t)

	backend.postControl(t, "faults", fake.Fault{Kind: fake.FaultServerError, PathPrefix: "/sync", Count: 1}, nil)

	for _, expectedStatus := range []int{http.StatusInternalServerError, http.StatusOK} {
		response, err := s.worker.PullWorkingSetWithResponse(t.Context(), nil)
		require.NoError(t, err)
		require.Equal(t, expectedStatus, response.StatusCode())
	}
}

func TestTimeoutFaultSendsNoResponse(t *testing.T) {
	t.Parallel()
	backend := startFakeBackend(t)
	s := backend.createScenario(t)
	backend.postControl(t, "faults", fake.Fault{Kind: fake.FaultTimeout, PathPrefix: "/sync", Count: 1}, nil)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	_, err := s.worker.PullWorkingSetWithResponse(ctx, nil)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestExpiredAccessTokenIsRefusedUntilRefreshed(t *testing.T) {
	t.Parallel()
	backend := startFakeBackend(t)
	s := backend.createScenario(t)
	member := fakeapi.MemberReference{MemberID: s.workerSession.Profile.MemberID}

	backend.postControl(t, "expire-access-tokens", member, nil)

	refused, err := s.worker.PullWorkingSetWithResponse(t.Context(), nil)
	require.NoError(t, err)
	require.Equal(t, http.StatusUnauthorized, refused.StatusCode())
	refreshed, err := s.worker.RefreshSessionWithResponse(t.Context(),
		api.RefreshInput{RefreshToken: s.workerSession.RefreshToken})
	require.NoError(t, err)
	require.Equal(t, member.MemberID, backend.newClient(t, *refreshed.JSON200).PullSince(t, "").Profile.MemberID)
}

func TestRevokedSessionCannotBeRefreshed(t *testing.T) {
	t.Parallel()
	backend := startFakeBackend(t)
	s := backend.createScenario(t)
	backend.postControl(t, "revoke-sessions", fakeapi.MemberReference{MemberID: s.workerSession.Profile.MemberID}, nil)

	response, err := s.worker.RefreshSessionWithResponse(t.Context(),
		api.RefreshInput{RefreshToken: s.workerSession.RefreshToken})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusUnauthorized, "session_ended")
}
