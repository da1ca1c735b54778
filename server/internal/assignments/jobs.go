package assignments

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/jobs"
	"roundmark/server/internal/notifications"
)

const (
	reminderLeadTime = time.Hour
	// everyMinute fires on the minute, which is when assignments fall due.
	everyMinute = "* * * * *"
)

// NewDueReminderJob returns the job that reminds assignees of work due within an hour.
func NewDueReminderJob(pool *pgxpool.Pool, clock clock.Clock) jobs.Job {
	return jobs.Job{Name: "remind_due_assignments", Schedule: everyMinute, Run: func(ctx context.Context) error {
		return sendDueReminders(ctx, pool, clock.Now())
	}}
}

// NewOverdueJob returns the job that logs newly overdue assignments and notifies their managers.
func NewOverdueJob(pool *pgxpool.Pool, clock clock.Clock) jobs.Job {
	return jobs.Job{Name: "record_overdue_assignments", Schedule: everyMinute, Run: func(ctx context.Context) error {
		return recordOverdueAssignments(ctx, pool, clock.Now())
	}}
}

func sendDueReminders(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	groups, err := database.New(pool).ListAssignmentsToRemind(ctx, database.ListAssignmentsToRemindParams{
		Now: now, DueBy: now.Add(reminderLeadTime),
	})
	if err != nil {
		return fmt.Errorf("list assignments to remind: %w", err)
	}
	var errs []error
	for _, group := range groups {
		errs = append(errs, auditlog.RunTransaction(ctx, pool, auditlog.Actor{OrgID: group.OrgID}, now,
			func(tx *auditlog.Transaction) error { return remindAssignees(ctx, tx, group.AssignmentIds) }))
	}
	return errors.Join(errs...)
}

func remindAssignees(ctx context.Context, tx *auditlog.Transaction, assignmentIDs []uuid.UUID) error {
	markedIDs, err := tx.MarkAssignmentsReminded(ctx, database.MarkAssignmentsRemindedParams{
		Ids: assignmentIDs, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("mark %d assignments as reminded: %w", len(assignmentIDs), err)
	}
	recipients, err := tx.ListAssignmentRecipients(ctx, markedIDs)
	if err != nil {
		return fmt.Errorf("list recipients of reminders: %w", err)
	}
	messages := make([]notifications.Notification, len(recipients))
	for index, recipient := range recipients {
		if messages[index], err = buildNotification(recipient, api.NotificationKindAssignmentDue, "Due soon"); err != nil {
			return err
		}
	}
	return notifications.Create(ctx, tx, messages)
}

func recordOverdueAssignments(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	groups, err := database.New(pool).ListNewlyOverdueAssignments(ctx, now)
	if err != nil {
		return fmt.Errorf("list newly overdue assignments: %w", err)
	}
	var errs []error
	for _, group := range groups {
		errs = append(errs, auditlog.RunTransaction(ctx, pool, auditlog.Actor{OrgID: group.OrgID}, now,
			func(tx *auditlog.Transaction) error {
				return recordSiteOverdue(ctx, tx, group.SiteID, group.AssignmentIds)
			}))
	}
	return errors.Join(errs...)
}

func recordSiteOverdue(
	ctx context.Context, tx *auditlog.Transaction, siteID uuid.UUID, assignmentIDs []uuid.UUID,
) error {
	marked, err := tx.MarkAssignmentsOverdue(ctx, database.MarkAssignmentsOverdueParams{Ids: assignmentIDs, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("mark overdue assignments of site %s: %w", siteID, err)
	}
	if len(marked) == 0 {
		return nil
	}
	for _, assignment := range marked {
		entry := buildAuditEntry(siteID, assignment.ID, auditlog.ActionOverdue, nil)
		entry.OccurredAt = assignment.DueAt
		tx.RecordChange(entry)
	}
	return notifyManagers(ctx, tx, marked[0].ID, len(marked))
}

// notifyManagers sends one notification per manager for a site's overdueCount assignments, of which
// firstID is one.
func notifyManagers(ctx context.Context, tx *auditlog.Transaction, firstID uuid.UUID, overdueCount int) error {
	first, err := tx.GetAssignmentDetail(ctx, firstID)
	if err != nil {
		return fmt.Errorf("get assignment %s: %w", firstID, err)
	}
	title := "Overdue: " + first.TemplateName
	body, err := formatSiteAndDueTime(first.SiteName, first.TimeZone, first.Assignment.DueAt)
	if err != nil {
		return err
	}
	if overdueCount > 1 {
		title = fmt.Sprintf("%d assignments overdue", overdueCount)
		body = fmt.Sprintf("%s · %s and %d more", first.SiteName, first.TemplateName, overdueCount-1)
	}

	siteID := first.Assignment.SiteID
	managerIDs, err := tx.ListSiteManagerIDs(ctx, database.ListSiteManagerIDsParams{OrgID: tx.OrgID, SiteID: siteID})
	if err != nil {
		return fmt.Errorf("list managers of site %s: %w", siteID, err)
	}
	messages := database.MapRows(managerIDs, func(managerID uuid.UUID) notifications.Notification {
		return notifications.Notification{
			MemberID:         managerID,
			DeduplicationKey: fmt.Sprintf("%s:%s", api.NotificationKindAssignmentOverdue, firstID),
			Kind:             api.NotificationKindAssignmentOverdue,
			Title:            title,
			Body:             body,
			TargetID:         siteID,
			SendPush:         true,
		}
	})
	return notifications.Create(ctx, tx, messages)
}
