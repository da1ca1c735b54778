package dashboard

import (
	"context"
	"fmt"
	"math"

	"golang.org/x/sync/errgroup"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// GetDashboard returns a page of the sites with overdue work and, on the first page, the metrics.
func (h Handler) GetDashboard(
	ctx context.Context, request api.GetDashboardRequestObject,
) (api.GetDashboardResponseObject, error) {
	params := request.Params
	requestScope, err := h.resolveScope(ctx, params.From, params.To, params.Sites)
	if err != nil {
		return nil, err
	}
	dashboard, err := readPage(ctx, requestScope, func(r reader) (api.Dashboard, error) {
		return r.listOverdueSites(ctx, params.Cursor, paging.GetPageSize(params.Limit))
	})
	if err != nil {
		return nil, err
	}
	if params.Cursor == nil {
		dashboard.Metrics, err = loadMetrics(ctx, requestScope)
	}
	return api.GetDashboard200JSONResponse(dashboard), err
}

// loadMetrics runs its four independent queries concurrently, because each reads the whole range.
func loadMetrics(ctx context.Context, s scope) (*api.DashboardMetrics, error) {
	bothPeriods := dateRange{from: s.dates.getPreviousRange().from, to: s.dates.to}
	var counts DailyCounts
	var failedSteps []api.FailedStep
	var ageCounts []api.AgeBucketCount

	group, ctx := errgroup.WithContext(ctx)
	for _, read := range []func(reader) error{
		func(r reader) (err error) {
			counts.Assignments, err = r.countAssignmentsByDate(ctx, bothPeriods)
			return err
		},
		func(r reader) (err error) {
			counts.Runs, err = r.countRunsByDate(ctx, bothPeriods)
			return err
		},
		func(r reader) (err error) {
			failedSteps, err = r.listMostFailedSteps(ctx)
			return err
		},
		func(r reader) (err error) {
			ageCounts, err = r.countNonConformitiesByAge(ctx)
			return err
		},
	} {
		group.Go(func() error { return s.readSnapshot(ctx, read) })
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}

	metrics := counts.CalculateMetrics(s.dates.from, s.dates.to)
	metrics.SiteCount, metrics.OpenNonConformities, metrics.MostFailedSteps = len(s.siteIDs), ageCounts, failedSteps
	return &metrics, nil
}

func (r reader) listOverdueSites(ctx context.Context, cursor *string, pageSize int) (api.Dashboard, error) {
	after, err := paging.DecodeCursor(cursor, api.OverdueSite{OverdueCount: math.MaxInt32})
	if err != nil {
		return api.Dashboard{}, err
	}
	// An altered cursor can hold a count that the query's integer parameter cannot.
	after.OverdueCount = min(max(after.OverdueCount, 0), math.MaxInt32)
	rows, err := r.queries.ListDashboardOverdueSites(ctx, database.ListDashboardOverdueSitesParams{
		OrgID: r.member.OrgID, AllSites: r.allSites, SiteIds: r.siteIDs,
		FromDate: r.dates.from, ToDate: r.dates.to, Now: r.now,
		CursorCount: after.OverdueCount, CursorName: after.SiteName, CursorID: after.SiteID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("list sites with overdue work: %w", err)
	}
	sites := database.MapRows(rows, func(row database.ListDashboardOverdueSitesRow) api.OverdueSite {
		return api.OverdueSite{SiteID: row.ID, SiteName: row.Name, OverdueCount: row.OverdueCount}
	})
	sites, nextCursor, err := paging.SplitPage(sites, pageSize, func(key api.OverdueSite) api.OverdueSite { return key })
	return api.Dashboard{Items: sites, NextCursor: nextCursor}, err
}
