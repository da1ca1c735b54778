package issues

import (
	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

func buildCreationEntry(issue database.Issue) auditlog.Entry {
	return auditlog.Entry{
		SiteID:     issue.SiteID,
		Entity:     auditlog.EntityIssue,
		EntityID:   issue.ID,
		Action:     auditlog.ActionCreated,
		OccurredAt: issue.CreatedAt,
		Diff: auditlog.Diff{
			"title":       {To: issue.Title},
			"description": {To: issue.Description},
			"severity":    {To: issue.Severity},
			"status":      {To: issue.Status},
		},
	}
}

func buildUpdateEntry(siteID, issueID uuid.UUID, diff auditlog.Diff) auditlog.Entry {
	return auditlog.Entry{
		SiteID: siteID, Entity: auditlog.EntityIssue, EntityID: issueID, Action: auditlog.ActionUpdated, Diff: diff,
	}
}

func buildCommentEntry(issue database.Issue, commentID uuid.UUID, text string) auditlog.Entry {
	return auditlog.Entry{
		SiteID:    issue.SiteID,
		Entity:    auditlog.EntityComment,
		EntityID:  commentID,
		SubjectID: issue.ID,
		Action:    auditlog.ActionCreated,
		Diff:      auditlog.Diff{"text": {To: text}},
	}
}

// buildStatusEntries returns one entry for each of the statuses that issue passes through.
func buildStatusEntries(issue database.Issue, statuses []api.IssueStatus) []auditlog.Entry {
	entries := make([]auditlog.Entry, len(statuses))
	previous := api.IssueStatus(issue.Status)
	for index, status := range statuses {
		entries[index] = buildUpdateEntry(issue.SiteID, issue.ID, auditlog.Diff{"status": {From: previous, To: status}})
		previous = status
	}
	return entries
}
