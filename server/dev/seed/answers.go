package seed

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

// typicalValuesByPrompt holds the passing answers to number and text steps.
var typicalValuesByPrompt = map[string][]string{
	"Difference between the counted float and the expected float": strings.Fields("0 0 0 0 0 -0.2 0.1 -0.5"),
	"Difference between the counted cash and the till report":     strings.Fields("0 0 -0.45 0.2 -1.1 2.05 -3"),

	"Dairy fridge temperature":                        strings.Fields("2.4 2.8 3.1 3.3 3.6 3.9 4.2 4.7"),
	"Meat and fish fridge temperature":                strings.Fields("0.9 1.4 1.8 2 2.3 2.7 3.2"),
	"Walk-in cold room temperature":                   strings.Fields("2.1 2.6 2.9 3.2 3.5 4"),
	"Display freezer temperature":                     strings.Fields("-18.5 -19 -19.6 -20.2 -21 -21.7"),
	"Stockroom freezer temperature":                   strings.Fields("-20 -20.8 -21.5 -22.3 -23"),
	"Temperature of the warmest chilled food":         strings.Fields("3.8 4.4 4.9 5.6 6.2"),
	"Temperature of the warmest freezer":              strings.Fields("-18.4 -19.1 -20 -20.6"),
	"Core temperature of the coolest hot-held food":   strings.Fields("65 68.5 71 74.2"),
	"Probe thermometer reading in iced water":         strings.Fields("-0.3 0 0.1 0.4"),
	"Smallest gap between stock and a sprinkler head": strings.Fields("55 60 75 90"),
	"Battery charge or fuel level":                    strings.Fields("55 70 80 95 100"),

	"Truck number":                   {"FLT-01", "FLT-02", "FLT-03"},
	"Which call point did you test?": {"Front entrance", "Stockroom door", "Staff room", "Delivery bay"},
	"Notes for the day team":         {"Bread delivery is running an hour late.", "New meal deal starts today."},
	"Handover notes for the opening team": {
		"Two cages of ambient stock still to work.", "Till 2 is low on receipt rolls.",
	},
	"Who recounted the cash, and which till is out?": {"The shift leader recounted. Till 2."},
	"Actions agreed with the manager on duty":        {"Go through today's findings at the next team briefing."},
}

// optionalAnswerRate is the share of optional steps that are answered.
const optionalAnswerRate = 0.15

// sampleAnswers answers the visible steps of content in order.
func (s *site) sampleAnswers(plan runPlan, content api.TemplateContent) []answer {
	var answers []answer
	responses := map[uuid.UUID]scoring.Response{}
	// An answer can reveal later steps, so the visible steps are listed again after each one.
	for index := 0; !plan.isUnfinished || index < unfinishedStepCount; index++ {
		visibleSteps := scoring.EvaluateRun(content, responses).Steps
		if index == len(visibleSteps) {
			break
		}
		step := visibleSteps[index].Step
		if step.Required || s.sampleBool(optionalAnswerRate) {
			answer := s.sampleAnswer(plan, step)
			answers, responses[step.ID] = append(answers, answer), answer.Response
		}
	}
	return answers
}

func (s *site) sampleAnswer(plan runPlan, step *api.Step) answer {
	result := answer{step: step, finding: s.sampleFinding(plan, step.Prompt)}
	typicalValues := typicalValuesByPrompt[step.Prompt]
	switch {
	case result.finding != nil:
		result.Value = result.finding.value
	case len(typicalValues) > 0:
		result.Value = typicalValues[s.random.IntN(len(typicalValues))]
	case step.Type == api.StepTypeSignature:
		result.Value = plan.performer.name
	case step.Prompt == "Hour meter reading":
		result.Value = strconv.Itoa(4800 - int(s.demo.endTime.Sub(s.clock.Now()).Hours()/4))
	case strings.HasPrefix(step.Prompt, "Oil and coolant"): // The depot's trucks are electric.
		result.NA = true
	default:
		result.Value = getPassingValue(*step)
	}
	return result
}

func (s *site) sampleFinding(plan runPlan, prompt string) *finding {
	if plan.finding != nil && plan.finding.prompt == prompt {
		return plan.finding
	}
	for index, finding := range findings {
		if finding.prompt == prompt && s.sampleBool(finding.rate*s.failureFactor) {
			return &findings[index]
		}
	}
	return nil
}

// getPassingValue returns the empty string for a step without a fixed set of answers.
func getPassingValue(step api.Step) string {
	for _, value := range templates.ListSelectableValues(step) {
		if scoring.GetOutcome(step, scoring.Response{Value: value}) == scoring.OutcomePass {
			return value
		}
	}
	return ""
}
