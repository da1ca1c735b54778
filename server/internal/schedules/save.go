package schedules

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// CreateSchedule stores a schedule and generates its assignments. A retry with the same ID edits it.
func (h Handler) CreateSchedule(
	ctx context.Context, request api.CreateScheduleRequestObject,
) (api.CreateScheduleResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	scheduleID := ids.New()
	if request.Body.ID != nil && *request.Body.ID != uuid.Nil {
		scheduleID = *request.Body.ID
	}
	var saved api.Schedule
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		previous, err := lockDefinition(ctx, tx, member, scheduleID)
		if errors.Is(err, pgx.ErrNoRows) {
			previous.schedule.ID = scheduleID
		} else if err != nil {
			return err
		}
		saved, err = saveSchedule(ctx, tx, member, previous, *request.Body, previous.schedule.Revision)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.CreateSchedule201JSONResponse(saved), nil
}

// UpdateSchedule edits a schedule and reconciles its assignments.
func (h Handler) UpdateSchedule(
	ctx context.Context, request api.UpdateScheduleRequestObject,
) (api.UpdateScheduleResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var saved api.Schedule
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		previous, err := lockDefinition(ctx, tx, member, request.ID)
		if err != nil {
			return err
		}
		saved, err = saveSchedule(ctx, tx, member, previous, *request.Body, request.Params.Revision)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateSchedule200JSONResponse(saved), nil
}

// saveSchedule replaces previous with input, which is based on baseRevision. For a new schedule,
// previous holds only the ID.
func saveSchedule(
	ctx context.Context, tx *auditlog.Transaction, member access.Member,
	previous definition, input api.ScheduleInput, baseRevision int,
) (api.Schedule, error) {
	if err := checkNotEnded(previous.schedule); err != nil {
		return api.Schedule{}, err
	}
	current, err := parseInput(ctx, tx.Queries, member, input, tx.Now)
	if err != nil {
		return api.Schedule{}, err
	}
	if err := current.checkCoverage(ctx, tx); err != nil {
		return api.Schedule{}, err
	}
	current.schedule.ID, current.previousSiteIDs = previous.schedule.ID, previous.listSiteIDs()
	if current.schedule.Revision, err = recordRevision(tx, previous, current, baseRevision); err != nil {
		return api.Schedule{}, err
	}
	if current.schedule, err = current.storeRows(ctx, tx, member.ID); err != nil {
		return api.Schedule{}, err
	}

	if err := moveSlots(ctx, tx, previous.schedule, current.schedule); err != nil {
		return api.Schedule{}, err
	}
	issued, err := current.reconcileAssignments(ctx, tx)
	if err != nil {
		return api.Schedule{}, err
	}
	joiners, err := listJoiners(ctx, tx, previous, current)
	if err != nil {
		return api.Schedule{}, err
	}
	if err := assignments.NotifyAssignees(ctx, tx, issued, joiners); err != nil {
		return api.Schedule{}, err
	}
	return loadAPISchedule(ctx, tx.Queries, member, current.schedule.ID, tx.Now)
}

// recordRevision logs how current differs from previous and returns the revision to store.
func recordRevision(tx *auditlog.Transaction, previous, current definition, baseRevision int) (int, error) {
	entry, storedRevision := buildSaveEntry(previous, current), previous.schedule.Revision
	// A retry after a lost response has an old baseRevision, but there is nothing to overwrite.
	if len(entry.Diff) == 0 {
		return storedRevision, nil
	}
	if baseRevision != storedRevision {
		return 0, apperror.NewConflictError("schedule_conflict",
			"revision %d is not the current revision %d", baseRevision, storedRevision)
	}
	tx.RecordChange(entry)
	return storedRevision + 1, nil
}

// checkCoverage refuses a schedule that would generate nothing, or too much. One for everyone at the
// site is accepted before anybody has joined.
func (d definition) checkCoverage(ctx context.Context, tx *auditlog.Transaction) error {
	targets, err := d.loadTargets(ctx, tx.Queries, tx.Now)
	if err != nil {
		return err
	}
	hasAssignee := slices.ContainsFunc(targets, func(target siteTarget) bool { return len(target.assigneeIDs) > 0 })
	switch {
	case len(targets) == 0:
		return apperror.NewFieldError("siteIds", "sites_deactivated", "every site in siteIds is deactivated")
	case len(d.assigneeIDs) == 0 && !d.schedule.Shared:
		return apperror.NewFieldError("assigneeIds", "assignees_required", "assigneeIds is empty and shared is false")
	case len(d.assigneeIDs) > 0 && !hasAssignee:
		return apperror.NewFieldError("assigneeIds", "assignees_without_sites",
			"no member in assigneeIds can access a site in siteIds")
	}
	_, err = countAssignments(targets)
	return err
}

