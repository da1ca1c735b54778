package testserver

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/templates"
)

// BuildAnswerEdit returns a new edit without a note.
func BuildAnswerEdit(stepID uuid.UUID, value string, answeredAt time.Time) api.AnswerEdit {
	return api.AnswerEdit{ID: ids.New(), StepID: stepID, Value: value, AnsweredAt: answeredAt}
}

// BuildStepPhoto returns the record of a new camera photo.
func BuildStepPhoto(stepID uuid.UUID, takenAt time.Time) api.PhotoInput {
	photoID := ids.New()
	return api.PhotoInput{
		ID: photoID, StepID: &stepID, Source: api.PhotoSourceCamera, Width: 1600, Height: 1200,
		ByteSize: 300_000, Sha256: fmt.Sprintf("%x", sha256.Sum256(photoID[:])), TakenAt: takenAt,
	}
}

// BuildRunInput returns a new unscheduled run whose first steps are answered with values.
func BuildRunInput(version api.TemplateVersion, siteID uuid.UUID, now time.Time, values ...string) api.RunInput {
	input := api.RunInput{
		ID: ids.New(), SiteID: siteID, TemplateVersionID: version.ID, StartedAt: now,
		Answers: []api.AnswerEdit{}, Photos: []api.PhotoInput{},
	}
	steps := slices.Collect(templates.IterateSteps(version.Content))
	for index, value := range values {
		input.Answers = append(input.Answers, BuildAnswerEdit(steps[index].ID, value, now))
	}
	return input
}

// WithAssignment returns input as the run of an assignment.
func WithAssignment(input api.RunInput, assignmentID uuid.UUID) api.RunInput {
	input.ID, input.AssignmentID = assignmentID, &assignmentID
	return input
}

// WithSubmission returns input with a new submission.
func WithSubmission(input api.RunInput, completedAt time.Time) api.RunInput {
	input.Submission = &api.Submission{ID: ids.New(), CompletedAt: completedAt}
	return input
}

// BuildPushBatch returns items as sent by a phone whose clock shows deviceTime.
func BuildPushBatch(t testing.TB, deviceTime time.Time, items ...api.PushItem) api.PushBatch {
	t.Helper()
	batch := api.PushBatch{DeviceTime: deviceTime, Items: []json.RawMessage{}}
	for _, item := range items {
		itemJSON, err := json.Marshal(item)
		require.NoError(t, err)
		batch.Items = append(batch.Items, itemJSON)
	}
	return batch
}

// SendBatch pushes batch and returns the result of each item.
func (c *Client) SendBatch(t testing.TB, batch api.PushBatch) []api.PushItemResult {
	t.Helper()
	response, err := c.PushItemsWithResponse(t.Context(), batch)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return response.JSON200.Results
}

// SendItems pushes items from a phone whose clock is right, and returns the result of each.
func (c *Client) SendItems(t testing.TB, items ...api.PushItem) []api.PushItemResult {
	t.Helper()
	return c.SendBatch(t, BuildPushBatch(t, c.server.Clock.Now(), items...))
}

// PushRun pushes input and fails the test unless it is applied.
func (c *Client) PushRun(t testing.TB, input api.RunInput) {
	t.Helper()
	RequireApplied(t, c.SendItems(t, api.PushItem{Run: &input})...)
}

// SubmitRun pushes input with a submission at the current time, and returns the stored run.
func (c *Client) SubmitRun(t testing.TB, input api.RunInput) api.Run {
	t.Helper()
	c.PushRun(t, WithSubmission(input, c.server.Clock.Now()))
	return c.FetchRun(t, input.ID)
}

// FetchRun returns a run that the client can read.
func (c *Client) FetchRun(t testing.TB, runID uuid.UUID) api.Run {
	t.Helper()
	response, err := c.GetRunWithResponse(t.Context(), runID)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

// PullSince returns the collections that changed since cursor, or all of them for an empty cursor.
func (c *Client) PullSince(t testing.TB, cursor string) api.PullResult {
	t.Helper()
	response, err := c.PullWorkingSetWithResponse(t.Context(), &api.PullWorkingSetParams{Since: &cursor})
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

// RequireApplied fails the test unless every result is `applied`.
func RequireApplied(t testing.TB, results ...api.PushItemResult) {
	t.Helper()
	for _, result := range results {
		if result.Detail != nil {
			require.Fail(t, "item was rejected", *result.Detail)
		}
		require.Equal(t, api.PushItemResultStatusApplied, result.Status)
	}
}

// RequireRejected fails the test unless result is `rejected` with expectedCode.
func RequireRejected(t testing.TB, result api.PushItemResult, expectedCode string) {
	t.Helper()
	require.Equal(t, api.PushItemResultStatusRejected, result.Status)
	require.Equal(t, expectedCode, *result.Code, *result.Detail)
}
