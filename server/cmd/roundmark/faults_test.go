package main_test

import (
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// These tests are not parallel, because each replica takes a dozen of PostgreSQL's connections.

func TestKilledServerLosesNoAcknowledgedWrite(t *testing.T) {
	c := startCluster(t, 1)
	load := startLoad(t, c)

	for range 3 {
		require.ErrorContains(t, c.listReplicas()[0].stopProcess(t, os.Kill), "killed")
		c.startReplicas(t, 1)
		load.waitForMoreUploads(t)
	}

	load.requireNothingLost(t)
}

func TestServerRecoversFromDatabaseOutage(t *testing.T) {
	c := startCluster(t, 1)
	load := startLoad(t, c)

	c.allowNewConnections(t, false)
	c.ExecuteSQL(t, `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, replicaApplicationName)
	load.waitForFailure(t, "database_unavailable")
	c.waitForReadinessStatus(t, http.StatusServiceUnavailable)
	c.allowNewConnections(t, true)

	c.waitForReadinessStatus(t, http.StatusNoContent)
	load.waitForMoreUploads(t)
	load.requireNothingLost(t)
	require.Subset(t, []string{"database_unavailable", "retry"}, load.listFailures())
}

func TestAnswersSyncDuringMediaStoreOutage(t *testing.T) {
	c := startCluster(t, 1)
	load := startLoad(t, c)

	c.isStoreFailing.Store(true)
	load.waitForMoreRuns(t)
	c.isStoreFailing.Store(false)

	load.waitForMoreUploads(t)
	load.requireNothingLost(t)
	require.Equal(t, []string{"media_store_unavailable"}, load.listFailures())
}

func TestMailOutageDelaysOnlyEmails(t *testing.T) {
	c := startCluster(t, 1)
	load, admin := startLoad(t, c), c.CreateMember(t, api.RoleAdmin)

	require.NoError(t, c.mailServer.Close())
	signIn, err := admin.RequestSignInCodeWithResponse(t.Context(), api.SignInCodeInput{Email: "ben@example.com"})
	require.NoError(t, err)
	inviteWorker(t, admin.Client, "ana@example.com", c.Site.ID)
	waitUntil(t, "delivery fails", func() bool { return strings.Contains(c.listReplicas()[0].readLog(t), "job failed") })
	c.mailServer.startListening(t)
	// The test does not wait for the 30 seconds before the retry.
	c.ExecuteSQL(t, "UPDATE queued_emails SET next_attempt_at = next_attempt_at - interval '30 seconds'")

	waitUntil(t, "invite arrives", func() bool { return len(c.mailServer.listSubjects("ana@example.com")) == 1 })
	testserver.RequireProblem(t, signIn.ApplicationProblemJSONDefault, http.StatusServiceUnavailable, "mail_unavailable")
	load.stopWorkers()
	require.Empty(t, load.listFailures())
}

// allowNewConnections changes only the cluster's own database, which PostgreSQL requires to be
// done from another one.
func (c *cluster) allowNewConnections(t *testing.T, isAllowed bool) {
	config := c.Pool.Config().ConnConfig
	databaseName := pgx.Identifier{config.Database}.Sanitize()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), config)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", databaseName, isAllowed))
	require.NoError(t, err)
}

func (c *cluster) waitForReadinessStatus(t *testing.T, expectedStatus int) {
	client := c.NewClient(t, nil)
	waitUntil(t, fmt.Sprint("/readyz gives ", expectedStatus), func() bool {
		response, err := client.GetReadinessWithResponse(t.Context())
		return err == nil && response.StatusCode() == expectedStatus
	})
}

func inviteWorker(t *testing.T, admin *testserver.Client, email string, siteID uuid.UUID) uuid.UUID {
	input := api.InviteInput{Email: email, Name: "Ana Silva", Role: api.RoleWorker, SiteIds: []uuid.UUID{siteID}}
	response, err := admin.CreateInviteWithResponse(t.Context(), input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON201, string(response.Body))
	return response.JSON201.ID
}
