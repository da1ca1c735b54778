package security_test

import (
	"cmp"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

var recordNamePattern = regexp.MustCompile(`\$\w+`)

// accessMatrix holds the callers' organisation and the records that they must not reach.
type accessMatrix struct {
	home              *recordSet
	otherSite         *recordSet
	otherOrganisation *recordSet
}

func TestAccessMatrix(t *testing.T) {
	t.Parallel()
	apiServer := testserver.New(t)
	home := newOrganisationRecords(t, apiServer)
	matrix := accessMatrix{
		home:              home,
		otherSite:         home.newSibling().createAllRecords(t),
		otherOrganisation: newOrganisationRecords(t, apiServer).createAllRecords(t),
	}
	expectedRows := listRowsWithIDs(t, apiServer, matrix.listForeignIDs(t, api.RoleWorker))

	t.Run("every operation has a row", checkOperationCoverage)
	for _, request := range allRequests {
		t.Run(request.findOperation(t).OperationID, func(t *testing.T) {
			matrix.checkNonMembers(t, request)
			for _, role := range allRoles {
				matrix.checkRole(t, request, role)
			}
		})
	}
	t.Run("foreign records are unchanged", func(t *testing.T) {
		require.ElementsMatch(t, expectedRows, listRowsWithIDs(t, apiServer, matrix.listForeignIDs(t, api.RoleWorker)))
	})
}

func checkOperationCoverage(t *testing.T) {
	contract, err := server.LoadContract()
	require.NoError(t, err)
	isCovered := map[string]bool{}
	for _, request := range allRequests {
		isCovered[request.findOperation(t).OperationID] = true
	}
	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			assert.True(t, isCovered[operation.OperationID], "allRequests lacks %s", operation.OperationID)
		}
	}
}

// checkNonMembers sends r signed out, deactivated and without an organisation.
func (m accessMatrix) checkNonMembers(t *testing.T, r request) {
	apiServer := m.home.server
	signedOut := apiServer.NewClient(t, nil)
	if r.isPublic {
		assertSuccess(t, sendRequest(t, signedOut, r, m.home.newSibling()), "signed out")
		return
	}
	assertStatus(t, http.StatusUnauthorized, sendRequest(t, signedOut, r, m.otherSite), "signed out")

	admin := apiServer.CreateMember(t, api.RoleAdmin)
	apiServer.ExecuteSQL(t, "UPDATE members SET active = false WHERE id = $1", admin.ID)
	assertStatus(t, http.StatusUnauthorized, sendRequest(t, admin.Client, r, m.otherSite), "deactivated")

	session, err := apiServer.Sessions.CreateSession(t.Context(), apiServer.Queries, admin.UserID, nil)
	require.NoError(t, err)
	response := sendRequest(t, apiServer.NewClient(t, &session), r, m.otherSite)
	if r.isForAnyUser {
		assertSuccess(t, response, "no organisation")
	} else {
		assertStatus(t, http.StatusForbidden, response, "no organisation")
	}
}

// checkRole sends r with foreign IDs, and last with the caller's own, which shows that nothing
// else made the request fail.
func (m accessMatrix) checkRole(t *testing.T, r request, role api.Role) {
	records := m.home.newSibling()
	caller := r.createCaller(t, records, role)
	sendAsCaller := func(r request) response {
		response := sendRequest(t, caller.Client, r, records)
		for _, foreignID := range m.listForeignIDs(t, role) {
			if isEcho := strings.Contains(r.line+r.body, foreignID); !isEcho {
				assert.NotContains(t, response.body, foreignID, "response to %s", role)
			}
		}
		return response
	}

	if !slices.Contains(r.roles, role) {
		assertStatus(t, http.StatusForbidden, sendAsCaller(r), string(role))
		return
	}
	for _, variant := range m.listForeignVariants(t, r, role) {
		assertStatus(t, variant.expectedStatus, sendAsCaller(variant.request), string(role)+variant.description)
	}
	assertSuccess(t, sendAsCaller(r), string(role))
}

