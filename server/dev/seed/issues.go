package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/timezone"
)

// issuePlan describes the life of an issue. Each stage plans the next, until finalStatus is reached
// or the history ends.
type issuePlan struct {
	remedy
	id          uuid.UUID
	owner       member
	finalStatus api.IssueStatus
}

// planNonConformity plans the work on the issue that the server raised for a failing answer.
func (s *site) planNonConformity(runID uuid.UUID, failure answer) {
	plan := issuePlan{remedy: failure.finding.remedy, owner: s.sampleWorker(), finalStatus: api.IssueStatusVerified}
	if !failure.step.Critical && s.sampleBool(s.neglectedIssueRate) {
		plan.finalStatus = api.IssueStatusOpen
	}
	s.planEvent(s.sampleWorkingTime(time.Hour, 12*time.Hour), func(ctx context.Context) error {
		err := s.dependencies.Pool.QueryRow(ctx,
			"SELECT id FROM issues WHERE source_run_id = $1 AND source_step_id = $2", runID, failure.step.ID,
		).Scan(&plan.id)
		if err != nil {
			return fmt.Errorf("find issue for step %q: %w", failure.step.Prompt, err)
		}
		return s.assignIssue(ctx, plan)
	})
}

func (s *site) assignIssue(ctx context.Context, plan issuePlan) error {
	dueDate := types.Date{Time: timezone.GetLocalDate(s.clock.Now().Add(day+plan.maxDuration/2), s.location)}
	update := api.IssueUpdate{OwnerID: &plan.owner.id, DueDate: &dueDate}
	if _, err := s.client.UpdateIssueWithResponse(ctx, plan.id, update, s.manager.authoriseRequest); err != nil {
		return err
	}
	s.planNextStatus(plan, api.IssueStatusOpen)
	return nil
}

func (s *site) planNextStatus(plan issuePlan, current api.IssueStatus) {
	if current == plan.finalStatus {
		return
	}
	change := api.StatusChangeInput{ID: ids.New(), IssueID: plan.id, Photos: []api.PhotoInput{}}
	author, maxDelay := plan.owner, 4*time.Hour
	switch current {
	case api.IssueStatusOpen:
		change.Status, change.Comment = api.IssueStatusInProgress, plan.progress
	case api.IssueStatusInProgress:
		change.Status, change.Comment, maxDelay = api.IssueStatusResolved, plan.resolution, plan.maxDuration
	default:
		change.Status, author, maxDelay = api.IssueStatusVerified, s.manager, 3*day
	}
	change.CreatedAt = s.sampleWorkingTime(maxDelay/10, maxDelay)
	s.planEvent(change.CreatedAt, func(ctx context.Context) error {
		s.planNextStatus(plan, change.Status)
		return s.pushItem(ctx, author, api.PushItem{StatusChange: &change})
	})
}
