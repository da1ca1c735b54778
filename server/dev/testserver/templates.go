package testserver

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

// BuildStep returns a required step of weight 1.
func BuildStep(stepType api.StepType) api.Step {
	return api.Step{ID: ids.New(), Prompt: "Door seals are intact", Type: stepType, Required: true, Weight: 1}
}

// BuildContent returns an SOP checklist with steps in one section.
func BuildContent(steps ...api.Step) api.TemplateContent {
	return api.TemplateContent{
		Name:     "Chiller checks",
		Category: api.CategorySop,
		Sections: []api.Section{{ID: ids.New(), Title: "Dairy aisle", Steps: append([]api.Step{}, steps...)}},
	}
}

// CreateTemplateVersion stores a template with content as its published version 1.
func (s *Server) CreateTemplateVersion(t testing.TB, author *Member, content api.TemplateContent) api.TemplateVersion {
	t.Helper()
	version := api.TemplateVersion{
		ID: ids.New(), TemplateID: ids.New(), Version: 1, PublishedAt: s.Clock.Now(), Content: content,
	}
	stepCount := 0
	for _, section := range content.Sections {
		stepCount += len(section.Steps)
	}
	s.ExecuteSQL(t, `
		WITH template AS (
			INSERT INTO templates (id, org_id, published_version_id, created_by, updated_at)
			VALUES ($2, $3, $1, $4, $5)
		)
		INSERT INTO template_versions (id, template_id, org_id, updated_by, updated_at, published_at,
			version, name, category, step_count, content)
		VALUES ($1, $2, $3, $4, $5, $5, 1, $6, $7, $8, $9)`,
		version.ID, version.TemplateID, s.Organisation.ID, author.ID, version.PublishedAt,
		content.Name, content.Category, stepCount, content)
	return version
}

// CreateAssignment stores an assignment without a schedule and returns its ID. A nil assigneeID
// makes it shared by everyone at the site.
func (s *Server) CreateAssignment(
	t testing.TB, version api.TemplateVersion, siteID uuid.UUID, assigneeID *uuid.UUID, dueAt time.Time,
) uuid.UUID {
	t.Helper()
	assignmentID := ids.New()
	result, err := s.Pool.Exec(t.Context(), `
		INSERT INTO assignments (id, org_id, template_id, template_version_id, site_id, assignee_id,
			due_at, due_date, created_at)
		SELECT $1, org_id, $2, $3, id, $5, $6, ($6::timestamptz AT TIME ZONE time_zone)::date, $7
		FROM sites WHERE id = $4`,
		assignmentID, version.TemplateID, version.ID, siteID, assigneeID, dueAt, s.Clock.Now())
	require.NoError(t, err)
	require.EqualValues(t, 1, result.RowsAffected(), "site %s does not exist", siteID)
	return assignmentID
}
