// Package media stores and serves photos and training files.
package media

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"

	"roundmark/server/internal/clock"
)

// Handler serves the /media operations.
type Handler struct {
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	MediaBucket *blob.Bucket
}
