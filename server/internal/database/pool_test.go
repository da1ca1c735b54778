package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/database"
)

func TestDatabaseURLSetsPoolSize(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.CreateDatabase(t)

	for parameter, expectedSize := range map[string]int32{"": 8, "&pool_max_conns=3": 3} {
		require.NoError(t, database.ApplyMigrations(databaseURL+parameter))
		pool, err := database.OpenPool(t.Context(), databaseURL+parameter)
		require.NoError(t, err)
		pool.Close()

		require.Equal(t, expectedSize, pool.Config().MaxConns)
	}
}
