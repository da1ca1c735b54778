package httpserver

import (
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/jobs"
	"roundmark/server/internal/mail"
	"roundmark/server/internal/notifications"
	"roundmark/server/internal/schedules"
)

// ListJobs returns the background jobs of every feature.
func ListJobs(config Config, dependencies Dependencies) []jobs.Job {
	pool, clock := dependencies.Pool, dependencies.Clock
	dispatcher := notifications.Dispatcher{
		Pool: pool, Clock: clock, Logger: dependencies.Logger, Sender: dependencies.PushSender,
	}
	return measureJobs(dependencies.Metrics, []jobs.Job{
		auth.NewCleanupJob(pool, clock),
		notifications.NewCleanupJob(pool, clock),
		mail.NewDeliveryJob(pool, clock, dependencies.MailSender),
		schedules.NewGenerationJob(pool, clock),
		assignments.NewDueReminderJob(pool, clock),
		assignments.NewOverdueJob(pool, clock),
		// Last, so that running the jobs in order also delivers the notifications that they create.
		{Name: "dispatch_pushes", Schedule: "@every 2s", Run: dispatcher.DispatchPushes},
	})
}
