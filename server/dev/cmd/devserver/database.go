package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/database"
)

// openDatabase creates the database if it is missing and migrates it. The returned function closes
// the pool and, if isTemporary, drops the database.
func openDatabase(ctx context.Context, databaseURL string, isTemporary bool) (*pgxpool.Pool, func(), error) {
	address, err := url.Parse(databaseURL)
	if err != nil {
		return nil, nil, errors.New("DATABASE_URL is not a URL")
	}
	if isTemporary {
		address.Path = "/roundmark_temporary_" + strings.ToLower(rand.Text())
	}
	quotedName := pgx.Identifier{strings.TrimPrefix(address.Path, "/")}.Sanitize()

	pool, err := database.OpenPool(ctx, address.String())
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == pgerrcode.InvalidCatalogName {
		if err := executeOnServer(ctx, *address, "CREATE DATABASE "+quotedName); err != nil {
			return nil, nil, fmt.Errorf("create the database named by DATABASE_URL: %w", err)
		}
		pool, err = database.OpenPool(ctx, address.String())
	}
	if err != nil {
		return nil, nil, err
	}
	closeDatabase := func() {
		pool.Close()
		if !isTemporary {
			return
		}
		err := executeOnServer(context.WithoutCancel(ctx), *address, "DROP DATABASE "+quotedName+" WITH (FORCE)")
		if err != nil {
			fmt.Fprintln(os.Stderr, "drop temporary database:", err)
		}
	}
	if err := database.ApplyMigrations(address.String()); err != nil {
		closeDatabase()
		return nil, nil, err
	}
	return pool, closeDatabase, nil
}

// executeOnServer runs statement in the maintenance database of the server at address.
func executeOnServer(ctx context.Context, address url.URL, statement string) error {
	address.Path = "/postgres"
	connection, err := pgx.Connect(ctx, address.String())
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
