package organisations

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

type memberSortKey struct {
	SearchName string    `json:"searchName"`
	ID         uuid.UUID `json:"id"`
}

// ListMembers returns one page of the organisation's members, with its totals.
func (h Handler) ListMembers(
	ctx context.Context, request api.ListMembersRequestObject,
) (api.ListMembersResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	if _, err := admin.LoadSites(ctx, queries, request.Params.Sites); err != nil {
		return nil, err
	}
	members, nextCursor, err := searchMembers(ctx, queries, admin.OrgID, request.Params)
	if err != nil {
		return nil, err
	}
	siteIDLists := database.MapRows(members, func(member database.MemberDetail) []uuid.UUID { return member.SiteIds })
	siteNames, err := loadSiteNames(ctx, queries, siteIDLists...)
	if err != nil {
		return nil, err
	}
	counts, err := queries.CountOrganisationMembers(ctx, admin.OrgID)
	if err != nil {
		return nil, fmt.Errorf("count members: %w", err)
	}
	return api.ListMembers200JSONResponse{
		Items: database.MapRows(members, func(member database.MemberDetail) api.Member {
			return toAPIMember(member, siteNames)
		}),
		Counts:     api.MemberCounts(counts),
		NextCursor: nextCursor,
	}, nil
}

// ListMemberOptions returns the members whom the caller can pick as assignees and issue owners.
func (h Handler) ListMemberOptions(
	ctx context.Context, request api.ListMemberOptionsRequestObject,
) (api.ListMemberOptionsResponseObject, error) {
	manager, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	siteIDs, err := manager.ResolveSiteFilter(ctx, queries, request.Params.Sites)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListMemberOptions(ctx, database.ListMemberOptionsParams{OrgID: manager.OrgID, SiteIds: siteIDs})
	if err != nil {
		return nil, fmt.Errorf("list member options: %w", err)
	}
	return api.ListMemberOptions200JSONResponse(database.MapRows(rows, toAPIMemberOption)), nil
}

func searchMembers(
	ctx context.Context, queries *database.Queries, orgID uuid.UUID, params api.ListMembersParams,
) (members []database.MemberDetail, nextCursor *string, err error) {
	after, err := paging.DecodeCursor(params.Cursor, memberSortKey{})
	if err != nil {
		return nil, nil, err
	}
	pageSize := paging.GetPageSize(params.Limit)
	members, err = queries.SearchMemberDetails(ctx, database.SearchMemberDetailsParams{
		OrgID:           orgID,
		AfterSearchName: after.SearchName,
		AfterID:         after.ID,
		Role:            (*string)(params.Role),
		Active:          params.Active,
		AnySite:         len(params.Sites) == 0,
		SiteIds:         params.Sites,
		Search:          params.Search,
		RowLimit:        pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("search members: %w", err)
	}
	return paging.SplitPage(members, pageSize, func(member database.MemberDetail) memberSortKey {
		return memberSortKey{SearchName: member.SearchName, ID: member.ID}
	})
}

func toAPIMemberOption(row database.ListMemberOptionsRow) api.MemberOption {
	return api.MemberOption{ID: row.ID, Name: row.Name, Role: api.Role(row.Role), SiteIds: row.SiteIds}
}
