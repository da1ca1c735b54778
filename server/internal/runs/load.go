package runs

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/assignments"
	"roundmark/server/internal/database"
	"roundmark/server/internal/templates"
)

// loadState locks the run until the transaction ends, and reads everything that PlanChanges needs.
func (p *Push) loadState(ctx context.Context, queries *database.Queries) error {
	var err error
	if p.Version, err = templates.LoadVersion(ctx, queries, p.Input.TemplateVersionID); err != nil {
		return err
	}
	state, err := queries.GetRunSiteState(ctx, database.GetRunSiteStateParams{
		SiteID: p.Input.SiteID, MemberID: p.Member.ID, TemplateID: p.Version.TemplateID,
	})
	if err != nil {
		return fmt.Errorf("get site %s: %w", p.Input.SiteID, err)
	}
	p.Site, p.WasSiteMember, p.IsTemplateArchived = state.Site, state.WasSiteMember, state.IsTemplateArchived

	if err := p.loadAssignment(ctx, queries); err != nil {
		return err
	}
	// An unstarted assignment has no run, and its row lock holds back any other first push.
	if p.Assignment != nil && p.Assignment.StartedAt == nil {
		return nil
	}
	if err := queries.LockRunID(ctx, p.Input.ID); err != nil {
		return fmt.Errorf("lock run %s: %w", p.Input.ID, err)
	}
	return p.loadStoredRun(ctx, queries)
}

// loadAssignment runs for an unscheduled run too, which must not take an assignment's ID.
func (p *Push) loadAssignment(ctx context.Context, queries *database.Queries) error {
	assignment, err := queries.GetAssignmentForUpdate(ctx, p.Input.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get assignment %s: %w", p.Input.ID, err)
	}
	p.Assignment = &assignment
	p.IsSharedWithMember, err = assignments.IsSharedWith(ctx, queries, assignment, p.Member.ID)
	return err
}

func (p *Push) loadStoredRun(ctx context.Context, queries *database.Queries) error {
	run, err := queries.GetRunRow(ctx, p.Input.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get run %s: %w", p.Input.ID, err)
	}
	answers, err := queries.ListStoredAnswers(ctx, run.ID)
	if err != nil {
		return fmt.Errorf("list answers of run %s: %w", run.ID, err)
	}
	if p.StoredPhotos, err = queries.ListStoredRunPhotos(ctx, run.ID); err != nil {
		return fmt.Errorf("list photos of run %s: %w", run.ID, err)
	}
	p.StoredRun, p.StoredAnswers = &run, make(AnswersByStep, len(answers))
	for _, answer := range answers {
		p.StoredAnswers[answer.StepID] = answer
	}
	return p.loadLoggedEntries(ctx, queries)
}

// loadLoggedEntries finds the pushed IDs in the audit log, which also holds the edits that lost,
// were replaced or arrived after completion.
func (p *Push) loadLoggedEntries(ctx context.Context, queries *database.Queries) error {
	params := database.ListFirstRunEntriesParams{RunID: p.Input.ID}
	for _, input := range p.Input.Answers {
		if p.StoredAnswers[input.StepID].ID != input.ID {
			params.EntityIds = append(params.EntityIds, input.ID)
		}
	}
	if p.Input.Submission != nil && p.isCompleted() {
		params.EntityIds = append(params.EntityIds, p.Input.Submission.ID)
	}
	if len(params.EntityIds) == 0 {
		return nil
	}
	entries, err := queries.ListFirstRunEntries(ctx, params)
	if err != nil {
		return fmt.Errorf("list audit entries of run %s: %w", p.Input.ID, err)
	}
	p.LoggedEntries = make(map[uuid.UUID]database.AuditLog, len(entries))
	for _, entry := range entries {
		p.LoggedEntries[entry.EntityID] = entry
	}
	return nil
}
