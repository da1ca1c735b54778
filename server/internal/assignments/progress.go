package assignments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// RunProgress holds the values of a run that its assignment repeats.
type RunProgress struct {
	StartedAt   time.Time
	CompletedAt *time.Time
	ScoreTenths *int
}

// RecordRunProgress copies progress onto assignment when the run starts and when it is completed,
// and otherwise does nothing. Completion lifts a cancellation, so that the work counts, and cancels
// the assignment's unstarted replacement. tx must have read assignment with GetAssignmentForUpdate.
func RecordRunProgress(
	ctx context.Context, tx *auditlog.Transaction, assignment database.Assignment, progress RunProgress,
) error {
	if isProgressRecorded(assignment, progress) {
		return nil
	}
	params := database.SetAssignmentProgressParams{
		ID: assignment.ID, StartedAt: progress.StartedAt, CancelledAt: assignment.CancelledAt,
	}
	entry := buildAuditEntry(assignment.SiteID, assignment.ID, auditlog.ActionUpdated, auditlog.Diff{})
	entry.OccurredAt = progress.StartedAt
	if assignment.StartedAt == nil {
		entry.Diff["startedAt"] = auditlog.Change{To: progress.StartedAt}
	}
	if progress.CompletedAt != nil {
		params.CompletedAt, params.ScoreTenths, params.CancelledAt = progress.CompletedAt, progress.ScoreTenths, nil
		entry.Action, entry.OccurredAt = auditlog.ActionCompleted, *progress.CompletedAt
		entry.Diff["completedAt"] = auditlog.Change{To: progress.CompletedAt}
		entry.Diff.AddChange("scoreTenths", assignment.ScoreTenths, params.ScoreTenths)
		entry.Diff.AddChange("cancelledAt", assignment.CancelledAt, params.CancelledAt)
	}
	if err := tx.SetAssignmentProgress(ctx, params); err != nil {
		return fmt.Errorf("set progress of assignment %s: %w", assignment.ID, err)
	}
	tx.RecordChange(entry)

	if progress.CompletedAt == nil || assignment.ReplacedByID == nil {
		return nil
	}
	return cancelUnstartedReplacement(ctx, tx, *assignment.ReplacedByID)
}

func isProgressRecorded(assignment database.Assignment, progress RunProgress) bool {
	return assignment.CompletedAt != nil || (assignment.StartedAt != nil && progress.CompletedAt == nil)
}

// cancelUnstartedReplacement follows replacementID to the newest replacement and cancels that.
func cancelUnstartedReplacement(ctx context.Context, tx *auditlog.Transaction, replacementID uuid.UUID) error {
	replacement, err := tx.GetAssignmentForUpdate(ctx, replacementID)
	if err != nil {
		return fmt.Errorf("lock replacement %s: %w", replacementID, err)
	}
	if replacement.ReplacedByID != nil {
		return cancelUnstartedReplacement(ctx, tx, *replacement.ReplacedByID)
	}
	if replacement.StartedAt != nil || (replacement.CancelledAt != nil && !CanRegenerate(replacement)) {
		return nil
	}
	_, err = ApplyChanges(ctx, tx, ChangeSet{
		Cancellations: []Cancellation{{Assignment: replacement}}, Cause: api.CancelCauseOriginalCompleted,
	})
	return err
}
