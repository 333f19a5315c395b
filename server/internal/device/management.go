package device

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

const (
	recentLockoutPeriod   = 7 * 24 * time.Hour
	maxRecentLockoutCount = 20
)

var errStatusConflict = apperror.New(apperror.Conflict, "device_status_conflict", "The station cannot take that status")

var nextStatuses = map[model.DeviceStatus][]model.DeviceStatus{
	model.DevicePairing:  {model.DeviceActive, model.DeviceRevoked},
	model.DeviceActive:   {model.DeviceDisabled, model.DeviceRevoked},
	model.DeviceDisabled: {model.DeviceActive, model.DeviceRevoked},
}

var byName = database.Keyset[model.Device]{
	Columns:   []string{"name", "id"},
	GetValues: func(station model.Device) []string { return []string{station.Name, station.ID.String()} },
}

// Detail is a station with its recent lockouts, newest first.
type Detail struct {
	Device   model.Device
	Lockouts []model.Lockout
}

// Changes holds the fields to update; a nil field stays as it is.
type Changes struct {
	Name   *string
	Status *model.DeviceStatus
}

// List returns a page of the organisation's stations by name, revoked ones included.
func (s *Service) List(ctx context.Context, orgID uuid.UUID, request database.PageRequest) (database.Page[model.Device], error) {
	return database.FindPage(selectDevices(s.db.WithContext(ctx), orgID), request, byName)
}

// GetDetail returns one station of the organisation.
func (s *Service) GetDetail(ctx context.Context, orgID, deviceID uuid.UUID) (Detail, error) {
	db := s.db.WithContext(ctx)
	station, err := Find(db, orgID, deviceID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Device: station}
	err = db.Select("*, (SELECT name FROM employees WHERE employees.id = lockouts.employee_id) AS employee_name").
		Where("org_id = ? AND device_id = ? AND locked_at > ?", orgID, deviceID, s.clock.Now().Add(-recentLockoutPeriod)).
		Order("locked_at DESC").Limit(maxRecentLockoutCount).Find(&detail.Lockouts).Error
	if err != nil {
		return Detail{}, fmt.Errorf("list lockouts of device %s: %w", deviceID, err)
	}
	return detail, nil
}

// Update renames a station or changes its status. The previous status is kept for offline marks.
func (s *Service) Update(ctx context.Context, orgID, deviceID uuid.UUID, changes Changes) (model.Device, error) {
	var station model.Device
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var err error
		station, err = Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID, deviceID)
		if err != nil {
			return err
		}
		if changes.Name != nil {
			station.Name = *changes.Name
		}
		if changes.Status != nil && *changes.Status != station.Status {
			if !slices.Contains(nextStatuses[station.Status], *changes.Status) {
				return errStatusConflict.WithMessage("A station with status %s cannot take status %s", station.Status, *changes.Status)
			}
			if err := archiveStatus(tx, station, s.clock.Now()); err != nil {
				return err
			}
			station.Status = *changes.Status
		}
		station, err = updateColumns(tx, orgID, deviceID, station, "name", "status")
		return err
	})
	return station, err
}
