package schedules_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

var firstRevision = &api.UpdateScheduleParams{Revision: 1}

func TestEditingDueTimeReplacesUpcomingAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.EndDate = new(testserver.GetDateAfterStart(1))
	scheduleID := scenario.SaveSchedule(t)

	scenario.Input.DueTimes = []string{"10:00"}
	scenario.UpdateSchedule(t, scheduleID)

	require.Equal(t, []string{"11 Jan 10:00", "12 Jan 10:00"}, formatDueTimes(scenario.ListUpcoming(t)))
}

func TestEditingKeepsAssignmentsThatStillMatch(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	daily := scenario.ListUpcoming(t)

	scenario.Input.Recurrence, scenario.Input.Weekdays = api.RecurrenceWeekly, []int{2}
	scenario.UpdateSchedule(t, scheduleID)

	require.Equal(t, []api.Assignment{daily[1], daily[8]}, scenario.ListUpcoming(t))
}

func TestEditingWindowAppliesToUpcomingAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)

	scenario.Input.WindowAfterMinutes = new(30)
	scenario.UpdateSchedule(t, scheduleID)

	require.Len(t, scenario.ListUpcoming(t), dailyCount)
	require.Zero(t, scenario.CountRows(t, "assignments WHERE cancelled_at IS NULL AND closes_at IS NULL"))
}

func TestRemovingSiteCancelsItsAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	siteID := scenario.AddSite(t, "Site B", "Europe/London")
	scheduleID := scenario.SaveSchedule(t)

	scenario.Input.SiteIds = []uuid.UUID{scenario.Site.ID}
	scenario.UpdateSchedule(t, scheduleID)

	require.Len(t, scenario.ListUpcoming(t), dailyCount)
	require.Zero(t, scenario.CountRows(t, "assignments WHERE cancelled_at IS NULL AND site_id = $1", siteID))
}

func TestMakingScheduleSharedReplacesPersonalAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)

	scenario.Input.Shared = true
	scenario.UpdateSchedule(t, scheduleID)

	require.Len(t, scenario.ListUpcoming(t), dailyCount)
	require.Zero(t, scenario.CountRows(t, "assignments WHERE cancelled_at IS NULL AND assignee_id IS NOT NULL"))
}

func TestAddingAssigneeNotifiesOnlyThem(t *testing.T) {
	t.Parallel()
	for name, isShared := range map[string]bool{"each person": false, "shared": true} {
		t.Run(name, func(t *testing.T) {
			scenario := testserver.NewScheduleScenario(t)
			scenario.Input.Shared = isShared
			scheduleID := scenario.SaveSchedule(t)

			scenario.Input.AssigneeIds = append(scenario.Input.AssigneeIds, scenario.Manager.ID)
			scenario.UpdateSchedule(t, scheduleID)

			require.Len(t, scenario.ListNotifications(t, scenario.Manager, api.NotificationKindAssignmentNew), 1)
			require.Len(t, scenario.ListNotifications(t, scenario.Worker, api.NotificationKindAssignmentNew), 1)
		})
	}
}

func TestEditBasedOnOldRevisionIsRefused(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	staleInput := scenario.Input
	staleInput.Shared = true
	scenario.Input.DueTimes = []string{"10:00"}
	scenario.UpdateSchedule(t, scheduleID)

	response, err := scenario.Manager.UpdateScheduleWithResponse(t.Context(), scheduleID, firstRevision, staleInput)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "schedule_conflict")
}

func TestRetriedEditIsAcceptedWithoutNewRevision(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	scenario.Input.DueTimes = []string{"10:00"}
	scenario.UpdateSchedule(t, scheduleID)

	response, err := scenario.Manager.UpdateScheduleWithResponse(t.Context(), scheduleID, firstRevision, scenario.Input)

	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	require.Equal(t, 2, response.JSON200.Revision)
}

func TestEditingNeedsAccessToEverySite(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	ownSiteInput := scenario.Input
	scenario.AddSite(t, "Site B", "Europe/London")
	scheduleID := scenario.SaveSchedule(t)
	localManager := scenario.CreateMember(t, api.RoleManager)

	response, err := localManager.UpdateScheduleWithResponse(t.Context(), scheduleID, firstRevision, ownSiteInput)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}

func TestPausingCancelsOnlyUnstartedFutureAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.WindowBeforeMinutes = new(48 * 60)
	scheduleID := scenario.SaveSchedule(t)
	issued := scenario.ListUpcoming(t)
	scenario.StartAssignment(t, issued[1].ID)
	scenario.Clock.AdvanceTime(2 * time.Hour)

	scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusPaused)

	require.Equal(t, api.AssignmentStatusOverdue, scenario.FetchAssignment(t, issued[0].ID).Status)
	require.Equal(t, []string{"12 Jan 09:00"}, formatDueTimes(scenario.ListUpcoming(t)))
	require.Equal(t, []string{"assignment.created", "assignment.cancelled"}, scenario.ListAuditActions(t, issued[2].ID))
}

func TestResumingIssuesFutureAssignmentsAgain(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusPaused)
	scenario.Clock.AdvanceTime(2 * time.Hour)

	scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusActive)

	require.Equal(t, dailyCount-1, scenario.CountRows(t, "assignments WHERE cancelled_at IS NULL"))
}

func TestEditingPausedScheduleGeneratesNothing(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusPaused)

	scenario.Input.DueTimes = []string{"10:00"}
	scenario.UpdateSchedule(t, scheduleID)

	require.Empty(t, scenario.ListUpcoming(t))
}

func TestEndedScheduleCannotBeResumed(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusEnded)

	response, err := scenario.Manager.SetScheduleStatusWithResponse(t.Context(), scheduleID,
		api.ScheduleStatusInput{Status: api.ScheduleStatusActive})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "schedule_ended")
	require.Empty(t, scenario.ListUpcoming(t))
}

func TestEndedScheduleCannotBeEdited(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusEnded)

	response, err := scenario.Manager.UpdateScheduleWithResponse(t.Context(), scheduleID, firstRevision, scenario.Input)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "schedule_ended")
}
