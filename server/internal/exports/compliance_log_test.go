package exports_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// fetchChecks reads every page of two checks.
func (f *fixture) fetchChecks(t *testing.T, member *testserver.Member) []api.ComplianceCheck {
	params := api.ListComplianceChecksParams{From: f.filter.From, To: f.filter.To, Limit: new(2)}
	var checks []api.ComplianceCheck
	for {
		response, err := member.ListComplianceChecksWithResponse(t.Context(), &params)
		require.NoError(t, err)
		checks = append(checks, response.JSON200.Items...)
		if params.Cursor = response.JSON200.NextCursor; params.Cursor == nil {
			return checks
		}
	}
}

func (f *fixture) assignCheck(t *testing.T, dueOffset time.Duration) uuid.UUID {
	return f.CreateAssignment(t, f.version, f.Site.ID, &f.manager.ID, f.Clock.Now().Add(dueOffset))
}

func TestComplianceLogGivesEachDueCheckItsStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL(t, "UPDATE assignments SET closes_at = due_at WHERE id = $1", f.assignCheck(t, -3*time.Hour))
	f.manager.PushRun(t, testserver.WithAssignment(f.buildRun("-18"), f.assignCheck(t, -2*time.Hour)))
	f.manager.SubmitRun(t, testserver.WithAssignment(f.buildRun("-18", "pass"), f.assignCheck(t, -time.Hour)))
	f.manager.SubmitRun(t, f.buildRun("-18", "pass"))
	f.manager.SubmitRun(t, testserver.WithAssignment(f.buildRun("-18", "pass"), f.assignCheck(t, time.Hour)))

	checks := f.fetchChecks(t, f.manager)

	require.Equal(t, []api.ComplianceStatus{"missed", "overdue", "late", "unscheduled", "on_time"},
		database.MapRows(checks, func(check api.ComplianceCheck) api.ComplianceStatus { return check.Status }))
}

func TestComplianceLogSaysWhoCompletedCheckAndWhen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assignmentID := f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now())
	worker := f.CreateMember(t, api.RoleWorker)
	worker.SubmitRun(t, testserver.WithAssignment(f.buildRun("-18", "pass"), assignmentID))

	check := f.fetchChecks(t, f.manager)[0]

	require.Equal(t, worker.Name, *check.PerformerName)
	require.Equal(t, f.Clock.Now(), *check.CompletedAt)
	require.Equal(t, 1000, *check.ScoreTenths)
}

func TestComplianceLogLeavesOutCancelledAndFutureChecks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.assignCheck(t, time.Hour)
	f.ExecuteSQL(t, "UPDATE assignments SET cancelled_at = due_at, cancel_cause = $2 WHERE id = $1",
		f.assignCheck(t, -time.Hour), api.CancelCauseReassigned)

	require.Empty(t, f.fetchChecks(t, f.manager))
}

func TestComplianceLogPagesThroughEqualTimesSiteBySite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expectedIDs []uuid.UUID
	for _, f.Site = range []database.Site{f.Site, f.CreateSite(t, "Site B", "Europe/Berlin")} {
		for range 3 {
			expectedIDs = append(expectedIDs, f.assignCheck(t, -time.Hour))
		}
	}

	checks := f.fetchChecks(t, f.CreateMember(t, api.RoleExecutive))

	require.Equal(t, expectedIDs, database.MapRows(checks, func(check api.ComplianceCheck) uuid.UUID { return check.ID }))
}

func TestComplianceLogPagesIssuesWithTheirComments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reportIssue(t, "Leak")
	f.addComment(t, f.reportIssue(t, "Blocked exit"), "Pallets moved")
	params := api.ListComplianceIssuesParams{From: f.filter.From, To: f.filter.To, Limit: new(1)}
	first, err := f.manager.ListComplianceIssuesWithResponse(t.Context(), &params)
	require.NoError(t, err)
	params.Cursor = first.JSON200.NextCursor

	second, err := f.manager.ListComplianceIssuesWithResponse(t.Context(), &params)

	require.NoError(t, err)
	require.Equal(t, "Blocked exit", second.JSON200.Items[0].Title)
	require.Equal(t, "Pallets moved", second.JSON200.Items[0].Comments[0].Text)
	require.Nil(t, second.JSON200.NextCursor)
}

func TestComplianceLogShowsCorrectionAsDisplayed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.manager.SubmitRun(t, f.buildRun("-18", "pass"))
	f.correctAnswer(t, run.Summary.ID, f.freezerStep.ID, "-8", "Misread")

	response, err := f.manager.ListComplianceCorrectionsWithResponse(t.Context(),
		&api.ListComplianceCorrectionsParams{From: f.filter.From, To: f.filter.To})

	require.NoError(t, err)
	correction := response.JSON200.Items[0]
	require.Equal(t, []string{"Freezer temperature", "−18 °C", "−8 °C", "Misread"},
		[]string{correction.Prompt, correction.OriginalValue, correction.CorrectedValue, correction.Reason})
}
