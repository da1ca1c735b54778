package runs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestOfflineWorkIsAcceptedAndFlagged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, test := range []struct {
		statement    string
		expectedFlag api.RunFlag
	}{
		{"UPDATE assignments SET cancelled_at = created_at, cancel_cause = 'manual'", api.RunFlagAssignmentCancelled},
		{"UPDATE assignments SET cancelled_at = due_at, cancel_cause = 'reassigned'", api.RunFlagAssignmentReassigned},
		{"UPDATE assignments SET closes_at = created_at", api.RunFlagOutsideWindow},
		{"UPDATE assignments SET opens_at = created_at + interval '1 minute'", api.RunFlagOutsideWindow},
		{"UPDATE templates SET archived_at = updated_at", api.RunFlagTemplateArchived},
		{"UPDATE sites SET active = false", api.RunFlagSiteDeactivated},
		{"UPDATE member_sites SET removed_at = '2027-01-11'", api.RunFlagMemberLeftSite},
	} {
		t.Run(string(test.expectedFlag), func(t *testing.T) {
			f := addRunFixture(t, server)
			f.ExecuteSQL(t, test.statement+" WHERE org_id = $1", f.Organisation.ID)

			f.worker.PushRun(t, f.buildSubmission(f.editAnswer(0, "pass")))

			summary := f.CreateMember(t, api.RoleAdmin).FetchRun(t, f.runID).Summary
			require.NotNil(t, summary.CompletedAt)
			require.Equal(t, []api.RunFlag{test.expectedFlag}, summary.Flags)
		})
	}
}

func TestSharedAssignmentThatDoesNotNameMemberIsAcceptedAndFlagged(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	schedule := testserver.BuildScheduleInput(f.version.TemplateID, f.Site.ID, f.other.ID)
	schedule.Shared, schedule.Recurrence, schedule.DueTimes = true, api.RecurrenceOnce, []string{"23:00"}
	f.CreateMember(t, api.RoleManager).CreateTestSchedule(t, schedule)
	assignments := *f.other.PullSince(t, "").Assignments
	f.runID = assignments[len(assignments)-1].ID

	run := f.worker.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	require.Equal(t, []api.RunFlag{api.RunFlagAssignmentReassigned}, run.Summary.Flags)
}

func TestWorkDoneInsideWindowIsNotFlaggedWhenItArrivesLater(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.ExecuteSQL(t, "UPDATE assignments SET opens_at = created_at, closes_at = due_at")
	input := f.buildSubmission(f.editAnswer(0, "pass"))
	f.Clock.AdvanceTime(5 * time.Hour)

	f.worker.PushRun(t, input)

	require.Empty(t, f.fetchRun().Summary.Flags)
}

func TestPushRejectsAssignmentThatHasNotOpened(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.ExecuteSQL(t, "UPDATE assignments SET opens_at = due_at")

	f.requireRejected(f.worker, f.buildInput(f.editAnswer(0, "pass")), "assignment_not_open")
}

func TestUnscheduledRunFollowsRole(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, test := range []struct {
		role           api.Role
		category       api.Category
		expectedStatus api.PushItemResultStatus
	}{
		{api.RoleWorker, api.CategorySop, api.PushItemResultStatusApplied},
		{api.RoleWorker, api.CategorySafety, api.PushItemResultStatusApplied},
		{api.RoleWorker, api.CategoryAudit, api.PushItemResultStatusRejected},
		{api.RoleAuditor, api.CategoryAudit, api.PushItemResultStatusApplied},
		{api.RoleManager, api.CategoryAudit, api.PushItemResultStatusApplied},
		{api.RoleExecutive, api.CategorySop, api.PushItemResultStatusRejected},
	} {
		t.Run(string(test.role)+" "+string(test.category), func(t *testing.T) {
			member, content := server.CreateMember(t, test.role), testserver.BuildContent(buildPassFailSteps(1)...)
			content.Category = test.category
			version := server.CreateTemplateVersion(t, member, content)
			input := testserver.BuildRunInput(version, server.Site.ID, server.Clock.Now(), "pass")

			results := member.SendItems(t, api.PushItem{Run: &input})

			require.Equal(t, test.expectedStatus, results[0].Status)
		})
	}
}

func TestPushRejectsRecordsThatMemberCannotUse(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	foreign, now := addRunFixture(t, f.Server), f.Clock.Now()
	buildUnscheduled := func(f *runFixture) api.RunInput { return testserver.BuildRunInput(f.version, f.Site.ID, now) }
	othersRun, foreignRun := buildUnscheduled(f), buildUnscheduled(foreign)
	f.other.PushRun(t, withPhotos(othersRun, f.buildPhotos(0, 1)))
	foreign.worker.PushRun(t, withPhotos(foreignRun, foreign.buildPhotos(0, 1)))
	othersID := f.CreateAssignment(t, f.version, f.Site.ID, &f.other.ID, now)
	otherSite := f.CreateSite(t, "Site B", "Europe/Berlin")
	otherVersion := f.CreateTemplateVersion(t, f.worker, f.version.Content)

	for name, test := range map[string]struct {
		changeInput  func(*api.RunInput)
		expectedCode string
	}{
		"foreign site":    {func(r *api.RunInput) { r.SiteID = foreign.Site.ID }, "organisation_forbidden"},
		"foreign run":     {func(r *api.RunInput) { r.ID = foreignRun.ID }, "organisation_forbidden"},
		"other site":      {func(r *api.RunInput) { r.SiteID = otherSite.ID }, "site_forbidden"},
		"other's run":     {func(r *api.RunInput) { r.ID = othersRun.ID }, "run_forbidden"},
		"unknown site":    {func(r *api.RunInput) { r.SiteID = ids.New() }, "not_found"},
		"unknown version": {func(r *api.RunInput) { r.TemplateVersionID = ids.New() }, "not_found"},
		"assignment's ID": {func(r *api.RunInput) { r.ID = f.runID }, "run_mismatch"},
		"foreign version": {
			func(r *api.RunInput) { r.TemplateVersionID = foreign.version.ID }, "organisation_forbidden",
		},
		"foreign assignment": {
			func(r *api.RunInput) { r.ID, r.AssignmentID = foreign.runID, &foreign.runID }, "organisation_forbidden",
		},
		"other's assignment": {func(r *api.RunInput) { r.ID, r.AssignmentID = othersID, &othersID }, "run_forbidden"},
		"unknown assignment": {func(r *api.RunInput) { r.AssignmentID = &r.ID }, "run_mismatch"},
		"version that was not assigned": {
			func(r *api.RunInput) { r.ID, r.AssignmentID, r.TemplateVersionID = f.runID, &f.runID, otherVersion.ID },
			"run_mismatch",
		},
	} {
		t.Run(name, func(t *testing.T) {
			input := testserver.BuildRunInput(f.version, f.Site.ID, now, "pass")
			test.changeInput(&input)

			results := f.worker.SendItems(t, api.PushItem{Run: &input})

			testserver.RequireRejected(t, results[0], test.expectedCode)
		})
	}
}

func TestGetRunRefusesMemberOutsideItsSite(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.PushRun(t, f.buildInput(f.editAnswer(0, "pass")))

	for expectedCode, member := range map[string]*testserver.Member{
		"site_forbidden":         f.CreateMember(t, api.RoleManager, f.CreateSite(t, "Site B", "Europe/Berlin").ID),
		"organisation_forbidden": f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin),
	} {
		response, err := member.GetRunWithResponse(t.Context(), f.runID)

		require.NoError(t, err)
		testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, expectedCode)
	}
}
