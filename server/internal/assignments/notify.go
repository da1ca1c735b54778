package assignments

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/notifications"
	"roundmark/server/internal/timezone"
)

// Recipient pairs an assignment with a member who can run it.
type Recipient = database.ListAssignmentRecipientsRow

// NotifyAssignees sends one "new assignment" notification to each member who can run any of issued,
// about the earliest. joiners are the members who were added to existing shared assignments.
func NotifyAssignees(ctx context.Context, tx *auditlog.Transaction, issued []Draft, joiners []Recipient) error {
	recipients, err := tx.ListAssignmentRecipients(ctx, listEarliestIDs(issued))
	if err != nil {
		return fmt.Errorf("list recipients of new assignments: %w", err)
	}
	notifiedIDs := map[uuid.UUID]bool{}
	var messages []notifications.Notification
	for _, recipient := range append(recipients, joiners...) {
		if notifiedIDs[recipient.MemberID] {
			continue
		}
		notifiedIDs[recipient.MemberID] = true
		message, err := buildNotification(recipient, api.NotificationKindAssignmentNew, "New assignment")
		if err != nil {
			return err
		}
		messages = append(messages, message)
	}
	return notifications.Create(ctx, tx, messages)
}

// listEarliestIDs returns the first of drafts for each site and assignee.
func listEarliestIDs(drafts []Draft) []uuid.UUID {
	type holder struct{ siteID, assigneeID uuid.UUID }
	seenHolders := map[holder]bool{}
	var assignmentIDs []uuid.UUID
	compareDueAt := func(first, second Draft) int { return first.DueAt.Compare(second.DueAt) }
	for _, draft := range slices.SortedFunc(slices.Values(drafts), compareDueAt) {
		key := holder{siteID: draft.SiteID}
		if draft.AssigneeID != nil {
			key.assigneeID = *draft.AssigneeID
		}
		if !seenHolders[key] {
			seenHolders[key] = true
			assignmentIDs = append(assignmentIDs, draft.ID)
		}
	}
	return assignmentIDs
}

func buildNotification(
	recipient Recipient, kind api.NotificationKind, heading string,
) (notifications.Notification, error) {
	body, err := formatSiteAndDueTime(recipient.SiteName, recipient.TimeZone, recipient.DueAt)
	return notifications.Notification{
		MemberID:         recipient.MemberID,
		DeduplicationKey: fmt.Sprintf("%s:%s", kind, recipient.AssignmentID),
		Kind:             kind,
		Title:            heading + ": " + recipient.TemplateName,
		Body:             body,
		TargetID:         recipient.AssignmentID,
		SendPush:         true,
	}, err
}

func formatSiteAndDueTime(siteName, zoneName string, dueAt time.Time) (string, error) {
	location, err := timezone.LoadLocation(zoneName)
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%s · Due %s", siteName, dueAt.In(location).Format("Mon 2 Jan at 15:04")), nil
}
