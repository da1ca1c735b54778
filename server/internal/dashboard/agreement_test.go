package dashboard_test

import (
	"cmp"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// drillDownPageSize is small so that most lists span several pages.
const drillDownPageSize = 7

func TestDashboardAndDrillDownsAgreeWithIndependentCalculation(t *testing.T) {
	t.Parallel()
	organisation := createRandomOrganisation(t, 20270111)
	twoSiteIDs := []uuid.UUID{organisation.sites[0].id, organisation.sites[3].id}

	for name, params := range map[string]api.GetDashboardParams{
		"last 14 days":          {From: getDate(-13), To: getDate(0)},
		"past range, two sites": {From: getDate(-24), To: getDate(-6), Sites: twoSiteIDs},
		"weekly, into future":   {From: getDate(-60), To: getDate(5)},
		"monthly":               {From: getDate(-364), To: getDate(0)},
	} {
		t.Run(name, func(t *testing.T) {
			check := agreementCheck{
				randomOrganisation: organisation,
				params:             params,
				expected:           organisation.calculateMetrics(params.From, params.To, params.Sites),
				metrics:            fetchMetrics(t, organisation.admin, params),
			}
			t.Run("figures", check.compareFigures)
			t.Run("assignments", check.compareAssignments)
			t.Run("runs", check.compareRuns)
			t.Run("non-conformities", check.compareNonConformities)
			t.Run("most-failed steps", check.compareFailedSteps)
			t.Run("overdue sites", check.compareOverdueSites)
		})
	}
}

type agreementCheck struct {
	*randomOrganisation
	params   api.GetDashboardParams
	expected *expectedMetrics
	metrics  api.DashboardMetrics
}

func (c agreementCheck) compareFigures(t *testing.T) {
	require.Equal(t, c.expected.toFigures(), c.metrics.Current)
	require.NotEmpty(t, c.metrics.Trend)
	for _, period := range append(c.metrics.Trend, c.metrics.Previous) {
		require.Equal(t, c.calculateMetrics(period.From, period.To, c.params.Sites).toFigures(), period)
	}
}

func (c agreementCheck) compareAssignments(t *testing.T) {
	require.Len(t, c.expected.assignments, 5, "the seed must give every filter a record")
	for filter, expectedIDs := range c.expected.assignments {
		require.ElementsMatch(t, expectedIDs, c.listAssignmentIDs(t, filter, c.params.Sites), filter)
	}
}

func (c agreementCheck) compareRuns(t *testing.T) {
	require.Len(t, c.expected.runs, 3, "the seed must give every filter a record")
	for filter, expectedIDs := range c.expected.runs {
		runs := collectPages(func(cursor *string) ([]api.WorkRecord, *string) {
			response, err := c.admin.ListDashboardRunsWithResponse(t.Context(), &api.ListDashboardRunsParams{
				From: c.params.From, To: c.params.To, Sites: c.params.Sites,
				Filter: filter, Cursor: cursor, Limit: new(drillDownPageSize),
			})
			require.NoError(t, err)
			return response.JSON200.Items, response.JSON200.NextCursor
		})
		require.ElementsMatch(t, expectedIDs, database.MapRows(runs, getWorkID), filter)
	}
}

func (c agreementCheck) compareNonConformities(t *testing.T) {
	require.NotEmpty(t, c.expected.openIssuesByAge)
	require.Len(t, c.metrics.OpenNonConformities, 4)
	var allRunIDs []uuid.UUID
	for _, bucket := range c.metrics.OpenNonConformities {
		expectedRunIDs := c.expected.openIssuesByAge[bucket.Age]
		require.Len(t, expectedRunIDs, bucket.Count, bucket.Age)
		require.ElementsMatch(t, expectedRunIDs, c.listIssueRunIDs(t, &bucket.Age), bucket.Age)
		allRunIDs = append(allRunIDs, expectedRunIDs...)
	}
	require.ElementsMatch(t, allRunIDs, c.listIssueRunIDs(t, nil))
}

func (c agreementCheck) compareFailedSteps(t *testing.T) {
	var expectedCounts []int
	for _, runIDs := range c.expected.failuresByStep {
		expectedCounts = append(expectedCounts, len(runIDs))
	}
	slices.Sort(expectedCounts)
	slices.Reverse(expectedCounts)
	require.Len(t, c.metrics.MostFailedSteps, 5)
	for index, step := range c.metrics.MostFailedSteps {
		expectedRunIDs := c.expected.failuresByStep[stepKey{step.TemplateID, step.StepID}]
		require.Equal(t, expectedCounts[index], step.FailureCount)
		require.Len(t, expectedRunIDs, step.FailureCount)
		require.ElementsMatch(t, expectedRunIDs, c.listFailureRunIDs(t, step))
	}
}

func (c agreementCheck) compareOverdueSites(t *testing.T) {
	var expectedSites []api.OverdueSite
	for site, expectedIDs := range c.expected.overdueBySite {
		require.ElementsMatch(t, expectedIDs, c.listAssignmentIDs(t, "overdue", []uuid.UUID{site.id}))
		expectedSites = append(expectedSites,
			api.OverdueSite{SiteID: site.id, SiteName: site.name, OverdueCount: len(expectedIDs)})
	}
	slices.SortFunc(expectedSites, func(first, second api.OverdueSite) int {
		return cmp.Or(second.OverdueCount-first.OverdueCount, cmp.Compare(first.SiteName, second.SiteName))
	})
	require.Equal(t, expectedSites, collectPages(func(cursor *string) ([]api.OverdueSite, *string) {
		params := c.params
		params.Cursor, params.Limit = cursor, new(1)
		response, err := c.admin.GetDashboardWithResponse(t.Context(), &params)
		require.NoError(t, err)
		return response.JSON200.Items, response.JSON200.NextCursor
	}))
}

func (c agreementCheck) listAssignmentIDs(
	t *testing.T, filter api.DashboardAssignmentFilter, siteIDs []uuid.UUID,
) []uuid.UUID {
	return database.MapRows(collectPages(func(cursor *string) ([]api.WorkRecord, *string) {
		response, err := c.admin.ListDashboardAssignmentsWithResponse(t.Context(), &api.ListDashboardAssignmentsParams{
			From: c.params.From, To: c.params.To, Sites: siteIDs,
			Filter: filter, Cursor: cursor, Limit: new(drillDownPageSize),
		})
		require.NoError(t, err)
		return response.JSON200.Items, response.JSON200.NextCursor
	}), getWorkID)
}

func (c agreementCheck) listIssueRunIDs(t *testing.T, age *api.AgeBucket) []uuid.UUID {
	issues := collectPages(func(cursor *string) ([]api.Issue, *string) {
		response, err := c.admin.ListDashboardNonConformitiesWithResponse(t.Context(),
			&api.ListDashboardNonConformitiesParams{
				From: c.params.From, To: c.params.To, Sites: c.params.Sites,
				Age: age, Cursor: cursor, Limit: new(drillDownPageSize),
			})
		require.NoError(t, err)
		return response.JSON200.Items, response.JSON200.NextCursor
	})
	return database.MapRows(issues, func(issue api.Issue) uuid.UUID { return issue.Source.RunID })
}

func (c agreementCheck) listFailureRunIDs(t *testing.T, step api.FailedStep) []uuid.UUID {
	failures := collectPages(func(cursor *string) ([]api.StepFailure, *string) {
		response, err := c.admin.ListDashboardFailuresWithResponse(t.Context(), &api.ListDashboardFailuresParams{
			From: c.params.From, To: c.params.To, Sites: c.params.Sites,
			TemplateID: step.TemplateID, StepID: step.StepID, Cursor: cursor, Limit: new(drillDownPageSize),
		})
		require.NoError(t, err)
		return response.JSON200.Items, response.JSON200.NextCursor
	})
	return database.MapRows(failures, func(failure api.StepFailure) uuid.UUID { return failure.Run.ID })
}

func collectPages[Item any](fetchPage func(cursor *string) ([]Item, *string)) []Item {
	items, cursor := fetchPage(nil)
	for cursor != nil {
		var page []Item
		page, cursor = fetchPage(cursor)
		items = append(items, page...)
	}
	return items
}

func getWorkID(record api.WorkRecord) uuid.UUID {
	return record.ID
}

// getDate returns the date that is dayOffset days after the test clock's start.
func getDate(dayOffset int) types.Date {
	return types.Date{Time: testserver.StartTime.Truncate(24*time.Hour).AddDate(0, 0, dayOffset)}
}
