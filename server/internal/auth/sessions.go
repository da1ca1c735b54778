package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// Sessions issues and checks tokens. A session's membership never changes: choosing another
// organisation creates another session, so a token always acts for the same member.
type Sessions struct {
	Secret []byte
	Clock  clock.Clock
}

// CreateSession signs the user in, as the member if memberID is not nil.
func (s Sessions) CreateSession(
	ctx context.Context, queries *database.Queries, userID uuid.UUID, memberID *uuid.UUID,
) (api.Session, error) {
	return s.insertSession(ctx, queries, userID, memberID, s.Clock.Now())
}

func (s Sessions) insertSession(
	ctx context.Context, queries *database.Queries, userID uuid.UUID, memberID *uuid.UUID, signedInAt time.Time,
) (api.Session, error) {
	sessionID, refreshToken, now := ids.New(), rand.Text(), s.Clock.Now()
	err := queries.CreateSession(ctx, database.CreateSessionParams{
		ID:               sessionID,
		UserID:           userID,
		MemberID:         memberID,
		RefreshTokenHash: hashRefreshToken(refreshToken),
		SignedInAt:       signedInAt,
		ExpiresAt:        now.Add(refreshTokenLifetime),
		Now:              now,
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueAccessToken(ctx, queries, sessionID, refreshToken)
}

// AuthenticateToken returns the caller that accessToken names, with their current role and sites.
func (s Sessions) AuthenticateToken(
	ctx context.Context, queries *database.Queries, accessToken string,
) (access.Session, error) {
	claims, err := s.parseAccessToken(accessToken)
	if err != nil {
		return access.Session{}, err
	}
	return loadSession(ctx, queries, claims.SessionID)
}

func (s Sessions) issueAccessToken(
	ctx context.Context, queries *database.Queries, sessionID uuid.UUID, refreshToken string,
) (api.Session, error) {
	session, err := loadSession(ctx, queries, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	accessToken, err := s.signAccessToken(session)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign access token: %w", err)
	}
	response := api.Session{AccessToken: accessToken, RefreshToken: refreshToken, Email: session.Email}
	if session.Member == nil {
		return response, nil
	}
	err = queries.MarkMembershipUsed(ctx, database.MarkMembershipUsedParams{ID: session.Member.ID, Now: s.Clock.Now()})
	if err != nil {
		return api.Session{}, fmt.Errorf("mark member %s as used: %w", session.Member.ID, err)
	}
	response.Profile = new(session.Member.ToProfile())
	return response, nil
}

func loadSession(
	ctx context.Context, queries *database.Queries, sessionID uuid.UUID,
) (access.Session, error) {
	row, err := queries.GetSession(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Session{}, newSessionEndedError()
	}
	if err != nil {
		return access.Session{}, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	session := access.Session{ID: sessionID, UserID: row.UserID, Email: row.Email}
	if row.MemberID == nil {
		return session, nil
	}
	if !*row.Active {
		return access.Session{}, apperror.NewUnauthenticatedError("member_deactivated",
			"member %s is deactivated", *row.MemberID)
	}
	session.Member = &access.Member{
		ID:               *row.MemberID,
		OrgID:            *row.OrgID,
		OrganisationName: *row.OrganisationName,
		Name:             *row.Name,
		Role:             api.Role(*row.Role),
		SiteIDs:          row.SiteIds,
		SessionID:        sessionID,
	}
	return session, nil
}

func newSessionEndedError() error {
	return apperror.NewUnauthenticatedError("session_ended", "session is expired or revoked")
}
