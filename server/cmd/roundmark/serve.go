package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// for MEDIA_URL.
	_ "gocloud.dev/blob/s3blob"   // Registers s3:// for MEDIA_URL.
	"golang.org/x/sync/errgroup"

	"roundmark/server/internal/clock"
	"roundmark/server/internal/config"
	"roundmark/server/internal/database"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/jobs"
	"roundmark/server/internal/mail"
	"roundmark/server/internal/notifications"
)

// runServer migrates the database, then serves the API and runs the jobs until ctx is cancelled.
func runServer(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	logger := httpserver.NewLogger(os.Stdout, settings.LogLevel)
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	var pushSender notifications.PushSender
	if settings.PushGateway.URL != "" {
		if pushSender, err = notifications.NewGatewaySender(settings.PushGateway, clock.System{}); err != nil {
			return err
		}
	}
	bucket, err := blob.OpenBucket(ctx, settings.MediaURL)
	if err != nil {
		return fmt.Errorf("open MEDIA_URL: %w", err)
	}
	defer bucket.Close()
	if err := database.ApplyMigrations(settings.DatabaseURL); err != nil {
		return err
	}
	pool, err := database.OpenPool(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	metrics := httpserver.NewMetricsRegistry(pool)
	apiConfig := httpserver.Config{Secret: []byte(settings.Secret), TrustedProxies: settings.TrustedProxies}
	dependencies := httpserver.Dependencies{
		Pool:        pool,
		Clock:       clock.System{},
		Logger:      logger,
		MailSender:  mailSender,
		PushSender:  pushSender,
		MediaBucket: bucket,
		Metrics:     metrics,
	}
	handler, err := httpserver.New(apiConfig, dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, listener, handler) })
	group.Go(func() error {
		return jobs.RunScheduler(ctx, pool, logger, httpserver.ListJobs(apiConfig, dependencies))
	})
	if settings.MetricsAddress != "" {
		group.Go(func() error { return serveMetrics(ctx, settings.MetricsAddress, metrics, logger) })
	}
	return group.Wait()
}

func serveMetrics(ctx context.Context, address string, metrics prometheus.Gatherer, logger *slog.Logger) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	logger.Info("serving metrics", "address", listener.Addr().String())
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
	return httpserver.Serve(ctx, listener, router)
}
