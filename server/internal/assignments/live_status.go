package assignments

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
	"roundmark/server/internal/timezone"
)

// The groups in which Live Status lists sites. The zero liveSiteKey sorts before all of them.
const (
	groupNeedsAttention = iota + 1
	groupUnfinished
	groupFinished
	groupNothingDue
)

// liveSiteKey is the sort key of a site on Live Status.
type liveSiteKey struct {
	Group        int
	OverdueCount int
	Name         string
	ID           uuid.UUID
}

// GetLiveStatus returns today's totals and a page of sites with their assignments and runs.
func (h Handler) GetLiveStatus(
	ctx context.Context, request api.GetLiveStatusRequestObject,
) (api.GetLiveStatusResponseObject, error) {
	member, err := access.RequireMember(ctx, access.OversightRoles)
	if err != nil {
		return nil, err
	}
	now := h.Clock.Now()
	var status api.LiveStatus
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		sites, err := listLiveSites(ctx, queries, member, request.Params.Sites, now)
		if err != nil {
			return err
		}
		if err := addLiveCounts(ctx, queries, sites, now); err != nil {
			return err
		}
		status = sumLiveCounts(sites, now)
		if status.Items, status.NextCursor, err = selectLivePage(sites, request.Params); err != nil {
			return err
		}
		return addLiveRows(ctx, queries, status.Items, now)
	})
	if err != nil {
		return nil, err
	}
	if status.SiteCount > 1 {
		truncateLiveRows(status.Items)
	}
	return api.GetLiveStatus200JSONResponse(status), nil
}

// listLiveSites returns the active sites that the filter selects, each with its own date at now.
func listLiveSites(
	ctx context.Context, queries *database.Queries, member access.Member, requestedIDs []uuid.UUID, now time.Time,
) ([]api.LiveSite, error) {
	siteIDs, err := member.ResolveSiteFilter(ctx, queries, requestedIDs)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListSitesByID(ctx, siteIDs)
	if err != nil {
		return nil, fmt.Errorf("list sites: %w", err)
	}
	sites := make([]api.LiveSite, 0, len(rows))
	for _, site := range rows {
		if !site.Active {
			continue
		}
		location, err := timezone.LoadLocation(site.TimeZone)
		if err != nil {
			return nil, err
		}
		today := types.Date{Time: timezone.GetLocalDate(now, location)}
		sites = append(sites, api.LiveSite{ID: site.ID, Name: site.Name, TimeZone: site.TimeZone, Date: today})
	}
	return sites, nil
}

func addLiveCounts(ctx context.Context, queries *database.Queries, sites []api.LiveSite, now time.Time) error {
	siteIDs, dates := listSiteDates(sites)
	rows, err := queries.CountLiveWorkBySite(ctx, database.CountLiveWorkBySiteParams{
		SiteIds: siteIDs, Dates: dates, Now: now,
	})
	if err != nil {
		return fmt.Errorf("count today's work: %w", err)
	}
	rowsBySite := make(map[uuid.UUID]database.CountLiveWorkBySiteRow, len(rows))
	for _, row := range rows {
		rowsBySite[row.SiteID] = row
	}
	for index := range sites {
		site := &sites[index]
		row := rowsBySite[site.ID]
		site.Counts = api.LiveCounts{
			NotStarted: row.NotStarted, InProgress: row.InProgress, Completed: row.Completed, Overdue: row.Overdue,
		}
		site.FailedRunCount = row.FailedRunCount
		site.NeedsAttention = row.Overdue > 0 || row.FailedRunCount > 0
	}
	return nil
}

func sumLiveCounts(sites []api.LiveSite, now time.Time) api.LiveStatus {
	status := api.LiveStatus{GeneratedAt: now, SiteCount: len(sites)}
	for _, site := range sites {
		status.Totals.NotStarted += site.Counts.NotStarted
		status.Totals.InProgress += site.Counts.InProgress
		status.Totals.Completed += site.Counts.Completed
		status.Totals.Overdue += site.Counts.Overdue
		if site.NeedsAttention {
			status.AttentionSiteCount++
		}
	}
	return status
}

// selectLivePage returns the requested page of sites and the next cursor. It reorders sites.
func selectLivePage(sites []api.LiveSite, params api.GetLiveStatusParams) ([]api.LiveSite, *string, error) {
	after, err := paging.DecodeCursor(params.Cursor, liveSiteKey{})
	if err != nil {
		return nil, nil, err
	}
	isAttentionOnly := params.NeedsAttention != nil && *params.NeedsAttention
	keysByID := make(map[uuid.UUID]liveSiteKey, len(sites))
	for _, site := range sites {
		keysByID[site.ID] = getLiveSiteKey(site)
	}
	sites = slices.DeleteFunc(sites, func(site api.LiveSite) bool {
		return (isAttentionOnly && !site.NeedsAttention) || compareLiveSiteKeys(keysByID[site.ID], after) <= 0
	})
	slices.SortFunc(sites, func(first, second api.LiveSite) int {
		return compareLiveSiteKeys(keysByID[first.ID], keysByID[second.ID])
	})
	return paging.SplitPage(sites, paging.GetPageSize(params.Limit), getLiveSiteKey)
}

func getLiveSiteKey(site api.LiveSite) liveSiteKey {
	group := groupNothingDue
	switch {
	case site.NeedsAttention:
		group = groupNeedsAttention
	case site.Counts.NotStarted+site.Counts.InProgress > 0:
		group = groupUnfinished
	case site.Counts.Completed > 0:
		group = groupFinished
	}
	return liveSiteKey{Group: group, OverdueCount: site.Counts.Overdue, Name: strings.ToLower(site.Name), ID: site.ID}
}

func compareLiveSiteKeys(first, second liveSiteKey) int {
	return cmp.Or(
		cmp.Compare(first.Group, second.Group),
		cmp.Compare(second.OverdueCount, first.OverdueCount),
		cmp.Compare(first.Name, second.Name),
		bytes.Compare(first.ID[:], second.ID[:]),
	)
}

func listSiteDates(sites []api.LiveSite) (siteIDs []uuid.UUID, dates []time.Time) {
	for _, site := range sites {
		siteIDs, dates = append(siteIDs, site.ID), append(dates, site.Date.Time)
	}
	return siteIDs, dates
}
