// Package organisations manages organisations and their sites, members and invites.
package organisations

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/auth"
	"roundmark/server/internal/clock"
)

// Handler serves the organisation, site, member and invite operations.
type Handler struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Sessions auth.Sessions
}
