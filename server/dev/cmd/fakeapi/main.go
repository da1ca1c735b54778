// Command fakeapi serves the in-memory API on a free loopback port until it is interrupted. Its
// first line of output is its address.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"roundmark/server/dev/fakeapi"
	"roundmark/server/internal/clock"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	server := fakeapi.StartServer(clock.System{})
	defer server.Close()

	fmt.Println(server.URL)
	<-ctx.Done()
	// Close alone would wait for a request that a timeout fault holds open.
	server.CloseClientConnections()
}
