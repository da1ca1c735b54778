package assignments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// HorizonDayCount is how many days after today assignments are generated and sent to phones.
const HorizonDayCount = 14

const (
	recentDayCount   = 7
	maxUpcomingCount = 1000
	// maxPastCount limits overdue and completed assignments separately.
	maxPastCount = 200
)

// ListWorkingSet returns the member's own and shared assignments by due time: those of the next 14
// days, those completed in the last 7, and the newest overdue ones. It omits cancelled and missed ones.
func ListWorkingSet(
	ctx context.Context, queries *database.Queries, member access.Member, now time.Time,
) ([]api.Assignment, error) {
	if member.Role == api.RoleExecutive {
		return []api.Assignment{}, nil
	}
	siteIDs := member.SiteIDs
	if member.Role == api.RoleAdmin {
		var err error
		if siteIDs, err = queries.ListSharedScheduleSiteIDs(ctx, member.ID); err != nil {
			return nil, fmt.Errorf("list shared schedule sites of member %s: %w", member.ID, err)
		}
	}
	// The bounds move once a day, so that the collection's digest rarely changes without a write.
	startOfDay := now.Truncate(24 * time.Hour)
	rows, err := queries.ListWorkingSetAssignments(ctx, database.ListWorkingSetAssignmentsParams{
		MemberID:       member.ID,
		IsAdmin:        member.Role == api.RoleAdmin,
		HolderIds:      append([]uuid.UUID{member.ID}, siteIDs...),
		Now:            now,
		CompletedSince: startOfDay.AddDate(0, 0, -recentDayCount),
		DueBefore:      startOfDay.AddDate(0, 0, HorizonDayCount+1),
		UpcomingLimit:  maxUpcomingCount,
		PastLimit:      maxPastCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list assignments of member %s: %w", member.ID, err)
	}
	return database.MapRows(rows, func(row database.ListWorkingSetAssignmentsRow) api.Assignment {
		assignment := database.Assignment{
			ID: row.ID, ScheduleID: row.ScheduleID, TemplateID: row.TemplateID, TemplateVersionID: row.TemplateVersionID,
			SiteID: row.SiteID, AssigneeID: row.AssigneeID, DueAt: row.DueAt, DueDate: row.DueDate,
			OpensAt: row.OpensAt, ClosesAt: row.ClosesAt, StartedAt: row.StartedAt, CompletedAt: row.CompletedAt,
			ScoreTenths: row.ScoreTenths,
		}
		return ToAPIAssignment(assignment, row.TemplateName, row.Category, row.StepCount)
	}), nil
}

// IsSharedWith reports whether assignment is shared, and its schedule names memberID or nobody.
// The caller checks the member's access to the site.
func IsSharedWith(
	ctx context.Context, queries *database.Queries, assignment database.Assignment, memberID uuid.UUID,
) (bool, error) {
	if assignment.AssigneeID != nil {
		return false, nil
	}
	if assignment.ScheduleID == nil {
		return true, nil
	}
	isShared, err := queries.IsScheduleSharedWith(ctx, database.IsScheduleSharedWithParams{
		ScheduleID: *assignment.ScheduleID, MemberID: memberID,
	})
	if err != nil {
		return false, fmt.Errorf("check assignees of schedule %s: %w", assignment.ScheduleID, err)
	}
	return isShared, nil
}

// ToAPIAssignment returns assignment as the API describes it.
func ToAPIAssignment(assignment database.Assignment, templateName, category string, stepCount int) api.Assignment {
	return api.Assignment{
		ID:                assignment.ID,
		ScheduleID:        assignment.ScheduleID,
		TemplateID:        assignment.TemplateID,
		TemplateVersionID: assignment.TemplateVersionID,
		TemplateName:      templateName,
		Category:          api.Category(category),
		StepCount:         stepCount,
		SiteID:            assignment.SiteID,
		AssigneeID:        assignment.AssigneeID,
		DueAt:             assignment.DueAt,
		DueDate:           types.Date{Time: assignment.DueDate},
		OpensAt:           assignment.OpensAt,
		ClosesAt:          assignment.ClosesAt,
		StartedAt:         assignment.StartedAt,
		CompletedAt:       assignment.CompletedAt,
		CancelledAt:       assignment.CancelledAt,
		ScoreTenths:       assignment.ScoreTenths,
	}
}
