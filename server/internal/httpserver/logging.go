package httpserver

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/felixge/httpsnoop"

	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// NewLogger returns a logger that writes JSON lines, without the values that database errors quote.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{
		Level: level,
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			if err, isError := attribute.Value.Any().(error); isError {
				return slog.String(attribute.Key, database.RedactError(err))
			}
			return attribute
		},
	}))
}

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
