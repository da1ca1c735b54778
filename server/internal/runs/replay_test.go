package runs_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestRepeatedSubmissionIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	input := withPhotos(f.buildSubmission(f.editAnswer(0, "fail")), f.buildPhotos(0, 2))

	for range 5 {
		f.worker.PushRun(t, input)
	}

	require.Equal(t, []string{"run.created", "answer.created", "photo.created", "photo.created", "run.completed"},
		f.listRunActions())
	require.Equal(t, 1, f.CountRows(t, "issues"))
	require.Equal(t, 2, f.CountRows(t, "photos"))
}

// pushConcurrently has the worker push input eight times at once, and requires that each is applied.
func pushConcurrently(t *testing.T, f *runFixture, input api.RunInput) {
	t.Helper()
	batch := testserver.BuildPushBatch(t, f.Clock.Now(), api.PushItem{Run: &input})
	responses := make([]*apiclient.PushItemsResponse, 8)
	var group errgroup.Group
	for index := range responses {
		group.Go(func() (err error) {
			responses[index], err = f.worker.PushItemsWithResponse(t.Context(), batch)
			return err
		})
	}
	require.NoError(t, group.Wait())
	for _, response := range responses {
		testserver.RequireApplied(t, response.JSON200.Results...)
	}
}

func TestConcurrentFirstPushesOfUnscheduledRunAreStoredOnce(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	unscheduled := testserver.BuildRunInput(f.version, f.Site.ID, f.Clock.Now(), "fail")

	pushConcurrently(t, f, testserver.WithSubmission(unscheduled, f.Clock.Now()))

	require.Equal(t, []string{"run.created", "answer.created", "run.completed"}, f.ListAuditActions(t, unscheduled.ID))
}

func TestConcurrentFirstPushesOfAssignedRunAreStoredOnce(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	pushConcurrently(t, f, f.buildSubmission(f.editAnswer(0, "pass")))

	require.Equal(t, []string{"run.created", "answer.created", "run.completed"}, f.listRunActions())
}

func TestReplayOfAnyEarlierPushWritesNothing(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	superseded, replaced := withNote(f.editAnswer(0, "fail"), "Seal is torn"), f.editAnswer(0, "fail")
	clamped := f.editAnswer(0, "pass")
	clamped.AnsweredAt = clamped.AnsweredAt.Add(24 * time.Hour)
	photo := f.buildPhotos(0, 1)[0]
	deletedPhoto := photo
	deletedPhoto.DeletedAt = new(f.Clock.Now())
	inputs := []api.RunInput{
		withPhotos(f.buildInput(replaced), []api.PhotoInput{photo}),
		withPhotos(f.buildInput(clamped), []api.PhotoInput{deletedPhoto}),
		f.buildInput(superseded),
		f.buildSubmission(clamped),
		withPhotos(f.buildInput(f.editAnswer(0, "fail")), f.buildPhotos(0, 1)),
		f.buildSubmission(f.editAnswer(0, "fail")),
	}

	for index, input := range inputs {
		f.worker.PushRun(t, input)
		expectedVersions := f.listRowVersions()
		f.Clock.AdvanceTime(time.Minute)

		for _, replay := range inputs[:index+1] {
			f.worker.PushRun(t, replay)
		}

		require.Equal(t, expectedVersions, f.listRowVersions(), "after push %d", index)
	}
}
