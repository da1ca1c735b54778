package history

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// auditEntry is a row of the audit log with its diff decoded.
type auditEntry struct {
	database.ListChangeLogEntriesRow
	diff auditDiff
}

// change holds the zero value for a side that the diff lacks.
type change[Value any] struct {
	From, To Value
}

// auditDiff holds the fields of a diff that a change log shows.
type auditDiff struct {
	StepID             change[uuid.UUID]
	Value              change[string]
	NA                 change[bool]
	Note               change[string]
	Reason             change[string]
	AssigneeID         change[uuid.UUID]
	DueAt              change[time.Time]
	CancelCause        change[api.CancelCause]
	CancelReason       change[string]
	StartedAt          change[time.Time]
	ScoreTenths        change[*int]
	Verdict            change[api.Verdict]
	NonConformityCount change[*int]
	Flags              change[[]api.RunFlag]
	Title              change[string]
	Description        change[string]
	Severity           change[api.Severity]
	Status             change[api.IssueStatus]
	OwnerID            change[uuid.UUID]
	DueDate            change[*types.Date]
	AnswerChanged      change[bool]
	Text               change[string]
}

func decodeEntries(rows []database.ListChangeLogEntriesRow) ([]auditEntry, error) {
	entries := make([]auditEntry, len(rows))
	for index, row := range rows {
		entries[index].ListChangeLogEntriesRow = row
		if err := json.Unmarshal([]byte(row.Diff), &entries[index].diff); err != nil {
			return nil, fmt.Errorf("decode diff of audit entry %d: %w", row.Sequence, err)
		}
	}
	return entries, nil
}

func (e auditEntry) getKind() api.ChangeKind {
	kind := api.ChangeKind(e.Entity + "_" + e.Action)
	switch {
	case kind.Valid():
		return kind
	case e.diff.CancelCause.To != "":
		// An update that gives a cancelled assignment a new cause.
		return api.ChangeKindAssignmentCancelled
	default:
		return api.ChangeKindOther
	}
}
