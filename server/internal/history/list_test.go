package history_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

func TestHistoryListsCompletedRunsAndIssuesNewestFirstForEveryRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	firstRunID := f.submitRun(t, f.worker, f.buildRun("pass"))
	issueID := f.reportIssue(t, "Wet floor", "")
	secondRunID := f.submitRun(t, f.worker, f.buildRun("pass"))
	f.worker.PushRun(t, f.buildRun("pass"))
	f.createAssignment(t, -time.Hour)

	for _, role := range []api.Role{api.RoleWorker, api.RoleAuditor, api.RoleManager, api.RoleExecutive, api.RoleAdmin} {
		recordIDs := listHistoryIDs(t, f.CreateMember(t, role), api.ListHistoryParams{})

		require.Equal(t, []uuid.UUID{secondRunID, issueID, firstRunID}, recordIDs, role)
	}
}

func TestHistoryOmitsOtherSitesAndOrganisations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitRun(t, f.worker, f.buildRun("pass"))
	f.createAssignment(t, -time.Hour)
	otherSiteWorker := f.CreateMember(t, api.RoleWorker, f.CreateSite(t, "Site B", "Europe/Berlin").ID)
	foreignAdmin := f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin)

	for _, params := range []api.ListHistoryParams{{}, {Search: new("chiller")}, {Kind: new(api.HistoryKindOverdue)}} {
		require.Empty(t, listHistoryIDs(t, otherSiteWorker, params))
		require.Empty(t, listHistoryIDs(t, foreignAdmin, params))
	}
}

func TestHistoryPagesRecordsOfOneInstantWithoutGapsOrRepeats(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expectedIDs []uuid.UUID
	for range 5 {
		expectedIDs = append(expectedIDs, f.worker.SubmitRun(t, f.buildRun("pass")).Summary.ID)
	}

	require.ElementsMatch(t, expectedIDs, listHistoryIDs(t, f.worker, api.ListHistoryParams{Limit: new(2)}))
}

func TestHistoryFilters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin, owner := f.CreateMember(t, api.RoleAdmin), f.CreateMember(t, api.RoleAuditor)
	otherSite := f.CreateSite(t, "Site B", "Europe/Berlin")
	otherVersion := f.CreateTemplateVersion(t, admin, f.version.Content)
	runID := f.submitRun(t, f.worker, f.buildRun("pass"))
	otherRunID := f.submitRun(t, admin, testserver.BuildRunInput(otherVersion, otherSite.ID, f.Clock.Now(), "pass"))
	issueID := f.reportIssue(t, "Wet floor", "")
	f.updateIssue(t, issueID, api.IssueUpdate{OwnerID: &owner.ID})

	for name, testCase := range map[string]struct {
		params      api.ListHistoryParams
		expectedIDs []uuid.UUID
	}{
		"runs":                  {api.ListHistoryParams{Kind: new(api.HistoryKindRun)}, []uuid.UUID{otherRunID, runID}},
		"issues":                {api.ListHistoryParams{Kind: new(api.HistoryKindIssue)}, []uuid.UUID{issueID}},
		"site":                  {api.ListHistoryParams{Sites: []uuid.UUID{otherSite.ID}}, []uuid.UUID{otherRunID}},
		"template":              {api.ListHistoryParams{TemplateID: &f.version.TemplateID}, []uuid.UUID{runID}},
		"performer or reporter": {api.ListHistoryParams{MemberID: &f.worker.ID}, []uuid.UUID{issueID, runID}},
		"owner":                 {api.ListHistoryParams{MemberID: &owner.ID}, []uuid.UUID{issueID}},
		"member and template":   {api.ListHistoryParams{MemberID: &admin.ID, TemplateID: &f.version.TemplateID}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedIDs, listHistoryIDs(t, admin, testCase.params))
		})
	}
}

func TestHistoryDateFilterUsesEachSitesOwnMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateMember(t, api.RoleAdmin)
	var expectedIDs []uuid.UUID
	for _, timeZone := range []string{"Pacific/Kiritimati", "Asia/Kolkata", "Pacific/Honolulu"} {
		site := f.CreateSite(t, timeZone, timeZone)
		location, err := time.LoadLocation(timeZone)
		require.NoError(t, err)
		for _, offset := range []time.Duration{-time.Second, 0, 24*time.Hour - time.Second, 24 * time.Hour} {
			completedAt := time.Date(2027, time.January, 5, 0, 0, 0, 0, location).Add(offset)
			input := testserver.BuildRunInput(f.version, site.ID, completedAt, "pass")
			admin.PushRun(t, testserver.WithSubmission(input, completedAt))
			if completedAt.Day() == 5 {
				expectedIDs = append(expectedIDs, input.ID)
			}
		}
	}
	date := types.Date{Time: time.Date(2027, time.January, 5, 0, 0, 0, 0, time.UTC)}

	require.ElementsMatch(t, expectedIDs, listHistoryIDs(t, admin, api.ListHistoryParams{From: &date, To: &date}))
}

