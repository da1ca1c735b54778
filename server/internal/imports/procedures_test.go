package imports_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/imports/document"
)

const (
	boundary             = "test-boundary"
	multipartContentType = "multipart/form-data; boundary=" + boundary
)

func buildBody(dispositionParameters, content string) io.Reader {
	return strings.NewReader("--" + boundary + "\r\nContent-Disposition: form-data; " + dispositionParameters +
		"\r\n\r\n" + content + "\r\n--" + boundary + "--\r\n")
}

func buildFileBody(fileName, content string) io.Reader {
	return buildBody(`name="file"; filename="`+fileName+`"`, content)
}

func previewProcedure(
	t *testing.T, member *testserver.Member, params *api.PreviewProcedureImportParams, body io.Reader,
) *apiclient.PreviewProcedureImportResponse {
	t.Helper()
	response, err := member.PreviewProcedureImportWithBodyWithResponse(t.Context(), params, multipartContentType, body)
	require.NoError(t, err)
	return response
}

func TestPreviewOfPastedTextBecomesDraft(t *testing.T) {
	t.Parallel()
	manager := testserver.New(t).CreateMember(t, api.RoleManager)
	text := "Area\tCheck\tRange\tGuidance\nBar\tFridge\t0-5 °C\tUse the probe.\nYard\tIs the gate locked?\t\t"
	content := *previewProcedure(t, manager, nil, buildBody(`name="text"`, text)).JSON200.Content

	response, err := manager.CreateTemplateWithResponse(t.Context(), api.TemplateInput{ID: ids.New(), Content: content})

	require.NoError(t, err)
	require.Equal(t, 2, response.JSON201.Summary.StepCount)
}

func TestPreviewAppliesChosenColumns(t *testing.T) {
	t.Parallel()
	manager := testserver.New(t).CreateMember(t, api.RoleManager)
	params := &api.PreviewProcedureImportParams{Columns: []api.ColumnMeaning{"ignore", "prompt", "weight"}}

	response := previewProcedure(t, manager, params, buildFileBody("close.csv", "Clean the beer lines,Flush,4"))

	step := response.JSON200.Content.Sections[0].Steps[0]
	require.Equal(t, "Flush", step.Prompt)
	require.Equal(t, 4, step.Weight)
}

func TestPreviewNamesUntitledProcedureAfterItsFile(t *testing.T) {
	t.Parallel()
	manager := testserver.New(t).CreateMember(t, api.RoleManager)

	response := previewProcedure(t, manager, nil, buildFileBody("Caf%C3%A9%20close.txt", "- Lock the gate"))

	require.Equal(t, "Café close", response.JSON200.Content.Name)
}

func TestPreviewRejectsInvalidRequest(t *testing.T) {
	t.Parallel()
	manager := testserver.New(t).CreateMember(t, api.RoleManager)
	for name, testCase := range map[string]struct {
		params       api.PreviewProcedureImportParams
		body         io.Reader
		expectedCode string
	}{
		"no file":       {body: buildBody(`name="other"`, "Mop"), expectedCode: "field_invalid"},
		"not multipart": {body: strings.NewReader("--" + boundary + "\r\nMop\r\n\r\n"), expectedCode: "request_invalid"},
		"blank text":    {body: buildBody(`name="text"`, " "), expectedCode: "import_file_empty"},
		"unknown table": {
			api.PreviewProcedureImportParams{Table: new(1)}, buildFileBody("a.csv", "Mop"), "field_invalid",
		},
		"repeated meaning": {
			api.PreviewProcedureImportParams{Columns: []api.ColumnMeaning{"prompt", "prompt"}},
			buildFileBody("a.csv", "Mop,Dust"), "import_columns_invalid",
		},
	} {
		t.Run(name, func(t *testing.T) {
			response := previewProcedure(t, manager, &testCase.params, testCase.body)

			testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, testCase.expectedCode)
		})
	}
}

func TestPreviewRejectsFileOverSizeLimit(t *testing.T) {
	t.Parallel()
	manager := testserver.New(t).CreateMember(t, api.RoleManager)

	response := previewProcedure(t, manager, nil, buildFileBody("a.txt", strings.Repeat("a", document.MaxFileBytes+1)))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault,
		http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestImportOperationsRejectOtherRoles(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for route, role := range map[string]api.Role{
		"POST /imports/procedure/preview": api.RoleAuditor,
		"POST /imports/sites/preview":     api.RoleManager,
		"POST /imports/sites":             api.RoleManager,
		"GET /imports/sites/sample":       api.RoleManager,
		"POST /imports/members/preview":   api.RoleManager,
		"POST /imports/members":           api.RoleManager,
		"GET /imports/members/sample":     api.RoleManager,
	} {
		t.Run(route, func(t *testing.T) {
			method, path, _ := strings.Cut(route, " ")
			request, err := http.NewRequestWithContext(t.Context(), method, server.URL+path, buildFileBody("a.csv", "Mop"))
			require.NoError(t, err)
			request.Header.Set("Content-Type", multipartContentType)

			response, err := server.CreateMember(t, role).Do(request)

			require.NoError(t, err)
			defer response.Body.Close()
			require.Equal(t, http.StatusForbidden, response.StatusCode)
		})
	}
}
