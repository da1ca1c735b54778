package issues_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestReportedIssueIsStoredOpenWithItsPhotos(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.buildIssueItem(api.SeverityHigh)
	item.Issue.Photos = []api.PhotoInput{f.buildPhoto(), f.buildPhoto()}

	applyItem(t, f.worker, item)

	detail := f.getDetail(t, item.Issue.ID)
	require.Equal(t, api.Issue{
		ID: item.Issue.ID, SiteID: f.Site.ID, SiteName: "Site A", SiteTimeZone: "Europe/London",
		Title: "Fire exit is chained", Description: "Rear door", Severity: api.SeverityHigh,
		Status: api.IssueStatusOpen, ReportedBy: f.worker.ID, ReporterName: "Test worker",
		CreatedAt: testserver.StartTime, UpdatedAt: testserver.StartTime,
	}, detail.Issue)
	require.Len(t, detail.Photos, 2)
}

func TestEightIdenticalPushesAreStoredOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.buildIssueItem(api.SeverityCritical)
	report.Issue.Photos = []api.PhotoInput{f.buildPhoto()}
	batch := testserver.BuildPushBatch(t, f.Clock.Now(), report, f.buildCommentItem(report.Issue.ID, "On my way"),
		f.buildStatusItem(report.Issue.ID, api.IssueStatusResolved, "Chain removed"))

	resultsByRequest := make([][]api.PushItemResult, 8)
	var requests errgroup.Group
	for index := range resultsByRequest {
		requests.Go(func() error {
			response, err := f.manager.PushItemsWithResponse(t.Context(), batch)
			if err == nil && response.JSON200 != nil {
				resultsByRequest[index] = response.JSON200.Results
			}
			return err
		})
	}
	require.NoError(t, requests.Wait())

	for _, results := range resultsByRequest {
		require.Len(t, results, 3)
		testserver.RequireApplied(t, results...)
	}
	require.Equal(t, []string{
		"issue.created", "photo.created", "comment.created", "comment.created", "issue.updated", "issue.updated",
	}, f.ListAuditActions(t, report.Issue.ID))
	require.Len(t, pullInbox(t, f.manager), 1)
}

func TestIssueAndCommentAreRejectedWithoutAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, api.SeverityLow)

	for expectedCode, member := range map[string]*testserver.Member{
		"role_forbidden":         f.CreateMember(t, api.RoleExecutive),
		"site_forbidden":         f.withNewSite(t).manager,
		"organisation_forbidden": f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin),
	} {
		results := member.SendItems(t, f.buildIssueItem(api.SeverityLow), f.buildCommentItem(issueID, "Seen"))

		testserver.RequireRejected(t, results[0], expectedCode)
		testserver.RequireRejected(t, results[1], expectedCode)
	}
}

func TestIDOfAnotherMembersRecordIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.buildIssueItem(api.SeverityLow)
	for _, item := range []api.PushItem{report, f.buildCommentItem(report.Issue.ID, "Seen")} {
		applyItem(t, f.worker, item)

		testserver.RequireRejected(t, f.manager.SendItems(t, item)[0], "id_conflict")
	}
}

func TestIssueFromMemberMovedOffSiteIsAcceptedAndFlagged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.buildIssueItem(api.SeverityLow)
	f.SetMemberSites(t, f.worker.ID)

	applyItem(t, f.worker, item)

	require.Equal(t, 1, f.CountRows(t, `audit_log WHERE diff::jsonb #> '{flags,to}' = '["member_left_site"]'`))
}

func TestIssueAtDeactivatedSiteIsAcceptedAndFlagged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL(t, "UPDATE sites SET active = false")

	f.reportIssue(t, api.SeverityLow)

	require.Equal(t, 1, f.CountRows(t, `audit_log WHERE diff::jsonb #> '{flags,to}' = '["site_deactivated"]'`))
}

func TestFutureIssueTimeIsLimitedToServerTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.buildIssueItem(api.SeverityLow)
	item.Issue.CreatedAt = f.Clock.Now().Add(24 * time.Hour)

	applyItem(t, f.worker, item)

	require.Equal(t, f.Clock.Now(), f.getDetail(t, item.Issue.ID).Issue.CreatedAt)
}

func TestIssueIsDatedInItsSitesTimeZone(t *testing.T) {
	t.Parallel()
	honolulu := newFixture(t).withNewSite(t)

	honolulu.reportIssue(t, api.SeverityLow)

	require.Equal(t, 1, honolulu.CountRows(t, "issues WHERE local_date = '2027-01-10'"))
}

func TestNULIsRemovedFromComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, api.SeverityLow)

	applyItem(t, f.worker, f.buildCommentItem(issueID, "Still\x00 chained"))

	require.Equal(t, "Still chained", f.getDetail(t, issueID).Comments[0].Text)
}

func TestCommentPhotosAreListedUnderTheirComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, api.SeverityLow)
	item := f.buildCommentItem(issueID, "Still chained")
	item.Comment.Photos = []api.PhotoInput{f.buildPhoto()}

	applyItem(t, f.CreateMember(t, api.RoleAuditor), item)

	detail := f.getDetail(t, issueID)
	require.Equal(t, item.Comment.Photos[0].ID, detail.Comments[0].Photos[0].ID)
	require.Empty(t, detail.Photos)
}

func TestOfflineCommentKeepsItsPhotoWhenIssueHasTwenty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.buildIssueItem(api.SeverityLow)
	for range 20 {
		report.Issue.Photos = append(report.Issue.Photos, f.buildPhoto())
	}
	applyItem(t, f.manager, report)
	item := f.buildCommentItem(report.Issue.ID, "Chain removed")
	item.Comment.Photos = []api.PhotoInput{f.buildPhoto()}

	applyItem(t, f.worker, item)

	require.Len(t, f.getDetail(t, report.Issue.ID).Comments[0].Photos, 1)
}

func TestCommentOnUnknownIssueIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	results := f.worker.SendItems(t, f.buildCommentItem(ids.New(), "Seen"))

	testserver.RequireRejected(t, results[0], "issue_not_found")
}
