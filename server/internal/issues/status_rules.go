package issues

import (
	"slices"
	"time"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

// statusOrder is the path of an issue. Reopening, from resolved to open, is the only way back.
var statusOrder = []api.IssueStatus{
	api.IssueStatusOpen, api.IssueStatusInProgress, api.IssueStatusResolved, api.IssueStatusVerified,
}

// PlanStatusChange returns the statuses that issue passes through when member makes the change.
// It returns none if the change was superseded while the phone was offline. leftSiteAt is set if
// member has been removed from the issue's site.
func PlanStatusChange(
	issue database.Issue, member access.Member, input api.StatusChangeInput, leftSiteAt *time.Time,
) ([]api.IssueStatus, error) {
	target := input.Status
	if err := checkStatusPermission(issue, member, target); err != nil {
		return nil, err
	}
	if isCommentRequired(input) && normaliseText(input.Comment) == "" {
		return nil, apperror.NewFieldError("comment", "comment_required",
			"comment is blank; resolving, reopening and photos require one")
	}
	if isSuperseded(issue, member, input, leftSiteAt) {
		return nil, nil
	}
	current := api.IssueStatus(issue.Status)
	switch {
	case target == api.IssueStatusOpen && current == api.IssueStatusResolved:
		return []api.IssueStatus{api.IssueStatusOpen}, nil
	case target == api.IssueStatusVerified && isUnresolved(current) && issue.ReopenedAt != nil:
		// The phone still showed the issue as resolved.
		return nil, nil
	case target == api.IssueStatusVerified && isUnresolved(current):
		return nil, apperror.NewConflictError("issue_not_resolved", "issue %s has status %s", issue.ID, current)
	default:
		return listForwardStatuses(current, target), nil
	}
}

// checkStatusPermission admits a former owner too, so that their comment is kept.
func checkStatusPermission(issue database.Issue, member access.Member, target api.IssueStatus) error {
	switch {
	case member.IsManager():
		return nil
	case target == api.IssueStatusVerified || target == api.IssueStatusOpen:
		return apperror.NewForbiddenError("role_forbidden", "role %s cannot set status %s", member.Role, target)
	case !isOwner(issue, member) && !slices.Contains(issue.FormerOwnerIds, member.ID):
		return apperror.NewForbiddenError("issue_owner_required", "member does not own issue %s", issue.ID)
	default:
		return nil
	}
}

func isCommentRequired(input api.StatusChangeInput) bool {
	return input.Status == api.IssueStatusResolved || input.Status == api.IssueStatusOpen || len(input.Photos) > 0
}

func isSuperseded(issue database.Issue, member access.Member, input api.StatusChangeInput, leftSiteAt *time.Time) bool {
	wasReassigned := !member.IsManager() && !isOwner(issue, member)
	wasReopenedLater := issue.ReopenedAt != nil && issue.ReopenedAt.After(input.CreatedAt)
	hadLeftSite := leftSiteAt != nil && leftSiteAt.Before(input.CreatedAt)
	return wasReassigned || wasReopenedLater || hadLeftSite || isAboutEarlierResolution(issue, input)
}

// isAboutEarlierResolution reports whether input reopens or verifies work that has since been redone.
func isAboutEarlierResolution(issue database.Issue, input api.StatusChangeInput) bool {
	if issue.ResolvedAt == nil || !issue.ResolvedAt.After(input.CreatedAt) {
		return false
	}
	return input.Status == api.IssueStatusOpen || (input.Status == api.IssueStatusVerified && issue.ReopenedAt != nil)
}

// listForwardStatuses returns the statuses after current up to target, or none if target is not ahead.
func listForwardStatuses(current, target api.IssueStatus) []api.IssueStatus {
	currentIndex, targetIndex := slices.Index(statusOrder, current), slices.Index(statusOrder, target)
	if targetIndex <= currentIndex {
		return nil
	}
	return statusOrder[currentIndex+1 : targetIndex+1]
}

func isUnresolved(status api.IssueStatus) bool {
	return status == api.IssueStatusOpen || status == api.IssueStatusInProgress
}

func isOwner(issue database.Issue, member access.Member) bool {
	return issue.OwnerID != nil && *issue.OwnerID == member.ID
}
