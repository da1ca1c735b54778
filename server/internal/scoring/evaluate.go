package scoring

import (
	"github.com/google/uuid"

	"roundmark/server/internal/api"
)

// StepResult is a visible step with its outcome.
type StepResult struct {
	Step    *api.Step
	Outcome Outcome
}

// Evaluation is the state of a run. Steps hidden by a condition are not part of it.
type Evaluation struct {
	// Steps lists the visible steps in template order.
	Steps []StepResult
	// Outcomes maps the ID of each visible step to its outcome.
	Outcomes           map[uuid.UUID]Outcome
	AnsweredCount      int
	NonConformityCount int
	// ScoreTenths is nil when no answered step carries weight.
	ScoreTenths *int
	// Verdict is nil unless the template has a pass mark or a critical step.
	Verdict *api.Verdict
}

// EvaluateRun applies the rules of content to responses, which are keyed by step ID.
func EvaluateRun(content api.TemplateContent, responses map[uuid.UUID]Response) Evaluation {
	evaluation := Evaluation{
		Steps: make([]StepResult, 0, len(responses)), Outcomes: make(map[uuid.UUID]Outcome, len(responses)),
	}
	hasVerdict := content.PassMarkTenths != nil
	for _, section := range content.Sections {
		isSectionVisible := isConditionMet(section.Condition, evaluation.Outcomes, responses)
		for index := range section.Steps {
			step := &section.Steps[index]
			hasVerdict = hasVerdict || step.Critical
			if isSectionVisible && isConditionMet(step.Condition, evaluation.Outcomes, responses) {
				evaluation.addStep(step, GetOutcome(*step, responses[step.ID]))
			}
		}
	}
	evaluation.ScoreTenths = CalculateScoreTenths(sumWeights(evaluation.Steps))
	if hasVerdict {
		evaluation.Verdict = new(decideVerdict(evaluation, content.PassMarkTenths))
	}
	return evaluation
}

// CalculateScoreTenths returns the percentage in tenths, rounded half up, or nil for no weight.
func CalculateScoreTenths(passingWeight, totalWeight int) *int {
	if totalWeight == 0 {
		return nil
	}
	return new((2000*passingWeight + totalWeight) / (2 * totalWeight))
}

func (e *Evaluation) addStep(step *api.Step, outcome Outcome) {
	e.Steps = append(e.Steps, StepResult{Step: step, Outcome: outcome})
	e.Outcomes[step.ID] = outcome
	if outcome != OutcomeUnanswered {
		e.AnsweredCount++
	}
	if outcome == OutcomeFail {
		e.NonConformityCount++
	}
}

// isConditionMet is false when the condition's step is hidden, whatever answer it still holds.
func isConditionMet(
	condition *api.Condition, visibleOutcomes map[uuid.UUID]Outcome, responses map[uuid.UUID]Response,
) bool {
	if condition == nil {
		return true
	}
	outcome, isVisible := visibleOutcomes[condition.StepID]
	if !isVisible {
		return false
	}
	if condition.Outcome != nil {
		return outcome == Outcome(*condition.Outcome)
	}
	return condition.Value != nil && responses[condition.StepID].Value == *condition.Value
}

func sumWeights(results []StepResult) (passingWeight, totalWeight int) {
	for _, result := range results {
		if result.Outcome == OutcomePass {
			passingWeight += result.Step.Weight
		}
		if result.Outcome == OutcomePass || result.Outcome == OutcomeFail {
			totalWeight += result.Step.Weight
		}
	}
	return passingWeight, totalWeight
}

func decideVerdict(evaluation Evaluation, passMarkTenths *int) api.Verdict {
	for _, result := range evaluation.Steps {
		if result.Step.Critical && result.Outcome == OutcomeFail {
			return api.VerdictFailed
		}
	}
	if passMarkTenths != nil && evaluation.ScoreTenths != nil && *evaluation.ScoreTenths < *passMarkTenths {
		return api.VerdictFailed
	}
	return api.VerdictPassed
}
