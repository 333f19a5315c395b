package photo_test

import (
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/photo"
	"daymark/server/internal/testutil"
)

func listFiles(t *testing.T, server *testutil.Server, pattern string) []string {
	paths, err := filepath.Glob(filepath.Join(server.Config.PhotoDirectory, pattern))
	require.NoError(t, err)
	return paths
}

func countPhotos(t *testing.T, server *testutil.Server) int {
	return len(listFiles(t, server, "*/*/*.jpg"))
}

// saveWithFailedCommit leaves a pending photo without a record.
func saveWithFailedCommit(t *testing.T, server *testutil.Server, orgID uuid.UUID) {
	require.Error(t, server.Services.Photos.SaveWithRecord(t.Context(), server.DB, orgID, testutil.EncodeJPEG(t, 8, 8),
		func(tx *gorm.DB, _ string) error {
			// The failed statement aborts the transaction, so PostgreSQL refuses its commit.
			require.Error(t, tx.Exec("SELECT 1/0").Error)
			return nil
		}))
}

// createMarker gives a photo the state that a crash between commit and confirmation leaves.
func createMarker(t *testing.T, org *testutil.Org, ref string) {
	require.NoError(t, os.WriteFile(filepath.Join(org.Server.Config.PhotoDirectory, "pending", org.ID.String()+"_"+ref), nil, 0o600))
}

// sweepAfter runs the sweep as if every file had been written age ago.
func sweepAfter(t *testing.T, server *testutil.Server, age time.Duration) {
	for _, path := range append(listFiles(t, server, "pending/*"), listFiles(t, server, "*/*/*.jpg")...) {
		require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-age)))
	}
	require.NoError(t, server.Services.Photos.SweepOrphans(t.Context(), server.DB))
}

func TestSaveWithRecord_LeavesNoFileAfterRollback(t *testing.T) {
	server := testutil.NewServer(t)
	refusal := errors.New("refused")

	err := server.Services.Photos.SaveWithRecord(t.Context(), server.DB, orgID, testutil.EncodeJPEG(t, 8, 8),
		func(*gorm.DB, string) error { return refusal })

	assert.ErrorIs(t, err, refusal)
	assert.Zero(t, countPhotos(t, server))
	assert.Empty(t, listFiles(t, server, "pending/*"))
}

func TestSweepOrphans_DeletesOldPendingPhotoWithoutRecord(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	saveWithFailedCommit(t, org.Server, org.ID)

	sweepAfter(t, org.Server, 2*time.Hour)

	assert.Zero(t, countPhotos(t, org.Server))
	assert.Empty(t, listFiles(t, org.Server, "pending/*"))
}

func TestSweepOrphans_KeepsRecentPendingPhoto(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	saveWithFailedCommit(t, org.Server, org.ID)

	sweepAfter(t, org.Server, 50*time.Minute)

	assert.Equal(t, 1, countPhotos(t, org.Server))
}

func TestSweepOrphans_KeepsPhotoOfOpenTransaction(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	err := org.Server.Services.Photos.SaveWithRecord(t.Context(), org.Server.DB, org.ID, testutil.EncodeJPEG(t, 8, 8),
		func(tx *gorm.DB, _ string) error {
			// The photo is over an hour old, but was not yet that old when the transaction began.
			var transactionStart time.Time
			require.NoError(t, tx.Raw("SELECT now() FROM pg_sleep(0.1)").Scan(&transactionStart).Error)
			sweepAfter(t, org.Server, time.Hour+time.Since(transactionStart)-50*time.Millisecond)
			return nil
		})

	require.NoError(t, err)
	assert.Equal(t, 1, countPhotos(t, org.Server))
}

func TestSweepOrphans_ConfirmsPendingPhotosThatHaveRecords(t *testing.T) {
	marker := testutil.NewMarker(t)
	org := marker.Org
	marker.Send(nil).RequireStatus(http.StatusCreated)
	org.Enroll(org.Join(testutil.GenerateEmail()), testutil.Object{"code": "1042"})
	for _, path := range listFiles(t, org.Server, "*/*/*.jpg") {
		createMarker(t, org, strings.TrimSuffix(filepath.Base(path), ".jpg"))
	}

	sweepAfter(t, org.Server, 2*time.Hour)

	assert.Equal(t, 2, countPhotos(t, org.Server))
	assert.Empty(t, listFiles(t, org.Server, "pending/*"))
}

func TestSweepOrphans_KeepsPhotoThatOlderDatabaseLacks(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Send(nil).RequireStatus(http.StatusCreated)
	require.NoError(t, marker.Org.Server.DB.Exec("TRUNCATE marks CASCADE").Error)

	sweepAfter(t, marker.Org.Server, 48*time.Hour)

	assert.Equal(t, 1, countPhotos(t, marker.Org.Server))
}

func TestSweepOrphans_KeepsPendingPhotoOfUnknownOrg(t *testing.T) {
	server := testutil.NewServer(t)
	saveWithFailedCommit(t, server, orgID)

	sweepAfter(t, server, 48*time.Hour)

	assert.Equal(t, 1, countPhotos(t, server))
}

func TestRefTables_ListsEveryTableWithPhotoRef(t *testing.T) {
	var expected []string
	require.NoError(t, testutil.NewServer(t).DB.
		Raw("SELECT table_name FROM information_schema.columns WHERE column_name LIKE '%photo_ref%'").Scan(&expected).Error)

	assert.ElementsMatch(t, expected, photo.RefTables)
}
