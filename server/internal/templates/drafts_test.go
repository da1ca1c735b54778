package templates_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/templates"
)

func TestCreateTemplateStoresRepeatedRequestOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := createEditor(t, server)
	content := buildNamedContent("Opening")
	first := manager.createDraft(t, content)

	response, err := manager.CreateTemplateWithResponse(t.Context(), api.TemplateInput{ID: first.ID, Content: content})

	require.NoError(t, err)
	require.Equal(t, first, response.JSON201.Summary)
	require.Equal(t, []string{"template.created"}, server.ListAuditActions(t, first.ID))
}

func TestCreateTemplateRefusesExistingIDWithOtherContent(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	existing := manager.createDraft(t, buildNamedContent("Opening"))

	response, err := manager.CreateTemplateWithResponse(t.Context(),
		api.TemplateInput{ID: existing.ID, Content: buildNamedContent("Closing")})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "draft_conflict")
}

func TestCreateTemplateRefusesTooManySteps(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response, err := createEditor(t, server).CreateTemplateWithResponse(t.Context(),
		api.TemplateInput{ID: ids.New(), Content: buildContentWithSteps(templates.MaxStepCount + 1)})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "step_limit_exceeded")
	require.Zero(t, server.CountRows(t, "templates"))
}

func TestTemplateHoldsMaximumStepsWithLongestTrainingText(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))

	template := manager.publishContent(t, buildLargeContent(1))

	require.Equal(t, templates.MaxStepCount, template.Summary.StepCount)
}

func TestCreateTemplateRefusesBodyOverLimit(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	// Without this header the server may close the connection while the client is still writing.
	expectContinue := func(_ context.Context, request *http.Request) error {
		request.Header.Set("Expect", "100-continue")
		return nil
	}

	response, err := manager.CreateTemplateWithResponse(t.Context(),
		api.TemplateInput{ID: ids.New(), Content: buildLargeContent(2)}, expectContinue)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault,
		http.StatusRequestEntityTooLarge, "body_too_large")
}

// buildLargeContent returns about 5 MB of JSON for each training item per step.
func buildLargeContent(itemsPerStep int) api.TemplateContent {
	content := buildContentWithSteps(templates.MaxStepCount)
	for step := range templates.IterateSteps(content) {
		for range itemsPerStep {
			step.Training = append(step.Training,
				api.TrainingItem{ID: ids.New(), Kind: api.TrainingItemKindText, Body: strings.Repeat("a", 10_000)})
		}
	}
	return content
}

func TestSaveDraftKeepsIncompleteContentAsTyped(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	content := buildNamedContent("Opening ")
	content.Sections[0].Steps[0].Prompt = ""

	draft := manager.saveDraft(t, manager.createDraft(t, buildNamedContent("")), content)

	require.Equal(t, content, manager.getDetail(t, draft.ID).Draft.Content)
}

func TestSaveDraftTellsSecondEditorWhoSaved(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first, second := editor{server.CreateMember(t, api.RoleAdmin)}, createEditor(t, server)
	base := second.createDraft(t, buildNamedContent("Opening"))
	server.Clock.AdvanceTime(time.Minute)
	first.saveDraft(t, base, buildNamedContent("First edit"))

	response, err := second.SaveTemplateDraftWithResponse(t.Context(), base.ID,
		api.TemplateDraftInput{Revision: base.Revision, Content: buildNamedContent("Second edit")})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "draft_conflict")
	current := second.getDetail(t, base.ID).Summary
	require.Equal(t, "First edit", current.Name)
	require.Equal(t, first.Name, current.UpdatedByName)
	require.Equal(t, server.Clock.Now(), current.UpdatedAt)
}

func TestSaveDraftAcceptsOneOfConcurrentEdits(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	base := manager.publishContent(t, buildNamedContent("Opening")).Summary

	statusCodes := make([]int, 3)
	var group errgroup.Group
	for index := range statusCodes {
		group.Go(func() error {
			response, err := manager.SaveTemplateDraftWithResponse(t.Context(), base.ID,
				api.TemplateDraftInput{Revision: base.Revision, Content: buildNamedContent(fmt.Sprint("Edit ", index))})
			if err == nil {
				statusCodes[index] = response.StatusCode()
			}
			return err
		})
	}

	require.NoError(t, group.Wait())
	require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statusCodes)
}

func TestSaveDraftAcceptsRetryWithOldRevision(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	base := manager.createDraft(t, buildNamedContent("Opening"))
	content := buildNamedContent("Store opening")
	saved := manager.saveDraft(t, base, content)

	retried := manager.saveDraft(t, base, content)

	require.Equal(t, saved, retried)
}

func TestSaveDraftOfPublishedTemplateStartsNextVersion(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	published := manager.publishContent(t, buildNamedContent("Opening"))

	manager.saveDraft(t, published.Summary, buildNamedContent("Store opening"))

	detail := manager.getDetail(t, published.Summary.ID)
	require.Equal(t, 2, detail.Draft.Version)
	require.Equal(t, published.Published, detail.Published)
}

func TestDiscardDraftRestoresPublishedVersion(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	published := manager.publishContent(t, buildNamedContent("Opening"))
	draft := manager.saveDraft(t, published.Summary, buildNamedContent("Store opening"))

	response, err := manager.DiscardTemplateDraftWithResponse(t.Context(), draft.ID,
		&api.DiscardTemplateDraftParams{Revision: draft.Revision})

	require.NoError(t, err)
	require.Nil(t, response.JSON200.Draft)
	require.Equal(t, "Opening", response.JSON200.Summary.Name)
	require.Greater(t, response.JSON200.Summary.Revision, draft.Revision)
}

func TestDiscardDraftRefusesUnseenEdit(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	base := manager.publishContent(t, buildNamedContent("Opening")).Summary
	manager.saveDraft(t, base, buildNamedContent("Store opening"))

	response, err := manager.DiscardTemplateDraftWithResponse(t.Context(), base.ID,
		&api.DiscardTemplateDraftParams{Revision: base.Revision})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "draft_conflict")
}

func TestDiscardDraftRefusesOnlyVersion(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	draft := manager.createDraft(t, buildNamedContent("Opening"))

	response, err := manager.DiscardTemplateDraftWithResponse(t.Context(), draft.ID,
		&api.DiscardTemplateDraftParams{Revision: draft.Revision})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "template_not_published")
}
