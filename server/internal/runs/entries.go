package runs

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

func (p *Push) buildRunEntry(action auditlog.Action, occurredAt time.Time, diff auditlog.Diff) auditlog.Entry {
	return auditlog.Entry{
		SiteID:     p.Site.ID,
		Entity:     auditlog.EntityRun,
		EntityID:   p.Input.ID,
		SubjectID:  p.Input.ID,
		Action:     action,
		OccurredAt: occurredAt,
		Diff:       diff,
	}
}

// buildAnswerEntry describes an edit under the edit's ID, by which a replay is recognised. The
// entry holds the whole edit, unchanged fields included, so that decodeAnswerEntry can restore it.
func (p *Push) buildAnswerEntry(action auditlog.Action, previous, answer database.Answer) auditlog.Entry {
	diff := auditlog.Diff{"stepId": {To: answer.StepID}}
	addField(diff, "value", previous.Value, answer.Value)
	addField(diff, "na", previous.Na, answer.Na)
	addField(diff, "note", previous.Note, answer.Note)
	return auditlog.Entry{
		SiteID:     p.Site.ID,
		Entity:     auditlog.EntityAnswer,
		EntityID:   answer.ID,
		SubjectID:  p.Input.ID,
		Action:     action,
		OccurredAt: answer.AnsweredAt,
		Diff:       diff,
	}
}

// addField records those of from and to that are not the zero value.
func addField[Value comparable](diff auditlog.Diff, field string, from, to Value) {
	var zero Value
	var change auditlog.Change
	if from != zero {
		change.From = from
	}
	if to != zero {
		change.To = to
	}
	if change != (auditlog.Change{}) {
		diff[field] = change
	}
}

// decodeAnswerEntry returns the edit that buildAnswerEntry described in entry.
func decodeAnswerEntry(entry database.AuditLog) (database.Answer, error) {
	var diff struct {
		StepID      struct{ To uuid.UUID }
		Value, Note struct{ To string }
		Na          struct{ To bool }
	}
	if err := json.Unmarshal([]byte(entry.Diff), &diff); err != nil {
		return database.Answer{}, fmt.Errorf("decode diff of edit %s: %w", entry.EntityID, err)
	}
	return database.Answer{
		OrgID:      entry.OrgID,
		RunID:      entry.SubjectID,
		StepID:     diff.StepID.To,
		ID:         entry.EntityID,
		AuthorID:   *entry.ActorID,
		AnsweredAt: entry.OccurredAt,
		ReceivedAt: entry.ReceivedAt,
		Na:         diff.Na.To,
		Value:      diff.Value.To,
		Note:       diff.Note.To,
	}, nil
}
