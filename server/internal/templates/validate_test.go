package templates

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func buildStep(prompt string, stepType api.StepType) api.Step {
	return api.Step{ID: ids.New(), Prompt: prompt, Type: stepType}
}

func buildSection(title string, steps ...api.Step) api.Section {
	return api.Section{ID: ids.New(), Title: title, Steps: steps}
}

func buildContent(sections ...api.Section) api.TemplateContent {
	return api.TemplateContent{Name: "Opening", Category: api.CategorySop, Sections: sections}
}

func buildChoiceStep(labels ...string) api.Step {
	step := buildStep("Condition of the floor", api.StepTypeChoice)
	for _, label := range labels {
		step.Options = append(step.Options,
			api.ChoiceOption{ID: ids.New(), Label: label, Outcome: api.ChoiceOptionOutcomePass})
	}
	return step
}

// listErrors returns "path code" for each error that blocks publishing content.
func listErrors(content api.TemplateContent) []string {
	normaliseContent(&content)
	contentTypesByURL := map[string]string{"/media/image": "image/png", "/media/document": "application/pdf"}
	var descriptions []string
	for _, fieldError := range validateContent(content, contentTypesByURL) {
		descriptions = append(descriptions, fieldError.Path+" "+fieldError.Code)
	}
	return descriptions
}

func listStepErrors(steps ...api.Step) []string {
	return listErrors(buildContent(buildSection("", steps...)))
}

func TestValidationRequiresNameAndSteps(t *testing.T) {
	t.Parallel()
	content := buildContent(buildSection("Empty"))
	content.Name = " "

	require.Equal(t, []string{"name name_blank", "sections steps_missing"}, listErrors(content))
}

func TestValidationRequiresTitleAndStepsInEachOfSeveralSections(t *testing.T) {
	t.Parallel()
	content := buildContent(buildSection(" ", buildStep("Lights", api.StepTypeYesno)), buildSection("Empty"))

	require.Equal(t, []string{"sections.0.title title_blank", "sections.1.steps section_empty"}, listErrors(content))
}

func TestValidationRefusesMinimumAboveMaximum(t *testing.T) {
	t.Parallel()
	exact, inverted := buildStep("Float", api.StepTypeNumber), buildStep("Freezer", api.StepTypeNumber)
	exact.Min, exact.Max = new(0.0), new(0.0)
	inverted.Min, inverted.Max = new(-18.0), new(-25.0)

	require.Equal(t, []string{"sections.0.steps.1.min min_above_max"}, listStepErrors(exact, inverted))
}

func TestValidationRequiresTwoOptions(t *testing.T) {
	t.Parallel()
	require.Equal(t, []string{"sections.0.steps.0.options options_too_few"}, listStepErrors(buildChoiceStep("Clean")))
}

func TestValidationRequiresDistinctOptionLabels(t *testing.T) {
	t.Parallel()
	require.Equal(t, []string{
		"sections.0.steps.0.options.1.label label_blank",
		"sections.0.steps.0.options.2.label label_duplicate",
	}, listStepErrors(buildChoiceStep("Clean", " ", "clean ")))
}

func TestValidationRefusesRepeatedID(t *testing.T) {
	t.Parallel()
	step := buildStep("Lights", api.StepTypeYesno)

	require.Equal(t, []string{"sections.0.steps.1.id id_duplicate"}, listStepErrors(step, step))
}

func TestValidationChecksTrainingContent(t *testing.T) {
	t.Parallel()
	const path = "sections.0.steps.0.training.0."
	linkInvalid := []string{path + "mediaUrl training_link_invalid"}
	mediaInvalid := []string{path + "mediaUrl training_media_invalid"}
	for _, testCase := range []struct {
		kind     api.TrainingItemKind
		mediaURL string
		expected []string
	}{
		{api.TrainingItemKindText, "", []string{path + "body training_text_blank"}},
		{api.TrainingItemKindLink, " HTTPS://example.com/guide ", nil},
		{api.TrainingItemKindLink, "/media/document", nil},
		{api.TrainingItemKindLink, "/media/unknown", linkInvalid},
		{api.TrainingItemKindLink, "javascript:alert(1)", linkInvalid},
		{api.TrainingItemKindLink, "ftp://example.com/guide", linkInvalid},
		{api.TrainingItemKindLink, "https://", linkInvalid},
		{api.TrainingItemKindImage, "/media/image", nil},
		{api.TrainingItemKindImage, "https://example.com/a.png", mediaInvalid},
		{api.TrainingItemKindImage, "", mediaInvalid},
		{api.TrainingItemKindVideo, "/media/image", mediaInvalid},
	} {
		step := buildStep("Lights", api.StepTypeYesno)
		step.Training = []api.TrainingItem{{ID: ids.New(), Kind: testCase.kind, MediaURL: testCase.mediaURL}}

		require.Equal(t, testCase.expected, listStepErrors(step), "%s %q", testCase.kind, testCase.mediaURL)
	}
}

