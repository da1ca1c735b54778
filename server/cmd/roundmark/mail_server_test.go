package main_test

import (
	"io"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/fake"
	"roundmark/server/internal/mail"
)

// mailServer stores what it receives over SMTP. It keeps its port across restarts.
type mailServer struct {
	*smtp.Server
	address *net.TCPAddr
	mailbox fake.Mailbox
}

func newMailServer(t *testing.T) *mailServer {
	server := &mailServer{address: &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)}}
	server.startListening(t)
	return server
}

func (s *mailServer) startListening(t *testing.T) {
	listener, err := net.ListenTCP("tcp", s.address)
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		storeMessage := func(message mail.Message) error { return s.mailbox.SendMail(t.Context(), message) }
		return &mailSession{storeMessage: storeMessage}, nil
	}))
	s.Server, s.address = server, listener.Addr().(*net.TCPAddr)
	go func() { assert.NoError(t, server.Serve(listener)) }()
	t.Cleanup(func() { server.Close() })
}

func (s *mailServer) listSubjects(recipient string) []string {
	var subjects []string
	for _, message := range s.mailbox.ListMessages() {
		if message.To == "<"+recipient+">" {
			subjects = append(subjects, message.Subject)
		}
	}
	return subjects
}

// mailSession implements smtp.Session.
type mailSession struct {
	storeMessage func(mail.Message) error
}

func (s *mailSession) Data(reader io.Reader) error {
	email, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	return s.storeMessage(mail.Message{To: email.Header.Get("To"), Subject: email.Header.Get("Subject")})
}

func (*mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*mailSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*mailSession) Reset()                               {}
func (*mailSession) Logout() error                        { return nil }
