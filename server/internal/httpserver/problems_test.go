package httpserver_test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// postForProblem sends body without a token and returns the problem document of the response.
func postForProblem(t *testing.T, url string, body io.Reader) *api.ProblemDetails {
	t.Helper()
	response, err := http.Post(url, "application/json", body)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, "application/problem+json", response.Header.Get("Content-Type"))
	var problem api.ProblemDetails
	require.NoError(t, json.NewDecoder(response.Body).Decode(&problem))
	require.Equal(t, response.StatusCode, problem.Status)
	return &problem
}

func TestInvalidRequestGetsProblemDocument(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, testCase := range []struct {
		name, path, body string
		expectedStatus   int
		expectedCode     string
	}{
		{"unknown path", "/unknown", `{}`, http.StatusNotFound, "route_not_found"},
		{"unknown method", "/healthz", `{}`, http.StatusNotFound, "route_not_found"},
		{"no token", "/sites", `{}`, http.StatusUnauthorized, "token_invalid"},
		{"empty body", "/auth/refresh", ``, http.StatusBadRequest, "request_invalid"},
		{"truncated JSON", "/auth/refresh", `{"refreshToken":`, http.StatusBadRequest, "request_invalid"},
		{"null body", "/auth/refresh", `null`, http.StatusBadRequest, "field_invalid"},
		{"missing field", "/auth/refresh", `{}`, http.StatusBadRequest, "field_invalid"},
		{"wrong type", "/auth/refresh", `{"refreshToken":1}`, http.StatusBadRequest, "field_invalid"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			problem := postForProblem(t, server.URL+testCase.path, strings.NewReader(testCase.body))

			testserver.RequireProblem(t, problem, testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestOversizedBodyIsRefusedWithItsLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	body := strings.Repeat(" ", 512<<10) + `{"refreshToken":"token"}`
	for name, reader := range map[string]io.Reader{
		"declared length": strings.NewReader(body),
		"chunked":         io.NopCloser(strings.NewReader(body)),
	} {
		t.Run(name, func(t *testing.T) {
			problem := postForProblem(t, server.URL+"/auth/refresh", reader)

			testserver.RequireProblem(t, problem, http.StatusRequestEntityTooLarge, "body_too_large")
			require.Contains(t, problem.Detail, "524288")
		})
	}
}

func TestInternalErrorTextIsOnlyLogged(t *testing.T) {
	t.Parallel()
	server, logs := startLoggedServer(t)
	server.ExecuteSQL(t, "DROP TABLE sessions CASCADE")

	problem := postForProblem(t, server.URL+"/auth/refresh", strings.NewReader(`{"refreshToken":"token"}`))

	testserver.RequireProblem(t, problem, http.StatusInternalServerError, "internal_error")
	require.Equal(t, "internal server error", problem.Detail)
	require.Contains(t, logs.String(), "does not exist")
}
