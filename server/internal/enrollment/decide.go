package enrollment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

var errEmployeeHasAccount = apperror.New(apperror.Conflict, "employee_has_account", "Another account is linked to this employee")

// Approve links the account to the employee and applies the enrollment's PIN and photo.
func (s *Service) Approve(ctx context.Context, admin access.Caller, enrollmentID uuid.UUID) (model.Enrollment, error) {
	approved, err := s.saveDecision(ctx, admin, enrollmentID, model.ApprovalApproved, s.linkAccount)
	if err == nil {
		// The account's sockets join the employee's room when they connect again.
		s.hub.Reconnect(realtime.UserRoom(approved.UserID))
	}
	return approved, err
}

// Reject leaves the account without an employee. It may enroll again.
func (s *Service) Reject(ctx context.Context, admin access.Caller, enrollmentID uuid.UUID) (model.Enrollment, error) {
	return s.saveDecision(ctx, admin, enrollmentID, model.ApprovalRejected, s.rejectPendingEmployee)
}

func (s *Service) saveDecision(
	ctx context.Context, admin access.Caller, enrollmentID uuid.UUID, status model.ApprovalStatus,
	updateEmployee func(*gorm.DB, model.Enrollment, model.Employee) error,
) (model.Enrollment, error) {
	var decided model.Enrollment
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := employee.LockCodes(tx, admin.OrgID); err != nil {
			return err
		}
		if err := tx.Take(&decided, "org_id = ? AND id = ?", admin.OrgID, enrollmentID).Error; err != nil {
			return database.TranslateNotFound(err, "enrollment")
		}
		if decided.Status != model.ApprovalPending {
			return apperror.ErrAlreadyDecided
		}
		target, err := employee.Lock(tx, admin.OrgID, decided.EmployeeID)
		if err != nil {
			return err
		}
		if err := updateEmployee(tx, decided, target); err != nil {
			return err
		}
		decided.Approval = model.Approval{Status: status, DecidedBy: &admin.UserID, DecidedAt: new(s.clock.Now())}
		return tx.Select("status", "decided_by", "decided_at").Updates(&decided).Error
	})
	if err != nil {
		return decided, fmt.Errorf("decide enrollment %s: %w", enrollmentID, err)
	}
	s.publishChange(decided)
	return decided, nil
}

func (s *Service) linkAccount(tx *gorm.DB, source model.Enrollment, target model.Employee) error {
	err := tx.Model(&model.User{ID: source.UserID}).Update("employee_id", target.ID).Error
	if database.IsUniqueViolation(err, "users_employee_key") {
		return errEmployeeHasAccount
	}
	if err != nil {
		return err
	}
	if err := tx.Model(&target).Update("photo_ref", source.PhotoRef).Error; err != nil {
		return err
	}
	state := model.EmployeeState{Status: target.Status, PINHash: source.PINHash}
	if target.Status == model.EmployeePending {
		state.Status = model.EmployeeActive
	}
	return employee.UpdateState(tx, target.OrgID, target.ID, state, s.clock.Now())
}

func (s *Service) rejectPendingEmployee(tx *gorm.DB, _ model.Enrollment, target model.Employee) error {
	if target.Status != model.EmployeePending {
		return nil
	}
	state := model.EmployeeState{Status: model.EmployeeRejected, PINHash: target.PINHash}
	return employee.UpdateState(tx, target.OrgID, target.ID, state, s.clock.Now())
}
