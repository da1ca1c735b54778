package imports_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testfiles"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const (
	membersHeader = "Email,Name,Role,Sites\n"
	membersCSV    = membersHeader + "Ann@Example.com,=Ann Li,Auditor,Site A\nben,Ben,Worker,Site A"
)

func applyMembers(t testing.TB, admin *testserver.Member, content string) *api.ImportResult {
	t.Helper()
	response, err := admin.ApplyMemberImportWithBodyWithResponse(t.Context(), nil,
		multipartContentType, buildFileBody("members", content))
	require.NoError(t, err)
	require.Nil(t, response.ApplicationProblemJSONDefault)
	return response.JSON200
}

func TestMemberPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response, err := server.CreateMember(t, api.RoleAdmin).PreviewMemberImportWithBodyWithResponse(t.Context(), nil,
		multipartContentType, buildFileBody("members.csv", membersCSV))

	require.NoError(t, err)
	require.Equal(t, []int{1, 0, 0, 1}, listCounts(response.JSON200))
	require.Zero(t, server.CountRows(t, "invites"))
}

func TestMemberImportCreatesInviteAndQueuesItsEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	applyMembers(t, server.CreateMember(t, api.RoleAdmin), membersCSV)

	require.Equal(t, 1, server.CountRows(t, `invites WHERE email = 'ann@example.com' AND name = '=Ann Li'
		AND role = 'auditor' AND site_ids = ARRAY[$1::uuid]`, server.Site.ID))
	require.Equal(t, 1, server.CountRows(t, "queued_emails"))
}

func TestRepeatedMemberImportsInviteOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateMember(t, api.RoleAdmin)

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() { applyMembers(t, admin, membersCSV) })
	}
	requests.Wait()

	for _, tableName := range []string{"invites", "queued_emails", "audit_log"} {
		require.Equal(t, 1, server.CountRows(t, tableName), tableName)
	}
}

func TestMemberImportUpdatesPendingInviteWithoutSecondEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateMember(t, api.RoleAdmin)
	applyMembers(t, admin, membersCSV)

	applyMembers(t, admin, membersHeader+"ann@example.com,,Manager,")

	require.Equal(t, 1, server.CountRows(t, "invites WHERE role = 'manager' AND cardinality(site_ids) = 1"))
	require.Equal(t, 1, server.CountRows(t, "queued_emails"))
}

func TestMemberImportReplacesExpiredInvite(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateMember(t, api.RoleAdmin)
	applyMembers(t, admin, membersCSV)
	server.Clock.AdvanceTime(14 * 24 * time.Hour)

	applyMembers(t, admin, membersCSV)

	require.Equal(t, 1, server.CountRows(t, "invites WHERE expires_at > $1", server.Clock.Now()))
}

func TestMemberImportUpdatesMemberByEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	worker, site := server.CreateMember(t, api.RoleWorker), server.CreateSite(t, "Site B", "UTC")

	applyMembers(t, server.CreateMember(t, api.RoleAdmin),
		membersHeader+worker.UserID.String()+"@example.com,Wes,Manager,site b")

	require.Equal(t, 1, server.CountRows(t, `member_details WHERE id = $1 AND name = 'Wes' AND role = 'manager'
		AND site_ids = ARRAY[$2::uuid]`, worker.ID, site.ID))
}

func TestMemberImportDoesNotResolveSiteOfOtherOrganisation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.WithNewOrganisation(t).CreateSite(t, "Foreign", "UTC")

	result := applyMembers(t, server.CreateMember(t, api.RoleAdmin), membersHeader+"ann@example.com,Ann,Worker,Foreign")

	require.Equal(t, api.ImportRowErrorCodeSiteUnknown, result.Errors[0].Code)
}

func BenchmarkImport10000Members(b *testing.B) {
	const memberCount, siteCount = 10_000, 200
	siteRows, memberRows := []string{"Code|Name|Time zone"}, []string{"Email|Name|Role|Sites"}
	for index := range siteCount {
		siteRows = append(siteRows, fmt.Sprintf("S%d|Store %[1]d|Europe/London", index))
	}
	for index := range memberCount {
		memberRows = append(memberRows, fmt.Sprintf("person%d@example.com|Person %[1]d|Worker|S%d", index, index%siteCount))
	}
	for format, content := range map[string]string{
		"CSV":  strings.Join(memberRows, "\n"),
		"XLSX": string(testfiles.BuildWorkbook(b, testfiles.Sheet{Name: "Staff", Rows: memberRows})),
	} {
		b.Run(format, func(b *testing.B) {
			server := testserver.New(b)
			for b.Loop() {
				b.StopTimer()
				admin := server.WithNewOrganisation(b).CreateMember(b, api.RoleAdmin)
				applySites(b, admin, strings.Join(siteRows, "\n"))
				b.StartTimer()

				require.Equal(b, memberCount, applyMembers(b, admin, content).CreateCount)
			}
		})
	}
}
