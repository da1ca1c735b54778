// Package httpserver assembles the feature handlers into the HTTP API.
package httpserver

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"gocloud.dev/blob"

	"roundmark/server"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/mail"
	"roundmark/server/internal/media"
	"roundmark/server/internal/notifications"
)

// Config holds the settings of the API.
type Config struct {
	// Secret signs access tokens and keys the hashes of sign-in codes.
	Secret []byte
	// TrustedProxies lists the networks whose X-Forwarded-For header names the client.
	TrustedProxies []netip.Prefix
}

// Dependencies holds what the API needs from outside the process.
type Dependencies struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Logger     *slog.Logger
	MailSender mail.Sender
	// PushSender is nil when no push gateway is configured.
	PushSender  notifications.PushSender
	MediaBucket *blob.Bucket
	// Metrics is nil when no metrics are served.
	Metrics prometheus.Registerer
}

// New returns the handler for every operation in openapi.yaml.
func New(config Config, dependencies Dependencies) (http.Handler, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	sessions := auth.Sessions{Secret: config.Secret, Clock: dependencies.Clock}
	router := &contractRouter{
		ServeMux: http.NewServeMux(),
		contract: contract,
		sessions: sessions,
		queries:  database.New(dependencies.Pool),
		limiters: newConcurrencyLimiters(),
	}
	router.ServeMux.HandleFunc("/", writeRouteNotFound)

	operations := api.NewStrictHandlerWithOptions(newHandlers(sessions, dependencies),
		[]api.StrictMiddlewareFunc{media.AttachRequest},
		api.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  writeDecodingProblem,
			ResponseErrorHandlerFunc: writeProblem,
		})
	api.HandlerWithOptions(operations, api.StdHTTPServerOptions{
		BaseRouter:       router,
		ErrorHandlerFunc: writeDecodingProblem,
	})
	handler := logRequests(dependencies.Logger, measureRequests(dependencies.Metrics, recoverPanics(router)))
	handler, err = compressResponses(trackBodyStart(handler))
	if err != nil {
		return nil, err
	}
	return auth.RecordClientAddress(config.TrustedProxies, handler), nil
}
