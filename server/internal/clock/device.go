package clock

import "time"

// MaxDeviceSkew is the largest difference from the server's time that counts as none. It exceeds
// the request timeout, so a slow upload is not taken for a wrong clock.
const MaxDeviceSkew = 2 * time.Minute

// Device converts the timestamps in one push from the phone's time to the server's.
type Device struct {
	// Now is the server's time.
	Now time.Time
	// skew is positive for a fast clock, and zero within MaxDeviceSkew.
	skew time.Duration
}

// NewDevice returns the clock of a phone that would stamp deviceNow at the server's time now.
func NewDevice(now, deviceNow time.Time) Device {
	if skew := deviceNow.Sub(now); skew.Abs() > MaxDeviceSkew {
		return Device{Now: now, skew: skew}
	}
	return Device{Now: now}
}

// CorrectTime removes the skew from stamp and clamps it between the Unix epoch and Now.
func (d Device) CorrectTime(stamp time.Time) time.Time {
	corrected := stamp.Add(-d.skew)
	if corrected.After(d.Now) {
		// A stamp ahead of its own clock was made before that clock was set back.
		corrected = GetEarlier(stamp, d.Now)
	}
	return GetLater(corrected, time.Unix(0, 0)).UTC().Truncate(time.Microsecond)
}

// IsUnreliable reports whether the phone's clock is wrong now, or was when it made stamp.
func (d Device) IsUnreliable(stamp time.Time) bool {
	return d.skew != 0 || stamp.Sub(d.Now) > MaxDeviceSkew
}

// GetEarlier returns the earlier of two times.
func GetEarlier(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}

// GetLater returns the later of two times.
func GetLater(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}
