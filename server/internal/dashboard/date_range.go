package dashboard

import (
	"time"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
)

const (
	maxRangeDayCount       = 1830
	maxDailyTrendDayCount  = 45
	maxWeeklyTrendDayCount = 190
)

// dateRange holds two inclusive calendar dates, each as midnight UTC.
type dateRange struct {
	from, to time.Time
}

func validateDateRange(dates dateRange) error {
	if dates.from.After(dates.to) {
		return apperror.NewValidationError("date_range_invalid", "from %s is after to %s",
			dates.from.Format(time.DateOnly), dates.to.Format(time.DateOnly))
	}
	if dates.countDays() > maxRangeDayCount {
		return apperror.NewValidationError("date_range_too_long",
			"from and to span more than the maximum of %d days", maxRangeDayCount)
	}
	return nil
}

func (r dateRange) countDays() int {
	return int(r.to.Sub(r.from)/(24*time.Hour)) + 1
}

func (r dateRange) containsDate(date time.Time) bool {
	return !date.Before(r.from) && !date.After(r.to)
}

// getPreviousRange returns the range of the same length that ends the day before r.
func (r dateRange) getPreviousRange() dateRange {
	return dateRange{from: r.from.AddDate(0, 0, -r.countDays()), to: r.from.AddDate(0, 0, -1)}
}

func (r dateRange) chooseTrendInterval() api.TrendInterval {
	switch dayCount := r.countDays(); {
	case dayCount <= maxDailyTrendDayCount:
		return api.TrendIntervalDay
	case dayCount <= maxWeeklyTrendDayCount:
		return api.TrendIntervalWeek
	default:
		return api.TrendIntervalMonth
	}
}

// splitByInterval returns consecutive ranges that cover r. The first and last may be partial.
func (r dateRange) splitByInterval(interval api.TrendInterval) []dateRange {
	var periods []dateRange
	for date := r.from; !date.After(r.to); date = date.AddDate(0, 0, 1) {
		if len(periods) == 0 || isIntervalStart(date, interval) {
			periods = append(periods, dateRange{from: date})
		}
		periods[len(periods)-1].to = date
	}
	return periods
}

func isIntervalStart(date time.Time, interval api.TrendInterval) bool {
	switch interval {
	case api.TrendIntervalWeek:
		return date.Weekday() == time.Monday
	case api.TrendIntervalMonth:
		return date.Day() == 1
	default:
		return true
	}
}
