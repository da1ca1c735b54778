package runs_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/runs"
)

func (f *runFixture) buildDeletion(photo api.PhotoInput) api.RunInput {
	photo.DeletedAt = new(f.Clock.Now())
	return withPhotos(f.buildInput(), []api.PhotoInput{photo})
}

func (f *runFixture) pushPhotos(member *testserver.Member, photoCount int) []api.PhotoInput {
	f.t.Helper()
	photos := f.buildPhotos(0, photoCount)
	member.PushRun(f.t, withPhotos(f.buildInput(), photos))
	return photos
}

func TestPushRejectsEleventhPhotoOfStep(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.pushPhotos(f.worker, runs.MaxStepPhotoCount)

	f.requireRejected(f.worker, withPhotos(f.buildInput(), f.buildPhotos(0, 1)), "photo_limit_exceeded")
}

func TestPhotoLimitCountsPerAuthor(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.pushPhotos(f.worker, runs.MaxStepPhotoCount)

	f.pushPhotos(f.other, runs.MaxStepPhotoCount)

	require.Len(t, f.fetchRun().Photos, 2*runs.MaxStepPhotoCount)
}

func TestPhotoLimitExcludesDeletedPhoto(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	input := f.buildDeletion(f.pushPhotos(f.worker, runs.MaxStepPhotoCount)[0])

	f.worker.PushRun(t, withPhotos(input, append(f.buildPhotos(0, 1), input.Photos...)))

	require.Len(t, f.fetchRun().Photos, runs.MaxStepPhotoCount)
}

func TestPhotoReplacedAfterCompletionIsWithinLimit(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	input := f.buildDeletion(f.pushPhotos(f.worker, runs.MaxStepPhotoCount)[0])
	f.other.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.worker.PushRun(t, withPhotos(input, append(f.buildPhotos(0, 1), input.Photos...)))

	require.Equal(t, 1, f.CountRows(t, "photos WHERE after_completion"))
}

func TestMemberCannotDeleteAnotherAuthorsPhoto(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	photos := f.pushPhotos(f.worker, 1)

	f.other.PushRun(t, f.buildDeletion(photos[0]))

	require.Len(t, f.fetchRun().Photos, 1)
}

func TestPhotoCannotBeDeletedAfterCompletion(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	photos := f.pushPhotos(f.worker, 1)
	f.other.SubmitRun(t, f.buildInput(f.editAnswer(0, "pass")))

	f.worker.PushRun(t, f.buildDeletion(photos[0]))

	require.Len(t, f.fetchRun().Photos, 1)
}

func TestDelayedPushDoesNotRestoreDeletedPhoto(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	photos := f.buildPhotos(0, 1)
	f.worker.PushRun(t, f.buildDeletion(photos[0]))

	f.worker.PushRun(t, withPhotos(f.buildInput(), photos))

	require.Empty(t, f.fetchRun().Photos)
}

func TestPhotoStepRejectsGalleryPhoto(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t, testserver.BuildStep(api.StepTypePhoto))
	photos := f.buildPhotos(0, 1)
	photos[0].Source = api.PhotoSourceGallery

	f.requireRejected(f.worker, withPhotos(f.buildInput(), photos), "photo_source_invalid")
}

func TestRevisionIncreasesWithEachChange(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	photos := f.buildPhotos(0, 1)
	inputs := []api.RunInput{
		f.buildInput(f.editAnswer(0, "pass")),
		withPhotos(f.buildInput(), photos),
		f.buildDeletion(photos[0]),
		f.buildSubmission(f.editAnswer(0, "pass")),
	}

	for index, input := range inputs {
		f.worker.PushRun(t, input)

		require.Equal(t, index+1, f.fetchRun().Summary.Revision)
	}
}
