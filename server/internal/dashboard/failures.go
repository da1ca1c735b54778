package dashboard

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/history"
	"roundmark/server/internal/paging"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

const mostFailedStepCount = 5

type failureRow = database.ListDashboardFailuresRow

// ListDashboardFailures returns the failing answers to one step in completed runs.
func (h Handler) ListDashboardFailures(
	ctx context.Context, request api.ListDashboardFailuresRequestObject,
) (api.ListDashboardFailuresResponseObject, error) {
	params := request.Params
	requestScope, err := h.resolveScope(ctx, params.From, params.To, params.Sites)
	if err != nil {
		return nil, err
	}
	page, err := readPage(ctx, requestScope, func(r reader) (api.StepFailurePage, error) {
		return r.listFailures(ctx, params)
	})
	return api.ListDashboardFailures200JSONResponse(page), err
}

func (r reader) listMostFailedSteps(ctx context.Context) ([]api.FailedStep, error) {
	rows, err := r.queries.ListDashboardFailedSteps(ctx, database.ListDashboardFailedStepsParams{
		OrgID: r.member.OrgID, SiteIds: r.siteIDs, FromDate: r.dates.from, ToDate: r.dates.to,
		AllSites: r.allSites, RowLimit: mostFailedStepCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list most-failed steps: %w", err)
	}
	return database.MapRows(rows, func(row database.ListDashboardFailedStepsRow) api.FailedStep {
		return api.FailedStep{
			TemplateID:   row.TemplateID,
			TemplateName: row.Name,
			StepID:       row.StepID,
			Prompt:       row.Prompt,
			FailureCount: row.FailureCount,
		}
	}), nil
}

func (r reader) listFailures(ctx context.Context, params api.ListDashboardFailuresParams) (api.StepFailurePage, error) {
	if err := history.CheckTemplateFilter(ctx, r.queries, r.member, params.TemplateID); err != nil {
		return api.StepFailurePage{}, err
	}
	cursor, err := r.decodeDescendingCursor(params.Cursor)
	if err != nil {
		return api.StepFailurePage{}, err
	}
	pageSize := paging.GetPageSize(params.Limit)
	rows, err := r.queries.ListDashboardFailures(ctx, database.ListDashboardFailuresParams{
		OrgID: r.member.OrgID, SiteIds: r.siteIDs, FromDate: r.dates.from, ToDate: r.dates.to,
		TemplateID: params.TemplateID, StepID: params.StepID,
		CursorDate: cursor.LocalDate, CursorTime: cursor.OccurredAt, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.StepFailurePage{}, fmt.Errorf("list failures of step %s: %w", params.StepID, err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, pageSize, func(row failureRow) sortKey {
		return sortKey{LocalDate: row.LocalDate, OccurredAt: row.OccurredAt, ID: row.ID}
	})
	if err != nil {
		return api.StepFailurePage{}, err
	}
	failures, err := r.describeFailures(ctx, params.StepID, rows)
	return api.StepFailurePage{Items: failures, NextCursor: nextCursor}, err
}

// describeFailures formats each value with the step as it was in the run's template version.
func (r reader) describeFailures(ctx context.Context, stepID uuid.UUID, rows []failureRow) ([]api.StepFailure, error) {
	runIDs := database.MapRows(rows, func(row failureRow) uuid.UUID { return row.ID })
	runs, err := history.ListWorkRecordsByID(ctx, r.queries, runIDs, r.now)
	if err != nil {
		return nil, err
	}
	failures := make([]api.StepFailure, len(rows))
	for index, row := range rows {
		version, err := templates.LoadVersion(ctx, r.queries, row.TemplateVersionID)
		if err != nil {
			return nil, err
		}
		failures[index] = api.StepFailure{
			Run:          runs[index],
			DisplayValue: scoring.FormatResponse(*version.StepsByID[stepID], scoring.Response{Value: row.Value}),
			Note:         row.Note,
			IssueID:      row.IssueID,
			IssueStatus:  (*api.IssueStatus)(row.IssueStatus),
		}
	}
	return failures, nil
}
