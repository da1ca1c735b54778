package organisations

import (
	"context"
	"fmt"
	"strings"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/timezone"
)

// ListSites returns the caller's sites.
func (h Handler) ListSites(
	ctx context.Context, _ api.ListSitesRequestObject,
) (api.ListSitesResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	sites, err := ListMemberSites(ctx, database.New(h.Pool), member)
	if err != nil {
		return nil, err
	}
	return api.ListSites200JSONResponse(sites), nil
}

// CreateSite adds a site to the caller's organisation.
func (h Handler) CreateSite(
	ctx context.Context, request api.CreateSiteRequestObject,
) (api.CreateSiteResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	input, err := validateSiteInput(*request.Body)
	if err != nil {
		return nil, err
	}

	var site database.Site
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(),
		func(tx *auditlog.Transaction) error {
			site, err = insertSite(ctx, tx, input)
			return err
		})
	if err != nil {
		return nil, err
	}
	return api.CreateSite201JSONResponse(toAPISite(site)), nil
}

// ListMemberSites returns the sites that member can access, by name.
func ListMemberSites(ctx context.Context, queries *database.Queries, member access.Member) ([]api.Site, error) {
	sites, err := queries.ListAccessibleSites(ctx, database.ListAccessibleSitesParams{
		OrgID: member.OrgID, AllSites: member.HasAllSites(), SiteIds: member.SiteIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("list sites of member %s: %w", member.ID, err)
	}
	return database.MapRows(sites, toAPISite), nil
}

// validateSiteInput returns input with its text trimmed.
func validateSiteInput(input api.SiteInput) (api.SiteInput, error) {
	if _, err := timezone.LoadLocation(input.TimeZone); err != nil {
		return input, apperror.NewFieldError("timeZone", "time_zone_unknown",
			"timeZone %q is not an IANA time zone", input.TimeZone)
	}
	input.Name, input.Code = strings.TrimSpace(input.Name), strings.TrimSpace(input.Code)
	return input, nil
}

func insertSite(ctx context.Context, tx *auditlog.Transaction, input api.SiteInput) (database.Site, error) {
	site, err := tx.CreateSite(ctx, database.CreateSiteParams{
		ID: ids.New(), OrgID: tx.OrgID, Name: input.Name, Code: input.Code, TimeZone: input.TimeZone,
	})
	if database.IsUniqueViolation(err, "sites_code_key") {
		return site, apperror.NewFieldError("code", "site_code_taken", "code %q is already in use", input.Code)
	}
	if err != nil {
		return site, fmt.Errorf("create site: %w", err)
	}
	tx.RecordChange(auditlog.Entry{
		SiteID:   site.ID,
		Entity:   auditlog.EntitySite,
		EntityID: site.ID,
		Action:   auditlog.ActionCreated,
		Diff: auditlog.Diff{
			"name": {To: site.Name}, "code": {To: site.Code}, "timeZone": {To: site.TimeZone},
		},
	})
	return site, nil
}

func toAPISite(site database.Site) api.Site {
	return api.Site{ID: site.ID, Name: site.Name, Code: site.Code, TimeZone: site.TimeZone, Active: site.Active}
}
