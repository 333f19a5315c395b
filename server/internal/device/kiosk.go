package device

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/ratelimit"
)

var (
	errWrongPassword = apperror.New(apperror.Forbidden, "wrong_password", "The password is not an administrator's")

	failedKioskExitsRule = ratelimit.Rule{Name: "failed kiosk exits", Limit: 5, Window: 15 * time.Minute}
	failedPINChangesRule = ratelimit.Rule{Name: "failed PIN changes", Limit: 5, Window: 5 * time.Minute}
)

// VerifyAdmin returns nil if password belongs to any administrator of the station's organisation.
func (s *Service) VerifyAdmin(ctx context.Context, caller access.Caller, password string) error {
	station, err := Find(s.db.WithContext(ctx), caller.OrgID, caller.DeviceID)
	if err != nil {
		return err
	}
	// An unconfirmed phone may have guessed its code, so it gets no guesses at passwords.
	if station.Status == model.DevicePairing {
		return ErrStationDisabled.WithField("status", string(station.Status))
	}
	attempt, err := s.limiter.Take(ctx, failedKioskExitsRule, caller.DeviceID.String())
	if err != nil {
		return err
	}
	isAdminPassword, err := s.auth.VerifyAdminPassword(ctx, caller.OrgID, password)
	if err != nil {
		return err
	}
	if !isAdminPassword {
		return errWrongPassword
	}
	return s.limiter.Refund(ctx, attempt)
}

// ChangePIN replaces an active employee's PIN, given the proof of the current one.
func (s *Service) ChangePIN(ctx context.Context, caller access.Caller, employeeID uuid.UUID, pinProof, newPIN string) error {
	pinKey, err := pin.DeriveKey(s.pinSecret, caller.OrgID)
	if err != nil {
		return err
	}
	attempt, err := s.limiter.Take(ctx, failedPINChangesRule, caller.DeviceID.String()+":"+employeeID.String())
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return employee.ReplacePIN(tx, caller.OrgID, employeeID, pinProof, pinKey.ComputeHash(employeeID, newPIN), s.clock.Now())
	})
	if err != nil {
		return err
	}
	return s.limiter.Refund(ctx, attempt)
}
