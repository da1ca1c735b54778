package testserver

import (
	"bytes"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"mime/multipart"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/internal/api"
)

// JPEGPrefix starts a file that the server takes for a JPEG image.
const JPEGPrefix = "\xff\xd8\xff\xe0\x00\x10JFIF\x00"

// BuildFile returns byteCount bytes: prefix, then random ones.
func BuildFile(prefix string, byteCount int) []byte {
	content := make([]byte, byteCount)
	rand.Read(content)
	copy(content, prefix)
	return content
}

// BuildPhotoRecord returns a new photo record that describes content. stepID is nil for an issue.
func BuildPhotoRecord(stepID *uuid.UUID, content []byte, takenAt time.Time) api.PhotoInput {
	photo := BuildStepPhoto(uuid.Nil, takenAt)
	photo.StepID, photo.ByteSize, photo.Sha256 = stepID, len(content), fmt.Sprintf("%x", sha256.Sum256(content))
	return photo
}

// EncodeUpload returns the Content-Type and body of a POST /media request.
func EncodeUpload(t testing.TB, mediaID uuid.UUID, purpose api.MediaPurpose, content []byte) (string, []byte) {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("id", mediaID.String()))
	require.NoError(t, form.WriteField("purpose", string(purpose)))
	file, err := form.CreateFormFile("file", "upload.jpg")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return form.FormDataContentType(), body.Bytes()
}

// SendFile uploads content and returns the response, whatever its status.
func (c *Client) SendFile(
	t testing.TB, mediaID uuid.UUID, purpose api.MediaPurpose, content []byte,
) *apiclient.UploadMediaResponse {
	t.Helper()
	contentType, body := EncodeUpload(t, mediaID, purpose, content)
	response, err := c.UploadMediaWithBodyWithResponse(t.Context(), contentType, bytes.NewReader(body))
	require.NoError(t, err)
	return response
}

// UploadPhoto uploads a photo's bytes and fails the test unless they are stored.
func (c *Client) UploadPhoto(t testing.TB, photoID uuid.UUID, content []byte) {
	t.Helper()
	response := c.SendFile(t, photoID, api.MediaPurposePhoto, content)
	require.NotNil(t, response.JSON200, string(response.Body))
}