func (d definition) storeRows(
	ctx context.Context, tx *auditlog.Transaction, authorID uuid.UUID,
) (database.Schedule, error) {
	schedule, err := tx.UpsertSchedule(ctx, database.UpsertScheduleParams{
		ID:                  d.schedule.ID,
		OrgID:               tx.OrgID,
		TemplateID:          d.schedule.TemplateID,
		Recurrence:          d.schedule.Recurrence,
		Weekdays:            d.schedule.Weekdays,
		MonthDay:            d.schedule.MonthDay,
		DueTimes:            d.schedule.DueTimes,
		StartDate:           d.schedule.StartDate,
		EndDate:             d.schedule.EndDate,
		Shared:              d.schedule.Shared,
		WindowBeforeMinutes: d.schedule.WindowBeforeMinutes,
		WindowAfterMinutes:  d.schedule.WindowAfterMinutes,
		ExpiresAt:           d.schedule.ExpiresAt,
		Revision:            d.schedule.Revision,
		CreatedBy:           authorID,
		Now:                 tx.Now,
	})
	if err != nil {
		return schedule, fmt.Errorf("store schedule %s: %w", d.schedule.ID, err)
	}
	err = tx.SetScheduleSites(ctx, database.SetScheduleSitesParams{
		OrgID: tx.OrgID, ScheduleID: schedule.ID, SiteIds: d.listSiteIDs(),
	})
	if err != nil {
		return schedule, fmt.Errorf("set sites of schedule %s: %w", schedule.ID, err)
	}
	err = tx.SetScheduleAssignees(ctx, database.SetScheduleAssigneesParams{
		OrgID: tx.OrgID, ScheduleID: schedule.ID, MemberIds: d.assigneeIDs,
	})
	if err != nil {
		return schedule, fmt.Errorf("set assignees of schedule %s: %w", schedule.ID, err)
	}
	return schedule, nil
}

// moveSlots pairs the removed due times with the added ones, in order. Changing 09:00 to 10:00 then
// keeps the cancellations and reassignments that managers made for 09:00.
func moveSlots(ctx context.Context, tx *auditlog.Transaction, previous, current database.Schedule) error {
	removedTimes := subtractValues(previous.DueTimes, current.DueTimes)
	addedTimes := subtractValues(current.DueTimes, previous.DueTimes)
	pairCount := min(len(removedTimes), len(addedTimes))
	if pairCount == 0 {
		return nil
	}
	err := tx.MoveScheduledTimes(ctx, database.MoveScheduledTimesParams{
		ScheduleID: current.ID, OldTimes: removedTimes[:pairCount], NewTimes: addedTimes[:pairCount],
		FirstDate: assignments.GetEarliestLocalDate(tx.Now), Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("move due times of schedule %s: %w", current.ID, err)
	}
	return nil
}

// listJoiners returns the members whom the edit added to the schedule's existing shared assignments.
func listJoiners(
	ctx context.Context, tx *auditlog.Transaction, previous, current definition,
) ([]assignments.Recipient, error) {
	if !current.schedule.Shared || len(previous.assigneeIDs) == 0 {
		return nil, nil
	}
	assignmentIDs, err := tx.ListNextScheduleAssignmentIDs(ctx, database.ListNextScheduleAssignmentIDsParams{
		OrgID: tx.OrgID, ScheduleID: current.schedule.ID, Now: tx.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("list next assignments of schedule %s: %w", current.schedule.ID, err)
	}
	recipients, err := tx.ListAssignmentRecipients(ctx, assignmentIDs)
	if err != nil {
		return nil, fmt.Errorf("list recipients of schedule %s: %w", current.schedule.ID, err)
	}
	previousIDs := buildSet(previous.assigneeIDs)
	return slices.DeleteFunc(recipients, func(recipient assignments.Recipient) bool {
		return previousIDs[recipient.MemberID]
	}), nil
}
