package fakeapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
)

// MemberReference is the body of the control routes that act on a member's sessions.
type MemberReference struct {
	MemberID uuid.UUID `json:"memberId"`
}

// RefreshSession issues a new access token.
func (h *handler) RefreshSession(
	_ context.Context, request api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	memberID, isValid := h.memberIDsByRefreshToken[request.Body.RefreshToken]
	if !isValid {
		return nil, apperror.NewUnauthenticatedError("session_ended", "session is expired or revoked")
	}
	return api.RefreshSession200JSONResponse(h.issueTokens(h.members[memberID], request.Body.RefreshToken)), nil
}

func (s *store) issueTokens(member access.Member, refreshToken string) api.Session {
	accessToken := rand.Text()
	s.memberIDsByAccessToken[accessToken], s.memberIDsByRefreshToken[refreshToken] = member.ID, member.ID
	return api.Session{
		AccessToken:  accessToken,
		RefreshToken: refreshToken,
		Email:        fmt.Sprintf("%s@example.com", member.ID),
		Profile:      new(member.ToProfile()),
	}
}

func (s *store) createSession(input MemberReference) (api.Session, error) {
	member, err := s.members.getRow(input.MemberID, "not_found")
	if err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(member, rand.Text()), nil
}

func (s *store) expireAccessTokens(input MemberReference) (struct{}, error) {
	maps.DeleteFunc(s.memberIDsByAccessToken, input.ownsToken)
	return struct{}{}, nil
}

func (s *store) revokeSessions(input MemberReference) (struct{}, error) {
	maps.DeleteFunc(s.memberIDsByRefreshToken, input.ownsToken)
	return s.expireAccessTokens(input)
}

func (m MemberReference) ownsToken(_ string, memberID uuid.UUID) bool {
	return memberID == m.MemberID
}
