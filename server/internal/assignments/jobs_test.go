package assignments_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestDueReminderIsSentOnceForWorkDueWithinAnHour(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	assignmentID := scenario.AssignWorker(t, time.Hour)
	scenario.AssignWorker(t, time.Hour+time.Minute)
	scenario.AssignWorker(t, -time.Minute)

	scenario.RunAllJobs(t)
	scenario.RunAllJobs(t)

	reminders := scenario.ListNotifications(t, scenario.Worker, api.NotificationKindAssignmentDue)
	require.Len(t, reminders, 1)
	require.Equal(t, assignmentID, reminders[0].TargetID)
}

func TestDueReminderReachesEachNamedMemberOfSharedAssignment(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	colleague := scenario.CreateMember(t, api.RoleWorker)
	scenario.Input.Shared, scenario.Input.AssigneeIds = true, []uuid.UUID{scenario.Worker.ID, colleague.ID}
	scenario.SaveSchedule(t)

	scenario.RunAllJobs(t)

	require.Equal(t, 2, scenario.CountRows(t, "notifications WHERE kind = 'assignment_due'"))
	require.Empty(t, scenario.ListNotifications(t, scenario.Manager, api.NotificationKindAssignmentDue))
}

func TestJobsIgnoreCompletedAndCancelledAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	for _, offset := range []time.Duration{-time.Minute, time.Minute} {
		scenario.CompleteAssignment(t, scenario.AssignWorker(t, offset))
		scenario.CancelAssignment(t, scenario.AssignWorker(t, offset))
	}

	scenario.RunAllJobs(t)

	require.Zero(t, scenario.CountRows(t, "notifications"))
}

func TestOverdueJobWritesOneAuditEntry(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	assignmentID := scenario.AssignWorker(t, -3*day)

	scenario.RunAllJobs(t)
	scenario.RunAllJobs(t)

	require.Equal(t, []string{"assignment.overdue"}, scenario.ListAuditActions(t, assignmentID))
}

func TestOverdueJobGroupsNotificationsPerSite(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	siteID := scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SaveSchedule(t)
	scenario.AssignWorker(t, time.Minute)
	scenario.Clock.AdvanceTime(61 * time.Minute)

	scenario.RunAllJobs(t)

	titlesBySite := map[uuid.UUID][]string{}
	for _, notification := range scenario.ListNotifications(t, scenario.Manager, api.NotificationKindAssignmentOverdue) {
		titlesBySite[notification.TargetID] = append(titlesBySite[notification.TargetID], notification.Title)
	}
	expected := map[uuid.UUID][]string{scenario.Site.ID: {"2 assignments overdue"}, siteID: {"Overdue: Chiller checks"}}
	require.Equal(t, expected, titlesBySite)
}

func TestOverdueJobNotifiesAdminsOfSiteWithoutManager(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	admin := scenario.CreateMember(t, api.RoleAdmin)
	scenario.SetMemberSites(t, scenario.Manager.ID)
	scenario.AssignWorker(t, -time.Minute)

	scenario.RunAllJobs(t)

	require.Len(t, scenario.ListNotifications(t, admin, api.NotificationKindAssignmentOverdue), 1)
}

func TestManagerIsPushedOneMinuteAfterDueTime(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.ExecuteSQL(t, "UPDATE members SET push_token = 'token', push_platform = 'ios' WHERE role = 'manager'")
	scenario.SaveSchedule(t)
	scenario.Clock.AdvanceTime(61 * time.Minute)

	scenario.RunAllJobs(t)

	pushes := scenario.PushLog.ListMessages()
	require.Len(t, pushes, 1)
	require.Equal(t, api.NotificationKindAssignmentOverdue, pushes[0].Kind)
}
