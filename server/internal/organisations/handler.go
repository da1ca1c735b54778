// Package organisations manages organisations and their sites, members and invites.
package organisations

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/access"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/clock"
)

// Handler serves the organisation, site, member and invite operations.
type Handler struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Sessions auth.Sessions
}

func (h Handler) runTransaction(
	ctx context.Context, caller access.Member, work func(*auditlog.Transaction) error,
) error {
	return auditlog.RunTransaction(ctx, h.Pool, caller.ToActor(), h.Clock.Now(), work)
}
