package organisations

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// AcceptInvite makes the caller a member of the organisation that invited their address.
func (h Handler) AcceptInvite(
	ctx context.Context, request api.AcceptInviteRequestObject,
) (api.AcceptInviteResponseObject, error) {
	caller, err := access.RequireSession(ctx)
	if err != nil {
		return nil, err
	}
	invite, err := findInvite(ctx, database.New(h.Pool), *request.Body)
	if err != nil {
		return nil, err
	}
	if invite.Email != caller.Email {
		return nil, apperror.NewForbiddenError("invite_email_mismatch", "invite is for another email address")
	}

	var session api.Session
	newMember := auditlog.Actor{OrgID: invite.OrgID, MemberID: new(ids.New())}
	err = auditlog.RunTransaction(ctx, h.Pool, newMember, h.Clock.Now(), func(tx *auditlog.Transaction) error {
		member, err := joinOrganisation(ctx, tx, caller.UserID, invite.ID)
		if err != nil {
			return err
		}
		session, err = h.Sessions.DeriveSession(ctx, tx.Queries, caller, member.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.AcceptInvite200JSONResponse(session), nil
}

func findInvite(ctx context.Context, queries *database.Queries, input api.AcceptInviteInput) (database.Invite, error) {
	if (input.Code == nil) == (input.InviteID == nil) {
		return database.Invite{}, apperror.NewValidationError("request_invalid",
			"exactly one of code and inviteId is required")
	}
	params := database.FindInviteByIDOrCodeParams{ID: input.InviteID}
	if input.Code != nil {
		params.CodeHash = hashInviteCode(*input.Code)
	}
	invite, err := queries.FindInviteByIDOrCode(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		return invite, newInviteNotFoundError()
	}
	if err != nil {
		return invite, fmt.Errorf("find invite: %w", err)
	}
	return invite, nil
}

// joinOrganisation returns the user's membership, and creates it from the invite if there is none.
// An existing membership is never changed, so an old invite cannot restore a role or site.
func joinOrganisation(
	ctx context.Context, tx *auditlog.Transaction, userID, inviteID uuid.UUID,
) (database.Member, error) {
	if err := LockOrganisation(ctx, tx); err != nil {
		return database.Member{}, err
	}
	member, err := tx.GetUserMembership(ctx, database.GetUserMembershipParams{UserID: userID, OrgID: tx.OrgID})
	if !errors.Is(err, pgx.ErrNoRows) {
		return member, err
	}
	invite, err := consumeInvite(ctx, tx, inviteID)
	if err != nil {
		return database.Member{}, err
	}
	return insertActorAsMember(ctx, tx, userID, api.MemberInput{
		Name: invite.Name, Role: api.Role(invite.Role), SiteIds: invite.SiteIds,
	})
}

// consumeInvite reads the invite again, since an admin may have changed it before tx took the lock.
func consumeInvite(ctx context.Context, tx *auditlog.Transaction, inviteID uuid.UUID) (database.Invite, error) {
	invite, err := tx.GetInvite(ctx, inviteID)
	if err != nil {
		return invite, fmt.Errorf("get invite %s: %w", inviteID, err)
	}
	if err := checkInvitePending(invite); err != nil {
		return invite, err
	}
	if !invite.ExpiresAt.After(tx.Now) {
		return invite, apperror.NewConflictError("invite_expired", "invite %s is expired", inviteID)
	}
	if err := tx.MarkInviteAccepted(ctx, database.MarkInviteAcceptedParams{ID: inviteID, Now: tx.Now}); err != nil {
		return invite, fmt.Errorf("accept invite %s: %w", inviteID, err)
	}
	if err := tx.CancelQueuedEmails(ctx, inviteID); err != nil {
		return invite, fmt.Errorf("cancel emails of invite %s: %w", inviteID, err)
	}
	recordInviteUpdate(tx, inviteID, auditlog.Diff{"acceptedAt": {To: tx.Now}})
	return invite, nil
}
