package templates

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// Publishing derives each replacement ID from the ID that it replaces. An editor that stays open
// still sends the old IDs, and its next version must get the same replacements.

// replaceCopiedStepIDs gives a new ID to each step that another template has published, so that
// a duplicated template does not share the failure history of its original.
func replaceCopiedStepIDs(
	ctx context.Context, queries *database.Queries, draft database.TemplateVersion, content api.TemplateContent,
) error {
	copiedIDs, err := registerStepIDs(ctx, queries, draft, content)
	if err != nil || len(copiedIDs) == 0 {
		return err
	}
	stepsByID := indexSteps(content)
	replaceStepIDs(content, func(stepID uuid.UUID) uuid.UUID {
		if !slices.Contains(copiedIDs, stepID) {
			return stepID
		}
		// A step copied a second time finds its first replacement in use.
		for stepsByID[stepID] != nil {
			stepID = uuid.NewSHA1(draft.TemplateID, stepID[:])
		}
		return stepID
	})
	_, err = registerStepIDs(ctx, queries, draft, content)
	return err
}

// registerStepIDs reserves the step IDs of content for the template of draft, and returns those that
// belong to another template.
func registerStepIDs(
	ctx context.Context, queries *database.Queries, draft database.TemplateVersion, content api.TemplateContent,
) ([]uuid.UUID, error) {
	stepIDs := slices.Collect(maps.Keys(indexSteps(content)))
	err := queries.RegisterPublishedSteps(ctx, database.RegisterPublishedStepsParams{
		OrgID: draft.OrgID, TemplateID: draft.TemplateID, StepIds: stepIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("register %d step IDs: %w", len(stepIDs), err)
	}
	copiedIDs, err := queries.ListStepIDsOfOtherTemplates(ctx, database.ListStepIDsOfOtherTemplatesParams{
		OrgID: draft.OrgID, TemplateID: draft.TemplateID, StepIds: stepIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("list copied step IDs: %w", err)
	}
	return copiedIDs, nil
}

// replaceStepIDs gives each step the ID that getNewID returns, and updates the conditions to match.
// Every condition must name an earlier step.
func replaceStepIDs(content api.TemplateContent, getNewID func(uuid.UUID) uuid.UUID) {
	newIDs := map[uuid.UUID]uuid.UUID{}
	for _, section := range content.Sections {
		if section.Condition != nil {
			section.Condition.StepID = newIDs[section.Condition.StepID]
		}
		for index, step := range section.Steps {
			if step.Condition != nil {
				step.Condition.StepID = newIDs[step.Condition.StepID]
			}
			newIDs[step.ID] = getNewID(step.ID)
			section.Steps[index].ID = newIDs[step.ID]
		}
	}
}

// replaceChangedTrainingIDs gives a new ID to each training item of content that previous does not
// hold unchanged, so that it counts as unread.
func replaceChangedTrainingIDs(previous, content api.TemplateContent) {
	isUnchanged := map[api.TrainingItem]bool{}
	for _, item := range iterateTraining(previous) {
		isUnchanged[*item] = true
	}
	for _, item := range iterateTraining(content) {
		if !isUnchanged[*item] {
			item.ID = uuid.NewSHA1(item.ID, fmt.Appendf(nil, "%s\n%s\n%s", item.Kind, item.MediaURL, item.Body))
		}
	}
}
