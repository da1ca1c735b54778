package auth

import (
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/apperror"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour
)

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

func (s Sessions) signAccessToken(session access.Session) (string, error) {
	claims := accessClaims{
		SessionID: session.ID,
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   session.UserID.String(),
			ExpiresAt: jwt.NewNumericDate(s.Clock.Now().Add(accessTokenLifetime)),
		},
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}

// ParseUserID returns the user that a valid token names, without checking that its session lasts.
func (s Sessions) ParseUserID(accessToken string) (string, error) {
	claims, err := s.parseAccessToken(accessToken)
	return claims.Subject, err
}

func (s Sessions) parseAccessToken(token string) (accessClaims, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return accessClaims{}, apperror.NewUnauthenticatedError("token_invalid",
			"access token is missing, invalid or expired")
	}
	return claims, nil
}

func hashRefreshToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
