package httpserver

import (
	"context"
	"math"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"roundmark/server/internal/apperror"
	"roundmark/server/internal/concurrency"
)

const (
	queueTimeout   = 10 * time.Second
	busyRetryDelay = 5 * time.Second
	noTotalLimit   = math.MaxInt64

	defaultGroup   = "default"
	largeBodyGroup = "large_body"
)

// concurrencyLimiters has the limiter of each group that selectGroup can return.
type concurrencyLimiters map[string]*concurrency.Limiter

// newConcurrencyLimiters gives each group its maximum per user and its maximum per process.
func newConcurrencyLimiters() concurrencyLimiters {
	return concurrencyLimiters{
		// Half of the default connection pool.
		defaultGroup: concurrency.NewLimiter(8, noTotalLimit),
		// Transfers are slow but hold no connection, so they must not use up the default group.
		"upload":   concurrency.NewLimiter(4, noTotalLimit),
		"download": concurrency.NewLimiter(32, noTotalLimit),
		// Parsing takes many times the size of the body in memory.
		largeBodyGroup: concurrency.NewLimiter(1, 8),
		"import":       concurrency.NewLimiter(1, 2),
		// An export holds a connection for as long as its download lasts.
		"export": concurrency.NewLimiter(2, 4),
	}
}

func selectGroup(operation *openapi3.Operation, r *http.Request) string {
	if group, isDeclared := operation.Extensions["x-concurrency-group"].(string); isDeclared {
		return group
	}
	if hasLargeJSONBody(operation, r) {
		return largeBodyGroup
	}
	return defaultGroup
}

// limitConcurrency queues a user's excess requests for queueTimeout, then refuses them. It needs
// no query, so queued requests take no connection from other users.
func (c *contractRouter) limitConcurrency(operation *openapi3.Operation, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		userID, err := c.sessions.ParseUserID(getAccessToken(r))
		if err != nil {
			writeProblem(w, r, err)
			return
		}
		waitCtx, cancel := context.WithTimeout(r.Context(), queueTimeout)
		defer cancel()
		group := selectGroup(operation, r)
		if err := c.limiters[group].RunInSlot(waitCtx, userID, func() { next.ServeHTTP(w, r) }); err != nil {
			writeProblem(w, r, newBusyError(group))
		}
	})
}

func newBusyError(group string) error {
	problem := apperror.New(http.StatusTooManyRequests, "server_busy",
		"concurrency group %s had no free slot within %s", group, queueTimeout)
	problem.RetryAfter = busyRetryDelay
	return problem
}
