package templates

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

func describeChanges(previous, current api.TemplateContent) []string {
	var descriptions []string
	for _, change := range listChanges(previous, current) {
		descriptions = append(descriptions,
			fmt.Sprintf("%s %s %s %v", change.Kind, change.Target, change.Label, change.Fields))
	}
	return descriptions
}

func replaceSteps(section api.Section, steps ...api.Step) api.Section {
	section.Steps = steps
	return section
}

func TestListChanges(t *testing.T) {
	t.Parallel()
	doors, lights := buildStep("Doors", api.StepTypeYesno), buildStep("Lights", api.StepTypeYesno)
	tills, fridge := buildStep("Tills", api.StepTypeYesno), buildStep("Fridge", api.StepTypeNumber)
	front, back := buildSection("Front", doors, lights, tills), buildSection("Back", fridge)
	previous := buildContent(front, back)

	renamed := previous
	renamed.Name, renamed.PassMarkTenths = "Store opening", new(800)
	editedFridge := fridge
	editedFridge.Prompt, editedFridge.Max = "Dairy fridge", new(5.0)
	explicitDoors := doors
	explicitDoors.ExpectedAnswer, explicitDoors.FailureSeverity = new(api.StepExpectedAnswerYes), new(api.SeverityMedium)

	for name, testCase := range map[string]struct {
		current  api.TemplateContent
		expected []string
	}{
		"explicit defaults": {buildContent(replaceSteps(front, explicitDoors, lights, tills), back), nil},
		"template settings": {renamed, []string{"changed template Store opening [name passMark]"}},
		"edited step": {
			buildContent(front, replaceSteps(back, editedFridge)),
			[]string{"changed step Dairy fridge [prompt range]"},
		},
		"inserted step": {
			buildContent(replaceSteps(front, buildStep("Alarm", api.StepTypeYesno), doors, lights, tills), back),
			[]string{"added step Alarm []"},
		},
		"removed section": {buildContent(front), []string{"removed section Back []", "removed step Fridge []"}},
		"step moved within its section": {
			buildContent(replaceSteps(front, lights, tills, doors), back),
			[]string{"changed step Doors [position]"},
		},
		"step moved to another section": {
			buildContent(replaceSteps(front, doors, lights), replaceSteps(back, tills, fridge)),
			[]string{"changed step Tills [position]"},
		},
		"swapped sections": {buildContent(back, front), []string{"changed section Back [position]"}},
	} {
		require.Equal(t, testCase.expected, describeChanges(previous, testCase.current), name)
	}
}
