package assignments

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// Draft is an assignment that is not stored yet.
type Draft = database.InsertAssignmentsParams

// Cancellation cancels Assignment and, unless Replacement is nil, issues that in its slot.
type Cancellation struct {
	Assignment  database.Assignment
	Replacement *Draft
}

// ChangeSet holds the assignments to issue and those to cancel for one cause.
type ChangeSet struct {
	Additions     []Draft
	Cancellations []Cancellation
	Cause         api.CancelCause
	// Reason is the manager's explanation, if any.
	Reason string
}

// LockScheduling makes tx the only transaction that issues or cancels its organisation's
// assignments, on any replica. Call it before reading the rows that a ChangeSet is built from.
func LockScheduling(ctx context.Context, tx *auditlog.Transaction) error {
	if err := tx.LockScheduling(ctx, tx.OrgID); err != nil {
		return fmt.Errorf("lock scheduling of organisation %s: %w", tx.OrgID, err)
	}
	return nil
}

// ApplyChanges stores changes with their audit entries and returns the assignments that it issued.
func ApplyChanges(ctx context.Context, tx *auditlog.Transaction, changes ChangeSet) ([]Draft, error) {
	replacements, err := applyCancellations(ctx, tx, changes)
	if err != nil {
		return nil, err
	}
	drafts := append(replacements, changes.Additions...)
	if len(drafts) == 0 {
		return nil, nil
	}
	for index := range drafts {
		drafts[index].OrgID, drafts[index].CreatedAt = tx.OrgID, tx.Now
		recordCreation(tx, drafts[index])
	}
	if _, err := tx.InsertAssignments(ctx, drafts); err != nil {
		return nil, fmt.Errorf("insert %d assignments: %w", len(drafts), err)
	}
	return drafts, nil
}

// applyCancellations returns the replacements to issue. It skips an assignment that was completed
// after the caller read it.
func applyCancellations(ctx context.Context, tx *auditlog.Transaction, changes ChangeSet) ([]Draft, error) {
	if len(changes.Cancellations) == 0 {
		return nil, nil
	}
	params := database.CancelAssignmentsByIDParams{Now: tx.Now, Cause: string(changes.Cause), Reason: changes.Reason}
	indexesByID := make(map[uuid.UUID]int, len(changes.Cancellations))
	for index, cancellation := range changes.Cancellations {
		replacementID := uuid.Nil
		if cancellation.Replacement != nil {
			replacementID = cancellation.Replacement.ID
		}
		params.Ids = append(params.Ids, cancellation.Assignment.ID)
		params.ReplacementIds = append(params.ReplacementIds, replacementID)
		indexesByID[cancellation.Assignment.ID] = index
	}
	cancelledIDs, err := tx.CancelAssignmentsByID(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("cancel %d assignments: %w", len(params.Ids), err)
	}

	var replacements []Draft
	for _, assignmentID := range cancelledIDs {
		cancellation := changes.Cancellations[indexesByID[assignmentID]]
		recordCancellation(tx, cancellation, changes.Cause, changes.Reason)
		if cancellation.Replacement != nil {
			replacements = append(replacements, *cancellation.Replacement)
		}
	}
	return replacements, nil
}

// buildReplacement returns a copy of assignment with a new ID and no progress.
func buildReplacement(assignment database.Assignment) *Draft {
	return &Draft{
		ID:                  ids.New(),
		ScheduleID:          assignment.ScheduleID,
		TemplateID:          assignment.TemplateID,
		TemplateVersionID:   assignment.TemplateVersionID,
		SiteID:              assignment.SiteID,
		AssigneeID:          assignment.AssigneeID,
		DueAt:               assignment.DueAt,
		DueDate:             assignment.DueDate,
		OpensAt:             assignment.OpensAt,
		ClosesAt:            assignment.ClosesAt,
		ScheduledTime:       assignment.ScheduledTime,
		ScheduledAssigneeID: assignment.ScheduledAssigneeID,
	}
}
