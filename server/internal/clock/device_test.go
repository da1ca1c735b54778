package clock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/clock"
)

func TestCorrectTime(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.January, 11, 8, 0, 0, 0, time.UTC)
	// The durations are relative to now.
	for name, test := range map[string]struct{ deviceTime, stamp, expected time.Duration }{
		"ignores request latency":              {-20 * time.Second, -time.Hour, -time.Hour},
		"removes a fast clock's skew":          {24 * time.Hour, 23 * time.Hour, -time.Hour},
		"removes a slow clock's skew":          {-24 * time.Hour, -25 * time.Hour, -time.Hour},
		"keeps a stamp made before a set-back": {-24 * time.Hour, -time.Hour, -time.Hour},
		"clamps a future stamp":                {0, time.Hour, 0},
		"clamps a stamp before 1970":           {0, -600_000 * time.Hour, time.Unix(0, 0).Sub(now)},
	} {
		t.Run(name, func(t *testing.T) {
			corrected := clock.NewDevice(now, now.Add(test.deviceTime)).CorrectTime(now.Add(test.stamp))

			require.Equal(t, now.Add(test.expected), corrected)
		})
	}
}
