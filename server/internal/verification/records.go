package verification

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"maps"
	"slices"
	"strconv"

	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
	"roundmark/server/internal/runs"
)

// storedRecord holds the fields of a record that the log must agree with.
type storedRecord struct {
	key    recordKey
	fields fields
}

// checkRun compares run with its entries, which the caller has found to be part of the chain.
func checkRun(run *evidence.Run, entries []database.AuditLog) error {
	logged, err := replayEntries(entries, run.LogSequence)
	if err != nil {
		return err
	}
	key := recordKey{kindRun, run.ID}
	if err := compareRecords(key, describeRun(run), logged); err != nil {
		return err
	}
	err = compareFields(key.String(), fields{"dueAt": formatTime(run.DueAt)}, fields{"dueAt": logged.dueAt})
	if err != nil {
		return err
	}
	if run.CompletedAt == nil {
		return nil
	}
	return compareFields(key.String()+", recalculated", recalculateResults(run), logged.records[key])
}

// checkIssue compares issue with its entries, which the caller has found to be part of the chain.
func checkIssue(issue *evidence.Issue, entries []database.AuditLog) error {
	logged, err := replayEntries(entries, issue.LogSequence)
	if err != nil {
		return err
	}
	return compareRecords(recordKey{kindIssue, issue.ID}, describeIssue(issue), logged)
}

// compareRecords requires the stored and the logged records of subject to be the same.
func compareRecords(subject recordKey, stored []storedRecord, logged *loggedState) error {
	isStored := make(map[recordKey]bool, len(stored))
	for _, record := range stored {
		name := formatRecordName(subject, record.key)
		loggedFields, isLogged := logged.records[record.key]
		if !isLogged || isStored[record.key] {
			return newMismatchError(name, "is not in the log")
		}
		if err := compareFields(name, record.fields, loggedFields); err != nil {
			return err
		}
		isStored[record.key] = true
	}
	for _, key := range logged.keys {
		if !isStored[key] {
			return newRemovedRecordError(formatRecordName(subject, key))
		}
	}
	return nil
}

func compareFields(recordName string, stored, logged fields) error {
	for _, name := range slices.Sorted(maps.Keys(stored)) {
		if stored[name] != logged[name] {
			return newMismatchError(recordName, "%s is %q, but the log has %q", name, stored[name], logged[name])
		}
	}
	return nil
}

func newRemovedRecordError(recordName string) error {
	return newMismatchError(recordName, "is in the log, but its record is missing")
}

func formatRecordName(subject, key recordKey) string {
	if key == subject {
		return key.String()
	}
	return fmt.Sprintf("%s of %s", key, subject)
}

func describeRun(run *evidence.Run) []storedRecord {
	flags := ""
	if len(run.Flags) > 0 {
		flags = fmt.Sprint(run.Flags)
	}
	records := []storedRecord{{recordKey{kindRun, run.ID}, fields{
		"templateVersionId": run.TemplateVersionID.String(), "flags": flags, "digest": run.Digest,
		"startedAt": formatTime(&run.StartedAt), "completedAt": formatTime(run.CompletedAt),
		"scoreTenths": formatOptional(run.ScoreTenths), "verdict": formatOptional(run.Verdict),
	}}}
	if run.CompletedAt != nil {
		records[0].fields["performerId"] = run.PerformerID.String()
		records[0].fields["nonConformityCount"] = strconv.Itoa(run.NonConformityCount)
	}
	for _, answer := range run.Answers {
		records = append(records, storedRecord{recordKey{kindAnswer, answer.StepID}, fields{
			"id": answer.ID.String(), "value": answer.Value, "na": formatFlag(answer.NA), "note": answer.Note,
		}})
	}
	for _, correction := range run.Corrections {
		records = append(records, storedRecord{recordKey{kindCorrection, correction.ID}, fields{
			"stepId": correction.StepID.String(), "value": correction.Value, "na": formatFlag(correction.NA),
			"reason": correction.Reason, "authorId": correction.AuthorID.String(),
			"createdAt": formatTime(&correction.CreatedAt),
		}})
	}
	return append(records, database.MapRows(run.Photos, describePhoto)...)
}

