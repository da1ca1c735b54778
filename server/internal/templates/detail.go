package templates

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// GetTemplate returns a template with its draft and versions.
func (h Handler) GetTemplate(
	ctx context.Context, request api.GetTemplateRequestObject,
) (api.GetTemplateResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var detail api.TemplateDetail
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		detail, err = loadDetail(ctx, queries, member, request.ID, h.Clock.Now())
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.GetTemplate200JSONResponse(detail), nil
}

func loadDetail(
	ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID, now time.Time,
) (api.TemplateDetail, error) {
	var detail api.TemplateDetail
	summary, err := queries.GetTemplateSummary(ctx, templateID)
	if err != nil {
		return detail, fmt.Errorf("get template %s: %w", templateID, err)
	}
	if err := member.CheckOrganisation(summary.OrgID); err != nil {
		return detail, err
	}
	detail.Summary = toAPISummary(summary)
	if summary.PublishedVersionID != nil {
		published, err := LoadVersion(ctx, queries, *summary.PublishedVersionID)
		if err != nil {
			return detail, err
		}
		detail.Published = &published.TemplateVersion
	}
	if summary.HasDraft {
		if detail.Draft, err = loadDraft(ctx, queries, templateID, detail.Published); err != nil {
			return detail, err
		}
	}
	if detail.Versions, err = listVersions(ctx, queries, member.OrgID, templateID, now); err != nil {
		return detail, err
	}
	for _, version := range detail.Versions {
		if version.ID != detail.Published.ID {
			detail.OutdatedAssignmentCount += version.UpcomingAssignmentCount
		}
	}
	return detail, nil
}

func loadDraft(
	ctx context.Context, queries *database.Queries, templateID uuid.UUID, published *api.TemplateVersion,
) (*api.TemplateDraft, error) {
	row, err := queries.GetNewestTemplateVersion(ctx, templateID)
	if err != nil {
		return nil, fmt.Errorf("get draft of template %s: %w", templateID, err)
	}
	content, err := decodeContent(row)
	if err != nil {
		return nil, err
	}
	draft := &api.TemplateDraft{Version: row.Version, Content: content, Changes: []api.TemplateChange{}}
	if published != nil {
		draft.Changes = listChanges(published.Content, content)
	}
	return draft, nil
}

func listVersions(
	ctx context.Context, queries *database.Queries, orgID, templateID uuid.UUID, now time.Time,
) ([]api.TemplateVersionSummary, error) {
	rows, err := queries.ListTemplateVersionSummaries(ctx, database.ListTemplateVersionSummariesParams{
		OrgID: orgID, TemplateID: templateID, Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("list versions of template %s: %w", templateID, err)
	}
	versions := make([]api.TemplateVersionSummary, len(rows))
	for index, row := range rows {
		versions[index] = api.TemplateVersionSummary{
			ID:                      row.ID,
			Version:                 row.Version,
			StepCount:               row.StepCount,
			PublishedAt:             *row.PublishedAt,
			PublishedByName:         row.PublishedByName,
			UpcomingAssignmentCount: row.UpcomingAssignmentCount,
		}
		if err := json.Unmarshal(row.Changes, &versions[index].Changes); err != nil {
			return nil, fmt.Errorf("decode changes of template version %s: %w", row.ID, err)
		}
	}
	return versions, nil
}
