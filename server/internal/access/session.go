// Package access decides what the caller of a request may see and do.
package access

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
)

// The groups of roles that operations are open to.
var (
	AllRoles = []api.Role{
		api.RoleWorker, api.RoleAuditor, api.RoleManager, api.RoleExecutive, api.RoleAdmin,
	}
	// FieldRoles run checklists and work on issues.
	FieldRoles = []api.Role{api.RoleWorker, api.RoleAuditor, api.RoleManager, api.RoleAdmin}
	// OversightRoles read Live Status, the dashboard and bulk exports.
	OversightRoles = []api.Role{api.RoleManager, api.RoleExecutive, api.RoleAdmin}
	ManagerRoles   = []api.Role{api.RoleManager, api.RoleAdmin}
	AdminRoles     = []api.Role{api.RoleAdmin}
)

// Session is the authenticated caller, as stored at the time of the request.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Email  string
	// Member is nil until the user chooses an organisation.
	Member *Member
}

type sessionKey struct{}

// WithSession returns a context that carries session.
func WithSession(ctx context.Context, session Session) context.Context {
	return context.WithValue(ctx, sessionKey{}, session)
}

// RequireSession returns the caller, who may have no membership.
func RequireSession(ctx context.Context) (Session, error) {
	session, ok := ctx.Value(sessionKey{}).(Session)
	if !ok {
		return Session{}, apperror.NewUnauthenticatedError("token_invalid", "request has no bearer token")
	}
	return session, nil
}

// RequireMember returns the caller's membership if its role is one of allowedRoles.
func RequireMember(ctx context.Context, allowedRoles []api.Role) (Member, error) {
	session, err := RequireSession(ctx)
	if err != nil {
		return Member{}, err
	}
	if session.Member == nil {
		return Member{}, apperror.NewForbiddenError("organisation_required", "session has no membership")
	}
	if !slices.Contains(allowedRoles, session.Member.Role) {
		return Member{}, apperror.NewForbiddenError("role_forbidden",
			"role %s is not one of %v", session.Member.Role, allowedRoles)
	}
	return *session.Member, nil
}
