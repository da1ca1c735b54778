package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/database"
	"roundmark/server/internal/jobs"
)

var discardLogger = slog.New(slog.DiscardHandler)

func openPool(t *testing.T, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.OpenPool(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// tryRunJob reports whether a job with the given name got its lock and ran.
func tryRunJob(t *testing.T, pool *pgxpool.Pool, name string) bool {
	t.Helper()
	hasRun := false
	require.NoError(t, jobs.RunExclusively(t.Context(), pool, jobs.Job{Name: name, Run: func(context.Context) error {
		hasRun = true
		return nil
	}}))
	return hasRun
}

func TestRunningJobExcludesOnlyItsOwnNameOnAnotherReplica(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.CreateDatabase(t)
	firstReplica, secondReplica := openPool(t, databaseURL), openPool(t, databaseURL)
	hasRun := map[string]bool{}

	err := jobs.RunExclusively(t.Context(), firstReplica, jobs.Job{Name: "reminders", Run: func(context.Context) error {
		hasRun["reminders"] = tryRunJob(t, secondReplica, "reminders")
		hasRun["cleanup"] = tryRunJob(t, secondReplica, "cleanup")
		return nil
	}})

	require.NoError(t, err)
	require.Equal(t, map[string]bool{"reminders": false, "cleanup": true}, hasRun)
}

func TestFailedJobReleasesItsLock(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.CreateDatabase(t)
	jobErr := errors.New("job failed")

	err := jobs.RunExclusively(t.Context(), openPool(t, databaseURL),
		jobs.Job{Name: "reminders", Run: func(context.Context) error { return jobErr }})

	require.ErrorIs(t, err, jobErr)
	require.True(t, tryRunJob(t, openPool(t, databaseURL), "reminders"))
}

func TestSchedulerRunsJobAtStart(t *testing.T) {
	t.Parallel()
	ctx, stopScheduler := context.WithCancel(t.Context())
	runCount := 0
	job := jobs.Job{Name: "reminders", Schedule: "@yearly", Run: func(context.Context) error {
		runCount++
		stopScheduler()
		return nil
	}}

	err := jobs.RunScheduler(ctx, openPool(t, testserver.CreateDatabase(t)), discardLogger, []jobs.Job{job})

	require.NoError(t, err)
	require.Equal(t, 1, runCount)
}

func TestSchedulerRunsJobAgainAfterPanic(t *testing.T) {
	t.Parallel()
	ctx, stopScheduler := context.WithCancel(t.Context())
	runCount := 0
	job := jobs.Job{Name: "reminders", Schedule: "@every 1s", Run: func(context.Context) error {
		if runCount++; runCount == 1 {
			panic("first run")
		}
		stopScheduler()
		return nil
	}}

	err := jobs.RunScheduler(ctx, openPool(t, testserver.CreateDatabase(t)), discardLogger, []jobs.Job{job})

	require.NoError(t, err)
	require.Equal(t, 2, runCount)
}

func TestSchedulerNamesJobWithInvalidSchedule(t *testing.T) {
	t.Parallel()
	pool := openPool(t, testserver.CreateDatabase(t))

	err := jobs.RunScheduler(t.Context(), pool, discardLogger, []jobs.Job{{Name: "reminders", Schedule: "often"}})

	require.ErrorContains(t, err, "parse schedule of job reminders")
}
