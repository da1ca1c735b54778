package testserver

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/database"
	"roundmark/server/migrations"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test passes.
// It uses the PostgreSQL server at TEST_DATABASE_URL, or the local one.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	admin, err := pgconn.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	// The host goes in the query, where it may also be a socket directory.
	options := url.Values{"host": {admin.Host}, "synchronous_commit": {"off"}}
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx/v5",
		User:                      admin.User,
		Password:                  admin.Password,
		Port:                      strconv.Itoa(int(admin.Port)),
		Database:                  admin.Database,
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: admin.User, Password: admin.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator implements pgtestdb.Migrator with the server's own migrations.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.ApplyMigrations(config.URL())
}
