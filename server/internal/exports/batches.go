package exports

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
)

const (
	maxBatchRecordCount = 200
	maxBatchAnswerCount = 5000
)

// batchesBySite holds the IDs of each site's records, oldest first, in batches that fit in memory.
// An export selects the IDs first and then loads one batch at a time, so that it holds no database
// connection while it waits for a slow client.
type batchesBySite map[uuid.UUID][][]uuid.UUID

type loadFunc[Record any] func(context.Context, *database.Queries, []uuid.UUID) ([]Record, error)

func (h Handler) selectRuns(ctx context.Context, filter filter) (batchesBySite, error) {
	rows, err := database.New(h.Pool).SelectExportRunIDs(ctx, database.SelectExportRunIDsParams{
		SiteIds: filter.siteIDs, TemplateIds: filter.templateIDs, FromDate: filter.from, ToDate: filter.to,
		RowLimit: maxCSVRecordCount + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("select runs: %w", err)
	}
	batches, runCount := batchesBySite{}, 0
	for _, row := range rows {
		batchSize := min(maxBatchAnswerCount/max(row.MaxAnsweredCount, 1), maxBatchRecordCount)
		batches[row.SiteID] = slices.Collect(slices.Chunk(row.Ids, batchSize))
		runCount += len(row.Ids)
	}
	return batches, checkLimit("runs", runCount, maxCSVRecordCount)
}

func (h Handler) selectIssues(ctx context.Context, filter filter) (batchesBySite, error) {
	rows, err := database.New(h.Pool).SelectExportIssueIDs(ctx, database.SelectExportIssueIDsParams{
		SiteIds: filter.siteIDs, TemplateIds: filter.templateIDs, FromDate: filter.from, ToDate: filter.to,
		RowLimit: maxCSVRecordCount + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("select issues: %w", err)
	}
	batches, issueCount := batchesBySite{}, 0
	for _, row := range rows {
		batches[row.SiteID] = slices.Collect(slices.Chunk(row.Ids, maxBatchRecordCount))
		issueCount += len(row.Ids)
	}
	return batches, checkLimit("issues", issueCount, maxCSVRecordCount)
}

// loadBatch reads the records named by recordIDs in one snapshot.
func loadBatch[Record any](
	ctx context.Context, pool *pgxpool.Pool, loadRecords loadFunc[Record], recordIDs []uuid.UUID,
) ([]Record, error) {
	var records []Record
	err := database.ReadSnapshot(ctx, pool, func(queries *database.Queries) (err error) {
		records, err = loadRecords(ctx, queries, recordIDs)
		return err
	})
	return records, err
}

func toEvidenceSite(site api.Site) evidence.Site {
	return evidence.Site{ID: site.ID, Name: site.Name, Code: site.Code, TimeZone: site.TimeZone}
}
