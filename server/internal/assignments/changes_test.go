package assignments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestCancelAssignmentKeepsReason(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	assignmentID := scenario.AssignWorker(t, time.Hour)

	scenario.CancelAssignment(t, assignmentID)

	require.Equal(t, new("Store closed"), scenario.FetchAssignment(t, assignmentID).CancelReason)
	require.Equal(t, []string{"assignment.cancelled"}, scenario.ListAuditActions(t, assignmentID))
}

func TestCancelAssignmentIsRefused(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	openID, completedID := scenario.AssignWorker(t, time.Hour), scenario.AssignWorker(t, time.Hour)
	scenario.CompleteAssignment(t, completedID)
	otherManager := scenario.CreateMember(t, api.RoleManager, scenario.CreateSite(t, "Site B", "Europe/London").ID)
	foreignAdmin := scenario.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin)

	for name, testCase := range map[string]struct {
		caller         *testserver.Member
		assignmentID   uuid.UUID
		reason         string
		expectedStatus int
	}{
		"with a blank reason":        {scenario.Manager, openID, " ", http.StatusBadRequest},
		"once completed":             {scenario.Manager, completedID, "Closed", http.StatusConflict},
		"for an unknown ID":          {scenario.Manager, ids.New(), "Closed", http.StatusNotFound},
		"for a worker":               {scenario.Worker, openID, "Closed", http.StatusForbidden},
		"for another site's manager": {otherManager, openID, "Closed", http.StatusForbidden},
		"for another organisation":   {foreignAdmin, openID, "Closed", http.StatusForbidden},
	} {
		t.Run(name, func(t *testing.T) {
			response, err := testCase.caller.CancelAssignmentWithResponse(t.Context(), testCase.assignmentID,
				api.CancellationInput{Reason: testCase.reason})

			require.NoError(t, err)
			require.Equal(t, testCase.expectedStatus, response.StatusCode())
		})
	}
}

func TestReassignIssuesSameWorkToNewAssignee(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	originalID := scenario.AssignWorker(t, time.Hour)
	expected := scenario.FetchAssignment(t, originalID).Assignment
	scenario.PublishNextVersion(t)

	replacementID := scenario.ReassignAssignment(t, originalID, scenario.Manager.ID)

	expected.ID, expected.AssigneeID = replacementID, &scenario.Manager.ID
	require.Equal(t, []api.Assignment{expected}, scenario.ListUpcoming(t))
	require.Equal(t, []string{"assignment.reassigned"}, scenario.ListAuditActions(t, originalID))
}

func TestReassignRefusesUnsuitableAssignee(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	assignmentID := scenario.AssignWorker(t, time.Hour)
	otherSite := scenario.CreateSite(t, "Site B", "Europe/London")

	for name, testCase := range map[string]struct {
		assignee     *testserver.Member
		expectedCode string
	}{
		"executive":            {scenario.CreateMember(t, api.RoleExecutive), "assignee_not_assignable"},
		"of another site":      {scenario.CreateMember(t, api.RoleWorker, otherSite.ID), "assignee_not_assignable"},
		"current assignee":     {scenario.Worker, "assignee_already_assigned"},
		"another organisation": {scenario.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin), "organisation_forbidden"},
	} {
		t.Run(name, func(t *testing.T) {
			response, err := scenario.Manager.ReassignAssignmentWithResponse(t.Context(), assignmentID,
				api.ReassignmentInput{AssigneeID: testCase.assignee.ID})

			require.NoError(t, err)
			require.Equal(t, testCase.expectedCode, response.ApplicationProblemJSONDefault.Code)
			require.Equal(t, api.AssignmentStatusNotStarted, scenario.FetchAssignment(t, assignmentID).Status)
		})
	}
}

func TestCompletingReassignedAssignmentCountsAndCancelsNewestReplacement(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.Recurrence = api.RecurrenceOnce
	scenario.SaveSchedule(t)
	originalID := scenario.ListUpcoming(t)[0].ID
	replacementID := scenario.ReassignAssignment(t, originalID, scenario.Manager.ID)
	scenario.ReassignAssignment(t, replacementID, scenario.CreateMember(t, api.RoleAuditor).ID)

	scenario.CompleteAssignment(t, originalID)
	scenario.RunAllJobs(t)

	require.Equal(t, api.AssignmentStatusCompleted, scenario.FetchAssignment(t, originalID).Status)
	require.Empty(t, scenario.ListUpcoming(t))
}

func TestCompletingReassignedAssignmentKeepsStartedReplacement(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	originalID := scenario.AssignWorker(t, time.Hour)
	replacementID := scenario.ReassignAssignment(t, originalID, scenario.Manager.ID)
	run := testserver.BuildRunInput(scenario.Version, scenario.Site.ID, scenario.Clock.Now(), "pass")
	scenario.Manager.PushRun(t, testserver.WithAssignment(run, replacementID))

	scenario.CompleteAssignment(t, originalID)

	require.Equal(t, api.AssignmentStatusInProgress, scenario.FetchAssignment(t, replacementID).Status)
}

func TestCompletionCopiesScoreOntoAssignment(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	assignmentID := scenario.AssignWorker(t, time.Hour)

	scenario.CompleteAssignment(t, assignmentID)

	require.Equal(t, new(1000), scenario.FetchAssignment(t, assignmentID).Assignment.ScoreTenths)
	require.Contains(t, scenario.ListAuditActions(t, assignmentID), "assignment.completed")
}
