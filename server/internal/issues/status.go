package issues

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// ApplyStatusChange moves an issue's status and stores the comment that comes with it. A change
// that was superseded while the phone was offline stores only its comment. A replay writes nothing.
func ApplyStatusChange(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, input api.StatusChangeInput,
) error {
	issue, edit, err := lockIssueForEdit(ctx, tx, member, input.IssueID, input.CreatedAt)
	if err != nil {
		return err
	}
	isReplay, err := registerStatusChange(ctx, tx, input.ID, issue.ID)
	if err != nil || isReplay {
		return err
	}
	input.CreatedAt = edit.createdAt
	statuses, err := PlanStatusChange(issue, member, input, edit.leftSiteAt)
	if err != nil {
		return err
	}

	if text := normaliseText(input.Comment); text != "" {
		comment := newComment{id: input.ID, authorID: member.ID, text: text, photos: input.Photos}
		if err := storeComment(ctx, tx, issue, edit, comment); err != nil {
			return err
		}
	}
	if input.Status == api.IssueStatusOpen && !isSuperseded(issue, member, edit.createdAt, edit.leftSiteAt) {
		return applyReopening(ctx, tx, member, issue, edit, statuses)
	}
	return storeStatuses(ctx, tx, issue, edit, statuses)
}

// applyReopening orders a reopening among the resolutions by its time and not by its arrival.
func applyReopening(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, issue database.Issue, edit offlineEdit,
	statuses []api.IssueStatus,
) error {
	// A resolution leaves its comment even if it found the issue resolved already.
	wasResolvedLater, err := tx.HasLaterStatusComment(ctx, database.HasLaterStatusCommentParams{
		IssueID: issue.ID, CreatedAt: edit.createdAt,
	})
	if err != nil {
		return fmt.Errorf("find later resolution of issue %s: %w", issue.ID, err)
	}
	if wasResolvedLater {
		return nil
	}
	// The time is stored for an unresolved issue too, whose earlier resolution may still arrive.
	err = tx.SetIssueReopenedAt(ctx, database.SetIssueReopenedAtParams{ID: issue.ID, ReopenedAt: &edit.createdAt})
	if err != nil {
		return fmt.Errorf("set reopenedAt of issue %s: %w", issue.ID, err)
	}
	if len(statuses) == 0 {
		return nil
	}
	if err := storeStatuses(ctx, tx, issue, edit, statuses); err != nil {
		return err
	}
	return notifyReopening(ctx, tx, member, issue)
}

// storeStatuses moves issue through statuses and logs each move.
func storeStatuses(
	ctx context.Context, tx *auditlog.Transaction, issue database.Issue, edit offlineEdit, statuses []api.IssueStatus,
) error {
	if len(statuses) == 0 {
		return nil
	}
	err := tx.SetIssuesStatus(ctx, database.SetIssuesStatusParams{
		Ids: []uuid.UUID{issue.ID}, Status: string(statuses[len(statuses)-1]), Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("set status of issue %s: %w", issue.ID, err)
	}
	for _, entry := range buildStatusEntries(issue, statuses) {
		edit.recordChange(tx, entry)
	}
	return nil
}

// registerStatusChange stores changeID and reports whether it was stored already.
func registerStatusChange(ctx context.Context, tx *auditlog.Transaction, changeID, issueID uuid.UUID) (bool, error) {
	rowCount, err := tx.CreateIssueStatusChange(ctx, database.CreateIssueStatusChangeParams{
		ID: changeID, OrgID: tx.OrgID, IssueID: issueID,
	})
	if err != nil {
		return false, fmt.Errorf("create status change %s: %w", changeID, err)
	}
	if rowCount > 0 {
		return false, nil
	}
	stored, err := tx.GetIssueStatusChange(ctx, changeID)
	if err != nil {
		return false, fmt.Errorf("get status change %s: %w", changeID, err)
	}
	if stored.IssueID != issueID {
		return false, newIDConflictError(changeID)
	}
	return true, nil
}
