package runs

import (
	"slices"

	"roundmark/server/internal/database"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/scoring"
)

// planFailures lists the steps whose issue must be created, updated or marked as changed. Before
// completion a failure gets its issue only once it has a note or a photo.
func (p *Push) planFailures(
	changes *Changes, answers AnswersByStep, evaluation scoring.Evaluation, photos mergedPhotos,
) {
	for _, answer := range changes.Answers {
		if p.StoredAnswers[answer.StepID].NonConformity && !answer.NonConformity {
			changes.ClearedStepIDs = append(changes.ClearedStepIDs, answer.StepID)
		}
	}
	for _, result := range evaluation.Steps {
		if result.Outcome != scoring.OutcomeFail {
			continue
		}
		answer, stored := answers[result.Step.ID], p.StoredAnswers[result.Step.ID]
		isChanged := answer.ID != stored.ID || !stored.NonConformity || photos.isStepChanged[answer.StepID]
		if p.Input.Submission != nil || isChanged && photos.hasEvidence(answer) {
			changes.Failures = append(changes.Failures, p.buildFailure(answer))
		}
	}
}

// planSupersededFailures gives a failing edit that lost the issue that it would have got by
// arriving first, so that the outcome does not depend on which phone reconnects first.
func (p *Push) planSupersededFailures(
	changes *Changes, edits []edit, answers AnswersByStep, evaluation scoring.Evaluation, photos mergedPhotos,
) {
	isSuperseded := func(edit edit) bool { return edit.isNew && answers[edit.StepID].ID != edit.ID }
	if !slices.ContainsFunc(edits, isSuperseded) {
		return
	}
	pushedOutcomes := p.evaluatePushedAnswers(edits).Outcomes
	for _, edit := range edits {
		isFailure := pushedOutcomes[edit.StepID] == scoring.OutcomeFail && photos.hasEvidence(edit.Answer)
		if isSuperseded(edit) && isFailure && evaluation.Outcomes[edit.StepID] != scoring.OutcomeFail {
			changes.Failures = append(changes.Failures, p.buildUnstoredFailure(edit.Answer))
			changes.ClearedStepIDs = append(changes.ClearedStepIDs, edit.StepID)
		}
	}
}

func (p *Push) buildFailure(answer database.Answer) issues.Failure {
	return issues.Failure{
		Step:       p.Version.StepsByID[answer.StepID],
		Note:       answer.Note,
		AuthorID:   answer.AuthorID,
		AnsweredAt: answer.AnsweredAt,
	}
}

// buildUnstoredFailure describes an edit that is only in the change log. It can create an issue,
// but does not change the issue of the stored answer.
func (p *Push) buildUnstoredFailure(answer database.Answer) issues.Failure {
	failure := p.buildFailure(answer)
	failure.AfterCompletion = true
	return failure
}
