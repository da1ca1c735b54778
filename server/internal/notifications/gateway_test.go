package notifications_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/fake"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/notifications"
)

const acceptedResponse = `{"success": "ok", "counts": 1, "logs": []}`

// mockGateway gives one fixed response and records the last request.
type mockGateway struct {
	sender        notifications.PushSender
	requestHeader http.Header
	requestBody   []byte
}

func startMockGateway(t *testing.T, status int, responseBody string) *mockGateway {
	t.Helper()
	gateway, mux := &mockGateway{}, http.NewServeMux()
	mux.HandleFunc("POST /api/push", func(w http.ResponseWriter, r *http.Request) {
		body, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		gateway.requestHeader, gateway.requestBody = r.Header, body
		w.WriteHeader(status)
		_, err = io.WriteString(w, responseBody)
		assert.NoError(t, err)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	config := notifications.GatewayConfig{
		URL: server.URL + "/api/push", Token: "gateway-token", IOSBundleID: "com.example.roundmark",
	}
	sender, err := notifications.NewGatewaySender(config, fake.NewFrozenClock(testserver.StartTime))
	require.NoError(t, err)
	gateway.sender = sender
	return gateway
}

func buildFailureResponse(reason string) string {
	return `{"success": "ok", "counts": 1, "logs": [{"type": "failed-push", "error": "` + reason + `"}]}`
}

func buildPush(platform api.PushPlatform) notifications.Push {
	return notifications.Push{
		Token:          deviceToken,
		Platform:       platform,
		NotificationID: uuid.MustParse("00000000-0000-7000-8000-000000000001"),
		Kind:           api.NotificationKindIssueNew,
		Title:          "Critical issue at Harbour Street",
		Body:           "Fire exit is chained",
		TargetID:       uuid.MustParse("00000000-0000-7000-8000-000000000002"),
		ExpiresAt:      testserver.StartTime.Add(time.Hour),
	}
}

// buildExpectedRequest returns the request for buildPush's push with platformFields added.
func buildExpectedRequest(platformFields string) string {
	return `{"notifications": [{
		"notif_id": "00000000-0000-7000-8000-000000000001",
		"tokens": ["device-token"],
		"title": "Critical issue at Harbour Street",
		"message": "Fire exit is chained",
		"priority": "high",
		"sound": "default",
		"data": {"body": {
			"notificationId": "00000000-0000-7000-8000-000000000001",
			"kind": "issue_new",
			"targetId": "00000000-0000-7000-8000-000000000002"
		}},` + platformFields + `}]}`
}

func TestGatewayRequestForIOSNamesBundleIDAsTopic(t *testing.T) {
	t.Parallel()
	gateway := startMockGateway(t, http.StatusOK, acceptedResponse)

	require.NoError(t, gateway.sender.SendPush(t.Context(), buildPush(api.PushPlatformIos)))

	require.JSONEq(t, buildExpectedRequest(`
		"platform": 1,
		"topic": "com.example.roundmark",
		"collapse_id": "00000000-0000-7000-8000-000000000001",
		"expiration": 1799658000`), string(gateway.requestBody))
}

func TestGatewayRequestForAndroidNamesNoTopic(t *testing.T) {
	t.Parallel()
	gateway := startMockGateway(t, http.StatusOK, acceptedResponse)

	require.NoError(t, gateway.sender.SendPush(t.Context(), buildPush(api.PushPlatformAndroid)))

	require.JSONEq(t, buildExpectedRequest(`
		"platform": 2,
		"android": {"ttl": "3600s", "notification": {"tag": "00000000-0000-7000-8000-000000000001"}}`),
		string(gateway.requestBody))
}

func TestGatewayRequestCarriesBearerToken(t *testing.T) {
	t.Parallel()
	gateway := startMockGateway(t, http.StatusOK, acceptedResponse)

	require.NoError(t, gateway.sender.SendPush(t.Context(), buildPush(api.PushPlatformIos)))

	require.Equal(t, "Bearer gateway-token", gateway.requestHeader.Get("Authorization"))
}

func TestLongTextIsTruncatedToPlatformPayloadLimit(t *testing.T) {
	t.Parallel()
	gateway := startMockGateway(t, http.StatusOK, acceptedResponse)
	push := buildPush(api.PushPlatformIos)
	push.Title, push.Body = strings.Repeat("🔥", 220), strings.Repeat("🔥", 1000)

	require.NoError(t, gateway.sender.SendPush(t.Context(), push))

	require.Less(t, len(gateway.requestBody), 4096)
	require.Contains(t, string(gateway.requestBody), "🔥…")
}

func TestGatewayReportOfInvalidTokenIsRecognised(t *testing.T) {
	t.Parallel()
	for _, reason := range []string{
		"BadDeviceToken",
		"Unregistered",
		"ExpiredToken",
		"NotRegistered",
		"Requested entity was not found.",
		"The registration token is not a valid FCM registration token",
	} {
		gateway := startMockGateway(t, http.StatusOK, buildFailureResponse(reason))

		err := gateway.sender.SendPush(t.Context(), buildPush(api.PushPlatformIos))

		require.ErrorIs(t, err, notifications.ErrInvalidToken, reason)
	}
}

func TestOtherGatewayFailureKeepsTokenValid(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		status        int
		responseBody  string
		expectedError string
	}{
		{http.StatusOK, buildFailureResponse("TooManyRequests"), "TooManyRequests"},
		// The operator's bundle ID is wrong, not the token.
		{http.StatusOK, buildFailureResponse("DeviceTokenNotForTopic"), "DeviceTokenNotForTopic"},
		{http.StatusOK, `{"success": "ok", "counts": 0, "logs": []}`, "not enabled platform ios"},
		{http.StatusOK, "<html>Proxy error</html>", "decode push gateway response"},
		{http.StatusUnauthorized, `{"code": 401}`, "status 401"},
		{http.StatusInternalServerError, "", "status 500"},
	} {
		gateway := startMockGateway(t, testCase.status, testCase.responseBody)

		err := gateway.sender.SendPush(t.Context(), buildPush(api.PushPlatformIos))

		require.ErrorContains(t, err, testCase.expectedError)
		require.NotErrorIs(t, err, notifications.ErrInvalidToken)
	}
}

func TestGatewayURLWithoutSchemeIsRefused(t *testing.T) {
	t.Parallel()
	config := notifications.GatewayConfig{URL: "gateway:8088/api/push"}

	_, err := notifications.NewGatewaySender(config, fake.NewFrozenClock(testserver.StartTime))

	require.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}
