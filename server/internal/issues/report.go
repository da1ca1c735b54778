package issues

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/media"
	"roundmark/server/internal/timezone"
)

// ApplyIssue stores a reported issue and notifies the site's managers. A replay writes nothing.
func ApplyIssue(ctx context.Context, tx *auditlog.Transaction, member access.Member, input api.IssueInput) error {
	edit, err := authoriseOfflineEdit(ctx, tx, member, input.SiteID, input.CreatedAt)
	if err != nil {
		return err
	}
	if input.ID.Version() == nonConformityIDVersion {
		return newIDConflictError(input.ID)
	}
	title := normaliseText(input.Title)
	if title == "" {
		return apperror.NewFieldError("title", "field_invalid", "title is blank")
	}
	location, err := timezone.LoadLocation(edit.site.TimeZone)
	if err != nil {
		return fmt.Errorf("load time zone of site %s: %w", edit.site.ID, err)
	}

	issue, err := tx.CreateReportedIssue(ctx, database.CreateReportedIssueParams{
		ID:          input.ID,
		OrgID:       tx.OrgID,
		SiteID:      input.SiteID,
		Title:       title,
		Description: normaliseText(input.Description),
		Severity:    string(input.Severity),
		ReportedBy:  member.ID,
		LocalDate:   timezone.GetLocalDate(edit.createdAt, location),
		CreatedAt:   edit.createdAt,
		Now:         tx.Now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return checkIssueReplay(ctx, tx, member, input)
	}
	if err != nil {
		return fmt.Errorf("create issue %s: %w", input.ID, err)
	}
	edit.recordChange(tx, buildCreationEntry(issue))
	owner := media.PhotoOwner{SiteID: issue.SiteID, IssueID: &issue.ID}
	if _, err := media.StorePhotoRecords(ctx, tx, owner, input.Photos); err != nil {
		return err
	}
	return notifyManagers(ctx, tx, edit.site, []database.Issue{issue})
}

// checkIssueReplay refuses input if the stored issue with its ID is a different one.
func checkIssueReplay(ctx context.Context, tx *auditlog.Transaction, member access.Member, input api.IssueInput) error {
	stored, err := tx.GetIssue(ctx, input.ID)
	if err != nil {
		return fmt.Errorf("get issue %s: %w", input.ID, err)
	}
	if stored.ReportedBy != member.ID || stored.SiteID != input.SiteID {
		return newIDConflictError(input.ID)
	}
	return nil
}