func TestValidationRefusesConditionOnLaterOrSameStep(t *testing.T) {
	t.Parallel()
	first, second := buildStep("Lights", api.StepTypeYesno), buildStep("Doors", api.StepTypeYesno)
	first.Condition = &api.Condition{StepID: second.ID, Value: new("yes")}
	second.Condition = first.Condition

	require.Equal(t, []string{
		"sections.0.steps.0.condition condition_step_not_earlier",
		"sections.0.steps.1.condition condition_step_not_earlier",
	}, listStepErrors(first, second))
}

func TestValidationRefusesSectionConditionOnItsOwnStep(t *testing.T) {
	t.Parallel()
	section := buildSection("Pests", buildStep("Any sign of pests?", api.StepTypeYesno))
	section.Condition = &api.Condition{StepID: section.Steps[0].ID, Value: new("yes")}

	require.Equal(t, []string{"sections.0.condition condition_step_not_earlier"}, listErrors(buildContent(section)))
}

func TestValidationRefusesConditionOnRetypedStep(t *testing.T) {
	t.Parallel()
	source, dependant := buildChoiceStep("Clean", "Dirty"), buildStep("Describe it", api.StepTypeText)
	dependant.Condition = &api.Condition{StepID: source.ID, Value: new(source.Options[1].ID.String())}
	require.Empty(t, listStepErrors(source, dependant))

	source.Type = api.StepTypePassfail

	require.Equal(t, []string{"sections.0.steps.1.condition condition_impossible"}, listStepErrors(source, dependant))
}

func TestCanMeetCondition(t *testing.T) {
	t.Parallel()
	onFail := api.Condition{Outcome: new(api.ConditionOutcomeFail)}
	onNA := api.Condition{Outcome: new(api.ConditionOutcomeNa)}
	onYes := api.Condition{Value: new("yes")}
	yesNo, neutralChoice := api.Step{Type: api.StepTypeYesno}, buildChoiceStep("Not fitted")
	neutralChoice.Options[0].Outcome = api.ChoiceOptionOutcomeNeutral
	for name, testCase := range map[string]struct {
		source    api.Step
		condition api.Condition
		expected  bool
	}{
		"yes on yes/no":                  {yesNo, onYes, true},
		"yes on pass/fail":               {api.Step{Type: api.StepTypePassfail}, onYes, false},
		"value on text":                  {api.Step{Type: api.StepTypeText}, onYes, false},
		"value on number":                {api.Step{Type: api.StepTypeNumber}, api.Condition{Value: new("5")}, false},
		"fail on number with range":      {api.Step{Type: api.StepTypeNumber, Max: new(5.0)}, onFail, true},
		"fail on number without range":   {api.Step{Type: api.StepTypeNumber}, onFail, false},
		"fail on photo":                  {api.Step{Type: api.StepTypePhoto}, onFail, false},
		"fail without a failing option":  {buildChoiceStep("Clean", "Spotless"), onFail, false},
		"N.A. on pass/fail":              {api.Step{Type: api.StepTypePassfail}, onNA, true},
		"N.A. where it is allowed":       {api.Step{Type: api.StepTypeText, AllowNa: true}, onNA, true},
		"N.A. where it is not allowed":   {yesNo, onNA, false},
		"N.A. through a neutral option":  {neutralChoice, onNA, true},
		"neither a value nor an outcome": {yesNo, api.Condition{}, false},
		"both a value and an outcome":    {yesNo, api.Condition{Value: onYes.Value, Outcome: onFail.Outcome}, false},
	} {
		require.Equal(t, testCase.expected, canMeetCondition(testCase.source, testCase.condition), name)
	}
}

func TestNormaliseClearsSettingsOfEarlierType(t *testing.T) {
	t.Parallel()
	step := buildChoiceStep("Clean", "Dirty")
	step.Type, step.Max, step.Unit, step.Critical = api.StepTypeText, new(5.0), "°C", true
	content := buildContent(buildSection("", step))

	normaliseContent(&content)

	require.Equal(t, api.Step{ID: step.ID, Prompt: step.Prompt, Type: api.StepTypeText}, content.Sections[0].Steps[0])
}
