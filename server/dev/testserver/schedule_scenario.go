package testserver

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/ids"
)

// DailyAssignmentCount is what BuildScheduleInput generates per assignee: today and 14 more days.
const DailyAssignmentCount = 15

// ScheduleScenario is a server whose site has a manager, a worker and a published two-step template.
type ScheduleScenario struct {
	*Server
	Manager *Member
	Worker  *Member
	Version api.TemplateVersion
	// Input is an unsaved daily schedule of the template for Worker.
	Input api.ScheduleInput
}

// NewScheduleScenario starts a server with a ScheduleScenario.
func NewScheduleScenario(t testing.TB) *ScheduleScenario {
	t.Helper()
	server := New(t)
	manager, worker := server.CreateMember(t, api.RoleManager), server.CreateMember(t, api.RoleWorker)
	content := BuildContent(BuildStep(api.StepTypePassfail), BuildStep(api.StepTypePassfail))
	content.PassMarkTenths = new(800)
	version := server.CreateTemplateVersion(t, manager, content)
	return &ScheduleScenario{
		Server: server, Manager: manager, Worker: worker, Version: version,
		Input: BuildScheduleInput(version.TemplateID, server.Site.ID, worker.ID),
	}
}

// GetDateAfterStart returns the date dayCount days after StartTime.
func GetDateAfterStart(dayCount int) types.Date {
	return types.Date{Time: StartTime.Truncate(24*time.Hour).AddDate(0, 0, dayCount)}
}

// SaveSchedule creates Input as Manager and returns the schedule's ID.
func (s *ScheduleScenario) SaveSchedule(t testing.TB) uuid.UUID {
	t.Helper()
	return s.Manager.CreateTestSchedule(t, s.Input)
}

// UpdateSchedule replaces a schedule's current revision with Input as Manager.
func (s *ScheduleScenario) UpdateSchedule(t testing.TB, scheduleID uuid.UUID) {
	t.Helper()
	stored, err := s.Queries.GetSchedule(t.Context(), scheduleID)
	require.NoError(t, err)
	params := &api.UpdateScheduleParams{Revision: stored.Revision}
	response, err := s.Manager.UpdateScheduleWithResponse(t.Context(), scheduleID, params, s.Input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
}

// SetScheduleStatus pauses, resumes or ends a schedule as Manager.
func (s *ScheduleScenario) SetScheduleStatus(t testing.TB, scheduleID uuid.UUID, status api.ScheduleStatus) {
	t.Helper()
	input := api.ScheduleStatusInput{Status: status}
	response, err := s.Manager.SetScheduleStatusWithResponse(t.Context(), scheduleID, input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
}

// AddSite creates a site and adds it to Input, Manager and Worker.
func (s *ScheduleScenario) AddSite(t testing.TB, name, timeZone string) uuid.UUID {
	t.Helper()
	site := s.CreateSite(t, name, timeZone)
	s.Input.SiteIds = append(s.Input.SiteIds, site.ID)
	s.SetMemberSites(t, s.Manager.ID, s.Input.SiteIds...)
	s.SetMemberSites(t, s.Worker.ID, s.Input.SiteIds...)
	return site.ID
}

// PublishNextVersion stores a copy of Version as the template's version 2 and returns its ID.
func (s *ScheduleScenario) PublishNextVersion(t testing.TB) uuid.UUID {
	t.Helper()
	versionID := ids.New()
	s.ExecuteSQL(t, `
		WITH version AS (
			INSERT INTO template_versions (id, version, template_id, org_id, updated_by, updated_at,
				published_at, name, category, step_count, content)
			SELECT $1, 2, template_id, org_id, updated_by, updated_at, published_at, name, category, step_count, content
			FROM template_versions WHERE id = $2
		)
		UPDATE templates SET published_version_id = $1 WHERE published_version_id = $2`, versionID, s.Version.ID)
	return versionID
}

// ListUpcoming returns the upcoming assignments at Manager's sites, soonest first.
func (s *ScheduleScenario) ListUpcoming(t testing.TB) []api.Assignment {
	t.Helper()
	params := &api.ListUpcomingAssignmentsParams{Limit: new(200)}
	response, err := s.Manager.ListUpcomingAssignmentsWithResponse(t.Context(), params)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	var assignments []api.Assignment
	for _, item := range response.JSON200.Items {
		assignments = append(assignments, item.Assignment)
	}
	return assignments
}

// FetchAssignment returns an assignment as Manager.
func (s *ScheduleScenario) FetchAssignment(t testing.TB, assignmentID uuid.UUID) api.AssignmentDetail {
	t.Helper()
	response, err := s.Manager.GetAssignmentWithResponse(t.Context(), assignmentID)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

// CancelAssignment cancels an assignment as Manager, with the reason "Store closed".
func (s *ScheduleScenario) CancelAssignment(t testing.TB, assignmentID uuid.UUID) {
	t.Helper()
	input := api.CancellationInput{Reason: "Store closed"}
	response, err := s.Manager.CancelAssignmentWithResponse(t.Context(), assignmentID, input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
}

// ReassignAssignment reassigns as Manager and returns the replacement's ID.
func (s *ScheduleScenario) ReassignAssignment(t testing.TB, assignmentID, assigneeID uuid.UUID) uuid.UUID {
	t.Helper()
	input := api.ReassignmentInput{AssigneeID: assigneeID}
	response, err := s.Manager.ReassignAssignmentWithResponse(t.Context(), assignmentID, input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return response.JSON200.Assignment.ID
}

// AssignWorker stores an assignment for Worker that is due at offset from StartTime.
func (s *ScheduleScenario) AssignWorker(t testing.TB, offset time.Duration) uuid.UUID {
	t.Helper()
	return s.CreateAssignment(t, s.Version, s.Site.ID, &s.Worker.ID, StartTime.Add(offset))
}

// StartAssignment answers the first step as Worker.
func (s *ScheduleScenario) StartAssignment(t testing.TB, assignmentID uuid.UUID) {
	t.Helper()
	s.Worker.PushRun(t, WithAssignment(BuildRunInput(s.Version, s.Site.ID, s.Clock.Now(), "pass"), assignmentID))
}

// CompleteAssignment passes both steps and submits as Worker.
func (s *ScheduleScenario) CompleteAssignment(t testing.TB, assignmentID uuid.UUID) {
	t.Helper()
	s.Worker.SubmitRun(t, WithAssignment(BuildRunInput(s.Version, s.Site.ID, s.Clock.Now(), "pass", "pass"), assignmentID))
}

// RunAllJobs runs the server's background jobs once, in order.
func (s *ScheduleScenario) RunAllJobs(t testing.TB) {
	t.Helper()
	for _, job := range httpserver.ListJobs(httpserver.Config{}, s.Dependencies) {
		require.NoError(t, job.Run(t.Context()), job.Name)
	}
}

// ListNotifications returns the member's notifications of one kind.
func (s *ScheduleScenario) ListNotifications(
	t testing.TB, member *Member, kind api.NotificationKind,
) []api.Notification {
	t.Helper()
	var notifications []api.Notification
	for _, notification := range *member.PullSince(t, "").Notifications {
		if notification.Kind == kind {
			notifications = append(notifications, notification)
		}
	}
	return notifications
}
