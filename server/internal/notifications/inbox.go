package notifications

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

const inboxSize = 50

// ListInbox returns the member's newest notifications, newest first.
func ListInbox(ctx context.Context, queries *database.Queries, member access.Member) ([]api.Notification, error) {
	rows, err := queries.ListInboxNotifications(ctx, database.ListInboxNotificationsParams{
		MemberID: member.ID, MaxCount: inboxSize,
	})
	if err != nil {
		return nil, fmt.Errorf("list notifications of member %s: %w", member.ID, err)
	}
	return database.MapRows(rows, toAPINotification), nil
}

func toAPINotification(row database.Notification) api.Notification {
	return api.Notification{
		ID:        row.ID,
		Kind:      api.NotificationKind(row.Kind),
		Title:     row.Title,
		Body:      row.Body,
		TargetID:  row.TargetID,
		CreatedAt: row.CreatedAt,
		ReadAt:    row.ReadAt,
	}
}
