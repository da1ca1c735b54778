package media_test

import (
	"archive/zip"
	"bytes"
	"io"
	"math/rand/v2"
	"net/http"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/media"
)

func buildZipFile(t *testing.T, paths ...string) []byte {
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	for _, path := range paths {
		_, err := writer.Create(path)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return content.Bytes()
}

func TestTrainingFileIsServedWithTypeOfItsContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	manager := f.CreateMember(t, api.RoleManager)
	const docxType = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"

	for expectedType, content := range map[string][]byte{
		"image/png":       []byte("\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"),
		"video/mp4":       []byte(mp4Prefix),
		"video/quicktime": []byte("\x00\x00\x00\x14ftypqt  \x00\x00\x00\x00qt  "),
		"application/pdf": []byte(pdfPrefix),
		docxType:          buildZipFile(t, "[Content_Types].xml", "_rels/.rels", "word/document.xml"),
	} {
		t.Run(expectedType, func(t *testing.T) {
			fileID := ids.New()

			manager.SendFile(t, fileID, api.MediaPurposeTraining, content)

			response := fetchMedia(t, f.worker, fileID)
			require.Equal(t, expectedType, response.HTTPResponse.Header.Get("Content-Type"))
			require.Equal(t, content, response.Body)
		})
	}
}

func TestTrainingUploadIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	manager := f.CreateMember(t, api.RoleManager)

	for name, test := range map[string]struct {
		member       *testserver.Member
		content      []byte
		expectedCode string
	}{
		"from a worker":        {f.worker, []byte(pdfPrefix), "role_forbidden"},
		"from an executive":    {f.CreateMember(t, api.RoleExecutive), []byte(pdfPrefix), "role_forbidden"},
		"for SVG":              {manager, []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), "media_type_unsupported"},
		"for a ZIP file":       {manager, buildZipFile(t, "notes.txt"), "media_type_unsupported"},
		"for an empty file":    {manager, nil, "media_type_unsupported"},
		"for a JPEG over 10MB": {manager, testserver.BuildFile(testserver.JPEGPrefix, 10<<20+1), "media_too_large"},
		"for a PDF over 25MB":  {manager, testserver.BuildFile(pdfPrefix, 25<<20+1), "media_too_large"},
	} {
		t.Run(name, func(t *testing.T) {
			response := test.member.SendFile(t, ids.New(), api.MediaPurposeTraining, test.content)

			require.Equal(t, test.expectedCode, response.ApplicationProblemJSONDefault.Code)
			require.Zero(t, f.countStoredFiles(t))
		})
	}
}

func TestRepeatedTrainingUploadStoresOneFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	manager, fileID := f.CreateMember(t, api.RoleManager), ids.New()
	manager.SendFile(t, fileID, api.MediaPurposeTraining, f.content)

	response := manager.SendFile(t, fileID, api.MediaPurposeTraining, f.content)

	require.Equal(t, http.StatusOK, response.StatusCode())
	require.Equal(t, 1, f.countStoredFiles(t))
}

func TestTrainingUploadCannotReplaceStoredFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	manager, fileID := f.CreateMember(t, api.RoleManager), ids.New()
	manager.SendFile(t, fileID, api.MediaPurposeTraining, f.content)
	f.worker.UploadPhoto(t, f.photo.ID, f.content)

	for name, mediaID := range map[string]api.PathID{"training file": fileID, "photo": f.photo.ID} {
		t.Run(name, func(t *testing.T) {
			response := manager.SendFile(t, mediaID, api.MediaPurposeTraining, []byte(pdfPrefix))

			testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "media_id_taken")
			require.Equal(t, f.content, fetchMedia(t, manager, mediaID).Body)
		})
	}
}

func TestFindTrainingFilesReturnsOnlyOrganisationsOwn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploadFile := func(server *testserver.Server) string {
		manager := server.CreateMember(t, api.RoleManager)
		return manager.SendFile(t, ids.New(), api.MediaPurposeTraining, []byte(pdfPrefix)).JSON200.RemoteURL
	}
	ownURL, foreignURL := uploadFile(f.Server), uploadFile(f.WithNewOrganisation(t))

	contentTypes, err := media.FindTrainingFiles(t.Context(), f.Queries, f.Organisation.ID,
		[]string{ownURL, foreignURL, "/media/" + f.photo.ID.String(), "https://example.com/guide.pdf"})

	require.NoError(t, err)
	require.Equal(t, map[string]string{ownURL: "application/pdf"}, contentTypes)
}

// Not parallel, because it counts the allocations of the whole process.
func TestLargestVideoUploadsInConstantMemory(t *testing.T) {
	manager := newFixture(t).CreateMember(t, api.RoleManager)
	contentType, form := testserver.EncodeUpload(t, ids.New(), api.MediaPurposeTraining, []byte(mp4Prefix))
	prefixEnd := bytes.Index(form, []byte(mp4Prefix)) + len(mp4Prefix)
	video := io.LimitReader(rand.NewChaCha8([32]byte{}), int64(200<<20-len(mp4Prefix)))
	body := io.MultiReader(bytes.NewReader(form[:prefixEnd]), video, bytes.NewReader(form[prefixEnd:]))
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	response, err := manager.UploadMediaWithBodyWithResponse(t.Context(), contentType, body)
	runtime.ReadMemStats(&after)

	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode(), string(response.Body))
	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(40<<20))
}
