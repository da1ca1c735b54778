package schedules

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// minDefaultLeadTime leaves time for work that is due soon after midnight and has no time window.
const minDefaultLeadTime = 4 * time.Hour

// slot identifies one assignment that a schedule requires.
type slot struct {
	siteID     uuid.UUID
	dueDate    time.Time
	dueTime    string
	assigneeID uuid.UUID
}

// planner compares a schedule's assignments with its targets.
type planner struct {
	definition
	templateVersionID uuid.UUID
	now               time.Time
	// filledSlots holds the slots that have an assignment, or whose cancellation is final.
	filledSlots map[slot]bool
	// heldSlots is filledSlots keyed by the actual assignee, who differs after a reassignment.
	heldSlots map[slot]bool
	changes   assignments.ChangeSet
}

// planChanges returns the changes that make existing match targets. In existing, the assignments
// that can be regenerated come last.
func (d definition) planChanges(
	templateVersionID uuid.UUID, targets []siteTarget, existing []database.Assignment, now time.Time,
) assignments.ChangeSet {
	plan := planner{
		definition:        d,
		templateVersionID: templateVersionID,
		now:               now,
		filledSlots:       make(map[slot]bool, len(existing)),
		heldSlots:         make(map[slot]bool, len(existing)),
		changes:           assignments.ChangeSet{Cause: api.CancelCauseScheduleChanged},
	}
	targetsBySite := make(map[uuid.UUID]*siteTarget, len(targets))
	for _, target := range targets {
		targetsBySite[target.site.ID] = &target
	}
	for _, assignment := range existing {
		plan.reviewAssignment(assignment, targetsBySite[assignment.SiteID])
	}
	for _, target := range targets {
		plan.addMissingAssignments(target)
	}
	return plan.changes
}

// reviewAssignment keeps, cancels or replaces assignment. target is nil if its site requires nothing.
func (p *planner) reviewAssignment(assignment database.Assignment, target *siteTarget) {
	key := slot{
		siteID:     assignment.SiteID,
		dueDate:    assignment.DueDate,
		dueTime:    assignment.ScheduledTime,
		assigneeID: fromAssigneeColumn(assignment.ScheduledAssigneeID),
	}
	isUpcoming := assignments.GetStatus(assignment, p.now) == api.AssignmentStatusNotStarted
	if !isUpcoming && !assignments.CanRegenerate(assignment) {
		p.fillSlot(key, assignment.AssigneeID)
		return
	}

	expected, isRequired := p.buildExpectedDraft(key, fromAssigneeColumn(assignment.AssigneeID), target)
	if !isRequired {
		if isUpcoming {
			p.cancelAssignment(assignment, nil)
		}
		return
	}
	p.fillSlot(key, expected.AssigneeID)
	if !isUpcoming || !matchesDraft(assignment, expected) {
		p.cancelAssignment(assignment, &expected)
	}
}

// buildExpectedDraft returns the assignment that target requires in the slot, if any, even beyond the
// horizon. A manual reassignment to holderID stays for as long as that member can work at the site.
func (p *planner) buildExpectedDraft(key slot, holderID uuid.UUID, target *siteTarget) (assignments.Draft, bool) {
	isScheduled := occursOnDate(p.schedule, key.dueDate) && slices.Contains(p.schedule.DueTimes, key.dueTime)
	isSharedSlot := key.assigneeID == sharedAssigneeID
	if target == nil || !isScheduled || isSharedSlot != p.schedule.Shared || p.filledSlots[key] {
		return assignments.Draft{}, false
	}
	dueAt := resolveLocalTime(key.dueDate, key.dueTime, target.location)
	if !p.canIssue(dueAt, p.now) {
		return assignments.Draft{}, false
	}
	draft := p.buildDraft(key, dueAt, target.location)
	if holderID != key.assigneeID && slices.Contains(target.assignableIDs, holderID) {
		draft.AssigneeID = &holderID
		return draft, true
	}
	return draft, slices.Contains(target.assigneeIDs, key.assigneeID)
}

func (p *planner) addMissingAssignments(target siteTarget) {
	for _, due := range target.occurrences {
		for _, assigneeID := range target.assigneeIDs {
			key := slot{siteID: target.site.ID, dueDate: due.dueDate, dueTime: due.dueTime, assigneeID: assigneeID}
			if !p.filledSlots[key] && !p.heldSlots[key] {
				p.changes.Additions = append(p.changes.Additions, p.buildDraft(key, due.dueAt, target.location))
			}
		}
	}
}

func (p *planner) fillSlot(key slot, holderID *uuid.UUID) {
	p.filledSlots[key] = true
	key.assigneeID = fromAssigneeColumn(holderID)
	p.heldSlots[key] = true
}

func (p *planner) cancelAssignment(assignment database.Assignment, replacement *assignments.Draft) {
	p.changes.Cancellations = append(p.changes.Cancellations,
		assignments.Cancellation{Assignment: assignment, Replacement: replacement})
}

func (p *planner) buildDraft(key slot, dueAt time.Time, location *time.Location) assignments.Draft {
	draft := assignments.Draft{
		ID:                ids.New(),
		ScheduleID:        &p.schedule.ID,
		TemplateID:        p.schedule.TemplateID,
		TemplateVersionID: p.templateVersionID,
		SiteID:            key.siteID,
		DueAt:             dueAt,
		DueDate:           key.dueDate,
		OpensAt:           new(p.calculateOpeningTime(key.dueDate, dueAt, location)),
		ScheduledTime:     key.dueTime,
	}
	if key.assigneeID != sharedAssigneeID {
		draft.AssigneeID, draft.ScheduledAssigneeID = &key.assigneeID, &key.assigneeID
	}
	if minutes := p.schedule.WindowAfterMinutes; minutes != nil {
		draft.ClosesAt = new(dueAt.Add(time.Duration(*minutes) * time.Minute))
	}
	return draft
}

// calculateOpeningTime defaults to the start of dueDate, so that a later day's check cannot be
// filled in today.
func (p *planner) calculateOpeningTime(dueDate, dueAt time.Time, location *time.Location) time.Time {
	if minutes := p.schedule.WindowBeforeMinutes; minutes != nil {
		return dueAt.Add(-time.Duration(*minutes) * time.Minute)
	}
	return clock.GetEarlier(resolveLocalTime(dueDate, "00:00", location), dueAt.Add(-minDefaultLeadTime))
}

// matchesDraft ignores the template version, because publishing changes no issued assignment.
func matchesDraft(assignment database.Assignment, draft assignments.Draft) bool {
	return assignment.TemplateID == draft.TemplateID &&
		fromAssigneeColumn(assignment.AssigneeID) == fromAssigneeColumn(draft.AssigneeID) &&
		assignment.DueAt.Equal(draft.DueAt) &&
		isSameInstant(assignment.OpensAt, draft.OpensAt) &&
		isSameInstant(assignment.ClosesAt, draft.ClosesAt)
}

func isSameInstant(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.Equal(*second)
}

func fromAssigneeColumn(assigneeID *uuid.UUID) uuid.UUID {
	if assigneeID == nil {
		return sharedAssigneeID
	}
	return *assigneeID
}
