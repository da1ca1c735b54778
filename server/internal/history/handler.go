// Package history searches past runs and issues and reads their change logs.
package history

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the /history operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
