package history_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// listRunChanges follows the cursor through small pages, and returns the entries oldest first.
func (f fixture) listRunChanges(t *testing.T, runID uuid.UUID) []api.ChangeLogEntry {
	t.Helper()
	var entries []api.ChangeLogEntry
	params := api.ListRunChangesParams{Limit: new(2)}
	for {
		response, err := f.worker.ListRunChangesWithResponse(t.Context(), runID, &params)
		require.NoError(t, err)
		require.NotNil(t, response.JSON200, string(response.Body))
		entries = append(entries, response.JSON200.Items...)
		if params.Cursor = response.JSON200.NextCursor; params.Cursor == nil {
			slices.Reverse(entries)
			return entries
		}
	}
}

// summariseEntries returns "kind by actor; field: from > to" for each entry.
func summariseEntries(entries []api.ChangeLogEntry) []string {
	return database.MapRows(entries, func(entry api.ChangeLogEntry) string {
		summary := string(entry.Kind)
		if entry.ActorName != nil {
			summary += " by " + *entry.ActorName
		}
		for _, change := range entry.Changes {
			summary += fmt.Sprintf("; %s: %s > %s", change.Field, change.From, change.To)
		}
		return summary
	})
}

func findEntry(t *testing.T, entries []api.ChangeLogEntry, kind api.ChangeKind) api.ChangeLogEntry {
	t.Helper()
	index := slices.IndexFunc(entries, func(entry api.ChangeLogEntry) bool { return entry.Kind == kind })
	require.NotEqual(t, -1, index, "no %s entry in %v", kind, summariseEntries(entries))
	return entries[index]
}

func TestRunChangeLogListsEachEventOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := testserver.WithAssignment(f.buildRun("fail"), f.createAssignment(t, time.Hour))
	input.Answers[0].Note = "Seal torn"
	f.worker.PushRun(t, input)
	f.Clock.AdvanceTime(time.Minute)
	f.submitRun(t, f.worker, testserver.WithAssignment(f.buildRun("pass"), input.ID))

	require.Equal(t, []string{
		"run_created by Test worker",
		"answer_created by Test worker; answer:  > Fail; note:  > Seal torn",
		"answer_updated by Test worker; answer: Fail > Pass; note: Seal torn > ",
		"run_completed by Test worker; score:  > 100.0; non_conformity_count:  > 0",
	}, summariseEntries(f.listRunChanges(t, input.ID)))
}

func TestAnswerEntryHasStepPromptAndBothTimes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.buildRun("pass")
	f.Clock.AdvanceTime(3 * time.Hour)
	f.worker.PushRun(t, input)

	entry := findEntry(t, f.listRunChanges(t, input.ID), api.ChangeKindAnswerCreated)

	require.Equal(t, new("Door seals are intact"), entry.StepPrompt)
	require.Equal(t, testserver.StartTime, entry.OccurredAt)
	require.Equal(t, f.Clock.Now(), entry.ReceivedAt)
}

func TestAnswerEntriesShowOptionLabelUnitAndNA(t *testing.T) {
	t.Parallel()
	choice, number := testserver.BuildStep(api.StepTypeChoice), testserver.BuildStep(api.StepTypeNumber)
	choice.Options = []api.ChoiceOption{{ID: ids.New(), Label: "Spotless", Outcome: api.ChoiceOptionOutcomePass}}
	number.Unit = "°C"
	f := newFixture(t, choice, number, testserver.BuildStep(api.StepTypePassfail))
	input := f.buildRun(choice.Options[0].ID.String(), "4.1", "")
	input.Answers[2].Na = true
	f.worker.PushRun(t, input)

	require.Subset(t, summariseEntries(f.listRunChanges(t, input.ID)), []string{
		"answer_created by Test worker; answer:  > Spotless",
		"answer_created by Test worker; answer:  > 4.1 °C",
		"answer_created by Test worker; answer:  > N.A.",
	})
}

func TestRunChangeLogKeepsEditThatLostConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sharedID := f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now().Add(time.Hour))
	earlierInput := testserver.WithAssignment(f.buildRun("fail"), sharedID)
	f.Clock.AdvanceTime(time.Minute)
	f.worker.PushRun(t, testserver.WithAssignment(f.buildRun("pass"), sharedID))
	f.CreateMember(t, api.RoleAuditor).PushRun(t, earlierInput)

	require.Contains(t, summariseEntries(f.listRunChanges(t, sharedID)),
		"answer_superseded by Test auditor; answer:  > Fail")
}

