// Package imports turns users' files into templates, sites and invites.
package imports

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the /imports operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
