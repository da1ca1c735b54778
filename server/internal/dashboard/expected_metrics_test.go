package dashboard_test

import (
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

type stepKey struct{ templateID, stepID uuid.UUID }

// expectedMetrics holds the IDs of the work that each metric must count.
type expectedMetrics struct {
	from, to       types.Date
	assignments    map[api.DashboardAssignmentFilter][]uuid.UUID
	runs           map[api.DashboardRunFilter][]uuid.UUID
	overdueBySite  map[modelSite][]uuid.UUID
	failuresByStep map[stepKey][]uuid.UUID
	// openIssuesByAge holds the source run's ID once for each issue.
	openIssuesByAge map[api.AgeBucket][]uuid.UUID
	scoreTenthsSum  int
}

func (o *randomOrganisation) calculateMetrics(from, to types.Date, siteIDs []uuid.UUID) *expectedMetrics {
	expected := &expectedMetrics{
		from: from, to: to,
		assignments:     map[api.DashboardAssignmentFilter][]uuid.UUID{},
		runs:            map[api.DashboardRunFilter][]uuid.UUID{},
		overdueBySite:   map[modelSite][]uuid.UUID{},
		failuresByStep:  map[stepKey][]uuid.UUID{},
		openIssuesByAge: map[api.AgeBucket][]uuid.UUID{},
	}
	for _, work := range o.work {
		if len(siteIDs) > 0 && !slices.Contains(siteIDs, work.site.id) {
			continue
		}
		expected.addOpenIssues(work)
		date := work.site.formatLocalDate(work.dueAt)
		if work.dueAt.IsZero() {
			date = work.site.formatLocalDate(work.startedAt)
		}
		if date >= from.String() && date <= to.String() {
			expected.addAssignment(work)
			expected.addCompletedRun(work)
		}
	}
	return expected
}

func appendID[Key comparable](idsByKey map[Key][]uuid.UUID, id uuid.UUID, keys ...Key) {
	for _, key := range keys {
		idsByKey[key] = append(idsByKey[key], id)
	}
}

func (e *expectedMetrics) addAssignment(work modelWork) {
	switch {
	case work.dueAt.IsZero():
	case work.completedAt.After(work.dueAt):
		appendID(e.assignments, work.id, "due", "completed", "late")
	case !work.completedAt.IsZero():
		appendID(e.assignments, work.id, "due", "completed", "on_time")
	case !work.cancelled && work.dueAt.Before(testserver.StartTime):
		appendID(e.assignments, work.id, "due", "overdue")
		appendID(e.overdueBySite, work.id, work.site)
	}
}

func (e *expectedMetrics) addCompletedRun(work modelWork) {
	if work.completedAt.IsZero() {
		return
	}
	for _, stepID := range work.failedStepIDs {
		appendID(e.failuresByStep, work.id, stepKey{work.version.TemplateID, stepID})
	}
	scoreTenths, isScored := work.calculateScoreTenths()
	if isScored && work.version.Content.Category != api.CategorySop {
		appendID(e.runs, work.id, "scored")
		e.scoreTenthsSum += scoreTenths
	}
	switch {
	case work.version.Content.PassMarkTenths == nil:
	case isScored && scoreTenths < passMarkTenths:
		appendID(e.runs, work.id, "failed")
	default:
		appendID(e.runs, work.id, "passed")
	}
}

func (e *expectedMetrics) addOpenIssues(work modelWork) {
	raisedDate := work.site.formatLocalDate(work.startedAt)
	isOpen := work.issueStatus == api.IssueStatusOpen || work.issueStatus == api.IssueStatusInProgress
	if !isOpen || raisedDate > e.to.String() {
		return
	}
	isWithinDays := func(dayCount int) bool {
		return raisedDate >= testserver.StartTime.In(work.site.location).AddDate(0, 0, -dayCount).Format(time.DateOnly)
	}
	age := api.AgeBucketDaysOver30
	switch {
	case isWithinDays(2):
		age = api.AgeBucketDays0To2
	case isWithinDays(7):
		age = api.AgeBucketDays3To7
	case isWithinDays(30):
		age = api.AgeBucketDays8To30
	}
	for range work.failedStepIDs {
		appendID(e.openIssuesByAge, work.id, age)
	}
}

func (e *expectedMetrics) toFigures() api.PeriodFigures {
	dueCount, completedCount := len(e.assignments["due"]), len(e.assignments["completed"])
	return api.PeriodFigures{
		From: e.from, To: e.to,
		DueCount:             dueCount,
		CompletedCount:       completedCount,
		OnTimeCount:          len(e.assignments["on_time"]),
		LateCount:            len(e.assignments["late"]),
		OverdueCount:         len(e.assignments["overdue"]),
		CompletionRateTenths: roundQuotient(1000*completedCount, dueCount),
		OnTimeRateTenths:     roundQuotient(1000*len(e.assignments["on_time"]), completedCount),
		ScoredCount:          len(e.runs["scored"]),
		AverageScoreTenths:   roundQuotient(e.scoreTenthsSum, len(e.runs["scored"])),
		PassedCount:          len(e.runs["passed"]),
		FailedCount:          len(e.runs["failed"]),
	}
}

func roundQuotient(dividend, divisor int) *int {
	if divisor == 0 {
		return nil
	}
	return new(int(math.Round(float64(dividend) / float64(divisor))))
}
