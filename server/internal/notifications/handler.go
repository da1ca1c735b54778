package notifications

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the inbox operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
