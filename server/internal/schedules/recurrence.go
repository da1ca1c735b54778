package schedules

import (
	"slices"
	"time"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

// occurrence is one due time of a schedule in one zone.
type occurrence struct {
	// dueDate is the local date, as midnight UTC.
	dueDate time.Time
	dueTime string
	dueAt   time.Time
}

// listOccurrences returns the occurrences of schedule in location from firstDate to lastDate inclusive.
func listOccurrences(schedule database.Schedule, location *time.Location, firstDate, lastDate time.Time) []occurrence {
	var occurrences []occurrence
	for date := firstDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
		if !occursOnDate(schedule, date) {
			continue
		}
		for _, dueTime := range schedule.DueTimes {
			dueAt := resolveLocalTime(date, dueTime, location)
			occurrences = append(occurrences, occurrence{dueDate: date, dueTime: dueTime, dueAt: dueAt})
		}
	}
	return occurrences
}

// listNextDueTimes returns up to limit due times of schedule in location that are not before now.
func listNextDueTimes(schedule database.Schedule, location *time.Location, now time.Time, limit int) []time.Time {
	firstDate := timezone.GetLocalDate(now, location)
	if schedule.StartDate.After(firstDate) {
		firstDate = schedule.StartDate
	}
	// No recurrence is rarer than monthly.
	lastDate := firstDate.AddDate(0, limit+1, 0)
	dueTimes := []time.Time{}
	for date := firstDate; date.Before(lastDate) && len(dueTimes) < limit; date = date.AddDate(0, 0, 1) {
		for _, due := range listOccurrences(schedule, location, date, date) {
			if !due.dueAt.Before(now) && len(dueTimes) < limit {
				dueTimes = append(dueTimes, due.dueAt)
			}
		}
	}
	return dueTimes
}

func occursOnDate(schedule database.Schedule, date time.Time) bool {
	if date.Before(schedule.StartDate) || (schedule.EndDate != nil && date.After(*schedule.EndDate)) {
		return false
	}
	switch api.Recurrence(schedule.Recurrence) {
	case api.RecurrenceDaily:
		return true
	case api.RecurrenceWeekly:
		return slices.Contains(schedule.Weekdays, getISOWeekday(date))
	case api.RecurrenceMonthly:
		lastMonthDay := time.Date(date.Year(), date.Month()+1, 0, 0, 0, 0, 0, time.UTC).Day()
		return date.Day() == min(*schedule.MonthDay, lastMonthDay)
	default:
		return date.Equal(schedule.StartDate)
	}
}

func isOneOff(schedule database.Schedule) bool {
	return api.Recurrence(schedule.Recurrence) == api.RecurrenceOnce
}

func getISOWeekday(date time.Time) int {
	if date.Weekday() == time.Sunday {
		return 7
	}
	return int(date.Weekday())
}

// resolveLocalTime returns the instant at which clocks in location show dueTime on date. As in
// RFC 5545, a repeated time takes its first occurrence and a skipped one moves forward by the gap.
// Both use the offset from before the transition, which time.Date does not guarantee.
func resolveLocalTime(date time.Time, dueTime string, location *time.Location) time.Time {
	timeOfDay := mustParseDueTime(dueTime)
	wallTime := time.Date(date.Year(), date.Month(), date.Day(), timeOfDay.Hour(), timeOfDay.Minute(), 0, 0, time.UTC)
	previousOffset := getZoneOffset(wallTime.AddDate(0, 0, -1), location)
	nextOffset := getZoneOffset(wallTime.AddDate(0, 0, 1), location)
	for _, offset := range []time.Duration{previousOffset, nextOffset} {
		if instant := wallTime.Add(-offset); getZoneOffset(instant, location) == offset {
			return instant
		}
	}
	return wallTime.Add(-previousOffset)
}

// mustParseDueTime panics unless dueTime is HH:mm, which the contract's pattern guarantees.
func mustParseDueTime(dueTime string) time.Time {
	timeOfDay, err := time.Parse("15:04", dueTime)
	if err != nil {
		panic(err)
	}
	return timeOfDay
}

func getZoneOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
