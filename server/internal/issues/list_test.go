package issues_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/issues"
)

func listPageIDs(page api.IssueGroupPage) []uuid.UUID {
	return database.MapRows(page.Items, func(group api.IssueGroup) uuid.UUID { return group.Issue.ID })
}

func getIssueID(issue api.Issue) uuid.UUID { return issue.ID }

func TestListIssuesAppliesFilters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	siteB, admin := f.withNewSite(t), f.CreateMember(t, api.RoleAdmin)
	populateFixture(t, f.WithNewOrganisation(t)).reportIssue(t, api.SeverityLow)
	owned, resolved := f.reportIssue(t, api.SeverityLow), f.reportIssue(t, api.SeverityHigh)
	atSiteB := siteB.reportIssue(t, api.SeverityCritical)
	f.updateIssue(t, owned, api.IssueUpdate{OwnerID: &f.manager.ID})
	f.setStatus(t, resolved, api.IssueStatusResolved)

	for _, testCase := range []struct {
		name        string
		member      *testserver.Member
		params      api.ListIssuesParams
		expectedIDs []uuid.UUID
	}{
		{"admin's organisation", admin, api.ListIssuesParams{}, []uuid.UUID{atSiteB, resolved, owned}},
		{"manager's sites", f.manager, api.ListIssuesParams{}, []uuid.UUID{resolved, owned}},
		{"sites", admin, api.ListIssuesParams{Sites: []uuid.UUID{siteB.Site.ID}}, []uuid.UUID{atSiteB}},
		{"statuses", admin, api.ListIssuesParams{Statuses: []api.IssueStatus{"resolved"}}, []uuid.UUID{resolved}},
		{"severities", admin, api.ListIssuesParams{Severities: []api.Severity{"low", "medium"}}, []uuid.UUID{owned}},
		{"owned", f.manager, api.ListIssuesParams{Mine: new(true)}, []uuid.UUID{owned}},
		{"reported", f.worker, api.ListIssuesParams{Mine: new(true)}, []uuid.UUID{resolved, owned}},
	} {
		page := listIssues(t, testCase.member, testCase.params)

		require.Equal(t, testCase.expectedIDs, listPageIDs(page), testCase.name)
	}
}

func TestListIssuesIsEmptyForMemberWithoutSites(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reportIssue(t, api.SeverityLow)

	f.SetMemberSites(t, f.manager.ID)

	require.Empty(t, listIssues(t, f.manager, api.ListIssuesParams{}).Items)
}

func TestListIssuesRejectsFilterForAnotherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response, err := f.withNewSite(t).manager.ListIssuesWithResponse(t.Context(),
		&api.ListIssuesParams{Sites: []uuid.UUID{f.Site.ID}})

	require.NoError(t, err)
	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusForbidden, "site_forbidden")
}

func TestPagesHoldEachIssueOnceWhenTimesAreEqual(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expectedIDs []uuid.UUID
	for range 4 {
		expectedIDs = slices.Insert(expectedIDs, 0, f.reportIssue(t, api.SeverityLow))
	}
	f.setStatus(t, expectedIDs[1], api.IssueStatusResolved)

	firstPage := listIssues(t, f.manager, api.ListIssuesParams{Limit: new(2)})
	lastPage := listIssues(t, f.manager, api.ListIssuesParams{Limit: new(2), Cursor: firstPage.NextCursor})

	require.Equal(t, expectedIDs, slices.Concat(listPageIDs(firstPage), listPageIDs(lastPage)))
	require.Nil(t, lastPage.NextCursor)
}

func TestGetIssueChecksAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.reportIssue(t, api.SeverityLow)

	for _, testCase := range []struct {
		name           string
		member         *testserver.Member
		issueID        uuid.UUID
		expectedStatus int
	}{
		{"worker at the site", f.CreateMember(t, api.RoleWorker), issueID, http.StatusOK},
		{"executive", f.CreateMember(t, api.RoleExecutive), issueID, http.StatusOK},
		{"another site", f.withNewSite(t).manager, issueID, http.StatusForbidden},
		{"another organisation", f.WithNewOrganisation(t).CreateMember(t, api.RoleAdmin), issueID, http.StatusForbidden},
		{"unknown ID", f.manager, ids.New(), http.StatusNotFound},
	} {
		response, err := testCase.member.GetIssueWithResponse(t.Context(), testCase.issueID)

		require.NoError(t, err)
		require.Equal(t, testCase.expectedStatus, response.StatusCode(), testCase.name)
	}
}

func TestListByIDKeepsRequestedOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.reportIssue(t, api.SeverityLow), f.reportIssue(t, api.SeverityLow)

	listed, err := issues.ListByID(t.Context(), f.Queries, []uuid.UUID{second, ids.New(), first})

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{second, first}, database.MapRows(listed, getIssueID))
}
