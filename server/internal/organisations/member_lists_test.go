package organisations_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// directoryFixture holds six members across Site A and otherSite.
type directoryFixture struct {
	server    *testserver.Server
	otherSite database.Site
	admin     *testserver.Member
	manager   *testserver.Member
}

func newDirectoryFixture(t *testing.T) directoryFixture {
	t.Helper()
	server := testserver.New(t)
	otherSite := server.CreateSite(t, "Site B", "Europe/Berlin")
	addMember := func(name string, role api.Role, siteIDs ...uuid.UUID) *testserver.Member {
		member := server.CreateMember(t, role, siteIDs...)
		server.ExecuteSQL(t, "UPDATE members SET name = $1 WHERE id = $2", name, member.ID)
		return member
	}
	admin := addMember("Zoë Adams", api.RoleAdmin, otherSite.ID)
	manager := addMember("ben Cole", api.RoleManager)
	addMember("José Núñez", api.RoleWorker, server.Site.ID, otherSite.ID)
	addMember("Émile Roux", api.RoleAuditor, otherSite.ID)
	addMember("Dana White", api.RoleExecutive)
	deactivateMember(t, admin, addMember("Joseph Hart", api.RoleWorker).ID)
	server.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin)
	return directoryFixture{server: server, otherSite: otherSite, admin: admin, manager: manager}
}

func listMembers(t testing.TB, admin *testserver.Member, params api.ListMembersParams) api.MemberPage {
	t.Helper()
	response, err := admin.ListMembersWithResponse(t.Context(), &params)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

// listOptionSites returns the siteIds of each member option by the member's name.
func listOptionSites(t *testing.T, caller *testserver.Member, siteIDs ...uuid.UUID) map[string][]uuid.UUID {
	t.Helper()
	response, err := caller.ListMemberOptionsWithResponse(t.Context(), &api.ListMemberOptionsParams{Sites: siteIDs})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	siteIDsByName := map[string][]uuid.UUID{}
	for _, option := range *response.JSON200 {
		siteIDsByName[option.Name] = option.SiteIds
	}
	return siteIDsByName
}

func TestListMembersFilters(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	for _, testCase := range []struct {
		name     string
		params   api.ListMembersParams
		expected []string
	}{
		{
			"none", api.ListMembersParams{},
			[]string{"ben Cole", "Dana White", "Émile Roux", "José Núñez", "Joseph Hart", "Zoë Adams"},
		},
		{"search without accents", api.ListMembersParams{Search: new("NUNEZ")}, []string{"José Núñez"}},
		{"search with accents", api.ListMembersParams{Search: new("josé")}, []string{"José Núñez", "Joseph Hart"}},
		{"search words in any order", api.ListMembersParams{Search: new(" roux emi ")}, []string{"Émile Roux"}},
		{"search by email", api.ListMembersParams{Search: &fixture.manager.Session.Email}, []string{"ben Cole"}},
		{"search for a wildcard", api.ListMembersParams{Search: new("%")}, []string{}},
		{"role", api.ListMembersParams{Role: new(api.RoleWorker)}, []string{"José Núñez", "Joseph Hart"}},
		{"empty search", api.ListMembersParams{Search: new(""), Role: new(api.RoleAdmin)}, []string{"Zoë Adams"}},
		{"deactivated", api.ListMembersParams{Active: new(false)}, []string{"Joseph Hart"}},
		{
			"site", api.ListMembersParams{Sites: []uuid.UUID{fixture.otherSite.ID}},
			[]string{"Émile Roux", "José Núñez", "Zoë Adams"},
		},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			page := listMembers(t, fixture.admin, testCase.params)

			names := database.MapRows(page.Items, func(member api.Member) string { return member.Name })
			require.Equal(t, testCase.expected, names)
		})
	}
}

func TestMemberCountsIgnoreFilters(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	createInvite(t, fixture.admin, buildInviteInput(fixture.server))

	page := listMembers(t, fixture.admin, api.ListMembersParams{Role: new(api.RoleAdmin)})

	require.Equal(t, api.MemberCounts{ActiveCount: 5, DeactivatedCount: 1, PendingInviteCount: 1}, page.Counts)
}

func TestListMembersPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	server, admin := startServerWithAdmin(t)
	for range 3 {
		server.CreateMember(t, api.RoleWorker)
	}

	firstPage := listMembers(t, admin, api.ListMembersParams{Limit: new(2)})
	secondPage := listMembers(t, admin, api.ListMembersParams{Limit: new(2), Cursor: firstPage.NextCursor})

	require.Equal(t, listMembers(t, admin, api.ListMembersParams{}).Items, append(firstPage.Items, secondPage.Items...))
	require.Nil(t, secondPage.NextCursor)
}

func TestMemberOptionsHoldAdminsAndActiveFieldMembersOfCallersSites(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	siteID := fixture.server.Site.ID

	options := listOptionSites(t, fixture.manager)

	require.Equal(t, map[string][]uuid.UUID{"ben Cole": {siteID}, "José Núñez": {siteID}, "Zoë Adams": {}}, options)
}

func TestMemberOptionsFilterBySite(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	siteID := fixture.otherSite.ID

	options := listOptionSites(t, fixture.admin, siteID)

	require.Equal(t,
		map[string][]uuid.UUID{"Émile Roux": {siteID}, "José Núñez": {siteID}, "Zoë Adams": {siteID}}, options)
}

func TestMemberOptionsRefuseSiteThatIsNotCallers(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)

	response, err := fixture.manager.ListMemberOptionsWithResponse(t.Context(),
		&api.ListMemberOptionsParams{Sites: []uuid.UUID{fixture.otherSite.ID}})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}
