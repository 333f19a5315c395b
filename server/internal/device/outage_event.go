package device

import (
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/webhook"
)

// RecordOutageEvent is the OutageListener that tells webhooks when a station goes offline or comes back.
func RecordOutageEvent(tx *gorm.DB, outage model.StationOutage) error {
	if outage.EndedAt == nil {
		return webhook.RecordEvent(tx, outage.OrgID, model.EventStationOffline, outage.DeviceID)
	}
	// Disabling or revoking a station also ends its outage, but does not bring it online.
	station, err := Find(tx, outage.OrgID, outage.DeviceID)
	if err != nil || station.Status != model.DeviceActive {
		return err
	}
	return webhook.RecordEvent(tx, outage.OrgID, model.EventStationOnline, outage.DeviceID)
}
