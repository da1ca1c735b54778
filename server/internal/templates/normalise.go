package templates

import (
	"strings"

	"roundmark/server/internal/api"
)

// normaliseContent trims text and clears the settings left over from a step's earlier type. A draft
// keeps both, so that an autosave never alters what is being typed.
func normaliseContent(content *api.TemplateContent) {
	content.Name = strings.TrimSpace(content.Name)
	for index, section := range content.Sections {
		content.Sections[index].Title = strings.TrimSpace(section.Title)
	}
	for step := range IterateSteps(*content) {
		clearUnusedSettings(step)
		step.Prompt, step.Unit = strings.TrimSpace(step.Prompt), strings.TrimSpace(step.Unit)
		for index, option := range step.Options {
			step.Options[index].Label = strings.TrimSpace(option.Label)
		}
	}
	for _, item := range iterateTraining(*content) {
		item.Body, item.MediaURL = strings.TrimSpace(item.Body), strings.TrimSpace(item.MediaURL)
		if item.Kind == api.TrainingItemKindText {
			item.MediaURL = ""
		}
	}
}

func clearUnusedSettings(step *api.Step) {
	if step.Type != api.StepTypeNumber {
		step.Min, step.Max, step.Unit = nil, nil, ""
	}
	if step.Type != api.StepTypeYesno {
		step.ExpectedAnswer = nil
	}
	if step.Type != api.StepTypeChoice {
		step.Options = nil
	}
	if step.Type == api.StepTypeText || step.Type == api.StepTypePhoto || step.Type == api.StepTypeSignature {
		step.Critical, step.FailureSeverity = false, nil
	}
}
