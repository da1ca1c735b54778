package issues_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func countByIssueID(page api.IssueGroupPage) map[uuid.UUID]int {
	counts := map[uuid.UUID]int{}
	for _, group := range page.Items {
		counts[group.Issue.ID] = group.IssueCount
	}
	return counts
}

// resolveRepeats returns the problem, or nil if the request succeeds.
func resolveRepeats(
	t *testing.T, member *testserver.Member, issueID uuid.UUID, repeatIDs ...uuid.UUID,
) *api.ProblemDetails {
	t.Helper()
	response, err := member.ResolveIssueRepeatsWithResponse(t.Context(), issueID,
		api.RepeatResolutionInput{Comment: "Seal replaced", RepeatIds: append([]uuid.UUID{}, repeatIDs...)})
	require.NoError(t, err)
	return response.ApplicationProblemJSONDefault
}

func TestListGroupsUnresolvedRepeatsOfOneStepAtOneSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	version := f.publishPassFailStep(t)
	started, newest, resolved := f.submitFailure(t, version), f.submitFailure(t, version), f.submitFailure(t, version)
	otherSite, otherStep := f.withNewSite(t).submitFailure(t, version), f.submitFailure(t, f.publishPassFailStep(t))
	f.setStatus(t, started, api.IssueStatusInProgress)
	f.setStatus(t, resolved, api.IssueStatusResolved)

	page := listIssues(t, f.CreateMember(t, api.RoleAdmin), api.ListIssuesParams{})

	require.Equal(t, map[uuid.UUID]int{newest: 2, resolved: 1, otherSite: 1, otherStep: 1}, countByIssueID(page))
}

func TestFilterFindsOlderRepeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	version := f.publishPassFailStep(t)
	older := f.submitFailure(t, version)
	f.submitFailure(t, version)
	f.updateIssue(t, older, api.IssueUpdate{Severity: new(api.SeverityCritical)})

	page := listIssues(t, f.manager, api.ListIssuesParams{Severities: []api.Severity{api.SeverityCritical}})

	require.Equal(t, map[uuid.UUID]int{older: 1}, countByIssueID(page))
}

func TestDetailListsOtherUnresolvedRepeats(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	version := f.publishPassFailStep(t)
	f.setStatus(t, f.submitFailure(t, version), api.IssueStatusResolved)
	f.withNewSite(t).submitFailure(t, version)
	older, newer := f.submitFailure(t, version), f.submitFailure(t, version)

	repeats := f.getDetail(t, newer).Repeats

	require.Len(t, repeats, 1)
	require.Equal(t, older, repeats[0].ID)
}

func TestManagerResolvesGroupWithOneComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	version := f.publishPassFailStep(t)
	older, newer := f.submitFailure(t, version), f.submitFailure(t, version)

	require.Nil(t, resolveRepeats(t, f.manager, newer, older))

	for _, issueID := range []uuid.UUID{older, newer} {
		detail := f.getDetail(t, issueID)
		require.Equal(t, api.IssueStatusResolved, detail.Issue.Status)
		require.Equal(t, []api.IssueStatus{"in_progress", "resolved"}, listStatusHistory(detail))
		require.Equal(t, "Seal replaced", detail.Comments[0].Text)
	}
}

func TestResolvingGroupLeavesUnlistedRepeatOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	version := f.publishPassFailStep(t)
	listed, unlisted := f.submitFailure(t, version), f.submitFailure(t, version)

	require.Nil(t, resolveRepeats(t, f.manager, listed))

	require.Equal(t, api.IssueStatusOpen, f.getDetail(t, unlisted).Issue.Status)
}

func TestRetriedGroupResolutionAddsNoComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID := f.submitFailure(t, f.publishPassFailStep(t))
	require.Nil(t, resolveRepeats(t, f.manager, issueID))

	require.Nil(t, resolveRepeats(t, f.manager, issueID))

	require.Len(t, f.getDetail(t, issueID).Comments, 1)
}

func TestResolvingGroupRejectsIssueOfAnotherSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	version := f.publishPassFailStep(t)

	problem := resolveRepeats(t, f.manager, f.submitFailure(t, version), f.withNewSite(t).submitFailure(t, version))

	testserver.RequireProblem(t, problem, http.StatusBadRequest, "issue_not_repeat")
	require.Equal(t, 2, f.CountRows(t, "issues WHERE status = 'open'"))
}

func TestResolvingGroupNeedsManagerOfItsSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issueID, otherSiteManager := f.submitFailure(t, f.publishPassFailStep(t)), f.withNewSite(t).manager

	testserver.RequireProblem(t, resolveRepeats(t, f.worker, issueID), http.StatusForbidden, "role_forbidden")
	testserver.RequireProblem(t, resolveRepeats(t, otherSiteManager, issueID), http.StatusForbidden, "site_forbidden")

	require.Equal(t, api.IssueStatusOpen, f.getDetail(t, issueID).Issue.Status)
}
