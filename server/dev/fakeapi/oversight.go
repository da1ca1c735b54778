package fakeapi

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/dashboard"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

// GetDashboard returns the rates, the score and the overdue count of the caller's site. The lists
// of non-conformities and failed steps are empty.
func (h *handler) GetDashboard(
	ctx context.Context, request api.GetDashboardRequestObject,
) (api.GetDashboardResponseObject, error) {
	site, err := h.authoriseOversight(ctx, request.Params.Sites)
	if err != nil {
		return nil, err
	}
	metrics := h.countWork(site).CalculateMetrics(request.Params.From.Time, request.Params.To.Time)
	metrics.SiteCount = 1
	metrics.OpenNonConformities, metrics.MostFailedSteps = []api.AgeBucketCount{}, []api.FailedStep{}
	response := api.GetDashboard200JSONResponse{Metrics: &metrics, Items: []api.OverdueSite{}}
	if overdueCount := metrics.Current.OverdueCount; overdueCount > 0 {
		response.Items = []api.OverdueSite{{SiteID: site.ID, SiteName: site.Name, OverdueCount: overdueCount}}
	}
	return response, nil
}

// GetLiveStatus returns today's assignments at the caller's site, without details of their runs.
func (h *handler) GetLiveStatus(
	ctx context.Context, request api.GetLiveStatusRequestObject,
) (api.GetLiveStatusResponseObject, error) {
	site, err := h.authoriseOversight(ctx, request.Params.Sites)
	if err != nil {
		return nil, err
	}
	now := h.clock.Now()
	liveSite := h.buildLiveSite(site, now)
	response := api.GetLiveStatus200JSONResponse{
		GeneratedAt: now, Totals: liveSite.Counts, SiteCount: 1, Items: []api.LiveSite{liveSite},
	}
	if liveSite.NeedsAttention {
		response.AttentionSiteCount = 1
	}
	return response, nil
}

// authoriseOversight checks the caller's role and site filter, and returns their site.
func (s *store) authoriseOversight(ctx context.Context, requestedSiteIDs []uuid.UUID) (database.Site, error) {
	member, err := access.RequireMember(ctx, access.OversightRoles)
	if err != nil {
		return database.Site{}, err
	}
	return s.getOrganisationSite(member.OrgID), s.checkSites(member, requestedSiteIDs...)
}

// countWork returns one row per due assignment and per completed run at site.
func (h *handler) countWork(site database.Site) dashboard.DailyCounts {
	var counts dashboard.DailyCounts
	for _, assignment := range h.assignments {
		isCompleted := assignment.CompletedAt != nil
		isDue := isCompleted || assignments.GetStatus(*assignment, h.clock.Now()) == api.AssignmentStatusOverdue
		if assignment.SiteID == site.ID && isDue {
			counts.Assignments = append(counts.Assignments, database.CountDashboardAssignmentsByDateRow{
				DueDate: assignment.DueDate, DueCount: 1, CompletedCount: toCount(isCompleted),
				OnTimeCount: toCount(isCompleted && !assignment.CompletedAt.After(assignment.DueAt)),
			})
		}
	}
	for _, run := range h.runs {
		if run.SiteID == site.ID && run.CompletedAt != nil {
			counts.Runs = append(counts.Runs, countRun(run.Run))
		}
	}
	return counts
}

func countRun(run database.Run) database.CountDashboardRunsByDateRow {
	row := database.CountDashboardRunsByDateRow{LocalDate: run.LocalDate}
	if run.ScoreTenths != nil && run.Category != string(api.CategorySop) {
		row.ScoredCount, row.ScoreTenthsSum = 1, int64(*run.ScoreTenths)
	}
	if run.Verdict != nil {
		row.PassedCount = toCount(*run.Verdict == string(api.VerdictPassed))
		row.FailedCount = toCount(*run.Verdict == string(api.VerdictFailed))
	}
	return row
}

func toCount(isCounted bool) int {
	if isCounted {
		return 1
	}
	return 0
}

func (s *store) buildLiveSite(site database.Site, now time.Time) api.LiveSite {
	today := timezone.GetLocalDate(now, time.UTC)
	dueToday := s.assignments.selectRows(func(assignment *database.Assignment) bool {
		return assignment.SiteID == site.ID && assignment.DueDate.Equal(today)
	})
	countsByStatus := map[api.AssignmentStatus]int{}
	rows := database.MapRows(dueToday, func(assignment *database.Assignment) api.LiveRow {
		summary, status := s.toAPIAssignment(assignment), assignments.GetStatus(*assignment, now)
		countsByStatus[status]++
		return api.LiveRow{
			ID: summary.ID, TemplateName: summary.TemplateName, Category: summary.Category,
			StepCount: summary.StepCount, DueAt: &summary.DueAt, Status: status,
		}
	})
	return api.LiveSite{
		ID: site.ID, Name: site.Name, TimeZone: site.TimeZone, Date: types.Date{Time: today}, Rows: rows,
		NeedsAttention: countsByStatus[api.AssignmentStatusOverdue] > 0,
		Counts: api.LiveCounts{
			NotStarted: countsByStatus[api.AssignmentStatusNotStarted],
			InProgress: countsByStatus[api.AssignmentStatusInProgress],
			Completed:  countsByStatus[api.AssignmentStatusCompleted],
			Overdue:    countsByStatus[api.AssignmentStatusOverdue],
		},
	}
}
