package mail_test

import (
	"io"
	"net"
	"slices"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/mail"
)

// The recipients that make the server fail.
const (
	unknownRecipient         = "unknown@example.com"
	relayDeniedRecipient     = "relay-denied@example.com"
	earlyDisconnectRecipient = "early-disconnect@example.com"
	lateDisconnectRecipient  = "late-disconnect@example.com"
)

type receivedEmail struct {
	sender     string
	recipients []string
	data       []byte
}

// recordingSession is the server side of one SMTP connection.
type recordingSession struct {
	connection net.Conn
	email      receivedEmail
	received   chan<- receivedEmail
}

func (s *recordingSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.email.sender = sender
	return nil
}

func (s *recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch recipient {
	case unknownRecipient:
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no mailbox " + recipient}
	case relayDeniedRecipient:
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay access denied"}
	case earlyDisconnectRecipient:
		return s.connection.Close()
	}
	s.email.recipients = append(s.email.recipients, recipient)
	return nil
}

func (s *recordingSession) Data(reader io.Reader) (err error) {
	s.email.data, err = io.ReadAll(reader)
	s.received <- s.email
	return err
}

// Reset runs after the reply to a message is sent.
func (s *recordingSession) Reset() {
	if slices.Contains(s.email.recipients, lateDisconnectRecipient) {
		s.connection.Close()
	}
	s.email = receivedEmail{}
}

func (s *recordingSession) Logout() error { return nil }

// startSMTPServer runs an unencrypted server on loopback until the test ends.
func startSMTPServer(t *testing.T) (mail.SMTPConfig, <-chan receivedEmail) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	received := make(chan receivedEmail, 10)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &recordingSession{connection: connection.Conn(), received: received}, nil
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
