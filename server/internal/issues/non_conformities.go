package issues

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

// RunFailures is the state of a run's non-conformities after a push. The issue of a step in
// neither list is left as it is.
type RunFailures struct {
	Site       database.Site
	RunID      uuid.UUID
	TemplateID uuid.UUID
	// IsNewRun marks a run that this transaction created, which has no issues yet.
	IsNewRun bool
	// Failures holds the failing answers that need an issue. Only the first one of a step counts.
	Failures []Failure
	// ClearedStepIDs holds the steps that no longer fail.
	ClearedStepIDs []uuid.UUID
}

// Failure is a failing answer.
type Failure struct {
	Step       *api.Step
	Note       string
	AuthorID   uuid.UUID
	AnsweredAt time.Time
	// AfterCompletion marks an edit that arrived too late to become the run's answer. It creates a
	// missing issue but never changes an existing one.
	AfterCompletion bool
}

// SyncNonConformities keeps one issue per failing step of a run, with the answer's current note as
// its description. It writes nothing if nothing changed. The caller holds the run's row lock.
func SyncNonConformities(ctx context.Context, tx *auditlog.Transaction, run RunFailures) error {
	if len(run.Failures) == 0 && len(run.ClearedStepIDs) == 0 {
		return nil
	}
	if run.IsNewRun {
		return createNonConformities(ctx, tx, run, selectFailuresWithoutIssue(run.Failures, nil))
	}
	storedIssues, err := tx.ListIssuesOfRun(ctx, run.RunID)
	if err != nil {
		return fmt.Errorf("list issues of run %s: %w", run.RunID, err)
	}
	if err := updateNonConformities(ctx, tx, run, storedIssues); err != nil {
		return err
	}
	return createNonConformities(ctx, tx, run, selectFailuresWithoutIssue(run.Failures, storedIssues))
}

func selectFailuresWithoutIssue(failures []Failure, storedIssues []database.ListIssuesOfRunRow) []Failure {
	hasIssue := make(map[uuid.UUID]bool, len(storedIssues))
	for _, issue := range storedIssues {
		hasIssue[issue.StepID] = true
	}
	var selected []Failure
	for _, failure := range failures {
		if !hasIssue[failure.Step.ID] {
			hasIssue[failure.Step.ID] = true
			selected = append(selected, failure)
		}
	}
	return selected
}

func updateNonConformities(
	ctx context.Context, tx *auditlog.Transaction, run RunFailures, storedIssues []database.ListIssuesOfRunRow,
) error {
	params := database.UpdateNonConformityIssuesParams{Now: tx.Now}
	for _, stored := range storedIssues {
		current := run.refreshIssue(stored)
		if current == stored {
			continue
		}
		params.Ids = append(params.Ids, current.ID)
		params.Descriptions = append(params.Descriptions, current.Description)
		params.AnswerChangedFlags = append(params.AnswerChangedFlags, current.AnswerChanged)

		diff := auditlog.Diff{}
		diff.AddChange("description", stored.Description, current.Description)
		diff.AddChange("answerChanged", stored.AnswerChanged, current.AnswerChanged)
		tx.RecordChange(buildUpdateEntry(run.Site.ID, stored.ID, diff))
	}
	if len(params.Ids) == 0 {
		return nil
	}
	if err := tx.UpdateNonConformityIssues(ctx, params); err != nil {
		return fmt.Errorf("update %d issues of run %s: %w", len(params.Ids), run.RunID, err)
	}
	return nil
}

// refreshIssue returns issue with the current state of its answer.
func (r RunFailures) refreshIssue(issue database.ListIssuesOfRunRow) database.ListIssuesOfRunRow {
	index := slices.IndexFunc(r.Failures, func(failure Failure) bool { return failure.Step.ID == issue.StepID })
	switch {
	case index >= 0 && !r.Failures[index].AfterCompletion:
		issue.Description, issue.AnswerChanged = r.Failures[index].Note, false
	case index < 0 && slices.Contains(r.ClearedStepIDs, issue.StepID):
		issue.AnswerChanged = true
	}
	return issue
}

func createNonConformities(ctx context.Context, tx *auditlog.Transaction, run RunFailures, failures []Failure) error {
	if len(failures) == 0 {
		return nil
	}
	location, err := timezone.LoadLocation(run.Site.TimeZone)
	if err != nil {
		return fmt.Errorf("load time zone of site %s: %w", run.Site.ID, err)
	}
	params := database.CreateNonConformityIssuesParams{
		OrgID: tx.OrgID, SiteID: run.Site.ID, RunID: run.RunID, TemplateID: run.TemplateID, Now: tx.Now,
	}
	for _, failure := range failures {
		params.Ids = append(params.Ids, DeriveNonConformityID(run.RunID, failure.Step.ID))
		params.StepIds = append(params.StepIds, failure.Step.ID)
		params.Titles = append(params.Titles, failure.Step.Prompt)
		params.Descriptions = append(params.Descriptions, failure.Note)
		params.Severities = append(params.Severities, string(getFailureSeverity(failure.Step)))
		params.ReporterIds = append(params.ReporterIds, failure.AuthorID)
		params.LocalDates = append(params.LocalDates, timezone.GetLocalDate(failure.AnsweredAt, location))
		params.CreatedAts = append(params.CreatedAts, failure.AnsweredAt)
	}
	createdIssues, err := tx.CreateNonConformityIssues(ctx, params)
	if err != nil {
		return fmt.Errorf("create %d issues for run %s: %w", len(failures), run.RunID, err)
	}

	// Low and medium ones notify nobody: one long audit would fill every manager's inbox.
	var urgentIssues []database.Issue
	for _, issue := range createdIssues {
		tx.RecordChange(buildCreationEntry(issue))
		if isUrgent(issue) {
			urgentIssues = append(urgentIssues, issue)
		}
	}
	return notifyManagers(ctx, tx, run.Site, urgentIssues)
}

func getFailureSeverity(step *api.Step) api.Severity {
	if step.FailureSeverity == nil {
		return api.SeverityMedium
	}
	return *step.FailureSeverity
}
