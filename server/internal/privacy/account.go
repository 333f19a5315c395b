package privacy

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

// withdrawnEmployeeName replaces the name that an unapproved enrollment put in the directory.
const withdrawnEmployeeName = "Deleted account"

// DeleteAccount erases the caller's login, enrollments and photos. Their employee keeps its marks,
// status and PIN, which are the organisation's records.
func (s *Service) DeleteAccount(ctx context.Context, caller access.Caller, currentPassword string) error {
	if err := s.auth.VerifyPassword(ctx, caller, currentPassword); err != nil {
		return err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.eraseAccount(tx, caller.OrgID, caller.UserID)
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", caller.UserID, err)
	}
	s.hub.Disconnect(caller.UserID)
	s.hub.Publish(realtime.Event{Name: "enrollment:changed"}, realtime.AdminRoom(caller.OrgID))
	employee.PublishDirectoryChange(s.hub, caller.OrgID)
	return nil
}

func (s *Service) eraseAccount(tx *gorm.DB, orgID, userID uuid.UUID) error {
	// Submitting and deciding an enrollment take the same lock.
	if err := employee.LockCodes(tx, orgID); err != nil {
		return err
	}
	var user model.User
	if err := tx.Take(&user, "org_id = ? AND id = ?", orgID, userID).Error; err != nil {
		return database.TranslateNotFound(err, "user")
	}
	var enrollments []model.Enrollment
	if err := tx.Order("employee_id").Find(&enrollments, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("list enrollments: %w", err)
	}

	var photoRefs []string
	for _, enrollment := range enrollments {
		if err := s.withdrawEnrollment(tx, enrollment, user.Email); err != nil {
			return fmt.Errorf("withdraw enrollment %s: %w", enrollment.ID, err)
		}
		if err := anonymizeAlerts(tx, enrollment); err != nil {
			return fmt.Errorf("anonymize alerts of enrollment %s: %w", enrollment.ID, err)
		}
		photoRefs = append(photoRefs, enrollment.PhotoRef)
	}
	if user.EmployeeID != nil {
		markPhotoRefs, err := detachMarkPhotos(tx,
			tx.Raw("SELECT id, photo_ref FROM marks WHERE employee_id = ? AND photo_ref IS NOT NULL", *user.EmployeeID))
		if err != nil {
			return fmt.Errorf("detach photos of marks: %w", err)
		}
		photoRefs = append(photoRefs, markPhotoRefs...)
	}
	if err := enqueuePhotoRemoval(tx, orgID, photoRefs); err != nil {
		return err
	}
	if err := deleteOwnedRows(tx, "user_id", userID); err != nil {
		return err
	}
	return tx.Delete(&user).Error
}

// withdrawEnrollment takes out of the directory what the enrollment put there. An employee that was
// never approved loses its name but keeps its row, because a station's roster learns only of updates.
func (s *Service) withdrawEnrollment(tx *gorm.DB, source model.Enrollment, email string) error {
	target, err := employee.Lock(tx, source.OrgID, source.EmployeeID)
	if err != nil {
		return err
	}
	// The employee has another photo when this enrollment was never applied, or a later one replaced it.
	if target.PhotoRef == nil || *target.PhotoRef != source.PhotoRef {
		return nil
	}
	target.PhotoRef = nil
	if source.MatchField == nil && target.Email != nil && *target.Email == email {
		target.Email = nil
	}
	if source.Status != model.ApprovalApproved {
		target.Name = withdrawnEmployeeName
		state := model.EmployeeState{Status: model.EmployeeRejected, PINHash: target.PINHash}
		if err := employee.UpdateState(tx, target.OrgID, target.ID, state, s.clock.Now()); err != nil {
			return err
		}
	}
	return tx.Select("name", "email", "photo_ref").Updates(&target).Error
}

const anonymizeAlertsSQL = `
UPDATE alerts SET subjects = (
	SELECT jsonb_agg(CASE WHEN subject @> enrolled THEN subject || anonymous ELSE subject END ORDER BY position)
	FROM jsonb_array_elements(subjects) WITH ORDINALITY AS listed (subject, position))
FROM jsonb_build_object('id', CAST(@employeeID AS text), 'name', CAST(@name AS text)) AS enrolled,
	jsonb_build_object('name', CAST(@replacement AS text)) AS anonymous
WHERE org_id = @orgID AND kind = @kind AND subjects @> jsonb_build_array(enrolled)`

// anonymizeAlerts replaces the enrollment's name in the alerts that reported it.
func anonymizeAlerts(tx *gorm.DB, source model.Enrollment) error {
	return tx.Exec(anonymizeAlertsSQL, map[string]any{
		"orgID": source.OrgID, "kind": model.AlertEnrollmentWaiting, "employeeID": source.EmployeeID.String(),
		"name": source.Name, "replacement": withdrawnEmployeeName,
	}).Error
}
