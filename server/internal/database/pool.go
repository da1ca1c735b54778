// Package database holds the SQL queries, the code generated from them, and the connection,
// migration and transaction helpers.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// defaultMaxConnectionCount applies unless the URL sets pool_max_conns. pgx's default of one
// connection per core leaves the cores idle while transactions wait for the disk.
const defaultMaxConnectionCount = 8

// OpenPool connects to databaseURL and checks that the database answers.
func OpenPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnectionCount
	}
	config.AfterConnect = configureConnection
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	registerUUIDCodec(connection.TypeMap())
	// Timestamps scan as UTC, so responses do not depend on the host's zone.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// JIT compilation takes longer than any of the server's queries gains from it.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}
