package assignments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/database"
)

func TestGetStatusFollowsPrecedence(t *testing.T) {
	t.Parallel()
	now := testserver.StartTime
	past := now.Add(-time.Minute)
	for expected, assignment := range map[api.AssignmentStatus]database.Assignment{
		api.AssignmentStatusCompleted:  {DueAt: past, StartedAt: &past, CancelledAt: &past, CompletedAt: &past},
		api.AssignmentStatusCancelled:  {DueAt: past, StartedAt: &past, CancelledAt: &past},
		api.AssignmentStatusOverdue:    {DueAt: past, StartedAt: &past},
		api.AssignmentStatusInProgress: {DueAt: now, StartedAt: &past},
		api.AssignmentStatusNotStarted: {DueAt: now},
	} {
		require.Equal(t, expected, assignments.GetStatus(assignment, now))
	}
}
