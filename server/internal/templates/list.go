package templates

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// nameKey is the sort key of a list ordered by name.
type nameKey struct {
	Name string
	ID   uuid.UUID
}

// ListTemplates returns one page of the organisation's templates.
func (h Handler) ListTemplates(
	ctx context.Context, request api.ListTemplatesRequestObject,
) (api.ListTemplatesResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	afterKey, err := paging.DecodeCursor(request.Params.Cursor, nameKey{})
	if err != nil {
		return nil, err
	}
	pageSize := paging.GetPageSize(request.Params.Limit)
	params := database.ListTemplateSummariesParams{
		OrgID: member.OrgID, AfterName: afterKey.Name, AfterID: afterKey.ID, RowLimit: pageSize + 1,
	}
	if request.Params.Search != nil {
		params.SearchWords = strings.Fields(*request.Params.Search)
	}
	if request.Params.Status != nil {
		params.Status = string(*request.Params.Status)
	}

	queries := database.New(h.Pool)
	rows, err := queries.ListTemplateSummaries(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list templates: %w", err)
	}
	counts, err := queries.CountTemplatesByStatus(ctx, member.OrgID)
	if err != nil {
		return nil, fmt.Errorf("count templates: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, pageSize, func(row database.TemplateSummary) nameKey {
		return nameKey{Name: row.SortName, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	return api.ListTemplates200JSONResponse{
		Items:      database.MapRows(rows, toAPISummary),
		NextCursor: nextCursor,
		Counts: api.TemplateCounts{
			Draft: counts.DraftCount, Published: counts.PublishedCount, Archived: counts.ArchivedCount,
		},
	}, nil
}

func toAPISummary(row database.TemplateSummary) api.TemplateSummary {
	return api.TemplateSummary{
		ID:               row.ID,
		Name:             row.Name,
		Category:         api.Category(row.Category),
		Status:           api.TemplateStatus(row.Status),
		StepCount:        row.StepCount,
		HasDraft:         row.HasDraft,
		PublishedVersion: row.PublishedVersion,
		Revision:         row.Revision,
		UpdatedAt:        row.UpdatedAt,
		UpdatedByName:    row.UpdatedByName,
	}
}
