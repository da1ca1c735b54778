package httpserver

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"roundmark/server/internal/access"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/database"
)

const (
	defaultMaxBodyBytes   = 512 << 10
	defaultTimeoutSeconds = 30
	// readDeadlineMargin lets the request's own deadline pass first. When the read deadline passes,
	// net/http cancels the connection's context, which looks like a client that went away.
	readDeadlineMargin = time.Second
	// timeoutResponseMargin keeps the connection writable for the response that reports a timeout.
	timeoutResponseMargin = 5 * time.Second
)

// contractRouter is a ServeMux that enforces what openapi.yaml declares for each route: timeout,
// concurrency, authentication, body size and schemas.
type contractRouter struct {
	*http.ServeMux
	contract *openapi3.T
	sessions auth.Sessions
	queries  *database.Queries
	limiters concurrencyLimiters
}

// HandleFunc registers next for the operation that pattern ("METHOD /path") names.
func (c *contractRouter) HandleFunc(pattern string, next func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := c.contract.Paths.Value(path)
	operation := pathItem.GetOperation(method)
	route := &routers.Route{Spec: c.contract, Path: path, PathItem: pathItem, Method: method, Operation: operation}

	handler := limitJSONValueCount(operation, validateRequest(route, http.HandlerFunc(next)))
	handler = limitBodySize(getIntExtension(operation, "x-max-body-bytes", defaultMaxBodyBytes), handler)
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
		handler = c.limitConcurrency(operation, c.requireToken(handler))
	}
	timeoutSeconds := getIntExtension(operation, "x-timeout-seconds", defaultTimeoutSeconds)
	c.Handle(pattern, limitDuration(time.Duration(timeoutSeconds)*time.Second, handler))
}

func getIntExtension(operation *openapi3.Operation, name string, defaultValue int64) int64 {
	if value, ok := operation.Extensions[name].(float64); ok {
		return int64(value)
	}
	return defaultValue
}

func getAccessToken(r *http.Request) string {
	return strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
}

func (c *contractRouter) requireToken(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		session, err := c.sessions.AuthenticateToken(r.Context(), c.queries, getAccessToken(r))
		if err != nil {
			writeProblem(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(access.WithSession(r.Context(), session)))
	})
}

func limitBodySize(maxBodyBytes int64, next http.Handler) http.Handler {
	limited := http.MaxBytesHandler(next, maxBodyBytes)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.ContentLength > maxBodyBytes {
			writeProblem(w, r, &http.MaxBytesError{Limit: maxBodyBytes})
			return
		}
		limited.ServeHTTP(w, r)
	})
}

// limitDuration bounds the request's queries and its reads and writes on the connection.
func limitDuration(timeout time.Duration, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		deadline := time.Now().Add(timeout)
		readDeadline := deadline.Add(readDeadlineMargin)
		controller := http.NewResponseController(w)
		err := errors.Join(
			controller.SetReadDeadline(readDeadline),
			controller.SetWriteDeadline(readDeadline.Add(timeoutResponseMargin)),
		)
		if err != nil {
			writeProblem(w, r, err)
			return
		}
		ctx, cancel := context.WithDeadline(r.Context(), deadline)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
