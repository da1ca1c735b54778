package runs

import (
	"slices"
	"time"

	"roundmark/server/internal/api"
	"roundmark/server/internal/clock"
)

// listFlags returns the run's stored flags and those that apply to this push, sorted.
func (p *Push) listFlags(edits []edit) []string {
	latestStamp := p.getLatestStamp(edits)
	isFlagged := map[api.RunFlag]bool{
		api.RunFlagTemplateArchived: p.IsTemplateArchived,
		api.RunFlagSiteDeactivated:  !p.Site.Active,
		api.RunFlagMemberLeftSite:   p.Member.CheckSite(p.Site.OrgID, p.Site.ID) != nil,
		api.RunFlagClockChanged:     p.Clock.IsUnreliable(latestStamp),
	}
	if assignment := p.Assignment; assignment != nil {
		isReassigned := assignment.CancelCause != nil && *assignment.CancelCause == string(api.CancelCauseReassigned)
		isUnshared := assignment.AssigneeID == nil && !p.IsSharedWithMember && !isFlagged[api.RunFlagMemberLeftSite]
		isFlagged[api.RunFlagAssignmentReassigned] = isReassigned || isUnshared
		isFlagged[api.RunFlagAssignmentCancelled] = assignment.CancelledAt != nil && !isReassigned
		isFlagged[api.RunFlagOutsideWindow] = p.isOutsideWindow(latestStamp)
	}

	flags := []string{}
	if p.StoredRun != nil {
		flags = append(flags, p.StoredRun.Flags...)
	}
	for flag, isSet := range isFlagged {
		if isSet {
			flags = append(flags, string(flag))
		}
	}
	slices.Sort(flags)
	return slices.Compact(flags)
}

// getLatestStamp returns the phone's uncorrected time of the newest work in the push.
func (p *Push) getLatestStamp(edits []edit) time.Time {
	latestStamp := p.Input.StartedAt
	for _, edit := range edits {
		latestStamp = clock.GetLater(latestStamp, edit.stampedAt)
	}
	if p.Input.Submission != nil {
		latestStamp = clock.GetLater(latestStamp, p.Input.Submission.CompletedAt)
	}
	return latestStamp
}

// isOutsideWindow compares the times at which the work was done, not the time at which it arrived.
func (p *Push) isOutsideWindow(latestStamp time.Time) bool {
	opensAt, closesAt := p.Assignment.OpensAt, p.Assignment.ClosesAt
	return opensAt != nil && p.Clock.CorrectTime(p.Input.StartedAt).Before(*opensAt) ||
		closesAt != nil && p.Clock.CorrectTime(latestStamp).After(*closesAt)
}
