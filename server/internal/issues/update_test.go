package issues_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

var dueDate = types.Date{Time: time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC)}

func TestUpdateKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.updateIssue(t, issueID, api.IssueUpdate{DueDate: &dueDate})

	issue := f.updateIssue(t, issueID, api.IssueUpdate{Severity: new(api.SeverityHigh)}).Issue

	require.Equal(t, api.SeverityHigh, issue.Severity)
	require.Equal(t, &f.worker.Name, issue.OwnerName)
	require.Equal(t, &dueDate, issue.DueDate)
}

func TestUpdateClearsOwnerAndDueDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.updateIssue(t, issueID, api.IssueUpdate{DueDate: &dueDate})

	issue := f.updateIssue(t, issueID, api.IssueUpdate{ClearOwner: true, ClearDueDate: true}).Issue

	require.Nil(t, issue.OwnerID)
	require.Nil(t, issue.DueDate)
}

func TestActivityListsEachChangedField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID, now, manager := f.reportIssue(t, api.SeverityLow), f.Clock.Now(), f.manager.Name
	severity := new(api.SeverityHigh)
	f.updateIssue(t, issueID, api.IssueUpdate{OwnerID: &f.worker.ID, DueDate: &dueDate, Severity: severity})

	detail := f.updateIssue(t, issueID, api.IssueUpdate{ClearOwner: true})

	require.Equal(t, []api.IssueActivity{
		{Kind: "created", ActorName: f.worker.Name, OccurredAt: now},
		{Kind: "owner_changed", ActorName: manager, OccurredAt: now, OwnerName: &f.worker.Name},
		{Kind: "due_date_changed", ActorName: manager, OccurredAt: now, DueDate: &dueDate},
		{Kind: "severity_changed", ActorName: manager, OccurredAt: now, Severity: severity},
		{Kind: "owner_changed", ActorName: manager, OccurredAt: now},
	}, detail.Activity)
}

func TestRepeatedUpdateWritesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)

	f.updateIssue(t, issueID, api.IssueUpdate{OwnerID: &f.worker.ID})

	require.Equal(t, []string{"issue.created", "issue.updated"}, f.ListAuditActions(t, issueID))
	require.Len(t, pullInbox(t, f.worker), 1)
}

func TestAdminCanOwnIssueAtAnySite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.withNewSite(t).CreateMember(t, api.RoleAdmin)

	detail := f.updateIssue(t, f.reportIssue(t, api.SeverityLow), api.IssueUpdate{OwnerID: &admin.ID})

	require.Equal(t, &admin.ID, detail.Issue.OwnerID)
}

func TestUpdateRejectsIneligibleOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, api.SeverityLow)
	deactivated, movedOffSite := f.CreateMember(t, api.RoleWorker), f.CreateMember(t, api.RoleWorker)
	f.ExecuteSQL(t, "UPDATE members SET active = false WHERE id = $1", deactivated.ID)
	f.SetMemberSites(t, movedOffSite.ID)

	for name, ownerID := range map[string]uuid.UUID{
		"executive":            f.CreateMember(t, api.RoleExecutive).ID,
		"deactivated":          deactivated.ID,
		"moved off the site":   movedOffSite.ID,
		"another site":         f.withNewSite(t).manager.ID,
		"another organisation": f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin).ID,
	} {
		t.Run(name, func(t *testing.T) {
			response, err := f.manager.UpdateIssueWithResponse(t.Context(), issueID, api.IssueUpdate{OwnerID: &ownerID})

			require.NoError(t, err)
			testserver.RequireProblem(t, response.ApplicationProblemJSONDefault,
				http.StatusBadRequest, "issue_owner_invalid")
		})
	}
}

func TestIssueNeedsNewOwnerOnceOwnerLeavesSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	require.Nil(t, f.getDetail(t, issueID).Issue.NeedsNewOwner)

	f.SetMemberSites(t, f.worker.ID)

	require.Equal(t, new(true), f.getDetail(t, issueID).Issue.NeedsNewOwner)
}

func TestUpdateNeedsManagerOfIssuesSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)

	for expectedCode, member := range map[string]*testserver.Member{
		"role_forbidden": f.worker, "site_forbidden": f.withNewSite(t).manager,
	} {
		response, err := member.UpdateIssueWithResponse(t.Context(), issueID, api.IssueUpdate{DueDate: &dueDate})

		require.NoError(t, err)
		testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, expectedCode)
		require.Nil(t, f.getDetail(t, issueID).Issue.DueDate)
	}
}

func TestUpdateRejectsVerifiedIssue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, api.SeverityLow)
	f.setStatus(t, issueID, api.IssueStatusResolved, api.IssueStatusVerified)

	response, err := f.manager.UpdateIssueWithResponse(t.Context(), issueID, api.IssueUpdate{DueDate: &dueDate})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "issue_verified")
}
