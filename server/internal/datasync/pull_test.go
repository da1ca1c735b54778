package datasync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

func listRunIDs(result api.PullResult) []uuid.UUID {
	return database.MapRows(*result.Runs, func(summary api.RunSummary) uuid.UUID { return summary.ID })
}

func TestPullWithoutValidCursorReturnsEveryCollection(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	for _, cursor := range []string{"", "not.a\x00cursor"} {
		result := f.worker.PullSince(t, cursor)

		for index, collection := range []any{
			result.Profile, result.Sites, result.Templates, result.Assignments, result.Runs, result.Issues,
			result.PreviousFailures, result.TrainingReads, result.Notifications,
		} {
			require.NotNil(t, collection, "collection %d", index)
		}
	}
}

func TestUnchangedPullHoldsNoCollection(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateAssignment(t, f.version, f.Site.ID, &f.worker.ID, f.Clock.Now().Add(time.Hour))
	f.worker.SendItems(t, api.PushItem{Run: f.buildRun("Clean")}, api.PushItem{Issue: f.buildIssue()})
	cursor := f.worker.PullSince(t, "").Cursor
	f.Clock.AdvanceTime(time.Minute)

	response, err := f.worker.PullWorkingSetWithResponse(t.Context(), &api.PullWorkingSetParams{Since: &cursor})

	require.NoError(t, err)
	require.Equal(t, &api.PullResult{Cursor: cursor, ServerTime: f.Clock.Now()}, response.JSON200)
	require.Less(t, len(response.Body), 1024)
}

func TestPullHoldsOnlyChangedCollection(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	cursor := f.worker.PullSince(t, "").Cursor
	f.CreateAssignment(t, f.version, f.Site.ID, &f.worker.ID, f.Clock.Now().Add(time.Hour))

	result := f.worker.PullSince(t, cursor)

	require.Len(t, *result.Assignments, 1)
	result.Assignments = nil
	require.Equal(t, api.PullResult{Cursor: result.Cursor, ServerTime: f.Clock.Now()}, result)
}

func TestPullKeepsRunsUnderWayAndDropsOldCompletedOnes(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	underWay := f.buildRun("Clean")
	f.worker.PushRun(t, *underWay)
	f.worker.SubmitRun(t, *f.buildRun("Clean"))
	f.Clock.AdvanceTime(8 * 24 * time.Hour)
	recent := f.worker.SubmitRun(t, *f.buildRun("Clean"))

	result := f.worker.PullSince(t, "")

	require.Equal(t, []uuid.UUID{underWay.ID, recent.Summary.ID}, listRunIDs(result))
}

func TestPullHoldsAnotherMembersRunOnlyIfShared(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	other := f.CreateMember(t, api.RoleWorker)
	sharedID := f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now().Add(time.Hour))
	other.PushRun(t, testserver.WithAssignment(*f.buildRun("Clean"), sharedID))
	other.PushRun(t, *f.buildRun("Clean"))

	result := f.worker.PullSince(t, "")

	require.Equal(t, []uuid.UUID{sharedID}, listRunIDs(result))
}

func TestPullEmptiesRunsOfSiteThatMemberLeft(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.worker.PushRun(t, *f.buildRun("Clean"))
	cursor := f.worker.PullSince(t, "").Cursor
	f.SetMemberSites(t, f.worker.ID)

	result := f.worker.PullSince(t, cursor)

	require.Empty(t, listRunIDs(result))
}
