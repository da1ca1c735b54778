// Package mail sends email.
package mail

import "context"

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
