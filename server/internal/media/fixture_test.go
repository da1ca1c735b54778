package media_test

import (
	"context"
	"io/fs"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/fileblob"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
)

const (
	mp4Prefix = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom"
	pdfPrefix = "%PDF-1.7\n"
)

// fixture is a server that stores media in a directory, and a run with one photo record.
type fixture struct {
	*testserver.Server
	mediaDirectory string
	worker         *testserver.Member
	run            api.RunInput
	photo          api.PhotoInput
	content        []byte
}

func newFixture(t testing.TB) fixture {
	t.Helper()
	f := fixture{mediaDirectory: t.TempDir(), content: testserver.BuildFile(testserver.JPEGPrefix, 300_000)}
	bucket, err := fileblob.OpenBucket(f.mediaDirectory, &fileblob.Options{NoTempDir: true})
	require.NoError(t, err)
	f.Server = testserver.New(t, func(_ *httpserver.Config, dependencies *httpserver.Dependencies) {
		dependencies.MediaBucket = bucket
	})
	f.worker = f.CreateMember(t, api.RoleWorker)
	step := testserver.BuildStep(api.StepTypePassfail)
	version := f.CreateTemplateVersion(t, f.worker, testserver.BuildContent(step))
	f.photo = testserver.BuildPhotoRecord(&step.ID, f.content, f.Clock.Now())
	f.run = testserver.BuildRunInput(version, f.Site.ID, f.Clock.Now(), "pass")
	f.run.Photos = []api.PhotoInput{f.photo}
	f.worker.PushRun(t, f.run)
	return f
}

// countStoredFiles includes temporary files, but not the driver's attribute files.
func (f fixture) countStoredFiles(t testing.TB) int {
	t.Helper()
	fileCount := 0
	require.NoError(t, filepath.WalkDir(f.mediaDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && filepath.Ext(path) != ".attrs" {
			fileCount++
		}
		return err
	}))
	return fileCount
}

func fetchMedia(
	t testing.TB, member *testserver.Member, mediaID uuid.UUID, editors ...apiclient.RequestEditorFn,
) *apiclient.GetMediaResponse {
	t.Helper()
	response, err := member.GetMediaWithResponse(t.Context(), mediaID, editors...)
	require.NoError(t, err)
	return response
}

func setHeader(name, value string) apiclient.RequestEditorFn {
	return func(_ context.Context, request *http.Request) error {
		request.Header.Set(name, value)
		return nil
	}
}
