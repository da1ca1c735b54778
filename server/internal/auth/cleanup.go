package auth

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/jobs"
)

// NewCleanupJob returns the job that deletes expired codes, sessions, rate limits and unsent emails.
func NewCleanupJob(pool *pgxpool.Pool, clock clock.Clock) jobs.Job {
	return jobs.Job{
		Name:     "delete_expired_credentials",
		Schedule: "@every 10m",
		Run: func(ctx context.Context) error {
			queries, now := database.New(pool), clock.Now()
			return errors.Join(
				queries.DeleteExpiredSignInCodes(ctx, now),
				queries.DeleteExpiredSessions(ctx, now),
				queries.DeleteExpiredRateLimits(ctx, now),
				queries.DeleteExpiredQueuedEmails(ctx, now),
			)
		},
	}
}
