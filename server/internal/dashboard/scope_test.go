package dashboard_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestDashboardAcceptsFilterOfFifteenHundredSites(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	params := lastWeek
	for range 1500 {
		params.Sites = append(params.Sites, ids.New())
	}
	server.ExecuteSQL(t, `
		INSERT INTO sites (id, org_id, name, code, time_zone, active)
		SELECT new_id, org_id, name, left(md5(new_id::text), 12), time_zone, active
		FROM sites, unnest($2::uuid[]) AS new_id WHERE id = $1`, server.Site.ID, params.Sites)

	metrics := fetchMetrics(t, server.CreateMember(t, api.RoleExecutive), params)

	require.Equal(t, 1500, metrics.SiteCount)
}
