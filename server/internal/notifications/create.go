// Package notifications stores members' notifications and delivers them as pushes.
package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// Notification is a message for one member's inbox.
type Notification struct {
	MemberID uuid.UUID
	// DeduplicationKey identifies the event. A member gets one notification per key.
	DeduplicationKey string
	Kind             api.NotificationKind
	Title            string
	Body             string
	TargetID         uuid.UUID
	SendPush         bool
}

// Create stores notifications in the transaction that caused them, so a restart loses none.
func Create(ctx context.Context, tx *auditlog.Transaction, notifications []Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	params := database.CreateNotificationsParams{OrgID: tx.OrgID, Now: tx.Now}
	for _, notification := range notifications {
		params.Ids = append(params.Ids, ids.New())
		params.MemberIds = append(params.MemberIds, notification.MemberID)
		params.DeduplicationKeys = append(params.DeduplicationKeys, notification.DeduplicationKey)
		params.Kinds = append(params.Kinds, string(notification.Kind))
		params.Titles = append(params.Titles, notification.Title)
		params.Bodies = append(params.Bodies, notification.Body)
		params.TargetIds = append(params.TargetIds, notification.TargetID)
		params.SendPushes = append(params.SendPushes, notification.SendPush)
	}
	if err := tx.CreateNotifications(ctx, params); err != nil {
		return fmt.Errorf("create %d notifications: %w", len(notifications), err)
	}
	return nil
}
