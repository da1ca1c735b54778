package assignments

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// occurrenceKey is equal for the assignments that different members have for the same work.
type occurrenceKey struct {
	templateID uuid.UUID
	siteID     uuid.UUID
	dueAt      time.Time
}

// ReassignAssignment cancels one assignment and issues it to another member.
func (h Handler) ReassignAssignment(
	ctx context.Context, request api.ReassignAssignmentRequestObject,
) (api.ReassignAssignmentResponseObject, error) {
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
		if IsMissed(assignment, tx.Now) {
			return apperror.NewConflictError("assignment_missed", "window of assignment %s has closed", assignment.ID)
		}
		issued, err := Reassign(ctx, tx, member, []database.Assignment{assignment}, *request.Body)
		if err != nil {
			return err
		}
		if len(issued) == 0 {
			return apperror.NewFieldError("assigneeId", "assignee_already_assigned",
				"member %s already has an assignment for this occurrence", request.Body.AssigneeID)
		}
		detail, err = loadDetail(ctx, tx.Queries, member, issued[0].ID, tx.Now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.ReassignAssignment200JSONResponse(detail), nil
}

// Reassign cancels selection, which is sorted by due time, and returns the assignments that it issued
// to the new assignee: one for each occurrence that they did not have yet.
func Reassign(
	ctx context.Context, tx *auditlog.Transaction, member access.Member,
	selection []database.Assignment, input api.ReassignmentInput,
) ([]Draft, error) {
	if err := checkAssignee(ctx, tx.Queries, member, selection, input.AssigneeID); err != nil {
		return nil, err
	}
	if len(selection) == 0 {
		return nil, nil
	}
	held, err := tx.ListAssigneeAssignmentsDueBetween(ctx, database.ListAssigneeAssignmentsDueBetweenParams{
		AssigneeID: input.AssigneeID, FirstDueAt: selection[0].DueAt, LastDueAt: selection[len(selection)-1].DueAt,
	})
	if err != nil {
		return nil, fmt.Errorf("list assignments of member %s: %w", input.AssigneeID, err)
	}
	heldKeys := make(map[occurrenceKey]bool, len(held))
	for _, assignment := range held {
		heldKeys[getOccurrenceKey(assignment)] = true
	}

	changes := ChangeSet{Cause: api.CancelCauseReassigned}
	if input.Reason != nil {
		changes.Reason = strings.TrimSpace(*input.Reason)
	}
	for _, assignment := range selection {
		cancellation := Cancellation{Assignment: assignment}
		if key := getOccurrenceKey(assignment); !heldKeys[key] {
			heldKeys[key] = true
			cancellation.Replacement = buildReplacement(assignment)
			cancellation.Replacement.AssigneeID = &input.AssigneeID
		}
		changes.Cancellations = append(changes.Cancellations, cancellation)
	}
	issued, err := ApplyChanges(ctx, tx, changes)
	if err != nil {
		return nil, err
	}
	return issued, NotifyAssignees(ctx, tx, issued, nil)
}

// checkAssignee refuses an assigneeID who cannot work at every site of selection.
func checkAssignee(
	ctx context.Context, queries *database.Queries, member access.Member,
	selection []database.Assignment, assigneeID uuid.UUID,
) error {
	if err := CheckMemberFilter(ctx, queries, member, &assigneeID); err != nil {
		return err
	}
	siteIDs, err := queries.ListUnassignableSiteIDs(ctx, database.ListUnassignableSiteIDsParams{
		MemberID: assigneeID,
		SiteIds:  database.MapRows(selection, func(row database.Assignment) uuid.UUID { return row.SiteID }),
	})
	if err != nil {
		return fmt.Errorf("check sites of member %s: %w", assigneeID, err)
	}
	if len(siteIDs) > 0 {
		return apperror.NewFieldError("assigneeId", "assignee_not_assignable",
			"member %s cannot be assigned work at site %s", assigneeID, siteIDs[0])
	}
	return nil
}

func getOccurrenceKey(assignment database.Assignment) occurrenceKey {
	return occurrenceKey{templateID: assignment.TemplateID, siteID: assignment.SiteID, dueAt: assignment.DueAt}
}
