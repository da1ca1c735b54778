package history

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// ListWorkRecordsByID returns the list rows of completed runs and overdue assignments, in the order
// of recordIDs. The caller has checked access.
func ListWorkRecordsByID(
	ctx context.Context, queries *database.Queries, recordIDs []uuid.UUID, now time.Time,
) ([]api.WorkRecord, error) {
	rows, err := queries.ListWorkRecordsByID(ctx, recordIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d work records by ID: %w", len(recordIDs), err)
	}
	return database.MapRows(rows, func(row database.ListWorkRecordsByIDRow) api.WorkRecord {
		return toAPIWorkRecord(row, now)
	}), nil
}

func toAPIWorkRecord(row database.ListWorkRecordsByIDRow, now time.Time) api.WorkRecord {
	return api.WorkRecord{
		ID:                 row.ID,
		Status:             getWorkStatus(row, now),
		Late:               row.CompletedAt != nil && row.DueAt != nil && row.CompletedAt.After(*row.DueAt),
		SiteID:             row.SiteID,
		SiteName:           row.SiteName,
		SiteTimeZone:       row.TimeZone,
		TemplateID:         row.TemplateID,
		TemplateName:       row.TemplateName,
		Category:           api.Category(row.Category),
		MemberID:           row.MemberID,
		MemberName:         row.MemberName,
		DueAt:              row.DueAt,
		CompletedAt:        row.CompletedAt,
		ReceivedAt:         row.ReceivedAt,
		ScoreTenths:        row.ScoreTenths,
		Verdict:            (*api.Verdict)(row.Verdict),
		NonConformityCount: row.NonConformityCount,
		Corrected:          row.Corrected,
		Flags:              database.MapRows(row.Flags, func(flag string) api.RunFlag { return api.RunFlag(flag) }),
	}
}

func getWorkStatus(row database.ListWorkRecordsByIDRow, now time.Time) api.WorkStatus {
	switch {
	case row.CompletedAt != nil:
		return api.WorkStatusCompleted
	case row.ClosesAt != nil && now.After(*row.ClosesAt):
		return api.WorkStatusMissed
	default:
		return api.WorkStatusOverdue
	}
}
