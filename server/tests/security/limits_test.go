package security_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/fileblob"

	"roundmark/server/dev/testfiles"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/ids"
)

const (
	maxAllocatedBytes = 64 << 20
	paddingMarker     = "<padding>"
)

// limitCase is a request just past one limit, or far past it.
type limitCase struct {
	name, line, body string
	// paddingBytes is the number of spaces that replace paddingMarker in body.
	paddingBytes int64
	// expectedLimit is how the response names the limit.
	expectedLimit string
}

func listLimitCases(t *testing.T, records *recordSet) []limitCase {
	const templateLine, importLine = "POST /templates", "POST /imports/procedure/preview"
	templateBody := `{"id": "$new", "content": ` + contentJSON + `}`
	replaceText := func(body, text, replacement string) string {
		require.Contains(t, body, text)
		return records.expandNames(t, strings.Replace(body, text, replacement, 1))
	}
	setLength := func(body, text string, length int) string {
		return replaceText(body, text, strings.Repeat("a", length))
	}
	addElements := func(body, key, elements string) string { return replaceText(body, key+`": [`, key+`": [`+elements) }
	buildUpload := func(prefix string) string {
		return encodeForm("guide", prefix+paddingMarker, "id="+ids.New().String(), "purpose=training")
	}
	emptyObjects := strings.Repeat("{},", 2_700_000)
	largeDocument := testfiles.BuildWordDocument(t, strings.Repeat(" ", 100<<20))

	return []limitCase{
		{"steps", templateLine, addElements(templateBody, "steps", buildSteps(t, 500)), 0, "500"},
		{"millions of steps", templateLine, addElements(templateBody, "steps", emptyObjects), 0, "maximum"},
		{"prompt", templateLine, setLength(templateBody, "Temperature", 1001), 0, "1000"},
		{"training text", templateLine, setLength(templateBody, "Use the probe", 10_001), 0, "10000"},
		{"note", pushLine, setLength(unscheduledRunBody, "Torn", 5001), 0, "5000"},
		{"answer", pushLine, setLength(unscheduledRunBody, "fail", 5001), 0, "5000"},
		{"comment", pushLine, setLength(commentBody, "Ordered", 5001), 0, "5000"},
		{"step photos", pushLine, addElements(unscheduledRunBody, "photos", buildPhotos(10)), 0, "maximum 10 "},
		{"issue photos", pushLine, addElements(issueBody, "photos", buildPhotos(20)), 0, "is 20"},
		{"millions of photos", pushLine, addElements(unscheduledRunBody, "photos", emptyObjects), 0, "maximum"},
		{"push items", pushLine, addElements(issueBody, "items", strings.Repeat("{},", 100)), 0, "maximum 100"},
		{"millions of push items", pushLine, addElements(issueBody, "items", emptyObjects), 0, "maximum"},
		{"push body", pushLine, paddingMarker + "{}", 8 << 20, "8388608"},
		{"template body", templateLine, paddingMarker + "{}", 8 << 20, "8388608"},
		{"other body", "POST /sites", paddingMarker + "{}", 512 << 10, "524288"},
		{"photo", "POST /media", buildUpload(testserver.JPEGPrefix), 10 << 20, "10 MB"},
		{"document", "POST /media", buildUpload("%PDF-1.7\n"), 25 << 20, "25 MB"},
		{"video", "POST /media", buildUpload("\x00\x00\x00\x18ftypmp42"), 200 << 20, "200 MB"},
		{"import file", importLine, encodeForm("steps.txt", "a"+paddingMarker), 10 << 20, "10485760"},
		{"import rows", importLine, encodeForm("steps.csv", strings.Repeat("Check,seal\n", 100_000)), 0, "20000"},
		{"unzipped import", importLine, encodeForm("steps.docx", string(largeDocument)), 0, "104857600"},
		{"page size", "GET /history?limit=201", "", 0, "200"},
	}
}

// Not parallel, because it counts the allocations of the whole process.
func TestRequestPastLimitIsRefusedInBoundedMemory(t *testing.T) {
	bucket, err := fileblob.OpenBucket(t.TempDir(), &fileblob.Options{NoTempDir: true})
	require.NoError(t, err)
	server := testserver.New(t, func(_ *httpserver.Config, dependencies *httpserver.Dependencies) {
		dependencies.MediaBucket = bucket
	})
	records := newOrganisationRecords(t, server)

	for _, testCase := range listLimitCases(t, records) {
		t.Run(testCase.name, func(t *testing.T) {
			httpRequest := buildHTTPRequest(t, server.URL, testCase.line, testCase.body)
			if prefix, suffix, isPadded := strings.Cut(testCase.body, paddingMarker); isPadded {
				padding := io.LimitReader(spaceReader{}, testCase.paddingBytes)
				// An unknown length makes the server read the body to find that it is too large.
				httpRequest.ContentLength = -1
				httpRequest.Body = io.NopCloser(io.MultiReader(strings.NewReader(prefix), padding, strings.NewReader(suffix)))
			}
			var before, after runtime.MemStats

			runtime.ReadMemStats(&before)
			response := sendHTTPRequest(t, records.admin.Client, httpRequest)
			runtime.ReadMemStats(&after)

			require.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, response.status)
			require.Contains(t, response.body, testCase.expectedLimit)
			require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxAllocatedBytes))
		})
	}
}

// buildSteps returns stepCount JSON steps, each followed by a comma.
func buildSteps(t *testing.T, stepCount int) string {
	var steps strings.Builder
	for range stepCount {
		require.NoError(t, json.NewEncoder(&steps).Encode(testserver.BuildStep(api.StepTypePassfail)))
		steps.WriteString(",")
	}
	return steps.String()
}

// buildPhotos returns photoCount JSON photo records, each followed by a comma.
func buildPhotos(photoCount int) string {
	var photos strings.Builder
	for range photoCount {
		fmt.Fprintf(&photos, `{"stepId": "$step", %s},`, strings.Replace(photoFields, "$newPhoto", ids.New().String(), 1))
	}
	return photos.String()
}

type spaceReader struct{}

func (spaceReader) Read(buffer []byte) (int, error) {
	for index := range buffer {
		buffer[index] = ' '
	}
	return len(buffer), nil
}
