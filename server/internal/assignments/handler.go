// Package assignments lists, reassigns and cancels assignments, and reports their live status.
package assignments

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the assignment and live status operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
