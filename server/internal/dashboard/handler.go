// Package dashboard calculates performance metrics and lists the records behind them.
package dashboard

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the /dashboard operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
