package auditlog

import (
	"cmp"
	"context"
	"fmt"
	"slices"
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

// RecordChange adds entries to the audit log when the transaction commits.
func (t *Transaction) RecordChange(entries ...Entry) {
	t.entries = append(t.entries, entries...)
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
	rows := make([]database.AuditLog, len(t.entries))
	for index, entry := range t.entries {
		var err error
		if rows[index], err = t.buildRow(entry); err != nil {
			return err
		}
	}
	heads, err := t.lockChainHeads(ctx, rows)
	if err != nil {
		return err
	}
	for index := range rows {
		row, head := &rows[index], heads[rows[index].ChainID]
		row.Sequence = head.LastSequence + 1
		row.Hash = CalculateHash(head.LastHash, *row)
		head.LastSequence, head.LastHash = row.Sequence, row.Hash
	}
	return t.insertRows(ctx, rows)
}

// insertRows stores rows and moves the heads of their chains.
func (t *Transaction) insertRows(ctx context.Context, rows []database.AuditLog) error {
	type row = database.AuditLog
	err := t.AppendAuditEntries(ctx, database.AppendAuditEntriesParams{
		OrgID:       t.OrgID,
		ActorID:     t.MemberID,
		ReceivedAt:  t.Now,
		ChainIds:    database.MapRows(rows, func(r row) uuid.UUID { return r.ChainID }),
		Sequences:   database.MapRows(rows, func(r row) int64 { return r.Sequence }),
		Entities:    database.MapRows(rows, func(r row) string { return r.Entity }),
		EntityIds:   database.MapRows(rows, func(r row) uuid.UUID { return r.EntityID }),
		SubjectIds:  database.MapRows(rows, func(r row) uuid.UUID { return r.SubjectID }),
		Actions:     database.MapRows(rows, func(r row) string { return r.Action }),
		OccurredAts: database.MapRows(rows, func(r row) time.Time { return r.OccurredAt }),
		Diffs:       database.MapRows(rows, func(r row) string { return r.Diff }),
		Hashes:      database.MapRows(rows, func(r row) []byte { return r.Hash }),
	})
	if err != nil {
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
	ctx context.Context, rows []database.AuditLog,
) (map[uuid.UUID]*database.AuditChain, error) {
	chainIDs := slices.Compact(database.MapRows(rows, func(row database.AuditLog) uuid.UUID { return row.ChainID }))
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
