package schedules_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

func fetchPreview(t *testing.T, scenario *testserver.ScheduleScenario) api.SchedulePreview {
	t.Helper()
	response, err := scenario.Manager.PreviewScheduleWithResponse(t.Context(), scenario.Input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func TestPreviewListsDueTimesBeyondHorizon(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.Recurrence, scenario.Input.MonthDay = api.RecurrenceMonthly, new(31)

	preview := fetchPreview(t, scenario)

	dates := database.MapRows(preview.NextDueTimes, func(dueAt time.Time) string { return dueAt.Format("2 Jan") })
	require.Equal(t, []string{"31 Jan", "28 Feb", "31 Mar", "30 Apr", "31 May"}, dates)
}

func TestPreviewCountsAssignmentsWithoutSaving(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)

	preview := fetchPreview(t, scenario)

	require.Equal(t, dailyCount, preview.AssignmentCount)
	require.Zero(t, scenario.CountRows(t, "schedules"))
}

func TestPreviewNamesSitesWithoutAssignee(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SetMemberSites(t, scenario.Worker.ID, scenario.Site.ID)

	preview := fetchPreview(t, scenario)

	require.Len(t, preview.SitesWithoutAssignee, 1)
	require.Equal(t, "Site B", preview.SitesWithoutAssignee[0].Name)
}

func TestPreviewWarnsWhenOneOffIsOverdueAtAnySite(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.Recurrence = api.RecurrenceOnce
	require.False(t, fetchPreview(t, scenario).AlreadyOverdue)

	scenario.AddSite(t, "Site B", "Asia/Tokyo")

	require.True(t, fetchPreview(t, scenario).AlreadyOverdue)
}
