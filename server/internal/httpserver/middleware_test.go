package httpserver

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

func getProblem(t *testing.T, handler http.Handler) api.ProblemDetails {
	t.Helper()
	server := httptest.NewServer(logRequests(slog.New(slog.DiscardHandler), handler))
	defer server.Close()
	response, err := server.Client().Get(server.URL)
	require.NoError(t, err)
	defer response.Body.Close()
	var problem api.ProblemDetails
	require.NoError(t, json.NewDecoder(response.Body).Decode(&problem))
	return problem
}

func TestPanicBecomesInternalErrorProblem(t *testing.T) {
	t.Parallel()
	handler := http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic("index out of range") })

	problem := getProblem(t, recoverPanics(handler))

	require.Equal(t, http.StatusInternalServerError, problem.Status)
	require.Equal(t, "internal server error", problem.Detail)
}

func TestHandlerPastItsDeadlineGetsTimeoutProblem(t *testing.T) {
	t.Parallel()
	handler := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		<-r.Context().Done()
		writeProblem(w, r, r.Context().Err())
	})

	problem := getProblem(t, limitDuration(20*time.Millisecond, handler))

	require.Equal(t, "timeout", problem.Code)
	require.Equal(t, http.StatusServiceUnavailable, problem.Status)
}
