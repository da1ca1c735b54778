// Package issues tracks non-conformities and reported issues through to verification.
package issues

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the issue operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
