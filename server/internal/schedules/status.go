package schedules

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// SetScheduleStatus pauses, resumes or ends a schedule.
func (h Handler) SetScheduleStatus(
	ctx context.Context, request api.SetScheduleStatusRequestObject,
) (api.SetScheduleStatusResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var saved api.Schedule
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		stored, err := lockDefinition(ctx, tx, member, request.ID)
		if err != nil {
			return err
		}
		if err := changeStatus(ctx, tx, stored, request.Body.Status); err != nil {
			return err
		}
		saved, err = loadAPISchedule(ctx, tx.Queries, member, request.ID, tx.Now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.SetScheduleStatus200JSONResponse(saved), nil
}

func changeStatus(ctx context.Context, tx *auditlog.Transaction, stored definition, status api.ScheduleStatus) error {
	previousStatus := getChosenStatus(stored.schedule)
	if status == previousStatus {
		return nil
	}
	if err := checkNotEnded(stored.schedule); err != nil {
		return err
	}
	template, err := tx.GetTemplateToSchedule(ctx, stored.schedule.TemplateID)
	if err != nil {
		return fmt.Errorf("get template %s: %w", stored.schedule.TemplateID, err)
	}
	if status == api.ScheduleStatusActive && template.ArchivedAt != nil {
		return apperror.NewConflictError("template_archived", "template %s is archived", stored.schedule.TemplateID)
	}

	params := database.SetScheduleStateParams{ID: stored.schedule.ID, Active: status == api.ScheduleStatusActive}
	if status == api.ScheduleStatusEnded {
		params.EndedAt = &tx.Now
	}
	if stored.schedule, err = tx.SetScheduleState(ctx, params); err != nil {
		return fmt.Errorf("set status of schedule %s: %w", params.ID, err)
	}
	tx.RecordChange(auditlog.Entry{
		Entity: auditlog.EntitySchedule, EntityID: params.ID, Action: auditlog.ActionUpdated,
		Diff: auditlog.Diff{"status": {From: previousStatus, To: status}},
	})
	issued, err := stored.reconcileAssignments(ctx, tx)
	if err != nil {
		return err
	}
	return assignments.NotifyAssignees(ctx, tx, issued, nil)
}

// getChosenStatus returns the status that a manager last set, whether or not the schedule has expired.
func getChosenStatus(schedule database.Schedule) api.ScheduleStatus {
	switch {
	case schedule.EndedAt != nil:
		return api.ScheduleStatusEnded
	case schedule.Active:
		return api.ScheduleStatusActive
	default:
		return api.ScheduleStatusPaused
	}
}
