package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

const resultSignedIn = "signed_in"

// verifyCode returns resultSignedIn or the problem's code. Any goroutine may call it.
func verifyCode(t *testing.T, server *testserver.Server, email, code string) string {
	t.Helper()
	response, err := server.NewClient(t, nil).VerifySignInCodeWithResponse(t.Context(),
		api.VerifyCodeInput{Email: email, Code: code})
	if err != nil {
		return err.Error()
	}
	if response.JSON200 != nil {
		return resultSignedIn
	}
	return response.ApplicationProblemJSONDefault.Code
}

// verifyConcurrently sends code in requestCount simultaneous requests, and counts each result.
func verifyConcurrently(t *testing.T, server *testserver.Server, code string, requestCount int) map[string]int {
	t.Helper()
	results := make(chan string)
	for range requestCount {
		go func() { results <- verifyCode(t, server, testEmail, code) }()
	}
	countsByResult := map[string]int{}
	for range requestCount {
		countsByResult[<-results]++
	}
	return countsByResult
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestVerifyGivesNewUserSessionWithoutMembership(t *testing.T) {
	t.Parallel()

	session := testserver.New(t).SignIn(t, testEmail)

	require.Equal(t, testEmail, session.Email)
	require.Nil(t, session.Profile)
}

func TestVerifyComparesEmailTrimmedAndWithoutCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, " Ana@Example.com ")

	require.Equal(t, resultSignedIn, verifyCode(t, server, "ANA@example.COM", code))
}

func TestVerifyAcceptsRightCodeOnFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, testEmail)
	verifyConcurrently(t, server, buildWrongCode(code), 4)

	require.Equal(t, resultSignedIn, verifyCode(t, server, testEmail, code))
}

func TestVerifyRefusesRightCodeOnSixthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, testEmail)
	verifyConcurrently(t, server, buildWrongCode(code), 5)

	require.Equal(t, "code_attempts_exceeded", verifyCode(t, server, testEmail, code))
}

func TestVerifyCountsEveryConcurrentGuess(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, testEmail)

	countsByResult := verifyConcurrently(t, server, buildWrongCode(code), 30)

	require.Equal(t, map[string]int{"code_invalid": 4, "code_attempts_exceeded": 26}, countsByResult)
}

func TestVerifySignsInOnlyOneOfConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, testEmail)

	countsByResult := verifyConcurrently(t, server, code, 5)

	require.Equal(t, map[string]int{resultSignedIn: 1, "code_expired": 4}, countsByResult)
}

func TestVerifyRefusesUsedCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, testEmail)
	verifyCode(t, server, testEmail, code)

	require.Equal(t, "code_expired", verifyCode(t, server, testEmail, code))
}

func TestCodeLastsTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for age, expected := range map[time.Duration]string{
		10*time.Minute - time.Second: resultSignedIn,
		10 * time.Minute:             "code_expired",
	} {
		code := server.RequestSignInCode(t, testEmail)
		server.Clock.AdvanceTime(age)

		require.Equal(t, expected, verifyCode(t, server, testEmail, code), age)
	}
}

func TestResendInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	previousCode := server.RequestSignInCode(t, testEmail)
	server.RequestSignInCode(t, testEmail)

	require.Equal(t, "code_invalid", verifyCode(t, server, testEmail, previousCode))
}

func TestResendAllowsNewAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	verifyConcurrently(t, server, buildWrongCode(server.RequestSignInCode(t, testEmail)), 5)

	code := server.RequestSignInCode(t, testEmail)

	require.Equal(t, resultSignedIn, verifyCode(t, server, testEmail, code))
}

func TestCodeHashIsBoundToItsEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, "ben@example.com")
	server.ExecuteSQL(t, "UPDATE sign_in_codes SET email = $1", testEmail)

	require.Equal(t, "code_invalid", verifyCode(t, server, testEmail, code))
}

func TestVerifyIsLimitedPerNetwork(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(t, testEmail)
	verifyCode(t, server, "ben@example.com", code)
	exhaustNetworkLimits(t, server)

	require.Equal(t, "rate_limited", verifyCode(t, server, testEmail, code))
}
