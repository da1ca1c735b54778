package dashboard

import (
	"context"
	"fmt"
	"math"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// GetDashboard returns a page of the sites with overdue work and, on the first page, the metrics.
func (h Handler) GetDashboard(
	ctx context.Context, request api.GetDashboardRequestObject,
) (api.GetDashboardResponseObject, error) {
	params := request.Params
	dashboard, err := readScope(ctx, h, params.From, params.To, params.Sites, func(s scope) (api.Dashboard, error) {
		sites, nextCursor, err := s.listOverdueSites(ctx, params.Cursor, paging.GetPageSize(params.Limit))
		if err != nil {
			return api.Dashboard{}, err
		}
		dashboard := api.Dashboard{Items: sites, NextCursor: nextCursor}
		if params.Cursor == nil {
			dashboard.Metrics, err = s.calculateMetrics(ctx)
		}
		return dashboard, err
	})
	return api.GetDashboard200JSONResponse(dashboard), err
}

func (s scope) calculateMetrics(ctx context.Context) (*api.DashboardMetrics, error) {
	previousDates := s.dates.getPreviousRange()
	counts, err := s.loadDailyCounts(ctx, dateRange{from: previousDates.from, to: s.dates.to})
	if err != nil {
		return nil, err
	}
	ageCounts, err := s.countNonConformitiesByAge(ctx)
	if err != nil {
		return nil, err
	}
	failedSteps, err := s.listMostFailedSteps(ctx)
	if err != nil {
		return nil, err
	}
	metrics := counts.CalculateMetrics(s.dates.from, s.dates.to)
	metrics.SiteCount, metrics.OpenNonConformities, metrics.MostFailedSteps = len(s.siteIDs), ageCounts, failedSteps
	return &metrics, nil
}

func (s scope) listOverdueSites(ctx context.Context, cursor *string, pageSize int) ([]api.OverdueSite, *string, error) {
	after, err := paging.DecodeCursor(cursor, api.OverdueSite{OverdueCount: math.MaxInt32})
	if err != nil {
		return nil, nil, err
	}
	rows, err := s.queries.ListDashboardOverdueSites(ctx, database.ListDashboardOverdueSitesParams{
		OrgID: s.member.OrgID, SiteIds: s.siteIDs, FromDate: s.dates.from, ToDate: s.dates.to, Now: s.now,
		CursorCount: after.OverdueCount, CursorName: after.SiteName, CursorID: after.SiteID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list sites with overdue work: %w", err)
	}
	sites := database.MapRows(rows, func(row database.ListDashboardOverdueSitesRow) api.OverdueSite {
		return api.OverdueSite{SiteID: row.ID, SiteName: row.Name, OverdueCount: row.OverdueCount}
	})
	return paging.SplitPage(sites, pageSize, func(site api.OverdueSite) api.OverdueSite { return site })
}
