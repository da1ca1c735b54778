package templates_test

import (
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/templates"
)

func TestEachStarterPublishesWithRangesAndTraining(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))

	response, err := manager.ListStarterTemplatesWithResponse(t.Context())

	require.NoError(t, err)
	require.Len(t, *response.JSON200, 8)
	for _, starter := range *response.JSON200 {
		t.Run(string(starter.Key), func(t *testing.T) {
			content := manager.publishContent(t, starter.Content).Published.Content
			steps := slices.Collect(templates.IterateSteps(content))

			require.Equal(t, starter.Content, content)
			require.True(t, slices.ContainsFunc(steps, func(step *api.Step) bool { return len(step.Training) > 0 }))
			require.True(t, slices.ContainsFunc(steps, func(step *api.Step) bool { return step.Min != nil || step.Max != nil }))
		})
	}
}

func TestListStartersReturnsNewIDsEachTime(t *testing.T) {
	t.Parallel()
	manager := createEditor(t, testserver.New(t))
	first, err := manager.ListStarterTemplatesWithResponse(t.Context())
	require.NoError(t, err)
	firstIDs := regexp.MustCompile(`[0-9a-f-]{36}`).FindAllString(string(first.Body), -1)

	second, err := manager.ListStarterTemplatesWithResponse(t.Context())

	require.NoError(t, err)
	require.NotEmpty(t, firstIDs)
	for _, id := range firstIDs {
		require.NotContains(t, string(second.Body), id)
	}
}
