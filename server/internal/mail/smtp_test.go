package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/mail"
)

type receivedEmail struct {
	sender     string
	recipients []string
	data       []byte
}

// recordingSession is the server side of one SMTP connection.
type recordingSession struct {
	email    receivedEmail
	received chan<- receivedEmail
}

func (s *recordingSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.email.sender = sender
	return nil
}

func (s *recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == "unknown@example.com" {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox: " + recipient}
	}
	s.email.recipients = append(s.email.recipients, recipient)
	return nil
}

func (s *recordingSession) Data(reader io.Reader) (err error) {
	s.email.data, err = io.ReadAll(reader)
	s.received <- s.email
	return err
}

func (s *recordingSession) Reset() { s.email = receivedEmail{} }

func (s *recordingSession) Logout() error { return nil }

// startSMTPServer runs an unencrypted server on loopback until the test ends.
func startSMTPServer(t *testing.T) (mail.SMTPConfig, <-chan receivedEmail) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	received := make(chan receivedEmail, 10)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &recordingSession{received: received}, nil
	}))
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, server.Close())
		require.NoError(t, <-serveErr)
	})
	return mail.SMTPConfig{
		Host:       "127.0.0.1",
		Port:       listener.Addr().(*net.TCPAddr).Port,
		From:       "Roundmark <no-reply@example.com>",
		Encryption: "none",
	}, received
}

func sendMessage(t *testing.T, settings mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.SendMail(t.Context(), message)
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

func TestSMTPSenderPreservesNonASCIITextAndLinks(t *testing.T) {
	t.Parallel()
	settings, received := startSMTPServer(t)
	expected := mail.Message{
		To: "ana@example.com", Subject: "Zoë invited you to 東京 Café", Body: "Olá roundmark://invite?code=3D0A1-B2C3D",
	}

	require.NoError(t, sendMessage(t, settings, expected))

	message := parseEmail(t, <-received)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	require.Equal(t, expected.Subject, subject)
	require.Equal(t, expected.Body, strings.TrimSpace(string(body)))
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
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)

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

	err := sendMessage(t, settings, mail.Message{To: "unknown@example.com"})

	require.ErrorContains(t, err, "SMTP status 550")
	require.NotContains(t, err.Error(), "unknown@example.com")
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
