package schedules

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/jobs"
)

// NewGenerationJob returns the job that keeps every schedule generated up to the horizon. It runs
// hourly, because each zone starts its day at a different hour.
func NewGenerationJob(pool *pgxpool.Pool, clock clock.Clock) jobs.Job {
	return jobs.Job{Name: "generate_assignments", Schedule: "5 * * * *", Run: func(ctx context.Context) error {
		return extendSchedules(ctx, pool, clock)
	}}
}

// extendSchedules uses a transaction per schedule, so that one failure does not stop the others.
func extendSchedules(ctx context.Context, pool *pgxpool.Pool, clock clock.Clock) error {
	schedules, err := database.New(pool).ListSchedulesToExtend(ctx, clock.Now())
	if err != nil {
		return fmt.Errorf("list schedules to extend: %w", err)
	}
	var errs []error
	for _, schedule := range schedules {
		errs = append(errs, auditlog.RunTransaction(ctx, pool, auditlog.Actor{OrgID: schedule.OrgID}, clock.Now(),
			func(tx *auditlog.Transaction) error { return Reconcile(ctx, tx, Scope{ScheduleID: schedule.ID}) }))
	}
	return errors.Join(errs...)
}
