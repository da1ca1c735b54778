package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

// runPlan describes a run that is yet to be performed.
type runPlan struct {
	id           uuid.UUID
	versionID    uuid.UUID
	performer    member
	isAssigned   bool
	isUnfinished bool
	// finding, if set, is certain to be recorded.
	finding *finding
}

// answer is a response to a step, with the finding behind it if the step failed.
type answer struct {
	scoring.Response
	step    *api.Step
	finding *finding
}

// performRun pushes a run whose last answer is given now, and plans the work on its issues.
func (s *site) performRun(ctx context.Context, plan runPlan) error {
	version, err := templates.LoadVersion(ctx, database.New(s.dependencies.Pool), plan.versionID)
	if err != nil {
		return err
	}
	answers := s.sampleAnswers(plan, version.Content)
	input := s.buildRunInput(plan, version.Content.Category, answers)
	var photos []photo
	for index, answer := range answers {
		stepPhotos, err := takePhotos(answer.getRenderer(), &answer.step.ID, input.Answers[index].AnsweredAt)
		if err != nil {
			return err
		}
		photos = append(photos, stepPhotos...)
	}
	input.Photos = listPhotoRecords(photos)
	if err := s.pushItem(ctx, plan.performer, api.PushItem{Run: &input}, photos...); err != nil {
		return err
	}
	for _, answer := range answers {
		if answer.finding != nil {
			s.planNonConformity(plan.id, answer)
		}
	}
	return nil
}

func (s *site) buildRunInput(plan runPlan, category api.Category, answers []answer) api.RunInput {
	stepDuration := s.sampleDuration(20*time.Second, time.Minute)
	if category == api.CategoryAudit {
		stepDuration *= 4
	}
	now := s.clock.Now()
	input := api.RunInput{
		ID: plan.id, SiteID: s.id, TemplateVersionID: plan.versionID,
		StartedAt: now.Add(-time.Duration(len(answers)) * stepDuration),
	}
	if plan.isAssigned {
		input.AssignmentID = &plan.id
	}
	if !plan.isUnfinished {
		input.Submission = &api.Submission{ID: ids.New(), CompletedAt: now}
	}
	for index, answer := range answers {
		edit := api.AnswerEdit{
			ID: ids.New(), StepID: answer.step.ID, Value: answer.Value, Na: answer.NA,
			AnsweredAt: input.StartedAt.Add(time.Duration(index) * stepDuration),
		}
		if answer.finding != nil {
			edit.Note = answer.finding.note
		}
		input.Answers = append(input.Answers, edit)
	}
	return input
}

// getRenderer returns nil for an answer without a photo.
func (a answer) getRenderer() renderer {
	switch {
	case a.step.Type == api.StepTypeSignature:
		return renderSignature
	case a.finding != nil:
		return a.finding.renderPhoto
	default:
		return nil
	}
}

// planUnscheduledAudits plans the site's next unannounced audit, which plans the one after it.
func (s *site) planUnscheduledAudits() {
	if s.isDepot() {
		return
	}
	maxInterval := 25 * day
	if s.isDomestic() {
		maxInterval = 100 * day
	}
	s.planEvent(s.sampleWorkingTime(3*day, maxInterval), func(ctx context.Context) error {
		s.planUnscheduledAudits()
		versionID := s.demo.templates[api.StarterKeyFoodHygieneAudit].Published.ID
		return s.performRun(ctx, runPlan{id: ids.New(), versionID: versionID, performer: s.auditor})
	})
}

// planCorrection has a worker omit a minus sign, which the manager then corrects.
func (s *site) planCorrection() {
	if s.name != homeStoreName {
		return
	}
	plan := runPlan{id: ids.New(), performer: s.demo.logins[api.RoleWorker], finding: &missingMinusSign}
	submittedAt := s.sampleMorning(2)
	s.planEvent(submittedAt, func(ctx context.Context) error {
		plan.versionID = s.demo.templates[api.StarterKeyFridgeFreezerLog].Published.ID
		return s.performRun(ctx, plan)
	})
	input := api.CorrectionInput{
		ID: ids.New(), Value: "-" + missingMinusSign.value,
		Reason: "The minus sign was left out. The freezer's own data logger shows −21 °C at that time.",
	}
	for step := range templates.IterateSteps(s.demo.templates[api.StarterKeyFridgeFreezerLog].Published.Content) {
		if step.Prompt == missingMinusSign.prompt {
			input.StepID = step.ID
		}
	}
	s.planEvent(submittedAt.Add(time.Hour), func(ctx context.Context) error {
		_, err := s.client.CreateCorrectionWithResponse(ctx, plan.id, input, s.manager.authoriseRequest)
		return err
	})
}
