package runs

import (
	"bytes"
	"cmp"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

// AnswersByStep holds a run's answers by step ID.
type AnswersByStep map[uuid.UUID]database.Answer

func (a AnswersByStep) evaluateRun(content api.TemplateContent) scoring.Evaluation {
	responses := make(map[uuid.UUID]scoring.Response, len(a))
	for stepID, answer := range a {
		responses[stepID] = toResponse(answer)
	}
	return scoring.EvaluateRun(content, responses)
}

func (a AnswersByStep) listAnswers() []database.Answer {
	return slices.AppendSeq(make([]database.Answer, 0, len(a)), maps.Values(a))
}

// overlayEdits returns a copy in which each edit replaces the answer to its step.
func (a AnswersByStep) overlayEdits(edits []edit) AnswersByStep {
	answers := make(AnswersByStep, max(len(a), len(edits)))
	maps.Copy(answers, a)
	for _, edit := range edits {
		answers[edit.StepID] = edit.Answer
	}
	return answers
}

func toResponse(answer database.Answer) scoring.Response {
	return scoring.Response{Value: answer.Value, NA: answer.Na}
}

// edit is one pushed answer. A replayed edit has the author, time and content first recorded for
// its ID, whoever sends it again.
type edit struct {
	database.Answer
	isNew bool
	// stampedAt is a new edit's uncorrected answeredAt.
	stampedAt time.Time
}

func (p *Push) resolveEdits() ([]edit, error) {
	edits := make([]edit, len(p.Input.Answers))
	for index, input := range p.Input.Answers {
		var err error
		if edits[index], err = p.resolveEdit(input); err != nil {
			return nil, err
		}
	}
	return edits, nil
}

func (p *Push) resolveEdit(input api.AnswerEdit) (edit, error) {
	if stored, isStored := p.StoredAnswers[input.StepID]; isStored && stored.ID == input.ID {
		return edit{Answer: stored}, nil
	}
	entry, isLogged := p.LoggedEntries[input.ID]
	if !isLogged {
		return edit{Answer: p.buildAnswer(input), isNew: true, stampedAt: input.AnsweredAt}, nil
	}
	if entry.Entity == string(auditlog.EntityAnswer) {
		answer, err := decodeAnswerEntry(entry)
		if err != nil || answer.StepID == input.StepID {
			return edit{Answer: answer}, err
		}
	}
	return edit{}, apperror.NewValidationError("answer_invalid",
		"id %s is in use and is not an edit of step %s", input.ID, input.StepID)
}

func (p *Push) buildAnswer(input api.AnswerEdit) database.Answer {
	return database.Answer{
		OrgID:      p.Member.OrgID,
		RunID:      p.Input.ID,
		StepID:     input.StepID,
		ID:         input.ID,
		AuthorID:   p.Member.ID,
		AnsweredAt: p.correctAnsweredAt(input),
		ReceivedAt: p.Clock.Now,
		Na:         input.Na,
		Value:      input.Value,
		Note:       input.Note,
		SessionID:  p.Member.SessionID,
	}
}

// correctAnsweredAt converts the edit's time to the server's. Once a phone's clock has jumped, its
// edits are shifted by different amounts, which could put a new edit before the one that it
// replaces. A phone sends its edits in order, so the new one is then dated just after the other.
func (p *Push) correctAnsweredAt(input api.AnswerEdit) time.Time {
	corrected := p.Clock.CorrectTime(input.AnsweredAt)
	previous := p.StoredAnswers[input.StepID]
	if previous.AuthorID != p.Member.ID || previous.SessionID != p.Member.SessionID {
		return corrected
	}
	if p.Clock.IsUnreliable(input.AnsweredAt) || slices.Contains(p.StoredRun.Flags, string(api.RunFlagClockChanged)) {
		return clock.GetLater(corrected, previous.AnsweredAt.Add(time.Microsecond))
	}
	return corrected
}

// mergeAnswers returns the run's answers after edits, and an audit entry for each new edit and
// each restored one.
func (p *Push) mergeAnswers(edits []edit) (AnswersByStep, []auditlog.Entry) {
	winningEdits := make([]edit, 0, len(edits))
	entries := make([]auditlog.Entry, 0, len(edits))
	for _, edit := range edits {
		stored, isStored := p.StoredAnswers[edit.StepID]
		switch {
		case !isStored:
			winningEdits = append(winningEdits, edit)
			entries = append(entries, p.buildAnswerEntry(auditlog.ActionCreated, stored, edit.Answer))
		case p.shouldReplace(stored, edit):
			winningEdits = append(winningEdits, edit)
			entries = append(entries, p.buildAnswerEntry(auditlog.ActionUpdated, stored, edit.Answer))
		case edit.isNew:
			entries = append(entries, p.buildAnswerEntry(auditlog.ActionSuperseded, database.Answer{}, edit.Answer))
		}
	}
	return p.StoredAnswers.overlayEdits(winningEdits), entries
}

// shouldReplace applies the conflict rule: the later answeredAt wins and the edit ID breaks a tie,
// except that a submitted value always replaces an empty one.
func (p *Push) shouldReplace(stored database.Answer, edit edit) bool {
	if p.Input.Submission != nil && toResponse(stored).IsEmpty() && !toResponse(edit.Answer).IsEmpty() {
		return true
	}
	order := cmp.Or(edit.AnsweredAt.Compare(stored.AnsweredAt), bytes.Compare(edit.ID[:], stored.ID[:]))
	return edit.isNew && order > 0
}

// listChangedAnswers returns the answers that are new, or that began or ceased to be a
// non-conformity because a condition showed or hid their step.
func (p *Push) listChangedAnswers(answers AnswersByStep, evaluation scoring.Evaluation) []database.Answer {
	changedAnswers := make([]database.Answer, 0, len(p.Input.Answers))
	for step := range templates.IterateSteps(p.Version.Content) {
		answer, stored := answers[step.ID], p.StoredAnswers[step.ID]
		answer.NonConformity = evaluation.Outcomes[step.ID] == scoring.OutcomeFail
		if answer.ID != stored.ID || answer.NonConformity != stored.NonConformity {
			changedAnswers = append(changedAnswers, answer)
		}
	}
	return changedAnswers
}

// evaluatePushedAnswers evaluates the run as the pushing phone sees it.
func (p *Push) evaluatePushedAnswers(edits []edit) scoring.Evaluation {
	return p.StoredAnswers.overlayEdits(edits).evaluateRun(p.Version.Content)
}
