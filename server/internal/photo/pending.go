package photo

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
)

// A photo is pending from before its write until its record is known to have committed. For that
// time it has an empty marker file, <directory>/pending/<org id>_<ref>. Only a pending photo can
// be swept, so a database that lacks records, such as an older backup, causes no loss of photos.
const (
	pendingDirectoryName = "pending"
	markerNameSeparator  = "_"
	// minOrphanAge exceeds saveTimeout by far more than any difference between the servers' clocks.
	minOrphanAge = time.Hour
)

// RefTables lists every table that has a photo_ref column.
var RefTables = []string{"employees", "enrollments", "marks"}

// A transaction begins within saveTimeout of its photo's write, so no open one holds an older photo's ref.
const oldestTransactionSQL = `
SELECT least(now(), min(xact_start)) FROM pg_stat_activity
WHERE datname = current_database() AND backend_type = 'client backend'`

// Confirm ends the pending state of a photo whose record has committed.
func (s *Store) Confirm(orgID uuid.UUID, ref string) {
	_ = os.Remove(s.buildMarkerPath(orgID, ref)) // SweepOrphans removes a marker that remains.
}

// SweepOrphans deletes the pending photos whose records can no longer commit. It skips an
// organisation that the database does not have.
func (s *Store) SweepOrphans(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	var oldestTransactionStart time.Time
	if err := db.Raw(oldestTransactionSQL).Scan(&oldestTransactionStart).Error; err != nil {
		return fmt.Errorf("find oldest open transaction: %w", err)
	}
	idsByOrg, err := s.listPending(oldestTransactionStart.Add(-minOrphanAge))
	if err != nil {
		return fmt.Errorf("list pending photos: %w", err)
	}
	for orgID, ids := range idsByOrg {
		err = errors.Join(err, s.sweepOrg(db, orgID, ids))
	}
	return err
}

func (s *Store) sweepOrg(db *gorm.DB, orgID uuid.UUID, pendingIDs []uuid.UUID) error {
	var orgCount int64
	if err := db.Table("organisations").Where("id = ?", orgID).Count(&orgCount).Error; err != nil || orgCount == 0 {
		return err
	}
	var storedRefs []string
	for _, table := range RefTables {
		var refs []string
		err := db.Table(table).
			Where("org_id = ? AND photo_ref = ANY (string_to_array(?, ','))", orgID, strings.Join(uuid.UUIDs(pendingIDs).Strings(), ",")).
			Pluck("photo_ref", &refs).Error
		if err != nil {
			return fmt.Errorf("find pending photos in %s: %w", table, err)
		}
		storedRefs = append(storedRefs, refs...)
	}
	for _, id := range pendingIDs {
		if slices.Contains(storedRefs, id.String()) {
			s.Confirm(orgID, id.String())
		} else if err := s.removePending(orgID, id); err != nil {
			return fmt.Errorf("remove orphan photo: %w", err)
		}
	}
	return nil
}

// listPending returns the ids of the pending photos that were written before cutoff.
func (s *Store) listPending(cutoff time.Time) (map[uuid.UUID][]uuid.UUID, error) {
	markers, err := os.ReadDir(filepath.Join(s.directory, pendingDirectoryName))
	if err != nil {
		return nil, err
	}
	idsByOrg := map[uuid.UUID][]uuid.UUID{}
	for _, marker := range markers {
		orgText, ref, _ := strings.Cut(marker.Name(), markerNameSeparator)
		orgID, orgError := uuid.Parse(orgText)
		id, refError := uuid.Parse(ref)
		// Info fails for a marker that has been removed since ReadDir.
		info, infoError := marker.Info()
		if errors.Join(orgError, refError, infoError) == nil && info.ModTime().Before(cutoff) {
			idsByOrg[orgID] = append(idsByOrg[orgID], id)
		}
	}
	return idsByOrg, nil
}

// writePending does not sync the marker: losing it in a power failure leaves only an unused photo.
func (s *Store) writePending(orgID, id uuid.UUID, content []byte) error {
	err := os.WriteFile(s.buildMarkerPath(orgID, id.String()), nil, fileMode)
	if err == nil {
		err = s.writeFile(s.buildPath(orgID, id), content)
	}
	if err != nil {
		return fmt.Errorf("write photo: %w: %w", err, apperror.ErrUnavailable)
	}
	return nil
}

// removePending keeps the marker unless the photo is gone.
func (s *Store) removePending(orgID, id uuid.UUID) error {
	if err := os.Remove(s.buildPath(orgID, id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return os.Remove(s.buildMarkerPath(orgID, id.String()))
}

func (s *Store) buildMarkerPath(orgID uuid.UUID, ref string) string {
	return filepath.Join(s.directory, pendingDirectoryName, orgID.String()+markerNameSeparator+ref)
}
