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
	"roundmark/server/internal/schedules"
	"roundmark/server/internal/timezone"
)

// SiteChange creates or updates one site. A nil Input or Active keeps the stored values.
type SiteChange struct {
	// ID is nil for a new site, which needs an Input and is active by default.
	ID     *uuid.UUID
	Input  *api.SiteInput
	Active *bool
}

// SaveSites applies changes, which name distinct sites, and brings upcoming assignments into line
// with them. It returns the sites in the order of changes.
func SaveSites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, changes []SiteChange,
) ([]database.Site, error) {
	storedSites, err := lockChangedSites(ctx, tx, admin, changes)
	if err != nil {
		return nil, err
	}
	sites := make([]database.Site, len(changes))
	var rescheduledIDs []uuid.UUID
	for index, change := range changes {
		previous := database.Site{ID: ids.New(), OrgID: tx.OrgID, Active: true}
		if change.ID != nil {
			previous = storedSites[*change.ID]
		}
		site, err := applySiteChange(previous, change)
		if err != nil {
			return nil, err
		}
		sites[index] = site
		if change.ID == nil {
			recordSiteCreation(tx, site)
			continue
		}
		recordSiteUpdate(tx, previous, site)
		if site.TimeZone != previous.TimeZone || site.Active != previous.Active {
			rescheduledIDs = append(rescheduledIDs, site.ID)
		}
	}
	if err := upsertSites(ctx, tx, sites); err != nil {
		return nil, err
	}
	if len(rescheduledIDs) == 0 {
		return sites, nil
	}
	return sites, schedules.Reconcile(ctx, tx, schedules.Scope{SiteIDs: rescheduledIDs})
}

func lockChangedSites(
	ctx context.Context, tx *auditlog.Transaction, admin access.Member, changes []SiteChange,
) (map[uuid.UUID]database.Site, error) {
	if err := LockOrganisation(ctx, tx); err != nil {
		return nil, err
	}
	var siteIDs []uuid.UUID
	for _, change := range changes {
		if change.ID != nil {
			siteIDs = append(siteIDs, *change.ID)
		}
	}
	sites, err := admin.LoadSites(ctx, tx.Queries, siteIDs)
	if err != nil {
		return nil, err
	}
	sitesByID := make(map[uuid.UUID]database.Site, len(sites))
	for _, site := range sites {
		sitesByID[site.ID] = site
	}
	return sitesByID, nil
}

func applySiteChange(site database.Site, change SiteChange) (database.Site, error) {
	if change.Active != nil {
		site.Active = *change.Active
	}
	if change.Input == nil {
		return site, nil
	}
	var err error
	if site.Name, err = validateName("name", change.Input.Name); err != nil {
		return site, err
	}
	if site.Code, err = validateName("code", change.Input.Code); err != nil {
		return site, err
	}
	site.TimeZone = strings.TrimSpace(change.Input.TimeZone)
	if _, err := timezone.LoadLocation(site.TimeZone); err != nil {
		return site, apperror.NewFieldError("timeZone", "time_zone_unknown",
			"timeZone %q is not an IANA time zone", site.TimeZone)
	}
	return site, nil
}

func upsertSites(ctx context.Context, tx *auditlog.Transaction, sites []database.Site) error {
	params := database.UpsertSitesParams{OrgID: tx.OrgID}
	for _, site := range sites {
		params.Ids = append(params.Ids, site.ID)
		params.Names = append(params.Names, site.Name)
		params.Codes = append(params.Codes, site.Code)
		params.TimeZones = append(params.TimeZones, site.TimeZone)
		params.ActiveFlags = append(params.ActiveFlags, site.Active)
	}
	err := tx.UpsertSites(ctx, params)
	if database.IsUniqueViolation(err, "sites_code_key") {
		return apperror.NewFieldError("code", "site_code_taken", "code is already in use by another site")
	}
	if err != nil {
		return fmt.Errorf("save %d sites: %w", len(sites), err)
	}
	return nil
}

func recordSiteCreation(tx *auditlog.Transaction, site database.Site) {
	tx.RecordChange(auditlog.Entry{
		SiteID:   site.ID,
		Entity:   auditlog.EntitySite,
		EntityID: site.ID,
		Action:   auditlog.ActionCreated,
		Diff: auditlog.Diff{
			"name": {To: site.Name}, "code": {To: site.Code}, "timeZone": {To: site.TimeZone},
			"active": {To: site.Active},
		},
	})
}

func recordSiteUpdate(tx *auditlog.Transaction, previous, site database.Site) {
	diff := auditlog.Diff{}
	diff.AddChange("name", previous.Name, site.Name)
	diff.AddChange("code", previous.Code, site.Code)
	diff.AddChange("timeZone", previous.TimeZone, site.TimeZone)
	diff.AddChange("active", previous.Active, site.Active)
	if len(diff) > 0 {
		tx.RecordChange(auditlog.Entry{
			SiteID: site.ID, Entity: auditlog.EntitySite, EntityID: site.ID, Action: auditlog.ActionUpdated, Diff: diff,
		})
	}
}