func TestRunChangeLogKeepsWorkThatArrivedAfterCompletion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sharedID := f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now().Add(time.Hour))
	f.submitRun(t, f.worker, testserver.WithAssignment(f.buildRun("pass"), sharedID))
	lateInput := testserver.WithAssignment(f.buildRun("fail"), sharedID)
	lateInput.Photos = []api.PhotoInput{testserver.BuildStepPhoto(f.stepID, f.Clock.Now())}
	f.submitRun(t, f.CreateMember(t, api.RoleAuditor), lateInput)

	entries := f.listRunChanges(t, sharedID)

	require.Subset(t, summariseEntries(entries), []string{
		"answer_after_completion by Test auditor; answer:  > Fail", "run_after_completion by Test auditor",
	})
	require.Equal(t, lateInput.Photos[0].ID, findEntry(t, entries, api.ChangeKindPhotoAfterCompletion).Photo.ID)
}

func TestRunChangeLogShowsCorrectionWithReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runID := f.submitRun(t, f.worker, f.buildRun("pass"))
	_, err := f.CreateMember(t, api.RoleManager).CreateCorrectionWithResponse(t.Context(), runID,
		api.CorrectionInput{ID: ids.New(), StepID: f.stepID, Na: true, Reason: "Chiller was removed"})
	require.NoError(t, err)

	require.Contains(t, summariseEntries(f.listRunChanges(t, runID)),
		"answer_corrected by Test manager; answer: Pass > N.A.; reason:  > Chiller was removed")
}

func TestRunChangeLogShowsFlagOfWorkAtDeactivatedSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL(t, "UPDATE sites SET active = false")
	runID := f.submitRun(t, f.worker, f.buildRun("pass"))

	entry := findEntry(t, f.listRunChanges(t, runID), api.ChangeKindRunCreated)

	require.Equal(t, []api.RunFlag{api.RunFlagSiteDeactivated}, entry.Flags)
}

func TestIssueChangeLogShowsNamesAndLabelsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, "Wet floor", "")
	f.updateIssue(t, issueID, api.IssueUpdate{
		OwnerID: &f.worker.ID, Severity: new(api.SeverityHigh), DueDate: &types.Date{Time: f.Clock.Now()},
	})
	testserver.RequireApplied(t, f.worker.SendItems(t, api.PushItem{StatusChange: &api.StatusChangeInput{
		ID: ids.New(), IssueID: issueID, Status: api.IssueStatusResolved, Comment: "Mopped",
		CreatedAt: f.Clock.Now(), Photos: api.IssuePhotos{},
	}})...)

	response, err := f.worker.ListIssueChangesWithResponse(t.Context(), issueID, nil)

	require.NoError(t, err)
	require.Equal(t, []string{
		"issue_updated by Test worker; status: In progress > Resolved",
		"issue_updated by Test worker; status: Open > In progress",
		"comment_created by Test worker; comment:  > Mopped",
		"issue_updated by Test manager; severity: Low > High; owner:  > Test worker; due_date:  > 11 Jan 2027",
		"issue_created by Test worker; title:  > Wet floor; severity:  > Low; status:  > Open",
	}, summariseEntries(response.JSON200.Items))
}

func TestChangeLogsRefuseRecordsOutsideMembersSites(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runID, issueID := f.submitRun(t, f.worker, f.buildRun("pass")), f.reportIssue(t, "Wet floor", "")
	otherSiteManager := f.CreateMember(t, api.RoleManager, f.CreateSite(t, "Site B", "Europe/Berlin").ID)
	foreignAdmin := f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin)

	for name, testCase := range map[string]struct {
		member         *testserver.Member
		runID, issueID uuid.UUID
		expectedStatus int
	}{
		"other site":         {otherSiteManager, runID, issueID, http.StatusForbidden},
		"other organisation": {foreignAdmin, runID, issueID, http.StatusForbidden},
		"unknown ID":         {f.worker, ids.New(), ids.New(), http.StatusNotFound},
	} {
		t.Run(name, func(t *testing.T) {
			runResponse, err := testCase.member.ListRunChangesWithResponse(t.Context(), testCase.runID, nil)
			require.NoError(t, err)
			issueResponse, err := testCase.member.ListIssueChangesWithResponse(t.Context(), testCase.issueID, nil)
			require.NoError(t, err)

			require.Equal(t, testCase.expectedStatus, runResponse.StatusCode())
			require.Equal(t, testCase.expectedStatus, issueResponse.StatusCode())
		})
	}
}
