package schedules

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

const (
	minYear            = 2000
	maxYear            = 2100
	maxAssignmentCount = 150_000
)

// parseInput checks input and every record that it names, and returns it as an unsaved definition.
func parseInput(
	ctx context.Context, queries *database.Queries, member access.Member, input api.ScheduleInput, now time.Time,
) (definition, error) {
	parsed := definition{schedule: toSchedule(input), assigneeIDs: sortIDs(input.AssigneeIds), allowsOverdue: true}
	if err := validateTiming(parsed.schedule); err != nil {
		return parsed, err
	}
	if err := checkTemplate(ctx, queries, member, input.TemplateID); err != nil {
		return parsed, err
	}
	if err := checkAssignees(ctx, queries, member, parsed.assigneeIDs); err != nil {
		return parsed, err
	}
	sites, err := member.LoadSites(ctx, queries, input.SiteIds)
	if err != nil {
		return parsed, err
	}
	parsed.sites = slices.SortedFunc(slices.Values(sites), func(first, second database.Site) int {
		return cmp.Compare(strings.ToLower(first.Name), strings.ToLower(second.Name))
	})

	locations, err := loadLocations(sites)
	if err != nil {
		return parsed, err
	}
	hasNextDueTime := slices.ContainsFunc(locations, func(location *time.Location) bool {
		return len(listNextDueTimes(parsed.schedule, location, now, 1)) > 0
	})
	if !hasNextDueTime && !isOneOff(parsed.schedule) {
		return parsed, apperror.NewFieldError("endDate", "no_occurrences", "no due time remains before endDate")
	}
	parsed.schedule.ExpiresAt = calculateExpiry(parsed.schedule, locations)
	return parsed, nil
}

// toSchedule sorts the lists of input and drops the fields that its recurrence does not use.
func toSchedule(input api.ScheduleInput) database.Schedule {
	schedule := database.Schedule{
		TemplateID:          input.TemplateID,
		Recurrence:          string(input.Recurrence),
		Weekdays:            []int{},
		DueTimes:            slices.Compact(slices.Sorted(slices.Values(input.DueTimes))),
		StartDate:           input.StartDate.Time,
		Shared:              input.Shared,
		WindowBeforeMinutes: input.WindowBeforeMinutes,
		WindowAfterMinutes:  input.WindowAfterMinutes,
	}
	if input.Recurrence == api.RecurrenceWeekly {
		schedule.Weekdays = slices.Compact(slices.Sorted(slices.Values(input.Weekdays)))
	}
	if input.Recurrence == api.RecurrenceMonthly {
		schedule.MonthDay = input.MonthDay
	}
	if input.Recurrence != api.RecurrenceOnce && input.EndDate != nil {
		schedule.EndDate = &input.EndDate.Time
	}
	return schedule
}

func validateTiming(schedule database.Schedule) error {
	isZero := func(minutes *int) bool { return minutes != nil && *minutes == 0 }
	isOutOfRange := func(date time.Time) bool { return date.Year() < minYear || date.Year() > maxYear }
	recurrence := api.Recurrence(schedule.Recurrence)
	switch {
	case recurrence == api.RecurrenceWeekly && len(schedule.Weekdays) == 0:
		return apperror.NewFieldError("weekdays", "weekdays_required", "a weekly schedule needs weekdays")
	case recurrence == api.RecurrenceMonthly && schedule.MonthDay == nil:
		return apperror.NewFieldError("monthDay", "month_day_required", "a monthly schedule needs monthDay")
	case isOutOfRange(schedule.StartDate):
		return apperror.NewFieldError("startDate", "date_out_of_range", "startDate is outside %d to %d", minYear, maxYear)
	case schedule.EndDate != nil && isOutOfRange(*schedule.EndDate):
		return apperror.NewFieldError("endDate", "date_out_of_range", "endDate is outside %d to %d", minYear, maxYear)
	case schedule.EndDate != nil && schedule.EndDate.Before(schedule.StartDate):
		return apperror.NewFieldError("endDate", "end_before_start", "endDate is before startDate")
	case isZero(schedule.WindowBeforeMinutes) && isZero(schedule.WindowAfterMinutes):
		return apperror.NewFieldError("windowAfterMinutes", "window_empty", "the time window has no duration")
	}
	return nil
}

func checkTemplate(ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID) error {
	template, err := queries.GetTemplateToSchedule(ctx, templateID)
	if err != nil {
		return fmt.Errorf("get template %s: %w", templateID, err)
	}
	if err := member.CheckOrganisation(template.OrgID); err != nil {
		return err
	}
	if template.PublishedVersionID == nil {
		return apperror.NewFieldError("templateId", "template_not_published", "template %s is a draft", templateID)
	}
	if template.ArchivedAt != nil {
		return apperror.NewFieldError("templateId", "template_archived", "template %s is archived", templateID)
	}
	return nil
}

// checkAssignees accepts a deactivated member, so that a schedule which names one can still be edited.
func checkAssignees(
	ctx context.Context, queries *database.Queries, member access.Member, assigneeIDs []uuid.UUID,
) error {
	assignees, err := queries.ListMembersToSchedule(ctx, assigneeIDs)
	if err != nil {
		return fmt.Errorf("list assignees: %w", err)
	}
	if len(assignees) < len(assigneeIDs) {
		return apperror.NewNotFoundError("member_not_found", "assigneeIds names a member that does not exist")
	}
	for _, assignee := range assignees {
		if err := member.CheckOrganisation(assignee.OrgID); err != nil {
			return err
		}
		if api.Role(assignee.Role) == api.RoleExecutive {
			return apperror.NewFieldError("assigneeIds", "assignee_not_assignable", "member %s is an executive", assignee.ID)
		}
	}
	return nil
}

// countAssignments returns how many assignments targets require, and refuses more than the limit.
func countAssignments(targets []siteTarget) (int, error) {
	assignmentCount := 0
	for _, target := range targets {
		assignmentCount += len(target.occurrences) * len(target.assigneeIDs)
	}
	if assignmentCount > maxAssignmentCount {
		return 0, apperror.NewFieldError("siteIds", "assignment_limit_exceeded",
			"assignmentCount %d exceeds maximum %d", assignmentCount, maxAssignmentCount)
	}
	return assignmentCount, nil
}

// calculateExpiry returns the latest due time of the schedule's last date, or nil if it has none.
func calculateExpiry(schedule database.Schedule, locations []*time.Location) *time.Time {
	lastDate := schedule.EndDate
	if isOneOff(schedule) {
		lastDate = &schedule.StartDate
	}
	if lastDate == nil {
		return nil
	}
	lastDueTimes := database.MapRows(locations, func(location *time.Location) time.Time {
		return resolveLocalTime(*lastDate, slices.Max(schedule.DueTimes), location)
	})
	return new(slices.MaxFunc(lastDueTimes, time.Time.Compare))
}

// loadLocations returns the distinct zones of sites.
func loadLocations(sites []database.Site) ([]*time.Location, error) {
	var locations []*time.Location
	for _, site := range sites {
		location, err := timezone.LoadLocation(site.TimeZone)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(locations, location) {
			locations = append(locations, location)
		}
	}
	return locations, nil
}
