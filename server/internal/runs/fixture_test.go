package runs_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// runFixture is one assignment, due an hour from the server's time, that two workers share.
type runFixture struct {
	*testserver.Server
	t             *testing.T
	worker, other *testserver.Member
	version       api.TemplateVersion
	steps         []api.Step
	runID         uuid.UUID
}

// newRunFixture starts a server. Without steps, the checklist has one required pass/fail step.
func newRunFixture(t *testing.T, steps ...api.Step) *runFixture {
	t.Helper()
	return addRunFixture(t, testserver.New(t), steps...)
}

// addRunFixture creates a fixture in a new organisation of server.
func addRunFixture(t *testing.T, server *testserver.Server, steps ...api.Step) *runFixture {
	t.Helper()
	if len(steps) == 0 {
		steps = buildPassFailSteps(1)
	}
	f := &runFixture{Server: server.WithNewOrganisation(t), t: t, steps: steps}
	f.worker, f.other = f.CreateMember(t, api.RoleWorker), f.CreateMember(t, api.RoleAuditor)
	f.version = f.CreateTemplateVersion(t, f.worker, testserver.BuildContent(steps...))
	f.runID = f.CreateAssignment(t, f.version, f.Site.ID, nil, f.Clock.Now().Add(time.Hour))
	return f
}

func buildPassFailSteps(weights ...int) []api.Step {
	return database.MapRows(weights, func(weight int) api.Step {
		step := testserver.BuildStep(api.StepTypePassfail)
		step.Weight = weight
		return step
	})
}

// buildConditionalSteps returns a yes/no step, and a pass/fail step that shows after "yes".
func buildConditionalSteps() []api.Step {
	parent, child := testserver.BuildStep(api.StepTypeYesno), testserver.BuildStep(api.StepTypePassfail)
	child.Condition = &api.Condition{StepID: parent.ID, Value: new("yes")}
	return []api.Step{parent, child}
}

// editAnswer advances the clock by a minute and returns an edit made at that time.
func (f *runFixture) editAnswer(stepIndex int, value string) api.AnswerEdit {
	f.Clock.AdvanceTime(time.Minute)
	return testserver.BuildAnswerEdit(f.steps[stepIndex].ID, value, f.Clock.Now())
}

func withNote(edit api.AnswerEdit, note string) api.AnswerEdit {
	edit.Note = note
	return edit
}

func (f *runFixture) buildPhotos(stepIndex, photoCount int) []api.PhotoInput {
	photos := make([]api.PhotoInput, photoCount)
	for index := range photos {
		photos[index] = testserver.BuildStepPhoto(f.steps[stepIndex].ID, f.Clock.Now())
	}
	return photos
}

func withPhotos(input api.RunInput, photos []api.PhotoInput) api.RunInput {
	input.Photos = photos
	return input
}

func (f *runFixture) buildInput(edits ...api.AnswerEdit) api.RunInput {
	input := testserver.BuildRunInput(f.version, f.Site.ID, f.version.PublishedAt)
	input.Answers = append(input.Answers, edits...)
	return testserver.WithAssignment(input, f.runID)
}

func (f *runFixture) buildSubmission(edits ...api.AnswerEdit) api.RunInput {
	return testserver.WithSubmission(f.buildInput(edits...), f.Clock.Now())
}

func (f *runFixture) requireRejected(member *testserver.Member, input api.RunInput, expectedCode string) {
	f.t.Helper()
	testserver.RequireRejected(f.t, member.SendItems(f.t, api.PushItem{Run: &input})[0], expectedCode)
}

func (f *runFixture) fetchRun() api.Run {
	f.t.Helper()
	return f.other.FetchRun(f.t, f.runID)
}

// listRunEntries returns the change log of the run, without its assignment's entries.
func (f *runFixture) listRunEntries() []database.AuditLog {
	f.t.Helper()
	entries, err := f.Queries.ListSubjectAuditEntries(f.t.Context(), f.runID)
	require.NoError(f.t, err)
	var runEntries []database.AuditLog
	for _, entry := range entries {
		if entry.Entity != "assignment" {
			runEntries = append(runEntries, entry)
		}
	}
	return runEntries
}

func (f *runFixture) listRunActions() []string {
	f.t.Helper()
	return database.MapRows(f.listRunEntries(), func(entry database.AuditLog) string {
		return entry.Entity + "." + entry.Action
	})
}

// listRowVersions returns the ID of the writing transaction of every row that a push can change.
func (f *runFixture) listRowVersions() []string {
	f.t.Helper()
	var versions []string
	for _, table := range []string{
		"runs", "answers", "photos", "reports", "assignments", "issues", "notifications", "audit_log",
	} {
		var version string
		query := "SELECT coalesce(string_agg(xmin::text, ' ' ORDER BY xmin::text), '') FROM " + table
		require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), query).Scan(&version))
		versions = append(versions, table+": "+version)
	}
	return versions
}
