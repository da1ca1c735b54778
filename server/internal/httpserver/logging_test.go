package httpserver_test

import (
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
)

// logBuffer collects the output that the server's goroutines write while a test reads it.
type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// startLoggedServer records every log level. It omits durations, whose digits could equal a code.
func startLoggedServer(t *testing.T) (*testserver.Server, *logBuffer) {
	t.Helper()
	logs := &logBuffer{}
	handler := slog.NewTextHandler(logs, &slog.HandlerOptions{
		Level: slog.LevelDebug,
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			if attribute.Value.Kind() == slog.KindDuration {
				return slog.Attr{}
			}
			return attribute
		},
	})
	server := testserver.New(t, func(_ *httpserver.Config, dependencies *httpserver.Dependencies) {
		dependencies.Logger = slog.New(handler)
	})
	return server, logs
}

func TestRequestLogCarriesIDOfResponseHeader(t *testing.T) {
	t.Parallel()
	server, logs := startLoggedServer(t)

	response, err := server.CreateMember(t, api.RoleWorker).ListSitesWithResponse(t.Context())

	require.NoError(t, err)
	requestID := response.HTTPResponse.Header.Get("X-Request-Id")
	require.NotEmpty(t, requestID)
	require.Contains(t, logs.String(), "requestId="+requestID)
}

func TestSignInLogsNoCodeTokenOrEmail(t *testing.T) {
	t.Parallel()
	server, logs := startLoggedServer(t)
	client, email := server.NewClient(t, nil), "ana@example.com"

	code := server.RequestSignInCode(t, email)
	verified, err := client.VerifySignInCodeWithResponse(t.Context(), api.VerifyCodeInput{Email: email, Code: code})
	require.NoError(t, err)
	session := verified.JSON200
	_, err = server.NewClient(t, session).SignOutWithResponse(t.Context())
	require.NoError(t, err)
	_, err = client.RefreshSessionWithResponse(t.Context(), api.RefreshInput{RefreshToken: session.RefreshToken})
	require.NoError(t, err)

	require.Contains(t, logs.String(), "POST /auth/refresh")
	for _, secret := range []string{code, email, session.AccessToken, session.RefreshToken} {
		require.NotContains(t, logs.String(), secret)
	}
}

func TestLogsHoldNoRecordContentsOrSearchText(t *testing.T) {
	t.Parallel()
	server, logs := startLoggedServer(t)
	admin := server.CreateMember(t, api.RoleAdmin)

	_, err := admin.CreateInviteWithResponse(t.Context(), api.InviteInput{
		Email: "silva@example.com", Name: "Ana Silva", Role: api.RoleWorker, SiteIds: []uuid.UUID{},
	})
	require.NoError(t, err)
	_, err = admin.ListInvitesWithResponse(t.Context(), &api.ListInvitesParams{Search: new("silva")})
	require.NoError(t, err)

	require.Contains(t, logs.String(), "GET /invites")
	require.NotContains(t, strings.ToLower(logs.String()), "silva")
}

func TestLoggedDatabaseErrorHoldsNoValue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for expectedState, statement := range map[string]string{
		"22P02": "SELECT $1::text::uuid",
		"23502": "INSERT INTO organisations (name) VALUES ($1)",
	} {
		_, err := server.Pool.Exec(t.Context(), statement, "Ana Silva")
		var logs strings.Builder

		httpserver.NewLogger(&logs, slog.LevelInfo).Error("request failed", "error", err)

		require.Contains(t, logs.String(), "SQLSTATE "+expectedState)
		require.NotContains(t, logs.String(), "Silva")
	}
}
