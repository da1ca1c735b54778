package seed

import (
	"log/slog"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/templates"
)

// testDayCount covers each weekly schedule once.
const testDayCount = 9

var testConfig = httpserver.Config{Secret: []byte("seed-secret")}

func signInAs(t *testing.T, server *testserver.Server, role api.Role) *testserver.Client {
	t.Helper()
	var login member
	require.NoError(t, server.Pool.QueryRow(t.Context(),
		"SELECT user_id, members.id FROM members JOIN users ON users.id = user_id WHERE email = $1", GetLoginEmail(role),
	).Scan(&login.userID, &login.id))
	session, err := server.Sessions.CreateSession(t.Context(), server.Queries, login.userID, &login.id)
	require.NoError(t, err)
	return server.NewClient(t, &session)
}

// listStartableWork returns the unfinished assignments, due by the end of the day, that are open at now.
func listStartableWork(t *testing.T, client *testserver.Client, now time.Time) []api.Assignment {
	t.Helper()
	return slices.DeleteFunc(*client.PullSince(t, "").Assignments, func(assignment api.Assignment) bool {
		return assignment.CompletedAt != nil || assignment.DueDate.After(now) ||
			assignment.OpensAt != nil && assignment.OpensAt.After(now) ||
			assignment.ClosesAt != nil && assignment.ClosesAt.Before(now)
	})
}

func TestDemoOrganisation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.NoError(t, createDemo(t.Context(), testConfig, server.Dependencies, testDayCount))

	t.Run("has a login for each role", func(t *testing.T) {
		for _, role := range access.AllRoles {
			require.Equal(t, role, signInAs(t, server, role).PullSince(t, "").Profile.Role)
		}
	})
	t.Run("has each kind of record", func(t *testing.T) {
		for _, source := range []string{
			"assignments WHERE completed_at > due_at",
			"assignments WHERE completed_at IS NULL AND overdue_recorded_at IS NOT NULL",
			"runs WHERE assignment_id IS NULL",
			"issues WHERE status = 'open'",
			"issues WHERE status = 'in_progress'",
			"issues WHERE status = 'resolved'",
			"issues WHERE status = 'verified'",
			"photos WHERE source = 'camera' AND uploaded_at IS NOT NULL",
			"comments", "corrections", "training_reads",
		} {
			require.Positive(t, server.CountRows(t, source), source)
		}
	})
	t.Run("has no flagged run", func(t *testing.T) {
		require.Zero(t, server.CountRows(t, "runs WHERE flags <> '{}'"))
	})
	t.Run("gives field logins a short Home at any hour", func(t *testing.T) {
		for _, role := range []api.Role{api.RoleWorker, api.RoleAuditor} {
			client := signInAs(t, server, role)
			for hourCount := range 24 {
				server.Clock.SetTime(testserver.StartTime.Add(time.Duration(hourCount) * time.Hour))

				work := listStartableWork(t, client, server.Clock.Now())

				require.NotEmpty(t, work, "%s at %s", role, server.Clock.Now())
				require.LessOrEqual(t, len(work), 5)
			}
		}
	})
	t.Run("has work due today when resumed late in the evening a month later", func(t *testing.T) {
		now := testserver.StartTime.Add(30*day + 15*time.Hour)
		server.Clock.SetTime(now)

		require.NoError(t, ResumeSchedules(t.Context(), server.Pool, now))

		isDueToday := func(assignment api.Assignment) bool { return assignment.DueDate.Equal(now.Truncate(day)) }
		for _, role := range []api.Role{api.RoleWorker, api.RoleAuditor} {
			work := listStartableWork(t, signInAs(t, server, role), now)
			require.True(t, slices.ContainsFunc(work, isDueToday), role)
		}
	})
}

func TestInterruptedSeedIsReplaced(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	// The first upload fails, after the members and schedules are stored.
	failing := server.Dependencies
	failing.MediaBucket, failing.Logger = memblob.OpenBucket(nil), slog.New(slog.DiscardHandler)
	require.NoError(t, failing.MediaBucket.Close())
	require.Error(t, createDemo(t.Context(), testConfig, failing, 4))
	isComplete, err := IsComplete(t.Context(), server.Pool)
	require.NoError(t, err)
	require.False(t, isComplete)
	abandoned := signInAs(t, server, api.RoleAdmin).PullSince(t, "").Profile

	require.NoError(t, createDemo(t.Context(), testConfig, server.Dependencies, 4))

	isComplete, err = IsComplete(t.Context(), server.Pool)
	require.NoError(t, err)
	require.True(t, isComplete)
	current := signInAs(t, server, api.RoleAdmin).PullSince(t, "").Profile
	require.NotEqual(t, abandoned.OrganisationID, current.OrganisationID)
	require.Zero(t, server.CountRows(t, "schedules WHERE active AND org_id = $1", abandoned.OrganisationID))
}

func TestDemoDataNamesOnlyPromptsOfStarters(t *testing.T) {
	t.Parallel()
	response, err := testserver.New(t).CreateMember(t, api.RoleManager).ListStarterTemplatesWithResponse(t.Context())
	require.NoError(t, err)
	isPrompt := map[string]bool{}
	for _, starter := range *response.JSON200 {
		for step := range templates.IterateSteps(starter.Content) {
			isPrompt[step.Prompt] = true
		}
	}

	for _, finding := range findings {
		require.True(t, isPrompt[finding.prompt], finding.prompt)
	}
	for prompt := range typicalValuesByPrompt {
		require.True(t, isPrompt[prompt], prompt)
	}
}

func BenchmarkCreateDemoOrganisation(b *testing.B) {
	for b.Loop() {
		require.NoError(b, CreateDemoOrganisation(b.Context(), testConfig, testserver.New(b).Dependencies))
	}
}
