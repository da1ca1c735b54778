package templates_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

// editor is a member with shorthands for the requests that a test expects to succeed.
type editor struct {
	*testserver.Member
}

func createEditor(t testing.TB, server *testserver.Server) editor {
	t.Helper()
	return editor{server.CreateMember(t, api.RoleManager)}
}

func (e editor) createDraft(t testing.TB, content api.TemplateContent) api.TemplateSummary {
	t.Helper()
	response, err := e.CreateTemplateWithResponse(t.Context(), api.TemplateInput{ID: ids.New(), Content: content})
	require.NoError(t, err)
	require.NotNil(t, response.JSON201, string(response.Body))
	return response.JSON201.Summary
}

func (e editor) saveDraft(t testing.TB, base api.TemplateSummary, content api.TemplateContent) api.TemplateSummary {
	t.Helper()
	response, err := e.SaveTemplateDraftWithResponse(t.Context(), base.ID,
		api.TemplateDraftInput{Revision: base.Revision, Content: content})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func (e editor) publishDraft(t testing.TB, draft api.TemplateSummary) api.TemplateDetail {
	t.Helper()
	response, err := e.PublishTemplateWithResponse(t.Context(), draft.ID,
		api.TemplatePublishInput{Revision: draft.Revision})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func (e editor) publishContent(t testing.TB, content api.TemplateContent) api.TemplateDetail {
	t.Helper()
	return e.publishDraft(t, e.createDraft(t, content))
}

func (e editor) publishNextVersion(
	t testing.TB, template api.TemplateDetail, content api.TemplateContent,
) api.TemplateDetail {
	t.Helper()
	return e.publishDraft(t, e.saveDraft(t, template.Summary, content))
}

func (e editor) getDetail(t testing.TB, templateID uuid.UUID) api.TemplateDetail {
	t.Helper()
	response, err := e.GetTemplateWithResponse(t.Context(), templateID)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func (e editor) archiveTemplate(t testing.TB, templateID uuid.UUID) {
	t.Helper()
	response, err := e.ArchiveTemplateWithResponse(t.Context(), templateID)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
}

func buildNamedContent(name string) api.TemplateContent {
	content := testserver.BuildContent(testserver.BuildStep(api.StepTypePassfail))
	content.Name = name
	return content
}

func buildContentWithSteps(stepCount int) api.TemplateContent {
	steps := make([]api.Step, stepCount)
	for index := range steps {
		steps[index] = testserver.BuildStep(api.StepTypePassfail)
	}
	return testserver.BuildContent(steps...)
}

// buildTrainingContent returns a template whose one step has a text item for each of bodies.
func buildTrainingContent(bodies ...string) api.TemplateContent {
	step := testserver.BuildStep(api.StepTypePassfail)
	for _, body := range bodies {
		step.Training = append(step.Training, api.TrainingItem{ID: ids.New(), Kind: api.TrainingItemKindText, Body: body})
	}
	return testserver.BuildContent(step)
}

func getPublishedSteps(template api.TemplateDetail) []api.Step {
	return template.Published.Content.Sections[0].Steps
}
