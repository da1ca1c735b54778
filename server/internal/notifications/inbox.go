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

// MarkNotificationsRead marks some or all of the caller's notifications as read.
func (h Handler) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	queries, now := database.New(h.Pool), h.Clock.Now()
	if request.Body.All {
		err = queries.MarkAllNotificationsRead(ctx, database.MarkAllNotificationsReadParams{MemberID: member.ID, Now: now})
	} else {
		err = queries.MarkNotificationsReadByID(ctx, database.MarkNotificationsReadByIDParams{
			MemberID: member.ID, Ids: request.Body.Ids, Now: now,
		})
	}
	if err != nil {
		return nil, fmt.Errorf("mark notifications of member %s as read: %w", member.ID, err)
	}
	return api.MarkNotificationsRead204Response{}, nil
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
