package issues

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/notifications"
)

func isUrgent(issue database.Issue) bool {
	severity := api.Severity(issue.Severity)
	return severity == api.SeverityHigh || severity == api.SeverityCritical
}

// notifyManagers puts newIssues in the inbox of the site's managers. An urgent issue is also
// pushed, except to its reporter.
func notifyManagers(
	ctx context.Context, tx *auditlog.Transaction, site database.Site, newIssues []database.Issue,
) error {
	if len(newIssues) == 0 {
		return nil
	}
	managerIDs, err := tx.ListSiteManagerIDs(ctx, database.ListSiteManagerIDsParams{OrgID: site.OrgID, SiteID: site.ID})
	if err != nil {
		return fmt.Errorf("list managers of site %s: %w", site.ID, err)
	}
	var batch []notifications.Notification
	for _, issue := range newIssues {
		for _, managerID := range managerIDs {
			batch = append(batch, notifications.Notification{
				MemberID:         managerID,
				DeduplicationKey: "issue_new:" + issue.ID.String(),
				Kind:             api.NotificationKindIssueNew,
				Title:            formatNewIssueTitle(api.Severity(issue.Severity), site.Name),
				Body:             issue.Title,
				TargetID:         issue.ID,
				SendPush:         isUrgent(issue) && managerID != issue.ReportedBy,
			})
		}
	}
	return notifications.Create(ctx, tx, batch)
}

func formatNewIssueTitle(severity api.Severity, siteName string) string {
	switch severity {
	case api.SeverityCritical:
		return "Critical issue at " + siteName
	case api.SeverityHigh:
		return "High-severity issue at " + siteName
	default:
		return "New issue at " + siteName
	}
}

// notifyOwner tells the owner that the issue needs their work, unless they are the actor.
func notifyOwner(
	ctx context.Context, tx *auditlog.Transaction, actor access.Member, issue database.Issue, title string,
) error {
	if issue.OwnerID == nil || isOwner(issue, actor) {
		return nil
	}
	return notifications.Create(ctx, tx, []notifications.Notification{{
		MemberID: *issue.OwnerID,
		// Every call is a new event: an issue can return to the same owner.
		DeduplicationKey: "issue_assigned:" + ids.New().String(),
		Kind:             api.NotificationKindIssueAssigned,
		Title:            title,
		Body:             issue.Title,
		TargetID:         issue.ID,
		SendPush:         true,
	}})
}

// notifyReopening tells the owner of a reopened issue, if they can still work at its site.
func notifyReopening(ctx context.Context, tx *auditlog.Transaction, actor access.Member, issue database.Issue) error {
	summary, err := tx.GetIssueSummary(ctx, issue.ID)
	if err != nil {
		return fmt.Errorf("get issue %s: %w", issue.ID, err)
	}
	if summary.NeedsNewOwner {
		return nil
	}
	return notifyOwner(ctx, tx, actor, issue, actor.Name+" reopened your issue")
}
