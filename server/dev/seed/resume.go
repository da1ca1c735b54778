package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/schedules"
)

// ResumeSchedules generates the demo's schedules that ran out of assignments while the dev server
// was stopped. It starts a day before now, because the generation job skips due times that have
// passed, which in the evening would leave nothing due today.
func ResumeSchedules(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	startTime := now.Add(-day)
	rows, err := pool.Query(ctx, `
		SELECT schedules.id, schedules.org_id FROM schedules
		JOIN members ON members.id = schedules.created_by
		JOIN users ON users.id = members.user_id
		WHERE users.email = $1 AND schedules.active AND schedules.created_at < $2
			AND NOT EXISTS (SELECT FROM assignments WHERE schedule_id = schedules.id AND due_at >= $3)`,
		GetLoginEmail(api.RoleManager), startTime, now)
	if err != nil {
		return fmt.Errorf("list schedules without upcoming assignments: %w", err)
	}
	lapsedSchedules, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct{ ID, OrgID uuid.UUID }])
	if err != nil {
		return fmt.Errorf("read schedules without upcoming assignments: %w", err)
	}
	for _, schedule := range lapsedSchedules {
		actor := auditlog.Actor{OrgID: schedule.OrgID}
		err := auditlog.RunTransaction(ctx, pool, actor, startTime, func(tx *auditlog.Transaction) error {
			return schedules.Reconcile(ctx, tx, schedules.Scope{ScheduleID: schedule.ID})
		})
		if err != nil {
			return fmt.Errorf("generate schedule %s: %w", schedule.ID, err)
		}
	}
	return nil
}
