package exports_test

import (
	"bytes"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestCSVHasByteOrderMarkAndCRLF(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.manager.SubmitRun(t, f.buildRun("-18", "pass"))

	response, err := f.manager.DownloadCsvWithResponse(
		t.Context(), api.ExportTableRuns, new(api.DownloadCsvParams(f.filter)))

	require.NoError(t, err)
	require.True(t, bytes.HasPrefix(response.Body, []byte("\uFEFFSite,")))
	require.Equal(t, 2, bytes.Count(response.Body, []byte("\r\n")))
}

func TestAnswersKeepNegativeNumberApartFromItsUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.manager.SubmitRun(t, f.buildRun("-18", "pass"))

	columns := f.fetchColumns(t, api.ExportTableAnswers)

	require.Equal(t, []string{"-18", "Pass"}, columns["Answer"])
	require.Equal(t, []string{"°C", ""}, columns["Unit"])
}

func TestAnswersShowLabelOfChosenOption(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	step := testserver.BuildStep(api.StepTypeChoice)
	step.Options = []api.ChoiceOption{{ID: ids.New(), Label: `Worn, "usable"`, Outcome: api.ChoiceOptionOutcomePass}}
	f.version = f.CreateTemplateVersion(t, f.manager, testserver.BuildContent(step))
	f.manager.SubmitRun(t, f.buildRun(step.Options[0].ID.String()))

	require.Equal(t, []string{`Worn, "usable"`}, f.fetchColumns(t, api.ExportTableAnswers)["Answer"])
}

func TestAnswersLeaveOutHiddenSteps(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, followUp := testserver.BuildStep(api.StepTypeYesno), testserver.BuildStep(api.StepTypeText)
	followUp.Condition = &api.Condition{StepID: first.ID, Value: new("no")}
	f.version = f.CreateTemplateVersion(t, f.manager, testserver.BuildContent(first, followUp))
	f.manager.SubmitRun(t, f.buildRun("yes", "Typed before the first answer changed"))

	require.Equal(t, []string{"Yes"}, f.fetchColumns(t, api.ExportTableAnswers)["Answer"])
}

func TestNoCellOfAnyTableIsFormula(t *testing.T) {
	t.Parallel()
	const formula = "=1+1"
	f := newFixture(t)
	f.ExecuteSQL(t, "UPDATE sites SET name = $1, code = $1", formula)
	f.ExecuteSQL(t, "UPDATE members SET name = $1", formula)
	step := testserver.BuildStep(api.StepTypeText)
	step.Prompt, step.Unit = formula, formula
	content := testserver.BuildContent(step, testserver.BuildStep(api.StepTypePassfail))
	content.Name, content.Sections[0].Title = formula, formula
	f.version = f.CreateTemplateVersion(t, f.manager, content)
	run := f.buildRun(formula, "fail")
	run.Answers[1].Note = formula
	f.manager.SubmitRun(t, run)
	f.correctAnswer(t, run.ID, step.ID, formula+"+1", formula)
	f.addComment(t, f.reportIssue(t, formula), formula)
	f.ExecuteSQL(t, "UPDATE issues SET owner_id = $1", f.manager.ID)

	for _, table := range []api.ExportTable{api.ExportTableRuns, api.ExportTableAnswers, api.ExportTableIssues} {
		columns := f.fetchColumns(t, table)

		require.Equal(t, "'"+formula, columns["Site"][0])
		for name, cells := range columns {
			for _, cell := range cells {
				require.False(t, strings.HasPrefix(cell, "="), "column %q of %s", name, table)
			}
		}
	}
}

func TestRunsShowSiteLocalTimesOfCompletionAndReceipt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL(t, "UPDATE sites SET time_zone = 'America/New_York'")
	assignmentID := f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now().Add(time.Hour))
	run := testserver.WithSubmission(testserver.WithAssignment(f.buildRun("-18", "pass"), assignmentID), f.Clock.Now())
	f.Clock.AdvanceTime(3 * time.Hour)
	f.manager.PushRun(t, run)

	columns := f.fetchColumns(t, api.ExportTableRuns)

	require.Equal(t, []string{"2027-01-11 03:00:00"}, columns["Completed"])
	require.Equal(t, []string{"2027-01-11 06:00:00"}, columns["Received"])
	require.Equal(t, []string{"On time"}, columns["Timing"])
}

func TestTablesShowCorrectionBesideOriginal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	run := f.manager.SubmitRun(t, f.buildRun("-18", "pass"))
	f.correctAnswer(t, run.Summary.ID, f.freezerStep.ID, "-8", "Misread")

	runs, answers := f.fetchColumns(t, api.ExportTableRuns), f.fetchColumns(t, api.ExportTableAnswers)

	require.Equal(t, []string{"100.0", "50.0"}, append(runs["Score"], runs["Corrected score"]...))
	require.Equal(t, []string{"-18", "-8"}, []string{answers["Answer"][0], answers["Corrected answer"][0]})
}

func TestRunsStayInOrderAcrossBatches(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertRuns(t, 1500)

	completionTimes := f.fetchColumns(t, api.ExportTableRuns)["Completed"]

	require.Len(t, completionTimes, 1500)
	require.IsIncreasing(t, completionTimes)
}

func TestFailureAfterFirstRowsAbortsCSV(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertRuns(t, 600)
	f.Site = f.CreateSite(t, "Site B", "Invalid/Zone")
	f.insertRuns(t, 1)

	_, err := f.CreateMember(t, api.RoleAdmin).DownloadCsvWithResponse(
		t.Context(), api.ExportTableRuns, new(api.DownloadCsvParams(f.filter)))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