func (m accessMatrix) listForeignIDs(t *testing.T, role api.Role) []string {
	foreignIDs := m.otherOrganisation.listIDs(t, allRecordNames)
	if slices.Contains(ownSiteRoles, role) {
		foreignIDs = append(foreignIDs, m.otherSite.listIDs(t, siteRecordNames)...)
	}
	return append(foreignIDs, m.otherOrganisation.server.Organisation.ID.String())
}

// foreignVariant is a request in which some records are not the caller's.
type foreignVariant struct {
	request
	description    string
	expectedStatus int
}

func (m accessMatrix) listForeignVariants(t *testing.T, r request, role api.Role) []foreignVariant {
	var variants []foreignVariant
	for _, names := range listNameGroups(r, allRecordNames) {
		variants = append(variants, foreignVariant{
			request:        withRecords(t, r, m.otherOrganisation, names),
			description:    fmt.Sprintf(" with %s of another organisation", names),
			expectedStatus: getForeignStatus(r.otherOrganisationStatuses, names),
		})
	}
	if !slices.Contains(ownSiteRoles, role) {
		return variants
	}
	for _, names := range listNameGroups(r, siteRecordNames) {
		variants = append(variants, foreignVariant{
			request:        withRecords(t, r, m.otherSite, names),
			description:    fmt.Sprintf(" with %s of another site", names),
			expectedStatus: getForeignStatus(r.otherSiteStatuses, names),
		})
	}
	return variants
}

func getForeignStatus(statusesByName map[string]int, names []string) int {
	if len(names) > 1 {
		return http.StatusForbidden
	}
	return cmp.Or(statusesByName[names[0]], http.StatusForbidden)
}

// listNameGroups returns each of candidateNames that r uses, alone and then all together.
func listNameGroups(r request, candidateNames []string) [][]string {
	names := listUsedNames(r, candidateNames)
	groups := slices.Collect(slices.Chunk(names, 1))
	if len(names) > 1 {
		groups = append(groups, names)
	}
	return groups
}

func listUsedNames(r request, candidateNames []string) []string {
	references := recordNamePattern.FindAllString(r.line+" "+r.body, -1)
	return slices.DeleteFunc(slices.Clone(candidateNames), func(name string) bool {
		return !slices.Contains(references, "$"+name)
	})
}

// withRecords returns r with the IDs from records in place of names. Its other names stay.
func withRecords(t *testing.T, r request, records *recordSet, names []string) request {
	replaceName := func(reference string) string {
		if slices.Contains(names, reference[1:]) {
			return records.expandNames(t, reference)
		}
		return reference
	}
	r.line = recordNamePattern.ReplaceAllStringFunc(r.line, replaceName)
	r.body = recordNamePattern.ReplaceAllStringFunc(r.body, replaceName)
	return r
}

// listRowsWithIDs returns, as text, each row of any table that holds one of recordIDs.
func listRowsWithIDs(t *testing.T, apiServer *testserver.Server, recordIDs []string) []string {
	listText := func(query string, args ...any) []string {
		rows, err := apiServer.Pool.Query(t.Context(), query, args...)
		require.NoError(t, err)
		values, err := pgx.CollectRows(rows, pgx.RowTo[string])
		require.NoError(t, err)
		return values
	}
	var rows []string
	for _, table := range listText("SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'") {
		query := fmt.Sprintf("SELECT %[1]s::text FROM %[1]s WHERE %[1]s::text ~ $1", table)
		rows = append(rows, listText(query, strings.Join(recordIDs, "|"))...)
	}
	return rows
}

func assertStatus(t *testing.T, expectedStatus int, actual response, caller string) {
	t.Helper()
	if actual.status != expectedStatus {
		t.Errorf("%s: status %d, expected %d: %.300s", caller, actual.status, expectedStatus, actual.body)
	}
}

func assertSuccess(t *testing.T, actual response, caller string) {
	t.Helper()
	if actual.status >= http.StatusMultipleChoices {
		t.Errorf("%s: status %d, expected success: %.300s", caller, actual.status, actual.body)
	}
}
