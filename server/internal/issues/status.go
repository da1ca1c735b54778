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
	if isSuperseded(issue, member, input, edit.leftSiteAt) {
		return nil
	}
	if err := storeChangeTime(ctx, tx, input); err != nil {
		return fmt.Errorf("store time of status change %s: %w", input.ID, err)
	}
	if len(statuses) == 0 {
		return nil
	}

	params := database.SetIssuesStatusParams{Ids: []uuid.UUID{issue.ID}, Status: string(input.Status), Now: tx.Now}
	if err := tx.SetIssuesStatus(ctx, params); err != nil {
		return fmt.Errorf("set status of issue %s: %w", issue.ID, err)
	}
	for _, entry := range buildStatusEntries(issue, statuses) {
		edit.recordChange(tx, entry)
	}
	if input.Status == api.IssueStatusOpen {
		return notifyReopening(ctx, tx, member, issue)
	}
	return nil
}

// storeChangeTime orders reopenings and resolutions by when they were made and not by their arrival.
// It stores the time even if the issue has that status already.
func storeChangeTime(ctx context.Context, tx *auditlog.Transaction, input api.StatusChangeInput) error {
	switch input.Status {
	case api.IssueStatusOpen:
		return tx.SetIssueReopenedAt(ctx, database.SetIssueReopenedAtParams{ID: input.IssueID, ReopenedAt: &input.CreatedAt})
	case api.IssueStatusResolved:
		return tx.SetIssuesResolvedAt(ctx, database.SetIssuesResolvedAtParams{
			Ids: []uuid.UUID{input.IssueID}, ResolvedAt: input.CreatedAt,
		})
	default:
		return nil
	}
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
