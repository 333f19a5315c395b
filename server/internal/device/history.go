package device

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"daymark/server/internal/model"
)

// FindStatusAt returns the status that the station had at the given instant. Its first status
// applies to any instant before it was paired.
func FindStatusAt(tx *gorm.DB, station model.Device, at time.Time) (model.DeviceStatus, error) {
	var statuses []model.DeviceStatus
	err := tx.Model(&model.DevicePastStatus{}).
		Where("org_id = ? AND device_id = ? AND valid_until > ?", station.OrgID, station.ID, at).
		Order("valid_until, id").Limit(1).Pluck("status", &statuses).Error
	if err != nil {
		return "", fmt.Errorf("find status of device %s at %s: %w", station.ID, at, err)
	}
	if len(statuses) == 0 {
		return station.Status, nil
	}
	return statuses[0], nil
}

// archiveStatus records that the station's current status ends at now. The status pairing is left
// out: a station cannot mark in it, so its history begins with its confirmation.
func archiveStatus(tx *gorm.DB, station model.Device, now time.Time) error {
	if station.Status == model.DevicePairing {
		return nil
	}
	pastStatus := model.DevicePastStatus{OrgID: station.OrgID, DeviceID: station.ID, Status: station.Status, ValidUntil: now}
	if err := tx.Create(&pastStatus).Error; err != nil {
		return fmt.Errorf("archive status of device %s: %w", station.ID, err)
	}
	return nil
}
