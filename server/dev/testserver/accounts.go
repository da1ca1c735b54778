package testserver

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// GetLastEmail returns the most recently sent email.
func (s *Server) GetLastEmail(t testing.TB) mail.Message {
	t.Helper()
	messages := s.Mailbox.ListMessages()
	require.NotEmpty(t, messages)
	return messages[len(messages)-1]
}

// DeliverEmails runs the job that sends queued emails.
func (s *Server) DeliverEmails(t testing.TB) {
	t.Helper()
	require.NoError(t, mail.NewDeliveryJob(s.Pool, s.Clock, s.MailSender).Run(t.Context()))
}

// RequestSignInCode asks for a code and reads it from the subject of its email.
func (s *Server) RequestSignInCode(t testing.TB, email string) string {
	t.Helper()
	response, err := s.NewClient(t, nil).RequestSignInCodeWithResponse(t.Context(), api.SignInCodeInput{Email: email})
	require.NoError(t, err)
	require.Equal(t, http.StatusNoContent, response.StatusCode(), string(response.Body))
	return signInCodePattern.FindString(s.GetLastEmail(t).Subject)
}

// SignIn requests and verifies a code, as the app does.
func (s *Server) SignIn(t testing.TB, email string) *api.Session {
	t.Helper()
	input := api.VerifyCodeInput{Email: email, Code: s.RequestSignInCode(t, email)}
	response, err := s.NewClient(t, nil).VerifySignInCodeWithResponse(t.Context(), input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return response.JSON200
}
