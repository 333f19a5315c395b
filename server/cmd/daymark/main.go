// Command daymark runs the Daymark server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `usage: daymark <command>

  serve    apply pending migrations and serve the API

required environment variables: DATABASE_URL, TOKEN_SECRET, PIN_SECRET`

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if len(arguments) == 1 && arguments[0] == "serve" {
		return serve(ctx, os.Environ(), os.Stderr)
	}
	return errors.New(usage)
}
