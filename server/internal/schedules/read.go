package schedules

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
	"roundmark/server/internal/timezone"
)

// listKey is the sort key of the list of schedules.
type listKey struct {
	Name string
	ID   uuid.UUID
}

// ListSchedules returns a page of the schedules that cover any of the caller's sites.
func (h Handler) ListSchedules(
	ctx context.Context, request api.ListSchedulesRequestObject,
) (api.ListSchedulesResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	queries, now, filter := database.New(h.Pool), h.Clock.Now(), request.Params
	after, err := paging.DecodeCursor(filter.Cursor, listKey{})
	if err != nil {
		return nil, err
	}
	pageSize := paging.GetPageSize(filter.Limit)
	params := buildSummaryParams(member, now)
	params.TemplateID, params.Status = filter.TemplateID, (*string)(filter.Status)
	params.AfterName, params.AfterID, params.RowLimit = after.Name, after.ID, pageSize+1
	if filter.Search != nil {
		params.Search = strings.TrimSpace(*filter.Search)
	}
	if len(filter.Sites) > 0 {
		params.AllSites = false
		if params.SiteIds, err = member.ResolveSiteFilter(ctx, queries, filter.Sites); err != nil {
			return nil, err
		}
	}

	rows, err := queries.ListScheduleSummaries(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list schedules: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, pageSize, func(row database.ListScheduleSummariesRow) listKey {
		return listKey{Name: row.SortName, ID: row.Schedule.ID}
	})
	if err != nil {
		return nil, err
	}
	items := make([]api.ScheduleSummary, len(rows))
	for index, row := range rows {
		if items[index], err = toAPISummary(row, member, now); err != nil {
			return nil, err
		}
	}
	return api.ListSchedules200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetSchedule returns a schedule that covers any of the caller's sites.
func (h Handler) GetSchedule(
	ctx context.Context, request api.GetScheduleRequestObject,
) (api.GetScheduleResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var result api.Schedule
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		schedule, err := queries.GetSchedule(ctx, request.ID)
		if err != nil {
			return fmt.Errorf("get schedule %s: %w", request.ID, err)
		}
		if err := member.CheckOrganisation(schedule.OrgID); err != nil {
			return err
		}
		result, err = loadAPISchedule(ctx, queries, member, schedule.ID, h.Clock.Now())
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.GetSchedule200JSONResponse(result), nil
}

// loadAPISchedule returns the part of a schedule of the member's organisation that they can access.
func loadAPISchedule(
	ctx context.Context, queries *database.Queries, member access.Member, scheduleID uuid.UUID, now time.Time,
) (api.Schedule, error) {
	params := buildSummaryParams(member, now)
	params.ScheduleID, params.RowLimit = &scheduleID, 1
	rows, err := queries.ListScheduleSummaries(ctx, params)
	if err != nil {
		return api.Schedule{}, fmt.Errorf("get summary of schedule %s: %w", scheduleID, err)
	}
	if len(rows) == 0 {
		return api.Schedule{}, apperror.NewForbiddenError("site_forbidden",
			"member has no access to a site of schedule %s", scheduleID)
	}
	summary, err := toAPISummary(rows[0], member, now)
	if err != nil {
		return api.Schedule{}, err
	}
	sites, err := queries.ListScheduleSites(ctx, database.ListScheduleSitesParams{
		ScheduleID: scheduleID, AllSites: member.HasAllSites(), SiteIds: member.SiteIDs,
	})
	if err != nil {
		return api.Schedule{}, fmt.Errorf("list sites of schedule %s: %w", scheduleID, err)
	}
	assignees, err := queries.ListScheduleAssignees(ctx, scheduleID)
	if err != nil {
		return api.Schedule{}, fmt.Errorf("list assignees of schedule %s: %w", scheduleID, err)
	}
	if len(sites) < summary.SiteCount {
		if assignees, err = filterAssigneesBySite(ctx, queries, assignees, member.SiteIDs); err != nil {
			return api.Schedule{}, err
		}
	}
	return api.Schedule{
		Summary:   summary,
		Revision:  rows[0].Schedule.Revision,
		Sites:     database.MapRows(sites, toAPISite),
		Assignees: database.MapRows(assignees, toAPIAssignee),
	}, nil
}

func filterAssigneesBySite(
	ctx context.Context, queries *database.Queries, assignees []database.ListScheduleAssigneesRow, siteIDs []uuid.UUID,
) ([]database.ListScheduleAssigneesRow, error) {
	members, err := queries.ListAssignableMembersBySite(ctx, siteIDs)
	if err != nil {
		return nil, fmt.Errorf("list assignable members: %w", err)
	}
	memberIDs := buildSet(database.MapRows(members, func(row database.AssignableMember) uuid.UUID { return row.MemberID }))
	return slices.DeleteFunc(assignees, func(assignee database.ListScheduleAssigneesRow) bool {
		return !memberIDs[assignee.ID]
	}), nil
}

func buildSummaryParams(member access.Member, now time.Time) database.ListScheduleSummariesParams {
	return database.ListScheduleSummariesParams{
		OrgID: member.OrgID, AllSites: member.HasAllSites(), SiteIds: member.SiteIDs, OwnSiteIds: member.SiteIDs, Now: now,
	}
}

func toAPISummary(
	row database.ListScheduleSummariesRow, member access.Member, now time.Time,
) (api.ScheduleSummary, error) {
	schedule := row.Schedule
	hasEverySite := member.HasAllSites() || row.OwnSiteCount == row.SiteCount
	summary := api.ScheduleSummary{
		ID:                  schedule.ID,
		TemplateID:          schedule.TemplateID,
		TemplateName:        row.TemplateName,
		Category:            api.Category(row.Category),
		TemplateArchived:    row.TemplateArchived,
		Status:              api.ScheduleStatus(row.Status),
		CanEdit:             hasEverySite && schedule.EndedAt == nil,
		Shared:              schedule.Shared,
		Recurrence:          api.Recurrence(schedule.Recurrence),
		Weekdays:            schedule.Weekdays,
		MonthDay:            schedule.MonthDay,
		DueTimes:            schedule.DueTimes,
		StartDate:           types.Date{Time: schedule.StartDate},
		WindowBeforeMinutes: schedule.WindowBeforeMinutes,
		WindowAfterMinutes:  schedule.WindowAfterMinutes,
		SiteCount:           row.SiteCount,
		FirstSite:           toAPISite(row.Site),
		AssigneeCount:       row.AssigneeCount,
	}
	if hasEverySite {
		summary.FirstAssigneeName = row.FirstAssigneeName
	}
	if schedule.EndDate != nil {
		summary.EndDate = &types.Date{Time: *schedule.EndDate}
	}
	if summary.Status != api.ScheduleStatusActive || row.TemplateArchived {
		return summary, nil
	}
	location, err := timezone.LoadLocation(row.Site.TimeZone)
	if err != nil {
		return summary, err
	}
	if dueTimes := listNextDueTimes(schedule, location, now, 1); len(dueTimes) > 0 {
		summary.NextDueAt = &dueTimes[0]
	}
	return summary, nil
}

func toAPISite(site database.Site) api.ScheduleSite {
	return api.ScheduleSite{ID: site.ID, Name: site.Name, TimeZone: site.TimeZone, Active: site.Active}
}

func toAPIAssignee(row database.ListScheduleAssigneesRow) api.ScheduleAssignee {
	return api.ScheduleAssignee{ID: row.ID, Name: row.Name, Active: row.Active}
}
