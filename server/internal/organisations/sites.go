package organisations

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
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
	site, err := h.saveSite(ctx, SiteChange{Input: request.Body})
	if err != nil {
		return nil, err
	}
	return api.CreateSite201JSONResponse(site), nil
}

// UpdateSite changes a site's name, code and time zone.
func (h Handler) UpdateSite(
	ctx context.Context, request api.UpdateSiteRequestObject,
) (api.UpdateSiteResponseObject, error) {
	site, err := h.saveSite(ctx, SiteChange{ID: &request.ID, Input: request.Body})
	if err != nil {
		return nil, err
	}
	return api.UpdateSite200JSONResponse(site), nil
}

// DeactivateSite stops a site's schedules and keeps its history.
func (h Handler) DeactivateSite(
	ctx context.Context, request api.DeactivateSiteRequestObject,
) (api.DeactivateSiteResponseObject, error) {
	site, err := h.saveSite(ctx, SiteChange{ID: &request.ID, Active: new(false)})
	if err != nil {
		return nil, err
	}
	return api.DeactivateSite200JSONResponse(site), nil
}

// ReactivateSite resumes a site's schedules.
func (h Handler) ReactivateSite(
	ctx context.Context, request api.ReactivateSiteRequestObject,
) (api.ReactivateSiteResponseObject, error) {
	site, err := h.saveSite(ctx, SiteChange{ID: &request.ID, Active: new(true)})
	if err != nil {
		return nil, err
	}
	return api.ReactivateSite200JSONResponse(site), nil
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

// saveSite applies change on behalf of the calling admin.
func (h Handler) saveSite(ctx context.Context, change SiteChange) (api.Site, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return api.Site{}, err
	}
	var sites []database.Site
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		sites, err = SaveSites(ctx, tx, admin, []SiteChange{change})
		return err
	})
	if err != nil {
		return api.Site{}, err
	}
	return toAPISite(sites[0]), nil
}

func toAPISite(site database.Site) api.Site {
	return api.Site{ID: site.ID, Name: site.Name, Code: site.Code, TimeZone: site.TimeZone, Active: site.Active}
}
