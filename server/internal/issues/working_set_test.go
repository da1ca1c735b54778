package issues_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

func pullIssueIDs(t *testing.T, member *testserver.Member) []uuid.UUID {
	t.Helper()
	return database.MapRows(*member.PullSince(t, "").Issues, getIssueID)
}

func pullPreviousFailures(t *testing.T, member *testserver.Member) []api.PreviousFailure {
	t.Helper()
	return *member.PullSince(t, "").PreviousFailures
}

func TestPullHoldsUnresolvedIssuesThatMemberOwnsOrReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	unowned, owned := f.reportIssue(t, api.SeverityLow), f.reportIssue(t, api.SeverityLow)
	f.updateIssue(t, owned, api.IssueUpdate{OwnerID: &f.manager.ID})
	f.setStatus(t, f.createOwnedIssue(t), api.IssueStatusResolved)

	require.Equal(t, []uuid.UUID{owned}, pullIssueIDs(t, f.manager))
	require.Equal(t, []uuid.UUID{owned, unowned}, pullIssueIDs(t, f.worker))
}

func TestCommentMarksPulledIssueAsUpdated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.Clock.AdvanceTime(time.Minute)

	applyItem(t, f.manager, f.buildCommentItem(issueID, "The key is in the office"))

	issues := *f.worker.PullSince(t, "").Issues
	require.WithinDuration(t, f.Clock.Now(), issues[0].UpdatedAt, 0)
}

func TestPullOmitsIssuesOfFormerSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOwnedIssue(t)

	f.SetMemberSites(t, f.worker.ID)

	require.Empty(t, pullIssueIDs(t, f.worker))
}

func TestReportedIssuesDoNotDisplaceOwnedOneFromPull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	owned := f.createOwnedIssue(t)
	for range 101 {
		f.reportIssue(t, api.SeverityLow)
	}

	issueIDs := pullIssueIDs(t, f.worker)

	require.Len(t, issueIDs, 101)
	require.Contains(t, issueIDs, owned)
}

func TestPreviousFailureNamesItsOpenIssue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issue := f.getDetail(t, f.submitFailure(t, f.publishPassFailStep(t))).Issue

	failures := pullPreviousFailures(t, f.CreateMember(t, api.RoleAuditor))

	require.Equal(t, []api.PreviousFailure{{
		SiteID: f.Site.ID, StepID: issue.Source.StepID, RunID: issue.Source.RunID, FailedAt: issue.CreatedAt,
		OpenIssueID: &issue.ID,
	}}, failures)
}

func TestPreviousFailureRemainsWhenItsIssueIsResolved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setStatus(t, f.submitFailure(t, f.publishPassFailStep(t)), api.IssueStatusResolved)

	require.Nil(t, pullPreviousFailures(t, f.worker)[0].OpenIssueID)
}

func TestPreviousFailureEndsOnlyWhenPassingRunIsCompleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	version := f.publishPassFailStep(t)
	f.submitFailure(t, version)
	passingRun := f.buildRun(version, "pass", "")
	f.worker.PushRun(t, passingRun)
	require.Len(t, pullPreviousFailures(t, f.worker), 1)

	f.worker.SubmitRun(t, passingRun)

	require.Empty(t, pullPreviousFailures(t, f.worker))
}

func TestPreviousFailuresComeFromEachTemplateRunAtSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitFailure(t, f.publishPassFailStep(t))
	f.worker.SubmitRun(t, f.buildRun(f.publishPassFailStep(t), "pass", ""))
	f.submitFailure(t, f.publishPassFailStep(t))

	require.Len(t, pullPreviousFailures(t, f.worker), 2)
}

func TestPreviousFailureReachesOnlyMembersWithAccessToItsSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSite := f.withNewSite(t)

	f.submitFailure(t, f.publishPassFailStep(t))

	require.Empty(t, pullPreviousFailures(t, otherSite.worker))
	require.Len(t, pullPreviousFailures(t, otherSite.CreateMember(t, api.RoleAdmin)), 1)
}
