package history

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
	"roundmark/server/internal/templates"
)

// subject is the record whose change log is read.
type subject struct {
	id     uuid.UUID
	siteID uuid.UUID
	title  string
	// stepsByID is nil for an issue.
	stepsByID map[uuid.UUID]*api.Step
}

// ListRunChanges returns a page of the change log that a run shares with its assignment.
func (h Handler) ListRunChanges(
	ctx context.Context, request api.ListRunChangesRequestObject,
) (api.ListRunChangesResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	records, err := queries.ListWorkRecordsByID(ctx, []uuid.UUID{request.ID})
	if err != nil {
		return nil, fmt.Errorf("get work record %s: %w", request.ID, err)
	}
	if len(records) == 0 {
		return nil, apperror.NewNotFoundError("not_found", "no run or assignment has id %s", request.ID)
	}
	record := records[0]
	if err := member.CheckSite(record.OrgID, record.SiteID); err != nil {
		return nil, err
	}
	version, err := templates.LoadVersion(ctx, queries, record.TemplateVersionID)
	if err != nil {
		return nil, err
	}

	run := subject{id: record.ID, siteID: record.SiteID, title: record.TemplateName, stepsByID: version.StepsByID}
	page, err := readChangeLog(ctx, queries, run, request.Params.Cursor, paging.GetPageSize(request.Params.Limit))
	return api.ListRunChanges200JSONResponse(page), err
}

// ListIssueChanges returns a page of an issue's change log.
func (h Handler) ListIssueChanges(
	ctx context.Context, request api.ListIssueChangesRequestObject,
) (api.ListIssueChangesResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	record, err := queries.GetIssue(ctx, request.ID)
	if err != nil {
		return nil, fmt.Errorf("get issue %s: %w", request.ID, err)
	}
	if err := member.CheckSite(record.OrgID, record.SiteID); err != nil {
		return nil, err
	}

	issue := subject{id: record.ID, siteID: record.SiteID, title: record.Title}
	page, err := readChangeLog(ctx, queries, issue, request.Params.Cursor, paging.GetPageSize(request.Params.Limit))
	return api.ListIssueChanges200JSONResponse(page), err
}

func readChangeLog(
	ctx context.Context, queries *database.Queries, subject subject, cursor *string, pageSize int,
) (api.ChangeLogPage, error) {
	sequence, err := paging.DecodeCursor(cursor, int64(math.MaxInt64))
	if err != nil {
		return api.ChangeLogPage{}, err
	}
	site, err := queries.GetSite(ctx, subject.siteID)
	if err != nil {
		return api.ChangeLogPage{}, fmt.Errorf("get site %s: %w", subject.siteID, err)
	}
	rows, err := queries.ListChangeLogEntries(ctx, database.ListChangeLogEntriesParams{
		SubjectID: subject.id, SiteID: site.ID, CursorSequence: sequence, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.ChangeLogPage{}, fmt.Errorf("list audit entries of %s: %w", subject.id, err)
	}
	rows, nextCursor, err := paging.SplitPage(rows, pageSize, func(row database.ListChangeLogEntriesRow) int64 {
		return row.Sequence
	})
	if err != nil {
		return api.ChangeLogPage{}, err
	}
	entries, err := decodeEntries(rows)
	if err != nil {
		return api.ChangeLogPage{}, err
	}
	formatter, err := loadEntryFormatter(ctx, queries, site, subject.stepsByID, entries)
	if err != nil {
		return api.ChangeLogPage{}, err
	}
	return api.ChangeLogPage{
		Title:        subject.title,
		SiteName:     site.Name,
		SiteTimeZone: site.TimeZone,
		Items:        database.MapRows(entries, formatter.formatEntry),
		NextCursor:   nextCursor,
	}, nil
}
