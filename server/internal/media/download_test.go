package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestGetMediaServesStoredPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.worker.UploadPhoto(t, f.photo.ID, f.content)

	t.Run("with nosniff", func(t *testing.T) {
		response := fetchMedia(t, f.worker, f.photo.ID)

		require.Equal(t, "nosniff", response.HTTPResponse.Header.Get("X-Content-Type-Options"))
	})
	t.Run("by range", func(t *testing.T) {
		response := fetchMedia(t, f.worker, f.photo.ID, setHeader("Range", "bytes=1000-1999"))

		require.Equal(t, http.StatusPartialContent, response.StatusCode())
		require.Equal(t, f.content[1000:2000], response.Body)
	})
	t.Run("as not modified for its ETag", func(t *testing.T) {
		response := fetchMedia(t, f.worker, f.photo.ID, setHeader("If-None-Match", `"`+f.photo.Sha256+`"`))

		require.Equal(t, http.StatusNotModified, response.StatusCode())
	})
}

func TestGetMediaFollowsAccessToOwningRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.worker.UploadPhoto(t, f.photo.ID, f.content)
	trainingID := ids.New()
	f.CreateMember(t, api.RoleManager).SendFile(t, trainingID, api.MediaPurposeTraining, f.content)
	otherSiteManager := f.CreateMember(t, api.RoleManager, f.CreateSite(t, "Site B", "Europe/Berlin").ID)
	foreignAdmin := f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin)
	signedOut := &testserver.Member{Client: f.NewClient(t, nil)}

	for name, test := range map[string]struct {
		member         *testserver.Member
		mediaID        api.PathID
		expectedStatus int
	}{
		"photo, same site":             {f.CreateMember(t, api.RoleWorker), f.photo.ID, http.StatusOK},
		"photo, other site":            {otherSiteManager, f.photo.ID, http.StatusForbidden},
		"photo, other organisation":    {foreignAdmin, f.photo.ID, http.StatusForbidden},
		"photo, signed out":            {signedOut, f.photo.ID, http.StatusUnauthorized},
		"training, other site":         {otherSiteManager, trainingID, http.StatusOK},
		"training, other organisation": {foreignAdmin, trainingID, http.StatusForbidden},
		"unknown ID":                   {f.worker, ids.New(), http.StatusNotFound},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, test.expectedStatus, fetchMedia(t, test.member, test.mediaID).StatusCode())
		})
	}
}

func TestDeletedPhotoIsNotServed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.worker.UploadPhoto(t, f.photo.ID, f.content)
	f.run.Photos = []api.PhotoInput{markDeleted(f.photo)}

	f.worker.PushRun(t, f.run)

	require.Equal(t, http.StatusNotFound, fetchMedia(t, f.worker, f.photo.ID).StatusCode())
}

func TestGetMediaFromFailingStoreGives503(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.worker.UploadPhoto(t, f.photo.ID, f.content)
	require.NoError(t, f.MediaBucket.Close())

	response := fetchMedia(t, f.worker, f.photo.ID)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault,
		http.StatusServiceUnavailable, "media_store_unavailable")
}
