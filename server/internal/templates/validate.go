package templates

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
)

const minOptionCount = 2

// validator collects the errors of one template, in template order.
type validator struct {
	stepsByID         map[uuid.UUID]*api.Step
	contentTypesByURL map[string]string
	// visitedIDs holds the sections, steps and training items before the one being checked.
	visitedIDs  map[uuid.UUID]bool
	fieldErrors []api.FieldError
}

// validateContent returns what prevents normalised content from being published. contentTypesByURL
// holds the organisation's own training files.
func validateContent(content api.TemplateContent, contentTypesByURL map[string]string) []api.FieldError {
	v := validator{
		stepsByID: indexSteps(content), contentTypesByURL: contentTypesByURL, visitedIDs: map[uuid.UUID]bool{},
	}
	if content.Name == "" {
		v.addError("name", "name_blank")
	}
	if CountSteps(content) == 0 {
		v.addError("sections", "steps_missing")
		return v.fieldErrors
	}
	for index, section := range content.Sections {
		path := fmt.Sprintf("sections.%d", index)
		if section.Title == "" && len(content.Sections) > 1 {
			v.addError(path+".title", "title_blank")
		}
		v.checkSection(path, section)
	}
	return v.fieldErrors
}

func (v *validator) addError(path, code string) {
	v.fieldErrors = append(v.fieldErrors, api.FieldError{Path: path, Code: code})
}

func (v *validator) visitID(path string, id uuid.UUID, visitedIDs map[uuid.UUID]bool) {
	// Queries use the zero UUID for "no step", so it counts as taken.
	if visitedIDs[id] || id == uuid.Nil {
		v.addError(path+".id", "id_duplicate")
	}
	visitedIDs[id] = true
}

func (v *validator) checkSection(path string, section api.Section) {
	v.checkCondition(path+".condition", section.Condition)
	v.visitID(path, section.ID, v.visitedIDs)
	if len(section.Steps) == 0 {
		v.addError(path+".steps", "section_empty")
	}
	for index, step := range section.Steps {
		v.checkStep(fmt.Sprintf("%s.steps.%d", path, index), step)
	}
}

func (v *validator) checkStep(path string, step api.Step) {
	if step.Prompt == "" {
		v.addError(path+".prompt", "prompt_blank")
	}
	if step.Min != nil && step.Max != nil && *step.Min > *step.Max {
		v.addError(path+".min", "min_above_max")
	}
	if step.Type == api.StepTypeChoice {
		v.checkOptions(path+".options", step.Options)
	}
	v.checkCondition(path+".condition", step.Condition)
	v.visitID(path, step.ID, v.visitedIDs)
	for index, item := range step.Training {
		v.checkTrainingItem(fmt.Sprintf("%s.training.%d", path, index), item)
	}
}

func (v *validator) checkOptions(path string, options []api.ChoiceOption) {
	if len(options) < minOptionCount {
		v.addError(path, "options_too_few")
	}
	visitedIDs, visitedLabels := map[uuid.UUID]bool{}, map[string]bool{}
	for index, option := range options {
		optionPath, label := fmt.Sprintf("%s.%d", path, index), strings.ToLower(option.Label)
		v.visitID(optionPath, option.ID, visitedIDs)
		if label == "" {
			v.addError(optionPath+".label", "label_blank")
		} else if visitedLabels[label] {
			v.addError(optionPath+".label", "label_duplicate")
		}
		visitedLabels[label] = true
	}
}

func (v *validator) checkCondition(path string, condition *api.Condition) {
	if condition == nil {
		return
	}
	source, exists := v.stepsByID[condition.StepID]
	switch {
	case !exists:
		v.addError(path, "condition_step_missing")
	case !v.visitedIDs[condition.StepID]:
		v.addError(path, "condition_step_not_earlier")
	case !canMeetCondition(*source, *condition):
		v.addError(path, "condition_impossible")
	}
}

func (v *validator) checkTrainingItem(path string, item api.TrainingItem) {
	v.visitID(path, item.ID, v.visitedIDs)
	contentType, isOwnFile := v.contentTypesByURL[item.MediaURL]
	switch item.Kind {
	case api.TrainingItemKindText:
		if item.Body == "" {
			v.addError(path+".body", "training_text_blank")
		}
	case api.TrainingItemKindLink:
		if !isOwnFile && !isWebAddress(item.MediaURL) {
			v.addError(path+".mediaUrl", "training_link_invalid")
		}
	case api.TrainingItemKindImage, api.TrainingItemKindVideo:
		if !strings.HasPrefix(contentType, string(item.Kind)+"/") {
			v.addError(path+".mediaUrl", "training_media_invalid")
		}
	}
}

func isWebAddress(text string) bool {
	address, err := url.Parse(text)
	return err == nil && (address.Scheme == "http" || address.Scheme == "https") && address.Hostname() != ""
}
