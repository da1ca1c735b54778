package main

import (
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
)

// restoreDatabase returns the URL of a new database that holds only the dump at dumpPath.
func restoreDatabase(t *testing.T, dumpPath string) string {
	t.Helper()
	dump, err := os.ReadFile(dumpPath)
	require.NoError(t, err)
	databaseURL := testserver.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public;\n"+string(dump))
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))
	return databaseURL
}

func TestFirstReleasesDatabaseVerifiesAfterMigration(t *testing.T) {
	t.Setenv("DATABASE_URL", restoreDatabase(t, "testdata/database-0.1.0.sql"))
	t.Setenv("MEDIA_URL", "file://"+t.TempDir())

	require.NoError(t, runMigrations())

	output, err := captureVerifyLog(t)
	require.NoError(t, err)
	require.Contains(t, output, "Verified. Log entries: 8, runs: 1, issues: 1")
}
