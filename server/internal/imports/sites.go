package imports

import (
	"context"
	"fmt"
	"mime/multipart"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/roster"
	"roundmark/server/internal/organisations"
	"roundmark/server/internal/timezone"
)

// PreviewSiteImport returns what ApplySiteImport would do.
func (h Handler) PreviewSiteImport(
	ctx context.Context, request api.PreviewSiteImportRequestObject,
) (api.PreviewSiteImportResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	sheet, err := readSiteSheet(request.Body, request.Params)
	if err != nil {
		return nil, err
	}
	sites, err := listSites(ctx, database.New(h.Pool), admin.OrgID)
	if err != nil {
		return nil, err
	}
	return api.PreviewSiteImport200JSONResponse(sheet.PlanImport(sites).Result), nil
}

// ApplySiteImport saves the sites of the valid rows in one transaction.
func (h Handler) ApplySiteImport(
	ctx context.Context, request api.ApplySiteImportRequestObject,
) (api.ApplySiteImportResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	sheet, err := readSiteSheet(request.Body, api.PreviewSiteImportParams(request.Params))
	if err != nil {
		return nil, err
	}
	if err := sheet.CheckColumns(); err != nil {
		return nil, err
	}

	var result api.ImportResult
	err = auditlog.RunTransaction(ctx, h.Pool, admin.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		result, err = importSites(ctx, tx, admin, sheet)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.ApplySiteImport200JSONResponse(result), nil
}

func readSiteSheet(body *multipart.Reader, params api.PreviewSiteImportParams) (roster.SiteSheet, error) {
	defaultTimeZone := ""
	if params.DefaultTimeZone != nil {
		defaultTimeZone = *params.DefaultTimeZone
		if _, err := timezone.LoadLocation(defaultTimeZone); err != nil {
			return roster.SiteSheet{}, apperror.NewFieldError("defaultTimeZone", "time_zone_unknown",
				"defaultTimeZone %q is not an IANA time zone", defaultTimeZone)
		}
	}
	source, err := readSpreadsheet(body)
	if err != nil {
		return roster.SiteSheet{}, err
	}
	choices := columns.Choices{Table: params.Table, HeaderRow: params.HeaderRow, Columns: params.Columns}
	return roster.SelectSiteSheet(source, choices, defaultTimeZone)
}

func importSites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, sheet roster.SiteSheet,
) (api.ImportResult, error) {
	if err := organisations.LockOrganisation(ctx, tx); err != nil {
		return api.ImportResult{}, err
	}
	sites, err := listSites(ctx, tx.Queries, admin.OrgID)
	if err != nil {
		return api.ImportResult{}, err
	}
	plan := sheet.PlanImport(sites)
	_, err = organisations.SaveSites(ctx, tx, admin, plan.Changes)
	return plan.Result, err
}

func listSites(ctx context.Context, queries *database.Queries, orgID uuid.UUID) ([]database.Site, error) {
	sites, err := queries.ListAccessibleSites(ctx, database.ListAccessibleSitesParams{OrgID: orgID, AllSites: true})
	if err != nil {
		return nil, fmt.Errorf("list sites of organisation %s: %w", orgID, err)
	}
	return sites, nil
}
