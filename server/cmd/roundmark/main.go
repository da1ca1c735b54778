// Command roundmark is the Roundmark server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"roundmark/server/internal/config"
	"roundmark/server/internal/database"
)

var errUsage = errors.New("usage: roundmark serve | migrate | verify-log")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	if len(args) == 0 {
		return errUsage
	}
	switch args[0] {
	case "serve":
		return runServer(ctx)
	case "migrate":
		return runMigrations()
	case "verify-log":
		return runVerifyLog(ctx, args[1:], os.Stdout)
	default:
		return errUsage
	}
}

func runMigrations() error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	return database.ApplyMigrations(settings.DatabaseURL)
}
