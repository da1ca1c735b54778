package organisations_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

// adminRequestBody is valid for every admin operation.
const adminRequestBody = `{"email": "ben@example.com", "name": "Ben", "role": "admin", "siteIds": [],
	"code": "B1", "timeZone": "Europe/London"}`

// listRecordRoutes returns "METHOD /path" for each admin operation on one record.
func listRecordRoutes(siteID, memberID, inviteID uuid.UUID) []string {
	site, member, invite := "/sites/"+siteID.String(), "/members/"+memberID.String(), "/invites/"+inviteID.String()
	return []string{
		"PUT " + site, "POST " + site + "/deactivate", "POST " + site + "/reactivate",
		"GET " + member, "PUT " + member, "POST " + member + "/deactivate", "POST " + member + "/reactivate",
		"POST " + member + "/sign-out",
		"PUT " + invite, "DELETE " + invite, "POST " + invite + "/resend",
	}
}

func getRouteStatus(t *testing.T, server *testserver.Server, caller *testserver.Member, route string) int {
	t.Helper()
	method, path, _ := strings.Cut(route, " ")
	request, err := http.NewRequestWithContext(t.Context(), method, server.URL+path, strings.NewReader(adminRequestBody))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	response, err := caller.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestOnlyAdminsManageMembersSitesAndSettings(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201

	for _, role := range []api.Role{api.RoleWorker, api.RoleAuditor, api.RoleManager, api.RoleExecutive} {
		caller := server.CreateMember(t, role)
		routes := append(listRecordRoutes(server.Site.ID, caller.ID, invite.ID),
			"POST /sites", "GET /members", "GET /invites", "POST /invites", "PUT /organisation")
		for _, route := range routes {
			require.Equal(t, http.StatusForbidden, getRouteStatus(t, server, caller, route), "%s as %s", route, role)
		}
	}
}

func TestAdminCannotReachRecordsOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	invite := createInvite(t, admin, buildInviteInput(server)).JSON201
	foreignAdmin := server.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin)

	for _, route := range listRecordRoutes(server.Site.ID, admin.ID, invite.ID) {
		require.Equal(t, http.StatusForbidden, getRouteStatus(t, server, foreignAdmin, route), route)
	}
}

func TestUnknownSiteMemberOrInviteIsNotFound(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)

	for _, route := range listRecordRoutes(ids.New(), ids.New(), ids.New()) {
		require.Equal(t, http.StatusNotFound, getRouteStatus(t, server, admin, route), route)
	}
}
