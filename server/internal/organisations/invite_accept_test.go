package organisations_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// inviteFixture holds an emailed invite and the signed-in user whom it names.
type inviteFixture struct {
	server  *testserver.Server
	admin   *testserver.Member
	invitee *testserver.Client
	invite  *api.Invite
	code    string
}

func newInviteFixture(t *testing.T) inviteFixture {
	t.Helper()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201
	code := receiveInviteCode(t, server)
	invitee := signInClient(t, server, inviteeEmail)
	return inviteFixture{server: server, admin: admin, invitee: invitee, invite: invite, code: code}
}

func acceptCode(t *testing.T, client *testserver.Client, code string) *apiclient.AcceptInviteResponse {
	t.Helper()
	response, err := client.AcceptInviteWithResponse(t.Context(), api.AcceptInviteInput{Code: &code})
	require.NoError(t, err)
	return response
}

func TestAcceptInviteCreatesInvitedMembership(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)

	session := acceptCode(t, fixture.invitee, fixture.code).JSON200

	member := getMember(t, fixture.admin, session.Profile.MemberID)
	require.Equal(t, buildInviteInput(fixture.server),
		api.InviteInput{Email: member.Email, Name: member.Name, Role: member.Role, SiteIds: member.SiteIds})
}

func TestAcceptInviteGrantsUpdatedRoleAndSites(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	expected := api.MemberInput{Name: "Ana Costa", Role: api.RoleExecutive, SiteIds: []uuid.UUID{}}
	_, err := fixture.admin.UpdateInviteWithResponse(t.Context(), fixture.invite.ID, expected)
	require.NoError(t, err)

	session := acceptCode(t, fixture.invitee, fixture.code).JSON200

	member := getMember(t, fixture.admin, session.Profile.MemberID)
	require.Equal(t, expected, api.MemberInput{Name: member.Name, Role: member.Role, SiteIds: member.SiteIds})
}

func TestInviteListedInAccountIsAcceptedByID(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	received := getAccount(t, fixture.invitee).JSON200.Invites[0]

	response, err := fixture.invitee.AcceptInviteWithResponse(t.Context(), api.AcceptInviteInput{InviteID: &received.ID})

	require.NoError(t, err)
	account := getAccount(t, fixture.invitee).JSON200
	require.Equal(t, []api.Profile{*response.JSON200.Profile}, account.Memberships)
	require.Empty(t, account.Invites)
}

func TestInviteIsOnlyForInvitedAddress(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	otherUser := signInClient(t, fixture.server, "eve@example.com")

	for _, input := range []api.AcceptInviteInput{{Code: &fixture.code}, {InviteID: &fixture.invite.ID}} {
		response, err := otherUser.AcceptInviteWithResponse(t.Context(), input)

		require.NoError(t, err)
		testserver.RequireProblem(t, response.ApplicationProblemJSONDefault,
			http.StatusForbidden, "invite_email_mismatch")
	}
	require.Empty(t, getAccount(t, otherUser).JSON200.Invites)
}

func TestAcceptInviteNeedsExactlyOneOfCodeAndID(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)

	for _, input := range []api.AcceptInviteInput{{}, {Code: &fixture.code, InviteID: &fixture.invite.ID}} {
		response, err := fixture.invitee.AcceptInviteWithResponse(t.Context(), input)

		require.NoError(t, err)
		testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "request_invalid")
	}
}

func TestInviteExpiresAfterFourteenDays(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	fixture.server.Clock.AdvanceTime(inviteLifetime)

	response := acceptCode(t, fixture.invitee, fixture.code)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "invite_expired")
	require.Empty(t, getAccount(t, fixture.invitee).JSON200.Invites)
}

func TestRevokedInviteCannotBeAccepted(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	revokeInvite(t, fixture.admin, fixture.invite.ID)

	response := acceptCode(t, fixture.invitee, fixture.code)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "invite_revoked")
}

func TestAcceptedInviteCannotBeRevoked(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	acceptCode(t, fixture.invitee, fixture.code)

	response := revokeInvite(t, fixture.admin, fixture.invite.ID)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "invite_accepted")
}

func TestResendRenewsExpiredInviteForFourteenDays(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	fixture.server.Clock.AdvanceTime(inviteLifetime)
	resendInvite(t, fixture.admin, fixture.invite.ID)
	code := receiveInviteCode(t, fixture.server)
	fixture.server.Clock.AdvanceTime(inviteLifetime - time.Second)

	require.Equal(t, http.StatusOK, acceptCode(t, fixture.invitee, code).StatusCode())
}

func TestResendInvalidatesPreviousInviteCode(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	resendInvite(t, fixture.admin, fixture.invite.ID)

	response := acceptCode(t, fixture.invitee, fixture.code)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusNotFound, "invite_not_found")
}

func TestConcurrentAcceptsCreateOneMembership(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, acceptCode(t, fixture.invitee, fixture.code).StatusCode()) })
	}
	requests.Wait()

	require.Len(t, getAccount(t, fixture.invitee).JSON200.Memberships, 1)
	require.Equal(t, []string{"invite.created", "invite.updated"}, fixture.server.ListAuditActions(t, fixture.invite.ID))
}

func TestDeactivatedMemberCannotReturnThroughOldInvite(t *testing.T) {
	t.Parallel()
	fixture := newInviteFixture(t)
	deactivateMember(t, fixture.admin, acceptCode(t, fixture.invitee, fixture.code).JSON200.Profile.MemberID)

	response := acceptCode(t, fixture.invitee, fixture.code)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "membership_deactivated")
}
