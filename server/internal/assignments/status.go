package assignments

import (
	"time"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// GetStatus derives the status of assignment at now.
func GetStatus(assignment database.Assignment, now time.Time) api.AssignmentStatus {
	switch {
	case assignment.CompletedAt != nil:
		return api.AssignmentStatusCompleted
	case assignment.CancelledAt != nil:
		return api.AssignmentStatusCancelled
	case now.After(assignment.DueAt):
		return api.AssignmentStatusOverdue
	case assignment.StartedAt != nil:
		return api.AssignmentStatusInProgress
	default:
		return api.AssignmentStatusNotStarted
	}
}

// IsMissed reports whether the time window of assignment closed without a completion.
func IsMissed(assignment database.Assignment, now time.Time) bool {
	return GetStatus(assignment, now) == api.AssignmentStatusOverdue &&
		assignment.ClosesAt != nil && now.After(*assignment.ClosesAt)
}

// CanRegenerate reports whether assignment is cancelled only because it stopped matching its
// schedule. Every other cancellation is final.
func CanRegenerate(assignment database.Assignment) bool {
	return assignment.CancelledAt != nil && assignment.CancelCause != nil &&
		api.CancelCause(*assignment.CancelCause) == api.CancelCauseScheduleChanged
}
