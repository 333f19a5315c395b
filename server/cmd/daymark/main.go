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

  serve                   apply pending migrations and serve the API
  reset-password <email>  give an account a random password, print it and end its sessions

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
	if len(arguments) == 2 && arguments[0] == "reset-password" {
		return resetPassword(ctx, os.Environ(), arguments[1], os.Stdout)
	}
	return errors.New(usage)
}
