package organisations

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/mail"
)

// InviteChange replaces the name, role and sites of one pending invite.
type InviteChange struct {
	ID    uuid.UUID
	Input api.MemberInput
}

// CreateInvites stores an invite and queues an email for each input, and revokes any expired
// invite to the same address. It returns the invites in the order of inputs.
func CreateInvites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, inputs []api.InviteInput,
) ([]database.Invite, error) {
	invites := make([]database.Invite, len(inputs))
	messages := make([]mail.QueuedMessage, len(inputs))
	for index, input := range inputs {
		code := generateInviteCode()
		invite, err := buildInvite(tx, admin, input, code)
		if err != nil {
			return nil, err
		}
		invites[index], messages[index] = invite, buildInviteEmail(admin, invite, code)
	}
	if err := LockOrganisation(ctx, tx); err != nil {
		return nil, err
	}
	if err := checkInviteSites(ctx, tx, admin, invites); err != nil {
		return nil, err
	}
	emails := database.MapRows(invites, func(invite database.Invite) string { return invite.Email })
	if err := rejectExistingMembers(ctx, tx, emails); err != nil {
		return nil, err
	}
	if err := revokeExpiredInvites(ctx, tx, emails); err != nil {
		return nil, err
	}
	if err := insertInvites(ctx, tx, admin, invites); err != nil {
		return nil, err
	}
	return invites, enqueueInviteEmails(ctx, tx, messages...)
}

// UpdateInvites applies changes, which name distinct invites. It sends no email and keeps each
// code and expiry. It returns the invites in the order of changes.
func UpdateInvites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, changes []InviteChange,
) ([]database.Invite, error) {
	inviteIDs := database.MapRows(changes, func(change InviteChange) uuid.UUID { return change.ID })
	invites, err := lockInvites(ctx, tx, admin, inviteIDs...)
	if err != nil {
		return nil, err
	}
	params := database.UpdateInviteRowsParams{Ids: inviteIDs}
	for index, previous := range invites {
		if err := checkInvitePending(previous); err != nil {
			return nil, err
		}
		invite, err := applyInviteChange(previous, changes[index].Input)
		if err != nil {
			return nil, err
		}
		invites[index] = invite
		params.Names = append(params.Names, invite.Name)
		params.Roles = append(params.Roles, invite.Role)
		params.SiteIDLists = append(params.SiteIDLists, joinSiteIDs(invite.SiteIds))
		recordInviteUpdate(tx, invite.ID, diffInvites(previous, invite))
	}
	if err := checkInviteSites(ctx, tx, admin, invites); err != nil {
		return nil, err
	}
	if err := tx.UpdateInviteRows(ctx, params); err != nil {
		return nil, fmt.Errorf("update %d invites: %w", len(invites), err)
	}
	return invites, nil
}

// lockInvites returns the invites in the order of inviteIDs, and refuses an unknown or foreign one.
func lockInvites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, inviteIDs ...uuid.UUID,
) ([]database.Invite, error) {
	if err := LockOrganisation(ctx, tx); err != nil {
		return nil, err
	}
	invites, err := tx.ListInvitesByID(ctx, inviteIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d invites: %w", len(inviteIDs), err)
	}
	if len(invites) < len(inviteIDs) {
		return nil, newInviteNotFoundError()
	}
	for _, invite := range invites {
		if err := admin.CheckOrganisation(invite.OrgID); err != nil {
			return nil, err
		}
	}
	return invites, nil
}

func buildInvite(
	tx *auditlog.Transaction, admin access.Member, input api.InviteInput, code string,
) (database.Invite, error) {
	email, err := mail.NormaliseAddress(input.Email)
	if err != nil {
		return database.Invite{}, err
	}
	invite := database.Invite{
		ID:        ids.New(),
		OrgID:     tx.OrgID,
		Email:     email,
		CodeHash:  hashInviteCode(code),
		InvitedBy: admin.ID,
		CreatedAt: tx.Now,
		ExpiresAt: tx.Now.Add(inviteLifetime),
	}
	return applyInviteChange(invite, api.MemberInput{Name: input.Name, Role: input.Role, SiteIds: input.SiteIds})
}

func applyInviteChange(invite database.Invite, input api.MemberInput) (database.Invite, error) {
	name, err := validateName("name", input.Name)
	if err != nil {
		return invite, err
	}
	invite.Name, invite.Role, invite.SiteIds = name, string(input.Role), normaliseSiteIDs(input.SiteIds)
	return invite, nil
}

