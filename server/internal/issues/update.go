package issues

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// UpdateIssue sets an issue's owner, due date or severity.
func (h Handler) UpdateIssue(
	ctx context.Context, request api.UpdateIssueRequestObject,
) (api.UpdateIssueResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	if err := validateUpdate(*request.Body); err != nil {
		return nil, err
	}
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(),
		func(tx *auditlog.Transaction) error { return updateIssue(ctx, tx, member, request.ID, *request.Body) })
	if err != nil {
		return nil, err
	}
	detail, err := h.readDetail(ctx, member, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UpdateIssue200JSONResponse(detail), nil
}

func validateUpdate(update api.IssueUpdate) error {
	if update.ClearOwner && update.OwnerID != nil {
		return apperror.NewFieldError("ownerId", "field_invalid", "ownerId and clearOwner are both set")
	}
	if update.ClearDueDate && update.DueDate != nil {
		return apperror.NewFieldError("dueDate", "field_invalid", "dueDate and clearDueDate are both set")
	}
	return nil
}

func updateIssue(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, issueID uuid.UUID, update api.IssueUpdate,
) error {
	stored, err := tx.LockIssue(ctx, issueID)
	if err != nil {
		return fmt.Errorf("lock issue %s: %w", issueID, err)
	}
	if err := member.CheckSite(stored.OrgID, stored.SiteID); err != nil {
		return err
	}
	if api.IssueStatus(stored.Status) == api.IssueStatusVerified {
		return apperror.NewConflictError("issue_verified", "issue %s is verified", issueID)
	}

	updated := mergeUpdate(stored, update)
	diff := auditlog.Diff{}
	diff.AddChange("ownerId", stored.OwnerID, updated.OwnerID)
	diff.AddChange("dueDate", formatDueDate(stored.DueDate), formatDueDate(updated.DueDate))
	diff.AddChange("severity", stored.Severity, updated.Severity)
	if len(diff) == 0 {
		return nil
	}
	if _, hasOwnerChanged := diff["ownerId"]; hasOwnerChanged {
		if diff["ownerName"], err = resolveOwnerChange(ctx, tx, stored, updated.OwnerID); err != nil {
			return err
		}
		if err := notifyOwner(ctx, tx, member, updated, member.Name+" assigned you an issue"); err != nil {
			return err
		}
		if stored.OwnerID != nil && !slices.Contains(stored.FormerOwnerIds, *stored.OwnerID) {
			updated.FormerOwnerIds = append(updated.FormerOwnerIds, *stored.OwnerID)
		}
	}

	err = tx.UpdateIssueFields(ctx, database.UpdateIssueFieldsParams{
		ID:             issueID,
		OwnerID:        updated.OwnerID,
		FormerOwnerIds: updated.FormerOwnerIds,
		DueDate:        updated.DueDate,
		Severity:       updated.Severity,
		Now:            tx.Now,
	})
	if err != nil {
		return fmt.Errorf("update issue %s: %w", issueID, err)
	}
	tx.RecordChange(buildUpdateEntry(stored.SiteID, issueID, diff))
	return nil
}

func mergeUpdate(issue database.Issue, update api.IssueUpdate) database.Issue {
	if update.OwnerID != nil || update.ClearOwner {
		issue.OwnerID = update.OwnerID
	}
	if update.ClearDueDate {
		issue.DueDate = nil
	}
	if update.DueDate != nil {
		issue.DueDate = &update.DueDate.Time
	}
	if update.Severity != nil {
		issue.Severity = string(*update.Severity)
	}
	return issue
}

// resolveOwnerChange returns the names of the old and the new owner. It refuses a newOwnerID that
// is not an active non-executive with access to the issue's site.
func resolveOwnerChange(
	ctx context.Context, tx *auditlog.Transaction, issue database.Issue, newOwnerID *uuid.UUID,
) (auditlog.Change, error) {
	var change auditlog.Change
	if issue.OwnerID != nil {
		oldOwner, err := tx.GetMember(ctx, *issue.OwnerID)
		if err != nil {
			return change, fmt.Errorf("get owner of issue %s: %w", issue.ID, err)
		}
		change.From = oldOwner.Name
	}
	if newOwnerID == nil {
		return change, nil
	}
	name, err := tx.GetEligibleIssueOwnerName(ctx, database.GetEligibleIssueOwnerNameParams{
		MemberID: *newOwnerID, SiteID: issue.SiteID,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return change, apperror.NewFieldError("ownerId", "issue_owner_invalid",
			"ownerId %s is not an active non-executive with access to site %s", newOwnerID, issue.SiteID)
	}
	if err != nil {
		return change, fmt.Errorf("get member %s: %w", newOwnerID, err)
	}
	change.To = name
	return change, nil
}

// formatDueDate returns dueDate as an audit entry holds it: YYYY-MM-DD, or nil.
func formatDueDate(dueDate *time.Time) any {
	if dueDate == nil {
		return nil
	}
	return dueDate.Format(time.DateOnly)
}
