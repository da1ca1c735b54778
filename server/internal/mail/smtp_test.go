package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/mail"
)

func newSMTPSender(t *testing.T, settings mail.SMTPConfig) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender
}

func sendMessage(t *testing.T, settings mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	return newSMTPSender(t, settings).SendMail(t.Context(), message)
}

func parseEmail(t *testing.T, email receivedEmail) *netmail.Message {
	t.Helper()
	message, err := netmail.ReadMessage(bytes.NewReader(email.data))
	require.NoError(t, err)
	return message
}

func TestSMTPSenderSetsEnvelope(t *testing.T) {
	t.Parallel()
	settings, received := startSMTPServer(t)

	require.NoError(t, sendMessage(t, settings, mail.Message{To: "o'brien+site@example.com", Subject: "Hello"}))

	email := <-received
	require.Equal(t, "no-reply@example.com", email.sender)
	require.Equal(t, []string{"o'brien+site@example.com"}, email.recipients)
}

func TestSMTPSenderPreservesNonASCIISubject(t *testing.T) {
	t.Parallel()
	settings, received := startSMTPServer(t)
	const expectedSubject = "Zoë invited you to 東京 Café"

	require.NoError(t, sendMessage(t, settings, mail.Message{To: "ana@example.com", Subject: expectedSubject}))

	subject, err := new(mime.WordDecoder).DecodeHeader(parseEmail(t, <-received).Header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, expectedSubject, subject)
}

func TestSMTPSenderPreservesBody(t *testing.T) {
	t.Parallel()
	settings, received := startSMTPServer(t)
	const expectedBody = "Olá roundmark://invite?code=3D0A1-B2C3D"

	require.NoError(t, sendMessage(t, settings, mail.Message{To: "ana@example.com", Body: expectedBody}))

	body, err := io.ReadAll(quotedprintable.NewReader(parseEmail(t, <-received).Body))
	require.NoError(t, err)
	require.Equal(t, expectedBody, strings.TrimSpace(string(body)))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	settings, received := startSMTPServer(t)

	err := sendMessage(t, settings, mail.Message{To: "ana@example.com", Subject: "Hi\r\nBcc: eve@example.com"})

	require.NoError(t, err)
	email := <-received
	require.Empty(t, parseEmail(t, email).Header.Get("Bcc"))
	require.Equal(t, []string{"ana@example.com"}, email.recipients)
}

func TestSMTPSenderSendsConcurrently(t *testing.T) {
	t.Parallel()
	settings, received := startSMTPServer(t)
	sender := newSMTPSender(t, settings)

	var sends sync.WaitGroup
	for range 8 {
		sends.Go(func() { assert.NoError(t, sender.SendMail(t.Context(), mail.Message{To: "ana@example.com"})) })
	}
	sends.Wait()

	require.Len(t, received, 8)
}

func TestSMTPSenderReportsRejectionWithoutRecipient(t *testing.T) {
	t.Parallel()
	settings, _ := startSMTPServer(t)

	err := sendMessage(t, settings, mail.Message{To: unknownRecipient})

	require.ErrorContains(t, err, "SMTP status 550")
	require.NotContains(t, err.Error(), unknownRecipient)
}

func TestSMTPSenderIgnoresDisconnectAfterAcceptance(t *testing.T) {
	t.Parallel()
	settings, received := startSMTPServer(t)

	err := sendMessage(t, settings, mail.Message{To: lateDisconnectRecipient})

	require.NoError(t, err)
	require.Len(t, received, 1)
}

func TestSMTPSenderReportsDisconnectBeforeAcceptance(t *testing.T) {
	t.Parallel()
	settings, _ := startSMTPServer(t)

	err := sendMessage(t, settings, mail.Message{To: earlyDisconnectRecipient})

	require.EqualError(t, err, "sending SMTP RCPT TO command: connection closed or timed out")
}

func TestSMTPSenderNeverFallsBackToPlainText(t *testing.T) {
	t.Parallel()
	for _, encryption := range []string{"starttls", "tls"} {
		t.Run(encryption, func(t *testing.T) {
			settings, received := startSMTPServer(t)
			settings.Encryption = encryption

			err := sendMessage(t, settings, mail.Message{To: "ana@example.com"})

			require.Error(t, err)
			require.Empty(t, received)
		})
	}
}

func TestNewSMTPSenderNamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for expected, settings := range map[string]mail.SMTPConfig{
		"SMTP_FROM":       {Host: "localhost", Port: 587, From: "Roundmark", Encryption: "tls"},
		"SMTP_ENCRYPTION": {Host: "localhost", Port: 587, From: "no-reply@example.com", Encryption: "ssl"},
	} {
		_, err := mail.NewSMTPSender(settings)

		require.ErrorContains(t, err, expected)
	}
}
