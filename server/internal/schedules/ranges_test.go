package schedules_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func buildRange(firstDayIndex, lastDayIndex int) api.AssignmentRange {
	return api.AssignmentRange{
		From: testserver.GetDateAfterStart(firstDayIndex), To: testserver.GetDateAfterStart(lastDayIndex),
	}
}

func buildMemberRange(memberID uuid.UUID, firstDayIndex, lastDayIndex int) api.AssignmentRange {
	dateRange := buildRange(firstDayIndex, lastDayIndex)
	dateRange.MemberID = &memberID
	return dateRange
}

func cancelRange(t *testing.T, manager *testserver.Member, dateRange api.AssignmentRange) int {
	t.Helper()
	response, err := manager.CancelAssignmentRangeWithResponse(t.Context(),
		api.RangeCancellationInput{Range: dateRange, Reason: "Holiday"})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return response.JSON200.AssignmentCount
}

func reassignRangeToSelf(t *testing.T, manager *testserver.Member, dateRange api.AssignmentRange) int {
	t.Helper()
	response, err := manager.ReassignAssignmentRangeWithResponse(t.Context(),
		api.RangeReassignmentInput{Range: dateRange, AssigneeID: manager.ID})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return response.JSON200.AssignmentCount
}

func TestCancelMemberRangeLeavesOtherMembersAndDates(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.AssigneeIds = append(scenario.Input.AssigneeIds, scenario.Manager.ID)
	scenario.SaveSchedule(t)

	cancelledCount := cancelRange(t, scenario.Manager, buildMemberRange(scenario.Worker.ID, 1, 3))

	require.Equal(t, 3, cancelledCount)
	require.Len(t, scenario.ListUpcoming(t), 2*dailyCount-3)
}

func TestCancelMemberRangeLeavesOtherManagersSites(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SaveSchedule(t)

	cancelledCount := cancelRange(t, scenario.CreateMember(t, api.RoleManager), buildMemberRange(scenario.Worker.ID, 0, 0))

	require.Equal(t, 1, cancelledCount)
}

func TestCancelSiteRangeLeavesOverdueAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.Shared = true
	scenario.SaveSchedule(t)
	scenario.Clock.AdvanceTime(2 * time.Hour)
	dateRange := buildRange(-7, 2)
	dateRange.SiteID = &scenario.Site.ID

	require.Equal(t, 2, cancelRange(t, scenario.Manager, dateRange))
}

func TestCancelledRangeBeyondHorizonIsNotGeneratedLater(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	cancelRange(t, scenario.Manager, buildMemberRange(scenario.Worker.ID, 21, 33))
	scenario.Clock.AdvanceTime(20 * 24 * time.Hour)

	scenario.RunAllJobs(t)

	require.Equal(t, []string{"31 Jan 09:00", "14 Feb 09:00"}, formatDueTimes(scenario.ListUpcoming(t)))
}

func TestReassignedRangeBeyondHorizonSurvivesGenerationJob(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	reassignRangeToSelf(t, scenario.Manager, buildMemberRange(scenario.Worker.ID, 10, 29))

	scenario.RunAllJobs(t)

	require.Equal(t, 20,
		scenario.CountRows(t, "assignments WHERE cancelled_at IS NULL AND assignee_id = $1", scenario.Manager.ID))
}

func TestReassignRangeNotifiesNewAssigneeOnce(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)

	reassignRangeToSelf(t, scenario.Manager, buildMemberRange(scenario.Worker.ID, 0, 6))

	require.Len(t, scenario.ListNotifications(t, scenario.Manager, api.NotificationKindAssignmentNew), 1)
}

func TestReassignRangeGivesNoSecondAssignmentForOneOccurrence(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.AssigneeIds = append(scenario.Input.AssigneeIds, scenario.Manager.ID)
	scenario.SaveSchedule(t)

	reassignedCount := reassignRangeToSelf(t, scenario.Manager, buildMemberRange(scenario.Worker.ID, 0, 1))

	require.Equal(t, 2, reassignedCount)
	require.Len(t, scenario.ListUpcoming(t), 2*dailyCount-2)
}

func TestInvalidRangeIsReportedAtItsField(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	for expected, dateRange := range map[api.FieldError]api.AssignmentRange{
		{Path: "range.memberId", Code: "member_or_site_required"}: buildRange(0, 1),
		{Path: "range.to", Code: "end_before_start"}:              buildMemberRange(scenario.Worker.ID, 2, 1),
		{Path: "range.to", Code: "range_too_far_ahead"}:           buildMemberRange(scenario.Worker.ID, 0, 92),
	} {
		t.Run(expected.Code, func(t *testing.T) {
			response, err := scenario.Manager.CancelAssignmentRangeWithResponse(t.Context(),
				api.RangeCancellationInput{Range: dateRange, Reason: "Holiday"})

			require.NoError(t, err)
			require.Equal(t, []api.FieldError{expected}, response.ApplicationProblemJSONDefault.Errors)
		})
	}
}
