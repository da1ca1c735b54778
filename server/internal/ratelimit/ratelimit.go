// Package ratelimit counts requests in fixed windows that PostgreSQL holds, so that the limits
// apply across replicas and restarts.
package ratelimit

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

// Limit allows each subject MaxRequestCount requests per Window.
type Limit struct {
	// Name is unique among all limits.
	Name            string
	MaxRequestCount int
	Window          time.Duration
	// ProblemCode, if set, replaces the code "rate_limited".
	ProblemCode string
}

// CountRequest counts one request by subject, and returns a 429 error if it exceeds the limit.
func (l Limit) CountRequest(ctx context.Context, queries *database.Queries, subject string, now time.Time) error {
	return l.CountRequests(ctx, queries, subject, 1, now)
}

// CountRequests is CountRequest for requestCount requests at once.
func (l Limit) CountRequests(
	ctx context.Context, queries *database.Queries, subject string, requestCount int, now time.Time,
) error {
	row, err := queries.IncrementRateLimit(ctx, database.IncrementRateLimitParams{
		Key: l.buildKey(subject), RequestCount: requestCount, WindowEndsAt: now.Add(l.Window), Now: now,
	})
	if err != nil {
		return fmt.Errorf("increment rate limit %s: %w", l.Name, err)
	}
	if row.RequestCount > l.MaxRequestCount {
		problem := apperror.NewRateLimitError(row.WindowEndsAt.Sub(now),
			"%s exceeds maximum %d requests in %s", l.Name, l.MaxRequestCount, l.Window)
		problem.Code = cmp.Or(l.ProblemCode, problem.Code)
		return problem
	}
	return nil
}

// RefundRequest undoes CountRequest for a request that the server failed to carry out.
func (l Limit) RefundRequest(ctx context.Context, queries *database.Queries, subject string) error {
	if err := queries.DecrementRateLimit(ctx, l.buildKey(subject)); err != nil {
		return fmt.Errorf("decrement rate limit %s: %w", l.Name, err)
	}
	return nil
}

func (l Limit) buildKey(subject string) string {
	return l.Name + ":" + subject
}
