package issues_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func listMissingIDs(t *testing.T, member *testserver.Member, recordIDs ...uuid.UUID) []uuid.UUID {
	t.Helper()
	response, err := member.ListMissingRecordsWithResponse(t.Context(), api.RecordIDList{Ids: recordIDs})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return response.JSON200.Ids
}

func TestUnknownRecordIsMissing(t *testing.T) {
	t.Parallel()
	unknownID := ids.New()

	require.Equal(t, []uuid.UUID{unknownID}, listMissingIDs(t, newFixture(t).worker, unknownID))
}

func TestPushedRecordsAreNotMissing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.createOwnedIssue(t)
	comment, start := f.buildCommentItem(issueID, "On my way"), f.buildStatusItem(issueID, api.IssueStatusInProgress, "")
	applyItem(t, f.worker, comment)
	applyItem(t, f.worker, start)

	require.Equal(t, []uuid.UUID{}, listMissingIDs(t, f.worker, issueID, comment.Comment.ID, start.StatusChange.ID))
}

func TestPhotoIsMissingUntilUploaded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := testserver.BuildFile(testserver.JPEGPrefix, 100)
	photo := testserver.BuildPhotoRecord(nil, content, f.Clock.Now())
	item := f.buildIssueItem(api.SeverityLow)
	item.Issue.Photos = []api.PhotoInput{photo}
	applyItem(t, f.worker, item)
	require.Equal(t, []uuid.UUID{photo.ID}, listMissingIDs(t, f.worker, photo.ID))

	f.worker.UploadPhoto(t, photo.ID, content)

	require.Empty(t, listMissingIDs(t, f.worker, photo.ID))
}

func TestAnotherMembersIssueCountsAsMissing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, api.SeverityLow)

	require.Equal(t, []uuid.UUID{issueID}, listMissingIDs(t, f.withNewSite(t).worker, issueID))
}
