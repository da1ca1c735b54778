// Package timezone resolves IANA zone names and site-local dates.
package timezone

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone database.
)

var locationsByName sync.Map

// LoadLocation returns the IANA zone with the given name. Results are cached, because
// time.LoadLocation parses the zone's file on every call.
func LoadLocation(name string) (*time.Location, error) {
	if location, found := locationsByName.Load(name); found {
		return location.(*time.Location), nil
	}
	// time.LoadLocation accepts these two names, which are not IANA zones.
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

// GetLocalDate returns the calendar date of instant in location, as midnight UTC, which is how
// pgx represents a date column.
func GetLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
