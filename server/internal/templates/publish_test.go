package templates_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestPublishReportsEveryInvalidStep(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	content := buildContentWithSteps(3)
	content.Sections[0].Steps[1].Prompt = " \n"
	content.Sections[0].Steps[2].Condition = &api.Condition{StepID: ids.New(), Value: new("pass")}
	draft := manager.createDraft(t, content)

	response, err := manager.PublishTemplateWithResponse(t.Context(), draft.ID,
		api.TemplatePublishInput{Revision: draft.Revision})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "template_invalid")
	require.Equal(t, []api.FieldError{
		{Path: "sections.0.steps.1.prompt", Code: "prompt_blank"},
		{Path: "sections.0.steps.2.condition", Code: "condition_step_missing"},
	}, response.ApplicationProblemJSONDefault.Errors)
}

func TestPublishCreatesOneVersionWhenRetried(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := createEditor(t, server)
	draft := manager.createDraft(t, buildNamedContent("Opening"))
	first := manager.publishDraft(t, draft)

	retried := manager.publishDraft(t, draft)

	require.Equal(t, first, retried)
	require.Equal(t, []string{"template.created", "template.published"}, server.ListAuditActions(t, draft.ID))
}

func TestPublishRefusesUnseenEdit(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	base := manager.createDraft(t, buildNamedContent("Opening"))
	manager.saveDraft(t, base, buildNamedContent("Store opening"))

	response, err := manager.PublishTemplateWithResponse(t.Context(), base.ID,
		api.TemplatePublishInput{Revision: base.Revision})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "draft_conflict")
}

func TestPublishLeavesEarlierVersionUnchanged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager, worker := createEditor(t, server), server.CreateMember(t, api.RoleWorker)
	first := manager.publishContent(t, buildNamedContent("Opening"))

	second := manager.publishNextVersion(t, first, buildNamedContent("Store opening"))

	response, err := worker.GetTemplateVersionWithResponse(t.Context(), first.Published.ID)
	require.NoError(t, err)
	require.Equal(t, first.Published, response.JSON200)
	require.Equal(t, 2, second.Published.Version)
}

func TestDatabaseRefusesChangeToPublishedVersion(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createEditor(t, server).publishContent(t, buildNamedContent("Opening"))

	_, err := server.Pool.Exec(t.Context(), "UPDATE template_versions SET content = '{}'")

	require.ErrorContains(t, err, "immutable")
}

func TestPublishRecordsChangesSincePreviousVersion(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	content := buildNamedContent("Opening")
	first := manager.publishContent(t, content)
	content.Sections[0].Steps[0].Weight = 5

	second := manager.publishNextVersion(t, first, content)

	require.Equal(t, []api.TemplateChange{{
		Target: api.TemplateChangeTargetStep,
		Kind:   api.TemplateChangeKindChanged,
		Label:  content.Sections[0].Steps[0].Prompt,
		Fields: []api.TemplateField{api.TemplateFieldWeight},
	}}, second.Versions[0].Changes)
	require.Empty(t, second.Versions[1].Changes)
}

func TestPublishCountsUnstartedFutureAssignmentsOnOlderVersions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager, now := createEditor(t, server), server.Clock.Now()
	first := manager.publishContent(t, buildNamedContent("Opening"))
	server.CreateAssignment(t, *first.Published, server.Site.ID, nil, now.Add(time.Hour))
	server.CreateAssignment(t, *first.Published, server.Site.ID, nil, now.Add(-time.Hour))
	startedID := server.CreateAssignment(t, *first.Published, server.Site.ID, nil, now.Add(2*time.Hour))
	server.ExecuteSQL(t, "UPDATE assignments SET started_at = $2 WHERE id = $1", startedID, now)
	require.Zero(t, manager.getDetail(t, first.Summary.ID).OutdatedAssignmentCount)

	second := manager.publishNextVersion(t, first, buildNamedContent("Store opening"))

	require.Equal(t, 1, second.OutdatedAssignmentCount)
}

func TestPublishReplacesIDOfChangedTrainingItemOnly(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	content := buildTrainingContent("Use a clean probe.", "Wait 30 seconds.")
	training := content.Sections[0].Steps[0].Training
	first := manager.publishContent(t, content)
	training[1].Body = "Wait 60 seconds."

	second := manager.publishNextVersion(t, first, content)

	require.Equal(t, training[0].ID, getPublishedSteps(second)[0].Training[0].ID)
	require.NotEqual(t, training[1].ID, getPublishedSteps(second)[0].Training[1].ID)
}

func TestPublishGivesDuplicatedTemplateItsOwnStepIDs(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	content := buildContentWithSteps(2)
	originalSteps := content.Sections[0].Steps
	originalSteps[1].Condition = &api.Condition{StepID: originalSteps[0].ID, Value: new("fail")}
	manager.publishContent(t, content)

	steps := getPublishedSteps(manager.publishContent(t, content))

	require.NotEqual(t, originalSteps[0].ID, steps[0].ID)
	require.Equal(t, steps[0].ID, steps[1].Condition.StepID)
}

func TestPublishRepeatsReplacementsForEditorThatKeptOldIDs(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	content := buildTrainingContent("Wait 30 seconds.")
	manager.publishContent(t, content)
	duplicate := manager.publishContent(t, content)
	content.Sections[0].Steps[0].Training[0].Body = "Wait 60 seconds."
	second := manager.publishNextVersion(t, duplicate, content)
	content.Name = "Renamed"

	third := manager.publishNextVersion(t, second, content)

	require.Equal(t, getPublishedSteps(second), getPublishedSteps(third))
}

func TestPublishAcceptsOnlyOwnOrganisationsTrainingFile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner, outsider := createEditor(t, server), createEditor(t, server.WithNewOrganisation(t))
	fileID := ids.New()
	server.ExecuteSQL(t, `
		INSERT INTO training_files (id, org_id, content_type, byte_size, sha256, uploaded_by, uploaded_at)
		VALUES ($1, $2, 'image/png', 1, '', $3, $4)`, fileID, owner.OrgID, owner.ID, server.Clock.Now())
	step := testserver.BuildStep(api.StepTypePassfail)
	step.Training = []api.TrainingItem{
		{ID: ids.New(), Kind: api.TrainingItemKindImage, MediaURL: "/media/" + fileID.String()},
	}
	owner.publishContent(t, testserver.BuildContent(step))
	draft := outsider.createDraft(t, testserver.BuildContent(step))

	response, err := outsider.PublishTemplateWithResponse(t.Context(), draft.ID,
		api.TemplatePublishInput{Revision: draft.Revision})

	require.NoError(t, err)
	require.Equal(t, []api.FieldError{{Path: "sections.0.steps.0.training.0.mediaUrl", Code: "training_media_invalid"}},
		response.ApplicationProblemJSONDefault.Errors)
}
