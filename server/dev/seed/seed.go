// Package seed creates the demo organisation by replaying 90 days of work through the real API.
package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"roundmark/server/dev/fake"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
)

const (
	day             = 24 * time.Hour
	historyDayCount = 90
	concurrency     = 4
)

// demo is the organisation while it is being created.
type demo struct {
	*backend
	// endTime is the real time, at which the history ends.
	endTime   time.Time
	sites     []*site
	logins    map[api.Role]member
	templates map[api.StarterKey]api.TemplateDetail
}

// IsComplete reports whether CreateDemoOrganisation has run to its end on the database.
func IsComplete(ctx context.Context, pool *pgxpool.Pool) (bool, error) {
	var isComplete bool
	err := pool.QueryRow(ctx, "SELECT to_regclass('demo_seed_complete') IS NOT NULL").Scan(&isComplete)
	return isComplete, err
}

// CreateDemoOrganisation stores the demo organisation with its history up to the current time.
func CreateDemoOrganisation(ctx context.Context, config httpserver.Config, dependencies httpserver.Dependencies) error {
	return createDemo(ctx, config, dependencies, historyDayCount)
}

func createDemo(
	ctx context.Context, config httpserver.Config, dependencies httpserver.Dependencies, dayCount int,
) error {
	poolConfig := dependencies.Pool.Config()
	poolConfig.MinConns, poolConfig.MaxConns = 0, concurrency
	poolConfig.ConnConfig.RuntimeParams["synchronous_commit"] = "off"
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return fmt.Errorf("create connection pool: %w", err)
	}
	defer pool.Close()
	dependencies.Pool, dependencies.MailSender, dependencies.PushSender = pool, &fake.Mailbox{}, &fake.PushLog{}

	ctx, stopBackends := context.WithCancel(ctx)
	defer stopBackends()
	d := &demo{
		endTime:   dependencies.Clock.Now(),
		logins:    map[api.Role]member{},
		templates: map[api.StarterKey]api.TemplateDetail{},
	}
	if d.backend, err = startBackend(ctx, config, dependencies, d.endTime.AddDate(0, 0, -dayCount)); err != nil {
		return err
	}
	for _, runStage := range []func(context.Context) error{
		d.abandonIncompleteDemo, d.createOrganisation, d.createSites, d.createMembers, d.createTemplates,
		d.createSchedules, d.replayHistory, d.markComplete,
	} {
		if err := runStage(ctx); err != nil {
			return err
		}
	}
	return nil
}

// abandonIncompleteDemo takes the demo addresses away from the users of an interrupted attempt and
// stops its schedules. Its runs and audit log cannot be deleted.
func (d *demo) abandonIncompleteDemo(ctx context.Context) error {
	_, err := d.dependencies.Pool.Exec(ctx, `
		WITH abandoned AS (
			UPDATE users SET email = id || '@abandoned.invalid' WHERE email LIKE '%@' || $1 RETURNING id
		)
		UPDATE schedules SET active = false
		WHERE created_by IN (SELECT members.id FROM members JOIN abandoned ON abandoned.id = members.user_id)`,
		emailDomain)
	return err
}

// markComplete also updates the planner's statistics, which would otherwise describe empty tables.
func (d *demo) markComplete(ctx context.Context) error {
	_, err := d.dependencies.Pool.Exec(ctx, "ANALYZE; CREATE TABLE IF NOT EXISTS demo_seed_complete ()")
	return err
}

func (d *demo) replayHistory(ctx context.Context) error {
	d.planTemplateEdits()
	d.planAdministration()
	for _, site := range d.sites {
		site.planTraining()
		site.planUnscheduledAudits()
		site.planReportedIssues()
		site.planCorrection()
	}
	for now := d.clock.Now(); now.Before(d.endTime); {
		now = now.Add(getJobInterval(d.endTime.Sub(now)))
		if err := d.replayUntil(ctx, now); err != nil {
			return fmt.Errorf("replay history until %s: %w", now.Format(time.RFC3339), err)
		}
	}
	return nil
}

// getJobInterval shrinks as the history nears its end, so that recent reminders carry about the times
// at which they would have been sent.
func getJobInterval(remaining time.Duration) time.Duration {
	switch {
	case remaining > 14*day:
		return 7 * day
	case remaining > day:
		return day
	default:
		return time.Hour
	}
}

// replayUntil runs the sites concurrently, each on its own clock, and then the background jobs.
func (d *demo) replayUntil(ctx context.Context, until time.Time) error {
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(concurrency)
	for _, site := range d.sites {
		group.Go(func() error {
			if err := site.planAssignments(groupCtx, until); err != nil {
				return err
			}
			return site.runEvents(groupCtx, until)
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	if err := d.runEvents(ctx, until); err != nil {
		return err
	}
	for _, job := range httpserver.ListJobs(d.config, d.dependencies) {
		if err := job.Run(ctx); err != nil {
			return fmt.Errorf("run job %s: %w", job.Name, err)
		}
	}
	return nil
}
