package scoring_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/scoring"
)

func TestFormatResponseReturnsDisplayText(t *testing.T) {
	t.Parallel()
	option := api.ChoiceOption{ID: uuid.New(), Label: "Worn"}
	choiceStep := api.Step{Type: api.StepTypeChoice, Options: []api.ChoiceOption{option}}
	for _, testCase := range []struct {
		step     api.Step
		response scoring.Response
		expected string
	}{
		{api.Step{Type: api.StepTypePassfail}, scoring.Response{Value: "fail"}, "Fail"},
		{api.Step{Type: api.StepTypePassfail}, scoring.Response{NA: true}, "N.A."},
		{api.Step{Type: api.StepTypeYesno}, scoring.Response{Value: "yes"}, "Yes"},
		{api.Step{Type: api.StepTypeNumber, Unit: "°C"}, scoring.Response{Value: "-18.5"}, "−18.5 °C"},
		{api.Step{Type: api.StepTypeNumber, Unit: "°C"}, scoring.Response{}, ""},
		{api.Step{Type: api.StepTypeNumber}, scoring.Response{Value: "3"}, "3"},
		{choiceStep, scoring.Response{Value: option.ID.String()}, "Worn"},
		{api.Step{Type: api.StepTypePhoto}, scoring.Response{Value: "attached"}, "Photo attached"},
		{api.Step{Type: api.StepTypeSignature}, scoring.Response{Value: "Jo Patel"}, "Signed by Jo Patel"},
		{api.Step{Type: api.StepTypeText}, scoring.Response{Value: "pass"}, "pass"},
	} {
		require.Equal(t, testCase.expected, scoring.FormatResponse(testCase.step, testCase.response))
	}
}
