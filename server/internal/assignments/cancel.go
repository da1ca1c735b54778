package assignments

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// CancelAssignment cancels one assignment with a reason.
func (h Handler) CancelAssignment(
	ctx context.Context, request api.CancelAssignmentRequestObject,
) (api.CancelAssignmentResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var detail api.AssignmentDetail
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		assignment, err := lockOpenAssignment(ctx, tx, member, request.ID)
		if err != nil {
			return err
		}
		if err := Cancel(ctx, tx, []database.Assignment{assignment}, request.Body.Reason); err != nil {
			return err
		}
		detail, err = loadDetail(ctx, tx.Queries, member, assignment.ID, tx.Now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.CancelAssignment200JSONResponse(detail), nil
}

// Cancel cancels selection on a manager's decision, so it is not generated again.
func Cancel(ctx context.Context, tx *auditlog.Transaction, selection []database.Assignment, reason string) error {
	_, err := ApplyChanges(ctx, tx, ChangeSet{
		Cancellations: database.MapRows(selection, func(assignment database.Assignment) Cancellation {
			return Cancellation{Assignment: assignment}
		}),
		Cause:  api.CancelCauseManual,
		Reason: strings.TrimSpace(reason),
	})
	return err
}

// lockOpenAssignment returns an assignment that member can access and that is neither completed nor cancelled.
func lockOpenAssignment(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, assignmentID uuid.UUID,
) (database.Assignment, error) {
	if err := LockScheduling(ctx, tx); err != nil {
		return database.Assignment{}, err
	}
	assignment, err := tx.GetAssignmentForUpdate(ctx, assignmentID)
	if err != nil {
		return assignment, fmt.Errorf("lock assignment %s: %w", assignmentID, err)
	}
	if err := member.CheckSite(assignment.OrgID, assignment.SiteID); err != nil {
		return assignment, err
	}
	if assignment.CompletedAt != nil {
		return assignment, apperror.NewConflictError("assignment_completed", "assignment %s is completed", assignmentID)
	}
	if assignment.CancelledAt != nil {
		return assignment, apperror.NewConflictError("assignment_cancelled", "assignment %s is cancelled", assignmentID)
	}
	return assignment, nil
}
