package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/mail"
	"roundmark/server/internal/ratelimit"
)

const codeLifetime = 10 * time.Minute

const codeEmailBody = `Your Roundmark sign-in code is %s

It works once and expires in %.0f minutes. Never share it with anyone.

If you didn't ask for this code, you can ignore this email.
`

var (
	// codesPerNetwork admits a whole shift that signs in behind one address.
	codesPerNetwork = ratelimit.Limit{Name: "codes_per_network", MaxRequestCount: 1000, Window: 15 * time.Minute}
	codesPerEmail   = ratelimit.Limit{Name: "codes_per_email", MaxRequestCount: 5, Window: 15 * time.Minute}
	// dailyCodesPerEmail, with maxAttemptCount, bounds the guesses at one account to 100 a day.
	dailyCodesPerEmail = ratelimit.Limit{Name: "daily_codes_per_email", MaxRequestCount: 20, Window: 24 * time.Hour}
)

// RequestSignInCode emails a one-time code. It never reads the users table, so its reply cannot
// reveal whether the address is known.
func (h Handler) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	email, err := mail.NormaliseAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.countCodeRequest(ctx, email); err != nil {
		return nil, err
	}
	code, err := generateCode()
	if err != nil {
		return nil, err
	}
	// Sending comes first, so that a failed send leaves the previous code valid.
	if err := h.sendCode(ctx, email, code); err != nil {
		return nil, err
	}
	err = database.New(h.Pool).ReplaceSignInCode(ctx, database.ReplaceSignInCodeParams{
		Email: email, CodeHash: h.hashCode(email, code), ExpiresAt: h.Clock.Now().Add(codeLifetime),
	})
	if err != nil {
		return nil, fmt.Errorf("store sign-in code: %w", err)
	}
	return api.RequestSignInCode204Response{}, nil
}

// countCodeRequest uses one transaction, so that a request refused by one limit counts against none.
func (h Handler) countCodeRequest(ctx context.Context, email string) error {
	now := h.Clock.Now()
	return database.RunTransaction(ctx, h.Pool, func(queries *database.Queries) error {
		if err := dailyCodesPerEmail.CountRequest(ctx, queries, email, now); err != nil {
			return err
		}
		if err := codesPerEmail.CountRequest(ctx, queries, email, now); err != nil {
			return err
		}
		return codesPerNetwork.CountRequest(ctx, queries, getClientNetwork(ctx), now)
	})
}

// refundCodeRequest keeps retries during an SMTP outage from locking the user out after it.
func (h Handler) refundCodeRequest(ctx context.Context, email string) error {
	queries := database.New(h.Pool)
	return errors.Join(
		dailyCodesPerEmail.RefundRequest(ctx, queries, email),
		codesPerEmail.RefundRequest(ctx, queries, email),
	)
}

func (h Handler) sendCode(ctx context.Context, email, code string) error {
	err := h.MailSender.SendMail(ctx, mail.Message{
		To:      email,
		Subject: code + " is your Roundmark sign-in code",
		Body:    fmt.Sprintf(codeEmailBody, code, codeLifetime.Minutes()),
	})
	if errors.Is(err, mail.ErrUnknownRecipient) {
		return apperror.NewFieldError("email", "email_invalid", "mail server has no mailbox for email %q", email)
	}
	if err != nil {
		problem := apperror.New(http.StatusServiceUnavailable, "mail_unavailable",
			"mail server did not accept the sign-in email")
		return errors.Join(fmt.Errorf("%w: %w", problem, err), h.refundCodeRequest(ctx, email))
	}
	return nil
}

// hashCode is keyed, because a bare hash of six digits is reversible.
func (h Handler) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, h.Sessions.Secret)
	mac.Write([]byte(email + "\n" + code))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
