package testserver

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"roundmark/server"
	"roundmark/server/dev/apiclient"
	"roundmark/server/internal/api"
)

// Client calls the API. A response that departs from openapi.yaml is returned as an error.
type Client struct {
	*apiclient.ClientWithResponses
	server *Server

	mutex         sync.Mutex
	session       *api.Session
	tokenIssuedAt time.Time
}

// NewClient returns a client for session, or a signed-out one if session is nil.
func (s *Server) NewClient(t testing.TB, session *api.Session) *Client {
	t.Helper()
	client := &Client{server: s, session: session, tokenIssuedAt: s.Clock.Now()}
	var err error
	client.ClientWithResponses, err = apiclient.NewClientWithResponses(s.URL, apiclient.WithHTTPClient(client))
	require.NoError(t, err)
	return client
}

// Do sends request with the session's bearer token and validates the response.
func (c *Client) Do(request *http.Request) (*http.Response, error) {
	if err := c.authoriseRequest(request); err != nil {
		return nil, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	return response, validateResponse(request, response)
}

// authoriseRequest refreshes the access token first if the test has moved the clock.
func (c *Client) authoriseRequest(request *http.Request) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.session == nil {
		return nil
	}
	if now := c.server.Clock.Now(); !now.Equal(c.tokenIssuedAt) {
		signedOut, err := apiclient.NewClientWithResponses(c.server.URL)
		if err != nil {
			return err
		}
		response, err := signedOut.RefreshSessionWithResponse(request.Context(),
			api.RefreshInput{RefreshToken: c.session.RefreshToken})
		if err != nil {
			return err
		}
		if response.JSON200 != nil {
			c.session, c.tokenIssuedAt = response.JSON200, now
		}
	}
	request.Header.Set("Authorization", "Bearer "+c.session.AccessToken)
	return nil
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

func validateResponse(request *http.Request, response *http.Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		return fmt.Errorf("find %s %s in openapi.yaml: %w", request.Method, request.URL.Path, err)
	}
	contentType := response.Header.Get("Content-Type")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   response.Body,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   contentType != "application/json" && contentType != "application/problem+json",
		},
	}
	err = openapi3filter.ValidateResponse(request.Context(), input)
	response.Body = input.Body
	return err
}
