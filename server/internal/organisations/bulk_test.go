package organisations_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/organisations"
)

// writeAsAdmin calls a set-based write function in a transaction of its own.
func writeAsAdmin[Input, Row any](
	t testing.TB, server *testserver.Server, admin *testserver.Member, inputs []Input,
	write func(context.Context, *auditlog.Transaction, access.Member, []Input) ([]Row, error),
) []Row {
	t.Helper()
	caller, err := server.Sessions.AuthenticateToken(t.Context(), server.Queries, admin.Session.AccessToken)
	require.NoError(t, err)
	var rows []Row
	err = auditlog.RunTransaction(t.Context(), server.Pool, caller.Member.ToActor(), server.Clock.Now(),
		func(tx *auditlog.Transaction) error {
			rows, err = write(t.Context(), tx, *caller.Member, inputs)
			return err
		})
	require.NoError(t, err)
	return rows
}

// buildInviteInputs returns inputs with distinct addresses. Every second one has no site.
func buildInviteInputs(server *testserver.Server, inviteCount int) []api.InviteInput {
	inputs := make([]api.InviteInput, inviteCount)
	for index := range inputs {
		inputs[index] = buildInviteInput(server)
		inputs[index].Email = ids.New().String() + "@example.com"
		inputs[index].SiteIds = inputs[index].SiteIds[:index%2]
	}
	return inputs
}

func buildNewSites(siteCount int) []organisations.SiteChange {
	changes := make([]organisations.SiteChange, siteCount)
	for index := range changes {
		changes[index].Input = &api.SiteInput{Name: "Site", Code: ids.New().String(), TimeZone: "Europe/London"}
	}
	return changes
}

func TestCreateInvitesGivesEachInviteItsOwnCodeAndSites(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	inputs := buildInviteInputs(server, 3)

	writeAsAdmin(t, server, admin, inputs, organisations.CreateInvites)

	server.DeliverEmails(t)
	var joined []api.InviteInput
	for _, email := range server.Mailbox.ListMessages() {
		code := inviteLinkPattern.FindStringSubmatch(email.Body)[1]
		member := getMember(t, admin, acceptCode(t, signInClient(t, server, email.To), code).JSON200.Profile.MemberID)
		joined = append(joined,
			api.InviteInput{Email: member.Email, Name: member.Name, Role: member.Role, SiteIds: member.SiteIds})
	}
	require.ElementsMatch(t, inputs, joined)
}

func TestUpdateInvitesAppliesEachChangeToItsInvite(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invites := writeAsAdmin(t, server, admin, buildInviteInputs(server, 2), organisations.CreateInvites)
	changes := []organisations.InviteChange{
		{ID: invites[1].ID, Input: api.MemberInput{Name: "Ben", Role: api.RoleAdmin, SiteIds: []uuid.UUID{}}},
		{ID: invites[0].ID, Input: api.MemberInput{Name: "Jo", Role: api.RoleWorker, SiteIds: []uuid.UUID{server.Site.ID}}},
	}

	writeAsAdmin(t, server, admin, changes, organisations.UpdateInvites)

	for _, change := range changes {
		invite, err := server.Queries.GetInvite(t.Context(), change.ID)
		require.NoError(t, err)
		require.Equal(t, change.Input,
			api.MemberInput{Name: invite.Name, Role: api.Role(invite.Role), SiteIds: invite.SiteIds})
	}
}

func TestUpdateMembersCanReplaceLastAdminInOneCall(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	successor := server.CreateMember(t, api.RoleManager)
	changes := []organisations.MemberChange{
		{ID: admin.ID, Active: new(false)}, {ID: successor.ID, Role: new(api.RoleAdmin)},
	}

	writeAsAdmin(t, server, admin, changes, organisations.UpdateMembers)

	require.False(t, getMember(t, successor, admin.ID).Active)
}

func TestSaveSitesCreatesAndUpdatesInOneCall(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	changes := append(buildNewSites(1), organisations.SiteChange{ID: &server.Site.ID, Active: new(false)})

	sites := writeAsAdmin(t, server, admin, changes, organisations.SaveSites)

	require.Equal(t, []string{"site.created"}, server.ListAuditActions(t, sites[0].ID))
	require.Equal(t, []string{"site.updated"}, server.ListAuditActions(t, server.Site.ID))
}

func BenchmarkCreate10000Invites(b *testing.B) {
	server := testserver.New(b)
	admin := server.CreateMember(b, api.RoleAdmin)
	for b.Loop() {
		writeAsAdmin(b, server, admin, buildInviteInputs(server, 10_000), organisations.CreateInvites)
	}
}

func BenchmarkCreate1500Sites(b *testing.B) {
	server := testserver.New(b)
	admin := server.CreateMember(b, api.RoleAdmin)
	for b.Loop() {
		writeAsAdmin(b, server, admin, buildNewSites(1500), organisations.SaveSites)
	}
}

func Benchmark10000Members(b *testing.B) {
	server := testserver.New(b)
	admin := server.CreateMember(b, api.RoleAdmin)
	sites := writeAsAdmin(b, server, admin, buildNewSites(1500), organisations.SaveSites)
	memberIDs := make([]uuid.UUID, 10_000)
	for index := range memberIDs {
		memberIDs[index] = ids.New()
	}
	server.ExecuteSQL(b, `
		WITH new_users AS (
			INSERT INTO users SELECT id, id || '@example.com', now() FROM unnest($1::uuid[]) AS id RETURNING id
		)
		INSERT INTO members (id, org_id, user_id, name, role, created_at)
		SELECT id, $2, id, 'José ' || left(md5(id::text), 8), 'worker', now() FROM new_users`,
		memberIDs, admin.OrgID)

	b.Run("move all to another site", func(b *testing.B) {
		for siteOffset := 0; b.Loop(); siteOffset++ {
			changes := make([]organisations.MemberChange, len(memberIDs))
			for index, memberID := range memberIDs {
				siteID := sites[(index+siteOffset)%len(sites)].ID
				changes[index] = organisations.MemberChange{ID: memberID, SiteIDs: &[]uuid.UUID{siteID}}
			}
			writeAsAdmin(b, server, admin, changes, organisations.UpdateMembers)
		}
	})
	server.ExecuteSQL(b, "ANALYZE")
	b.Run("first page", func(b *testing.B) {
		for b.Loop() {
			listMembers(b, admin, api.ListMembersParams{})
		}
	})
	b.Run("search without a match", func(b *testing.B) {
		for b.Loop() {
			listMembers(b, admin, api.ListMembersParams{Search: new("jose nunez")})
		}
	})
}
