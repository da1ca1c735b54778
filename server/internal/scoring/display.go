package scoring

import (
	"strings"

	"roundmark/server/internal/api"
)

var binaryValueLabels = map[string]string{"pass": "Pass", "fail": "Fail", "yes": "Yes", "no": "No"}

// FormatResponse returns response as users read it, or "" when it leaves step unanswered. A negative
// number has the typographic minus sign, U+2212.
func FormatResponse(step api.Step, response Response) string {
	if response.NA {
		return "N.A."
	}
	if response.IsEmpty() {
		return ""
	}
	switch step.Type {
	case api.StepTypePassfail, api.StepTypeYesno:
		return binaryValueLabels[response.Value]
	case api.StepTypeNumber:
		return strings.TrimSpace(strings.Replace(response.Value, "-", "−", 1) + " " + step.Unit)
	case api.StepTypeChoice:
		option, _ := FindOption(step, response.Value)
		return option.Label
	case api.StepTypePhoto:
		return "Photo attached"
	case api.StepTypeSignature:
		return "Signed by " + response.Value
	default:
		return response.Value
	}
}
