package templates_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// trainingFixture is a published template with one training item, and a worker.
type trainingFixture struct {
	*testserver.Server
	manager  editor
	worker   *testserver.Member
	template api.TemplateDetail
	read     api.TrainingRead
}

func createTrainingFixture(t *testing.T) trainingFixture {
	t.Helper()
	server := testserver.New(t)
	f := trainingFixture{Server: server, manager: createEditor(t, server), worker: server.CreateMember(t, api.RoleWorker)}
	f.template = f.manager.publishContent(t, buildTrainingContent("Use a clean probe."))
	f.read = api.TrainingRead{
		TemplateID:     f.template.Summary.ID,
		TrainingItemID: getPublishedSteps(f.template)[0].Training[0].ID,
		ReadAt:         server.Clock.Now(),
	}
	return f
}

func markRead(t *testing.T, reader *testserver.Member, read api.TrainingRead) {
	t.Helper()
	testserver.RequireApplied(t, reader.SendItems(t, api.PushItem{TrainingRead: &read})...)
}

func (f trainingFixture) getCoverage(t *testing.T) api.TrainingCoverage {
	t.Helper()
	response, err := f.manager.GetTrainingCoverageWithResponse(t.Context(), f.read.TemplateID, nil)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func (f trainingFixture) listMemberIDs(t *testing.T, params api.ListTrainingMembersParams) ([]uuid.UUID, *string) {
	t.Helper()
	response, err := f.manager.ListTrainingMembersWithResponse(t.Context(),
		f.read.TemplateID, f.read.TrainingItemID, &params)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	memberIDs := database.MapRows(response.JSON200.Items, func(member api.TrainingMember) uuid.UUID { return member.ID })
	return memberIDs, response.JSON200.NextCursor
}

func TestTrainingReadKeepsFirstRead(t *testing.T) {
	t.Parallel()
	f := createTrainingFixture(t)
	markRead(t, f.worker, f.read)
	f.Clock.AdvanceTime(time.Hour)
	laterRead := f.read
	laterRead.ReadAt = f.Clock.Now()

	markRead(t, f.worker, laterRead)

	require.Equal(t, []api.TrainingRead{f.read}, *f.worker.PullSince(t, "").TrainingReads)
}

func TestTrainingReadAcceptsItemOfOlderVersion(t *testing.T) {
	t.Parallel()
	f := createTrainingFixture(t)
	f.manager.publishNextVersion(t, f.template, buildNamedContent("No training"))

	markRead(t, f.worker, f.read)

	require.Equal(t, 1, f.CountRows(t, "training_reads"))
}

func TestTrainingReadRejectsUnknownItem(t *testing.T) {
	t.Parallel()
	f := createTrainingFixture(t)
	f.read.TrainingItemID = ids.New()

	results := f.worker.SendItems(t, api.PushItem{TrainingRead: &f.read})

	testserver.RequireRejected(t, results[0], "training_item_not_found")
}

func TestCoverageCountsOnlyActiveFieldMembersOfCallersSites(t *testing.T) {
	t.Parallel()
	f := createTrainingFixture(t)
	otherSiteWorker := f.CreateMember(t, api.RoleWorker, f.CreateSite(t, "Site B", "Europe/Berlin").ID)
	deactivatedWorker := f.CreateMember(t, api.RoleWorker)
	f.CreateMember(t, api.RoleExecutive)
	for _, reader := range []*testserver.Member{f.worker, otherSiteWorker, deactivatedWorker} {
		markRead(t, reader, f.read)
	}
	f.ExecuteSQL(t, "UPDATE members SET active = false WHERE id = $1", deactivatedWorker.ID)

	coverage := f.getCoverage(t)

	require.Equal(t, 2, coverage.MemberCount)
	require.Equal(t, 1, coverage.Items[0].ReadCount)
}

func TestCoverageCountsChangedContentAsUnread(t *testing.T) {
	t.Parallel()
	f := createTrainingFixture(t)
	markRead(t, f.worker, f.read)
	getPublishedSteps(f.template)[0].Training[0].Body = "Disinfect the probe."

	f.manager.publishNextVersion(t, f.template, f.template.Published.Content)

	require.Zero(t, f.getCoverage(t).Items[0].ReadCount)
}

func TestCoverageRefusesAnotherManagersSite(t *testing.T) {
	t.Parallel()
	f := createTrainingFixture(t)
	params := api.GetTrainingCoverageParams{Sites: []uuid.UUID{f.CreateSite(t, "Site B", "Europe/Berlin").ID}}

	response, err := f.manager.GetTrainingCoverageWithResponse(t.Context(), f.read.TemplateID, &params)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}

func TestListTrainingMembers(t *testing.T) {
	t.Parallel()
	f := createTrainingFixture(t)
	markRead(t, f.worker, f.read)
	_, secondPageCursor := f.listMemberIDs(t, api.ListTrainingMembersParams{Limit: new(1)})

	for name, testCase := range map[string]struct {
		params   api.ListTrainingMembersParams
		expected []uuid.UUID
	}{
		"everyone by name": {api.ListTrainingMembersParams{}, []uuid.UUID{f.manager.ID, f.worker.ID}},
		"has read":         {api.ListTrainingMembersParams{HasRead: new(true)}, []uuid.UUID{f.worker.ID}},
		"has not read":     {api.ListTrainingMembersParams{HasRead: new(false)}, []uuid.UUID{f.manager.ID}},
		"search":           {api.ListTrainingMembersParams{Search: new(" WORK")}, []uuid.UUID{f.worker.ID}},
		"second page":      {api.ListTrainingMembersParams{Cursor: secondPageCursor}, []uuid.UUID{f.worker.ID}},
	} {
		t.Run(name, func(t *testing.T) {
			memberIDs, _ := f.listMemberIDs(t, testCase.params)

			require.Equal(t, testCase.expected, memberIDs)
		})
	}
}
