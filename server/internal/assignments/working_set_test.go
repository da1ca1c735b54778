package assignments_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

const day = 24 * time.Hour

func pullAssignmentIDs(t *testing.T, member *testserver.Member) []uuid.UUID {
	t.Helper()
	return database.MapRows(*member.PullSince(t, "").Assignments, func(assignment api.Assignment) uuid.UUID {
		return assignment.ID
	})
}

func TestWorkingSetListsOverdueCompletedAndUpcomingByDueTime(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	upcomingID := scenario.AssignWorker(t, 14*day)
	overdueID := scenario.AssignWorker(t, -100*day)
	completedID := scenario.AssignWorker(t, -30*day)
	scenario.CompleteAssignment(t, completedID)

	require.Equal(t, []uuid.UUID{overdueID, completedID, upcomingID}, pullAssignmentIDs(t, scenario.Worker))
}

func TestWorkingSetOmitsAssignment(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.CreateSite(t, "Site B", "Europe/London")
	for name, change := range map[string]string{
		"that is cancelled":          "cancelled_at = due_at",
		"whose window has closed":    "closes_at = due_at",
		"completed over a week ago":  "completed_at = due_at - interval '9 days'",
		"due beyond 14 days":         "due_at = due_at + interval '16 days'",
		"of another member":          "assignee_id = (SELECT id FROM members WHERE role = 'manager')",
		"at a site the member lacks": "site_id = (SELECT id FROM sites WHERE name = 'Site B')",
	} {
		t.Run(name, func(t *testing.T) {
			assignmentID := scenario.AssignWorker(t, -time.Hour)

			scenario.ExecuteSQL(t, "UPDATE assignments SET "+change+" WHERE id = $1", assignmentID)

			require.NotContains(t, pullAssignmentIDs(t, scenario.Worker), assignmentID)
		})
	}
}

func TestWorkingSetKeepsNewest200Overdue(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	var overdueIDs []uuid.UUID
	for hourCount := 201; hourCount > 0; hourCount-- {
		overdueIDs = append(overdueIDs, scenario.AssignWorker(t, -time.Duration(hourCount)*time.Hour))
	}

	require.Equal(t, overdueIDs[1:], pullAssignmentIDs(t, scenario.Worker))
}

func TestSharedAssignmentReachesOnlyNamedMembers(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	admin := scenario.CreateMember(t, api.RoleAdmin)
	scenario.SetMemberSites(t, admin.ID)
	scenario.Input.Shared, scenario.Input.AssigneeIds = true, []uuid.UUID{scenario.Worker.ID, admin.ID}

	scenario.SaveSchedule(t)

	require.Len(t, pullAssignmentIDs(t, scenario.Worker), testserver.DailyAssignmentCount)
	require.Len(t, pullAssignmentIDs(t, admin), testserver.DailyAssignmentCount)
	require.Empty(t, pullAssignmentIDs(t, scenario.Manager))
}

func TestAssignmentForEveryoneReachesMemberWhoJoinsLater(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.Shared, scenario.Input.AssigneeIds = true, []uuid.UUID{}
	scenario.SaveSchedule(t)

	colleague := scenario.CreateMember(t, api.RoleWorker)

	require.Len(t, pullAssignmentIDs(t, colleague), testserver.DailyAssignmentCount)
}
