package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/api"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

const (
	// maxLeadTime is how long before its due time an assignment may be submitted.
	maxLeadTime = 90 * time.Minute
	// maxLateness is within the shortest window of the schedules.
	maxLateness = 100 * time.Minute
	// unfinishedStepCount is how far a run that is still under way has got.
	unfinishedStepCount = 5
)

// planAssignments decides when, and by whom, each assignment that may be submitted by until is done.
func (s *site) planAssignments(ctx context.Context, until time.Time) error {
	dueBy := until.Add(maxLeadTime)
	rows, err := s.dependencies.Pool.Query(ctx, `
		SELECT * FROM assignments
		WHERE site_id = $1 AND due_at > $2 AND due_at <= $3 AND due_date BETWEEN $2::date - 1 AND $3::date + 1
		ORDER BY due_at, schedule_id, assignee_id`, s.id, s.plannedUntil, dueBy)
	if err != nil {
		return fmt.Errorf("list assignments of site %q: %w", s.name, err)
	}
	assignments, err := pgx.CollectRows(rows, pgx.RowToStructByName[database.Assignment])
	if err != nil {
		return fmt.Errorf("read assignments of site %q: %w", s.name, err)
	}
	for _, assignment := range assignments {
		s.planAssignment(assignment)
	}
	s.plannedUntil = dueBy
	return nil
}

func (s *site) planAssignment(assignment database.Assignment) {
	plan := runPlan{
		id: assignment.ID, isAssigned: true, versionID: assignment.TemplateVersionID,
		performer: s.choosePerformer(assignment),
	}
	pushAt := assignment.DueAt.Add(-s.sampleDuration(time.Minute, maxLeadTime))
	if s.sampleBool(s.lateRate) {
		pushAt = assignment.DueAt.Add(s.sampleDuration(time.Minute, maxLateness))
	}
	endTime := s.demo.endTime
	isMissed := assignment.ClosesAt != nil && s.sampleBool(s.missedRate)
	switch {
	case s.isWorkerLoginsLatestWalk(assignment):
		plan.isUnfinished = true
	case isMissed || s.isLeftForLogin(assignment):
		return
	case pushAt.After(endTime) && pushAt.Sub(endTime) < 30*time.Minute:
		plan.isUnfinished, pushAt = true, endTime
	}
	s.planEvent(clock.GetLater(pushAt, s.clock.Now()), func(ctx context.Context) error { return s.performRun(ctx, plan) })
}

func (s *site) choosePerformer(assignment database.Assignment) member {
	if assignment.AssigneeID == nil {
		return s.sampleWorker()
	}
	staff := append([]member{s.manager, s.auditor}, s.workers...)
	return staff[slices.IndexFunc(staff, func(member member) bool { return isAssignee(member, assignment) })]
}

// isLeftForLogin reports whether assignment is today's work of the worker or auditor login.
func (s *site) isLeftForLogin(assignment database.Assignment) bool {
	logins, endTime := s.demo.logins, s.demo.endTime
	if assignment.AssigneeID == nil {
		return s.name == homeStoreName && assignment.DueAt.After(endTime)
	}
	isOwn := isAssignee(logins[api.RoleWorker], assignment) || isAssignee(logins[api.RoleAuditor], assignment)
	return isOwn && !assignment.DueDate.Before(timezone.GetLocalDate(endTime, s.location))
}

// isWorkerLoginsLatestWalk selects the one assignment that the worker login has left half done.
func (s *site) isWorkerLoginsLatestWalk(assignment database.Assignment) bool {
	age := s.demo.endTime.Sub(assignment.DueAt)
	return age > 0 && age <= 7*day && isAssignee(s.demo.logins[api.RoleWorker], assignment) &&
		assignment.TemplateID == s.demo.templates[api.StarterKeyFireSafetyWalk].Summary.ID
}

func isAssignee(member member, assignment database.Assignment) bool {
	return assignment.AssigneeID != nil && *assignment.AssigneeID == member.id
}
