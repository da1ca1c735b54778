package httpserver

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/api"
)

type healthHandler struct {
	pool *pgxpool.Pool
}

// GetHealth reports that the process is serving requests.
func (healthHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness reports whether the database answers. It ignores the media store and the mail
// server, since phones can sync answers without them.
func (h healthHandler) GetReadiness(
	ctx context.Context, _ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	if err := h.pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return api.GetReadiness204Response{}, nil
}
