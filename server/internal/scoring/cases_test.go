package scoring_test

import (
	"encoding/json"
	"fmt"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/scoring"
)

type sharedCases struct {
	Outcomes []struct {
		Name            string
		Step            api.Step
		Response        scoring.Response
		ExpectedOutcome scoring.Outcome
	}
	Scores []struct {
		PassingWeight, TotalWeight int
		ExpectedScoreTenths        *int
	}
	Runs []struct {
		Name      string
		Content   api.TemplateContent
		Responses map[uuid.UUID]scoring.Response
		Expected  runResult
	}
}

type runResult struct {
	VisibleStepIDs []uuid.UUID
	ScoreTenths    *int
	Verdict        *api.Verdict
}

func readCases(t *testing.T) sharedCases {
	t.Helper()
	casesJSON, err := os.ReadFile("testdata/cases.json")
	require.NoError(t, err)
	var cases sharedCases
	require.NoError(t, json.Unmarshal(casesJSON, &cases))
	return cases
}

func TestGetOutcome(t *testing.T) {
	t.Parallel()
	for _, testCase := range readCases(t).Outcomes {
		t.Run(testCase.Name, func(t *testing.T) {
			require.Equal(t, testCase.ExpectedOutcome, scoring.GetOutcome(testCase.Step, testCase.Response))
		})
	}
}

func TestCalculateScoreTenths(t *testing.T) {
	t.Parallel()
	for _, testCase := range readCases(t).Scores {
		t.Run(fmt.Sprintf("%d of %d", testCase.PassingWeight, testCase.TotalWeight), func(t *testing.T) {
			scoreTenths := scoring.CalculateScoreTenths(testCase.PassingWeight, testCase.TotalWeight)

			require.Equal(t, testCase.ExpectedScoreTenths, scoreTenths)
		})
	}
}

func TestEvaluateRun(t *testing.T) {
	t.Parallel()
	for _, testCase := range readCases(t).Runs {
		t.Run(testCase.Name, func(t *testing.T) {
			evaluation := scoring.EvaluateRun(testCase.Content, testCase.Responses)

			actual := runResult{ScoreTenths: evaluation.ScoreTenths, Verdict: evaluation.Verdict}
			for _, result := range evaluation.Steps {
				actual.VisibleStepIDs = append(actual.VisibleStepIDs, result.Step.ID)
			}
			require.Equal(t, testCase.Expected, actual)
		})
	}
}
