package verification

import (
	"archive/zip"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
)

// VerifyArchive checks an evidence ZIP against the audit logs inside it, and that each of
// earlierHeads is in its chain. It holds one site's log in memory at a time.
func VerifyArchive(archive *zip.Reader, earlierHeads []auditlog.Head) (Result, error) {
	manifest, err := ReadManifest(archive)
	if err != nil {
		return Result{}, err
	}
	verifier := &archiveVerifier{archive: archive, earlierHeads: earlierHeads}
	if err := verifier.readTemplateVersions(); err != nil {
		return Result{}, err
	}
	if verifier.tables, err = openTables(archive); err != nil {
		return Result{}, err
	}
	for _, site := range manifest.Sites {
		if err := verifier.checkSite(site); err != nil {
			return Result{}, err
		}
	}
	if err := verifier.tables.checkEnd(); err != nil {
		return Result{}, err
	}
	// The file hashes come last, because the checks above can name the record that differs.
	if err := checkManifestFiles(archive, manifest); err != nil {
		return Result{}, err
	}
	return verifier.result, checkChainsPresent(earlierHeads, verifier.result.Heads)
}

// ReadManifest returns an archive's manifest without verifying the archive.
func ReadManifest(archive *zip.Reader) (evidence.Manifest, error) {
	var manifest evidence.Manifest
	manifestJSON, err := fs.ReadFile(archive, evidence.ManifestPath)
	if err != nil {
		return manifest, fmt.Errorf("ZIP file is not an evidence export: %w", err)
	}
	if err := json.Unmarshal(manifestJSON, &manifest); err != nil {
		return manifest, fmt.Errorf("decode %s: %w", evidence.ManifestPath, err)
	}
	if manifest.FormatVersion != evidence.FormatVersion {
		return manifest, fmt.Errorf("formatVersion %d is not supported; this release reads %d",
			manifest.FormatVersion, evidence.FormatVersion)
	}
	return manifest, nil
}

type archiveVerifier struct {
	archive      *zip.Reader
	earlierHeads []auditlog.Head
	versionsByID map[uuid.UUID]*api.TemplateVersion
	tables       tableReaders
	result       Result
}

func (v *archiveVerifier) readTemplateVersions() error {
	v.versionsByID = map[uuid.UUID]*api.TemplateVersion{}
	return decodeLines(v.archive, evidence.TemplateVersionsPath, func(version *api.TemplateVersion) error {
		v.versionsByID[version.ID] = version
		return nil
	})
}

func (v *archiveVerifier) checkSite(site evidence.ManifestSite) error {
	entries, err := v.readChain(site)
	if err != nil {
		return err
	}
	// A record must reflect at least the entries up to the head, whatever logSequence it claims.
	minSequence := site.ChainHead.Sequence
	err = decodeLines(v.archive, evidence.GetSitePath(site.ID, evidence.RunsFileName), func(run *evidence.Run) error {
		run.LogSequence = max(run.LogSequence, minSequence)
		return v.checkArchivedRun(site.Site, run, entries[run.ID])
	})
	if err != nil {
		return err
	}
	issuesPath := evidence.GetSitePath(site.ID, evidence.IssuesFileName)
	return decodeLines(v.archive, issuesPath, func(issue *evidence.Issue) error {
		issue.LogSequence = max(issue.LogSequence, minSequence)
		if err := v.result.verifyIssue(issue, entries[issue.ID], v.openPhoto); err != nil {
			return err
		}
		return checkRows(v.tables, evidence.IssuesTable, site.Site, issue, recordKey{kindIssue, issue.ID})
	})
}

// readChain checks a site's log and returns its entries by subject.
func (v *archiveVerifier) readChain(site evidence.ManifestSite) (map[uuid.UUID][]database.AuditLog, error) {
	if site.ChainHead.ChainID != site.ID {
		return nil, newMismatchError(evidence.ManifestPath, "chainHead of site %s names another chain", site.ID)
	}
	chain := newChainVerifier(site.ID, append([]auditlog.Head{site.ChainHead}, v.earlierHeads...))
	entriesBySubject := map[uuid.UUID][]database.AuditLog{}
	path := evidence.GetSitePath(site.ID, evidence.AuditLogFileName)
	err := decodeLines(v.archive, path, func(line *evidence.LogEntry) error {
		entry := database.AuditLog(*line)
		entriesBySubject[entry.SubjectID] = append(entriesBySubject[entry.SubjectID], entry)
		return chain.checkEntry(entry)
	})
	if err != nil {
		return nil, err
	}
	v.result.Heads = append(v.result.Heads, site.ChainHead)
	v.result.EntryCount += chain.last.Sequence
	return entriesBySubject, chain.checkEnd()
}

func (v *archiveVerifier) checkArchivedRun(site evidence.Site, run *evidence.Run, entries []database.AuditLog) error {
	key := recordKey{kindRun, run.ID}
	run.Version = v.versionsByID[run.TemplateVersionID]
	if run.Version == nil || run.CompletedAt == nil {
		return newMismatchError(key.String(), "template version or completedAt is missing")
	}
	// The newest correction of a step is the one that counts, so their order is not taken on trust.
	slices.SortStableFunc(run.Corrections, func(first, second evidence.Correction) int {
		return first.CreatedAt.Compare(second.CreatedAt)
	})
	if err := v.result.verifyRun(run, entries, v.openPhoto); err != nil {
		return err
	}
	if err := checkRows(v.tables, evidence.RunsTable, site, run, key); err != nil {
		return err
	}
	return checkRows(v.tables, evidence.AnswersTable, site, run, key)
}

func (v *archiveVerifier) openPhoto(photo evidence.Photo) (io.ReadCloser, error) {
	return v.archive.Open(photo.Path)
}

// checkManifestFiles requires the archive to hold each listed file once, and no other.
func checkManifestFiles(archive *zip.Reader, manifest evidence.Manifest) error {
	isExpected := map[string]bool{evidence.ManifestPath: true}
	for _, file := range manifest.Files {
		err := checkFile(file.Path, file.SHA256, func() (io.ReadCloser, error) { return archive.Open(file.Path) })
		if err != nil {
			return err
		}
		isExpected[file.Path] = true
	}
	for _, file := range archive.File {
		if !isExpected[file.Name] && !file.FileInfo().IsDir() {
			return newMismatchError(file.Name, "is repeated, or is not in the manifest")
		}
		delete(isExpected, file.Name)
	}
	return nil
}

// decodeLines calls visitValue for each JSON value in the file at path.
func decodeLines[Value any](archive *zip.Reader, path string, visitValue func(*Value) error) error {
	file, err := archive.Open(path)
	if err != nil {
		return newMismatchError(path, "cannot be read: %v", err)
	}
	defer file.Close()
	decoder := json.NewDecoder(file)
	for lineNumber := 1; ; lineNumber++ {
		var value Value
		err := decoder.Decode(&value)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return newMismatchError(path, "line %d cannot be read: %v", lineNumber, err)
		}
		if err := visitValue(&value); err != nil {
			return err
		}
	}
}
