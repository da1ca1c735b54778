package exports

import (
	"bytes"
	"context"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"roundmark/server/internal/api"
	"roundmark/server/internal/evidence"
)

// parallelBatchCount is half of the default pool size, so other requests still run.
const parallelBatchCount = 4

// DownloadCsv streams one table, site by site.
func (h Handler) DownloadCsv(
	ctx context.Context, request api.DownloadCsvRequestObject,
) (api.DownloadCsvResponseObject, error) {
	filter, err := h.authoriseFilter(ctx, api.GetExportSummaryParams(request.Params))
	if err != nil {
		return nil, err
	}
	selectRecords := h.selectRuns
	if request.Table == api.ExportTableIssues {
		selectRecords = h.selectIssues
	}
	selected, err := selectRecords(ctx, filter)
	if err != nil {
		return nil, err
	}
	batches := listSiteBatches(filter.sites, selected)

	return download{
		fileName:    filter.buildFileName(string(request.Table), ".csv"),
		contentType: "text/csv; charset=utf-8",
		writeBody: func(w io.Writer) error {
			switch request.Table {
			case api.ExportTableRuns:
				return writeTable(ctx, h.Pool, w, evidence.RunsTable, evidence.LoadRunResults, batches)
			case api.ExportTableAnswers:
				return writeTable(ctx, h.Pool, w, evidence.AnswersTable, evidence.LoadRuns, batches)
			default:
				return writeTable(ctx, h.Pool, w, evidence.IssuesTable, evidence.LoadIssues, batches)
			}
		},
	}, nil
}

type siteBatch struct {
	site      evidence.Site
	recordIDs []uuid.UUID
}

func listSiteBatches(sites []api.Site, selected batchesBySite) []siteBatch {
	var batches []siteBatch
	for _, site := range sites {
		for _, recordIDs := range selected[site.ID] {
			batches = append(batches, siteBatch{site: toEvidenceSite(site), recordIDs: recordIDs})
		}
	}
	return batches
}

// batchSlot holds one batch from the start of its loading until it is written.
type batchSlot struct {
	encoding errgroup.Group
	rows     bytes.Buffer
}

// writeTable writes the batches in order, while those that follow are loaded and encoded.
func writeTable[Record any](
	ctx context.Context, pool *pgxpool.Pool, w io.Writer,
	table evidence.Table[Record], loadRecords loadFunc[Record], batches []siteBatch,
) error {
	if _, err := w.Write(table.EncodeHeader()); err != nil {
		return err
	}
	// One more slot holds the batch that is being written.
	var slots [parallelBatchCount + 1]batchSlot
	startBatch := func(index int) {
		slot, batch := &slots[index%len(slots)], batches[index]
		slot.encoding.Go(func() error {
			records, err := loadBatch(ctx, pool, loadRecords, batch.recordIDs)
			if err != nil {
				return err
			}
			return table.AppendRows(&slot.rows, batch.site, records)
		})
	}
	for index := range min(parallelBatchCount, len(batches)) {
		startBatch(index)
	}
	for index := range batches {
		slot := &slots[index%len(slots)]
		if err := slot.encoding.Wait(); err != nil {
			return err
		}
		if nextIndex := index + parallelBatchCount; nextIndex < len(batches) {
			startBatch(nextIndex)
		}
		if _, err := slot.rows.WriteTo(w); err != nil {
			return err
		}
	}
	return nil
}
