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
	requestScope, err := h.resolveScope(ctx, params.From, params.To, params.Sites)
	if err != nil {
		return nil, err
	}
	page, err := readPage(ctx, requestScope, func(r reader) (api.WorkRecordPage, error) {
		return r.listAssignments(ctx, params)
	})
	return api.ListDashboardAssignments200JSONResponse(page), err
}

// ListDashboardRuns returns the runs behind the average score or a verdict count.
func (h Handler) ListDashboardRuns(
	ctx context.Context, request api.ListDashboardRunsRequestObject,
) (api.ListDashboardRunsResponseObject, error) {
	params := request.Params
	requestScope, err := h.resolveScope(ctx, params.From, params.To, params.Sites)
	if err != nil {
		return nil, err
	}
	page, err := readPage(ctx, requestScope, func(r reader) (api.WorkRecordPage, error) {
		return r.listRuns(ctx, params)
	})
	return api.ListDashboardRuns200JSONResponse(page), err
}

func (r reader) listAssignments(
	ctx context.Context, params api.ListDashboardAssignmentsParams,
) (api.WorkRecordPage, error) {
	cursor, err := r.decodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.WorkRecordPage{}, err
	}
	pageSize := paging.GetPageSize(params.Limit)
	keys, err := r.queries.ListDashboardAssignmentKeys(ctx, database.ListDashboardAssignmentKeysParams{
		OrgID: r.member.OrgID, SiteIds: r.siteIDs, FromDate: r.dates.from, ToDate: r.dates.to,
		Now: r.now, Filter: string(params.Filter),
		CursorDate: cursor.LocalDate, CursorTime: cursor.OccurredAt, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.WorkRecordPage{}, fmt.Errorf("list %s assignments: %w", params.Filter, err)
	}
	return loadWorkPage(ctx, r, keys, pageSize)
}

func (r reader) listRuns(ctx context.Context, params api.ListDashboardRunsParams) (api.WorkRecordPage, error) {
	cursor, err := r.decodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.WorkRecordPage{}, err
	}
	pageSize := paging.GetPageSize(params.Limit)
	keys, err := r.queries.ListDashboardRunKeys(ctx, database.ListDashboardRunKeysParams{
		OrgID: r.member.OrgID, SiteIds: r.siteIDs, FromDate: r.dates.from, ToDate: r.dates.to,
		CursorDate: cursor.LocalDate, CursorTime: cursor.OccurredAt, CursorID: cursor.ID, RowLimit: pageSize + 1,
		Filter: string(params.Filter),
	})
	if err != nil {
		return api.WorkRecordPage{}, fmt.Errorf("list %s runs: %w", params.Filter, err)
	}
	return loadWorkPage(ctx, r, keys, pageSize)
}

func loadWorkPage[Row ~sortKey](ctx context.Context, r reader, keys []Row, pageSize int) (api.WorkRecordPage, error) {
	recordIDs, nextCursor, err := splitKeyPage(keys, pageSize)
	if err != nil {
		return api.WorkRecordPage{}, err
	}
	records, err := history.ListWorkRecordsByID(ctx, r.queries, recordIDs, r.now)
	return api.WorkRecordPage{Items: records, NextCursor: nextCursor}, err
}
