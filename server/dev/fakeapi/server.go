// Package fakeapi is an in-memory stand-in for the API, for the app's sync tests. Item schemas,
// cursors and the rules of runs and status changes are the server's own functions.
//
// Unlike the server, it gives each organisation one site, pages and expires nothing, and lists no
// previous failures. It accepts issues and comments with blank text or from an executive, and reads
// of unknown training items.
package fakeapi

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"roundmark/server/dev/fake"
	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/clock"
)

var supportedOperationIDs = []string{
	"PushItems", "PullWorkingSet", "GetDashboard", "GetLiveStatus",
	"GetRun", "GetTemplateVersion", "UploadMedia", "RefreshSession",
}

// handler implements supportedOperationIDs. Requests hold mutex while they use the store.
type handler struct {
	// The embedded interface is nil: guardOperation refuses the operations that would reach it.
	api.StrictServerInterface
	*store
	mutex  sync.Mutex
	clock  clock.Clock
	faults atomic.Pointer[fake.Faults]
}

// StartServer serves an empty stand-in on a loopback port. The routes under /control/ fill it.
func StartServer(serverClock clock.Clock) *httptest.Server {
	h := &handler{store: newStore(), clock: serverClock}
	h.faults.Store(&fake.Faults{})
	operations := api.HandlerWithOptions(
		api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{h.guardOperation}, api.StrictHTTPServerOptions{
			RequestErrorHandlerFunc: writeRequestProblem, ResponseErrorHandlerFunc: writeProblem,
		}),
		api.StdHTTPServerOptions{ErrorHandlerFunc: writeRequestProblem},
	)
	mux := http.NewServeMux()
	h.registerControlRoutes(mux)
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		h.faults.Load().WrapHandler(operations).ServeHTTP(w, r)
	})
	return httptest.NewServer(mux)
}

// guardOperation authenticates the caller and runs one operation at a time.
func (h *handler) guardOperation(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if !slices.Contains(supportedOperationIDs, operationID) {
			return nil, apperror.NewNotFoundError("route_not_found", "the stand-in has no operation %s", operationID)
		}
		h.mutex.Lock()
		defer h.mutex.Unlock()
		accessToken := strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
		if memberID, isValid := h.memberIDsByAccessToken[accessToken]; isValid {
			ctx = access.WithSession(ctx, access.Session{Member: new(h.members[memberID])})
		}
		return next(ctx, w, r, request)
	}
}

func writeRequestProblem(w http.ResponseWriter, r *http.Request, err error) {
	writeProblem(w, r, apperror.NewValidationError("request_invalid", "%v", err))
}

func writeProblem(w http.ResponseWriter, _ *http.Request, err error) {
	problem, isAppErr := errors.AsType[*apperror.Error](err)
	if !isAppErr {
		problem = apperror.New(http.StatusInternalServerError, "internal_error", "%v", err)
	}
	writeJSON(w, problem.Status, "application/problem+json", api.ProblemDetails{
		Title: http.StatusText(problem.Status), Status: problem.Status, Code: problem.Code, Detail: problem.Detail,
	})
}

func writeJSON(w http.ResponseWriter, status int, contentType string, body any) {
	w.Header().Set("Content-Type", contentType)
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.Warn("write response", "error", err)
	}
}
