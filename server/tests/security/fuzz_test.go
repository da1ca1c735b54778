package security_test

import (
	"encoding/base64"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
)

// FuzzPush also fails on a `retry` result, which would keep an item in a phone's queue for ever.
func FuzzPush(f *testing.F) {
	home := newOrganisationRecords(f, testserver.New(f)).createAllRecords(f)
	for _, r := range allRequests {
		if r.line == pushLine {
			f.Add(r.body)
		}
	}

	f.Fuzz(func(t *testing.T, body string) {
		response := sendRequest(t, home.admin.Client, request{line: pushLine, body: body}, home.cloneSet())

		require.Less(t, response.status, http.StatusInternalServerError, response.body)
	})
}

func FuzzPullCursor(f *testing.F) {
	home := newOrganisationRecords(f, testserver.New(f)).createAllRecords(f)
	f.Add(home.member.PullSince(f, "").Cursor)
	f.Add("..\x00")

	f.Fuzz(func(t *testing.T, cursor string) {
		r := withQueryParameter(request{line: "GET /sync/pull"}, "since", cursor)

		response := sendRequest(t, home.member.Client, r, home)

		require.Less(t, response.status, http.StatusInternalServerError, response.body)
	})
}

// FuzzPageCursor varies the JSON inside the cursor of each paged list.
func FuzzPageCursor(f *testing.F) {
	home := newOrganisationRecords(f, testserver.New(f)).createAllRecords(f)
	pagedRequests := slices.DeleteFunc(slices.Clone(allRequests), func(r request) bool {
		return r.findOperation(f).Parameters.GetByInAndName("query", "cursor") == nil
	})
	for requestIndex := range uint(len(pagedRequests)) {
		for _, sortKey := range []string{
			`null`, `-1`, `9223372036854775807`, `"ffffffff-ffff-ffff-ffff-ffffffffffff"`,
			`{"Name": "\u0000", "SortName": "\u0000", "Kind": "\u0000"}`,
			`{"Time": "0000-01-01T00:00:00Z", "Date": "9999-12-31T00:00:00Z"}`,
			`{"CreatedAt": "0000-01-01T00:00:00Z", "OccurredAt": "9999-12-31T00:00:00Z", "Kind": "run"}`,
			`{"OverdueCount": 9223372036854775807, "Sequence": 9223372036854775807}`,
		} {
			f.Add(requestIndex, sortKey)
		}
	}

	f.Fuzz(func(t *testing.T, requestIndex uint, sortKey string) {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(sortKey))
		r := withQueryParameter(pagedRequests[requestIndex%uint(len(pagedRequests))], "cursor", cursor)

		response := sendRequest(t, home.admin.Client, r, home)

		require.Less(t, response.status, http.StatusInternalServerError, "%s with %s", r.line, sortKey)
	})
}
