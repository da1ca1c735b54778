// Package jobs runs background work on a schedule, on one replica at a time.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"

	"roundmark/server/internal/database"
)

const jobTimeout = 10 * time.Minute

// Job is idempotent work that catches up on whatever became due since it last ran.
type Job struct {
	Name string
	// Schedule is a robfig/cron expression such as "@every 1m".
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs each job once at start and then on its schedule, until ctx is cancelled.
func RunScheduler(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger, jobs []Job) error {
	// Each running job holds a connection for its lock. Taking those from pool could leave none
	// for the jobs' own queries.
	lockConfig := pool.Config()
	lockConfig.MinConns, lockConfig.MaxConns = 0, int32(max(len(jobs), 1))
	lockPool, err := pgxpool.NewWithConfig(ctx, lockConfig)
	if err != nil {
		return fmt.Errorf("create lock pool: %w", err)
	}
	defer lockPool.Close()

	panicLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := RunExclusively(ctx, lockPool, job); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("parse schedule of job %s: %w", job.Name, err)
		}
	}

	var initialRuns sync.WaitGroup
	for _, entry := range scheduler.Entries() {
		initialRuns.Go(entry.WrappedJob.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	initialRuns.Wait()
	return nil
}

// RunExclusively runs job under its advisory lock. It does nothing if another replica holds it.
func RunExclusively(ctx context.Context, lockPool *pgxpool.Pool, job Job) error {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return database.RunTransaction(ctx, lockPool, func(queries *database.Queries) error {
		isLocked, err := queries.TryLockJob(ctx, job.Name)
		if err != nil || !isLocked {
			return err
		}
		return job.Run(ctx)
	})
}
