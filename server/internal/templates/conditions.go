package templates

import (
	"slices"

	"roundmark/server/internal/api"
	"roundmark/server/internal/scoring"
)

// canMeetCondition reports whether some answer to source satisfies condition.
func canMeetCondition(source api.Step, condition api.Condition) bool {
	switch {
	case condition.Value != nil && condition.Outcome == nil:
		return slices.Contains(ListSelectableValues(source), *condition.Value)
	case condition.Outcome != nil && condition.Value == nil:
		return canHaveOutcome(source, scoring.Outcome(*condition.Outcome))
	default:
		return false
	}
}

// ListSelectableValues returns the answers that a step offers, or nil if its answer is not one of
// a fixed set.
func ListSelectableValues(step api.Step) []string {
	switch step.Type {
	case api.StepTypePassfail:
		return []string{"pass", "fail"}
	case api.StepTypeYesno:
		return []string{"yes", "no"}
	case api.StepTypeChoice:
		values := make([]string, len(step.Options))
		for index, option := range step.Options {
			values[index] = option.ID.String()
		}
		return values
	default:
		return nil
	}
}

func canHaveOutcome(step api.Step, outcome scoring.Outcome) bool {
	if outcome == scoring.OutcomeNA && scoring.IsValidResponse(step, scoring.Response{NA: true}) {
		return true
	}
	if step.Type == api.StepTypeNumber {
		return outcome != scoring.OutcomeNA && (step.Min != nil || step.Max != nil)
	}
	return slices.ContainsFunc(ListSelectableValues(step), func(value string) bool {
		return scoring.GetOutcome(step, scoring.Response{Value: value}) == outcome
	})
}
