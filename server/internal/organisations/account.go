package organisations

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// GetAccount returns the organisations that the caller can switch to or join.
func (h Handler) GetAccount(
	ctx context.Context, _ api.GetAccountRequestObject,
) (api.GetAccountResponseObject, error) {
	caller, err := access.RequireSession(ctx)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	memberships, err := queries.ListActiveMemberships(ctx, caller.UserID)
	if err != nil {
		return nil, fmt.Errorf("list memberships of user %s: %w", caller.UserID, err)
	}
	invites, err := queries.ListReceivedInvites(ctx, database.ListReceivedInvitesParams{
		Email: caller.Email, Now: h.Clock.Now(),
	})
	if err != nil {
		return nil, fmt.Errorf("list invites of user %s: %w", caller.UserID, err)
	}
	return api.GetAccount200JSONResponse{
		Email:       caller.Email,
		Memberships: database.MapRows(memberships, toAPIProfile),
		Invites:     database.MapRows(invites, toAPIReceivedInvite),
	}, nil
}

// UpdateProfile changes the caller's own name.
func (h Handler) UpdateProfile(
	ctx context.Context, request api.UpdateProfileRequestObject,
) (api.UpdateProfileResponseObject, error) {
	caller, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	var members []database.MemberDetail
	err = h.runTransaction(ctx, caller, func(tx *auditlog.Transaction) error {
		members, err = UpdateMembers(ctx, tx, caller, []MemberChange{{ID: caller.ID, Name: &request.Body.Name}})
		return err
	})
	if err != nil {
		return nil, err
	}
	caller.Name = members[0].Name
	return api.UpdateProfile200JSONResponse(caller.ToProfile()), nil
}

func toAPIProfile(row database.ListActiveMembershipsRow) api.Profile {
	return api.Profile{
		MemberID:         row.ID,
		Name:             row.Name,
		Role:             api.Role(row.Role),
		OrganisationID:   row.OrgID,
		OrganisationName: row.OrganisationName,
	}
}

func toAPIReceivedInvite(row database.ListReceivedInvitesRow) api.ReceivedInvite {
	return api.ReceivedInvite{
		ID:               row.ID,
		OrganisationName: row.OrganisationName,
		InvitedByName:    row.InvitedByName,
		Role:             api.Role(row.Role),
		ExpiresAt:        row.ExpiresAt,
	}
}
