// Package verification checks the audit log's hash chains, and checks runs, issues and photo files
// against them. docs/audit-log.md says what that proves.
package verification

import (
	"fmt"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
)

// Result counts what a successful verification checked.
type Result struct {
	// Heads holds the head of each chain.
	Heads      []auditlog.Head
	EntryCount int64
	RunCount   int
	IssueCount int
	PhotoCount int
}

// verifyRun checks run and its photo files, and counts them.
func (r *Result) verifyRun(run *evidence.Run, entries []database.AuditLog, openPhoto openPhotoFunc) error {
	if err := checkRun(run, entries); err != nil {
		return err
	}
	fileCount, err := checkPhotoFiles(recordKey{kindRun, run.ID}, run.Photos, openPhoto)
	r.RunCount++
	r.PhotoCount += fileCount
	return err
}

// verifyIssue checks issue and its photo files, and counts them.
func (r *Result) verifyIssue(issue *evidence.Issue, entries []database.AuditLog, openPhoto openPhotoFunc) error {
	if err := checkIssue(issue, entries); err != nil {
		return err
	}
	fileCount, err := checkPhotoFiles(recordKey{kindIssue, issue.ID}, issue.Photos, openPhoto)
	r.IssueCount++
	r.PhotoCount += fileCount
	return err
}

// MismatchError names the first record that differs. Any other error means that the check could
// not be completed.
type MismatchError struct {
	Record string
	Detail string
}

func (e *MismatchError) Error() string {
	return e.Record + ": " + e.Detail
}

func newMismatchError(record, format string, args ...any) error {
	return &MismatchError{Record: record, Detail: fmt.Sprintf(format, args...)}
}
