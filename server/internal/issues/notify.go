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

// notifyOwner tells the issue's new owner, unless they assigned it to themselves.
func notifyOwner(ctx context.Context, tx *auditlog.Transaction, assigner access.Member, issue database.Issue) error {
	if issue.OwnerID == nil || isOwner(issue, assigner) {
		return nil
	}
	return notifications.Create(ctx, tx, []notifications.Notification{{
		MemberID: *issue.OwnerID,
		// Every change of owner is a new event: an issue can return to a former owner.
		DeduplicationKey: "issue_assigned:" + ids.New().String(),
		Kind:             api.NotificationKindIssueAssigned,
		Title:            assigner.Name + " assigned you an issue",
		Body:             issue.Title,
		TargetID:         issue.ID,
		SendPush:         true,
	}})
}
