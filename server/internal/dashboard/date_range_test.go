package dashboard

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

func parseRange(t *testing.T, from, to string) dateRange {
	t.Helper()
	fromDate, err := time.Parse(time.DateOnly, from)
	require.NoError(t, err)
	toDate, err := time.Parse(time.DateOnly, to)
	require.NoError(t, err)
	return dateRange{from: fromDate, to: toDate}
}

func TestPreviousRangeHasSameLengthAndEndsDayBefore(t *testing.T) {
	t.Parallel()
	dates := parseRange(t, "2027-03-01", "2027-03-07")

	require.Equal(t, parseRange(t, "2027-02-22", "2027-02-28"), dates.getPreviousRange())
}

func TestTrendIntervalGrowsWithRange(t *testing.T) {
	t.Parallel()
	for dayCount, expected := range map[int]api.TrendInterval{
		45: api.TrendIntervalDay, 46: api.TrendIntervalWeek, 190: api.TrendIntervalWeek, 191: api.TrendIntervalMonth,
	} {
		dates := dateRange{to: time.Time{}.AddDate(0, 0, dayCount-1)}

		require.Equal(t, expected, dates.chooseTrendInterval(), dayCount)
	}
}

func TestWeeklyTrendStartsWeeksOnMonday(t *testing.T) {
	t.Parallel()
	periods := parseRange(t, "2027-01-09", "2027-01-19").splitByInterval(api.TrendIntervalWeek)

	require.Equal(t, []dateRange{
		parseRange(t, "2027-01-09", "2027-01-10"),
		parseRange(t, "2027-01-11", "2027-01-17"),
		parseRange(t, "2027-01-18", "2027-01-19"),
	}, periods)
}

func TestMonthlyTrendFollowsCalendarMonths(t *testing.T) {
	t.Parallel()
	periods := parseRange(t, "2027-01-31", "2027-03-02").splitByInterval(api.TrendIntervalMonth)

	require.Equal(t, []dateRange{
		parseRange(t, "2027-01-31", "2027-01-31"),
		parseRange(t, "2027-02-01", "2027-02-28"),
		parseRange(t, "2027-03-01", "2027-03-02"),
	}, periods)
}
