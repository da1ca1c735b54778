package assignments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// The range of offsets from UTC that zones use.
const (
	minZoneOffset = -12 * time.Hour
	maxZoneOffset = 14 * time.Hour
)

// upcomingKey is the sort key of the list of upcoming assignments.
type upcomingKey struct {
	DueAt time.Time
	ID    uuid.UUID
}

// GetAssignment returns an assignment at one of the caller's sites.
func (h Handler) GetAssignment(
	ctx context.Context, request api.GetAssignmentRequestObject,
) (api.GetAssignmentResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	detail, err := loadDetail(ctx, database.New(h.Pool), member, request.ID, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	return api.GetAssignment200JSONResponse(detail), nil
}

// ListUpcomingAssignments returns a page of the assignments that are not yet due, soonest first.
func (h Handler) ListUpcomingAssignments(
	ctx context.Context, request api.ListUpcomingAssignmentsRequestObject,
) (api.ListUpcomingAssignmentsResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	queries, now, filter := database.New(h.Pool), h.Clock.Now(), request.Params
	siteIDs, err := member.ResolveSiteFilter(ctx, queries, filter.Sites)
	if err != nil {
		return nil, err
	}
	if err := CheckMemberFilter(ctx, queries, member, filter.MemberID); err != nil {
		return nil, err
	}
	if err := checkScheduleFilter(ctx, queries, member, filter.ScheduleID); err != nil {
		return nil, err
	}
	after, err := getPageStart(filter, now)
	if err != nil {
		return nil, err
	}

	pageSize := paging.GetPageSize(filter.Limit)
	params := database.ListUpcomingAssignmentDetailsParams{
		OrgID: member.OrgID, SiteIds: siteIDs, AssigneeID: filter.MemberID, ScheduleID: filter.ScheduleID,
		FirstDate: GetEarliestLocalDate(after.DueAt), AfterDueAt: after.DueAt, AfterID: after.ID,
		RowLimit: pageSize + 1,
	}
	if filter.From != nil && filter.From.After(params.FirstDate) {
		params.FirstDate = filter.From.Time
	}
	if filter.To != nil {
		params.LastDate = &filter.To.Time
	}
	rows, err := database.QueryWithCustomPlan(ctx, h.Pool, (*database.Queries).ListUpcomingAssignmentDetails, params)
	if err != nil {
		return nil, fmt.Errorf("list upcoming assignments: %w", err)
	}
	type row = database.ListUpcomingAssignmentDetailsRow
	rows, nextCursor, err := paging.SplitPage(rows, pageSize, func(last row) upcomingKey {
		return upcomingKey{DueAt: last.Assignment.DueAt, ID: last.Assignment.ID}
	})
	if err != nil {
		return nil, err
	}
	items := database.MapRows(rows, func(item row) api.AssignmentDetail {
		return toAPIDetail(database.GetAssignmentDetailRow(item), now)
	})
	return api.ListUpcomingAssignments200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// getPageStart returns the cursor's key, or the earliest due time that can match if that is later.
func getPageStart(filter api.ListUpcomingAssignmentsParams, now time.Time) (upcomingKey, error) {
	earliest := upcomingKey{DueAt: now}
	if filter.From != nil && filter.From.Add(-maxZoneOffset).After(now) {
		earliest.DueAt = filter.From.Add(-maxZoneOffset)
	}
	key, err := paging.DecodeCursor(filter.Cursor, earliest)
	if key.DueAt.Before(earliest.DueAt) {
		return earliest, err
	}
	return key, err
}

// GetEarliestLocalDate returns the date at instant in the zone furthest behind UTC. No assignment
// due from instant onwards has an earlier due date, which lets a query skip history by index.
func GetEarliestLocalDate(instant time.Time) time.Time {
	return instant.UTC().Add(minZoneOffset).Truncate(24 * time.Hour)
}

// CheckMemberFilter refuses a memberID that is unknown or of another organisation. It accepts nil.
func CheckMemberFilter(
	ctx context.Context, queries *database.Queries, member access.Member, memberID *uuid.UUID,
) error {
	if memberID == nil {
		return nil
	}
	selected, err := queries.GetMember(ctx, *memberID)
	if err != nil {
		return fmt.Errorf("get member %s: %w", memberID, err)
	}
	return member.CheckOrganisation(selected.OrgID)
}

func checkScheduleFilter(
	ctx context.Context, queries *database.Queries, member access.Member, scheduleID *uuid.UUID,
) error {
	if scheduleID == nil {
		return nil
	}
	schedule, err := queries.GetSchedule(ctx, *scheduleID)
	if err != nil {
		return fmt.Errorf("get schedule %s: %w", scheduleID, err)
	}
	return member.CheckOrganisation(schedule.OrgID)
}

func loadDetail(
	ctx context.Context, queries *database.Queries, member access.Member, assignmentID uuid.UUID, now time.Time,
) (api.AssignmentDetail, error) {
	row, err := queries.GetAssignmentDetail(ctx, assignmentID)
	if err != nil {
		return api.AssignmentDetail{}, fmt.Errorf("get assignment %s: %w", assignmentID, err)
	}
	if err := member.CheckSite(row.Assignment.OrgID, row.Assignment.SiteID); err != nil {
		return api.AssignmentDetail{}, err
	}
	return toAPIDetail(row, now), nil
}

func toAPIDetail(row database.GetAssignmentDetailRow, now time.Time) api.AssignmentDetail {
	detail := api.AssignmentDetail{
		Assignment:      ToAPIAssignment(row.Assignment, row.TemplateName, row.Category, row.StepCount),
		Status:          GetStatus(row.Assignment, now),
		Missed:          IsMissed(row.Assignment, now),
		SiteName:        row.SiteName,
		SiteTimeZone:    row.TimeZone,
		TemplateVersion: row.Version,
		AssigneeName:    row.AssigneeName,
	}
	if detail.Status == api.AssignmentStatusCancelled {
		detail.CancelCause = (*api.CancelCause)(row.Assignment.CancelCause)
		detail.CancelReason = row.Assignment.CancelReason
		detail.ReplacedByID = row.Assignment.ReplacedByID
	}
	return detail
}
