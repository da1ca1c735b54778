package procedure

import (
	"cmp"
	"errors"
	"math"
	"regexp"
	"strings"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
)

// The limits of TemplateContent in openapi.yaml.
const (
	maxTitleLength    = 200
	maxPromptLength   = 1_000
	maxUnitLength     = 20
	maxGuidanceLength = 10_000
	maxOptionCount    = 20
	maxWeight         = 10
)

var (
	// blankPattern matches what people type in a cell that does not apply.
	blankPattern = regexp.MustCompile(`(?i)^(?:[-–—_☐]*|n[/.]?a\.?)$`)
	// headerUnitPattern captures the unit of "Max (bar)" or "Max °C".
	headerUnitPattern = regexp.MustCompile(`[(\[]([^\s)\]]{1,5})[)\]]$|(°[CF])$`)
)

// stepColumns are applied to a step in this order.
var stepColumns = []api.ColumnMeaning{
	api.ColumnMeaningType, api.ColumnMeaningUnit, api.ColumnMeaningRange, api.ColumnMeaningMin, api.ColumnMeaningMax,
	api.ColumnMeaningOptions, api.ColumnMeaningWeight, api.ColumnMeaningRequired, api.ColumnMeaningCritical,
	api.ColumnMeaningGuidance,
}

func newStep(prompt string) api.Step {
	return api.Step{ID: ids.New(), Prompt: prompt, Required: true, Weight: 1}
}

// readStep returns the step of row. It reports each value that it cannot use, and leaves it out.
func (o *outline) readStep(mapping columns.Mapping, row document.Row) api.Step {
	step := newStep(mapping.GetLine(row, api.ColumnMeaningPrompt))
	for _, meaning := range stepColumns {
		value := mapping.GetValue(row, meaning)
		if blankPattern.MatchString(value) {
			continue
		}
		updatedStep := step
		switch err := o.applyValue(&updatedStep, meaning, value); {
		case errors.Is(err, errValueAmbiguous):
			o.skipValue(api.SkipReasonValueAmbiguous, meaning, value)
		case err != nil || !isConsistent(updatedStep):
			o.skipValue(api.SkipReasonValueInvalid, meaning, value)
		default:
			step = updatedStep
		}
	}
	if step.Unit == "" && hasNumberSettings(step) {
		step.Unit = findHeaderUnit(mapping)
	}
	return step
}

func (o *outline) applyValue(step *api.Step, meaning api.ColumnMeaning, value string) (err error) {
	var number quantity
	var bounds passRange
	line := document.GetExcerpt(value)
	switch meaning {
	case api.ColumnMeaningType:
		step.Type, err = parseTerm(termsByStepType, line)
		step.AllowNa = step.Type == api.StepTypeYesno && strings.HasSuffix(document.ToKeyword(line), "na")
	case api.ColumnMeaningUnit:
		step.Unit = o.limitText(line, meaning, maxUnitLength)
	case api.ColumnMeaningRange:
		bounds, err = parseRange(line)
		step.Min, step.Max, step.Unit = bounds.min, bounds.max, cmp.Or(step.Unit, bounds.unit)
	case api.ColumnMeaningMin:
		number, err = parseQuantity(line)
		step.Min, step.Unit = &number.value, cmp.Or(step.Unit, number.unit)
	case api.ColumnMeaningMax:
		number, err = parseQuantity(line)
		step.Max, step.Unit = &number.value, cmp.Or(step.Unit, number.unit)
	case api.ColumnMeaningOptions:
		step.Options, err = parseOptions(value)
	case api.ColumnMeaningWeight:
		step.Weight, err = parseWeight(line)
	case api.ColumnMeaningRequired:
		step.Required, err = parseFlag(line)
	case api.ColumnMeaningCritical:
		step.Critical, err = parseFlag(line)
	case api.ColumnMeaningGuidance:
		o.appendGuidance(step, value)
	}
	return err
}

// appendGuidance adds text to the step's one training item.
func (o *outline) appendGuidance(step *api.Step, text string) {
	if len(step.Training) > 0 {
		text = step.Training[0].Body + "\n\n" + text
	}
	step.Training = []api.TrainingItem{{
		ID: ids.New(), Kind: api.TrainingItemKindText, Body: o.limitText(text, api.ColumnMeaningGuidance, maxGuidanceLength),
	}}
}

// isConsistent reports whether the step's range is ordered and its settings suit its type.
func isConsistent(step api.Step) bool {
	if step.Min != nil && step.Max != nil && *step.Min > *step.Max {
		return false
	}
	stepType := inferStepType(step)
	return (stepType == api.StepTypeNumber || !hasNumberSettings(step)) &&
		(stepType == api.StepTypeChoice || len(step.Options) == 0)
}

func hasNumberSettings(step api.Step) bool {
	return step.Min != nil || step.Max != nil || step.Unit != ""
}

func inferStepType(step api.Step) api.StepType {
	switch {
	case step.Type != "":
		return step.Type
	case hasNumberSettings(step):
		return api.StepTypeNumber
	case len(step.Options) > 0:
		return api.StepTypeChoice
	case isQuestion(step.Prompt):
		return api.StepTypeYesno
	default:
		return api.StepTypePassfail
	}
}

func findHeaderUnit(mapping columns.Mapping) string {
	for _, meaning := range []api.ColumnMeaning{api.ColumnMeaningRange, api.ColumnMeaningMin, api.ColumnMeaningMax} {
		header := document.GetExcerpt(mapping.GetValue(mapping.Header, meaning))
		if match := headerUnitPattern.FindStringSubmatch(header); match != nil {
			return match[1] + match[2]
		}
	}
	return ""
}

func parseTerm[Key comparable](vocabularies map[Key]columns.Vocabulary, text string) (Key, error) {
	key, found := columns.FindKey(vocabularies, text)
	if !found {
		return key, errValueInvalid
	}
	return key, nil
}

func parseFlag(text string) (bool, error) {
	if strings.ContainsAny(text, "✓✔☑☒✅") {
		return true, nil
	}
	return parseTerm(termsByFlag, text)
}

func parseWeight(text string) (int, error) {
	weight, err := parseQuantity(text)
	if err != nil {
		return 0, err
	}
	if weight.value < 0 || weight.value > maxWeight || weight.value != math.Trunc(weight.value) {
		return 0, errValueInvalid
	}
	return int(weight.value), nil
}

// parseOptions splits text at the first kind of separator that it has. A file does not say which
// options pass, so all are neutral.
func parseOptions(text string) ([]api.ChoiceOption, error) {
	for _, separator := range []string{"\n", ";", "|", ",", "/"} {
		if !strings.Contains(text, separator) {
			continue
		}
		var options []api.ChoiceOption
		for label := range strings.SplitSeq(strings.ReplaceAll(text, "N/A", "N.A."), separator) {
			if label = document.CollapseWhitespace(label); label == "" {
				continue
			}
			if len(options) == maxOptionCount || document.TruncateText(label, maxTitleLength) != label {
				return nil, errValueInvalid
			}
			options = append(options, api.ChoiceOption{ID: ids.New(), Label: label, Outcome: api.ChoiceOptionOutcomeNeutral})
		}
		return options, nil
	}
	return nil, errValueInvalid
}
