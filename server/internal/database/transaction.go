package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// RunTransaction commits the writes of work, or rolls them back if it returns an error. Changes
// that belong in the audit log use auditlog.RunTransaction instead.
func RunTransaction(ctx context.Context, pool *pgxpool.Pool, work func(*Queries) error) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return work(New(tx)) })
}

// ReadSnapshot runs work in a read-only transaction in which all queries see the same data.
func ReadSnapshot(ctx context.Context, pool *pgxpool.Pool, work func(*Queries) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, pool, options, func(tx pgx.Tx) error { return work(New(tx)) })
}
