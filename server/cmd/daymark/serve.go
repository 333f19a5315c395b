package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"time"

	"daymark/server/internal/app"
	"daymark/server/internal/auth"
	"daymark/server/internal/clock"
	"daymark/server/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = time.Minute
	writeTimeout      = 5 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// serve runs the server until ctx is done, then finishes the requests in progress.
func serve(ctx context.Context, environ []string, logOutput io.Writer) (err error) {
	settings, err := config.Load(environ)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel}))

	instance, err := app.Start(ctx, app.Options{
		Config: settings, Clock: clock.System{}, Logger: logger, PasswordHashCost: auth.PasswordHashCost,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Stop()) }()
	if err := instance.StartJobs(ctx, settings.RedisURL); err != nil {
		return err
	}

	serveError := make(chan error, 2)
	if settings.MetricsAddress != "" {
		metricsServer, err := startHTTPServer(settings.MetricsAddress, instance.MetricsHandler, logger, serveError)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		defer metricsServer.Close()
		logger.Info("serving metrics", "address", metricsServer.Addr)
	}
	server, err := startHTTPServer(settings.HTTPAddress, instance.Handler, logger, serveError)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", server.Addr)

	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests: %w", err), server.Close())
	}
	return nil
}

// startHTTPServer serves handler in the background, and sends the error that ends it to serveError.
func startHTTPServer(address string, handler http.Handler, logger *slog.Logger, serveError chan<- error) (*http.Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, err
	}
	server := &http.Server{
		Addr:              listener.Addr().String(),
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	go func() { serveError <- server.Serve(listener) }()
	return server, nil
}
