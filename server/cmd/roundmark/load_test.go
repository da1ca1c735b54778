package main_test

import (
	"bytes"
	"context"
	"maps"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const (
	loadWorkerCount = 4
	loadInterval    = 10 * time.Millisecond
)

// load is workers who keep submitting runs with a photo, and what the server told them.
type load struct {
	cluster     *cluster
	stopWorkers func()

	mutex              sync.Mutex
	acknowledgedRunIDs []uuid.UUID
	acknowledgedPhotos map[uuid.UUID][]byte
	// failures holds each problem code, push result or HTTP status that was not a success.
	failures map[string]bool
}

// startLoad returns once the workers' writes are being acknowledged.
func startLoad(t *testing.T, c *cluster) *load {
	content := testserver.BuildContent(testserver.BuildStep(api.StepTypePassfail))
	version := c.CreateTemplateVersion(t, c.CreateMember(t, api.RoleManager), content)
	ctx, cancel := context.WithCancel(t.Context())
	var workers sync.WaitGroup
	l := &load{cluster: c, acknowledgedPhotos: map[uuid.UUID][]byte{}, failures: map[string]bool{}}
	l.stopWorkers = func() {
		cancel()
		workers.Wait()
	}
	t.Cleanup(l.stopWorkers)
	for range loadWorkerCount {
		worker := c.CreateMember(t, api.RoleWorker)
		workers.Go(func() {
			for ticks := time.Tick(loadInterval); ctx.Err() == nil; <-ticks {
				l.submitRunWithPhoto(t, worker, version)
			}
		})
	}
	l.waitForMoreUploads(t)
	return l
}

func (l *load) submitRunWithPhoto(t *testing.T, worker *testserver.Member, version api.TemplateVersion) {
	now, content := time.Now(), testserver.BuildFile(testserver.JPEGPrefix, 10_000)
	input := testserver.WithSubmission(testserver.BuildRunInput(version, l.cluster.Site.ID, now, "fail"), now)
	photo := testserver.BuildPhotoRecord(&input.Answers[0].StepID, content, now)
	input.Photos = []api.PhotoInput{photo}

	if failure := attemptPush(t, worker, input); failure != "" {
		l.runLocked(func() { l.failures[failure] = true })
		return
	}
	l.runLocked(func() { l.acknowledgedRunIDs = append(l.acknowledgedRunIDs, input.ID) })
	if failure := attemptUpload(t, worker, photo.ID, content); failure != "" {
		l.runLocked(func() { l.failures[failure] = true })
		return
	}
	l.runLocked(func() { l.acknowledgedPhotos[photo.ID] = content })
}

func attemptPush(t *testing.T, worker *testserver.Member, input api.RunInput) (failure string) {
	batch := testserver.BuildPushBatch(t, time.Now(), api.PushItem{Run: &input})
	response, err := worker.PushItemsWithResponse(t.Context(), batch)
	switch {
	case err != nil:
		return err.Error()
	case response.JSON200 == nil:
		return describeFailure(response.ApplicationProblemJSONDefault, response.Status())
	case response.JSON200.Results[0].Status != api.PushItemResultStatusApplied:
		return string(response.JSON200.Results[0].Status)
	default:
		return ""
	}
}

func attemptUpload(t *testing.T, worker *testserver.Member, photoID uuid.UUID, content []byte) (failure string) {
	contentType, body := testserver.EncodeUpload(t, photoID, api.MediaPurposePhoto, content)
	response, err := worker.UploadMediaWithBodyWithResponse(t.Context(), contentType, bytes.NewReader(body))
	switch {
	case err != nil:
		return err.Error()
	case response.JSON200 == nil:
		return describeFailure(response.ApplicationProblemJSONDefault, response.Status())
	default:
		return ""
	}
}

func describeFailure(problem *api.ProblemDetails, httpStatus string) string {
	if problem != nil {
		return problem.Code
	}
	return httpStatus
}

func (l *load) runLocked(work func()) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	work()
}

func (l *load) listFailures() (failures []string) {
	l.runLocked(func() { failures = slices.Sorted(maps.Keys(l.failures)) })
	return failures
}

func (l *load) waitForFailure(t *testing.T, failure string) {
	waitUntil(t, "a request fails with "+failure, func() bool { return slices.Contains(l.listFailures(), failure) })
}

func (l *load) waitForMoreRuns(t *testing.T) {
	l.waitForIncrease(t, func() int { return len(l.acknowledgedRunIDs) })
}

func (l *load) waitForMoreUploads(t *testing.T) {
	l.waitForIncrease(t, func() int { return len(l.acknowledgedPhotos) })
}

// waitForIncrease waits for more acknowledgements than the requests in progress can account for.
func (l *load) waitForIncrease(t *testing.T, getCount func() int) {
	var initialCount, count int
	l.runLocked(func() { initialCount = getCount() })
	waitUntil(t, "writes are acknowledged", func() bool {
		l.runLocked(func() { count = getCount() })
		return count >= initialCount+3*loadWorkerCount
	})
}

// requireNothingLost stops the load, reads back each acknowledged write and verifies the audit log.
func (l *load) requireNothingLost(t *testing.T) {
	l.stopWorkers()
	admin := l.cluster.CreateMember(t, api.RoleAdmin)
	for _, runID := range l.acknowledgedRunIDs {
		require.Equal(t, "fail", admin.FetchRun(t, runID).Answers[0].Value)
		require.Contains(t, l.cluster.ListAuditActions(t, runID), "run.completed")
	}
	for photoID, expectedContent := range l.acknowledgedPhotos {
		require.Equal(t, expectedContent, fetchPhoto(t, admin.Client, photoID))
	}
	output, err := buildCommand(t, l.cluster.environment, "verify-log").CombinedOutput()
	require.NoError(t, err, string(output))
}

func fetchPhoto(t *testing.T, client *testserver.Client, photoID uuid.UUID) []byte {
	response, err := client.GetMediaWithResponse(t.Context(), photoID)
	require.NoError(t, err)
	return response.Body
}
