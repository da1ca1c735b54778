package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/felixge/httpsnoop"

	"roundmark/server/internal/ids"
)

type loggerKey struct{}

// getLogger returns the logger that carries the request's ID.
func getLogger(ctx context.Context) *slog.Logger {
	if logger, ok := ctx.Value(loggerKey{}).(*slog.Logger); ok {
		return logger
	}
	return slog.Default()
}

// logRequests logs one line per request. It names the route pattern and not the URL, since a
// query string can hold users' text.
func logRequests(logger *slog.Logger, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := ids.New().String()
		requestLogger := logger.With("requestId", requestID)
		w.Header().Set("X-Request-Id", requestID)
		r = r.WithContext(context.WithValue(r.Context(), loggerKey{}, requestLogger))

		metrics := httpsnoop.CaptureMetrics(next, w, r)

		requestLogger.Info("request", "route", r.Pattern, "status", metrics.Code, "duration", metrics.Duration)
	})
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			recovered := recover()
			if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(recovered)
			}
			if recovered != nil {
				writeProblem(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
