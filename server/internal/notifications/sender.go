package notifications

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
)

// ErrInvalidToken means that the device token will never work again.
var ErrInvalidToken = errors.New("push token is invalid")

// Push is one notification addressed to one device.
type Push struct {
	Token          string               `json:"token"`
	Platform       api.PushPlatform     `json:"platform"`
	NotificationID uuid.UUID            `json:"notificationId"`
	Kind           api.NotificationKind `json:"kind"`
	Title          string               `json:"title"`
	Body           string               `json:"body"`
	TargetID       uuid.UUID            `json:"targetId"`
	// ExpiresAt is when the push stops being worth delivering to a device that is offline.
	ExpiresAt time.Time `json:"expiresAt"`
}

// PushSender delivers pushes.
type PushSender interface {
	SendPush(ctx context.Context, push Push) error
}
