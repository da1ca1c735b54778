// Package exports streams records as CSV files, compliance logs and evidence archives.
package exports

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"

	"roundmark/server/internal/clock"
)

// Handler serves the /exports operations.
type Handler struct {
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	MediaBucket *blob.Bucket
}
