package schedules

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

const maxRangeDayCount = 90

// CancelAssignmentRange cancels a member's or site's upcoming assignments over a date range.
func (h Handler) CancelAssignmentRange(
	ctx context.Context, request api.CancelAssignmentRangeRequestObject,
) (api.CancelAssignmentRangeResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var selection []database.Assignment
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		if selection, err = selectRange(ctx, tx, member, request.Body.Range); err != nil {
			return err
		}
		return assignments.Cancel(ctx, tx, selection, request.Body.Reason)
	})
	if err != nil {
		return nil, err
	}
	return api.CancelAssignmentRange200JSONResponse{AssignmentCount: len(selection)}, nil
}

// ReassignAssignmentRange gives a member's or site's upcoming assignments over a date range to one member.
func (h Handler) ReassignAssignmentRange(
	ctx context.Context, request api.ReassignAssignmentRangeRequestObject,
) (api.ReassignAssignmentRangeResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	input := api.ReassignmentInput{AssigneeID: request.Body.AssigneeID, Reason: request.Body.Reason}
	var selection []database.Assignment
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		if selection, err = selectRange(ctx, tx, member, request.Body.Range); err != nil {
			return err
		}
		selection = slices.DeleteFunc(selection, func(assignment database.Assignment) bool {
			return fromAssigneeColumn(assignment.AssigneeID) == input.AssigneeID
		})
		_, err = assignments.Reassign(ctx, tx, member, selection, input)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.ReassignAssignmentRange200JSONResponse{AssignmentCount: len(selection)}, nil
}

// selectRange returns the upcoming assignments in dateRange at the member's sites, by due time.
func selectRange(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, dateRange api.AssignmentRange,
) ([]database.Assignment, error) {
	if err := validateRange(dateRange, tx.Now); err != nil {
		return nil, err
	}
	if err := assignments.CheckMemberFilter(ctx, tx.Queries, member, dateRange.MemberID); err != nil {
		return nil, err
	}
	var requestedIDs []uuid.UUID
	if dateRange.SiteID != nil {
		requestedIDs = []uuid.UUID{*dateRange.SiteID}
	}
	siteIDs, err := member.ResolveSiteFilter(ctx, tx.Queries, requestedIDs)
	if err != nil {
		return nil, err
	}
	if earliestDate := assignments.GetEarliestLocalDate(tx.Now); dateRange.From.Before(earliestDate) {
		dateRange.From.Time = earliestDate
	}

	if err := assignments.LockScheduling(ctx, tx); err != nil {
		return nil, err
	}
	if err := generateRange(ctx, tx, dateRange, siteIDs); err != nil {
		return nil, err
	}
	selection, err := tx.ListAssignmentsInRange(ctx, database.ListAssignmentsInRangeParams{
		SiteIds: siteIDs, AssigneeID: dateRange.MemberID,
		FirstDate: dateRange.From.Time, LastDate: dateRange.To.Time, Now: tx.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("list assignments in range: %w", err)
	}
	return selection, nil
}

func validateRange(dateRange api.AssignmentRange, now time.Time) error {
	switch {
	case dateRange.MemberID == nil && dateRange.SiteID == nil:
		return apperror.NewFieldError("range.memberId", "member_or_site_required", "range needs memberId or siteId")
	case dateRange.To.Before(dateRange.From.Time):
		return apperror.NewFieldError("range.to", "end_before_start",
			"to %s is before from %s", dateRange.To, dateRange.From)
	// The extra day admits the zones that are ahead of UTC.
	case dateRange.To.After(now.AddDate(0, 0, maxRangeDayCount+1)):
		return apperror.NewFieldError("range.to", "range_too_far_ahead",
			"to %s is more than %d days ahead", dateRange.To, maxRangeDayCount)
	}
	return nil
}

// generateRange issues the assignments of dateRange that lie beyond the horizon. Otherwise the
// generation job would later assign the rest of a long absence to the absent member.
func generateRange(
	ctx context.Context, tx *auditlog.Transaction, dateRange api.AssignmentRange, siteIDs []uuid.UUID,
) error {
	if dateRange.MemberID != nil {
		var err error
		siteIDs, err = tx.ListAssignableSiteIDs(ctx, database.ListAssignableSiteIDsParams{
			MemberID: *dateRange.MemberID, SiteIds: siteIDs,
		})
		if err != nil {
			return fmt.Errorf("list sites of member %s: %w", dateRange.MemberID, err)
		}
	}
	schedules, err := tx.ListSchedulesToReconcile(ctx, database.ListSchedulesToReconcileParams{
		OrgID: tx.OrgID, SiteIds: siteIDs, ExpiresAfter: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("list schedules in range: %w", err)
	}
	for _, schedule := range schedules {
		stored, err := loadDefinition(ctx, tx.Queries, schedule, siteFilter{siteIDs: siteIDs})
		if err != nil {
			return err
		}
		stored.extendedHorizon = dateRange.To.Time
		changes, err := stored.loadChanges(ctx, tx)
		if err != nil {
			return err
		}
		changes.Additions = slices.DeleteFunc(changes.Additions, func(draft assignments.Draft) bool {
			return !isInRange(draft, dateRange)
		})
		if _, err := assignments.ApplyChanges(ctx, tx, changes); err != nil {
			return err
		}
	}
	return nil
}

func isInRange(draft assignments.Draft, dateRange api.AssignmentRange) bool {
	return !draft.DueDate.Before(dateRange.From.Time) && !draft.DueDate.After(dateRange.To.Time) &&
		(dateRange.MemberID == nil || *dateRange.MemberID == fromAssigneeColumn(draft.AssigneeID))
}
