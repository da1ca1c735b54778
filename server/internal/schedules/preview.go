package schedules

import (
	"context"
	"time"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

const previewDueTimeCount = 5

// PreviewSchedule returns what saving the input would generate.
func (h Handler) PreviewSchedule(
	ctx context.Context, request api.PreviewScheduleRequestObject,
) (api.PreviewScheduleResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	queries, now := database.New(h.Pool), h.Clock.Now()
	parsed, err := parseInput(ctx, queries, member, *request.Body, now)
	if err != nil {
		return nil, err
	}
	targets, err := parsed.loadTargets(ctx, queries, now)
	if err != nil {
		return nil, err
	}
	preview, err := parsed.buildPreview(targets, now)
	if err != nil {
		return nil, err
	}
	return api.PreviewSchedule200JSONResponse(preview), nil
}

func (d definition) buildPreview(targets []siteTarget, now time.Time) (api.SchedulePreview, error) {
	assignmentCount, err := countAssignments(targets)
	if err != nil {
		return api.SchedulePreview{}, err
	}
	location, err := timezone.LoadLocation(d.sites[0].TimeZone)
	if err != nil {
		return api.SchedulePreview{}, err
	}
	earliestDueAt := now
	if isOneOff(d.schedule) {
		earliestDueAt = time.Time{}
	}
	preview := api.SchedulePreview{
		NextDueTimes:         listNextDueTimes(d.schedule, location, earliestDueAt, previewDueTimeCount),
		TimeZone:             d.sites[0].TimeZone,
		SitesWithoutAssignee: []api.ScheduleSite{},
		AssignmentCount:      assignmentCount,
	}
	for _, target := range targets {
		if len(target.assigneeIDs) == 0 {
			preview.SitesWithoutAssignee = append(preview.SitesWithoutAssignee, toAPISite(target.site))
		}
		if len(target.occurrences) > 0 && target.occurrences[0].dueAt.Before(now) {
			preview.AlreadyOverdue = true
		}
	}
	return preview, nil
}
