package imports

import (
	"context"
	"fmt"
	"mime/multipart"
	"time"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/roster"
	"roundmark/server/internal/organisations"
)

// PreviewMemberImport returns what ApplyMemberImport would do.
func (h Handler) PreviewMemberImport(
	ctx context.Context, request api.PreviewMemberImportRequestObject,
) (api.PreviewMemberImportResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	sheet, err := readMemberSheet(request.Body, columns.Choices(request.Params))
	if err != nil {
		return nil, err
	}
	state, err := loadOrganisationState(ctx, database.New(h.Pool), admin, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	return api.PreviewMemberImport200JSONResponse(sheet.PlanImport(state).Result), nil
}

// ApplyMemberImport invites or updates the people of the valid rows in one transaction.
func (h Handler) ApplyMemberImport(
	ctx context.Context, request api.ApplyMemberImportRequestObject,
) (api.ApplyMemberImportResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	sheet, err := readMemberSheet(request.Body, columns.Choices(request.Params))
	if err != nil {
		return nil, err
	}
	if err := sheet.CheckColumns(); err != nil {
		return nil, err
	}

	var result api.ImportResult
	err = auditlog.RunTransaction(ctx, h.Pool, admin.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		result, err = importMembers(ctx, tx, admin, sheet)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.ApplyMemberImport200JSONResponse(result), nil
}

func readMemberSheet(body *multipart.Reader, choices columns.Choices) (roster.MemberSheet, error) {
	source, err := readSpreadsheet(body)
	if err != nil {
		return roster.MemberSheet{}, err
	}
	return roster.SelectMemberSheet(source, choices)
}

func importMembers(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, sheet roster.MemberSheet,
) (api.ImportResult, error) {
	if err := organisations.LockOrganisation(ctx, tx); err != nil {
		return api.ImportResult{}, err
	}
	state, err := loadOrganisationState(ctx, tx.Queries, admin, tx.Now)
	if err != nil {
		return api.ImportResult{}, err
	}
	plan := sheet.PlanImport(state)
	if _, err := organisations.CreateInvites(ctx, tx, admin, plan.NewInvites); err != nil {
		return api.ImportResult{}, err
	}
	if _, err := organisations.UpdateInvites(ctx, tx, admin, plan.InviteChanges); err != nil {
		return api.ImportResult{}, err
	}
	_, err = organisations.UpdateMembers(ctx, tx, admin, plan.MemberChanges)
	return plan.Result, err
}

func loadOrganisationState(
	ctx context.Context, queries *database.Queries, admin access.Member, now time.Time,
) (state roster.OrganisationState, err error) {
	state = roster.OrganisationState{AdminID: admin.ID, Now: now}
	if state.Members, err = queries.ListMembersForImport(ctx, admin.OrgID); err != nil {
		return state, fmt.Errorf("list members of organisation %s: %w", admin.OrgID, err)
	}
	if state.PendingInvites, err = queries.ListPendingInvitesForImport(ctx, admin.OrgID); err != nil {
		return state, fmt.Errorf("list pending invites of organisation %s: %w", admin.OrgID, err)
	}
	state.Sites, err = listSites(ctx, queries, admin.OrgID)
	return state, err
}
