package enrollment

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/employee"
	"daymark/server/internal/pin"
	"daymark/server/internal/ratelimit"
)

var errWrongPIN = apperror.New(apperror.Invalid, "wrong_pin", "The current PIN is wrong").WithField("currentPin", "is wrong")

var failedPINChangeRule = ratelimit.Rule{Name: "failed PIN changes of this account", Limit: 5, Window: 15 * time.Minute}

// ChangePIN replaces the PIN of the employee that the caller's account is linked to.
func (s *Service) ChangePIN(ctx context.Context, caller access.Caller, currentPIN, newPIN string) error {
	if caller.EmployeeID == nil {
		return employee.ErrNotAllowed
	}
	employeeID := *caller.EmployeeID
	key, err := pin.DeriveKey(s.pinSecret, caller.OrgID)
	if err != nil {
		return err
	}
	attempt, err := s.limiter.Take(ctx, failedPINChangeRule, caller.UserID.String())
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		pinProof, newPINHash := key.ComputeProof(employeeID, currentPIN), key.ComputeHash(employeeID, newPIN)
		return employee.ReplacePIN(tx, caller.OrgID, employeeID, pinProof, newPINHash, s.clock.Now())
	})
	if errors.Is(err, employee.ErrInvalidPIN) {
		return errWrongPIN
	}
	if err != nil {
		return err
	}
	employee.PublishChange(s.hub, caller.OrgID, employeeID)
	return s.limiter.Refund(ctx, attempt)
}
