package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/migrations"
)

const defaultDatabaseURL = "postgres:///postgres"

// poolSize keeps concurrently tested packages below PostgreSQL's default of 100 connections.
const poolSize = 5

// CreateDatabase returns the URL of a new migrated database, which is dropped after the test. It
// is created on the PostgreSQL server of DATABASE_URL, or on the local one.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := prepareTemplate()
	require.NoError(t, err, "tests need PostgreSQL: start it, or set DATABASE_URL")
	return copyDatabase(t, template)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return copyDatabase(t, "template0")
}

func copyDatabase(t testing.TB, template string) string {
	t.Helper()
	name := "daymark_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeStatement("CREATE DATABASE "+name+" TEMPLATE "+template))
	t.Cleanup(func() { require.NoError(t, executeStatement("DROP DATABASE "+name+" WITH (FORCE)")) })
	return buildDatabaseURL(name)
}

// prepareTemplate returns the name of a database that holds the current migrations. Test
// processes share it, and a changed migration gets a new one.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	name, err := computeTemplateName()
	if err != nil {
		return "", err
	}
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildDatabaseURL("postgres"))
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
})

// createTemplate migrates under a temporary name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	draftName := name + "_draft"
	if err := errors.Join(executeStatement("DROP DATABASE IF EXISTS "+draftName), executeStatement("CREATE DATABASE "+draftName)); err != nil {
		return err
	}
	db, err := database.Open(buildDatabaseURL(draftName), poolSize, clock.System{})
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	return executeStatement("ALTER DATABASE " + draftName + " RENAME TO " + name)
}

func computeTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		digest.Write(append([]byte(fileName), content...))
	}
	return fmt.Sprintf("daymark_template_%x", digest.Sum(nil)[:8]), nil
}

func executeStatement(statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildDatabaseURL("postgres"))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func buildDatabaseURL(name string) string {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		panic(fmt.Errorf("parse DATABASE_URL: %w", err))
	}
	address.Path = "/" + name
	return address.String()
}
