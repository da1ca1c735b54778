package history_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func (f fixture) searchHistory(t *testing.T, search string) []uuid.UUID {
	t.Helper()
	return listHistoryIDs(t, f.worker, api.ListHistoryParams{Search: &search})
}

func TestSearchMatchesEveryWordByPrefix(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.BuildStep(api.StepTypePassfail), testserver.BuildStep(api.StepTypeText))
	performer := f.CreateMember(t, api.RoleWorker)
	f.ExecuteSQL(t, "UPDATE members SET name = $2 WHERE id = $1", performer.ID, "Zoë O'Brien")
	f.ExecuteSQL(t, "UPDATE sites SET name = 'Königstraße', code = 'DE-0042'")
	input := f.buildRun("pass", "Crème fraîche/yoghurt")
	input.Answers[0].Note = "Gasket <replaced> Проверено"
	runID := f.submitRun(t, performer, input)
	issueID := f.reportIssue(t, "Wet floor", "Leak near the café")

	for name, testCase := range map[string]struct {
		search      string
		expectedIDs []uuid.UUID
	}{
		"template name":          {"CHILL", []uuid.UUID{runID}},
		"site name":              {"konigstrasse", []uuid.UUID{issueID, runID}},
		"site code":              {"de-004", []uuid.UUID{issueID, runID}},
		"member name":            {"zoe", []uuid.UUID{runID}},
		"typographic apostrophe": {"o’bri", []uuid.UUID{runID}},
		"issue title":            {"floor we", []uuid.UUID{issueID}},
		"issue description":      {"CAFÉ", []uuid.UUID{issueID}},
		"decomposed accent":      {"cre\u0300me", []uuid.UUID{runID}},
		"note":                   {"replaced", []uuid.UUID{runID}},
		"other alphabet":         {"провер", []uuid.UUID{runID}},
		"text answer":            {"yog creme", []uuid.UUID{runID}},
		"words across fields":    {"chiller könig zoë gasket", []uuid.UUID{runID}},
		"blank":                  {"  ", []uuid.UUID{issueID, runID}},
		"one word missing":       {"chiller leak", nil},
		"middle of a word":       {"hiller", nil},
		"fixed answer value":     {"pass", nil},
		"operators are text":     {`!leak & (wet:* | '\`, []uuid.UUID{issueID}},
		"wildcards are text":     {"%_*", nil},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedIDs, f.searchHistory(t, testCase.search))
		})
	}
}

func TestSearchFindsOldRecordsUnderSitesNewName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runID := f.submitRun(t, f.worker, f.buildRun("pass"))

	f.ExecuteSQL(t, "UPDATE sites SET name = 'Mill Lane'")

	require.Equal(t, []uuid.UUID{runID}, f.searchHistory(t, "mill"))
}

func TestSearchPagesFromRecentIntoOldRecords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expectedIDs []uuid.UUID
	for _, ageDays := range []int{0, 1, 2, 40, 400} {
		completedAt := f.Clock.Now().AddDate(0, 0, -ageDays)
		input := testserver.BuildRunInput(f.version, f.Site.ID, completedAt, "pass")
		f.worker.PushRun(t, testserver.WithSubmission(input, completedAt))
		expectedIDs = append(expectedIDs, input.ID)
	}

	recordIDs := listHistoryIDs(t, f.worker, api.ListHistoryParams{Search: new("chiller"), Limit: new(2)})

	require.Equal(t, expectedIDs, recordIDs)
}

func TestSearchMatchesOverdueWorkByAssignee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assignedID := f.createAssignment(t, -time.Hour)
	f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now().Add(-time.Hour))
	params := api.ListHistoryParams{Kind: new(api.HistoryKindOverdue), Search: new("chiller worker")}

	require.Equal(t, []uuid.UUID{assignedID}, listHistoryIDs(t, f.worker, params))
}

func TestRunWithMoreTextThanSearchIndexHoldsIsStillRecorded(t *testing.T) {
	t.Parallel()
	steps, values := make([]api.Step, 300), make([]string, 300)
	for stepIndex := range steps {
		steps[stepIndex] = testserver.BuildStep(api.StepTypeText)
		for wordIndex := range 100 {
			values[stepIndex] += fmt.Sprintf("batch%020d%020d ", stepIndex, wordIndex)
		}
	}
	values[0] = strings.Repeat("x", 5000)
	f := newFixture(t, steps...)

	runID := f.submitRun(t, f.worker, f.buildRun(values...))

	require.Equal(t, []uuid.UUID{runID}, f.searchHistory(t, "batch"))
}
