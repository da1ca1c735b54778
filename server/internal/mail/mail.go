// Package mail sends email.
package mail

import (
	"context"
	"errors"
)

// ErrUnknownRecipient marks a refusal that no retry can change: the mailbox or its domain does not exist.
var ErrUnknownRecipient = errors.New("unknown recipient")

// Message is a plain-text email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers email.
type Sender interface {
	SendMail(ctx context.Context, message Message) error
}
