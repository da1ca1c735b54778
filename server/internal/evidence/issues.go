package evidence

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
)

// Issue is an issue with its comments and photos.
type Issue struct {
	ID uuid.UUID `json:"id"`
	// LogSequence is the sequence of the site's newest log entry at the time the issue was read.
	LogSequence  int64      `json:"logSequence"`
	SiteID       uuid.UUID  `json:"-"`
	Title        string     `json:"title"`
	Description  string     `json:"description"`
	Severity     string     `json:"severity"`
	Status       string     `json:"status"`
	SourceRunID  *uuid.UUID `json:"sourceRunId,omitempty"`
	TemplateName *string    `json:"templateName,omitempty"`
	ReporterName string     `json:"reporterName"`
	OwnerName    *string    `json:"ownerName,omitempty"`
	DueDate      *time.Time `json:"dueDate,omitempty"`
	CreatedAt    time.Time  `json:"createdAt"`
	UpdatedAt    time.Time  `json:"updatedAt"`
	Comments     []Comment  `json:"comments,omitempty"`
	Photos       []Photo    `json:"photos,omitempty"`
}

// Comment is a comment on an issue.
type Comment struct {
	ID         uuid.UUID `json:"id"`
	Text       string    `json:"text"`
	CreatedAt  time.Time `json:"createdAt"`
	AuthorID   uuid.UUID `json:"authorId"`
	AuthorName string    `json:"authorName"`
}

// LoadIssues returns whole issues, by site and then oldest first. queries must read one snapshot.
func LoadIssues(ctx context.Context, queries *database.Queries, issueIDs []uuid.UUID) ([]*Issue, error) {
	rows, err := queries.ListEvidenceIssues(ctx, issueIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d issues: %w", len(issueIDs), err)
	}
	comments, err := queries.ListEvidenceComments(ctx, issueIDs)
	if err != nil {
		return nil, fmt.Errorf("list comments of %d issues: %w", len(issueIDs), err)
	}
	photos, err := queries.ListEvidenceIssuePhotos(ctx, issueIDs)
	if err != nil {
		return nil, fmt.Errorf("list photos of %d issues: %w", len(issueIDs), err)
	}

	issues := database.MapRows(rows, toIssue)
	issuesByID := make(map[uuid.UUID]*Issue, len(issues))
	for _, issue := range issues {
		issuesByID[issue.ID] = issue
	}
	for _, row := range comments {
		issue := issuesByID[row.IssueID]
		issue.Comments = append(issue.Comments, Comment{
			ID: row.ID, Text: row.Text, CreatedAt: row.CreatedAt, AuthorID: row.AuthorID, AuthorName: row.AuthorName,
		})
	}
	for _, photo := range photos {
		issue := issuesByID[*photo.IssueID]
		issue.Photos = append(issue.Photos, toPhoto(photo))
	}
	return issues, nil
}

func toIssue(row database.ListEvidenceIssuesRow) *Issue {
	return &Issue{
		ID:           row.Issue.ID,
		LogSequence:  row.LogSequence,
		SiteID:       row.Issue.SiteID,
		Title:        row.Issue.Title,
		Description:  row.Issue.Description,
		Severity:     row.Issue.Severity,
		Status:       row.Issue.Status,
		SourceRunID:  row.Issue.SourceRunID,
		TemplateName: row.TemplateName,
		ReporterName: row.ReporterName,
		OwnerName:    row.OwnerName,
		DueDate:      row.Issue.DueDate,
		CreatedAt:    row.Issue.CreatedAt,
		UpdatedAt:    row.Issue.UpdatedAt,
	}
}
