// Package datasync exchanges field work with phones.
package datasync

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the /sync operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	// Logger receives the errors of single items, which do not fail their request.
	Logger *slog.Logger
}
