package issues

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// ResolveIssueRepeats resolves an issue and the given repeats of it with one comment.
func (h Handler) ResolveIssueRepeats(
	ctx context.Context, request api.ResolveIssueRepeatsRequestObject,
) (api.ResolveIssueRepeatsResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	commentText := normaliseText(request.Body.Comment)
	if commentText == "" {
		return nil, apperror.NewFieldError("comment", "comment_required", "comment is blank")
	}

	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(),
		func(tx *auditlog.Transaction) error {
			group, err := lockUnresolvedGroup(ctx, tx, member, request.ID, request.Body.RepeatIds)
			if err != nil {
				return err
			}
			return resolveIssues(ctx, tx, member, group, commentText)
		})
	if err != nil {
		return nil, err
	}
	detail, err := h.readDetail(ctx, member, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ResolveIssueRepeats200JSONResponse(detail), nil
}

// lockUnresolvedGroup locks the issue and its repeats, and returns those that are unresolved.
func lockUnresolvedGroup(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, issueID uuid.UUID, repeatIDs []uuid.UUID,
) ([]database.Issue, error) {
	origin, err := tx.GetIssue(ctx, issueID)
	if err != nil {
		return nil, fmt.Errorf("get issue %s: %w", issueID, err)
	}
	if err := member.CheckSite(origin.OrgID, origin.SiteID); err != nil {
		return nil, err
	}
	group, err := tx.LockIssueWithRepeats(ctx, database.LockIssueWithRepeatsParams{ID: issueID, RepeatIds: repeatIDs})
	if err != nil {
		return nil, fmt.Errorf("lock repeats of issue %s: %w", issueID, err)
	}
	for _, repeatID := range repeatIDs {
		if !slices.ContainsFunc(group, func(issue database.Issue) bool { return issue.ID == repeatID }) {
			return nil, apperror.NewFieldError("repeatIds", "issue_not_repeat",
				"issue %s is not a repeat of issue %s", repeatID, issueID)
		}
	}
	return slices.DeleteFunc(group, func(issue database.Issue) bool {
		return !isUnresolved(api.IssueStatus(issue.Status))
	}), nil
}

// resolveIssues gives each issue its own copy of the comment, so that each record is complete.
func resolveIssues(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, group []database.Issue, commentText string,
) error {
	comments := database.CreateIssueCommentsParams{
		OrgID: tx.OrgID, AuthorID: member.ID, Text: commentText, CreatedAt: tx.Now, Now: tx.Now,
	}
	for _, issue := range group {
		commentID := ids.New()
		comments.Ids = append(comments.Ids, commentID)
		comments.IssueIds = append(comments.IssueIds, issue.ID)
		tx.RecordChange(buildCommentEntry(issue, commentID, commentText))
		statuses := listForwardStatuses(api.IssueStatus(issue.Status), api.IssueStatusResolved)
		for _, entry := range buildStatusEntries(issue, statuses) {
			tx.RecordChange(entry)
		}
	}
	if _, err := tx.CreateIssueComments(ctx, comments); err != nil {
		return fmt.Errorf("create %d comments: %w", len(group), err)
	}
	resolution := database.SetIssuesResolvedAtParams{Ids: comments.IssueIds, ResolvedAt: tx.Now}
	if err := tx.SetIssuesResolvedAt(ctx, resolution); err != nil {
		return fmt.Errorf("set resolvedAt of %d issues: %w", len(group), err)
	}
	err := tx.SetIssuesStatus(ctx, database.SetIssuesStatusParams{
		Ids: comments.IssueIds, Status: string(api.IssueStatusResolved), Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("resolve %d issues: %w", len(group), err)
	}
	return nil
}
