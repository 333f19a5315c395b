package enrollment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/auth"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/realtime"
)

// UnlinkAccount turns the approval that linked the employee's account into a rejection. It replaces
// the PIN, which that account knows, and returns the temporary one.
func (s *Service) UnlinkAccount(ctx context.Context, admin access.Caller, employeeID uuid.UUID) (string, error) {
	key, err := pin.DeriveKey(s.pinSecret, admin.OrgID)
	if err != nil {
		return "", err
	}
	temporaryPIN := pin.GenerateTemporary()
	var userID uuid.UUID
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := employee.LockCodes(tx, admin.OrgID); err != nil {
			return err
		}
		target, err := employee.Lock(tx, admin.OrgID, employeeID)
		if err != nil {
			return err
		}
		if userID, err = s.detachUser(tx, admin, target); err != nil {
			return err
		}
		state := model.EmployeeState{Status: target.Status, PINHash: key.ComputeHash(employeeID, temporaryPIN)}
		return employee.UpdateState(tx, admin.OrgID, employeeID, state, s.clock.Now())
	})
	if err != nil {
		return "", fmt.Errorf("unlink account of employee %s: %w", employeeID, err)
	}
	s.publishChange(model.Enrollment{OrgID: admin.OrgID, UserID: userID, EmployeeID: employeeID})
	// The account's sockets leave the employee's room when they connect again.
	s.hub.Reconnect(realtime.UserRoom(userID))
	return temporaryPIN, nil
}

// detachUser removes the link and what the enrollment put in target's profile. It returns the user's id.
func (s *Service) detachUser(tx *gorm.DB, admin access.Caller, target model.Employee) (uuid.UUID, error) {
	user, err := findOptional[model.User](tx.Where("org_id = ? AND employee_id = ? AND removed_at IS NULL", target.OrgID, target.ID))
	if err != nil {
		return uuid.Nil, err
	}
	if user == nil {
		return uuid.Nil, auth.ErrEmployeeHasNoAccount
	}
	if err := tx.Model(user).Update("employee_id", nil).Error; err != nil {
		return uuid.Nil, err
	}
	rejection := model.Approval{Status: model.ApprovalRejected, DecidedBy: &admin.UserID, DecidedAt: new(s.clock.Now())}
	err = tx.Where("user_id = ? AND status = ?", user.ID, model.ApprovalApproved).Updates(&model.Enrollment{Approval: rejection}).Error
	if err != nil {
		return uuid.Nil, err
	}
	target.PhotoRef = nil
	// The address would send invitations to the unlinked account, and match its next enrollment.
	if target.Email != nil && *target.Email == user.Email {
		target.Email = nil
	}
	return user.ID, tx.Select("email", "photo_ref").Updates(&target).Error
}
