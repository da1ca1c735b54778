package notifications

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/jobs"
)

const retentionPeriod = 90 * 24 * time.Hour

// NewCleanupJob returns the job that deletes the notifications older than retentionPeriod.
func NewCleanupJob(pool *pgxpool.Pool, clock clock.Clock) jobs.Job {
	return jobs.Job{
		Name:     "delete_old_notifications",
		Schedule: "@every 24h",
		Run: func(ctx context.Context) error {
			return database.New(pool).DeleteOldNotifications(ctx, clock.Now().Add(-retentionPeriod))
		},
	}
}
