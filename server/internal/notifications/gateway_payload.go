package notifications

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
)

// The platform numbers of the gorush protocol.
const (
	gatewayPlatformIOS     = 1
	gatewayPlatformAndroid = 2
)

// These lengths, in characters, keep a payload within the 4 KB that APNs and FCM accept.
const (
	maxPushTitleLength = 120
	maxPushBodyLength  = 300
)

type gatewayRequest struct {
	Notifications []gatewayNotification `json:"notifications"`
}

type gatewayNotification struct {
	ID       uuid.UUID   `json:"notif_id"`
	Tokens   []string    `json:"tokens"`
	Platform int         `json:"platform"`
	Title    string      `json:"title"`
	Message  string      `json:"message"`
	Priority string      `json:"priority"`
	Sound    string      `json:"sound"`
	Data     gatewayData `json:"data"`

	// Topic is for iOS only: on Android it would broadcast the push to an FCM topic.
	Topic      string `json:"topic,omitempty"`
	CollapseID string `json:"collapse_id,omitempty"`
	Expiration int64  `json:"expiration,omitempty"`

	Android androidOptions `json:"android,omitzero"`
}

// gatewayData nests its values under "body", the only key that expo-notifications passes to the
// app as a notification's data on both platforms.
type gatewayData struct {
	Body pushData `json:"body"`
}

type pushData struct {
	NotificationID uuid.UUID            `json:"notificationId"`
	Kind           api.NotificationKind `json:"kind"`
	TargetID       uuid.UUID            `json:"targetId"`
}

type androidOptions struct {
	TTL          string `json:"ttl"`
	Notification struct {
		Tag string `json:"tag"`
	} `json:"notification"`
}

// buildGatewayNotification uses the notification's ID as the collapse ID or tag, so that a push
// sent twice replaces itself on the device.
func buildGatewayNotification(push Push, iosBundleID string, now time.Time) gatewayNotification {
	notification := gatewayNotification{
		ID:       push.NotificationID,
		Tokens:   []string{push.Token},
		Title:    truncateText(push.Title, maxPushTitleLength),
		Message:  truncateText(push.Body, maxPushBodyLength),
		Priority: "high",
		Sound:    "default",
		Data:     gatewayData{Body: pushData{NotificationID: push.NotificationID, Kind: push.Kind, TargetID: push.TargetID}},
	}
	if push.Platform == api.PushPlatformIos {
		notification.Platform = gatewayPlatformIOS
		notification.Topic = iosBundleID
		notification.CollapseID = push.NotificationID.String()
		notification.Expiration = push.ExpiresAt.Unix()
	} else {
		notification.Platform = gatewayPlatformAndroid
		notification.Android.Notification.Tag = push.NotificationID.String()
		notification.Android.TTL = fmt.Sprintf("%ds", max(0, int(push.ExpiresAt.Sub(now).Seconds())))
	}
	return notification
}

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	if len(characters) <= maxLength {
		return text
	}
	return string(characters[:maxLength-1]) + "…"
}
