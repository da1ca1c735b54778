package fakeapi_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/fake"
	"roundmark/server/dev/fakeapi"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

var (
	now   = testserver.StartTime
	dueAt = now.Add(time.Hour)
)

// scenario is an organisation with one shared assignment of a safety checklist with one pass/fail step.
type scenario struct {
	worker, manager *testserver.Client
	workerSession   api.Session
	siteID, runID   uuid.UUID
	version         api.TemplateVersion
}

// buildRun returns the assignment's run, answered with value at the given age.
func (s scenario) buildRun(value string, age time.Duration) api.RunInput {
	return testserver.WithAssignment(testserver.BuildRunInput(s.version, s.siteID, now.Add(-age), value), s.runID)
}

func (s scenario) buildIssue(createdAt time.Time) api.IssueInput {
	return api.IssueInput{
		ID: ids.New(), SiteID: s.siteID, Title: "Wet floor", Severity: api.SeverityLow,
		CreatedAt: createdAt, Photos: api.IssuePhotos{},
	}
}

func buildStatusChange(issueID uuid.UUID, status api.IssueStatus, age time.Duration) *api.StatusChangeInput {
	return &api.StatusChangeInput{
		ID: ids.New(), IssueID: issueID, Status: status, Comment: "Checked",
		CreatedAt: now.Add(-age), Photos: api.IssuePhotos{},
	}
}

func buildContent() api.TemplateContent {
	content := testserver.BuildContent(testserver.BuildStep(api.StepTypePassfail))
	content.Category = api.CategorySafety
	return content
}

// backend is a running implementation of the API.
type backend interface {
	createScenario(t *testing.T) scenario
}

type realBackend struct{ *testserver.Server }

func (b realBackend) createScenario(t *testing.T) scenario {
	t.Helper()
	server := b.WithNewOrganisation(t)
	worker, manager := server.CreateMember(t, api.RoleWorker), server.CreateMember(t, api.RoleManager)
	version := server.CreateTemplateVersion(t, manager, buildContent())
	return scenario{
		worker: worker.Client, manager: manager.Client, workerSession: worker.Session, siteID: server.Site.ID,
		version: version, runID: server.CreateAssignment(t, version, server.Site.ID, nil, dueAt),
	}
}

type fakeBackend struct{ url string }

func startFakeBackend(t *testing.T) fakeBackend {
	t.Helper()
	server := fakeapi.StartServer(fake.NewFrozenClock(now))
	t.Cleanup(server.Close)
	return fakeBackend{url: server.URL}
}

func (b fakeBackend) createScenario(t *testing.T) scenario {
	t.Helper()
	var organisation fakeapi.Organisation
	var version api.TemplateVersion
	var assignment api.Assignment
	roles := []api.Role{api.RoleWorker, api.RoleManager}
	b.postControl(t, "organisations", fakeapi.OrganisationInput{Roles: roles}, &organisation)
	siteID, sessions := organisation.Site.ID, organisation.Sessions
	b.postControl(t, "template-versions", fakeapi.TemplateVersionInput{SiteID: siteID, Content: buildContent()}, &version)
	b.postControl(t, "assignments", fakeapi.AssignmentInput{TemplateVersionID: version.ID, DueAt: dueAt}, &assignment)
	return scenario{
		worker: b.newClient(t, sessions[0]), manager: b.newClient(t, sessions[1]), workerSession: sessions[0],
		siteID: siteID, version: version, runID: assignment.ID,
	}
}

// newClient returns a client that checks each response against openapi.yaml.
func (b fakeBackend) newClient(t *testing.T, session api.Session) *testserver.Client {
	t.Helper()
	return (&testserver.Server{URL: b.url, Clock: fake.NewFrozenClock(now)}).NewClient(t, &session)
}

// postControl decodes the response into output, unless output is nil.
func (b fakeBackend) postControl(t *testing.T, route string, input, output any) {
	t.Helper()
	body, err := json.Marshal(input)
	require.NoError(t, err)
	response, err := http.Post(b.url+"/control/"+route, "application/json", bytes.NewReader(body))
	require.NoError(t, err)
	defer response.Body.Close()
	require.Less(t, response.StatusCode, http.StatusMultipleChoices)
	if output != nil {
		require.NoError(t, json.NewDecoder(response.Body).Decode(output))
	}
}
