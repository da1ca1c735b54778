package dashboard

import (
	"context"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// DailyCounts holds one row for each site-local date that has work.
type DailyCounts struct {
	Assignments []database.CountDashboardAssignmentsByDateRow
	Runs        []database.CountDashboardRunsByDateRow
}

func (r reader) countAssignmentsByDate(
	ctx context.Context, dates dateRange,
) ([]database.CountDashboardAssignmentsByDateRow, error) {
	rows, err := r.queries.CountDashboardAssignmentsByDate(ctx, database.CountDashboardAssignmentsByDateParams{
		OrgID: r.member.OrgID, AllSites: r.allSites, SiteIds: r.siteIDs, FromDate: dates.from, ToDate: dates.to, Now: r.now,
	})
	if err != nil {
		return nil, fmt.Errorf("count assignments by date: %w", err)
	}
	return rows, nil
}

func (r reader) countRunsByDate(ctx context.Context, dates dateRange) ([]database.CountDashboardRunsByDateRow, error) {
	rows, err := r.queries.CountDashboardRunsByDate(ctx, database.CountDashboardRunsByDateParams{
		OrgID: r.member.OrgID, AllSites: r.allSites, SiteIds: r.siteIDs, FromDate: dates.from, ToDate: dates.to,
	})
	if err != nil {
		return nil, fmt.Errorf("count runs by date: %w", err)
	}
	return rows, nil
}

// CalculateMetrics returns the figures of the inclusive date range, its trend and the range before.
func (c DailyCounts) CalculateMetrics(from, to time.Time) api.DashboardMetrics {
	dates := dateRange{from: from, to: to}
	interval := dates.chooseTrendInterval()
	return api.DashboardMetrics{
		Current:       c.calculateFigures(dates),
		Previous:      c.calculateFigures(dates.getPreviousRange()),
		TrendInterval: interval,
		Trend:         database.MapRows(dates.splitByInterval(interval), c.calculateFigures),
	}
}

func (c DailyCounts) calculateFigures(period dateRange) api.PeriodFigures {
	figures := api.PeriodFigures{From: types.Date{Time: period.from}, To: types.Date{Time: period.to}}
	for _, day := range c.Assignments {
		if period.containsDate(day.DueDate) {
			figures.DueCount += day.DueCount
			figures.CompletedCount += day.CompletedCount
			figures.OnTimeCount += day.OnTimeCount
		}
	}
	scoreTenthsSum := 0
	for _, day := range c.Runs {
		if period.containsDate(day.LocalDate) {
			scoreTenthsSum += int(day.ScoreTenthsSum)
			figures.ScoredCount += day.ScoredCount
			figures.PassedCount += day.PassedCount
			figures.FailedCount += day.FailedCount
		}
	}
	figures.LateCount = figures.CompletedCount - figures.OnTimeCount
	figures.OverdueCount = figures.DueCount - figures.CompletedCount
	figures.CompletionRateTenths = divideRoundingHalfUp(1000*figures.CompletedCount, figures.DueCount)
	figures.OnTimeRateTenths = divideRoundingHalfUp(1000*figures.OnTimeCount, figures.CompletedCount)
	figures.AverageScoreTenths = divideRoundingHalfUp(scoreTenthsSum, figures.ScoredCount)
	return figures
}

// divideRoundingHalfUp returns nil when divisor is 0.
func divideRoundingHalfUp(dividend, divisor int) *int {
	if divisor == 0 {
		return nil
	}
	return new((2*dividend + divisor) / (2 * divisor))
}
