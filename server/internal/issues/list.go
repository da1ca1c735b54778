package issues

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

var allSeverities = []api.Severity{api.SeverityLow, api.SeverityMedium, api.SeverityHigh, api.SeverityCritical}

// pageKey is the sort key of the issue list, which is in descending order.
type pageKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

var firstPageKey = pageKey{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// ListIssues returns one page of the issues at the caller's sites, with repeats grouped.
func (h Handler) ListIssues(
	ctx context.Context, request api.ListIssuesRequestObject,
) (api.ListIssuesResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	var page api.IssueGroupPage
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		page, err = listIssueGroups(ctx, queries, member, request.Params)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.ListIssues200JSONResponse(page), nil
}

func listIssueGroups(
	ctx context.Context, queries *database.Queries, member access.Member, filter api.ListIssuesParams,
) (api.IssueGroupPage, error) {
	params, err := buildListParams(ctx, queries, member, filter)
	if err != nil {
		return api.IssueGroupPage{}, err
	}
	if err := queries.UseCustomPlans(ctx); err != nil {
		return api.IssueGroupPage{}, fmt.Errorf("configure query planner: %w", err)
	}
	rows, err := queries.ListIssueGroups(ctx, params)
	if err != nil {
		return api.IssueGroupPage{}, fmt.Errorf("list issue groups: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, paging.GetPageSize(filter.Limit),
		func(row database.ListIssueGroupsRow) pageKey { return pageKey{CreatedAt: row.CreatedAt, ID: row.ID} })
	if err != nil {
		return api.IssueGroupPage{}, err
	}
	issueIDs := database.MapRows(rows, func(row database.ListIssueGroupsRow) uuid.UUID { return row.ID })
	issues, err := ListByID(ctx, queries, issueIDs)
	if err != nil {
		return api.IssueGroupPage{}, err
	}

	groups := make([]api.IssueGroup, len(issues))
	for index, issue := range issues {
		groups[index] = api.IssueGroup{Issue: issue, IssueCount: rows[index].IssueCount}
	}
	return api.IssueGroupPage{Items: groups, NextCursor: nextCursor}, nil
}

func buildListParams(
	ctx context.Context, queries *database.Queries, member access.Member, filter api.ListIssuesParams,
) (database.ListIssueGroupsParams, error) {
	before, err := paging.DecodeCursor(filter.Cursor, firstPageKey)
	if err != nil {
		return database.ListIssueGroupsParams{}, err
	}
	params := database.ListIssueGroupsParams{
		OrgID:           member.OrgID,
		MemberID:        member.ID,
		AllSites:        member.HasAllSites() && len(filter.Sites) == 0,
		Mine:            filter.Mine != nil && *filter.Mine,
		Statuses:        resolveEnumFilter(filter.Statuses, statusOrder),
		Severities:      resolveEnumFilter(filter.Severities, allSeverities),
		BeforeCreatedAt: before.CreatedAt,
		BeforeID:        before.ID,
		MaxCount:        paging.GetPageSize(filter.Limit) + 1,
	}
	if !params.AllSites {
		params.SiteIds, err = member.ResolveSiteFilter(ctx, queries, filter.Sites)
	}
	return params, err
}

// resolveEnumFilter returns requestedValues, or allValues when none is requested.
func resolveEnumFilter[Enum ~string](requestedValues, allValues []Enum) []string {
	if len(requestedValues) == 0 {
		requestedValues = allValues
	}
	return database.MapRows(requestedValues, func(value Enum) string { return string(value) })
}
