package notifications

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
)

// ErrInvalidToken means that the device token will never work again.
var ErrInvalidToken = errors.New("push token is invalid")

// Push is one notification addressed to one device.
type Push struct {
	Token          string               `json:"token"`
	Platform       string               `json:"platform"`
	NotificationID uuid.UUID            `json:"notificationId"`
	Kind           api.NotificationKind `json:"kind"`
	Title          string               `json:"title"`
	Body           string               `json:"body"`
	TargetID       uuid.UUID            `json:"targetId"`
}

// PushSender delivers pushes.
type PushSender interface {
	SendPush(ctx context.Context, push Push) error
}
