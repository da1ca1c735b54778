package notifications

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the inbox and push registration operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	// HasPushGateway is true when the server can send pushes.
	HasPushGateway bool
}
