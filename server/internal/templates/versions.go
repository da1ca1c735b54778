package templates

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jellydator/ttlcache/v3"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// maxCachedBytes bounds the sum of the JSON sizes of the cached versions.
const maxCachedBytes = 32 << 20

// Version is a published version. Requests share one value, so it must not be modified.
type Version struct {
	api.TemplateVersion
	OrgID     uuid.UUID
	StepsByID map[uuid.UUID]*api.Step
	byteCount int
}

// versionCache evicts the least recently used version. Versions are immutable, so none expires.
var versionCache = ttlcache.New(ttlcache.WithMaxCost(maxCachedBytes,
	func(item ttlcache.CostItem[uuid.UUID, *Version]) uint64 { return uint64(item.Value.byteCount) }))

// GetTemplateVersion returns a published version of the caller's organisation.
func (h Handler) GetTemplateVersion(
	ctx context.Context, request api.GetTemplateVersionRequestObject,
) (api.GetTemplateVersionResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	version, err := LoadVersion(ctx, database.New(h.Pool), request.ID)
	if err != nil {
		return nil, err
	}
	if err := member.CheckOrganisation(version.OrgID); err != nil {
		return nil, err
	}
	return api.GetTemplateVersion200JSONResponse(version.TemplateVersion), nil
}

// LoadVersion returns a published version of any organisation: the caller checks its OrgID. For a
// draft or an unknown versionID the error wraps pgx.ErrNoRows.
func LoadVersion(ctx context.Context, queries *database.Queries, versionID uuid.UUID) (*Version, error) {
	if item := versionCache.Get(versionID); item != nil {
		return item.Value(), nil
	}
	row, err := queries.GetPublishedTemplateVersion(ctx, versionID)
	if err != nil {
		return nil, fmt.Errorf("get template version %s: %w", versionID, err)
	}
	content, err := decodeContent(row)
	if err != nil {
		return nil, err
	}
	version := &Version{
		TemplateVersion: api.TemplateVersion{
			ID: row.ID, TemplateID: row.TemplateID, Version: row.Version, PublishedAt: *row.PublishedAt, Content: content,
		},
		OrgID:     row.OrgID,
		StepsByID: indexSteps(content),
		byteCount: len(row.Content),
	}
	versionCache.Set(versionID, version, ttlcache.NoTTL)
	return version, nil
}

// ListPublished returns the newest version of each template that is not archived, by name.
func ListPublished(
	ctx context.Context, queries *database.Queries, member access.Member,
) ([]api.PublishedTemplate, error) {
	rows, err := queries.ListPublishedTemplates(ctx, member.OrgID)
	if err != nil {
		return nil, fmt.Errorf("list published templates: %w", err)
	}
	return database.MapRows(rows, func(row database.ListPublishedTemplatesRow) api.PublishedTemplate {
		return api.PublishedTemplate{
			ID:        row.ID,
			VersionID: row.VersionID,
			Version:   row.Version,
			Name:      row.Name,
			Category:  api.Category(row.Category),
			StepCount: row.StepCount,
		}
	}), nil
}

func decodeContent(row database.TemplateVersion) (api.TemplateContent, error) {
	var content api.TemplateContent
	if err := json.Unmarshal(row.Content, &content); err != nil {
		return content, fmt.Errorf("decode content of template version %s: %w", row.ID, err)
	}
	return content, nil
}
