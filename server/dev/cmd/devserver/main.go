// Command devserver runs the real API with fake mail and push, demo data and the /dev routes.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"gocloud.dev/blob/fileblob"
	"golang.org/x/sync/errgroup"

	"roundmark/server/dev/fake"
	"roundmark/server/dev/seed"
	"roundmark/server/internal/access"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/jobs"
	"roundmark/server/internal/mail"
)

var (
	listenAddress  = flag.String("listen", ":8080", "address to listen on")
	mediaDirectory = flag.String("media-directory", ".dev-media", "directory for uploaded files")
	webDirectory   = flag.String("web-directory", "", "exported browser preview to serve beside the API")
	shouldSeed     = flag.Bool("seed", true, "create the demo organisation if it is missing")
	isTemporary    = flag.Bool("temporary-database", false, "use a new database and drop it on exit")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		// pgx reports each connection attempt on its own line.
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///roundmark_dev")
	pool, closeDatabase, err := openDatabase(ctx, databaseURL, *isTemporary)
	if err != nil {
		return err
	}
	defer closeDatabase()
	bucket, err := fileblob.OpenBucket(*mediaDirectory, &fileblob.Options{CreateDir: true, NoTempDir: true})
	if err != nil {
		return fmt.Errorf("open media directory: %w", err)
	}
	defer bucket.Close()

	server := &devServer{
		config:  httpserver.Config{Secret: []byte("development-secret")},
		clock:   fake.NewRunningClock(),
		mailbox: &fake.Mailbox{},
		pushLog: &fake.PushLog{},
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	server.dependencies = httpserver.Dependencies{
		Pool:        pool,
		Clock:       server.clock,
		Logger:      logger,
		MailSender:  printingSender{server.mailbox},
		PushSender:  server.pushLog,
		MediaBucket: bucket,
	}
	if *shouldSeed {
		if err := server.prepareDemo(ctx); err != nil {
			return fmt.Errorf("seed demo organisation: %w", err)
		}
	}
	handler, err := server.buildHandler(*webDirectory)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", *listenAddress)
	if err != nil {
		return err
	}
	printBanner(listener.Addr().(*net.TCPAddr).Port)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, listener, handler) })
	group.Go(func() error {
		return jobs.RunScheduler(ctx, pool, logger, httpserver.ListJobs(server.config, server.dependencies))
	})
	return group.Wait()
}

func printBanner(port int) {
	fmt.Printf("API listening on http://localhost:%d\n", port)
	if !*shouldSeed {
		return
	}
	fmt.Println("Test logins (sign-in codes are printed here):")
	for _, role := range access.AllRoles {
		fmt.Printf("  %-10s %s\n", role, seed.GetLoginEmail(role))
	}
}

// printingSender prints each email, so that a developer can read its code.
type printingSender struct {
	next mail.Sender
}

func (p printingSender) SendMail(ctx context.Context, message mail.Message) error {
	fmt.Printf("Email to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	return p.next.SendMail(ctx, message)
}
