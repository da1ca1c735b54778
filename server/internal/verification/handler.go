package verification

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
)

// Handler serves the verification of a single run.
type Handler struct {
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	MediaBucket *blob.Bucket
}

// GetRunVerification checks a completed run against its own log entries and their neighbours.
func (h Handler) GetRunVerification(
	ctx context.Context, request api.GetRunVerificationRequestObject,
) (api.GetRunVerificationResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	var excerpt runExcerpt
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		excerpt, err = loadRunExcerpt(ctx, queries, member, request.ID)
		return err
	})
	if err != nil {
		return nil, err
	}

	run := excerpt.run
	response := api.GetRunVerification200JSONResponse{
		Digest: run.Digest, PendingPhotoCount: countPendingPhotos(run.Photos), CheckedAt: h.Clock.Now(),
	}
	err = excerpt.verifyRun(newStoreOpener(ctx, h.MediaBucket))
	if mismatch, isMismatch := errors.AsType[*MismatchError](err); isMismatch {
		response.Mismatch = &api.RecordMismatch{Record: mismatch.Record, Detail: mismatch.Detail}
		return response, nil
	}
	if err != nil {
		return nil, err
	}
	if run.CompletedAt == nil {
		return nil, apperror.NewConflictError("run_not_completed", "run %s is not completed", run.ID)
	}
	response.Verified = true
	return response, nil
}

// runExcerpt is a run with the part of its site's chain that touches it.
type runExcerpt struct {
	run     *evidence.Run
	entries []database.AuditLog
	// entriesBySequence holds the run's entries and those directly before and after them.
	entriesBySequence map[int64]database.AuditLog
	head              auditlog.Head
}

func loadRunExcerpt(
	ctx context.Context, queries *database.Queries, member access.Member, runID uuid.UUID,
) (runExcerpt, error) {
	row, err := queries.GetRunRow(ctx, runID)
	if err != nil {
		return runExcerpt{}, fmt.Errorf("get run %s: %w", runID, err)
	}
	if err := member.CheckSite(row.OrgID, row.SiteID); err != nil {
		return runExcerpt{}, err
	}
	runs, err := evidence.LoadRuns(ctx, queries, []uuid.UUID{runID})
	if err != nil {
		return runExcerpt{}, err
	}
	entriesBySubject, err := listEntriesBySubject(ctx, queries, row.SiteID, []uuid.UUID{runID})
	if err != nil {
		return runExcerpt{}, err
	}
	excerpt := runExcerpt{run: runs[0], entries: entriesBySubject[runID]}
	if excerpt.entriesBySequence, err = addNeighbours(ctx, queries, row.SiteID, excerpt.entries); err != nil {
		return runExcerpt{}, err
	}
	excerpt.head, err = auditlog.GetHead(ctx, queries, row.SiteID)
	return excerpt, err
}

// addNeighbours returns entries and the entries next to them in the chain, by sequence.
func addNeighbours(
	ctx context.Context, queries *database.Queries, chainID uuid.UUID, entries []database.AuditLog,
) (map[int64]database.AuditLog, error) {
	entriesBySequence := make(map[int64]database.AuditLog, len(entries))
	for _, entry := range entries {
		entriesBySequence[entry.Sequence] = entry
	}
	params := database.ListAuditEntriesBySequenceParams{ChainID: chainID}
	for _, entry := range entries {
		for _, sequence := range []int64{entry.Sequence - 1, entry.Sequence + 1} {
			if _, isLoaded := entriesBySequence[sequence]; !isLoaded {
				params.Sequences = append(params.Sequences, sequence)
			}
		}
	}
	neighbours, err := queries.ListAuditEntriesBySequence(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list %d entries of chain %s: %w", len(params.Sequences), chainID, err)
	}
	for _, entry := range neighbours {
		entriesBySequence[entry.Sequence] = entry
	}
	return entriesBySequence, nil
}

func (e runExcerpt) verifyRun(openPhoto openPhotoFunc) error {
	for _, entry := range e.entries {
		if err := cmp.Or(e.checkLinkAt(entry.Sequence), e.checkSuccessor(entry)); err != nil {
			return err
		}
	}
	return new(Result).verifyRun(e.run, e.entries, openPhoto)
}

// checkSuccessor detects an entry that was edited and given a matching hash: the next entry, or the
// head, still depends on the original hash.
func (e runExcerpt) checkSuccessor(entry database.AuditLog) error {
	if entry.Sequence == e.head.Sequence {
		return checkHead(e.head, entry)
	}
	return e.checkLinkAt(entry.Sequence + 1)
}

func (e runExcerpt) checkLinkAt(sequence int64) error {
	previous, hasPrevious := e.entriesBySequence[sequence-1]
	if !hasPrevious && sequence > 1 {
		return newMissingEntryError(e.head.ChainID, sequence-1)
	}
	entry, isFound := e.entriesBySequence[sequence]
	if !isFound {
		return newMissingEntryError(e.head.ChainID, sequence)
	}
	return checkLink(previous.Hash, entry)
}

func countPendingPhotos(photos []evidence.Photo) int {
	pendingCount := 0
	for _, photo := range photos {
		if photo.Path == "" && photo.DeletedAt == nil && !photo.AfterCompletion {
			pendingCount++
		}
	}
	return pendingCount
}
