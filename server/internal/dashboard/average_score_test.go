package dashboard_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestAverageScoreOmitsRun(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		category api.Category
		weight   int
	}{
		"without a score": {api.CategoryAudit, 0},
		"of an SOP":       {api.CategorySop, 1},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newAuditFixture(t)
			step := testserver.BuildStep(api.StepTypePassfail)
			step.Weight = testCase.weight
			content := testserver.BuildContent(step)
			content.Category = testCase.category
			fixture.submitRun(t, fixture.CreateTemplateVersion(t, fixture.manager, content), "fail")
			fixture.submitRun(t, fixture.version, "4")

			metrics := fetchMetrics(t, fixture.manager, lastWeek)

			require.Equal(t, new(1000), metrics.Current.AverageScoreTenths)
		})
	}
}
