package templates_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const activeAssignments = "assignments WHERE cancelled_at IS NULL"

func TestArchiveCancelsUpcomingAssignments(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := createEditor(t, server)
	templateID := manager.publishContent(t, buildNamedContent("Opening")).Summary.ID
	manager.CreateTestSchedule(t, testserver.BuildScheduleInput(templateID, server.Site.ID, manager.ID))
	require.Positive(t, server.CountRows(t, activeAssignments))

	manager.archiveTemplate(t, templateID)

	require.Zero(t, server.CountRows(t, activeAssignments))
}

func TestRestoreIssuesAssignmentsAgain(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := createEditor(t, server)
	templateID := manager.publishContent(t, buildNamedContent("Opening")).Summary.ID
	manager.CreateTestSchedule(t, testserver.BuildScheduleInput(templateID, server.Site.ID, manager.ID))
	expectedCount := server.CountRows(t, activeAssignments)
	manager.archiveTemplate(t, templateID)

	response, err := manager.RestoreTemplateWithResponse(t.Context(), templateID)

	require.NoError(t, err)
	require.Equal(t, api.TemplateStatusPublished, response.JSON200.Summary.Status)
	require.Equal(t, expectedCount, server.CountRows(t, activeAssignments))
}

func TestArchiveNeedsAccessToEveryScheduledSite(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager, otherSite := createEditor(t, server), server.CreateSite(t, "Site B", "Europe/Berlin")
	otherManager := server.CreateMember(t, api.RoleManager, otherSite.ID)
	templateID := manager.publishContent(t, buildNamedContent("Opening")).Summary.ID
	otherManager.CreateTestSchedule(t, testserver.BuildScheduleInput(templateID, otherSite.ID, otherManager.ID))

	response, err := manager.ArchiveTemplateWithResponse(t.Context(), templateID)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}

func TestArchivedTemplateCannotBeEdited(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	template := manager.publishContent(t, buildNamedContent("Opening")).Summary
	manager.archiveTemplate(t, template.ID)

	response, err := manager.SaveTemplateDraftWithResponse(t.Context(), template.ID,
		api.TemplateDraftInput{Revision: template.Revision, Content: buildNamedContent("Store opening")})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "template_archived")
}

func TestPullOmitsDraftsAndArchivedTemplates(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	manager.createDraft(t, buildNamedContent("Bakery"))
	manager.archiveTemplate(t, manager.publishContent(t, buildNamedContent("Closing")).Summary.ID)
	manager.saveDraft(t, manager.publishContent(t, buildNamedContent("Opening")).Summary, buildNamedContent("Renamed"))

	published := *manager.PullSince(t, "").Templates

	require.Len(t, published, 1)
	require.Equal(t, "Opening", published[0].Name)
}

func TestDeleteRemovesNeverPublishedTemplate(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := createEditor(t, server)
	draft := manager.createDraft(t, buildNamedContent("Opening"))

	_, err := manager.DeleteTemplateWithResponse(t.Context(), draft.ID)

	require.NoError(t, err)
	require.Empty(t, manager.listPage(t, api.ListTemplatesParams{}).Items)
	require.Equal(t, []string{"template.created", "template.deleted"}, server.ListAuditActions(t, draft.ID))
}

func TestDeleteRefusesPublishedTemplate(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	template := manager.publishContent(t, buildNamedContent("Opening")).Summary

	response, err := manager.DeleteTemplateWithResponse(t.Context(), template.ID)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "template_published")
}
