package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/fake"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/notifications"
)

func TestNotificationIsKeptForNinetyDays(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	countAfterCleanup := func(dayCount int) int {
		clock := fake.NewFrozenClock(testserver.StartTime.AddDate(0, 0, dayCount))
		require.NoError(t, notifications.NewCleanupJob(scenario.Pool, clock).Run(t.Context()))
		return scenario.CountRows(t, "notifications")
	}

	require.Equal(t, 1, countAfterCleanup(90))
	require.Equal(t, 0, countAfterCleanup(91))
}
