package exports

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
	"roundmark/server/internal/paging"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

// sortKey orders each part of the compliance log. Its zero value precedes every row.
type sortKey struct {
	SiteID uuid.UUID
	Date   time.Time
	Time   time.Time
	ID     uuid.UUID
}

// pageRequest is an authorised request for the rows that follow a sort key.
type pageRequest struct {
	filter
	after sortKey
	size  int
}

func (h Handler) authorisePage(ctx context.Context, params api.ListComplianceChecksParams) (pageRequest, error) {
	filter, err := h.authoriseFilter(ctx, api.GetExportSummaryParams{
		From: params.From, To: params.To, Sites: params.Sites, Templates: params.Templates,
	})
	if err != nil {
		return pageRequest{}, err
	}
	after, err := paging.DecodeCursor(params.Cursor, sortKey{})
	// Without the sites already paged through, a late page scans no more than the first.
	filter.siteIDs = slices.DeleteFunc(filter.siteIDs, func(siteID uuid.UUID) bool {
		return bytes.Compare(siteID[:], after.SiteID[:]) < 0
	})
	return pageRequest{filter: filter, after: after, size: paging.GetPageSize(params.Limit)}, err
}

// ListComplianceChecks returns a page of due assignments and completed unscheduled runs.
func (h Handler) ListComplianceChecks(
	ctx context.Context, request api.ListComplianceChecksRequestObject,
) (api.ListComplianceChecksResponseObject, error) {
	page, err := h.authorisePage(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	now := h.Clock.Now()
	rows, err := database.New(h.Pool).ListComplianceChecks(ctx, database.ListComplianceChecksParams{
		SiteIds: page.siteIDs, TemplateIds: page.templateIDs, FromDate: page.from, ToDate: page.to, Now: now,
		AfterSiteID: page.after.SiteID, AfterDate: page.after.Date, AfterTime: page.after.Time, AfterID: page.after.ID,
		RowLimit: page.size + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list compliance checks: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, page.size, func(row database.ListComplianceChecksRow) sortKey {
		return sortKey{SiteID: row.SiteID, Date: row.LocalDate, Time: row.SortTime, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	items := database.MapRows(rows, func(row database.ListComplianceChecksRow) api.ComplianceCheck {
		return toComplianceCheck(row, now)
	})
	return api.ListComplianceChecks200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ListComplianceIssues returns a page of issues with their comments.
func (h Handler) ListComplianceIssues(
	ctx context.Context, request api.ListComplianceIssuesRequestObject,
) (api.ListComplianceIssuesResponseObject, error) {
	page, err := h.authorisePage(ctx, api.ListComplianceChecksParams(request.Params))
	if err != nil {
		return nil, err
	}
	keys, err := database.New(h.Pool).ListComplianceIssueKeys(ctx, database.ListComplianceIssueKeysParams{
		SiteIds: page.siteIDs, TemplateIds: page.templateIDs, FromDate: page.from, ToDate: page.to,
		AfterSiteID: page.after.SiteID, AfterDate: page.after.Date, AfterTime: page.after.Time, AfterID: page.after.ID,
		RowLimit: page.size + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list compliance issues: %w", err)
	}
	keys, nextCursor, err := paging.SplitPage(keys, page.size, func(row database.ListComplianceIssueKeysRow) sortKey {
		return sortKey{SiteID: row.SiteID, Date: row.LocalDate, Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	issueIDs := database.MapRows(keys, func(row database.ListComplianceIssueKeysRow) uuid.UUID { return row.ID })
	issues, err := loadBatch(ctx, h.Pool, evidence.LoadIssues, issueIDs)
	if err != nil {
		return nil, err
	}
	return api.ListComplianceIssues200JSONResponse{
		Items: database.MapRows(issues, toComplianceIssue), NextCursor: nextCursor,
	}, nil
}

// ListComplianceCorrections returns a page of corrections beside the answers that they correct.
func (h Handler) ListComplianceCorrections(
	ctx context.Context, request api.ListComplianceCorrectionsRequestObject,
) (api.ListComplianceCorrectionsResponseObject, error) {
	page, err := h.authorisePage(ctx, api.ListComplianceChecksParams(request.Params))
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	rows, err := queries.ListComplianceCorrections(ctx, database.ListComplianceCorrectionsParams{
		SiteIds: page.siteIDs, TemplateIds: page.templateIDs, FromDate: page.from, ToDate: page.to,
		AfterSiteID: page.after.SiteID, AfterDate: page.after.Date, AfterTime: page.after.Time, AfterID: page.after.ID,
		RowLimit: page.size + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list compliance corrections: %w", err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, page.size, func(row database.ListComplianceCorrectionsRow) sortKey {
		return sortKey{SiteID: row.SiteID, Date: row.LocalDate, Time: row.Correction.CreatedAt, ID: row.Correction.ID}
	})
	if err != nil {
		return nil, err
	}
	items := make([]api.ComplianceCorrection, len(rows))
	for index, row := range rows {
		version, err := templates.LoadVersion(ctx, queries, row.TemplateVersionID)
		if err != nil {
			return nil, err
		}
		items[index] = toComplianceCorrection(row, version)
	}
	return api.ListComplianceCorrections200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func toComplianceCheck(row database.ListComplianceChecksRow, now time.Time) api.ComplianceCheck {
	return api.ComplianceCheck{
		ID:                 row.ID,
		SiteID:             row.SiteID,
		Date:               types.Date{Time: row.LocalDate},
		TemplateName:       row.TemplateName,
		TemplateVersion:    row.TemplateVersion,
		Status:             getComplianceStatus(row, now),
		AssigneeName:       row.AssigneeName,
		PerformerName:      row.PerformerName,
		DueAt:              row.DueAt,
		CompletedAt:        row.CompletedAt,
		ReceivedAt:         row.ReceivedAt,
		ScoreTenths:        row.ScoreTenths,
		Verdict:            (*api.Verdict)(row.Verdict),
		NonConformityCount: row.NonConformityCount,
		Flags:              database.MapRows(row.Flags, func(flag string) api.RunFlag { return api.RunFlag(flag) }),
	}
}

func getComplianceStatus(row database.ListComplianceChecksRow, now time.Time) api.ComplianceStatus {
	switch {
	case row.CompletedAt != nil:
		return evidence.GetCompletionStatus(row.DueAt, *row.CompletedAt)
	case row.ClosesAt != nil && row.ClosesAt.Before(now):
		return api.ComplianceStatusMissed
	default:
		return api.ComplianceStatusOverdue
	}
}

func toComplianceIssue(issue *evidence.Issue) api.ComplianceIssue {
	result := api.ComplianceIssue{
		ID:           issue.ID,
		SiteID:       issue.SiteID,
		Title:        issue.Title,
		Description:  issue.Description,
		Severity:     api.Severity(issue.Severity),
		Status:       api.IssueStatus(issue.Status),
		TemplateName: issue.TemplateName,
		ReporterName: issue.ReporterName,
		OwnerName:    issue.OwnerName,
		CreatedAt:    issue.CreatedAt,
		Comments: database.MapRows(issue.Comments, func(comment evidence.Comment) api.ComplianceComment {
			return api.ComplianceComment{AuthorName: comment.AuthorName, Text: comment.Text, CreatedAt: comment.CreatedAt}
		}),
	}
	if issue.DueDate != nil {
		result.DueDate = &types.Date{Time: *issue.DueDate}
	}
	return result
}

func toComplianceCorrection(
	row database.ListComplianceCorrectionsRow, version *templates.Version,
) api.ComplianceCorrection {
	correction := row.Correction
	step := *version.StepsByID[correction.StepID]
	return api.ComplianceCorrection{
		ID:             correction.ID,
		SiteID:         row.SiteID,
		RunID:          correction.RunID,
		RunCompletedAt: row.RunCompletedAt,
		TemplateName:   version.Content.Name,
		Prompt:         step.Prompt,
		OriginalValue:  scoring.FormatResponse(step, scoring.Response{Value: row.OriginalValue, NA: row.OriginalNa}),
		CorrectedValue: scoring.FormatResponse(step, scoring.Response{Value: correction.Value, NA: correction.Na}),
		Reason:         correction.Reason,
		AuthorName:     row.AuthorName,
		CreatedAt:      correction.CreatedAt,
	}
}
