package schedules_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/schedules"
)

func reconcileScope(ctx context.Context, scenario *testserver.ScheduleScenario, scope schedules.Scope) error {
	actor := auditlog.Actor{OrgID: scenario.Organisation.ID}
	return auditlog.RunTransaction(ctx, scenario.Pool, actor, scenario.Clock.Now(), func(tx *auditlog.Transaction) error {
		return schedules.Reconcile(ctx, tx, scope)
	})
}

func deactivateMember(t *testing.T, scenario *testserver.ScheduleScenario, memberID uuid.UUID) {
	t.Helper()
	response, err := scenario.CreateMember(t, api.RoleAdmin).DeactivateMemberWithResponse(t.Context(), memberID)
	require.NoError(t, err)
	require.Nil(t, response.ApplicationProblemJSONDefault)
}

func TestArchivingTemplateCancelsUpcomingAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)

	_, err := scenario.Manager.ArchiveTemplateWithResponse(t.Context(), scenario.Version.TemplateID)

	require.NoError(t, err)
	require.Empty(t, scenario.ListUpcoming(t))
}

func TestArchivingTemplateNeedsAccessToEveryScheduledSite(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SaveSchedule(t)
	localManager := scenario.CreateMember(t, api.RoleManager)

	response, err := localManager.ArchiveTemplateWithResponse(t.Context(), scenario.Version.TemplateID)

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}

func TestDeactivatingSiteCancelsOnlyItsAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	siteID := scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SaveSchedule(t)

	_, err := scenario.CreateMember(t, api.RoleAdmin).DeactivateSiteWithResponse(t.Context(), siteID)

	require.NoError(t, err)
	require.Len(t, scenario.ListUpcoming(t), dailyCount)
	require.Zero(t, scenario.CountRows(t, "assignments WHERE cancelled_at IS NULL AND site_id = $1", siteID))
}

func TestDeactivatingMemberCancelsTheirAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)

	deactivateMember(t, scenario, scenario.Worker.ID)

	require.Empty(t, scenario.ListUpcoming(t))
}

func TestChangingZoneMovesUnstartedAssignments(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.Input.EndDate = new(testserver.GetDateAfterStart(1))
	scenario.SaveSchedule(t)
	scenario.StartAssignment(t, scenario.ListUpcoming(t)[0].ID)

	_, err := scenario.CreateMember(t, api.RoleAdmin).UpdateSiteWithResponse(t.Context(), scenario.Site.ID,
		api.SiteInput{Name: "Site A", Code: "A", TimeZone: "America/New_York"})

	require.NoError(t, err)
	require.Equal(t, []string{"11 Jan 09:00", "12 Jan 14:00"}, formatDueTimes(scenario.ListUpcoming(t)))
}

func TestConcurrentReconcilesCreateMissingAssignmentsOnce(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SetMemberSites(t, scenario.Worker.ID, scenario.Site.ID)
	scenario.SaveSchedule(t)
	scenario.SetMemberSites(t, scenario.Worker.ID, scenario.Input.SiteIds...)

	var group errgroup.Group
	for range 8 {
		group.Go(func() error {
			return reconcileScope(t.Context(), scenario, schedules.Scope{MemberIDs: []uuid.UUID{scenario.Worker.ID}})
		})
	}

	require.NoError(t, group.Wait())
	require.Equal(t, 2*dailyCount, scenario.CountRows(t, "assignments"))
}

func TestJoiningSiteDoesNotIssuePastOneOff(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.AddSite(t, "Site B", "Europe/London")
	scenario.SetMemberSites(t, scenario.Worker.ID, scenario.Site.ID)
	scenario.Input.Recurrence = api.RecurrenceOnce
	scenario.SaveSchedule(t)
	scenario.Clock.AdvanceTime(2 * time.Hour)
	scenario.SetMemberSites(t, scenario.Worker.ID, scenario.Input.SiteIds...)

	err := reconcileScope(t.Context(), scenario, schedules.Scope{MemberIDs: []uuid.UUID{scenario.Worker.ID}})

	require.NoError(t, err)
	require.Equal(t, 1, scenario.CountRows(t, "assignments"))
}

func TestManualChangesSurviveReconciling(t *testing.T) {
	t.Parallel()
	for name, reconcile := range map[string]func(*testing.T, *testserver.ScheduleScenario, uuid.UUID){
		"generation job": func(t *testing.T, scenario *testserver.ScheduleScenario, _ uuid.UUID) {
			scenario.RunAllJobs(t)
		},
		"pause and resume": func(t *testing.T, scenario *testserver.ScheduleScenario, scheduleID uuid.UUID) {
			scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusPaused)
			scenario.SetScheduleStatus(t, scheduleID, api.ScheduleStatusActive)
		},
		"new due time": func(t *testing.T, scenario *testserver.ScheduleScenario, scheduleID uuid.UUID) {
			scenario.Input.DueTimes = []string{"10:00"}
			scenario.UpdateSchedule(t, scheduleID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			scenario := testserver.NewScheduleScenario(t)
			scenario.Input.EndDate = new(testserver.GetDateAfterStart(1))
			scheduleID := scenario.SaveSchedule(t)
			issued := scenario.ListUpcoming(t)
			scenario.CancelAssignment(t, issued[0].ID)
			scenario.ReassignAssignment(t, issued[1].ID, scenario.Manager.ID)

			reconcile(t, scenario, scheduleID)

			upcoming := scenario.ListUpcoming(t)
			require.Len(t, upcoming, 1)
			require.Equal(t, &scenario.Manager.ID, upcoming[0].AssigneeID)
		})
	}
}

func TestReassignmentSurvivesDeactivationOfOriginalAssignee(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scenario.SaveSchedule(t)
	replacementID := scenario.ReassignAssignment(t, scenario.ListUpcoming(t)[0].ID, scenario.Manager.ID)

	deactivateMember(t, scenario, scenario.Worker.ID)

	upcoming := scenario.ListUpcoming(t)
	require.Len(t, upcoming, 1)
	require.Equal(t, replacementID, upcoming[0].ID)
}

func TestReassignmentRevertsWhenNewAssigneeIsDeactivated(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	colleague := scenario.CreateMember(t, api.RoleWorker)
	scenario.SaveSchedule(t)
	scenario.ReassignAssignment(t, scenario.ListUpcoming(t)[0].ID, colleague.ID)

	deactivateMember(t, scenario, colleague.ID)

	upcoming := scenario.ListUpcoming(t)
	require.Len(t, upcoming, dailyCount)
	require.Equal(t, &scenario.Worker.ID, upcoming[0].AssigneeID)
}

func TestNewAssigneeGetsNoSecondAssignmentForReassignedOccurrence(t *testing.T) {
	t.Parallel()
	scenario := testserver.NewScheduleScenario(t)
	scheduleID := scenario.SaveSchedule(t)
	scenario.ReassignAssignment(t, scenario.ListUpcoming(t)[0].ID, scenario.Manager.ID)

	scenario.Input.AssigneeIds = []uuid.UUID{scenario.Manager.ID}
	scenario.UpdateSchedule(t, scheduleID)

	require.Len(t, scenario.ListUpcoming(t), dailyCount)
}
