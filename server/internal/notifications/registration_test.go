package notifications_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
)

func TestSharedPhoneReceivesOnlyItsLatestMembersPushes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	nextWorker := f.CreateMember(t, api.RoleWorker)
	expected := buildNotification(nextWorker)
	f.storeNotifications(t, buildNotification(f.worker), expected)

	registerToken(t, nextWorker, deviceToken)

	pushes := f.dispatchPushes(t)
	require.Len(t, pushes, 1)
	require.Equal(t, expected.TargetID, pushes[0].TargetID)
}

func TestConcurrentRegistrationsLeaveTokenWithOneMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	members := []*testserver.Member{f.worker, f.CreateMember(t, api.RoleWorker), f.CreateMember(t, api.RoleManager)}

	var requests sync.WaitGroup
	for _, member := range members {
		requests.Go(func() {
			response, err := member.RegisterPushTokenWithResponse(t.Context(),
				api.PushTokenInput{Token: "new-token", Platform: api.PushPlatformAndroid})
			if assert.NoError(t, err) {
				assert.Equal(t, http.StatusNoContent, response.StatusCode())
			}
		})
	}
	requests.Wait()

	require.Equal(t, 1, f.CountRows(t, "members WHERE push_token = 'new-token'"))
}

func TestPushSettingsReportConfiguredGateway(t *testing.T) {
	t.Parallel()
	worker := testserver.New(t).CreateMember(t, api.RoleWorker)

	response, err := worker.GetPushSettingsWithResponse(t.Context())

	require.NoError(t, err)
	require.True(t, response.JSON200.GatewayConfigured)
}

func TestPushSettingsReportMissingGateway(t *testing.T) {
	t.Parallel()
	removeSender := func(_ *httpserver.Config, dependencies *httpserver.Dependencies) { dependencies.PushSender = nil }
	worker := testserver.New(t, removeSender).CreateMember(t, api.RoleWorker)

	response, err := worker.GetPushSettingsWithResponse(t.Context())

	require.NoError(t, err)
	require.False(t, response.JSON200.GatewayConfigured)
}
