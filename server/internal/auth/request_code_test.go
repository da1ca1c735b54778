package auth_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/apiclient"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/mail"
)

const testEmail = "ana@example.com"

func requestCode(
	t *testing.T, server *testserver.Server, email string, editors ...apiclient.RequestEditorFn,
) *apiclient.RequestSignInCodeResponse {
	t.Helper()
	response, err := server.NewClient(t, nil).RequestSignInCodeWithResponse(t.Context(),
		api.SignInCodeInput{Email: email}, editors...)
	require.NoError(t, err)
	return response
}

func requestCodes(t *testing.T, server *testserver.Server, codeCount int) {
	t.Helper()
	for range codeCount {
		server.RequestSignInCode(t, testEmail)
	}
}

func setForwardedFor(address string) apiclient.RequestEditorFn {
	return func(_ context.Context, request *http.Request) error {
		request.Header.Set("X-Forwarded-For", address)
		return nil
	}
}

// exhaustNetworkLimits uses up the allowance of every client address seen so far.
func exhaustNetworkLimits(t *testing.T, server *testserver.Server) {
	t.Helper()
	server.ExecuteSQL(t, "UPDATE rate_limits SET request_count = 10000 WHERE key LIKE '%_per_network:%'")
}

func TestRequestCodeRepliesAlikeToKnownAndUnknownEmails(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateMember(t, api.RoleWorker)

	known := requestCode(t, server, member.Session.Email)
	unknown := requestCode(t, server, testEmail)

	require.Equal(t, http.StatusNoContent, known.StatusCode())
	require.Equal(t, http.StatusNoContent, unknown.StatusCode())
}

func TestRequestCodeRejectsInvalidEmailAtItsField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, email := range []string{
		"", "ana", "ana@example", "ana@example..com", "ana@example.com,", "<ana@example.com>",
		"ana\x00@example.com", "ana@example.com\r\nBcc: eve@example.com",
	} {
		t.Run(email, func(t *testing.T) {
			response := requestCode(t, server, email)

			require.Equal(t, http.StatusBadRequest, response.StatusCode())
			require.Equal(t, "email", response.ApplicationProblemJSONDefault.Errors[0].Path)
		})
	}
}

func TestRequestCodeRefusesSixthCodeInFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	requestCodes(t, server, 5)
	server.Clock.AdvanceTime(5 * time.Minute)

	response := requestCode(t, server, strings.ToUpper(testEmail))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusTooManyRequests, "rate_limited")
	require.Equal(t, "600", response.HTTPResponse.Header.Get("Retry-After"))
	require.Len(t, server.Mailbox.ListMessages(), 5)
}

func TestRequestCodeRefusesTwentyFirstCodeInADay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 4 {
		requestCodes(t, server, 5)
		server.Clock.AdvanceTime(15 * time.Minute)
	}

	response := requestCode(t, server, testEmail)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusTooManyRequests, "rate_limited")
}

func TestRefusedCodeRequestsDoNotCountTowardsDailyLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 25 {
		requestCode(t, server, testEmail)
	}
	server.Clock.AdvanceTime(15 * time.Minute)

	response := requestCode(t, server, testEmail)

	require.Equal(t, http.StatusNoContent, response.StatusCode())
}

func TestWholeShiftSignsInBehindOneAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for index := range 200 {
		server.SignIn(t, fmt.Sprintf("worker%d@example.com", index))
	}

	require.Equal(t, 200, server.CountRows(t, "sessions"))
}

func TestNetworkLimitIgnoresForwardedAddressByDefault(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	requestCode(t, server, testEmail, setForwardedFor("203.0.113.1"))
	exhaustNetworkLimits(t, server)

	response := requestCode(t, server, "ben@example.com", setForwardedFor("203.0.113.2"))

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusTooManyRequests, "rate_limited")
}

func TestNetworkLimitAppliesPerClientBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(settings *httpserver.Config, _ *httpserver.Dependencies) {
		settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
	requestCode(t, server, testEmail, setForwardedFor("203.0.113.1"))
	exhaustNetworkLimits(t, server)

	sameClient := requestCode(t, server, "ben@example.com", setForwardedFor("203.0.113.1"))
	otherClient := requestCode(t, server, "ben@example.com", setForwardedFor("203.0.113.2"))

	require.Equal(t, http.StatusTooManyRequests, sameClient.StatusCode())
	require.Equal(t, http.StatusNoContent, otherClient.StatusCode())
}

func TestRequestCodeReportsSMTPOutageWithoutItsCause(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mailbox.SetError(errors.New("connection refused"))

	response := requestCode(t, server, testEmail)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault,
		http.StatusServiceUnavailable, "mail_unavailable")
	require.NotContains(t, string(response.Body), "connection refused")
}

func TestRequestCodeReportsUnknownMailboxAtEmailField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mailbox.SetError(mail.ErrUnknownRecipient)

	response := requestCode(t, server, testEmail)

	testserver.RequireProblem(t, response.ApplicationProblemJSONDefault, http.StatusBadRequest, "email_invalid")
}

func TestRetriesDuringSMTPOutageDoNotUseUpEmailLimits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mailbox.SetError(errors.New("connection refused"))
	for range 21 {
		requestCode(t, server, testEmail)
	}
	server.Mailbox.SetError(nil)

	response := requestCode(t, server, testEmail)

	require.Equal(t, http.StatusNoContent, response.StatusCode())
}

func TestFailedResendKeepsPreviousCodeValid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, testEmail)
	server.Mailbox.SetError(errors.New("connection refused"))
	requestCode(t, server, testEmail)

	require.Equal(t, resultSignedIn, verifyCode(t, server, testEmail, code))
}
