package testserver

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

// BuildExportFilter returns a filter for all sites and templates, a week either side of StartTime.
func BuildExportFilter() api.GetExportSummaryParams {
	return api.GetExportSummaryParams{
		From: types.Date{Time: StartTime.AddDate(0, 0, -7)}, To: types.Date{Time: StartTime.AddDate(0, 0, 7)},
	}
}

// FetchEvidence returns the evidence ZIP for BuildExportFilter.
func (c *Client) FetchEvidence(t testing.TB) []byte {
	t.Helper()
	response, err := c.DownloadEvidenceWithResponse(t.Context(), new(api.DownloadEvidenceParams(BuildExportFilter())))
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode())
	return response.Body
}
