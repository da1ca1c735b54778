package exports_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/media"
)

func (f *fixture) fetchArchive(t *testing.T) *zip.Reader {
	content := f.manager.FetchEvidence(t)
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return archive
}

func (f *fixture) fetchSummary(t *testing.T) api.ExportSummary {
	response, err := f.manager.GetExportSummaryWithResponse(t.Context(), &f.filter)
	require.NoError(t, err)
	return *response.JSON200
}

func TestArchiveHoldsOwnSitesAndUploadedPhotos(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateSite(t, "Site B", "Europe/Berlin")
	f.submitRunWithPhoto(t)
	photoID, content := f.submitRunWithPhoto(t)
	f.manager.UploadPhoto(t, photoID, content)
	siteDirectory := "sites/" + f.Site.ID.String()

	archive := f.fetchArchive(t)

	require.ElementsMatch(t, []string{
		"README.txt", "manifest.json", "runs.csv", "answers.csv", "issues.csv", "template-versions.jsonl",
		siteDirectory + "/runs.jsonl", siteDirectory + "/issues.jsonl", siteDirectory + "/audit-log.jsonl",
		"photos/" + photoID.String() + ".jpg",
	}, database.MapRows(archive.File, func(file *zip.File) string { return file.Name }))
}

func TestPhotosColumnNamesFileInArchive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photoID, content := f.submitRunWithPhoto(t)
	f.manager.UploadPhoto(t, photoID, content)

	archived, err := fs.ReadFile(f.fetchArchive(t), f.fetchColumns(t, api.ExportTableAnswers)["Photos"][0])

	require.NoError(t, err)
	require.Equal(t, content, archived)
}

func TestArchiveListsPhotoMissingFromStore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photoID, content := f.submitRunWithPhoto(t)
	f.manager.UploadPhoto(t, photoID, content)
	photo, err := f.Queries.GetPhotoRecord(t.Context(), photoID)
	require.NoError(t, err)
	require.NoError(t, f.MediaBucket.Delete(t.Context(), media.GetPhotoKey(photo)))

	missingPaths, err := fs.ReadFile(f.fetchArchive(t), "missing-photos.txt")

	require.NoError(t, err)
	require.Equal(t, "photos/"+photoID.String()+".jpg\n", string(missingPaths))
}

func TestUnavailableMediaStoreFailsArchive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photoID, content := f.submitRunWithPhoto(t)
	f.manager.UploadPhoto(t, photoID, content)
	require.NoError(t, f.MediaBucket.Close())

	response, err := f.manager.DownloadEvidenceWithResponse(t.Context(), new(api.DownloadEvidenceParams(f.filter)))

	require.NoError(t, err)
	require.Equal(t, http.StatusServiceUnavailable, response.StatusCode())
}

func TestArchivePastPhotoLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL(t, `
		INSERT INTO photos (id, org_id, site_id, issue_id, author_id, source, width, height, byte_size, sha256,
			taken_at, uploaded_at)
		SELECT gen_random_uuid(), org_id, site_id, id, reported_by, 'camera', 1, 1, 1, '', created_at, created_at
		FROM issues, generate_series(1, 50001) WHERE id = $1`, f.reportIssue(t, "Leak"))

	response, err := f.manager.DownloadEvidenceWithResponse(t.Context(), new(api.DownloadEvidenceParams(f.filter)))

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "export_too_large")
	require.False(t, f.fetchSummary(t).EvidenceZip.WithinLimit)
}

func TestSummaryDescribesExport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now().Add(-time.Hour))
	f.reportIssue(t, "Leak")
	f.submitRunWithPhoto(t)
	photoID, content := f.submitRunWithPhoto(t)
	f.manager.UploadPhoto(t, photoID, content)

	summary := f.fetchSummary(t)

	t.Run("with counts", func(t *testing.T) {
		require.Equal(t, 3, summary.CheckCount)
		require.Equal(t, 2, summary.RunCount)
		require.Equal(t, 4, summary.AnswerCount)
		require.Equal(t, 1, summary.IssueCount)
		require.Equal(t, 1, summary.PhotoCount)
		require.Equal(t, 1, summary.PendingPhotoCount)
	})
	t.Run("with a file name", func(t *testing.T) {
		require.Equal(t, "evidence-site-a-2027-01-04-to-2027-01-18.zip", summary.EvidenceZip.FileName)
	})
	t.Run("with a size near the real one", func(t *testing.T) {
		require.InEpsilon(t, len(f.manager.FetchEvidence(t)), summary.EvidenceZip.EstimatedKilobytes*1024, 0.1)
	})
}
