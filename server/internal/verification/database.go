package verification

import (
	"context"
	"fmt"
	"io"
	"io/fs"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
	"roundmark/server/internal/media"
)

const recordBatchSize = 100

// VerifyDatabase checks every chain, run, issue and photo file of every organisation, and that each
// of earlierHeads is still in its chain. It reads one snapshot, so the server can keep running.
func VerifyDatabase(
	ctx context.Context, pool *pgxpool.Pool, bucket *blob.Bucket, earlierHeads []auditlog.Head,
) (Result, error) {
	verifier := &databaseVerifier{earlierHeads: earlierHeads, openPhoto: newStoreOpener(ctx, bucket)}
	err := database.ReadSnapshot(ctx, pool, func(queries *database.Queries) error {
		verifier.queries = queries
		return verifier.checkChains(ctx)
	})
	if err != nil {
		return Result{}, err
	}
	return verifier.result, checkChainsPresent(earlierHeads, verifier.result.Heads)
}

type databaseVerifier struct {
	queries      *database.Queries
	earlierHeads []auditlog.Head
	openPhoto    openPhotoFunc
	result       Result
}

// siteRecords holds the IDs of a site's stored records, oldest first.
type siteRecords struct {
	runIDs, issueIDs []uuid.UUID
}

func (v *databaseVerifier) checkChains(ctx context.Context) error {
	chainIDs, err := v.queries.ListVerifiableChainIDs(ctx)
	if err != nil {
		return fmt.Errorf("list chains: %w", err)
	}
	recordsBySite, err := v.listRecords(ctx)
	if err != nil {
		return err
	}
	for _, chainID := range chainIDs {
		records := recordsBySite[chainID]
		if err := v.checkChain(ctx, chainID, records); err != nil {
			return err
		}
		for runIDs := range slices.Chunk(records.runIDs, recordBatchSize) {
			if err := v.checkRuns(ctx, chainID, runIDs); err != nil {
				return err
			}
		}
		for issueIDs := range slices.Chunk(records.issueIDs, recordBatchSize) {
			if err := v.checkIssues(ctx, chainID, issueIDs); err != nil {
				return err
			}
		}
	}
	return nil
}

func (v *databaseVerifier) listRecords(ctx context.Context) (map[uuid.UUID]siteRecords, error) {
	runRows, err := v.queries.ListVerifiableRunIDs(ctx)
	if err != nil {
		return nil, fmt.Errorf("list runs: %w", err)
	}
	issueRows, err := v.queries.ListVerifiableIssueIDs(ctx)
	if err != nil {
		return nil, fmt.Errorf("list issues: %w", err)
	}
	recordsBySite := map[uuid.UUID]siteRecords{}
	for _, row := range runRows {
		recordsBySite[row.SiteID] = siteRecords{runIDs: row.Ids}
	}
	for _, row := range issueRows {
		recordsBySite[row.SiteID] = siteRecords{runIDs: recordsBySite[row.SiteID].runIDs, issueIDs: row.Ids}
	}
	return recordsBySite, nil
}

// checkChain checks a chain's links and head, and that records has each run and issue that it logs.
func (v *databaseVerifier) checkChain(ctx context.Context, chainID uuid.UUID, records siteRecords) error {
	head, err := auditlog.GetHead(ctx, v.queries, chainID)
	if err != nil {
		return err
	}
	isStored := map[recordKey]bool{}
	for _, runID := range records.runIDs {
		isStored[recordKey{kindRun, runID}] = true
	}
	for _, issueID := range records.issueIDs {
		isStored[recordKey{kindIssue, issueID}] = true
	}

	chain := newChainVerifier(chainID, append([]auditlog.Head{head}, v.earlierHeads...))
	err = auditlog.ReadChain(ctx, v.queries, chainID, func(entry database.AuditLog) error {
		if err := chain.checkEntry(entry); err != nil {
			return err
		}
		if entry.Sequence > head.Sequence {
			return newMismatchError(formatEntryName(chainID, entry.Sequence), "follows the stored chain head %s", head)
		}
		key := recordKey{entry.Entity, entry.SubjectID}
		if (key.kind == kindRun || key.kind == kindIssue) && !isStored[key] {
			return newRemovedRecordError(key.String())
		}
		return nil
	})
	if err != nil {
		return err
	}
	v.result.Heads = append(v.result.Heads, head)
	v.result.EntryCount += head.Sequence
	return chain.checkEnd()
}

func (v *databaseVerifier) checkRuns(ctx context.Context, siteID uuid.UUID, runIDs []uuid.UUID) error {
	runs, err := evidence.LoadRuns(ctx, v.queries, runIDs)
	if err != nil {
		return err
	}
	entries, err := listEntriesBySubject(ctx, v.queries, siteID, runIDs)
	if err != nil {
		return err
	}
	for _, run := range runs {
		if err := v.result.verifyRun(run, entries[run.ID], v.openPhoto); err != nil {
			return err
		}
	}
	return nil
}

func (v *databaseVerifier) checkIssues(ctx context.Context, siteID uuid.UUID, issueIDs []uuid.UUID) error {
	issues, err := evidence.LoadIssues(ctx, v.queries, issueIDs)
	if err != nil {
		return err
	}
	entries, err := listEntriesBySubject(ctx, v.queries, siteID, issueIDs)
	if err != nil {
		return err
	}
	for _, issue := range issues {
		if err := v.result.verifyIssue(issue, entries[issue.ID], v.openPhoto); err != nil {
			return err
		}
	}
	return nil
}

func listEntriesBySubject(
	ctx context.Context, queries *database.Queries, chainID uuid.UUID, subjectIDs []uuid.UUID,
) (map[uuid.UUID][]database.AuditLog, error) {
	entries, err := queries.ListAuditEntriesOfSubjects(ctx, database.ListAuditEntriesOfSubjectsParams{
		ChainID: chainID, SubjectIds: subjectIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("list entries of %d records: %w", len(subjectIDs), err)
	}
	entriesBySubject := make(map[uuid.UUID][]database.AuditLog, len(subjectIDs))
	for _, entry := range entries {
		entriesBySubject[entry.SubjectID] = append(entriesBySubject[entry.SubjectID], entry)
	}
	return entriesBySubject, nil
}

func newStoreOpener(ctx context.Context, bucket *blob.Bucket) openPhotoFunc {
	return func(photo evidence.Photo) (io.ReadCloser, error) {
		content, err := media.OpenObject(ctx, bucket, photo.StorageKey)
		if gcerrors.Code(err) == gcerrors.NotFound {
			return nil, fs.ErrNotExist
		}
		return content, err
	}
}
