// Package testutil runs the real router on a real PostgreSQL database for tests, with a fake
// clock. It imports every feature, so use it from external test packages (package x_test).
package testutil

import (
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"daymark/server/internal/app"
	"daymark/server/internal/config"
	"daymark/server/internal/httpapi"
)

// Server is a server instance that listens on a loopback port.
type Server struct {
	URL      string
	Config   config.Config
	DB       *gorm.DB
	Clock    *FakeClock
	Services *httpapi.Server
	// Stop shuts the instance down before the end of the test.
	Stop func()

	t        testing.TB
	options  app.Options
	instance *app.App
}

// NewServer starts a server on a new database. Each configure function may change its options.
func NewServer(t testing.TB, configure ...func(*app.Options)) *Server {
	t.Helper()
	options := app.Options{
		Config: config.Config{
			DatabaseURL:      CreateDatabase(t),
			DatabasePoolSize: poolSize,
			TokenSecret:      "test-token-secret-0123456789abcdef",
			PINSecret:        "test-pin-secret-0123456789abcdefgh",
			PhotoDirectory:   t.TempDir(),
		},
		Clock:            NewFakeClock(),
		Logger:           slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		PasswordHashCost: bcrypt.MinCost,
	}
	for _, apply := range configure {
		apply(&options)
	}
	return startServer(t, options)
}

// StartInstance starts another instance with the same database, photo directory and clock.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	return startServer(s.t, s.options)
}

func startServer(t testing.TB, options app.Options) *Server {
	t.Helper()
	instance, err := app.Start(t.Context(), options)
	require.NoError(t, err)
	listener := httptest.NewServer(instance.Handler)
	stop := sync.OnceFunc(func() {
		listener.Close()
		require.NoError(t, instance.Stop())
	})
	t.Cleanup(stop)

	return &Server{
		URL:      listener.URL,
		Config:   options.Config,
		DB:       instance.Services.DB,
		Clock:    options.Clock.(*FakeClock),
		Services: instance.Services,
		Stop:     stop,
		t:        t,
		options:  options,
		instance: instance,
	}
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// WaitForBlockedQueries returns once expectedCount queries are waiting for a lock.
func (s *Server) WaitForBlockedQueries(expectedCount int64) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var blockedCount int64
		s.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount)
		return blockedCount == expectedCount
	}, WaitTimeout, 10*time.Millisecond)
}
