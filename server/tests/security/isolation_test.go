package security_test

import (
	"archive/zip"
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// Comparing whole responses also finds leaks that hold no ID, such as counts and averages.
func TestAnotherOrganisationsRecordsChangeNoResponse(t *testing.T) {
	t.Parallel()
	records := newOrganisationRecords(t, testserver.New(t)).createAllRecords(t)
	expectedBodies := readEverything(t, records, records.admin)

	newOrganisationRecords(t, records.server).createAllRecords(t)

	assertSameBodies(t, expectedBodies, readEverything(t, records, records.admin))
}

func TestAnotherSitesRecordsChangeNoResponse(t *testing.T) {
	t.Parallel()
	records := newOrganisationRecords(t, testserver.New(t)).createAllRecords(t)
	manager := records.createMember(t, api.RoleManager)
	expectedBodies := readEverything(t, records, manager)

	records.newSiblingWithSameTemplates().createAllRecords(t)

	// A template counts its upcoming assignments at every site, since publishing affects them all.
	delete(expectedBodies, "GET /templates/$template")
	assertSameBodies(t, expectedBodies, readEverything(t, records, manager))
}

// Apps choose the IDs of new records, so a caller can choose one that a foreign record has.
func TestNewRecordCannotTakeOverForeignRecord(t *testing.T) {
	t.Parallel()
	home := newOrganisationRecords(t, testserver.New(t))
	home.getVersion(t)

	t.Run("another organisation", func(t *testing.T) {
		foreign := newOrganisationRecords(t, home.server).createAllRecords(t)
		expectedBodies := readEverything(t, foreign, foreign.admin)

		createRecordsWithIDs(t, home, foreign.listIDs(t, []string{"schedule", "run", "photo", "issue", "template"}))

		assertSameBodies(t, expectedBodies, readEverything(t, foreign, foreign.admin))
	})
	t.Run("another site", func(t *testing.T) {
		foreign := home.newSibling().createAllRecords(t)
		expectedBodies := readEverything(t, foreign, foreign.member)

		createRecordsWithIDs(t, home, foreign.listIDs(t, []string{"schedule", "assignment", "run", "photo", "issue"}))

		assertSameBodies(t, expectedBodies, readEverything(t, foreign, foreign.member))
	})
}

// createRecordsWithIDs sends each request that creates a record, with each of foreignIDs as its ID.
func createRecordsWithIDs(t *testing.T, home *recordSet, foreignIDs []string) {
	for _, r := range allRequests {
		for _, name := range listUsedNames(r, []string{"new", "newPhoto", "newAnswer"}) {
			for index, foreignID := range foreignIDs {
				records := home.newSiblingWithSameTemplates()
				records.idsByName[name] = uuid.MustParse(foreignID)

				response := sendRequest(t, r.createCaller(t, records, api.RoleManager).Client, r, records)

				assert.Less(t, response.status, http.StatusInternalServerError, r.line)
				for _, otherID := range slices.Concat(foreignIDs[:index], foreignIDs[index+1:]) {
					assert.NotContains(t, response.body, otherID, r.line)
				}
			}
		}
	}
}

func assertSameBodies(t *testing.T, expectedBodies, actualBodies map[string]string) {
	t.Helper()
	for line, expectedBody := range expectedBodies {
		// Starter templates get new IDs in each response.
		if line != "GET /starter-templates" {
			assert.Equal(t, expectedBody, actualBodies[line], line)
		}
	}
}

// readEverything returns the response to each GET that caller may send, without optional ID filters.
func readEverything(t *testing.T, records *recordSet, caller *testserver.Member) map[string]string {
	bodiesByLine := map[string]string{}
	for _, r := range allRequests {
		if !strings.HasPrefix(r.line, http.MethodGet) || !slices.Contains(r.roles, api.Role(caller.Role)) {
			continue
		}
		r = withoutOptionalIDs(t, r)
		response := sendRequest(t, caller.Client, r, records)
		assertSuccess(t, response, r.line)
		bodiesByLine[r.line] = extractText(t, response.body)
	}
	return bodiesByLine
}

func withoutOptionalIDs(t *testing.T, r request) request {
	parameters := r.findOperation(t).Parameters
	path, query, _ := strings.Cut(r.line, "?")
	pairs := slices.DeleteFunc(strings.Split(query, "&"), func(pair string) bool {
		name, _, isID := strings.Cut(pair, "=$")
		return isID && !parameters.GetByInAndName("query", name).Required
	})
	r.line = strings.TrimSuffix(path+"?"+strings.Join(pairs, "&"), "?")
	return r
}

// extractText returns body or, if it is a ZIP archive, the names and contents of its files.
func extractText(t *testing.T, body string) string {
	archive, err := zip.NewReader(strings.NewReader(body), int64(len(body)))
	if err != nil {
		return body
	}
	var text strings.Builder
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		text.WriteString(file.Name + "\n" + string(content))
	}
	return text.String()
}
