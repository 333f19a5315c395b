package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/testutil"
)

func TestMigrate_SucceedsOnTwoInstancesAtOnce(t *testing.T) {
	url := testutil.CreateEmptyDatabase(t)
	var group errgroup.Group
	for range 2 {
		db, err := database.Open(url, 2, clock.System{})
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, database.Close(db)) })
		group.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	assert.NoError(t, group.Wait())
}

func TestIsTransient_DistinguishesLostConnectionFromInvalidQuery(t *testing.T) {
	db := testutil.NewServer(t).DB

	assert.True(t, database.IsTransient(db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error))
	assert.False(t, database.IsTransient(db.Exec("SELECT missing_column").Error))
}
