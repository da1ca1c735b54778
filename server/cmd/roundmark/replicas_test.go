package main_test

import (
	"bytes"
	"io"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/mail"
)

func TestMainFlowAlternatesBetweenTwoReplicas(t *testing.T) {
	c := startCluster(t, 2)
	admin := c.CreateMember(t, api.RoleAdmin)
	session := c.joinByInvite(t, admin, "ana@example.com")
	worker, version := c.NewClient(t, session), publishChecklist(t, admin)
	schedule := c.buildDailySchedule(version, session.Profile)
	schedule.WindowBeforeMinutes = new(7 * 24 * 60) // Opens the first assignment now.
	admin.CreateTestSchedule(t, schedule)

	assignment := (*worker.PullSince(t, "").Assignments)[0]
	input := testserver.WithAssignment(testserver.BuildRunInput(version, c.Site.ID, c.Clock.Now(), "fail"), assignment.ID)
	// More than 5 MB, so that S3 receives it in parts.
	content := testserver.BuildFile(testserver.JPEGPrefix, 6<<20)
	photo := testserver.BuildPhotoRecord(&input.Answers[0].StepID, content, c.Clock.Now())
	input.Photos = []api.PhotoInput{photo}
	worker.SubmitRun(t, input)
	worker.UploadPhoto(t, photo.ID, content)

	for range c.listReplicas() {
		require.True(t, bytes.Equal(content, fetchPhoto(t, admin.Client, photo.ID)), "photo differs")
	}
	output, err := buildCommand(t, c.environment, "verify-log").CombinedOutput()
	require.NoError(t, err, string(output))
	require.Contains(t, string(output), "runs: 1, issues: 1, photo files: 1")
	for _, replica := range c.listReplicas() {
		require.Contains(t, replica.readLog(t), "GET /media/{id}")
		require.NotContains(t, replica.readLog(t), `"level":"ERROR"`)
	}
}

func TestTwoReplicasDoEachJobsWorkOnce(t *testing.T) {
	const emailCount = 10
	c := startCluster(t, 1)
	admin, worker := c.CreateMember(t, api.RoleAdmin), c.CreateMember(t, api.RoleWorker)
	version := publishChecklist(t, admin)
	admin.CreateTestSchedule(t, c.buildDailySchedule(version, worker.Session.Profile))
	expectedAssignmentCount := c.CountRows(t, "assignments") + 2
	require.NoError(t, c.listReplicas()[0].stopProcess(t, syscall.SIGTERM))
	c.ExecuteSQL(t, "DELETE FROM assignments; DELETE FROM notifications")
	c.CreateAssignment(t, version, c.Site.ID, &worker.ID, time.Now().Add(-time.Minute))
	c.CreateAssignment(t, version, c.Site.ID, &worker.ID, time.Now().Add(10*time.Minute))
	email := mail.QueuedMessage{Message: mail.Message{To: "ana@example.com"}, ExpiresAt: time.Now().Add(time.Hour)}
	emails := slices.Repeat([]mail.QueuedMessage{email}, emailCount)
	require.NoError(t, mail.EnqueueMessages(t.Context(), c.Queries, c.Organisation.ID, c.Clock.Now(), emails))

	c.startReplicas(t, 2)
	waitUntil(t, "jobs have run", func() bool {
		return c.CountRows(t, "assignments") >= expectedAssignmentCount &&
			c.CountRows(t, "notifications") >= 2 && c.CountRows(t, "queued_emails") == 0
	})
	for _, replica := range c.listReplicas() {
		require.NoError(t, replica.stopProcess(t, syscall.SIGTERM))
		require.NotContains(t, replica.readLog(t), "job failed")
	}

	require.Equal(t, expectedAssignmentCount, c.CountRows(t, "assignments"))
	require.Equal(t, 1, c.CountRows(t, "notifications WHERE kind = 'assignment_due'"))
	require.Equal(t, 1, c.CountRows(t, "notifications WHERE kind = 'assignment_overdue'"))
	require.Len(t, c.mailServer.mailbox.ListMessages(), emailCount)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	c := startCluster(t, 1)
	replica := c.listReplicas()[0]
	fetchText(t, replica.apiAddress, "/runs/"+ids.New().String())

	metrics := fetchText(t, replica.metricsAddress, "/metrics")

	require.Contains(t, metrics, `roundmark_http_request_duration_seconds_count{route="GET /runs/{id}",status="401"} 1`)
	require.Contains(t, metrics, "roundmark_database_connections_in_use")
	require.Contains(t, fetchText(t, replica.apiAddress, "/metrics"), "route_not_found")
}

// joinByInvite signs in with the emailed code and accepts an invite.
func (c *cluster) joinByInvite(t *testing.T, admin *testserver.Member, email string) *api.Session {
	inviteID, signedOut := inviteWorker(t, admin.Client, email, c.Site.ID), c.NewClient(t, nil)
	_, err := signedOut.RequestSignInCodeWithResponse(t.Context(), api.SignInCodeInput{Email: email})
	require.NoError(t, err)
	code := regexp.MustCompile(`\d{6}`).FindString(strings.Join(c.mailServer.listSubjects(email), " "))
	signIn, err := signedOut.VerifySignInCodeWithResponse(t.Context(), api.VerifyCodeInput{Email: email, Code: code})
	require.NoError(t, err)

	input := api.AcceptInviteInput{InviteID: &inviteID}
	response, err := c.NewClient(t, signIn.JSON200).AcceptInviteWithResponse(t.Context(), input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return response.JSON200
}

// buildDailySchedule starts in two days, so that no reminder for it becomes due during a test.
func (c *cluster) buildDailySchedule(version api.TemplateVersion, assignee *api.Profile) api.ScheduleInput {
	input := testserver.BuildScheduleInput(version.TemplateID, c.Site.ID, assignee.MemberID)
	input.StartDate.Time = c.Clock.Now().AddDate(0, 0, 2)
	return input
}

func publishChecklist(t *testing.T, admin *testserver.Member) api.TemplateVersion {
	content := testserver.BuildContent(testserver.BuildStep(api.StepTypePassfail))
	input := api.TemplateInput{ID: ids.New(), Content: content}
	_, err := admin.CreateTemplateWithResponse(t.Context(), input)
	require.NoError(t, err)
	response, err := admin.PublishTemplateWithResponse(t.Context(), input.ID, api.TemplatePublishInput{Revision: 1})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200.Published
}

func fetchText(t *testing.T, address, path string) string {
	response, err := http.Get("http://" + address + path)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}
