package privacy

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/jobs"
	"daymark/server/internal/model"
)

// photoBatch names files that no record refers to any longer.
type photoBatch struct {
	OrgID     uuid.UUID `json:"orgId"`
	PhotoRefs []string  `json:"photoRefs"`
}

var removePhotosJob = jobs.Kind[photoBatch]{Name: "privacy:remove-photos"}

// PurgeExpiredPhotos deletes the photos of marks that are past their organisation's retention. Age
// counts from arrival, so that a phone's wrong clock neither shortens nor extends it.
func (s *Service) PurgeExpiredPhotos(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var orgIDs []uuid.UUID
	if err := db.Model(&model.Organisation{}).Where("photo_retention_days > 0").Pluck("id", &orgIDs).Error; err != nil {
		return fmt.Errorf("list organisations with a photo retention: %w", err)
	}
	var failures []error
	for _, orgID := range orgIDs {
		if err := purgeOrgPhotos(db, orgID, s.clock.Now()); err != nil {
			failures = append(failures, fmt.Errorf("purge photos of organisation %s: %w", orgID, err))
		}
	}
	return errors.Join(failures...)
}

// expiredMarksSQL reads the retention for each batch, so that extending it stops a running purge.
// It skips the marks that a correction holds, which the next run takes.
const expiredMarksSQL = `
SELECT id, photo_ref FROM marks
WHERE org_id = @orgID AND photo_ref IS NOT NULL AND received_at <= (
	SELECT CAST(@now AS timestamptz) - nullif(photo_retention_days, 0) * interval '24 hours' FROM organisations WHERE id = @orgID)
ORDER BY received_at LIMIT @limit FOR NO KEY UPDATE SKIP LOCKED`

func purgeOrgPhotos(db *gorm.DB, orgID uuid.UUID, now time.Time) error {
	for {
		var photoRefs []string
		err := db.Transaction(func(tx *gorm.DB) (err error) {
			photoRefs, err = detachMarkPhotos(tx, tx.Raw(expiredMarksSQL, map[string]any{"orgID": orgID, "now": now, "limit": batchSize}))
			if err != nil {
				return err
			}
			return enqueuePhotoRemoval(tx, orgID, photoRefs)
		})
		if err != nil || len(photoRefs) < batchSize {
			return err
		}
	}
}

// detachMarkPhotos clears photo_ref in the marks that selection returns as (id, photo_ref), and
// returns the previous values.
func detachMarkPhotos(tx, selection *gorm.DB) ([]string, error) {
	var photoRefs []string
	err := tx.Raw(`
		WITH selected AS MATERIALIZED (?)
		UPDATE marks SET photo_ref = NULL FROM selected WHERE marks.id = selected.id
		RETURNING selected.photo_ref`, selection).Scan(&photoRefs).Error
	return photoRefs, err
}

func enqueuePhotoRemoval(tx *gorm.DB, orgID uuid.UUID, photoRefs []string) error {
	for batch := range slices.Chunk(photoRefs, batchSize) {
		if err := removePhotosJob.Enqueue(tx, photoBatch{OrgID: orgID, PhotoRefs: batch}); err != nil {
			return err
		}
	}
	return nil
}

// removePhotos also ends the thumbnails, which are scaled from the file on each request.
func (s *Service) removePhotos(_ context.Context, batch photoBatch) error {
	for _, photoRef := range batch.PhotoRefs {
		if err := s.photos.Remove(batch.OrgID, photoRef); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("remove photo %s: %w", photoRef, err)
		}
	}
	return nil
}
