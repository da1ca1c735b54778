package dashboard

import (
	"context"
	"fmt"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/history"
	"roundmark/server/internal/paging"
)

// ListDashboardAssignments returns the assignments behind one of the dashboard's counts.
func (h Handler) ListDashboardAssignments(
	ctx context.Context, request api.ListDashboardAssignmentsRequestObject,
) (api.ListDashboardAssignmentsResponseObject, error) {
	params := request.Params
	page, err := readScope(ctx, h, params.From, params.To, params.Sites, func(s scope) (api.WorkRecordPage, error) {
		return s.listAssignments(ctx, params)
	})
	return api.ListDashboardAssignments200JSONResponse(page), err
}

// ListDashboardRuns returns the runs behind the average score or a verdict count.
func (h Handler) ListDashboardRuns(
	ctx context.Context, request api.ListDashboardRunsRequestObject,
) (api.ListDashboardRunsResponseObject, error) {
	params := request.Params
	page, err := readScope(ctx, h, params.From, params.To, params.Sites, func(s scope) (api.WorkRecordPage, error) {
		return s.listRuns(ctx, params)
	})
	return api.ListDashboardRuns200JSONResponse(page), err
}

func (s scope) listAssignments(
	ctx context.Context, params api.ListDashboardAssignmentsParams,
) (api.WorkRecordPage, error) {
	cursor, err := s.decodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.WorkRecordPage{}, err
	}
	pageSize := paging.GetPageSize(params.Limit)
	keys, err := s.queries.ListDashboardAssignmentKeys(ctx, database.ListDashboardAssignmentKeysParams{
		OrgID: s.member.OrgID, SiteIds: s.siteIDs, FromDate: s.dates.from, ToDate: s.dates.to,
		Now: s.now, Filter: string(params.Filter),
		CursorDate: cursor.LocalDate, CursorTime: cursor.OccurredAt, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.WorkRecordPage{}, fmt.Errorf("list %s assignments: %w", params.Filter, err)
	}
	return loadWorkPage(ctx, s, keys, pageSize)
}

func (s scope) listRuns(ctx context.Context, params api.ListDashboardRunsParams) (api.WorkRecordPage, error) {
	cursor, err := s.decodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.WorkRecordPage{}, err
	}
	pageSize := paging.GetPageSize(params.Limit)
	keys, err := s.queries.ListDashboardRunKeys(ctx, database.ListDashboardRunKeysParams{
		OrgID: s.member.OrgID, SiteIds: s.siteIDs, FromDate: s.dates.from, ToDate: s.dates.to,
		CursorDate: cursor.LocalDate, CursorTime: cursor.OccurredAt, CursorID: cursor.ID, RowLimit: pageSize + 1,
		Filter: string(params.Filter),
	})
	if err != nil {
		return api.WorkRecordPage{}, fmt.Errorf("list %s runs: %w", params.Filter, err)
	}
	return loadWorkPage(ctx, s, keys, pageSize)
}

func loadWorkPage[Row ~sortKey](ctx context.Context, s scope, keys []Row, pageSize int) (api.WorkRecordPage, error) {
	recordIDs, nextCursor, err := splitKeyPage(keys, pageSize)
	if err != nil {
		return api.WorkRecordPage{}, err
	}
	records, err := history.ListWorkRecordsByID(ctx, s.queries, recordIDs, s.now)
	return api.WorkRecordPage{Items: records, NextCursor: nextCursor}, err
}
