package issues_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// After a restored backup, the phones send their status changes again in any order.

func TestResolutionThatArrivesAfterItsReopeningLeavesIssueOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	resolution := f.buildLaterStatusItem(issueID, api.IssueStatusResolved)
	applyItem(t, f.manager, f.buildLaterStatusItem(issueID, api.IssueStatusOpen))

	applyItem(t, f.worker, resolution)

	require.Equal(t, api.IssueStatusOpen, f.getDetail(t, issueID).Issue.Status)
}

func TestReopeningThatArrivesAfterLaterResolutionKeepsOnlyItsComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	applyItem(t, f.worker, f.buildLaterStatusItem(issueID, api.IssueStatusResolved))
	reopening := f.buildLaterStatusItem(issueID, api.IssueStatusOpen)
	applyItem(t, f.worker, f.buildLaterStatusItem(issueID, api.IssueStatusResolved))

	applyItem(t, f.manager, reopening)

	detail := f.getDetail(t, issueID)
	require.Equal(t, api.IssueStatusResolved, detail.Issue.Status)
	require.Len(t, detail.Comments, 3)
}

func TestReopeningDoesNotUndoLaterResolutionOfRepeats(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.submitFailure(t, f.publishPassFailStep(t))
	reopening := f.buildLaterStatusItem(issueID, api.IssueStatusOpen)
	f.Clock.AdvanceTime(time.Minute)
	require.Nil(t, resolveRepeats(t, f.manager, issueID))

	applyItem(t, f.manager, reopening)

	require.Equal(t, api.IssueStatusResolved, f.getDetail(t, issueID).Issue.Status)
}

func TestRecreatedNonConformityKeepsItsID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.buildRun(f.publishPassFailStep(t), "fail", "Seal is torn")
	f.worker.PushRun(t, run)
	expectedID := f.getRunIssue(t, run.ID).Issue.ID
	f.ExecuteSQL(t, "DELETE FROM issues WHERE id = $1", expectedID)

	f.editAnswer(t, run, "fail", "Seal is still torn")

	require.Equal(t, expectedID, f.getRunIssue(t, run.ID).Issue.ID)
}

func TestReportedIssueCannotTakeIDOfFutureNonConformity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.buildIssueItem(api.SeverityLow)
	item.Issue.ID = uuid.MustParse("01990000-0000-8000-8000-000000000000")

	testserver.RequireRejected(t, f.worker.SendItems(t, item)[0], "id_conflict")
}
