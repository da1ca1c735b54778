package schedules_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestGenerationJobCatchesUpOnceAfterDowntime(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	scenario.Clock.AdvanceTime(5 * 24 * time.Hour)

	scenario.RunAllJobs(t)
	scenario.RunAllJobs(t)

	require.Len(t, scenario.ListUpcoming(t), dailyCount)
	require.Equal(t, dailyCount+5, scenario.CountRows(t, "assignments"))
}

func TestGenerationJobSendsNoNewAssignmentNotification(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	scenario.Clock.AdvanceTime(24 * time.Hour)

	scenario.RunAllJobs(t)

	require.Len(t, scenario.ListNotifications(t, scenario.Worker, api.NotificationKindAssignmentNew), 1)
}

func TestNewVersionAppliesOnlyToAssignmentsGeneratedLater(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	versionID := scenario.PublishNextVersion(t)
	scenario.Clock.AdvanceTime(24 * time.Hour)

	scenario.RunAllJobs(t)

	upcoming := scenario.ListUpcoming(t)
	require.Equal(t, scenario.Version.ID, upcoming[dailyCount-2].TemplateVersionID)
	require.Equal(t, versionID, upcoming[dailyCount-1].TemplateVersionID)
}

func TestGenerationJobIssuesRepeatedLocalTimeOnce(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	siteID := scenario.AddSite(t, "Site B", "Europe/Berlin")
	scenario.Input.DueTimes = []string{"02:30"}
	scenario.SaveSchedule(t)
	scenario.Clock.SetTime(time.Date(2027, time.October, 31, 0, 5, 0, 0, time.UTC))
	scenario.RunAllJobs(t)
	scenario.Clock.AdvanceTime(time.Hour)

	scenario.RunAllJobs(t)

	require.Equal(t, 1, scenario.CountRows(t, "assignments WHERE site_id = $1 AND due_date = '2027-10-31'", siteID))
}
