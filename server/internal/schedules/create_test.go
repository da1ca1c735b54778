package schedules_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

const dailyCount = testserver.DailyAssignmentCount

func formatDueTimes(assignments []api.Assignment) []string {
	return database.MapRows(assignments, func(assignment api.Assignment) string {
		return assignment.DueAt.Format("2 Jan 15:04")
	})
}

func TestCreateScheduleGeneratesTodayAndFourteenMoreDays(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)

	scenario.SaveSchedule(t)

	dueTimes := formatDueTimes(scenario.ListUpcoming(t))
	require.Len(t, dueTimes, dailyCount)
	require.Equal(t, "11 Jan 09:00", dueTimes[0])
	require.Equal(t, "25 Jan 09:00", dueTimes[dailyCount-1])
}

func TestCreateScheduleSkipsTodaysPassedDueTime(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.DueTimes = []string{"07:59"}

	scenario.SaveSchedule(t)

	require.Equal(t, dailyCount-1, scenario.CountRows(t, "assignments"))
}

func TestCreateScheduleGeneratesEachDistinctDueTime(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.DueTimes = []string{"18:00", "09:00", "13:00", "09:00"}
	scenario.Input.EndDate = new(testserver.GetDateAfterStart(0))

	scenario.SaveSchedule(t)

	require.Equal(t, []string{"11 Jan 09:00", "11 Jan 13:00", "11 Jan 18:00"}, formatDueTimes(scenario.ListUpcoming(t)))
}

func TestCreateScheduleUsesEachSitesZone(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "America/New_York")
	scenario.Input.Recurrence = api.RecurrenceOnce

	scenario.SaveSchedule(t)

	require.Equal(t, []string{"11 Jan 09:00", "11 Jan 14:00"}, formatDueTimes(scenario.ListUpcoming(t)))
}

func TestCreateScheduleAssignsMembersOnlyAtTheirSites(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	siteID := scenario.AddSite(t, "Site B", "Europe/London")
	colleague := scenario.CreateMember(t, api.RoleWorker, siteID)
	scenario.Input.AssigneeIds = []uuid.UUID{scenario.Worker.ID, colleague.ID}

	scenario.SaveSchedule(t)

	require.Equal(t, 3*dailyCount, scenario.CountRows(t, "assignments"))
	require.Zero(t, scenario.CountRows(t, "assignments WHERE assignee_id = $1 AND site_id <> $2", colleague.ID, siteID))
}

func TestOneOffScheduleIsAlwaysGenerated(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	for name, dayCount := range map[string]int{"in the past": -3, "beyond the horizon": 60} {
		t.Run(name, func(t *testing.T) {
			scenario.Input.Recurrence, scenario.Input.StartDate = api.RecurrenceOnce, testserver.GetDateAfterStart(dayCount)

			scheduleID := scenario.SaveSchedule(t)
			scenario.UpdateSchedule(t, scheduleID)
			scenario.RunAllJobs(t)

			require.Equal(t, 1, scenario.CountRows(t, "assignments WHERE schedule_id = $1 AND cancelled_at IS NULL", scheduleID))
		})
	}
}

func TestSharedScheduleGeneratesOneAssignmentPerOccurrence(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.Shared, scenario.Input.AssigneeIds = true, []uuid.UUID{scenario.Worker.ID, scenario.Manager.ID}

	scenario.SaveSchedule(t)

	upcoming := scenario.ListUpcoming(t)
	require.Len(t, upcoming, dailyCount)
	require.Nil(t, upcoming[0].AssigneeID)
}

func TestTimeWindowSurroundsDueTime(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.WindowBeforeMinutes, scenario.Input.WindowAfterMinutes = new(30), new(45)

	scenario.SaveSchedule(t)

	first := scenario.ListUpcoming(t)[0]
	require.Equal(t, "08:30", first.OpensAt.Format("15:04"))
	require.Equal(t, "09:45", first.ClosesAt.Format("15:04"))
}

func TestAssignmentWithoutWindowOpensAtSiteMidnight(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.SiteIds = []uuid.UUID{scenario.AddSite(t, "Site B", "America/New_York")}

	scenario.SaveSchedule(t)

	tomorrow := scenario.ListUpcoming(t)[1]
	require.Equal(t, "2027-01-12T05:00:00Z", tomorrow.OpensAt.UTC().Format(time.RFC3339))
}

func TestAssignmentDueAfterMidnightOpensOnPreviousEvening(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.DueTimes = []string{"00:30"}

	scenario.SaveSchedule(t)

	require.Equal(t, "2027-01-11T20:30:00Z", scenario.ListUpcoming(t)[0].OpensAt.UTC().Format(time.RFC3339))
}

func TestCreateScheduleWritesAuditEntries(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)

	scheduleID := scenario.SaveSchedule(t)

	require.Equal(t, []string{"schedule.created"}, scenario.ListAuditActions(t, scheduleID))
	require.Equal(t, []string{"assignment.created"}, scenario.ListAuditActions(t, scenario.ListUpcoming(t)[0].ID))
}

func TestRepeatedCreateWithOneIDChangesNothing(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.ID = new(ids.New())
	scenario.SaveSchedule(t)

	scenario.SaveSchedule(t)

	require.Equal(t, dailyCount, scenario.CountRows(t, "assignments"))
	require.Equal(t, 1, scenario.CountRows(t, "notifications"))
	require.Equal(t, []string{"schedule.created"}, scenario.ListAuditActions(t, *scenario.Input.ID))
}

func TestCreateScheduleNotifiesAssigneeOnceAboutEarliestAssignment(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "America/New_York")

	scenario.SaveSchedule(t)

	notifications := scenario.ListNotifications(t, scenario.Worker, api.NotificationKindAssignmentNew)
	require.Len(t, notifications, 1)
	require.Equal(t, scenario.ListUpcoming(t)[0].ID, notifications[0].TargetID)
	require.Equal(t, "Site A · Due Mon 11 Jan at 09:00", notifications[0].Body)
}

func TestScheduleForEveryoneNotifiesSiteMembers(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	executive := scenario.CreateMember(t, api.RoleExecutive)
	scenario.Input.Shared, scenario.Input.AssigneeIds = true, []uuid.UUID{}

	scenario.SaveSchedule(t)

	require.Len(t, scenario.ListNotifications(t, scenario.Worker, api.NotificationKindAssignmentNew), 1)
	require.Zero(t, scenario.CountRows(t, "notifications WHERE member_id = $1", executive.ID))
}

func BenchmarkCreateScheduleWith30000AssignmentsAt1500Sites(b *testing.B) {
	scenario := testserver.NewScheduleScenario(b)
	for index := range 1499 {
		site := scenario.CreateSite(b, fmt.Sprintf("Store %d", index), "Europe/London")
		scenario.Input.SiteIds = append(scenario.Input.SiteIds, site.ID)
	}
	scenario.SetMemberSites(b, scenario.Manager.ID, scenario.Input.SiteIds...)
	scenario.SetMemberSites(b, scenario.Worker.ID, scenario.Input.SiteIds[:500]...)
	scenario.Input.AssigneeIds = []uuid.UUID{scenario.Manager.ID, scenario.Worker.ID}

	for b.Loop() {
		scenario.SaveSchedule(b)
	}
}
