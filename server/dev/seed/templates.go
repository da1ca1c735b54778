package seed

import (
	"context"
	"slices"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/templates"
)

// createTemplates publishes six starters. Of the other two, one stays a draft and one is archived.
func (d *demo) createTemplates(ctx context.Context) error {
	author := d.logins[api.RoleManager]
	starters, err := d.client.ListStarterTemplatesWithResponse(ctx, author.authoriseRequest)
	if err != nil {
		return err
	}
	for _, starter := range *starters.JSON200 {
		input := api.TemplateInput{ID: ids.New(), Content: starter.Content}
		response, err := d.client.CreateTemplateWithResponse(ctx, input, author.authoriseRequest)
		if err != nil {
			return err
		}
		if starter.Key == api.StarterKeyHazardInspection {
			continue
		}
		if err := d.publishDraft(ctx, starter.Key, response.JSON201.Summary); err != nil {
			return err
		}
	}
	archivedID := d.templates[api.StarterKeyFiveSAudit].Summary.ID
	_, err = d.client.ArchiveTemplateWithResponse(ctx, archivedID, author.authoriseRequest)
	return err
}

func (d *demo) publishDraft(ctx context.Context, key api.StarterKey, draft api.TemplateSummary) error {
	response, err := d.client.PublishTemplateWithResponse(ctx, draft.ID,
		api.TemplatePublishInput{Revision: draft.Revision}, d.logins[api.RoleManager].authoriseRequest)
	if err != nil {
		return err
	}
	d.templates[key] = *response.JSON200
	return nil
}

func (d *demo) publishNextVersion(ctx context.Context, key api.StarterKey, content api.TemplateContent) error {
	template := d.templates[key].Summary
	response, err := d.client.SaveTemplateDraftWithResponse(ctx, template.ID,
		api.TemplateDraftInput{Revision: template.Revision, Content: content}, d.logins[api.RoleManager].authoriseRequest)
	if err != nil {
		return err
	}
	return d.publishDraft(ctx, key, *response.JSON200)
}

// planTemplateEdits publishes two second versions. The later one leaves assignments to reissue.
func (d *demo) planTemplateEdits() {
	d.planEvent(d.clock.Now().Add(day), d.addProbePicture)
	d.planEvent(d.endTime.Add(-3*day), d.addLockerStep)
}

func (d *demo) addProbePicture(ctx context.Context) error {
	picture, err := renderProbe()
	if err != nil {
		return err
	}
	mediaURL, err := d.uploadFile(ctx, d.logins[api.RoleManager], ids.New(), api.MediaPurposeTraining, picture.content)
	if err != nil {
		return err
	}
	content := d.templates[api.StarterKeyFridgeFreezerLog].Published.Content
	step := &content.Sections[0].Steps[0]
	step.Training = slices.Insert(step.Training, 1, api.TrainingItem{
		ID: ids.New(), Kind: api.TrainingItemKindImage, MediaURL: mediaURL,
		Body: "Slide the probe between two packs. Do not pierce them.",
	})
	return d.publishNextVersion(ctx, api.StarterKeyFridgeFreezerLog, content)
}

func (d *demo) addLockerStep(ctx context.Context) error {
	content := d.templates[api.StarterKeyStoreOpening].Published.Content
	section := &content.Sections[len(content.Sections)-1]
	section.Steps = slices.Insert(section.Steps, 2, api.Step{
		ID: ids.New(), Prompt: "The click and collect lockers are online", Type: api.StepTypePassfail,
		Required: true, Weight: 1,
	})
	return d.publishNextVersion(ctx, api.StarterKeyStoreOpening, content)
}

// planTraining has the staff read some of the training for their checklists in their second week.
func (s *site) planTraining() {
	keys := []api.StarterKey{api.StarterKeyStoreOpening, api.StarterKeyStoreClosing, api.StarterKeyFridgeFreezerLog}
	if s.isDepot() {
		keys = []api.StarterKey{api.StarterKeyForkliftPreUse}
	}
	for _, worker := range s.workers {
		// The worker login's training stays unread, so that "Mark read" can be tried.
		if worker == s.demo.logins[api.RoleWorker] {
			continue
		}
		for _, key := range append(keys, api.StarterKeyFireSafetyWalk) {
			s.planEvent(s.sampleWorkingTime(7*day, 12*day), func(ctx context.Context) error {
				return s.readTraining(ctx, worker, *s.demo.templates[key].Published)
			})
		}
	}
}

func (s *site) readTraining(ctx context.Context, reader member, version api.TemplateVersion) error {
	for step := range templates.IterateSteps(version.Content) {
		for _, item := range step.Training {
			if !s.sampleBool(s.trainingReadRate) {
				continue
			}
			read := api.TrainingRead{TemplateID: version.TemplateID, TrainingItemID: item.ID, ReadAt: s.clock.Now()}
			if err := s.pushItem(ctx, reader, api.PushItem{TrainingRead: &read}); err != nil {
				return err
			}
		}
	}
	return nil
}
