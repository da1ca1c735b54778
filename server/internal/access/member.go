package access

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// Member is an active membership.
type Member struct {
	ID               uuid.UUID
	OrgID            uuid.UUID
	OrganisationName string
	Name             string
	Role             api.Role
	// SiteIDs lists the member's own sites. It does not apply when HasAllSites is true.
	SiteIDs []uuid.UUID
	// SessionID tells apart the phones on which the member is signed in.
	SessionID uuid.UUID
}

// ToActor returns the member as the author of audit entries.
func (m Member) ToActor() auditlog.Actor {
	return auditlog.Actor{OrgID: m.OrgID, MemberID: &m.ID}
}

// ToProfile returns the member as the API describes the caller.
func (m Member) ToProfile() api.Profile {
	return api.Profile{
		MemberID:         m.ID,
		Name:             m.Name,
		Role:             m.Role,
		OrganisationID:   m.OrgID,
		OrganisationName: m.OrganisationName,
	}
}

// IsManager reports whether the member has a manager's rights, as admins do too.
func (m Member) IsManager() bool {
	return slices.Contains(ManagerRoles, m.Role)
}

// HasAllSites reports whether the role covers every site of the organisation.
func (m Member) HasAllSites() bool {
	return m.Role == api.RoleExecutive || m.Role == api.RoleAdmin
}

// CheckOrganisation refuses a record of another organisation.
func (m Member) CheckOrganisation(orgID uuid.UUID) error {
	if orgID != m.OrgID {
		return apperror.NewForbiddenError("organisation_forbidden", "record belongs to another organisation")
	}
	return nil
}

// CheckSite refuses a record of another organisation, or of a site that is not the member's.
func (m Member) CheckSite(orgID, siteID uuid.UUID) error {
	if err := m.CheckOrganisation(orgID); err != nil {
		return err
	}
	if !m.HasAllSites() && !slices.Contains(m.SiteIDs, siteID) {
		return apperror.NewForbiddenError("site_forbidden", "record belongs to a site that is not the member's")
	}
	return nil
}

// LoadSites returns the distinct sites named by siteIDs, and refuses an unknown or forbidden one.
func (m Member) LoadSites(
	ctx context.Context, queries *database.Queries, siteIDs []uuid.UUID,
) ([]database.Site, error) {
	sites, err := queries.ListSitesByID(ctx, siteIDs)
	if err != nil {
		return nil, fmt.Errorf("list sites: %w", err)
	}
	foundIDs := make(map[uuid.UUID]bool, len(sites))
	for _, site := range sites {
		if err := m.CheckSite(site.OrgID, site.ID); err != nil {
			return nil, err
		}
		foundIDs[site.ID] = true
	}
	for _, siteID := range siteIDs {
		if !foundIDs[siteID] {
			return nil, apperror.NewNotFoundError("site_not_found", "site %s does not exist", siteID)
		}
	}
	return sites, nil
}

// ResolveSiteFilter returns the IDs that a query may read: requestedIDs after an access check or,
// when none is requested, every site of the member.
func (m Member) ResolveSiteFilter(
	ctx context.Context, queries *database.Queries, requestedIDs []uuid.UUID,
) ([]uuid.UUID, error) {
	if len(requestedIDs) > 0 {
		sites, err := m.LoadSites(ctx, queries, requestedIDs)
		return database.MapRows(sites, func(site database.Site) uuid.UUID { return site.ID }), err
	}
	if m.HasAllSites() {
		return queries.ListOrganisationSiteIDs(ctx, m.OrgID)
	}
	return m.SiteIDs, nil
}
