// Package auth signs users in and authenticates their requests.
package auth

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
	"roundmark/server/internal/mail"
)

// Handler serves the /auth operations.
type Handler struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Sessions   Sessions
	MailSender mail.Sender
}
