package notifications

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// GetPushSettings tells the app whether the server sends pushes.
func (h Handler) GetPushSettings(
	ctx context.Context, _ api.GetPushSettingsRequestObject,
) (api.GetPushSettingsResponseObject, error) {
	if _, err := access.RequireMember(ctx, access.AllRoles); err != nil {
		return nil, err
	}
	return api.GetPushSettings200JSONResponse{GatewayConfigured: h.HasPushGateway}, nil
}

// RegisterPushToken moves a device's token to the caller, so that a shared phone never shows the
// previous member's pushes.
func (h Handler) RegisterPushToken(
	ctx context.Context, request api.RegisterPushTokenRequestObject,
) (api.RegisterPushTokenResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	token := request.Body.Token
	err = database.RunTransaction(ctx, h.Pool, func(queries *database.Queries) error {
		if err := queries.LockPushToken(ctx, token); err != nil {
			return err
		}
		err := queries.ReleasePushToken(ctx, database.ReleasePushTokenParams{Token: token, NewMemberID: member.ID})
		if err != nil {
			return err
		}
		return queries.SetMemberPushToken(ctx, database.SetMemberPushTokenParams{
			ID: member.ID, Token: token, Platform: string(request.Body.Platform),
		})
	})
	if err != nil {
		return nil, fmt.Errorf("register push token of member %s: %w", member.ID, err)
	}
	return api.RegisterPushToken204Response{}, nil
}
