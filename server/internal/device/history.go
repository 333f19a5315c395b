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
