package templates

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// coverageScope is the training and the members that a coverage request is about.
type coverageScope struct {
	version         *Version
	trainingItemIDs []uuid.UUID
	memberIDs       []uuid.UUID
}

// GetTrainingCoverage counts the readers of each training item of the published version.
func (h Handler) GetTrainingCoverage(
	ctx context.Context, request api.GetTrainingCoverageRequestObject,
) (api.GetTrainingCoverageResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	scope, err := loadCoverageScope(ctx, queries, member, request.ID, request.Params.Sites)
	if err != nil {
		return nil, err
	}
	rows, err := queries.CountTrainingReadsByItem(ctx, database.CountTrainingReadsByItemParams{
		TemplateID: request.ID, TrainingItemIds: scope.trainingItemIDs, MemberIds: scope.memberIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("count training reads of template %s: %w", request.ID, err)
	}
	return api.GetTrainingCoverage200JSONResponse{
		TemplateName: scope.version.Content.Name,
		Version:      scope.version.Version,
		MemberCount:  len(scope.memberIDs),
		Items:        listItemCoverage(scope.version.Content, rows),
	}, nil
}

// ListTrainingMembers returns one page of members with the time at which they read a training item.
func (h Handler) ListTrainingMembers(
	ctx context.Context, request api.ListTrainingMembersRequestObject,
) (api.ListTrainingMembersResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	afterKey, err := paging.DecodeCursor(request.Params.Cursor, nameKey{})
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	scope, err := loadCoverageScope(ctx, queries, member, request.ID, request.Params.Sites)
	if err != nil {
		return nil, err
	}
	if !slices.Contains(scope.trainingItemIDs, request.TrainingItemID) {
		return nil, apperror.NewNotFoundError("training_item_not_found",
			"version %d has no training item %s", scope.version.Version, request.TrainingItemID)
	}

	pageSize := paging.GetPageSize(request.Params.Limit)
	params := database.ListTrainingItemMembersParams{
		TemplateID:     request.ID,
		TrainingItemID: request.TrainingItemID,
		MemberIds:      scope.memberIDs,
		HasRead:        request.Params.HasRead,
		AfterName:      afterKey.Name,
		AfterID:        afterKey.ID,
		RowLimit:       pageSize + 1,
	}
	if request.Params.Search != nil {
		params.Search = strings.TrimSpace(*request.Params.Search)
	}
	rows, err := database.QueryWithCustomPlan(ctx, h.Pool, (*database.Queries).ListTrainingItemMembers, params)
	if err != nil {
		return nil, fmt.Errorf("list members for training item %s: %w", request.TrainingItemID, err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, pageSize, func(row database.ListTrainingItemMembersRow) nameKey {
		return nameKey{Name: row.SortName, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	return api.ListTrainingMembers200JSONResponse{
		Items: database.MapRows(rows, toAPITrainingMember), NextCursor: nextCursor,
	}, nil
}

func loadCoverageScope(
	ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID, siteFilter []uuid.UUID,
) (coverageScope, error) {
	var scope coverageScope
	template, err := loadTemplate(ctx, queries, member, templateID)
	if err != nil {
		return scope, err
	}
	if err := checkPublished(template); err != nil {
		return scope, err
	}
	if scope.version, err = LoadVersion(ctx, queries, *template.PublishedVersionID); err != nil {
		return scope, err
	}
	for _, item := range iterateTraining(scope.version.Content) {
		scope.trainingItemIDs = append(scope.trainingItemIDs, item.ID)
	}
	siteIDs, err := member.ResolveSiteFilter(ctx, queries, siteFilter)
	if err != nil {
		return scope, err
	}
	scope.memberIDs, err = queries.ListTrainingMemberIDs(ctx, database.ListTrainingMemberIDsParams{
		OrgID: member.OrgID, AllSites: member.HasAllSites() && len(siteFilter) == 0, SiteIds: siteIDs,
	})
	if err != nil {
		return scope, fmt.Errorf("list members of %d sites: %w", len(siteIDs), err)
	}
	return scope, nil
}

func listItemCoverage(
	content api.TemplateContent, rows []database.CountTrainingReadsByItemRow,
) []api.TrainingItemCoverage {
	readCounts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		readCounts[row.TrainingItemID] = row.ReadCount
	}
	items := []api.TrainingItemCoverage{}
	for step, item := range iterateTraining(content) {
		items = append(items, api.TrainingItemCoverage{
			TrainingItemID: item.ID,
			StepID:         step.ID,
			StepPrompt:     getExcerpt(step.Prompt),
			Kind:           api.TrainingItemCoverageKind(item.Kind),
			Excerpt:        getExcerpt(item.Body),
			ReadCount:      readCounts[item.ID],
		})
	}
	return items
}

func toAPITrainingMember(row database.ListTrainingItemMembersRow) api.TrainingMember {
	return api.TrainingMember{ID: row.ID, Name: row.Name, Role: api.Role(row.Role), ReadAt: row.ReadAt}
}