func TestHistoryShowsBothTimesOfRunSubmittedOfflineBeforeDueTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := testserver.WithAssignment(f.buildRun("pass"), f.createAssignment(t, time.Hour))
	completedAt := f.Clock.Now().Add(50 * time.Minute)
	f.Clock.AdvanceTime(3 * time.Hour)
	f.worker.PushRun(t, testserver.WithSubmission(input, completedAt))

	work := fetchHistory(t, f.worker, api.ListHistoryParams{}).Items[0].Work

	require.False(t, work.Late)
	require.Equal(t, completedAt, *work.CompletedAt)
	require.Equal(t, f.Clock.Now(), *work.ReceivedAt)
}

func TestHistoryMarksRunCompletedAfterDueTimeAsLate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitRun(t, f.worker, testserver.WithAssignment(f.buildRun("pass"), f.createAssignment(t, -time.Minute)))

	require.True(t, fetchHistory(t, f.worker, api.ListHistoryParams{}).Items[0].Work.Late)
}

func TestOverdueHistoryOmitsCompletedCancelledAndUpcomingWork(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	overdueID := f.createAssignment(t, -time.Hour)
	f.createAssignment(t, time.Hour)
	f.ExecuteSQL(t, "UPDATE assignments SET cancelled_at = due_at, cancel_cause = 'manual' WHERE id = $1",
		f.createAssignment(t, -time.Hour))
	f.submitRun(t, f.worker, testserver.WithAssignment(f.buildRun("pass"), f.createAssignment(t, -time.Hour)))

	recordIDs := listHistoryIDs(t, f.worker, api.ListHistoryParams{Kind: new(api.HistoryKindOverdue)})

	require.Equal(t, []uuid.UUID{overdueID}, recordIDs)
}

func TestOverdueWorkIsMissedOnceItsWindowCloses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createAssignment(t, -time.Hour)
	f.createAssignment(t, -3*time.Hour)
	f.ExecuteSQL(t, "UPDATE assignments SET closes_at = due_at + interval '2 hours'")

	page := fetchHistory(t, f.worker, api.ListHistoryParams{Kind: new(api.HistoryKindOverdue)})

	require.Equal(t, []api.WorkStatus{api.WorkStatusOverdue, api.WorkStatusMissed},
		database.MapRows(page.Items, func(item api.HistoryItem) api.WorkStatus { return item.Work.Status }))
}

func TestHistoryRejectsInvalidFilters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	foreign := newFixtureOnServer(t, f.WithNewOrganisation(t))
	otherSiteIDs := []uuid.UUID{f.CreateSite(t, "Site B", "Europe/Berlin").ID}
	today, yesterday := types.Date{Time: f.Clock.Now()}, types.Date{Time: f.Clock.Now().AddDate(0, 0, -1)}

	for _, testCase := range []struct {
		params         api.ListHistoryParams
		expectedStatus int
		expectedCode   string
	}{
		{api.ListHistoryParams{Sites: otherSiteIDs}, http.StatusForbidden, "site_forbidden"},
		{api.ListHistoryParams{MemberID: &foreign.worker.ID}, http.StatusForbidden, "organisation_forbidden"},
		{api.ListHistoryParams{TemplateID: &foreign.version.TemplateID}, http.StatusForbidden, "organisation_forbidden"},
		{api.ListHistoryParams{From: &today, To: &yesterday}, http.StatusBadRequest, "date_range_invalid"},
		{api.ListHistoryParams{Cursor: new("page-2")}, http.StatusBadRequest, "cursor_invalid"},
	} {
		response, err := f.worker.ListHistoryWithResponse(t.Context(), &testCase.params)

		require.NoError(t, err)
		problem := response.ApplicationProblemJSONDefault
		testserver.RequireProblem(t, problem, testCase.expectedStatus, testCase.expectedCode)
	}
}
