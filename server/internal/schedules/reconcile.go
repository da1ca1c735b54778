package schedules

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// maxZoneDifference is the largest difference between the clocks of two zones.
const maxZoneDifference = 26 * time.Hour

// Scope names the records that changed. The zero value selects nothing.
type Scope struct {
	ScheduleID uuid.UUID
	TemplateID uuid.UUID
	SiteIDs    []uuid.UUID
	MemberIDs  []uuid.UUID
}

// Reconcile cancels the unstarted future assignments in scope that no longer match their schedule,
// and creates the missing ones. Call it in the transaction that made the change, after the write.
// A caller that locks a site, member or template row calls assignments.LockScheduling before that.
func Reconcile(ctx context.Context, tx *auditlog.Transaction, scope Scope) error {
	params := database.ListSchedulesToReconcileParams{
		OrgID:    tx.OrgID,
		AllSites: len(scope.SiteIDs) == 0 && len(scope.MemberIDs) == 0,
		SiteIds:  scope.SiteIDs,
		// A site's zone may have changed since expires_at was calculated.
		ExpiresAfter: tx.Now.Add(-maxZoneDifference),
	}
	if scope.ScheduleID != uuid.Nil {
		params.ScheduleID = &scope.ScheduleID
	}
	if scope.TemplateID != uuid.Nil {
		params.TemplateID = &scope.TemplateID
	}
	if params.AllSites && params.ScheduleID == nil && params.TemplateID == nil {
		return nil
	}
	if err := assignments.LockScheduling(ctx, tx); err != nil {
		return err
	}
	if len(scope.MemberIDs) > 0 {
		memberSiteIDs, err := tx.ListSitesAffectedByMembers(ctx, database.ListSitesAffectedByMembersParams{
			MemberIds: scope.MemberIDs, Now: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("list sites affected by members: %w", err)
		}
		params.SiteIds = append(memberSiteIDs, scope.SiteIDs...)
	}

	schedules, err := tx.ListSchedulesToReconcile(ctx, params)
	if err != nil {
		return fmt.Errorf("list schedules to reconcile: %w", err)
	}
	filter := siteFilter{allSites: params.AllSites, siteIDs: params.SiteIds}
	for _, schedule := range schedules {
		stored, err := loadDefinition(ctx, tx.Queries, schedule, filter)
		if err != nil {
			return err
		}
		if _, err := stored.reconcileAssignments(ctx, tx); err != nil {
			return err
		}
	}
	return nil
}

// reconcileAssignments returns the assignments that it issued. tx must hold the scheduling lock.
func (d definition) reconcileAssignments(ctx context.Context, tx *auditlog.Transaction) ([]assignments.Draft, error) {
	changes, err := d.loadChanges(ctx, tx)
	if err != nil {
		return nil, err
	}
	return assignments.ApplyChanges(ctx, tx, changes)
}

// loadChanges returns the changes that make the stored assignments match the definition.
func (d definition) loadChanges(ctx context.Context, tx *auditlog.Transaction) (assignments.ChangeSet, error) {
	template, err := tx.GetTemplateToSchedule(ctx, d.schedule.TemplateID)
	if err != nil {
		return assignments.ChangeSet{}, fmt.Errorf("get template %s: %w", d.schedule.TemplateID, err)
	}
	if template.PublishedVersionID == nil {
		return assignments.ChangeSet{}, fmt.Errorf("template of schedule %s has no published version", d.schedule.ID)
	}
	var targets []siteTarget
	if d.schedule.Active && template.ArchivedAt == nil {
		if targets, err = d.loadTargets(ctx, tx.Queries, tx.Now); err != nil {
			return assignments.ChangeSet{}, err
		}
	}

	firstDate := assignments.GetEarliestLocalDate(tx.Now)
	if isOneOff(d.schedule) && d.schedule.StartDate.Before(firstDate) {
		firstDate = d.schedule.StartDate
	}
	existing, err := tx.ListSlotAssignments(ctx, database.ListSlotAssignmentsParams{
		ScheduleID: d.schedule.ID, FirstDate: firstDate, SiteIds: append(d.listSiteIDs(), d.previousSiteIDs...),
	})
	if err != nil {
		return assignments.ChangeSet{}, fmt.Errorf("list assignments of schedule %s: %w", d.schedule.ID, err)
	}
	return d.planChanges(*template.PublishedVersionID, targets, existing, tx.Now), nil
}
