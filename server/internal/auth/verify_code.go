package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/mail"
	"roundmark/server/internal/ratelimit"
)

const maxAttemptCount = 5

var attemptsPerNetwork = ratelimit.Limit{
	Name: "attempts_per_network", MaxRequestCount: 2000, Window: 15 * time.Minute,
}

// VerifySignInCode exchanges a one-time code for a session, and creates the user on first sign-in.
func (h Handler) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	email, err := mail.NormaliseAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	codeHash := h.hashCode(email, request.Body.Code)
	if err := h.checkCode(ctx, email, codeHash); err != nil {
		return nil, err
	}

	var session api.Session
	err = database.RunTransaction(ctx, h.Pool, func(queries *database.Queries) error {
		if err := consumeCode(ctx, queries, email, codeHash); err != nil {
			return err
		}
		session, err = h.signInUser(ctx, queries, email)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse(session), nil
}

// checkCode commits the attempt before it compares, so that failed and concurrent guesses all count.
func (h Handler) checkCode(ctx context.Context, email string, codeHash []byte) error {
	queries, now := database.New(h.Pool), h.Clock.Now()
	if err := attemptsPerNetwork.CountRequest(ctx, queries, getClientNetwork(ctx), now); err != nil {
		return err
	}
	stored, err := queries.CountSignInAttempt(ctx, database.CountSignInAttemptParams{Email: email, Now: now})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return newCodeExpiredError()
	case err != nil:
		return fmt.Errorf("count sign-in attempt: %w", err)
	case stored.AttemptCount <= maxAttemptCount && hmac.Equal(stored.CodeHash, codeHash):
		return nil
	case stored.AttemptCount >= maxAttemptCount:
		return apperror.NewFieldError("code", "code_attempts_exceeded",
			"code has had its maximum of %d attempts", maxAttemptCount)
	default:
		return apperror.NewFieldError("code", "code_invalid", "code does not match")
	}
}

// consumeCode succeeds for only one of several concurrent requests with the right code.
func consumeCode(ctx context.Context, queries *database.Queries, email string, codeHash []byte) error {
	rowCount, err := queries.ConsumeSignInCode(ctx, database.ConsumeSignInCodeParams{Email: email, CodeHash: codeHash})
	if err != nil {
		return fmt.Errorf("consume sign-in code: %w", err)
	}
	if rowCount == 0 {
		return newCodeExpiredError()
	}
	return nil
}

func (h Handler) signInUser(ctx context.Context, queries *database.Queries, email string) (api.Session, error) {
	user, err := queries.UpsertUser(ctx, database.UpsertUserParams{ID: ids.New(), Email: email, Now: h.Clock.Now()})
	if err != nil {
		return api.Session{}, fmt.Errorf("upsert user: %w", err)
	}
	memberships, err := queries.ListActiveMemberships(ctx, user.ID)
	if err != nil {
		return api.Session{}, fmt.Errorf("list memberships of user %s: %w", user.ID, err)
	}
	if len(memberships) == 0 {
		return h.Sessions.CreateSession(ctx, queries, user.ID, nil)
	}
	return h.Sessions.CreateSession(ctx, queries, user.ID, &memberships[0].ID)
}

func newCodeExpiredError() error {
	return apperror.NewFieldError("code", "code_expired", "email has no unused, unexpired code")
}
