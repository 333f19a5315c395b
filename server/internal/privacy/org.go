package privacy

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

// EraseDueOrgs erases the organisations whose grace period has ended. The organisation's own row
// goes last, so the next run resumes an erasure that was interrupted.
func (s *Service) EraseDueOrgs(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var orgIDs []uuid.UUID
	// The lock waits for a cancellation that was made in the last moment and has not committed.
	err := db.Model(&model.Organisation{}).Clauses(clause.Locking{Strength: "SHARE"}).
		Where("deletion_due_at <= ?", s.clock.Now()).Order("deletion_due_at").Pluck("id", &orgIDs).Error
	if err != nil {
		return fmt.Errorf("list organisations due for erasure: %w", err)
	}
	var failures []error
	for _, orgID := range orgIDs {
		if err := s.eraseOrg(db, orgID); err != nil {
			failures = append(failures, fmt.Errorf("erase organisation %s: %w", orgID, err))
		}
	}
	return errors.Join(failures...)
}

// revokeAccessSQL keeps every caller from reading or adding to a partly erased organisation.
const revokeAccessSQL = `
WITH removed_users AS (
	UPDATE users SET removed_at = @now WHERE org_id = @orgID AND removed_at IS NULL
), revoked_devices AS (
	UPDATE devices SET status = 'revoked' WHERE org_id = @orgID
), revoked_keys AS (
	UPDATE api_keys SET revoked_at = @now WHERE org_id = @orgID
)
UPDATE organisations SET join_code = gen_random_uuid() WHERE id = @orgID`

const deleteOrgSQL = `
WITH deleted AS (DELETE FROM organisations WHERE id = ? RETURNING id)
INSERT INTO org_erasures (erased_at) SELECT ? FROM deleted`

func (s *Service) eraseOrg(db *gorm.DB, orgID uuid.UUID) error {
	if err := db.Exec(revokeAccessSQL, map[string]any{"orgID": orgID, "now": s.clock.Now()}).Error; err != nil {
		return fmt.Errorf("revoke access: %w", err)
	}
	// The new connection is refused, which signs a user out and makes a station erase its roster.
	s.hub.Reconnect(realtime.MemberRoom(orgID))

	if err := deleteOwnedRows(db, "org_id", orgID); err != nil {
		return err
	}
	if err := db.Delete(&model.Job{}, "strpos(payload::text, ?) > 0", orgID.String()).Error; err != nil {
		return fmt.Errorf("delete jobs: %w", err)
	}
	if err := s.photos.RemoveAll(orgID); err != nil {
		return fmt.Errorf("remove photos: %w", err)
	}
	return db.Exec(deleteOrgSQL, orgID, s.clock.Now()).Error
}
