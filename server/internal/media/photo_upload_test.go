package media_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func (f fixture) sendHalfOfPhoto(t *testing.T, photo api.PhotoInput, content []byte) *api.ProblemDetails {
	contentType, body := testserver.EncodeUpload(t, photo.ID, api.MediaPurposePhoto, content)
	response, err := f.worker.UploadMediaWithBodyWithResponse(
		t.Context(), contentType, bytes.NewReader(body[:len(body)/2]))
	require.NoError(t, err)
	return response.ApplicationProblemJSONDefault
}

func TestUploadGivesRunNewRevisionWithRemoteURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	previousRevision := f.worker.FetchRun(t, f.run.ID).Summary.Revision

	response := f.worker.SendFile(t, f.photo.ID, api.MediaPurposePhoto, f.content)

	run := f.worker.FetchRun(t, f.run.ID)
	require.Equal(t, "/media/"+f.photo.ID.String(), response.JSON200.RemoteURL)
	require.Equal(t, response.JSON200.RemoteURL, *run.Photos[0].RemoteURL)
	require.Greater(t, run.Summary.Revision, previousRevision)
}

func TestConcurrentUploadsStoreAndLogPhotoOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { f.worker.UploadPhoto(t, f.photo.ID, f.content) })
	}
	group.Wait()

	require.Equal(t, f.content, fetchMedia(t, f.worker, f.photo.ID).Body)
	require.Equal(t, 1, f.countStoredFiles(t))
	require.Equal(t, 1, f.CountRows(t, "audit_log WHERE action = 'uploaded'"))
}

func TestUploadRefusesBytesThatDifferFromRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for name, content := range map[string][]byte{
		"same size": testserver.BuildFile(testserver.JPEGPrefix, len(f.content)),
		"shorter":   f.content[:1000],
		"longer":    append(bytes.Clone(f.content), make([]byte, 5<<20)...),
		"empty":     nil,
	} {
		t.Run(name, func(t *testing.T) {
			response := f.worker.SendFile(t, f.photo.ID, api.MediaPurposePhoto, content)

			testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "photo_mismatch")
			require.Zero(t, f.countStoredFiles(t))
		})
	}
}

func TestStoredPhotoCannotBeReplaced(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.worker.UploadPhoto(t, f.photo.ID, f.content)

	response := f.worker.SendFile(t, f.photo.ID, api.MediaPurposePhoto,
		testserver.BuildFile(testserver.JPEGPrefix, len(f.content)))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "photo_mismatch")
	require.Equal(t, f.content, fetchMedia(t, f.worker, f.photo.ID).Body)
}

func TestUploadBeforeRecordIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.worker.SendFile(t, ids.New(), api.MediaPurposePhoto, testserver.BuildFile(testserver.JPEGPrefix, 9<<20))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusNotFound, "photo_record_missing")
}

func TestOnlyAuthorUploadsPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.CreateMember(t, api.RoleAdmin).SendFile(t, f.photo.ID, api.MediaPurposePhoto, f.content)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "photo_author_required")
}

func TestAuthorUploadsToCompletedRunAfterLeavingSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.worker.SubmitRun(t, f.run)
	f.SetMemberSites(t, f.worker.ID)

	response := f.worker.SendFile(t, f.photo.ID, api.MediaPurposePhoto, f.content)

	require.Equal(t, http.StatusOK, response.StatusCode())
}

func TestUploadRefusesPhotoThatIsNotAnImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := []byte("<html><body>Not a photo</body></html>")
	f.run.Photos = []api.PhotoInput{testserver.BuildPhotoRecord(f.photo.StepID, content, f.Clock.Now())}
	f.worker.PushRun(t, f.run)

	response := f.worker.SendFile(t, f.run.Photos[0].ID, api.MediaPurposePhoto, content)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault,
		http.StatusUnsupportedMediaType, "media_type_unsupported")
}

func TestCutUploadLeavesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	problem := f.sendHalfOfPhoto(t, f.photo, f.content)

	testserver.RequireProblem(t, problem, http.StatusRequestTimeout, "upload_incomplete")
	require.Equal(t, http.StatusNotFound, fetchMedia(t, f.worker, f.photo.ID).StatusCode())
	require.Zero(t, f.countStoredFiles(t))
}

func TestTwentyPhotosArriveWholeWhenFifthUploadIsCut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issue := api.IssueInput{
		ID: ids.New(), SiteID: f.Site.ID, Title: "Leak", Severity: api.SeverityLow, CreatedAt: f.Clock.Now(),
	}
	contents := make([][]byte, 20)
	for index := range contents {
		contents[index] = testserver.BuildFile(testserver.JPEGPrefix, 20_000)
		issue.Photos = append(issue.Photos, testserver.BuildPhotoRecord(nil, contents[index], f.Clock.Now()))
	}
	testserver.RequireApplied(t, f.worker.SendItems(t, api.PushItem{Issue: &issue})...)

	for index, photo := range issue.Photos {
		if index == 4 {
			f.sendHalfOfPhoto(t, photo, contents[index])
		}
		f.worker.UploadPhoto(t, photo.ID, contents[index])
	}

	for index, photo := range issue.Photos {
		require.Equal(t, contents[index], fetchMedia(t, f.worker, photo.ID).Body)
	}
}

func TestUploadToFailingStoreGives503UntilItRecovers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// The store cannot create the organisation's directory while a file has its name.
	blockingPath := filepath.Join(f.mediaDirectory, f.Organisation.ID.String())
	require.NoError(t, os.WriteFile(blockingPath, nil, 0o600))

	failed := f.worker.SendFile(t, f.photo.ID, api.MediaPurposePhoto, f.content)
	require.NoError(t, os.Remove(blockingPath))
	f.worker.UploadPhoto(t, f.photo.ID, f.content)

	testserver.RequireProblem(t, failed.ApplicationProblemJSONDefault,
		http.StatusServiceUnavailable, "media_store_unavailable")
	require.Equal(t, f.content, fetchMedia(t, f.worker, f.photo.ID).Body)
}

func TestUploadRefusesMalformedForm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	formType, form := testserver.EncodeUpload(t, f.photo.ID, api.MediaPurposePhoto, f.content[:100])
	replaceText := func(from, to string) []byte { return bytes.Replace(form, []byte(from), []byte(to), 1) }

	for name, test := range map[string]struct {
		contentType  string
		body         []byte
		expectedCode string
	}{
		"not multipart":       {"application/json", []byte("{}"), "request_invalid"},
		"empty body":          {formType, nil, "multipart_invalid"},
		"fields out of order": {formType, replaceText(`name="id"`, `name="file"`), "multipart_invalid"},
		"id is not a UUID":    {formType, replaceText(f.photo.ID.String(), "../photo"), "field_invalid"},
		"unknown purpose":     {formType, replaceText("photo", "avatar"), "field_invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			response, err := f.worker.UploadMediaWithBodyWithResponse(t.Context(), test.contentType, bytes.NewReader(test.body))

			require.NoError(t, err)
			testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, test.expectedCode)
		})
	}
}
