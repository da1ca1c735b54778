package exports

import (
	"cmp"
	"context"
	"fmt"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

// The limits bound the IDs, and the ZIP directory, that one export holds in memory.
const (
	maxCSVRecordCount     = 1_000_000
	maxArchiveRecordCount = 100_000
	maxArchivePhotoCount  = 50_000
)

// Typical sizes, for the estimates that the app shows.
const (
	runRowBytes    = 290
	answerRowBytes = 210
	issueRowBytes  = 330
	// An archive holds each record twice, as CSV and as JSON, compressed.
	archivedRecordBytes = 170
	archivedAnswerBytes = 25
	archivedEntryBytes  = 60
	archiveSiteBytes    = 1000
)

// GetExportSummary counts the records that match the filter.
func (h Handler) GetExportSummary(
	ctx context.Context, request api.GetExportSummaryRequestObject,
) (api.GetExportSummaryResponseObject, error) {
	filter, err := h.authoriseFilter(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	counts, err := h.countRecords(ctx, filter)
	if err != nil {
		return nil, err
	}
	describeCSV := func(table api.ExportTable, recordCount, byteCount int) api.ExportFile {
		return api.ExportFile{
			FileName:           filter.buildFileName(string(table), ".csv"),
			EstimatedKilobytes: byteCount/1024 + 1,
			WithinLimit:        recordCount <= maxCSVRecordCount,
		}
	}
	archiveBytes := int(counts.PhotoBytes) + int(counts.EntryCount)*archivedEntryBytes +
		(counts.RunCount+counts.IssueCount)*archivedRecordBytes + counts.AnswerCount*archivedAnswerBytes +
		len(filter.sites)*archiveSiteBytes
	return api.GetExportSummary200JSONResponse{
		Sites:             filter.sites,
		CheckCount:        counts.DueCount + counts.UnscheduledCount,
		RunCount:          counts.RunCount,
		AnswerCount:       counts.AnswerCount,
		IssueCount:        counts.IssueCount,
		CorrectionCount:   counts.CorrectionCount,
		PhotoCount:        counts.PhotoCount,
		PendingPhotoCount: counts.PendingPhotoCount,
		RunsCsv:           describeCSV(api.ExportTableRuns, counts.RunCount, counts.RunCount*runRowBytes),
		AnswersCsv:        describeCSV(api.ExportTableAnswers, counts.RunCount, counts.AnswerCount*answerRowBytes),
		IssuesCsv:         describeCSV(api.ExportTableIssues, counts.IssueCount, counts.IssueCount*issueRowBytes),
		EvidenceZip: api.ExportFile{
			FileName:           filter.buildFileName("evidence", ".zip"),
			EstimatedKilobytes: archiveBytes/1024 + 1,
			WithinLimit:        checkArchiveLimits(counts) == nil,
		},
	}, nil
}

func (h Handler) countRecords(ctx context.Context, filter filter) (database.CountExportRecordsRow, error) {
	counts, err := database.New(h.Pool).CountExportRecords(ctx, database.CountExportRecordsParams{
		SiteIds: filter.siteIDs, TemplateIds: filter.templateIDs, FromDate: filter.from, ToDate: filter.to,
		Now: h.Clock.Now(),
	})
	if err != nil {
		return counts, fmt.Errorf("count export records: %w", err)
	}
	return counts, nil
}

func checkArchiveLimits(counts database.CountExportRecordsRow) error {
	return cmp.Or(
		checkLimit("runs", counts.RunCount, maxArchiveRecordCount),
		checkLimit("issues", counts.IssueCount, maxArchiveRecordCount),
		checkLimit("photos", counts.PhotoCount, maxArchivePhotoCount),
	)
}

func checkLimit(recordType string, count, maxCount int) error {
	if count > maxCount {
		return apperror.NewValidationError("export_too_large", "export exceeds maximum %d %s", maxCount, recordType)
	}
	return nil
}
