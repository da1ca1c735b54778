package assignments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

func TestReissueMovesOnlyUnstartedFutureAssignmentsToNewVersion(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AssignWorker(t, -time.Hour)
	scenario.StartAssignment(t, scenario.AssignWorker(t, time.Hour))
	scenario.AssignWorker(t, 2*time.Hour)
	versionID := scenario.PublishNextVersion(t)

	response, err := scenario.Manager.ReissueAssignmentsWithResponse(t.Context(), scenario.Version.TemplateID)

	require.NoError(t, err)
	require.Equal(t, 1, response.JSON200.AssignmentCount)
	versionIDs := database.MapRows(scenario.ListUpcoming(t), func(assignment api.Assignment) uuid.UUID {
		return assignment.TemplateVersionID
	})
	require.Equal(t, []uuid.UUID{scenario.Version.ID, versionID}, versionIDs)
}

func TestReissueSkipsAssignmentsOnPublishedVersion(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	scenario.PublishNextVersion(t)
	scenario.SaveSchedule(t)

	response, err := scenario.Manager.ReissueAssignmentsWithResponse(t.Context(), scenario.Version.TemplateID)

	require.NoError(t, err)
	require.Equal(t, testserver.DailyAssignmentCount, response.JSON200.AssignmentCount)
}

func TestReissueNeedsAccessToEverySiteAffected(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SaveSchedule(t)
	scenario.PublishNextVersion(t)
	localManager := scenario.CreateMember(t, api.RoleManager)

	response, err := localManager.ReissueAssignmentsWithResponse(t.Context(), scenario.Version.TemplateID)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}

func TestCompletingReissuedAssignmentCancelsItsReplacement(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	originalID := scenario.AssignWorker(t, time.Hour)
	scenario.PublishNextVersion(t)
	response, err := scenario.Manager.ReissueAssignmentsWithResponse(t.Context(), scenario.Version.TemplateID)
	require.NoError(t, err)
	require.Equal(t, 1, response.JSON200.AssignmentCount)

	scenario.CompleteAssignment(t, originalID)

	require.Empty(t, scenario.ListUpcoming(t))
}