func checkInviteSites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, invites []database.Invite,
) error {
	var siteIDs []uuid.UUID
	for _, invite := range invites {
		siteIDs = append(siteIDs, invite.SiteIds...)
	}
	_, err := admin.LoadSites(ctx, tx.Queries, normaliseSiteIDs(siteIDs))
	return err
}

// checkInvitePending refuses an accepted or revoked invite. An expired one is still pending.
func checkInvitePending(invite database.Invite) error {
	if invite.AcceptedAt != nil {
		return apperror.NewConflictError("invite_accepted", "invite %s is already accepted", invite.ID)
	}
	if invite.RevokedAt != nil {
		return apperror.NewConflictError("invite_revoked", "invite %s is revoked", invite.ID)
	}
	return nil
}

func rejectExistingMembers(ctx context.Context, tx *auditlog.Transaction, emails []string) error {
	members, err := tx.ListMembersAmongInvitees(ctx, database.ListMembersAmongInviteesParams{
		OrgID: tx.OrgID, Emails: emails,
	})
	switch {
	case err != nil:
		return fmt.Errorf("list members among %d invitees: %w", len(emails), err)
	case len(members) == 0:
		return nil
	case members[0].Active:
		return apperror.NewFieldError("email", "member_exists", "email %q belongs to a member", members[0].Email)
	default:
		return apperror.NewFieldError("email", "member_exists_deactivated",
			"email %q belongs to a deactivated member", members[0].Email)
	}
}

func revokeExpiredInvites(ctx context.Context, tx *auditlog.Transaction, emails []string) error {
	inviteIDs, err := tx.RevokeExpiredInvites(ctx, database.RevokeExpiredInvitesParams{
		OrgID: tx.OrgID, Emails: emails, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("revoke expired invites: %w", err)
	}
	for _, inviteID := range inviteIDs {
		recordInviteUpdate(tx, inviteID, auditlog.Diff{"revokedAt": {To: tx.Now}})
	}
	return nil
}

func insertInvites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, invites []database.Invite,
) error {
	params := database.InsertInvitesParams{OrgID: tx.OrgID, InvitedBy: admin.ID, Now: tx.Now}
	for _, invite := range invites {
		params.Ids = append(params.Ids, invite.ID)
		params.Emails = append(params.Emails, invite.Email)
		params.Names = append(params.Names, invite.Name)
		params.Roles = append(params.Roles, invite.Role)
		params.SiteIDLists = append(params.SiteIDLists, joinSiteIDs(invite.SiteIds))
		params.CodeHashes = append(params.CodeHashes, invite.CodeHash)
		params.ExpiryTimes = append(params.ExpiryTimes, invite.ExpiresAt)
		tx.RecordChange(auditlog.Entry{
			Entity:   auditlog.EntityInvite,
			EntityID: invite.ID,
			Action:   auditlog.ActionCreated,
			Diff: auditlog.Diff{
				"email": {To: invite.Email}, "name": {To: invite.Name}, "role": {To: invite.Role},
				"siteIds": {To: invite.SiteIds},
			},
		})
	}
	err := tx.InsertInvites(ctx, params)
	if database.IsUniqueViolation(err, "invites_pending_key") {
		return apperror.NewFieldError("email", "invite_pending", "email already has a pending invite")
	}
	if err != nil {
		return fmt.Errorf("insert %d invites: %w", len(invites), err)
	}
	return nil
}

func diffInvites(previous, invite database.Invite) auditlog.Diff {
	diff := auditlog.Diff{}
	diff.AddChange("name", previous.Name, invite.Name)
	diff.AddChange("role", previous.Role, invite.Role)
	diff.AddChange("siteIds", previous.SiteIds, invite.SiteIds)
	return diff
}

func recordInviteUpdate(tx *auditlog.Transaction, inviteID uuid.UUID, diff auditlog.Diff) {
	if len(diff) > 0 {
		tx.RecordChange(auditlog.Entry{
			Entity: auditlog.EntityInvite, EntityID: inviteID, Action: auditlog.ActionUpdated, Diff: diff,
		})
	}
}

func joinSiteIDs(siteIDs uuid.UUIDs) string {
	return strings.Join(siteIDs.Strings(), ",")
}

func newInviteNotFoundError() error {
	return apperror.NewNotFoundError("invite_not_found", "no invite has this ID or code")
}
