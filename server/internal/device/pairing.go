package device

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/ratelimit"
)

// PairingCodeLifetime is the time for which a pairing code is valid.
const PairingCodeLifetime = 10 * time.Minute

const (
	pairingCodeCount       = 1_000_000
	maxCodeCollisionCount  = 10
	toleratedFailureCount  = 50
	allAddressesCounterKey = "all"
)

var (
	// ErrPairingCodeInvalid reports an unknown, expired or used code.
	ErrPairingCodeInvalid = apperror.New(apperror.Invalid, "pairing_code_invalid", "Code invalid")

	errPairingCompleted = apperror.New(apperror.Conflict, "pairing_completed", "The station has already received its PIN key")

	issuedCodesRule       = ratelimit.Rule{Name: "pairing codes", Limit: 200, Window: PairingCodeLifetime}
	failuresByAddressRule = ratelimit.Rule{Name: "failed pairing codes", Limit: 10, Window: 10 * time.Minute}
	// The attempt in progress is counted too, hence the extra one.
	failuresOverallRule = ratelimit.Rule{Name: "failed pairing codes overall", Limit: toleratedFailureCount + 1, Window: 10 * time.Minute}
)

// PairRequest is a phone's attempt to become a station.
type PairRequest struct {
	Code          string
	DeviceUID     string
	Model         string
	ClientAddress string
}

// Pairing is a station with its secrets. PINKey is nil while the station awaits confirmation.
type Pairing struct {
	Device model.Device
	Token  string
	PINKey pin.Key
}

// CreatePairingCode issues a code for a station with the given site and name.
func (s *Service) CreatePairingCode(ctx context.Context, orgID, siteID uuid.UUID, name string) (model.PairingCode, error) {
	// All organisations share the six digits, so none may exhaust them.
	if _, err := s.limiter.Take(ctx, issuedCodesRule, orgID.String()); err != nil {
		return model.PairingCode{}, err
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Where("expires_at <= ?", now).Delete(&model.PairingCode{}).Error; err != nil {
		return model.PairingCode{}, fmt.Errorf("delete expired pairing codes: %w", err)
	}

	pairingCode := model.PairingCode{ID: uuid.New(), OrgID: orgID, SiteID: siteID, Name: name, ExpiresAt: now.Add(PairingCodeLifetime)}
	for range maxCodeCollisionCount {
		number, err := rand.Int(rand.Reader, big.NewInt(pairingCodeCount))
		if err != nil {
			return model.PairingCode{}, fmt.Errorf("generate pairing code: %w", err)
		}
		pairingCode.Code = fmt.Sprintf("%06d", number)
		result := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&pairingCode)
		if database.IsForeignKeyViolation(result.Error, "pairing_codes_site_fkey") {
			return model.PairingCode{}, apperror.NewNotFound("site")
		}
		if result.Error != nil {
			return model.PairingCode{}, fmt.Errorf("create pairing code: %w", result.Error)
		}
		if result.RowsAffected == 1 {
			return pairingCode, nil
		}
	}
	return model.PairingCode{}, apperror.ErrUnavailable
}

// CancelPairingCode invalidates a code. A station that has used it stays paired.
func (s *Service) CancelPairingCode(ctx context.Context, orgID, pairingCodeID uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("org_id = ? AND id = ?", orgID, pairingCodeID).Delete(&model.PairingCode{})
	if result.Error != nil {
		return fmt.Errorf("delete pairing code %s: %w", pairingCodeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("pairing code")
	}
	return nil
}

// Pair redeems a pairing code. While codes are being guessed from many addresses, the station gets
// the status pairing and no PIN key.
func (s *Service) Pair(ctx context.Context, request PairRequest) (Pairing, error) {
	addressAttempt, err := s.limiter.Take(ctx, failuresByAddressRule, request.ClientAddress)
	if err != nil {
		return Pairing{}, err
	}
	attempts, status := []ratelimit.Attempt{addressAttempt}, model.DeviceActive
	switch overallAttempt, err := s.limiter.Take(ctx, failuresOverallRule, allAddressesCounterKey); {
	case errors.Is(err, apperror.ErrRateLimited):
		status = model.DevicePairing
	case err != nil:
		return Pairing{}, err
	default:
		attempts = append(attempts, overallAttempt)
	}

	pairing, err := s.redeemCode(ctx, request, status)
	if err != nil {
		return Pairing{}, err
	}
	for _, attempt := range attempts {
		if err := s.limiter.Refund(ctx, attempt); err != nil {
			return Pairing{}, err
		}
	}
	if status == model.DeviceActive {
		pairing.PINKey, err = pin.DeriveKey(s.pinSecret, pairing.Device.OrgID)
	}
	return pairing, err
}

func (s *Service) redeemCode(ctx context.Context, request PairRequest, status model.DeviceStatus) (Pairing, error) {
	now := s.clock.Now()
	pairing := Pairing{Token: access.GenerateToken(access.StationTokenPrefix)}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var pairingCode model.PairingCode
		result := tx.Model(&pairingCode).Clauses(clause.Returning{}).
			Where("code = ? AND used_at IS NULL AND expires_at > ?", request.Code, now).Update("used_at", now)
		if result.Error != nil {
			return fmt.Errorf("redeem pairing code: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrPairingCodeInvalid
		}

		station := model.Device{
			ID:              uuid.New(),
			OrgID:           pairingCode.OrgID,
			SiteID:          pairingCode.SiteID,
			PairingCodeID:   pairingCode.ID,
			Name:            pairingCode.Name,
			DeviceUID:       request.DeviceUID,
			Model:           request.Model,
			Status:          status,
			TokenHash:       access.HashToken(pairing.Token),
			IsPINKeyPending: status == model.DevicePairing,
			CreatedAt:       now,
			LastSeenAt:      &now,
		}
		err := tx.Create(&station).Error
		if err != nil {
			return fmt.Errorf("create device: %w", err)
		}
		pairing.Device, err = Find(tx, station.OrgID, station.ID)
		return err
	})
	return pairing, err
}

// CompletePairing returns the PIN key that Pair withheld. It can be repeated, in case the answer is
// lost, until the station first reads its roster.
func (s *Service) CompletePairing(ctx context.Context, caller access.Caller) (Pairing, error) {
	station, err := Find(s.db.WithContext(ctx), caller.OrgID, caller.DeviceID)
	if err != nil {
		return Pairing{}, err
	}
	if !station.IsPINKeyPending {
		return Pairing{}, errPairingCompleted
	}
	pinKey, err := pin.DeriveKey(s.pinSecret, station.OrgID)
	return Pairing{Device: station, PINKey: pinKey}, err
}
