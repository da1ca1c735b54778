package issues_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func listStatusHistory(detail api.IssueDetail) []api.IssueStatus {
	var statuses []api.IssueStatus
	for _, item := range detail.Activity {
		if item.Kind == api.IssueActivityKindStatusChanged {
			statuses = append(statuses, *item.Status)
		}
	}
	return statuses
}

func TestOwnerStartsIssueWithoutComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)

	applyItem(t, f.worker, f.buildStatusItem(issueID, api.IssueStatusInProgress, ""))

	require.Equal(t, api.IssueStatusInProgress, f.getDetail(t, issueID).Issue.Status)
}

func TestResolvingOpenIssueLogsBothMoves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)

	applyItem(t, f.worker, f.buildStatusItem(issueID, api.IssueStatusResolved, "Chain removed"))

	require.Equal(t, []api.IssueStatus{api.IssueStatusInProgress, api.IssueStatusResolved},
		listStatusHistory(f.getDetail(t, issueID)))
}

func TestResolvingStoresItsCommentAndPhotos(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	item := f.buildStatusItem(issueID, api.IssueStatusResolved, "Chain removed")
	item.StatusChange.Photos = []api.PhotoInput{f.buildPhoto()}

	applyItem(t, f.worker, item)

	comment := f.getDetail(t, issueID).Comments[0]
	require.Equal(t, "Chain removed", comment.Text)
	require.Len(t, comment.Photos, 1)
}

func TestManagerVerifiesOrReopensResolvedIssue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, target := range []api.IssueStatus{api.IssueStatusVerified, api.IssueStatusOpen} {
		issueID := f.createOwnedIssue(t)

		f.setStatus(t, issueID, api.IssueStatusResolved, target)

		require.Equal(t, target, f.getDetail(t, issueID).Issue.Status)
	}
}

func TestInvalidStatusChangeIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherWorker, otherSiteManager := f.CreateMember(t, api.RoleWorker), f.withNewSite(t).manager
	for _, testCase := range []struct {
		name            string
		member          *testserver.Member
		current, target api.IssueStatus
		comment         string
		expectedCode    string
	}{
		{"resolving without a comment", f.manager, "in_progress", "resolved", " \n", "comment_required"},
		{"reopening without a comment", f.manager, "resolved", "open", "", "comment_required"},
		{"verifying an unresolved issue", f.manager, "in_progress", "verified", "", "issue_not_resolved"},
		{"owner verifies", f.worker, "resolved", "verified", "", "role_forbidden"},
		{"owner reopens", f.worker, "resolved", "open", "Not fixed", "role_forbidden"},
		{"non-owner resolves", otherWorker, "in_progress", "resolved", "Fixed", "issue_owner_required"},
		{"another site's manager resolves", otherSiteManager, "in_progress", "resolved", "Fixed", "site_forbidden"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			issueID := f.createOwnedIssue(t)
			f.setStatus(t, issueID, testCase.current)

			results := testCase.member.SendItems(t, f.buildStatusItem(issueID, testCase.target, testCase.comment))

			testserver.RequireRejected(t, results[0], testCase.expectedCode)
			require.Equal(t, testCase.current, f.getDetail(t, issueID).Issue.Status)
		})
	}
}

func TestOfflineResolutionKeepsItsCommentWhateverHappenedSince(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, testCase := range []struct {
		name           string
		changeIssue    func(issueID uuid.UUID)
		expectedStatus api.IssueStatus
	}{
		{"started", func(id uuid.UUID) { f.setStatus(t, id, "in_progress") }, "resolved"},
		{"resolved", func(id uuid.UUID) { f.setStatus(t, id, "resolved") }, "resolved"},
		{"verified", func(id uuid.UUID) { f.setStatus(t, id, "resolved", "verified") }, "verified"},
		{"reopened", func(id uuid.UUID) { f.setStatus(t, id, "resolved", "open") }, "open"},
		{"reassigned", func(id uuid.UUID) { f.updateIssue(t, id, api.IssueUpdate{OwnerID: &f.manager.ID}) }, "open"},
	} {
		issueID := f.createOwnedIssue(t)
		offlineItem := f.buildStatusItem(issueID, api.IssueStatusResolved, "Chain removed")
		f.Clock.AdvanceTime(time.Minute)
		testCase.changeIssue(issueID)

		applyItem(t, f.worker, offlineItem)

		detail := f.getDetail(t, issueID)
		require.Equal(t, testCase.expectedStatus, detail.Issue.Status, testCase.name)
		require.Equal(t, "Chain removed", detail.Comments[0].Text, testCase.name)
	}
}

