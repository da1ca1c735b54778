package httpserver_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/httpserver"
)

// signallingListener closes its channel when the server stops accepting connections.
type signallingListener struct {
	net.Listener
	closed chan struct{}
}

func (l signallingListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestServeFinishesRequestInProgressAtShutdown(t *testing.T) {
	t.Parallel()
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := signallingListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startShutdown()
		<-listener.closed
		assert.NoError(t, r.Context().Err())
		w.WriteHeader(http.StatusCreated)
	})
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpserver.Serve(ctx, listener, handler) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusCreated, response.StatusCode)
	require.NoError(t, <-serveErr)
}

func TestServeReportsListenerFailure(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	err = httpserver.Serve(t.Context(), listener, http.NotFoundHandler())

	require.ErrorIs(t, err, net.ErrClosed)
}
