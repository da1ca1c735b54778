package assignments

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

const maxLiveRowCount = 50

var liveRowOrder = []api.AssignmentStatus{
	api.AssignmentStatusOverdue,
	api.AssignmentStatusInProgress,
	api.AssignmentStatusNotStarted,
	api.AssignmentStatusCompleted,
}

// addLiveRows gives each site the assignments and unscheduled runs of its date.
func addLiveRows(ctx context.Context, queries *database.Queries, sites []api.LiveSite, now time.Time) error {
	siteIDs, dates := listSiteDates(sites)
	assignments, err := queries.ListLiveAssignments(ctx, database.ListLiveAssignmentsParams{
		SiteIds: siteIDs, Dates: dates,
	})
	if err != nil {
		return fmt.Errorf("list today's assignments: %w", err)
	}
	runs, err := queries.ListLiveRuns(ctx, database.ListLiveRunsParams{SiteIds: siteIDs, Dates: dates})
	if err != nil {
		return fmt.Errorf("list today's runs: %w", err)
	}

	runsByID := make(map[uuid.UUID]*database.ListLiveRunsRow, len(runs))
	for index, run := range runs {
		runsByID[run.ID] = &runs[index]
	}
	rowsBySite := make(map[uuid.UUID][]api.LiveRow, len(sites))
	for _, assignment := range assignments {
		row := toAssignmentRow(assignment, now)
		if run, isStarted := runsByID[assignment.ID]; isStarted {
			row.Run, row.StepCount = toLiveRun(*run), run.VisibleStepCount
		}
		rowsBySite[assignment.SiteID] = append(rowsBySite[assignment.SiteID], row)
	}
	for _, run := range runs {
		if run.IsUnscheduled {
			rowsBySite[run.SiteID] = append(rowsBySite[run.SiteID], toUnscheduledRow(run))
		}
	}
	for index, site := range sites {
		rows := append([]api.LiveRow{}, rowsBySite[site.ID]...)
		slices.SortStableFunc(rows, func(first, second api.LiveRow) int {
			return slices.Index(liveRowOrder, first.Status) - slices.Index(liveRowOrder, second.Status)
		})
		sites[index].Rows = rows
	}
	return nil
}

func truncateLiveRows(sites []api.LiveSite) {
	for index, site := range sites {
		if len(site.Rows) > maxLiveRowCount {
			sites[index].Rows = site.Rows[:maxLiveRowCount]
			sites[index].OmittedRowCount = len(site.Rows) - maxLiveRowCount
		}
	}
}

func toAssignmentRow(row database.ListLiveAssignmentsRow, now time.Time) api.LiveRow {
	assignment := database.Assignment{
		DueAt: row.DueAt, ClosesAt: row.ClosesAt, StartedAt: row.StartedAt, CompletedAt: row.CompletedAt,
	}
	return api.LiveRow{
		ID:           row.ID,
		TemplateName: row.TemplateName,
		Category:     api.Category(row.Category),
		StepCount:    row.StepCount,
		Status:       GetStatus(assignment, now),
		Missed:       IsMissed(assignment, now),
		DueAt:        new(row.DueAt),
		AssigneeName: row.AssigneeName,
	}
}

func toUnscheduledRow(run database.ListLiveRunsRow) api.LiveRow {
	status := api.AssignmentStatusInProgress
	if run.CompletedAt != nil {
		status = api.AssignmentStatusCompleted
	}
	return api.LiveRow{
		ID:           run.ID,
		TemplateName: run.TemplateName,
		Category:     api.Category(run.Category),
		StepCount:    run.VisibleStepCount,
		Status:       status,
		Run:          toLiveRun(run),
	}
}

func toLiveRun(run database.ListLiveRunsRow) *api.LiveRun {
	return &api.LiveRun{
		PerformerName:      run.PerformerName,
		StartedAt:          run.StartedAt,
		AnsweredCount:      run.AnsweredCount,
		NonConformityCount: run.NonConformityCount,
		CompletedAt:        run.CompletedAt,
		ScoreTenths:        run.ScoreTenths,
		Verdict:            (*api.Verdict)(run.Verdict),
	}
}
