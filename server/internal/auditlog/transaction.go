package auditlog

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/database"
)

// Actor is who makes a change.
type Actor struct {
	OrgID uuid.UUID
	// MemberID is nil for a background job.
	MemberID *uuid.UUID
}

// Transaction is a database transaction by one actor at one time, with its audit entries.
type Transaction struct {
	*database.Queries
	Actor
	Now     time.Time
	entries []Entry
}

// RecordChange adds entry to the audit log when the transaction commits.
func (t *Transaction) RecordChange(entry Entry) {
	t.entries = append(t.entries, entry)
}

// RunTransaction commits the writes of work together with the entries that it recorded. The
// chain heads are locked only after work returns, so writers at one site barely wait on each other.
func RunTransaction(
	ctx context.Context, pool *pgxpool.Pool, actor Actor, now time.Time, work func(*Transaction) error,
) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		transaction := &Transaction{Queries: database.New(tx), Actor: actor, Now: now}
		if err := work(transaction); err != nil {
			return err
		}
		return transaction.appendEntries(ctx)
	})
}

func (t *Transaction) appendEntries(ctx context.Context) error {
	if len(t.entries) == 0 {
		return nil
	}
	params := database.AppendAuditEntriesParams{OrgID: t.OrgID, ActorID: t.MemberID, ReceivedAt: t.Now}
	rows := make([]database.AuditLog, len(t.entries))
	for index, entry := range t.entries {
		row, err := t.buildRow(entry)
		if err != nil {
			return err
		}
		rows[index] = row
		params.ChainIds = append(params.ChainIds, row.ChainID)
		params.Entities = append(params.Entities, row.Entity)
		params.EntityIds = append(params.EntityIds, row.EntityID)
		params.SubjectIds = append(params.SubjectIds, row.SubjectID)
		params.Actions = append(params.Actions, row.Action)
		params.OccurredAts = append(params.OccurredAts, row.OccurredAt)
		params.Diffs = append(params.Diffs, row.Diff)
	}

	heads, err := t.lockChainHeads(ctx, params.ChainIds)
	if err != nil {
		return err
	}
	for _, row := range rows {
		head := heads[row.ChainID]
		head.LastSequence++
		row.Sequence = head.LastSequence
		head.LastHash = CalculateHash(head.LastHash, row)
		params.Sequences = append(params.Sequences, head.LastSequence)
		params.Hashes = append(params.Hashes, head.LastHash)
	}
	if err := t.AppendAuditEntries(ctx, params); err != nil {
		return fmt.Errorf("append %d audit entries: %w", len(rows), err)
	}
	return nil
}

// buildRow returns the row for entry, without its sequence and hash.
func (t *Transaction) buildRow(entry Entry) (database.AuditLog, error) {
	if entry.Diff == nil {
		entry.Diff = Diff{}
	}
	diffJSON, err := json.Marshal(entry.Diff)
	if err != nil {
		return database.AuditLog{}, fmt.Errorf("encode diff of %s %s: %w", entry.Entity, entry.EntityID, err)
	}
	return database.AuditLog{
		OrgID:      t.OrgID,
		ChainID:    cmp.Or(entry.SiteID, t.OrgID),
		Entity:     string(entry.Entity),
		EntityID:   entry.EntityID,
		SubjectID:  cmp.Or(entry.SubjectID, entry.EntityID),
		Action:     string(entry.Action),
		ActorID:    t.MemberID,
		OccurredAt: cmp.Or(entry.OccurredAt, t.Now),
		ReceivedAt: t.Now,
		Diff:       string(diffJSON),
	}, nil
}

func (t *Transaction) lockChainHeads(
	ctx context.Context, chainIDs []uuid.UUID,
) (map[uuid.UUID]*database.AuditChain, error) {
	chains, err := t.LockAuditChains(ctx, database.LockAuditChainsParams{OrgID: t.OrgID, ChainIds: chainIDs})
	if err != nil {
		return nil, fmt.Errorf("lock audit chains: %w", err)
	}
	heads := make(map[uuid.UUID]*database.AuditChain, len(chains))
	for _, chain := range chains {
		heads[chain.ID] = &chain
	}
	return heads, nil
}
