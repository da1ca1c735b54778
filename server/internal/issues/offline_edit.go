package issues

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// offlineEdit holds where and when an authorised push item was made.
type offlineEdit struct {
	site database.Site
	// createdAt is the phone's time, limited to the transaction's.
	createdAt time.Time
	// leftSiteAt is set if the member has been removed from the site.
	leftSiteAt *time.Time
}

// authoriseOfflineEdit accepts an edit from a current or former member of the site, even if the
// site is deactivated: the phone may not have known of either change.
func authoriseOfflineEdit(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, siteID uuid.UUID, createdAt time.Time,
) (offlineEdit, error) {
	if !slices.Contains(access.FieldRoles, member.Role) {
		return offlineEdit{}, apperror.NewForbiddenError("role_forbidden", "role %s cannot edit issues", member.Role)
	}
	site, err := tx.GetSite(ctx, siteID)
	if errors.Is(err, pgx.ErrNoRows) {
		return offlineEdit{}, apperror.NewNotFoundError("site_not_found", "site %s does not exist", siteID)
	}
	if err != nil {
		return offlineEdit{}, fmt.Errorf("get site %s: %w", siteID, err)
	}
	edit := offlineEdit{site: site, createdAt: createdAt}
	if createdAt.After(tx.Now) {
		edit.createdAt = tx.Now
	}

	accessErr := member.CheckSite(site.OrgID, site.ID)
	if accessErr == nil {
		return edit, nil
	}
	edit.leftSiteAt, err = tx.GetIssueSiteMembership(ctx, database.GetIssueSiteMembershipParams{
		MemberID: member.ID, SiteID: site.ID,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return offlineEdit{}, accessErr
	}
	if err != nil {
		return offlineEdit{}, fmt.Errorf("get membership of site %s: %w", siteID, err)
	}
	return edit, nil
}

// recordChange records entry with the edit's time and the flags under which it was accepted.
func (e offlineEdit) recordChange(tx *auditlog.Transaction, entry auditlog.Entry) {
	var flags []api.RunFlag
	if !e.site.Active {
		flags = append(flags, api.RunFlagSiteDeactivated)
	}
	if e.leftSiteAt != nil {
		flags = append(flags, api.RunFlagMemberLeftSite)
	}
	if len(flags) > 0 {
		entry.Diff["flags"] = auditlog.Change{To: flags}
	}
	entry.OccurredAt = e.createdAt
	tx.RecordChange(entry)
}

// lockIssueForEdit locks the issue, which serialises its edits, and authorises one of them.
func lockIssueForEdit(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, issueID uuid.UUID, createdAt time.Time,
) (database.Issue, offlineEdit, error) {
	issue, err := tx.LockIssue(ctx, issueID)
	if errors.Is(err, pgx.ErrNoRows) {
		return issue, offlineEdit{}, apperror.NewNotFoundError("issue_not_found", "issue %s does not exist", issueID)
	}
	if err != nil {
		return issue, offlineEdit{}, fmt.Errorf("lock issue %s: %w", issueID, err)
	}
	edit, err := authoriseOfflineEdit(ctx, tx, member, issue.SiteID, createdAt)
	return issue, edit, err
}

// normaliseText trims text and removes NUL characters, which PostgreSQL cannot store.
func normaliseText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}

func newIDConflictError(id uuid.UUID) error {
	return apperror.NewConflictError("id_conflict", "id %s belongs to another record", id)
}
