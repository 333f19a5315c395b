// Package app wires the services together, for the server command and for tests.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"slices"

	"daymark/server/internal/clock"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/httpapi"
	"daymark/server/internal/metrics"
)

// Options holds the settings and the dependencies that tests replace.
type Options struct {
	Config           config.Config
	Clock            clock.Clock
	Logger           *slog.Logger
	PasswordHashCost int
}

// App is one running server instance, without its listener.
type App struct {
	Handler        http.Handler
	MetricsHandler http.Handler
	Services       *httpapi.Server
	// stopWorkers holds the stop function of each background worker, in starting order.
	stopWorkers []func()
}

// Start connects to the database, applies pending migrations and starts the event hub.
func Start(ctx context.Context, options Options) (_ *App, err error) {
	db, err := database.Open(options.Config.DatabaseURL, options.Config.DatabasePoolSize, options.Clock)
	if err != nil {
		return nil, err
	}
	defer func() {
		if err != nil {
			err = errors.Join(err, database.Close(db))
		}
	}()
	if err := database.Migrate(ctx, db); err != nil {
		return nil, err
	}

	services, err := newServices(db, options)
	if err != nil {
		return nil, err
	}
	registerJobs(services)
	registry, err := metrics.NewRegistry(db, options.Clock, services.Hub.CountSockets)
	if err != nil {
		return nil, err
	}
	handler, err := httpapi.NewRouter(services, options.Config.TrustedProxies, registry)
	if err != nil {
		return nil, err
	}
	stopHub, err := services.Hub.Start(ctx, db, options.Config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	return &App{Handler: handler, MetricsHandler: registry.NewHandler(), Services: services, stopWorkers: []func(){stopHub}}, nil
}

// StartJobs starts running background jobs through the Redis at redisURL.
func (a *App) StartJobs(ctx context.Context, redisURL string) error {
	stop, err := a.Services.Jobs.Start(ctx, redisURL)
	if err != nil {
		return err
	}
	a.stopWorkers = append(a.stopWorkers, stop)
	return nil
}

// Stop ends the background workers and the sockets, then closes the database. Call it after the
// HTTP server has finished its requests.
func (a *App) Stop() error {
	for _, stop := range slices.Backward(a.stopWorkers) {
		stop()
	}
	return database.Close(a.Services.DB)
}
