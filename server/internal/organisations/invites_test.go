package organisations_test

import (
	"fmt"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const (
	inviteeEmail   = "ana@example.com"
	inviteLifetime = 14 * 24 * time.Hour
)

var inviteLinkPattern = regexp.MustCompile(`roundmark://invite\?code=(\S+)`)

func buildInviteInput(server *testserver.Server) api.InviteInput {
	return api.InviteInput{
		Email: inviteeEmail, Name: "Ana Silva", Role: api.RoleAuditor, SiteIds: []uuid.UUID{server.Site.ID},
	}
}

func createInvite(t *testing.T, admin *testserver.Member, input api.InviteInput) *apiclient.CreateInviteResponse {
	t.Helper()
	response, err := admin.CreateInviteWithResponse(t.Context(), input)
	require.NoError(t, err)
	return response
}

func resendInvite(t *testing.T, admin *testserver.Member, inviteID uuid.UUID) *apiclient.ResendInviteResponse {
	t.Helper()
	response, err := admin.ResendInviteWithResponse(t.Context(), inviteID)
	require.NoError(t, err)
	return response
}

func revokeInvite(t *testing.T, admin *testserver.Member, inviteID uuid.UUID) *apiclient.RevokeInviteResponse {
	t.Helper()
	response, err := admin.RevokeInviteWithResponse(t.Context(), inviteID)
	require.NoError(t, err)
	return response
}

func listInvites(t *testing.T, admin *testserver.Member, params api.ListInvitesParams) api.InvitePage {
	t.Helper()
	response, err := admin.ListInvitesWithResponse(t.Context(), &params)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

// receiveInviteCode delivers the queued emails and returns the code in the last one's link.
func receiveInviteCode(t *testing.T, server *testserver.Server) string {
	t.Helper()
	server.DeliverEmails(t)
	match := inviteLinkPattern.FindStringSubmatch(server.GetLastEmail(t).Body)
	require.NotNil(t, match)
	return match[1]
}

func TestInviteEmailHoldsLinkAndCode(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)

	createInvite(t, admin, buildInviteInput(server))

	code := receiveInviteCode(t, server)
	require.Equal(t, inviteeEmail, server.GetLastEmail(t).To)
	require.Contains(t, server.GetLastEmail(t).Body, "invite code "+code)
}

func TestLineBreaksInNamesDoNotReachInviteSubject(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	_, err := admin.UpdateProfileWithResponse(t.Context(), api.ProfileInput{Name: "Chris\r\nBcc: eve@example.com"})
	require.NoError(t, err)
	_, err = admin.UpdateOrganisationWithResponse(t.Context(), api.OrganisationInput{Name: "Fernhill\u2028\x00Foods"})
	require.NoError(t, err)

	createInvite(t, admin, buildInviteInput(server))

	server.DeliverEmails(t)
	require.Equal(t, "Chris Bcc: eve@example.com invited you to Fernhill Foods on Roundmark",
		server.GetLastEmail(t).Subject)
}

func TestCreateInviteRefusesAddressThatIsAlreadyInOrganisation(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	createInvite(t, admin, buildInviteInput(server))
	deactivated := server.CreateMember(t, api.RoleWorker)
	deactivateMember(t, admin, deactivated.ID)

	for expectedCode, email := range map[string]string{
		"invite_pending":            " ANA@example.com",
		"member_exists":             admin.Session.Email,
		"member_exists_deactivated": deactivated.Session.Email,
	} {
		t.Run(expectedCode, func(t *testing.T) {
			input := buildInviteInput(server)
			input.Email = email

			response := createInvite(t, admin, input)

			testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, expectedCode)
		})
	}
}

func TestCreateInviteReplacesExpiredInvite(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	createInvite(t, admin, buildInviteInput(server))
	server.Clock.AdvanceTime(inviteLifetime)

	invite := createInvite(t, admin, buildInviteInput(server)).JSON201

	require.Equal(t, []api.Invite{*invite}, listInvites(t, admin, api.ListInvitesParams{}).Items)
}

func TestCreateInviteRefusesSiteOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)

	response := createInvite(t, admin, buildInviteInput(server.WithNewOrganisation(t)))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "organisation_forbidden")
}

func TestListInvitesMarksExpiredInvite(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	require.False(t, createInvite(t, admin, buildInviteInput(server)).JSON201.Expired)

	server.Clock.AdvanceTime(inviteLifetime)

	require.True(t, listInvites(t, admin, api.ListInvitesParams{}).Items[0].Expired)
}

func TestListInvitesPagesSearchResultsNewestFirst(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	for index, name := range []string{"José Ruiz", "Ben Cole", "Josephine Hart"} {
		input := buildInviteInput(server)
		input.Name, input.Email = name, fmt.Sprintf("user%d@example.com", index)
		createInvite(t, admin, input)
	}
	params := api.ListInvitesParams{Search: new("JOSE"), Limit: new(1)}

	firstPage := listInvites(t, admin, params)
	params.Cursor = firstPage.NextCursor
	secondPage := listInvites(t, admin, params)

	require.Equal(t, "Josephine Hart", firstPage.Items[0].Name)
	require.Equal(t, "José Ruiz", secondPage.Items[0].Name)
	require.Nil(t, secondPage.NextCursor)
}

func TestResendReplacesEmailThatIsStillQueued(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201

	resendInvite(t, admin, invite.ID)

	server.DeliverEmails(t)
	require.Len(t, server.Mailbox.ListMessages(), 1)
}

func TestSixthResendInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201
	for range 5 {
		require.Equal(t, http.StatusOK, resendInvite(t, admin, invite.ID).StatusCode())
	}

	response := resendInvite(t, admin, invite.ID)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusTooManyRequests, "rate_limited")
}

func TestRevokedInviteCannotBeResent(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201
	revokeInvite(t, admin, invite.ID)

	response := resendInvite(t, admin, invite.ID)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusConflict, "invite_revoked")
}

func TestRevokeCancelsQueuedEmail(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201

	revokeInvite(t, admin, invite.ID)

	server.DeliverEmails(t)
	require.Empty(t, server.Mailbox.ListMessages())
}

func TestRepeatedRevokeChangesNothing(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201
	revokeInvite(t, admin, invite.ID)

	response := revokeInvite(t, admin, invite.ID)

	require.Equal(t, http.StatusNoContent, response.StatusCode())
	require.Equal(t, []string{"invite.created", "invite.updated"}, server.ListAuditActions(t, invite.ID))
}
