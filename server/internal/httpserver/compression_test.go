package httpserver

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/ids"
)

var repetitiveBody = strings.Repeat("Harbour Street,Opening checks,Pass\r\n", 1000)

// getThroughCompression uses a client that accepts gzip and decompresses it.
func getThroughCompression(t *testing.T, handler http.HandlerFunc) (body string, wasCompressed bool, err error) {
	t.Helper()
	compressing, err := compressResponses(trackBodyStart(handler))
	require.NoError(t, err)
	server := httptest.NewServer(compressing)
	defer server.Close()
	response, err := server.Client().Get(server.URL)
	if err != nil {
		return "", false, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return string(content), response.Uncompressed, err
}

func TestOnlyJSONAndCSVAreCompressed(t *testing.T) {
	t.Parallel()
	for contentType, expectedCompressed := range map[string]bool{
		"application/json": true, "text/csv; charset=utf-8": true,
		"application/pdf": false, "application/zip": false, "image/png": false, "video/mp4": false,
	} {
		t.Run(contentType, func(t *testing.T) {
			t.Parallel()

			body, wasCompressed, err := getThroughCompression(t, func(w http.ResponseWriter, _ *http.Request) {
				w.Header().Set("Content-Type", contentType)
				fmt.Fprint(w, repetitiveBody)
			})

			require.NoError(t, err)
			require.Equal(t, repetitiveBody, body)
			require.Equal(t, expectedCompressed, wasCompressed)
		})
	}
}

func TestCompressedDownloadThatFailsMidwayDoesNotLookComplete(t *testing.T) {
	t.Parallel()

	_, _, err := getThroughCompression(t, func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Type", "text/csv")
		for range 10_000 {
			fmt.Fprintln(w, ids.New())
		}
		writeProblem(w, r, errors.New("connection to database lost"))
	})

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
