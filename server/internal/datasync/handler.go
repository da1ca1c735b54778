// Package datasync exchanges field work with phones.
package datasync

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the /sync operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
