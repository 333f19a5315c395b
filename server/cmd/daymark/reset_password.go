package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"

	"daymark/server/internal/app"
	"daymark/server/internal/auth"
	"daymark/server/internal/clock"
	"daymark/server/internal/config"
)

// resetPassword generates the password, because an argument would stay in the shell's history.
func resetPassword(ctx context.Context, environ []string, email string, output io.Writer) (err error) {
	settings, err := config.Load(environ)
	if err != nil {
		return err
	}
	instance, err := app.Start(ctx, app.Options{
		Config: settings, Clock: clock.System{}, Logger: slog.Default(), PasswordHashCost: auth.PasswordHashCost,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Stop()) }()

	credentials, err := instance.Services.Auth.ResetPasswordByEmail(ctx, email)
	if err != nil {
		return fmt.Errorf("reset password of %q: %w", email, err)
	}
	_, err = fmt.Fprintf(output, "New password for %s: %s\n", credentials.Email, credentials.Password)
	return err
}