func describeIssue(issue *evidence.Issue) []storedRecord {
	records := []storedRecord{{recordKey{kindIssue, issue.ID}, fields{
		"title": issue.Title, "description": issue.Description, "severity": issue.Severity, "status": issue.Status,
		"createdAt": formatTime(&issue.CreatedAt),
	}}}
	for _, comment := range issue.Comments {
		records = append(records, storedRecord{recordKey{kindComment, comment.ID}, fields{
			"text": comment.Text, "authorId": comment.AuthorID.String(), "createdAt": formatTime(&comment.CreatedAt),
		}})
	}
	return append(records, database.MapRows(issue.Photos, describePhoto)...)
}

func describePhoto(photo evidence.Photo) storedRecord {
	return storedRecord{recordKey{kindPhoto, photo.ID}, fields{
		"sha256": photo.SHA256, "source": photo.Source, "authorId": photo.AuthorID.String(),
		"stepId": formatOptional(photo.StepID), "commentId": formatOptional(photo.CommentID),
		"takenAt": formatTime(&photo.TakenAt), "deletedAt": formatTime(photo.DeletedAt),
		"afterCompletion": formatFlag(photo.AfterCompletion), "hasFile": formatFlag(photo.Path != ""),
	}}
}

// recalculateResults derives from a completed run's answers what its completion entry recorded.
func recalculateResults(run *evidence.Run) fields {
	answers := database.MapRows(run.Answers, func(answer evidence.Answer) database.Answer {
		return database.Answer{
			ID: answer.ID, StepID: answer.StepID, AuthorID: answer.AuthorID, AnsweredAt: answer.AnsweredAt,
			Na: answer.NA, Value: answer.Value, Note: answer.Note,
		}
	})
	photos := database.MapRows(run.Photos, func(photo evidence.Photo) database.Photo {
		return database.Photo{
			ID: photo.ID, StepID: photo.StepID, Sha256: photo.SHA256,
			DeletedAt: photo.DeletedAt, AfterCompletion: photo.AfterCompletion,
		}
	})
	evaluation := run.Evaluate(nil)
	return fields{
		"digest":             hex.EncodeToString(runs.CalculateDigest(answers, photos)),
		"scoreTenths":        formatOptional(evaluation.ScoreTenths),
		"verdict":            formatOptional(evaluation.Verdict),
		"nonConformityCount": strconv.Itoa(evaluation.NonConformityCount),
	}
}

// openPhotoFunc opens a photo's file. For a missing file its error wraps fs.ErrNotExist.
type openPhotoFunc func(evidence.Photo) (io.ReadCloser, error)

// checkPhotoFiles hashes the file of each photo of subject that has one, and returns their number.
func checkPhotoFiles(subject recordKey, photos []evidence.Photo, openPhoto openPhotoFunc) (int, error) {
	fileCount := 0
	for _, photo := range photos {
		if photo.Path == "" {
			continue
		}
		name := formatRecordName(subject, recordKey{kindPhoto, photo.ID})
		if err := checkFile(name, photo.SHA256, func() (io.ReadCloser, error) { return openPhoto(photo) }); err != nil {
			return 0, err
		}
		fileCount++
	}
	return fileCount, nil
}

func checkFile(recordName, expectedHash string, openFile func() (io.ReadCloser, error)) error {
	file, err := openFile()
	if errors.Is(err, fs.ErrNotExist) {
		return newMismatchError(recordName, "file is missing")
	}
	if err != nil {
		return fmt.Errorf("open %s: %w", recordName, err)
	}
	defer file.Close()
	hash := sha256.New()
	if _, err := io.Copy(hash, file); err != nil {
		return fmt.Errorf("read %s: %w", recordName, err)
	}
	if actualHash := hex.EncodeToString(hash.Sum(nil)); actualHash != expectedHash {
		return newMismatchError(recordName, "file has SHA-256 %s; expected %s", actualHash, expectedHash)
	}
	return nil
}
