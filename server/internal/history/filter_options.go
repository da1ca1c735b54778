package history

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// optionRow is an alias so that the generated row types with these fields satisfy ~optionRow.
type optionRow = struct {
	ID       uuid.UUID
	Name     string
	Active   bool
	SortName string
}

type optionKey struct {
	SortName string
	ID       uuid.UUID
}

// ListHistoryTemplates returns the options of the template filter.
func (h Handler) ListHistoryTemplates(
	ctx context.Context, request api.ListHistoryTemplatesRequestObject,
) (api.ListHistoryTemplatesResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	cursor, err := paging.DecodeCursor(request.Params.Cursor, optionKey{})
	if err != nil {
		return nil, err
	}
	pageSize := paging.GetPageSize(request.Params.Limit)
	rows, err := database.New(h.Pool).ListHistoryTemplateOptions(ctx, database.ListHistoryTemplateOptionsParams{
		OrgID: member.OrgID, Search: getSearchText(request.Params.Search),
		CursorName: cursor.SortName, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list template options: %w", err)
	}
	page, err := buildOptionPage(rows, pageSize)
	return api.ListHistoryTemplates200JSONResponse(page), err
}

// ListHistoryMembers returns the options of the member filter.
func (h Handler) ListHistoryMembers(
	ctx context.Context, request api.ListHistoryMembersRequestObject,
) (api.ListHistoryMembersResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	cursor, err := paging.DecodeCursor(request.Params.Cursor, optionKey{})
	if err != nil {
		return nil, err
	}
	pageSize := paging.GetPageSize(request.Params.Limit)
	rows, err := database.New(h.Pool).ListHistoryMemberOptions(ctx, database.ListHistoryMemberOptionsParams{
		OrgID: member.OrgID, Search: getSearchText(request.Params.Search),
		AllSites: member.HasAllSites(), SiteIds: member.SiteIDs,
		CursorName: cursor.SortName, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list member options: %w", err)
	}
	page, err := buildOptionPage(rows, pageSize)
	return api.ListHistoryMembers200JSONResponse(page), err
}

func buildOptionPage[Row ~optionRow](rows []Row, pageSize int) (api.HistoryFilterOptionPage, error) {
	options := database.MapRows(rows, func(row Row) optionRow { return optionRow(row) })
	options, nextCursor, err := paging.SplitPage(options, pageSize, func(option optionRow) optionKey {
		return optionKey{SortName: option.SortName, ID: option.ID}
	})
	items := database.MapRows(options, func(option optionRow) api.HistoryFilterOption {
		return api.HistoryFilterOption{ID: option.ID, Name: option.Name, Active: option.Active}
	})
	return api.HistoryFilterOptionPage{Items: items, NextCursor: nextCursor}, err
}
