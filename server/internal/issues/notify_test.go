package issues_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/notifications"
)

func listTargetIDs(pushes []notifications.Push) []uuid.UUID {
	return database.MapRows(pushes, func(push notifications.Push) uuid.UUID { return push.TargetID })
}

func TestReportedIssueReachesOnlyItsSitesManagers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSiteManager, admin := f.withNewSite(t).manager, f.CreateMember(t, api.RoleAdmin)

	issueID := f.reportIssue(t, api.SeverityLow)

	notification := pullInbox(t, f.manager)[0]
	require.Equal(t, "New issue at Site A", notification.Title)
	require.Equal(t, issueID, notification.TargetID)
	require.Empty(t, pullInbox(t, otherSiteManager))
	require.Empty(t, pullInbox(t, admin))
}

func TestIssueAtSiteWithoutManagerReachesAdmins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateMember(t, api.RoleAdmin)
	f.SetMemberSites(t, f.manager.ID)

	f.reportIssue(t, api.SeverityLow)

	require.Len(t, pullInbox(t, admin), 1)
}

func TestOnlyHighAndCriticalReportedIssuesArePushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reportIssue(t, api.SeverityLow)
	f.reportIssue(t, api.SeverityMedium)
	expectedIDs := []uuid.UUID{f.reportIssue(t, api.SeverityHigh), f.reportIssue(t, api.SeverityCritical)}

	require.ElementsMatch(t, expectedIDs, listTargetIDs(f.deliverPushes(t, f.manager)))
}

func TestHighSeverityFailureIsPushedBeforeSubmit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	step := testserver.BuildStep(api.StepTypePassfail)
	step.FailureSeverity = new(api.SeverityHigh)
	run := f.buildRun(f.publishStep(t, step), "fail", "Exit is chained")

	f.worker.PushRun(t, run)

	require.Equal(t, []uuid.UUID{f.getRunIssue(t, run.ID).Issue.ID}, listTargetIDs(f.deliverPushes(t, f.manager)))
}

func TestMediumSeverityFailureNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.submitFailure(t, f.publishPassFailStep(t))

	require.Zero(t, f.CountRows(t, "notifications"))
}

func TestNewOwnerIsPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	issueID := f.createOwnedIssue(t)

	pushes := f.deliverPushes(t, f.worker)
	require.Equal(t, []uuid.UUID{issueID}, listTargetIDs(pushes))
	require.Equal(t, "Test manager assigned you an issue", pushes[0].Title)
}

func TestOwnerRemovedBeforeDeliveryIsNotPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.updateIssue(t, f.createOwnedIssue(t), api.IssueUpdate{ClearOwner: true})

	require.Empty(t, f.deliverPushes(t, f.worker))
}

func TestFormerOwnerIsNotifiedWhenIssueReturns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.updateIssue(t, issueID, api.IssueUpdate{ClearOwner: true})

	f.updateIssue(t, issueID, api.IssueUpdate{OwnerID: &f.worker.ID})

	require.Len(t, pullInbox(t, f.worker), 2)
}

func TestManagerWhoTakesIssueIsNotNotified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.updateIssue(t, f.reportIssue(t, api.SeverityLow), api.IssueUpdate{OwnerID: &f.manager.ID})

	require.Zero(t, f.CountRows(t, "notifications WHERE kind = 'issue_assigned'"))
}

func TestOwnerIsNotifiedOfReopening(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)

	f.setStatus(t, issueID, api.IssueStatusResolved, api.IssueStatusOpen)

	require.Equal(t, "Test manager reopened your issue", pullInbox(t, f.worker)[0].Title)
}

func TestOwnerWhoLeftSiteIsNotNotifiedOfReopening(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.SetMemberSites(t, f.worker.ID)

	f.setStatus(t, issueID, api.IssueStatusResolved, api.IssueStatusOpen)

	require.Zero(t, f.CountRows(t, "notifications WHERE title LIKE '%reopened%'"))
}
