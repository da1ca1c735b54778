package httpserver

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"roundmark/server"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/clock"
)

// limitedServer runs the concurrency limits around a handler that takes handlerDuration, on the
// fake clock of package synctest.
type limitedServer struct {
	router          *contractRouter
	handlerDuration time.Duration
}

func newLimitedServer(t *testing.T, handlerDuration time.Duration) limitedServer {
	contract, err := server.LoadContract()
	require.NoError(t, err)
	sessions := auth.Sessions{Secret: []byte("test-secret"), Clock: clock.System{}}
	router := &contractRouter{contract: contract, sessions: sessions, limiters: newConcurrencyLimiters()}
	return limitedServer{router: router, handlerDuration: handlerDuration}
}

// startRequests returns once each request is running or queued.
func (s limitedServer) startRequests(
	t *testing.T, requestCount int, userID, method, path string,
) <-chan *httptest.ResponseRecorder {
	claims := jwt.RegisteredClaims{Subject: userID, ExpiresAt: jwt.NewNumericDate(time.Now().Add(time.Hour))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.router.sessions.Secret)
	require.NoError(t, err)
	operation := s.router.contract.Paths.Value(path).GetOperation(method)
	handler := s.router.limitConcurrency(operation, http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		select {
		case <-time.After(s.handlerDuration):
		case <-r.Context().Done():
		}
	}))
	responses := make(chan *httptest.ResponseRecorder, requestCount)
	for range requestCount {
		go func() {
			request, response := httptest.NewRequestWithContext(t.Context(), method, path, nil), httptest.NewRecorder()
			request.Header.Set("Authorization", "Bearer "+token)
			handler.ServeHTTP(response, request)
			responses <- response
		}()
	}
	synctest.Wait()
	return responses
}

func TestRequestPastUsersLimitGets429WithRetryAfter(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		server := newLimitedServer(t, time.Minute)
		server.startRequests(t, 8, "ana", http.MethodGet, "/dashboard")

		response := <-server.startRequests(t, 1, "ana", http.MethodGet, "/history")

		require.Equal(t, http.StatusTooManyRequests, response.Code)
		require.Equal(t, "5", response.Header().Get("Retry-After"))
	})
}

func TestOneUsersBacklogDoesNotDelayAnother(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/sync/pull", "/exports/evidence"} {
		synctest.Test(t, func(t *testing.T) {
			server, startTime := newLimitedServer(t, time.Second), time.Now()
			server.startRequests(t, 500, "ana", http.MethodGet, path)

			response := <-server.startRequests(t, 1, "ben", http.MethodGet, path)

			require.Equal(t, http.StatusOK, response.Code)
			require.Equal(t, time.Second, time.Since(startTime))
		})
	}
}

func TestBurstOfTwoHundredUploadsIsQueuedAndServed(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		server := newLimitedServer(t, 100*time.Millisecond)

		responses := server.startRequests(t, 200, "ana", http.MethodPost, "/media")

		for range 200 {
			require.Equal(t, http.StatusOK, (<-responses).Code)
		}
	})
}

func TestSlowDownloadsDoNotBlockUsersPush(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		server := newLimitedServer(t, time.Minute)
		server.startRequests(t, 50, "ana", http.MethodGet, "/media/{id}")

		response := <-server.startRequests(t, 1, "ana", http.MethodPost, "/sync/push")

		require.Equal(t, http.StatusOK, response.Code)
	})
}

func TestImportsAreLimitedAcrossUsers(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		server := newLimitedServer(t, time.Minute)
		server.startRequests(t, 1, "ana", http.MethodPost, "/imports/sites")
		server.startRequests(t, 1, "ben", http.MethodPost, "/imports/members")

		response := <-server.startRequests(t, 1, "cai", http.MethodPost, "/imports/procedure/preview")

		require.Equal(t, http.StatusTooManyRequests, response.Code)
	})
}

func TestExportsAreLimitedAcrossUsers(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		server := newLimitedServer(t, time.Minute)
		server.startRequests(t, 2, "ana", http.MethodGet, "/exports/evidence")
		server.startRequests(t, 2, "ben", http.MethodGet, "/exports/csv/{table}")

		response := <-server.startRequests(t, 1, "cai", http.MethodGet, "/exports/evidence")

		require.Equal(t, http.StatusTooManyRequests, response.Code)
	})
}

func TestPushIsGroupedByContentLength(t *testing.T) {
	t.Parallel()
	operation := newLimitedServer(t, 0).router.contract.Paths.Value("/sync/push").Post

	for contentLength, expectedGroup := range map[int64]string{
		512 << 10: defaultGroup, 512<<10 + 1: largeBodyGroup, -1: largeBodyGroup,
	} {
		require.Equal(t, expectedGroup, selectGroup(operation, &http.Request{ContentLength: contentLength}))
	}
}
