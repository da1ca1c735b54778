// Package security_test sends every operation of the API from callers without access and with
// malformed input.
package security_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"roundmark/server"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const formBoundary = "form-boundary"

// request is a valid call of one operation. Its line and body name records as $name.
type request struct {
	// line is "METHOD /path?query".
	line string
	body string
	// roles lists who may send it.
	roles []api.Role
	// isPublic admits signed-out callers, and isForAnyUser those who belong to no organisation.
	isPublic, isForAnyUser bool
	// arrange replaces records that have to belong to the caller.
	arrange func(t testing.TB, records *recordSet, caller *testserver.Member)
	// buildBody replaces body where it holds a credential.
	buildBody func(t testing.TB, records *recordSet) string
	// These give the status, where it is not 403, when only the named record is foreign.
	otherSiteStatuses, otherOrganisationStatuses map[string]int
}

type response struct {
	status int
	body   string
}

// createCaller returns a member of the records' site for whom the request is valid, if role allows it.
func (r request) createCaller(t testing.TB, records *recordSet, role api.Role) *testserver.Member {
	caller := records.createMember(t, role)
	if r.arrange != nil {
		r.arrange(t, records, caller)
	}
	return caller
}

// withBuiltBody returns the request with the result of buildBody as its body.
func (r request) withBuiltBody(t testing.TB, records *recordSet) request {
	if r.buildBody != nil {
		r.body, r.buildBody = r.buildBody(t, records), nil
	}
	return r
}

func (r request) findOperation(t testing.TB) *openapi3.Operation {
	contract, err := server.LoadContract()
	require.NoError(t, err)
	method, target, _ := strings.Cut(r.line, " ")
	router := http.NewServeMux()
	for path, pathItem := range contract.Paths.Map() {
		if pathItem.GetOperation(method) != nil {
			router.Handle(path, http.NotFoundHandler())
		}
	}
	_, path := router.Handler(httptest.NewRequest(method, target, nil))
	require.NotEmpty(t, path, "%s is not in openapi.yaml", r.line)
	return contract.Paths.Value(path).GetOperation(method)
}

// sendRequest sends r with the IDs of records. client checks the response against openapi.yaml.
func sendRequest(t testing.TB, client *testserver.Client, r request, records *recordSet) response {
	line, body := records.expandNames(t, r.line), records.expandNames(t, r.withBuiltBody(t, records).body)
	return sendHTTPRequest(t, client, buildHTTPRequest(t, records.server.URL, line, body))
}

func buildHTTPRequest(t testing.TB, serverURL, line, body string) *http.Request {
	method, target, _ := strings.Cut(line, " ")
	httpRequest, err := http.NewRequestWithContext(t.Context(), method, serverURL+target, strings.NewReader(body))
	require.NoError(t, err)
	httpRequest.Header.Set("Content-Type", "application/json")
	if strings.HasPrefix(body, "--"+formBoundary) {
		httpRequest.Header.Set("Content-Type", "multipart/form-data; boundary="+formBoundary)
	}
	return httpRequest
}

func sendHTTPRequest(t testing.TB, client *testserver.Client, httpRequest *http.Request) response {
	line := httpRequest.Method + " " + httpRequest.URL.RequestURI()
	httpResponse, err := client.Do(httpRequest)
	require.NoError(t, err, line)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err, line)

	if line == pushLine && httpResponse.StatusCode == http.StatusOK {
		return response{status: getPushStatus(t, body), body: string(body)}
	}
	return response{status: httpResponse.StatusCode, body: string(body)}
}

// getPushStatus returns the HTTP status that corresponds to the worst result in a push response.
func getPushStatus(t testing.TB, responseBody []byte) int {
	var push struct{ Results []api.PushItemResult }
	require.NoError(t, json.Unmarshal(responseBody, &push))
	status := http.StatusOK
	for _, result := range push.Results {
		switch {
		case result.Status == api.PushItemResultStatusRetry:
			return http.StatusInternalServerError
		case result.Code != nil && strings.HasSuffix(*result.Code, "_forbidden"):
			status = http.StatusForbidden
		case result.Code != nil:
			status = max(status, http.StatusBadRequest)
		}
	}
	return status
}

// encodeForm returns a multipart body with fields, each written "name=value", and then the file.
func encodeForm(fileName, fileContent string, fields ...string) string {
	const partFormat = "--" + formBoundary + "\r\nContent-Disposition: form-data; name=%s\r\n\r\n%s\r\n"
	var body strings.Builder
	for _, field := range fields {
		name, value, _ := strings.Cut(field, "=")
		fmt.Fprintf(&body, partFormat, name, value)
	}
	fmt.Fprintf(&body, partFormat, "file; filename="+fileName, fileContent)
	return body.String() + "--" + formBoundary + "--\r\n"
}
