package organisations

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// ListInvites returns one page of the organisation's pending invites.
func (h Handler) ListInvites(
	ctx context.Context, request api.ListInvitesRequestObject,
) (api.ListInvitesResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	queries, now := database.New(h.Pool), h.Clock.Now()
	rows, nextCursor, err := searchInvites(ctx, queries, admin.OrgID, request.Params)
	if err != nil {
		return nil, err
	}
	siteIDLists := database.MapRows(rows, func(row database.SearchPendingInvitesRow) []uuid.UUID {
		return row.Invite.SiteIds
	})
	siteNames, err := loadSiteNames(ctx, queries, siteIDLists...)
	if err != nil {
		return nil, err
	}
	items := database.MapRows(rows, func(row database.SearchPendingInvitesRow) api.Invite {
		return toAPIInvite(row.Invite, row.InvitedByName, siteNames, now)
	})
	return api.ListInvites200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// CreateInvite invites one person to the caller's organisation.
func (h Handler) CreateInvite(
	ctx context.Context, request api.CreateInviteRequestObject,
) (api.CreateInviteResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	var response api.Invite
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		invites, err := CreateInvites(ctx, tx, admin, []api.InviteInput{*request.Body})
		if err != nil {
			return err
		}
		response, err = describeInvite(ctx, tx, invites[0])
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.CreateInvite201JSONResponse(response), nil
}

// UpdateInvite changes the membership that a pending invite grants.
func (h Handler) UpdateInvite(
	ctx context.Context, request api.UpdateInviteRequestObject,
) (api.UpdateInviteResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	var response api.Invite
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		invites, err := UpdateInvites(ctx, tx, admin, []InviteChange{{ID: request.ID, Input: *request.Body}})
		if err != nil {
			return err
		}
		response, err = describeInvite(ctx, tx, invites[0])
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateInvite200JSONResponse(response), nil
}

// ResendInvite gives a pending invite a new code and expiry, and queues its email again.
func (h Handler) ResendInvite(
	ctx context.Context, request api.ResendInviteRequestObject,
) (api.ResendInviteResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	var response api.Invite
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		invites, err := lockInvites(ctx, tx, admin, request.ID)
		if err != nil {
			return err
		}
		invite, err := renewInvite(ctx, tx, admin, invites[0])
		if err != nil {
			return err
		}
		response, err = describeInvite(ctx, tx, invite)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.ResendInvite200JSONResponse(response), nil
}

// RevokeInvite makes an invite unusable, and cancels its email if that is still queued.
func (h Handler) RevokeInvite(
	ctx context.Context, request api.RevokeInviteRequestObject,
) (api.RevokeInviteResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		invites, err := lockInvites(ctx, tx, admin, request.ID)
		if err != nil {
			return err
		}
		return revokeInvite(ctx, tx, invites[0])
	})
	if err != nil {
		return nil, err
	}
	return api.RevokeInvite204Response{}, nil
}

func searchInvites(
	ctx context.Context, queries *database.Queries, orgID uuid.UUID, params api.ListInvitesParams,
) (rows []database.SearchPendingInvitesRow, nextCursor *string, err error) {
	beforeID, err := paging.DecodeCursor(params.Cursor, uuid.Max)
	if err != nil {
		return nil, nil, err
	}
	pageSize := paging.GetPageSize(params.Limit)
	rows, err = queries.SearchPendingInvites(ctx, database.SearchPendingInvitesParams{
		OrgID: orgID, BeforeID: beforeID, Search: params.Search, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("search invites: %w", err)
	}
	return paging.SplitPage(rows, pageSize, func(row database.SearchPendingInvitesRow) uuid.UUID {
		return row.Invite.ID
	})
}

func renewInvite(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, previous database.Invite,
) (database.Invite, error) {
	if err := checkInvitePending(previous); err != nil {
		return previous, err
	}
	if err := resendsPerInvite.CountRequest(ctx, tx.Queries, previous.ID.String(), tx.Now); err != nil {
		return previous, err
	}
	code := generateInviteCode()
	invite, err := tx.RenewInvite(ctx, database.RenewInviteParams{
		ID: previous.ID, CodeHash: hashInviteCode(code), InvitedBy: admin.ID, ExpiresAt: tx.Now.Add(inviteLifetime),
	})
	if err != nil {
		return invite, fmt.Errorf("renew invite %s: %w", previous.ID, err)
	}
	if err := tx.CancelQueuedEmails(ctx, invite.ID); err != nil {
		return invite, fmt.Errorf("cancel emails of invite %s: %w", invite.ID, err)
	}
	recordInviteUpdate(tx, invite.ID, auditlog.Diff{"expiresAt": {From: previous.ExpiresAt, To: invite.ExpiresAt}})
	return invite, enqueueInviteEmails(ctx, tx, buildInviteEmail(admin, invite, code))
}

func revokeInvite(ctx context.Context, tx *auditlog.Transaction, invite database.Invite) error {
	if invite.RevokedAt != nil {
		return nil
	}
	if err := checkInvitePending(invite); err != nil {
		return err
	}
	if err := tx.MarkInviteRevoked(ctx, database.MarkInviteRevokedParams{ID: invite.ID, Now: tx.Now}); err != nil {
		return fmt.Errorf("revoke invite %s: %w", invite.ID, err)
	}
	if err := tx.CancelQueuedEmails(ctx, invite.ID); err != nil {
		return fmt.Errorf("cancel emails of invite %s: %w", invite.ID, err)
	}
	recordInviteUpdate(tx, invite.ID, auditlog.Diff{"revokedAt": {To: tx.Now}})
	return nil
}

// describeInvite loads the names that the API shows with invite.
func describeInvite(ctx context.Context, tx *auditlog.Transaction, invite database.Invite) (api.Invite, error) {
	inviter, err := tx.GetMember(ctx, invite.InvitedBy)
	if err != nil {
		return api.Invite{}, fmt.Errorf("get member %s: %w", invite.InvitedBy, err)
	}
	siteNames, err := loadSiteNames(ctx, tx.Queries, invite.SiteIds)
	if err != nil {
		return api.Invite{}, err
	}
	return toAPIInvite(invite, inviter.Name, siteNames, tx.Now), nil
}

func toAPIInvite(invite database.Invite, invitedByName string, siteNames siteNamesByID, now time.Time) api.Invite {
	return api.Invite{
		ID:            invite.ID,
		Email:         invite.Email,
		Name:          invite.Name,
		Role:          api.Role(invite.Role),
		SiteIds:       invite.SiteIds,
		SiteNames:     siteNames.listFirstNames(invite.SiteIds),
		InvitedByName: invitedByName,
		SentAt:        invite.ExpiresAt.Add(-inviteLifetime),
		ExpiresAt:     invite.ExpiresAt,
		Expired:       !invite.ExpiresAt.After(now),
	}
}
