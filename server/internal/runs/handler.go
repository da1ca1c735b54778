// Package runs stores answers, completes and scores runs, and records corrections.
package runs

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the run operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
