package history

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/paging"
)

// ListHistory returns a page of completed runs and issues, or of overdue work.
func (h Handler) ListHistory(
	ctx context.Context, request api.ListHistoryRequestObject,
) (api.ListHistoryResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	if err := checkFilters(ctx, queries, member, request.Params); err != nil {
		return nil, err
	}

	pageSize := paging.GetPageSize(request.Params.Limit)
	keys, err := h.findKeys(ctx, member, request.Params, pageSize+1)
	if err != nil {
		return nil, err
	}
	keys, nextCursor, err := paging.SplitPage(keys, pageSize, func(key recordKey) recordKey { return key })
	if err != nil {
		return nil, err
	}
	items, err := loadItems(ctx, queries, keys, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	return api.ListHistory200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h Handler) findKeys(
	ctx context.Context, member access.Member, params api.ListHistoryParams, rowLimit int,
) ([]recordKey, error) {
	siteIDs, err := member.ResolveSiteFilter(ctx, database.New(h.Pool), params.Sites)
	if err != nil {
		return nil, err
	}
	cursor, err := paging.DecodeCursor(params.Cursor, recordKey{})
	if err != nil {
		return nil, err
	}
	now := h.Clock.Now()
	query, pageStart := buildFilterQuery(member.OrgID, siteIDs, params, now), now
	if params.To != nil && params.To.Before(now) {
		pageStart = params.To.Time
	}
	if params.Cursor != nil {
		query = query.withCondition("(occurred_at, id) < (%s, %s)", cursor.OccurredAt, cursor.ID)
		pageStart = cursor.OccurredAt
	}

	searchText := getSearchText(params.Search)
	if searchText == "" {
		return query.listKeys(ctx, h.Pool, rowLimit)
	}
	search := database.ResolveHistorySearchWordsParams{OrgID: member.OrgID, SiteIds: siteIDs, Search: searchText}
	return h.searchKeys(ctx, query, search, pageStart, rowLimit)
}

func getSearchText(search *string) string {
	if search == nil {
		return ""
	}
	return strings.TrimSpace(*search)
}

func loadItems(
	ctx context.Context, queries *database.Queries, keys []recordKey, now time.Time,
) ([]api.HistoryItem, error) {
	var workIDs, issueIDs []uuid.UUID
	for _, key := range keys {
		if key.Kind == api.HistoryKindIssue {
			issueIDs = append(issueIDs, key.ID)
		} else {
			workIDs = append(workIDs, key.ID)
		}
	}
	workRecords, err := ListWorkRecordsByID(ctx, queries, workIDs, now)
	if err != nil {
		return nil, err
	}
	issueRecords, err := issues.ListByID(ctx, queries, issueIDs)
	if err != nil {
		return nil, err
	}

	workByID := indexByID(workRecords, func(record api.WorkRecord) uuid.UUID { return record.ID })
	issuesByID := indexByID(issueRecords, func(issue api.Issue) uuid.UUID { return issue.ID })
	return database.MapRows(keys, func(key recordKey) api.HistoryItem {
		return api.HistoryItem{
			ID: key.ID, Kind: key.Kind, OccurredAt: key.OccurredAt, Work: workByID[key.ID], Issue: issuesByID[key.ID],
		}
	}), nil
}

func indexByID[Record any](records []Record, getID func(Record) uuid.UUID) map[uuid.UUID]*Record {
	recordsByID := make(map[uuid.UUID]*Record, len(records))
	for index, record := range records {
		recordsByID[getID(record)] = &records[index]
	}
	return recordsByID
}
