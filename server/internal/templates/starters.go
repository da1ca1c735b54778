package templates

import (
	"context"
	"embed"
	"fmt"

	"github.com/google/uuid"
	"sigs.k8s.io/yaml"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

// starterFiles holds one StarterTemplate per key. The files omit IDs, except for a placeholder on
// each step that a condition names.
//
//go:embed starters/*.yaml
var starterFiles embed.FS

// starterKeys lists the starters in the order in which they are offered.
var starterKeys = []api.StarterKey{
	api.StarterKeyStoreOpening,
	api.StarterKeyStoreClosing,
	api.StarterKeyFridgeFreezerLog,
	api.StarterKeyFoodHygieneAudit,
	api.StarterKeyFireSafetyWalk,
	api.StarterKeyForkliftPreUse,
	api.StarterKeyFiveSAudit,
	api.StarterKeyHazardInspection,
}

// ListStarterTemplates returns every starter.
func (h Handler) ListStarterTemplates(
	ctx context.Context, _ api.ListStarterTemplatesRequestObject,
) (api.ListStarterTemplatesResponseObject, error) {
	if _, err := access.RequireMember(ctx, access.ManagerRoles); err != nil {
		return nil, err
	}
	var starters api.ListStarterTemplates200JSONResponse
	for _, key := range starterKeys {
		starter, err := loadStarter(key)
		if err != nil {
			return nil, err
		}
		starters = append(starters, starter)
	}
	return starters, nil
}

// loadStarter returns a starter with new IDs.
func loadStarter(key api.StarterKey) (api.StarterTemplate, error) {
	starter := api.StarterTemplate{Key: key}
	document, err := starterFiles.ReadFile(fmt.Sprintf("starters/%s.yaml", key))
	if err != nil {
		return starter, fmt.Errorf("read starter %s: %w", key, err)
	}
	if err := yaml.UnmarshalStrict(document, &starter); err != nil {
		return starter, fmt.Errorf("decode starter %s: %w", key, err)
	}
	starter.StepCount = CountSteps(starter.Content)
	assignNewIDs(starter.Content)
	return starter, nil
}

func assignNewIDs(content api.TemplateContent) {
	replaceStepIDs(content, func(uuid.UUID) uuid.UUID { return ids.New() })
	for index := range content.Sections {
		content.Sections[index].ID = ids.New()
	}
	for step := range IterateSteps(content) {
		for index := range step.Options {
			step.Options[index].ID = ids.New()
		}
	}
	for _, item := range iterateTraining(content) {
		item.ID = ids.New()
	}
}
