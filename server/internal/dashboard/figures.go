package dashboard

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// dailyCounts holds one row for each site-local date that has work.
type dailyCounts struct {
	assignments []database.CountDashboardAssignmentsByDateRow
	runs        []database.CountDashboardRunsByDateRow
}

func (s scope) loadDailyCounts(ctx context.Context, dates dateRange) (dailyCounts, error) {
	assignments, err := s.queries.CountDashboardAssignmentsByDate(ctx, database.CountDashboardAssignmentsByDateParams{
		OrgID: s.member.OrgID, SiteIds: s.siteIDs, FromDate: dates.from, ToDate: dates.to, Now: s.now,
	})
	if err != nil {
		return dailyCounts{}, fmt.Errorf("count assignments by date: %w", err)
	}
	runs, err := s.queries.CountDashboardRunsByDate(ctx, database.CountDashboardRunsByDateParams{
		OrgID: s.member.OrgID, SiteIds: s.siteIDs, FromDate: dates.from, ToDate: dates.to,
	})
	if err != nil {
		return dailyCounts{}, fmt.Errorf("count runs by date: %w", err)
	}
	return dailyCounts{assignments: assignments, runs: runs}, nil
}

func (c dailyCounts) calculateFigures(period dateRange) api.PeriodFigures {
	figures := api.PeriodFigures{From: types.Date{Time: period.from}, To: types.Date{Time: period.to}}
	for _, day := range c.assignments {
		if period.containsDate(day.DueDate) {
			figures.DueCount += day.DueCount
			figures.CompletedCount += day.CompletedCount
			figures.OnTimeCount += day.OnTimeCount
		}
	}
	scoreTenthsSum := 0
	for _, day := range c.runs {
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
