// Package fake holds in-memory stand-ins for the server's dependencies.
package fake

import (
	"sync"
	"time"

	"roundmark/server/internal/clock"
)

// Clock is a clock.Clock that can be moved.
type Clock struct {
	mutex       sync.Mutex
	getBaseTime func() time.Time
	offset      time.Duration
}

// NewFrozenClock returns a clock that stays at now until it is moved.
func NewFrozenClock(now time.Time) *Clock {
	return &Clock{getBaseTime: func() time.Time { return now }}
}

// NewRunningClock returns a clock that advances with the system clock.
func NewRunningClock() *Clock {
	return &Clock{getBaseTime: clock.System{}.Now}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.getBaseTime().Add(c.offset).UTC().Truncate(time.Microsecond)
}

// SetTime moves the clock to now.
func (c *Clock) SetTime(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset = now.Sub(c.getBaseTime())
}

// AdvanceTime moves the clock forward by duration.
func (c *Clock) AdvanceTime(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset += duration
}
