package dashboard_test

import (
	"math"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const (
	workItemCount   = 320
	historyDayCount = 45
	stepCount       = 3
	passMarkTenths  = 600
)

var timeZones = []string{"Pacific/Kiritimati", "Asia/Kolkata", "America/New_York", "Pacific/Honolulu"}

type modelSite struct {
	id       uuid.UUID
	name     string
	location *time.Location
}

// formatLocalDate returns the date in a form that sorts as text.
func (s modelSite) formatLocalDate(instant time.Time) string {
	return instant.In(s.location).Format(time.DateOnly)
}

// modelWork is an assignment, a run or both. A time that does not apply is zero.
type modelWork struct {
	id                            uuid.UUID
	site                          modelSite
	version                       api.TemplateVersion
	dueAt, startedAt, completedAt time.Time
	cancelled                     bool
	values                        []string
	failedStepIDs                 []uuid.UUID
	issueStatus                   api.IssueStatus
}

func (w modelWork) calculateScoreTenths() (scoreTenths int, isScored bool) {
	passCount := 0
	for _, value := range w.values {
		if value == "pass" {
			passCount++
		}
	}
	scoredCount := passCount + len(w.failedStepIDs)
	if scoredCount == 0 {
		return 0, false
	}
	return int(math.Round(1000 * float64(passCount) / float64(scoredCount))), true
}

// randomOrganisation holds what the test did, independently of what the server stored.
type randomOrganisation struct {
	server *testserver.Server
	admin  *testserver.Member
	random *rand.Rand
	sites  []modelSite
	work   []modelWork
}

func pickElement[Element any](random *rand.Rand, elements ...Element) Element {
	return elements[random.IntN(len(elements))]
}

func createRandomOrganisation(t *testing.T, seed uint64) *randomOrganisation {
	server := testserver.New(t)
	o := &randomOrganisation{
		server: server, admin: server.CreateMember(t, api.RoleAdmin), random: rand.New(rand.NewPCG(seed, seed)),
	}
	for _, timeZone := range timeZones {
		location, err := time.LoadLocation(timeZone)
		require.NoError(t, err)
		o.sites = append(o.sites, modelSite{server.CreateSite(t, timeZone, timeZone).ID, timeZone, location})
	}
	versions := o.createVersions(t)
	for range workItemCount {
		work := o.generateWork(pickElement(o.random, o.sites...), pickElement(o.random, versions...))
		o.work = append(o.work, o.storeWork(t, work))
	}
	server.Clock.SetTime(testserver.StartTime)
	return o
}

// createVersions returns a template of each category with a pass mark, and one without.
func (o *randomOrganisation) createVersions(t *testing.T) []api.TemplateVersion {
	var versions []api.TemplateVersion
	for _, category := range []api.Category{api.CategorySop, api.CategoryAudit, api.CategorySafety} {
		for _, passMark := range []*int{nil, new(passMarkTenths)} {
			var steps []api.Step
			for range stepCount {
				steps = append(steps, testserver.BuildStep(api.StepTypePassfail))
			}
			content := testserver.BuildContent(steps...)
			content.Category, content.PassMarkTenths = category, passMark
			versions = append(versions, o.server.CreateTemplateVersion(t, o.admin, content))
		}
	}
	return versions
}

// generateWork uses whole hours, so that some runs complete exactly at their due time.
func (o *randomOrganisation) generateWork(site modelSite, version api.TemplateVersion) modelWork {
	work := modelWork{site: site, version: version}
	instant := testserver.StartTime.Add(time.Duration(48-o.random.IntN(historyDayCount*24)) * time.Hour)
	if o.random.IntN(5) > 0 {
		work.dueAt, work.cancelled = instant, o.random.IntN(8) == 0
	}
	finishedAt := instant.Add(time.Duration(pickElement(o.random, -20, -1, 0, 1, 30)) * time.Hour)
	if o.random.IntN(4) == 0 || finishedAt.After(testserver.StartTime) {
		return work
	}

	work.startedAt = finishedAt
	if o.random.IntN(8) > 0 {
		work.completedAt = finishedAt
	}
	for _, step := range version.Content.Sections[0].Steps {
		value := pickElement(o.random, "pass", "fail", "")
		work.values = append(work.values, value)
		if value == "fail" {
			work.failedStepIDs = append(work.failedStepIDs, step.ID)
		}
	}
	work.issueStatus = pickElement(o.random,
		api.IssueStatusOpen, api.IssueStatusInProgress, api.IssueStatusResolved, api.IssueStatusVerified)
	return work
}

// storeWork returns work with the ID under which the server holds it.
func (o *randomOrganisation) storeWork(t *testing.T, work modelWork) modelWork {
	input := buildRunInput(work.version, work.site.id, work.startedAt, work.values...)
	if !work.dueAt.IsZero() {
		assignmentID := o.server.CreateAssignment(t, work.version, work.site.id, &o.admin.ID, work.dueAt)
		input = testserver.WithAssignment(input, assignmentID)
	}
	work.id = input.ID
	if work.cancelled {
		o.server.ExecuteSQL(t,
			"UPDATE assignments SET cancelled_at = due_at, cancel_cause = 'manual' WHERE id = $1", work.id)
	}
	if work.startedAt.IsZero() {
		return work
	}
	if !work.completedAt.IsZero() {
		input = testserver.WithSubmission(input, work.completedAt)
	}
	o.server.Clock.SetTime(work.startedAt)
	o.admin.PushRun(t, input)
	o.server.ExecuteSQL(t, "UPDATE issues SET status = $2 WHERE source_run_id = $1", work.id, work.issueStatus)
	return work
}

// buildRunInput answers N.A. for an empty value, and gives each answer the note that a failure needs.
func buildRunInput(version api.TemplateVersion, siteID uuid.UUID, startedAt time.Time, values ...string) api.RunInput {
	input := testserver.BuildRunInput(version, siteID, startedAt, values...)
	for index, value := range values {
		input.Answers[index].Na, input.Answers[index].Note = value == "", "Seal torn"
	}
	return input
}
