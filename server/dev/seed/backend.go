package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/fake"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
)

// backend is an instance of the real API on a timeline of its own.
type backend struct {
	timeline
	config       httpserver.Config
	dependencies httpserver.Dependencies
	client       *apiclient.ClientWithResponses
}

// startBackend starts an API whose clock shows startTime. It stops when ctx is cancelled.
func startBackend(
	ctx context.Context, config httpserver.Config, dependencies httpserver.Dependencies, startTime time.Time,
) (*backend, error) {
	clock := fake.NewFrozenClock(startTime)
	dependencies.Clock = clock
	handler, err := httpserver.New(config, dependencies)
	if err != nil {
		return nil, err
	}
	server := httptest.NewServer(handler)
	context.AfterFunc(ctx, server.Close)
	client, err := apiclient.NewClientWithResponses(server.URL, apiclient.WithHTTPClient(strictClient{server.Client()}))
	return &backend{timeline: timeline{clock: clock}, config: config, dependencies: dependencies, client: client}, err
}

// strictClient returns a problem response as an error.
type strictClient struct {
	next *http.Client
}

func (c strictClient) Do(request *http.Request) (*http.Response, error) {
	response, err := c.next.Do(request)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return response, err
	}
	defer response.Body.Close()
	problem, err := io.ReadAll(response.Body)
	return nil, errors.Join(fmt.Errorf("%s %s: %s", request.Method, request.URL.Path, problem), err)
}

// pushItem sends item as author's phone would, followed by the files of its photos.
func (b *backend) pushItem(ctx context.Context, author member, item api.PushItem, photos ...photo) error {
	itemJSON, err := json.Marshal(item)
	if err != nil {
		return err
	}
	batch := api.PushBatch{DeviceTime: b.clock.Now(), Items: []json.RawMessage{itemJSON}}
	response, err := b.client.PushItemsWithResponse(ctx, batch, author.authoriseRequest)
	if err != nil {
		return err
	}
	if response.JSON200.Results[0].Status != api.PushItemResultStatusApplied {
		return fmt.Errorf("push item was not applied: %s", response.Body)
	}
	for _, photo := range photos {
		if _, err := b.uploadFile(ctx, author, photo.record.ID, api.MediaPurposePhoto, photo.content); err != nil {
			return err
		}
	}
	return nil
}

// uploadFile returns the remoteUrl of the stored content.
func (b *backend) uploadFile(
	ctx context.Context, author member, fileID uuid.UUID, purpose api.MediaPurpose, content []byte,
) (string, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	err := errors.Join(form.WriteField("id", fileID.String()), form.WriteField("purpose", string(purpose)))
	if err != nil {
		return "", err
	}
	file, err := form.CreateFormFile("file", fileID.String())
	if err != nil {
		return "", err
	}
	_, err = file.Write(content)
	if err := errors.Join(err, form.Close()); err != nil {
		return "", err
	}
	response, err := b.client.UploadMediaWithBodyWithResponse(ctx,
		form.FormDataContentType(), &body, author.authoriseRequest)
	if err != nil {
		return "", err
	}
	return response.JSON200.RemoteURL, nil
}
