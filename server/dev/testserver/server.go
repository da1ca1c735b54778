// Package testserver runs the real API over HTTP on a database of its own for each test.
package testserver

import (
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"

	"roundmark/server/dev/fake"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/database"
	"roundmark/server/internal/httpserver"
)

// StartTime is the time on a new server's clock: a Monday.
var StartTime = time.Date(2027, time.January, 11, 8, 0, 0, 0, time.UTC)

// Server is a running API with its fakes, and one organisation that has one site in London.
type Server struct {
	httpserver.Dependencies
	URL          string
	Queries      *database.Queries
	Sessions     auth.Sessions
	Clock        *fake.Clock
	Mailbox      *fake.Mailbox
	PushLog      *fake.PushLog
	Organisation database.Organisation
	Site         database.Site
}

// Option changes the configuration or dependencies before the server starts.
type Option func(*httpserver.Config, *httpserver.Dependencies)

// New starts a server that stops when the test ends.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	// Parallel tests share PostgreSQL's connection limit.
	pool, err := database.OpenPool(t.Context(), CreateDatabase(t)+"&pool_max_conns=4")
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	server := &Server{
		Queries: database.New(pool),
		Clock:   fake.NewFrozenClock(StartTime),
		Mailbox: &fake.Mailbox{},
		PushLog: &fake.PushLog{},
	}
	config := httpserver.Config{Secret: []byte("test-secret")}
	server.Dependencies = httpserver.Dependencies{
		Pool:        pool,
		Clock:       server.Clock,
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		MailSender:  server.Mailbox,
		PushSender:  server.PushLog,
		MediaBucket: memblob.OpenBucket(nil),
	}
	for _, applyOption := range options {
		applyOption(&config, &server.Dependencies)
	}
	handler, err := httpserver.New(config, server.Dependencies)
	require.NoError(t, err)
	httpServer := httptest.NewServer(handler)
	t.Cleanup(httpServer.Close)

	server.URL = httpServer.URL
	server.Sessions = auth.Sessions{Secret: config.Secret, Clock: server.Clock}
	return server.WithNewOrganisation(t)
}
