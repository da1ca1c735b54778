package issues

import (
	"context"
	"fmt"
	"slices"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// The bounds of what every sync pull reads.
const (
	maxOwnedIssueCount          = 200
	maxReportedIssueCount       = 100
	maxPreviousFailureCount     = 1000
	maxPreviousFailureSiteCount = 25
)

// ListWorkingSet returns the open and in-progress issues that member owns or reported at their
// sites, newest first.
func ListWorkingSet(ctx context.Context, queries *database.Queries, member access.Member) ([]api.Issue, error) {
	rows, err := queries.ListWorkingSetIssues(ctx, database.ListWorkingSetIssuesParams{
		MemberID:         member.ID,
		AllSites:         member.HasAllSites(),
		SiteIds:          member.SiteIDs,
		MaxOwnedCount:    maxOwnedIssueCount,
		MaxReportedCount: maxReportedIssueCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list issues of member %s: %w", member.ID, err)
	}
	return database.MapRows(rows, toAPIIssue), nil
}

// ListPreviousFailures returns the steps that failed in the last completed run of each template at
// up to maxPreviousFailureSiteCount of the member's sites, newest first. It is empty for a role
// that runs no checklists.
func ListPreviousFailures(
	ctx context.Context, queries *database.Queries, member access.Member,
) ([]api.PreviousFailure, error) {
	if !slices.Contains(access.FieldRoles, member.Role) {
		return []api.PreviousFailure{}, nil
	}
	rows, err := queries.ListPreviousStepFailures(ctx, database.ListPreviousStepFailuresParams{
		OrgID:        member.OrgID,
		MemberID:     member.ID,
		AllSites:     member.HasAllSites(),
		SiteIds:      member.SiteIDs,
		MaxSiteCount: maxPreviousFailureSiteCount,
		MaxCount:     maxPreviousFailureCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list previous failures for member %s: %w", member.ID, err)
	}
	return database.MapRows(rows, toAPIPreviousFailure), nil
}

func toAPIPreviousFailure(row database.ListPreviousStepFailuresRow) api.PreviousFailure {
	failure := api.PreviousFailure{SiteID: row.SiteID, StepID: row.StepID, RunID: row.RunID, FailedAt: row.AnsweredAt}
	if len(row.OpenIssueIds) > 0 {
		failure.OpenIssueID = &row.OpenIssueIds[0]
	}
	return failure
}
