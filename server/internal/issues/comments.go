package issues

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/media"
)

// ApplyComment adds a comment to an issue. A replay writes nothing.
func ApplyComment(ctx context.Context, tx *auditlog.Transaction, member access.Member, input api.CommentInput) error {
	issue, edit, err := lockIssueForEdit(ctx, tx, member, input.IssueID, input.CreatedAt)
	if err != nil {
		return err
	}
	text := normaliseText(input.Text)
	if text == "" {
		return apperror.NewFieldError("text", "comment_required", "text is blank")
	}
	return storeComment(ctx, tx, issue, edit, newComment{
		id: input.ID, authorID: member.ID, text: text, photos: input.Photos,
	})
}

type newComment struct {
	id       uuid.UUID
	authorID uuid.UUID
	text     string
	photos   []api.PhotoInput
}

// storeComment stores comment with its photo records, unless it is stored already.
func storeComment(
	ctx context.Context, tx *auditlog.Transaction, issue database.Issue, edit offlineEdit, comment newComment,
) error {
	rowCount, err := tx.CreateIssueComments(ctx, database.CreateIssueCommentsParams{
		Ids:       []uuid.UUID{comment.id},
		IssueIds:  []uuid.UUID{issue.ID},
		OrgID:     tx.OrgID,
		AuthorID:  comment.authorID,
		Text:      comment.text,
		CreatedAt: edit.createdAt,
		Now:       tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create comment %s: %w", comment.id, err)
	}
	if rowCount == 0 {
		return checkCommentReplay(ctx, tx, issue.ID, comment)
	}
	// A new updatedAt makes the owner's phone download the comment for offline use.
	if err := tx.SetIssueUpdatedAt(ctx, database.SetIssueUpdatedAtParams{ID: issue.ID, Now: tx.Now}); err != nil {
		return fmt.Errorf("set updatedAt of issue %s: %w", issue.ID, err)
	}
	edit.recordChange(tx, buildCommentEntry(issue, comment.id, comment.text))
	owner := media.PhotoOwner{SiteID: issue.SiteID, IssueID: &issue.ID, CommentID: &comment.id}
	_, err = media.StorePhotoRecords(ctx, tx, owner, comment.photos)
	return err
}

// checkCommentReplay refuses comment if the stored comment with its ID is a different one.
func checkCommentReplay(ctx context.Context, tx *auditlog.Transaction, issueID uuid.UUID, comment newComment) error {
	stored, err := tx.GetIssueComment(ctx, comment.id)
	if err != nil {
		return fmt.Errorf("get comment %s: %w", comment.id, err)
	}
	if stored.IssueID != issueID || stored.AuthorID != comment.authorID {
		return newIDConflictError(comment.id)
	}
	return nil
}
