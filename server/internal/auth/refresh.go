package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// RefreshSession issues a new access token. The refresh token does not rotate, because a lost
// response would then sign the user out.
func (h Handler) RefreshSession(
	ctx context.Context, request api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	queries, now := database.New(h.Pool), h.Clock.Now()
	sessionID, err := queries.ExtendSession(ctx, database.ExtendSessionParams{
		RefreshTokenHash: hashRefreshToken(request.Body.RefreshToken),
		ExpiresAt:        now.Add(refreshTokenLifetime),
		Now:              now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, newSessionEndedError()
	}
	if err != nil {
		return nil, fmt.Errorf("extend session: %w", err)
	}
	session, err := h.Sessions.issueAccessToken(ctx, queries, sessionID, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(session), nil
}

// SignOut revokes the caller's session.
func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	session, err := access.RequireSession(ctx)
	if err != nil {
		return nil, err
	}
	if err := database.New(h.Pool).RevokeSession(ctx, session.ID); err != nil {
		return nil, fmt.Errorf("revoke session %s: %w", session.ID, err)
	}
	return api.SignOut204Response{}, nil
}
