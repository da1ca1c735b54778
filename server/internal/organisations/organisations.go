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

// CreateOrganisation creates an organisation with the caller as its admin.
func (h Handler) CreateOrganisation(
	ctx context.Context, request api.CreateOrganisationRequestObject,
) (api.CreateOrganisationResponseObject, error) {
	caller, err := access.RequireSession(ctx)
	if err != nil {
		return nil, err
	}
	input := *request.Body
	if input.Name, err = validateName("name", input.Name); err != nil {
		return nil, err
	}
	if input.MemberName, err = validateName("memberName", input.MemberName); err != nil {
		return nil, err
	}

	var session api.Session
	newAdmin := auditlog.Actor{OrgID: ids.New(), MemberID: new(ids.New())}
	err = auditlog.RunTransaction(ctx, h.Pool, newAdmin, h.Clock.Now(), func(tx *auditlog.Transaction) error {
		member, err := insertOrganisation(ctx, tx, caller.UserID, input)
		if err != nil {
			return err
		}
		session, err = h.Sessions.DeriveSession(ctx, tx.Queries, caller, member.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.CreateOrganisation201JSONResponse(session), nil
}

// GetOrganisation returns the settings of the caller's organisation.
func (h Handler) GetOrganisation(
	ctx context.Context, _ api.GetOrganisationRequestObject,
) (api.GetOrganisationResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	organisation, err := database.New(h.Pool).GetOrganisationSettings(ctx, member.OrgID)
	if err != nil {
		return nil, fmt.Errorf("get organisation %s: %w", member.OrgID, err)
	}
	return api.GetOrganisation200JSONResponse(toAPIOrganisation(organisation)), nil
}

// UpdateOrganisation changes the settings of the caller's organisation.
func (h Handler) UpdateOrganisation(
	ctx context.Context, request api.UpdateOrganisationRequestObject,
) (api.UpdateOrganisationResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	name, err := validateName("name", request.Body.Name)
	if err != nil {
		return nil, err
	}

	var organisation database.Organisation
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		organisation, err = renameOrganisation(ctx, tx, name)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateOrganisation200JSONResponse(toAPIOrganisation(organisation)), nil
}

// insertOrganisation stores the organisation and admin that tx's actor names. For a repeated
// requestId it stores nothing, and returns the user's membership of the existing organisation.
func insertOrganisation(
	ctx context.Context, tx *auditlog.Transaction, userID uuid.UUID, input api.NewOrganisationInput,
) (database.Member, error) {
	organisation, err := tx.UpsertRequestedOrganisation(ctx, database.UpsertRequestedOrganisationParams{
		ID: tx.OrgID, Name: input.Name, RequestID: input.RequestID, Now: tx.Now,
	})
	if err != nil {
		return database.Member{}, fmt.Errorf("create organisation: %w", err)
	}
	if isRetry := organisation.ID != tx.OrgID; isRetry {
		member, err := tx.GetUserMembership(ctx, database.GetUserMembershipParams{
			UserID: userID, OrgID: organisation.ID,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return member, apperror.NewForbiddenError("organisation_forbidden",
				"requestId %s belongs to another user", input.RequestID)
		}
		return member, err
	}
	if err := organisationsPerUser.CountRequest(ctx, tx.Queries, userID.String(), tx.Now); err != nil {
		return database.Member{}, err
	}
	tx.RecordChange(auditlog.Entry{
		Entity:   auditlog.EntityOrganisation,
		EntityID: organisation.ID,
		Action:   auditlog.ActionCreated,
		Diff:     auditlog.Diff{"name": {To: organisation.Name}},
	})
	return insertActorAsMember(ctx, tx, userID, api.MemberInput{Name: input.MemberName, Role: api.RoleAdmin})
}

func renameOrganisation(ctx context.Context, tx *auditlog.Transaction, name string) (database.Organisation, error) {
	previous, err := tx.LockOrganisationSettings(ctx, tx.OrgID)
	if err != nil {
		return previous, fmt.Errorf("lock organisation %s: %w", tx.OrgID, err)
	}
	organisation, err := tx.RenameOrganisation(ctx, database.RenameOrganisationParams{ID: tx.OrgID, Name: name})
	if err != nil {
		return organisation, fmt.Errorf("rename organisation %s: %w", tx.OrgID, err)
	}
	if name != previous.Name {
		tx.RecordChange(auditlog.Entry{
			Entity:   auditlog.EntityOrganisation,
			EntityID: tx.OrgID,
			Action:   auditlog.ActionUpdated,
			Diff:     auditlog.Diff{"name": {From: previous.Name, To: name}},
		})
	}
	return organisation, nil
}

// LockOrganisation makes other transactions that change the organisation's members, sites or
// invites wait for tx. Rules that span rows, such as keeping one active admin, depend on it.
func LockOrganisation(ctx context.Context, tx *auditlog.Transaction) error {
	if _, err := tx.LockOrganisationSettings(ctx, tx.OrgID); err != nil {
		return fmt.Errorf("lock organisation %s: %w", tx.OrgID, err)
	}
	return nil
}

func toAPIOrganisation(organisation database.Organisation) api.Organisation {
	return api.Organisation{ID: organisation.ID, Name: organisation.Name, CreatedAt: organisation.CreatedAt}
}
