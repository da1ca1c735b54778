package verification_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/evidence"
	"roundmark/server/internal/media"
	"roundmark/server/internal/verification"
)

func openArchive(t *testing.T, content []byte) *zip.Reader {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return archive
}

func verifyArchive(t *testing.T, content []byte, earlierHeads ...auditlog.Head) (verification.Result, error) {
	return verification.VerifyArchive(openArchive(t, content), earlierHeads)
}

// editArchive returns a copy of a ZIP file in which each match of pattern in the file at path is
// replaced. A file that is not there starts empty.
func editArchive(t *testing.T, content []byte, path, pattern, replacement string) []byte {
	archive, files := openArchive(t, content), fstest.MapFS{path: {}}
	for _, file := range archive.File {
		data, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		files[file.Name] = &fstest.MapFile{Data: data}
	}
	files[path].Data = regexp.MustCompile(pattern).ReplaceAll(files[path].Data, []byte(replacement))

	var edited bytes.Buffer
	writer := zip.NewWriter(&edited)
	require.NoError(t, writer.AddFS(files))
	require.NoError(t, writer.Close())
	return edited.Bytes()
}

func TestUnalteredArchiveVerifiesLikeItsDatabase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// More entries than auditlog.ReadChain reads in one batch.
	entry := auditlog.Entry{SiteID: f.Site.ID, Entity: auditlog.EntitySite, Action: auditlog.ActionUpdated}
	f.appendEntries(t, slices.Repeat([]auditlog.Entry{entry}, 2500)...)
	expected, err := f.verifyDatabase(t)
	require.NoError(t, err)

	result, err := verifyArchive(t, f.manager.FetchEvidence(t))

	require.NoError(t, err)
	require.Equal(t, expected, result)
}

func TestChangeToArchiveIsDetected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := f.manager.FetchEvidence(t)
	runsPath := evidence.GetSitePath(f.Site.ID, evidence.RunsFileName)
	issuesPath := evidence.GetSitePath(f.Site.ID, evidence.IssuesFileName)
	logPath := evidence.GetSitePath(f.Site.ID, evidence.AuditLogFileName)
	photoPath := "photos/" + f.run.Photos[0].ID.String() + ".jpg"

	for name, test := range map[string]struct{ path, pattern, replacement, expectedPattern string }{
		"altered answer":        {runsPath, `"fail"`, `"pass"`, f.formatAnswerName()},
		"altered score":         {runsPath, `"scoreTenths":0`, `"scoreTenths":1000`, `run \S+: scoreTenths`},
		"altered issue":         {issuesPath, `"medium"`, `"low"`, `issue \S+: severity`},
		"altered weight":        {evidence.TemplateVersionsPath, `"weight":1`, `"weight":0`, `run \S+, recalculated`},
		"altered answer in CSV": {"answers.csv", `Fail`, `Pass`, `run \S+ in answers.csv`},
		"altered score in CSV":  {"runs.csv", `,0\.0,`, `,100.0,`, `run \S+ in runs.csv`},
		"removed CSV row":       {"issues.csv", `Site A.*\n`, ``, `issue \S+ in issues.csv`},
		"added CSV row":         {"runs.csv", `Site A.*\n`, `$0$0`, `runs.csv: line .* belongs to no record`},
		"replaced photo":        {photoPath, `JFIF`, `Exif`, `photo .*: file has SHA-256`},
		"edited entry":          {logPath, `Part ordered`, `Fixed`, `log entry 8 .*: hash`},
		"removed entry":         {logPath, `.*"sequence":5,.*\n`, ``, `log entry 5 .*: is missing`},
		"removed last entry":    {logPath, `.*"sequence":9,.*\n`, ``, `log entry 9 .*: is missing`},
		"invalid JSON":          {runsPath, `"answers"`, `answers`, `\S+runs.jsonl: line 1 cannot be read`},
		"altered other file":    {evidence.ReadmePath, `Keep`, `Delete`, `README.txt: file has SHA-256`},
		"added file":            {"photos/extra.jpg", `^`, `JFIF`, `photos/extra.jpg: .* not in the manifest`},

		"due time added to unscheduled run": {
			runsPath, `"startedAt"`, `"dueAt":"2027-12-01T00:00:00Z",$0`, `run \S+: dueAt`,
		},
		"correction passed off as later than the export": {
			runsPath, `"logSequence":9(.*)"corrections"`, `"logSequence":8$1"ignored"`, `correction .* is missing`,
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifyArchive(t, editArchive(t, content, test.path, test.pattern, test.replacement))

			requireMismatch(t, err, test.expectedPattern)
		})
	}
}

func TestArchiveWithMissingPhotoDoesNotVerify(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photo, err := f.Queries.GetPhotoRecord(t.Context(), f.run.Photos[0].ID)
	require.NoError(t, err)
	require.NoError(t, f.MediaBucket.Delete(t.Context(), media.GetPhotoKey(photo)))

	_, err = verifyArchive(t, f.manager.FetchEvidence(t))

	requireMismatch(t, err, `photo .*: file is missing`)
}

func TestArchiveOfRewrittenHistoryLacksEarlierHead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlier, err := verifyArchive(t, f.manager.FetchEvidence(t))
	require.NoError(t, err)
	f.executeAsOwner(t, removeLastEntryAndResetHead+"DELETE FROM corrections")
	f.correctText(t, "Another correction")

	_, err = verifyArchive(t, f.manager.FetchEvidence(t), earlier.Heads...)

	requireMismatch(t, err, `log entry 9 .*: hash differs from chain head`)
}

func TestArchiveMadeDuringWritesVerifies(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var group sync.WaitGroup
	defer group.Wait()

	group.Go(func() {
		for index := range 30 {
			f.correctText(t, strconv.Itoa(index))
			f.manager.SubmitRun(t, f.buildRun("pass", "Fine"))
		}
	})

	for range 15 {
		_, err := verifyArchive(t, f.manager.FetchEvidence(t))
		require.NoError(t, err)
	}
}
