package runs

import (
	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

func findStep(version *templates.Version, stepID uuid.UUID) (*api.Step, error) {
	step, isKnown := version.StepsByID[stepID]
	if !isKnown {
		return nil, apperror.NewFieldError("stepId", "step_unknown",
			"step %s is not in template version %s", stepID, version.ID)
	}
	return step, nil
}

func validateResponse(step *api.Step, response scoring.Response) error {
	if !scoring.IsValidResponse(*step, response) {
		return apperror.NewFieldError("value", "answer_invalid",
			"value or na is not valid for step %s of type %s", step.ID, step.Type)
	}
	return nil
}

func (p *Push) validateAnswers() error {
	isStepSeen := make(map[uuid.UUID]bool, len(p.Input.Answers))
	isEditSeen := make(map[uuid.UUID]bool, len(p.Input.Answers))
	for _, input := range p.Input.Answers {
		step, err := findStep(p.Version, input.StepID)
		if err != nil {
			return err
		}
		if err := validateResponse(step, scoring.Response{Value: input.Value, NA: input.Na}); err != nil {
			return err
		}
		if input.ID == uuid.Nil || isStepSeen[input.StepID] || isEditSeen[input.ID] {
			return apperror.NewValidationError("answer_invalid",
				"edit %s of step %s: id and stepId must be set and unique in an item", input.ID, input.StepID)
		}
		isStepSeen[input.StepID], isEditSeen[input.ID] = true, true
	}
	return nil
}

func (p *Push) validatePhotos() error {
	isSeen := make(map[uuid.UUID]bool, len(p.Input.Photos))
	for _, input := range p.Input.Photos {
		if input.StepID == nil || isSeen[input.ID] {
			return apperror.NewValidationError("item_invalid",
				"photo %s must have a stepId and appear once in an item", input.ID)
		}
		isSeen[input.ID] = true
		step, err := findStep(p.Version, *input.StepID)
		if err != nil {
			return err
		}
		if step.Type == api.StepTypePhoto && input.Source != api.PhotoSourceCamera {
			return apperror.NewValidationError("photo_source_invalid",
				"photo %s has source %s, but photo step %s takes only camera", input.ID, input.Source, step.ID)
		}
	}
	return nil
}

// validateSubmission checks the submitted answers alone, so that what another phone changed or
// deleted cannot make a valid submission fail.
func (p *Push) validateSubmission(edits []edit, photos []database.Photo) error {
	if p.Input.Submission == nil {
		return nil
	}
	hadPhoto := map[uuid.UUID]bool{}
	for _, photo := range photos {
		hadPhoto[*photo.StepID] = true
	}
	submittedAnswers := AnswersByStep{}.overlayEdits(edits)
	for _, result := range submittedAnswers.evaluateRun(p.Version.Content).Steps {
		step := result.Step
		lacksPhoto := step.Type == api.StepTypePhoto && result.Outcome != scoring.OutcomeNA && !hadPhoto[step.ID]
		if step.Required && (result.Outcome == scoring.OutcomeUnanswered || lacksPhoto) {
			return apperror.NewValidationError("required_step_missing", "required step %s is unanswered", step.ID)
		}
	}
	return nil
}
