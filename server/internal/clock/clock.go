// Package clock supplies the current time, so that tests can control it.
package clock

import "time"

// Clock returns the current time in UTC, at PostgreSQL's microsecond precision.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
