// Package database opens and migrates PostgreSQL, and holds the query helpers that features share.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"daymark/server/internal/clock"
	"daymark/server/migrations"
)

const (
	connectTimeout    = 5 * time.Second
	maxConnectionIdle = 5 * time.Minute
)

// Open connects to url with at most poolSize connections. GORM fills CreatedAt from clk.
func Open(url string, poolSize int, clk clock.Clock) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	config.RuntimeParams["timezone"] = "UTC"

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(prepareConnection))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdle)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log lines contain query parameters, which include hashes and personal data.
		Logger:                 logger.Discard,
		NowFunc:                clk.Now,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to database: %w", err)
	}
	return db, nil
}

func prepareConnection(ctx context.Context, connection *pgx.Conn) error {
	// Without this, pgx encodes each UUID parameter by way of its text.
	pgxuuid.Register(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// Compiling a report's query takes longer than running it.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock lets several instances call it at once.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	const retryPeriodSeconds, retryCount = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryPeriodSeconds, retryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	// The provider is not closed, because that would close the shared pool.
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
