// Package device pairs, authenticates and manages stations, and serves their roster.
package device

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/ratelimit"
)

// ErrStationDisabled refuses a station that is not active.
var ErrStationDisabled = apperror.New(apperror.Forbidden, "station_disabled", "Station disabled")

// errUnknownToken tells a station to erase its secrets, as after its organisation's deletion.
// A 401 without the field, such as for a missing Authorization header, does not.
var errUnknownToken = apperror.ErrUnauthenticated.WithField("status", string(model.DeviceRevoked))

// Service holds the operations on stations.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	limiter   *ratelimit.Limiter
	auth      *auth.Service
	pinSecret string
}

// NewService returns a service that derives PIN keys from pinSecret.
func NewService(db *gorm.DB, clk clock.Clock, limiter *ratelimit.Limiter, authService *auth.Service, pinSecret string) *Service {
	return &Service{db: db, clock: clk, limiter: limiter, auth: authService, pinSecret: pinSecret}
}

// Authenticate resolves the device token of an active station.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Caller, error) {
	return s.authenticate(ctx, token, func(status model.DeviceStatus) bool { return status == model.DeviceActive })
}

// AuthenticateUnlessRevoked also resolves the token of a station that is disabled or awaits confirmation.
func (s *Service) AuthenticateUnlessRevoked(ctx context.Context, token string) (access.Caller, error) {
	return s.authenticate(ctx, token, func(status model.DeviceStatus) bool { return status != model.DeviceRevoked })
}

func (s *Service) authenticate(ctx context.Context, token string, isAllowed func(model.DeviceStatus) bool) (access.Caller, error) {
	var station model.Device
	err := s.db.WithContext(ctx).Select("id, org_id, site_id, name, status").
		Where("token_hash = ?", access.HashToken(token)).Take(&station).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return access.Caller{}, s.refuseUnknownToken(ctx)
	}
	if err != nil {
		return access.Caller{}, fmt.Errorf("find device by token: %w", err)
	}
	if !isAllowed(station.Status) {
		return access.Caller{}, ErrStationDisabled.WithField("status", string(station.Status))
	}
	return access.Caller{Kind: access.Station, OrgID: station.OrgID, DeviceID: station.ID, DeviceSiteID: station.SiteID, DeviceName: station.Name}, nil
}

// Find reads one station of the organisation, with the name of its site.
func Find(tx *gorm.DB, orgID, deviceID uuid.UUID) (model.Device, error) {
	var station model.Device
	err := selectDevices(tx, orgID).Where("id = ?", deviceID).Take(&station).Error
	return station, database.TranslateNotFound(err, "device")
}

func selectDevices(tx *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Device{}).
		Select("*, (SELECT name FROM sites WHERE sites.id = devices.site_id) AS site_name").
		Where("org_id = ?", orgID)
}

// updateColumns writes the given columns of one station and returns the station as it then is.
func updateColumns(tx *gorm.DB, orgID, deviceID uuid.UUID, changes model.Device, columns ...string) (model.Device, error) {
	err := tx.Model(&model.Device{}).Where("org_id = ? AND id = ?", orgID, deviceID).Select(columns).Updates(changes).Error
	if err != nil {
		return model.Device{}, fmt.Errorf("update %v of device %s: %w", columns, deviceID, err)
	}
	return Find(tx, orgID, deviceID)
}

// refuseUnknownToken returns errUnknownToken, unless the database has never held an organisation.
// That is a wrong DATABASE_URL or a restore still to come, and must not unpair every station.
func (s *Service) refuseUnknownToken(ctx context.Context) error {
	var hasHeldOrg bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM organisations) OR EXISTS (SELECT FROM org_erasures)").Scan(&hasHeldOrg).Error
	if err != nil {
		return fmt.Errorf("check for an empty database: %w", err)
	}
	if !hasHeldOrg {
		return apperror.ErrUnauthenticated.WithMessage("The server's database is empty")
	}
	return errUnknownToken
}