func TestVerificationOfReopenedIssueKeepsOnlyItsComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.setStatus(t, issueID, api.IssueStatusResolved, api.IssueStatusOpen)
	f.Clock.AdvanceTime(time.Minute)

	applyItem(t, f.manager, f.buildStatusItem(issueID, api.IssueStatusVerified, "Looks good"))

	detail := f.getDetail(t, issueID)
	require.Equal(t, api.IssueStatusOpen, detail.Issue.Status)
	require.Equal(t, "Looks good", detail.Comments[2].Text)
}

func TestReplayedReopeningDoesNotUndoLaterResolution(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.setStatus(t, issueID, api.IssueStatusResolved)
	reopening := f.buildStatusItem(issueID, api.IssueStatusOpen, "Not fixed")
	applyItem(t, f.manager, reopening)
	f.setStatus(t, issueID, api.IssueStatusResolved)

	applyItem(t, f.manager, reopening)

	require.Equal(t, api.IssueStatusResolved, f.getDetail(t, issueID).Issue.Status)
}

func TestOfflineReopeningIsAppliedAfterFormerOwnersResolution(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.updateIssue(t, issueID, api.IssueUpdate{OwnerID: &f.manager.ID})
	f.setStatus(t, issueID, api.IssueStatusResolved)
	reopening := f.buildLaterStatusItem(issueID, api.IssueStatusOpen)
	applyItem(t, f.worker, f.buildLaterStatusItem(issueID, api.IssueStatusResolved))

	applyItem(t, f.manager, reopening)

	require.Equal(t, api.IssueStatusOpen, f.getDetail(t, issueID).Issue.Status)
}

func TestOfflineVerificationDoesNotVerifyLaterResolution(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.setStatus(t, issueID, api.IssueStatusResolved)
	applyItem(t, f.manager, f.buildLaterStatusItem(issueID, api.IssueStatusOpen))
	verification := f.buildLaterStatusItem(issueID, api.IssueStatusVerified)
	applyItem(t, f.worker, f.buildLaterStatusItem(issueID, api.IssueStatusResolved))

	applyItem(t, f.manager, verification)

	require.Equal(t, api.IssueStatusResolved, f.getDetail(t, issueID).Issue.Status)
}

func TestOfflineReopeningIsAppliedAfterStartWithComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.setStatus(t, issueID, api.IssueStatusResolved)
	reopening := f.buildLaterStatusItem(issueID, api.IssueStatusOpen)
	applyItem(t, f.worker, f.buildLaterStatusItem(issueID, api.IssueStatusInProgress))

	applyItem(t, f.manager, reopening)

	require.Equal(t, api.IssueStatusOpen, f.getDetail(t, issueID).Issue.Status)
}

func TestResolutionMadeBeforeLeavingSiteIsApplied(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	offlineItem := f.buildStatusItem(issueID, api.IssueStatusResolved, "Chain removed")
	f.Clock.AdvanceTime(time.Minute)
	f.SetMemberSites(t, f.worker.ID)

	applyItem(t, f.worker, offlineItem)

	require.Equal(t, api.IssueStatusResolved, f.getDetail(t, issueID).Issue.Status)
}

func TestResolutionMadeAfterLeavingSiteKeepsOnlyItsComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	f.SetMemberSites(t, f.worker.ID)
	f.Clock.AdvanceTime(time.Minute)

	applyItem(t, f.worker, f.buildStatusItem(issueID, api.IssueStatusResolved, "Chain removed"))

	detail := f.getDetail(t, issueID)
	require.Equal(t, api.IssueStatusOpen, detail.Issue.Status)
	require.Len(t, detail.Comments, 1)
}
