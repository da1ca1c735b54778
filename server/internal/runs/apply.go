package runs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/media"
	"roundmark/server/internal/notifications"
)

// ApplyRun stores a pushed run: it loads the stored state, plans the changes and writes them.
func ApplyRun(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, deviceClock clock.Device, input api.RunInput,
) error {
	push := &Push{Input: input, Member: member, Clock: deviceClock}
	if err := push.loadState(ctx, tx.Queries); err != nil {
		return err
	}
	changes, err := push.PlanChanges()
	if err != nil {
		return err
	}
	return push.writeChanges(ctx, tx, changes)
}

// BuildLateWorkNotification tells the pushing member that performerName completed the run first.
func (p *Push) BuildLateWorkNotification(performerName string) notifications.Notification {
	return notifications.Notification{
		MemberID:         p.Member.ID,
		DeduplicationKey: fmt.Sprintf("%s:%s", api.NotificationKindRunAlreadyCompleted, p.Input.ID),
		Kind:             api.NotificationKindRunAlreadyCompleted,
		Title:            fmt.Sprintf("%s was already submitted", p.Version.Content.Name),
		Body: fmt.Sprintf("%s submitted it at %s. Your answers and photos are kept in its change log.",
			performerName, p.Site.Name),
		TargetID: p.Input.ID,
		SendPush: true,
	}
}

func (p *Push) writeChanges(ctx context.Context, tx *auditlog.Transaction, changes Changes) error {
	if changes.Run != nil {
		if err := p.writeRun(ctx, tx, *changes.Run, changes.Answers); err != nil {
			return err
		}
	}
	tx.RecordChange(changes.Entries...)
	owner := media.PhotoOwner{SiteID: p.Site.ID, RunID: &p.Input.ID, AfterCompletion: changes.IsAfterCompletion}
	if _, err := media.StorePhotoRecords(ctx, tx, owner, database.MapRows(changes.Photos, toPhotoInput)); err != nil {
		return err
	}
	if err := p.writeIssues(ctx, tx, changes); err != nil {
		return err
	}
	switch {
	case changes.Completion != nil:
		return p.writeCompletion(ctx, tx, *changes.Completion)
	case changes.IsAfterCompletion:
		return p.notifyLateAuthor(ctx, tx)
	default:
		return nil
	}
}

func (p *Push) writeRun(
	ctx context.Context, tx *auditlog.Transaction, run database.Run, answers []database.Answer,
) error {
	if err := tx.UpsertRun(ctx, database.UpsertRunParams(run)); err != nil {
		return fmt.Errorf("store run %s: %w", run.ID, err)
	}
	if err := p.writeAnswers(ctx, tx, answers); err != nil {
		return err
	}
	if p.Assignment == nil {
		return nil
	}
	return assignments.RecordRunProgress(ctx, tx, *p.Assignment, assignments.RunProgress{
		StartedAt: run.StartedAt, CompletedAt: run.CompletedAt, ScoreTenths: run.ScoreTenths,
	})
}

func (p *Push) writeAnswers(ctx context.Context, tx *auditlog.Transaction, answers []database.Answer) error {
	if len(answers) == 0 {
		return nil
	}
	type answer = database.Answer
	params := database.UpsertAnswersParams{
		OrgID:           tx.OrgID,
		RunID:           p.Input.ID,
		StepIds:         database.MapRows(answers, func(a answer) uuid.UUID { return a.StepID }),
		Ids:             database.MapRows(answers, func(a answer) uuid.UUID { return a.ID }),
		AuthorIds:       database.MapRows(answers, func(a answer) uuid.UUID { return a.AuthorID }),
		AnsweredAts:     database.MapRows(answers, func(a answer) time.Time { return a.AnsweredAt }),
		ReceivedAts:     database.MapRows(answers, func(a answer) time.Time { return a.ReceivedAt }),
		Nas:             database.MapRows(answers, func(a answer) bool { return a.Na }),
		NonConformities: database.MapRows(answers, func(a answer) bool { return a.NonConformity }),
		AnswerValues:    database.MapRows(answers, func(a answer) string { return a.Value }),
		Notes:           database.MapRows(answers, func(a answer) string { return a.Note }),
		SessionIds:      database.MapRows(answers, func(a answer) uuid.UUID { return a.SessionID }),
	}
	var err error
	if p.StoredRun == nil {
		err = tx.InsertAnswers(ctx, database.InsertAnswersParams(params))
	} else {
		err = tx.UpsertAnswers(ctx, params)
	}
	if err != nil {
		return fmt.Errorf("store %d answers of run %s: %w", len(answers), p.Input.ID, err)
	}
	return nil
}

// writeIssues clears steps after it creates issues, since a superseded failure needs both.
func (p *Push) writeIssues(ctx context.Context, tx *auditlog.Transaction, changes Changes) error {
	failed := issues.RunFailures{Site: p.Site, RunID: p.Input.ID, TemplateID: p.Version.TemplateID}
	cleared := failed
	failed.Failures, cleared.ClearedStepIDs = changes.Failures, changes.ClearedStepIDs
	failed.IsNewRun = p.StoredRun == nil
	if err := issues.SyncNonConformities(ctx, tx, failed); err != nil {
		return err
	}
	return issues.SyncNonConformities(ctx, tx, cleared)
}

// writeCompletion comes last: the report freezes the answers, and the entry closes the run's log.
func (p *Push) writeCompletion(ctx context.Context, tx *auditlog.Transaction, completion Completion) error {
	err := tx.CreateReport(ctx, database.CreateReportParams{
		RunID: p.Input.ID, OrgID: tx.OrgID, Digest: completion.Digest, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create report of run %s: %w", p.Input.ID, err)
	}
	tx.RecordChange(completion.Entry)
	return nil
}

func (p *Push) notifyLateAuthor(ctx context.Context, tx *auditlog.Transaction) error {
	performer, err := tx.GetMember(ctx, p.StoredRun.PerformerID)
	if err != nil {
		return fmt.Errorf("get performer of run %s: %w", p.Input.ID, err)
	}
	return notifications.Create(ctx, tx, []notifications.Notification{p.BuildLateWorkNotification(performer.Name)})
}
