// Package scoring holds the pure rules that turn answers into outcomes, a score and a verdict.
// The app has the same rules in src/scoring, and both are tested against testdata/cases.json.
package scoring

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"roundmark/server/internal/api"
)

// Outcome classifies the answer to one step.
type Outcome string

// The outcomes of a step.
const (
	OutcomeUnanswered Outcome = "unanswered"
	OutcomePass       Outcome = "pass"
	OutcomeFail       Outcome = "fail"
	OutcomeNA         Outcome = "na"
	// OutcomeRecorded is an answer that cannot pass or fail, such as a text.
	OutcomeRecorded Outcome = "recorded"
)

// PhotoAttachedValue is the value of a photo step that has at least one photo.
const PhotoAttachedValue = "attached"

var decimalPattern = regexp.MustCompile(`^-?\d{1,15}(\.\d{1,15})?$`)

// Response is the part of an answer that the rules read.
type Response struct {
	Value string `json:"value"`
	NA    bool   `json:"na"`
}

// IsEmpty reports whether the response leaves its step unanswered.
func (r Response) IsEmpty() bool {
	return !r.NA && strings.Trim(r.Value, " \t\r\n") == ""
}

// IsValidResponse reports whether step can hold response. An empty response is valid.
func IsValidResponse(step api.Step, response Response) bool {
	if response.NA {
		return response.Value == "" && (step.AllowNa || step.Type == api.StepTypePassfail)
	}
	return response.IsEmpty() || GetOutcome(step, response) != OutcomeUnanswered
}

// GetOutcome classifies response. A value that does not fit the step counts as unanswered.
func GetOutcome(step api.Step, response Response) Outcome {
	if response.NA {
		return OutcomeNA
	}
	if response.IsEmpty() {
		return OutcomeUnanswered
	}
	switch step.Type {
	case api.StepTypePassfail:
		return getBinaryOutcome(response.Value, "pass", "fail")
	case api.StepTypeYesno:
		if step.ExpectedAnswer != nil && *step.ExpectedAnswer == api.StepExpectedAnswerNo {
			return getBinaryOutcome(response.Value, "no", "yes")
		}
		return getBinaryOutcome(response.Value, "yes", "no")
	case api.StepTypeNumber:
		return getNumberOutcome(step, response.Value)
	case api.StepTypeChoice:
		return getChoiceOutcome(step, response.Value)
	case api.StepTypePhoto:
		if response.Value != PhotoAttachedValue {
			return OutcomeUnanswered
		}
	}
	return OutcomeRecorded
}

func getBinaryOutcome(value, passingValue, failingValue string) Outcome {
	switch value {
	case passingValue:
		return OutcomePass
	case failingValue:
		return OutcomeFail
	default:
		return OutcomeUnanswered
	}
}

func getNumberOutcome(step api.Step, value string) Outcome {
	number, err := strconv.ParseFloat(value, 64)
	switch {
	case err != nil || !decimalPattern.MatchString(value):
		return OutcomeUnanswered
	case step.Min == nil && step.Max == nil:
		return OutcomeRecorded
	case step.Min != nil && number < *step.Min, step.Max != nil && number > *step.Max:
		return OutcomeFail
	default:
		return OutcomePass
	}
}

func getChoiceOutcome(step api.Step, value string) Outcome {
	option, found := FindOption(step, value)
	switch {
	case !found:
		return OutcomeUnanswered
	case option.Outcome == api.ChoiceOptionOutcomePass:
		return OutcomePass
	case option.Outcome == api.ChoiceOptionOutcomeFail:
		return OutcomeFail
	default:
		return OutcomeNA
	}
}

// FindOption returns the option of a choice step that value names.
func FindOption(step api.Step, value string) (api.ChoiceOption, bool) {
	index := slices.IndexFunc(step.Options, func(option api.ChoiceOption) bool { return option.ID.String() == value })
	if index < 0 {
		return api.ChoiceOption{}, false
	}
	return step.Options[index], true
}
