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

// QueryWithCustomPlan runs query with a plan made for params. A generic plan assumes that an array
// parameter has 10 elements, and searches it linearly for each row.
func QueryWithCustomPlan[Params, Result any](
	ctx context.Context, pool *pgxpool.Pool,
	query func(*Queries, context.Context, Params) (Result, error), params Params,
) (Result, error) {
	var result Result
	err := ReadSnapshot(ctx, pool, func(queries *Queries) (err error) {
		if err = queries.UseCustomPlans(ctx); err == nil {
			result, err = query(queries, ctx, params)
		}
		return err
	})
	return result, err
}

// ReadSnapshot runs work in a read-only transaction in which all queries see the same data.
func ReadSnapshot(ctx context.Context, pool *pgxpool.Pool, work func(*Queries) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, pool, options, func(tx pgx.Tx) error { return work(New(tx)) })
}
