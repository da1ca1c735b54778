// Package templates manages checklist templates, their drafts and their frozen versions.
package templates

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
)

// Handler serves the template operations.
type Handler struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}
