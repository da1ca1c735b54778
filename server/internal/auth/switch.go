package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

// SwitchMembership starts a session on another of the caller's memberships.
func (h Handler) SwitchMembership(
	ctx context.Context, request api.SwitchMembershipRequestObject,
) (api.SwitchMembershipResponseObject, error) {
	caller, err := access.RequireSession(ctx)
	if err != nil {
		return nil, err
	}

	var session api.Session
	err = database.RunTransaction(ctx, h.Pool, func(queries *database.Queries) error {
		session, err = h.Sessions.DeriveSession(ctx, queries, caller, request.Body.MemberID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.SwitchMembership200JSONResponse(session), nil
}

// DeriveSession creates a session on one of caller's memberships without a new sign-in code. It
// inherits caller's sign-in time, so that a phone which an admin signed out cannot return through
// the user's session in another organisation. queries must belong to a transaction.
func (s Sessions) DeriveSession(
	ctx context.Context, queries *database.Queries, caller access.Session, memberID uuid.UUID,
) (api.Session, error) {
	member, err := queries.LockMembership(ctx, memberID)
	if err != nil {
		return api.Session{}, fmt.Errorf("lock member %s: %w", memberID, err)
	}
	if member.UserID != caller.UserID {
		return api.Session{}, apperror.NewForbiddenError("membership_forbidden",
			"member %s belongs to another user", memberID)
	}
	if !member.Active {
		return api.Session{}, apperror.NewForbiddenError("membership_deactivated", "member %s is deactivated", memberID)
	}
	signedInAt, err := queries.GetSessionSignInTime(ctx, caller.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, newSessionEndedError()
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("get session %s: %w", caller.ID, err)
	}
	if member.SignedOutAt != nil && !signedInAt.After(*member.SignedOutAt) {
		return api.Session{}, apperror.NewForbiddenError("sign_in_required",
			"member %s was signed out after this session's sign-in", memberID)
	}
	return s.insertSession(ctx, queries, caller.UserID, &memberID, signedInAt)
}
