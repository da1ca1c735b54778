package issues

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// ListByID returns the issues in the order of issueIDs, without unknown ones. The caller checks
// access.
func ListByID(ctx context.Context, queries *database.Queries, issueIDs []uuid.UUID) ([]api.Issue, error) {
	rows, err := queries.ListIssueSummariesByID(ctx, issueIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d issues by ID: %w", len(issueIDs), err)
	}
	rowsByID := make(map[uuid.UUID]database.IssueSummary, len(rows))
	for _, row := range rows {
		rowsByID[row.ID] = row
	}
	issues := make([]api.Issue, 0, len(rows))
	for _, issueID := range issueIDs {
		if row, found := rowsByID[issueID]; found {
			issues = append(issues, toAPIIssue(row))
		}
	}
	return issues, nil
}

func toAPIIssue(row database.IssueSummary) api.Issue {
	issue := api.Issue{
		ID:           row.ID,
		SiteID:       row.SiteID,
		SiteName:     row.SiteName,
		SiteTimeZone: row.SiteTimeZone,
		Title:        row.Title,
		Description:  row.Description,
		Severity:     api.Severity(row.Severity),
		Status:       api.IssueStatus(row.Status),
		ReportedBy:   row.ReportedBy,
		ReporterName: row.ReporterName,
		CreatedAt:    row.CreatedAt,
		UpdatedAt:    row.UpdatedAt,
	}
	if row.OwnerID != nil {
		issue.OwnerID, issue.OwnerName = row.OwnerID, &row.OwnerName
	}
	if row.NeedsNewOwner {
		issue.NeedsNewOwner = new(true)
	}
	if row.DueDate != nil {
		issue.DueDate = &types.Date{Time: *row.DueDate}
	}
	if row.SourceRunID != nil && row.SourceStepID != nil {
		issue.Source = &api.IssueSource{
			RunID:         *row.SourceRunID,
			StepID:        *row.SourceStepID,
			TemplateName:  row.TemplateName,
			AnswerChanged: row.AnswerChanged,
		}
	}
	return issue
}
