package verification

import (
	"encoding/json"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// fields holds a record's values as text, by API field name. An absent value equals an empty one.
type fields map[string]string

// recordKey identifies a run or issue, or one of the records that belong to it.
type recordKey struct {
	kind string
	id   uuid.UUID
}

// The kinds of record, as a mismatch names them. An answer is identified by its step.
const (
	kindRun        = "run"
	kindAnswer     = "answer to step"
	kindCorrection = "correction"
	kindIssue      = "issue"
	kindComment    = "comment"
	kindPhoto      = "photo"
)

func (k recordKey) String() string {
	return k.kind + " " + k.id.String()
}

// loggedState is what the log says about one run or issue.
type loggedState struct {
	records map[recordKey]fields
	// keys lists the records in the order of their first entries.
	keys []recordKey
	// dueAt is the due time of a run's assignment. Every assignment is logged with one, so it is empty
	// only for an unscheduled run.
	dueAt string
}

// replayEntries applies a subject's entries in order, up to and including lastSequence.
func replayEntries(entries []database.AuditLog, lastSequence int64) (*loggedState, error) {
	state := &loggedState{records: map[recordKey]fields{}}
	for _, entry := range entries {
		if entry.Sequence > lastSequence {
			break
		}
		values, err := decodeNewValues(entry.Diff)
		if err != nil {
			return nil, newMismatchError(formatEntryName(entry.ChainID, entry.Sequence), "diff is invalid: %v", err)
		}
		state.applyEntry(entry, values)
	}
	return state, nil
}

func (s *loggedState) applyEntry(entry database.AuditLog, values fields) {
	switch auditlog.Entity(entry.Entity) {
	case auditlog.EntityAssignment:
		if dueAt, isSet := values["dueAt"]; isSet {
			s.dueAt = normaliseTime(dueAt)
		}
	case auditlog.EntityRun:
		s.applyRunEntry(entry, values)
	case auditlog.EntityAnswer:
		s.applyAnswerEntry(entry, values)
	case auditlog.EntityPhoto:
		s.applyPhotoEntry(entry, values)
	case auditlog.EntityIssue:
		if auditlog.Action(entry.Action) == auditlog.ActionCreated {
			values["createdAt"] = formatTime(&entry.OccurredAt)
		}
		s.mergeFields(recordKey{kindIssue, entry.EntityID}, values)
	case auditlog.EntityComment:
		s.mergeFields(recordKey{kindComment, entry.EntityID}, addAuthorship(values, entry))
	}
}

func (s *loggedState) applyRunEntry(entry database.AuditLog, values fields) {
	switch auditlog.Action(entry.Action) {
	case auditlog.ActionCreated:
		values["startedAt"] = formatTime(&entry.OccurredAt)
	case auditlog.ActionUpdated:
		if startedAt, isSet := values["startedAt"]; isSet {
			values["startedAt"] = normaliseTime(startedAt)
		}
	case auditlog.ActionCompleted:
		values["completedAt"], values["performerId"] = formatTime(&entry.OccurredAt), formatOptional(entry.ActorID)
	default:
		return
	}
	s.mergeFields(recordKey{kindRun, entry.EntityID}, values)
}

// applyAnswerEntry skips superseded edits and those after completion, which are never stored.
func (s *loggedState) applyAnswerEntry(entry database.AuditLog, values fields) {
	switch auditlog.Action(entry.Action) {
	case auditlog.ActionCreated, auditlog.ActionUpdated:
		if stepID, err := uuid.Parse(values["stepId"]); err == nil {
			s.mergeFields(recordKey{kindAnswer, stepID}, fields{
				"id": entry.EntityID.String(), "value": values["value"], "na": values["na"], "note": values["note"],
			})
		}
	case auditlog.ActionCorrected:
		s.mergeFields(recordKey{kindCorrection, entry.EntityID}, addAuthorship(values, entry))
	}
}

func (s *loggedState) applyPhotoEntry(entry database.AuditLog, values fields) {
	key := recordKey{kindPhoto, entry.EntityID}
	switch action := auditlog.Action(entry.Action); action {
	case auditlog.ActionCreated, auditlog.ActionAfterCompletion:
		values["authorId"], values["takenAt"] = formatOptional(entry.ActorID), formatTime(&entry.OccurredAt)
		values["afterCompletion"] = formatFlag(action == auditlog.ActionAfterCompletion)
	case auditlog.ActionDeleted:
		values["deletedAt"], values["hasFile"] = formatTime(&entry.OccurredAt), formatFlag(false)
	case auditlog.ActionUploaded:
		values["hasFile"] = formatFlag(s.records[key]["deletedAt"] == "")
	}
	s.mergeFields(key, values)
}

func (s *loggedState) mergeFields(key recordKey, values fields) {
	if s.records[key] == nil {
		s.records[key] = fields{}
		s.keys = append(s.keys, key)
	}
	maps.Copy(s.records[key], values)
}

func addAuthorship(values fields, entry database.AuditLog) fields {
	values["authorId"], values["createdAt"] = formatOptional(entry.ActorID), formatTime(&entry.OccurredAt)
	return values
}

func decodeNewValues(diffJSON string) (fields, error) {
	var diff auditlog.Diff
	if err := json.Unmarshal([]byte(diffJSON), &diff); err != nil {
		return nil, err
	}
	values := make(fields, len(diff))
	for name, change := range diff {
		values[name] = ""
		if change.To != nil {
			values[name] = fmt.Sprint(change.To)
		}
	}
	return values, nil
}

// normaliseTime rewrites a time from a diff as formatTime does. Other text is left as it is.
func normaliseTime(text string) string {
	instant, err := time.Parse(time.RFC3339Nano, text)
	if err != nil {
		return text
	}
	return formatTime(&instant)
}

// formatTime uses PostgreSQL's precision.
func formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.UTC().Truncate(time.Microsecond).Format(time.RFC3339Nano)
}

func formatOptional[Value any](value *Value) string {
	if value == nil {
		return ""
	}
	return fmt.Sprint(*value)
}

// formatFlag returns nothing for false, which a diff leaves out.
func formatFlag(isSet bool) string {
	if isSet {
		return "true"
	}
	return ""
}
