package schedules

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// CheckTemplateAccess refuses a member who lacks access to a site where the template is scheduled.
// The caller checks the template's organisation.
func CheckTemplateAccess(
	ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID,
) error {
	siteIDs, err := queries.ListTemplateScheduleSiteIDs(ctx, templateID)
	if err != nil {
		return fmt.Errorf("list scheduled sites of template %s: %w", templateID, err)
	}
	for _, siteID := range siteIDs {
		if err := member.CheckSite(member.OrgID, siteID); err != nil {
			return err
		}
	}
	return nil
}

// lockDefinition returns a stored schedule for a change, which needs access to every site in it.
func lockDefinition(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, scheduleID uuid.UUID,
) (definition, error) {
	if err := assignments.LockScheduling(ctx, tx); err != nil {
		return definition{}, err
	}
	schedule, err := tx.GetSchedule(ctx, scheduleID)
	if err != nil {
		return definition{}, fmt.Errorf("get schedule %s: %w", scheduleID, err)
	}
	if err := member.CheckOrganisation(schedule.OrgID); err != nil {
		return definition{}, err
	}
	stored, err := loadDefinition(ctx, tx.Queries, schedule, siteFilter{allSites: true})
	if err != nil {
		return definition{}, err
	}
	for _, site := range stored.sites {
		if err := member.CheckSite(site.OrgID, site.ID); err != nil {
			return definition{}, err
		}
	}
	return stored, nil
}

func checkNotEnded(schedule database.Schedule) error {
	if schedule.EndedAt != nil {
		return apperror.NewConflictError("schedule_ended", "schedule %s has been ended", schedule.ID)
	}
	return nil
}
