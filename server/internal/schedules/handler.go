// Package schedules manages schedules and generates their assignments.
package schedules

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the schedule operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
