package httpapi

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"daymark/server/internal/device"
	"daymark/server/internal/employee"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
)

// BuildWebhookBody returns the JSON of a delivery. It holds the record's current state in the shape
// of /api/v1, so a late retry does not carry outdated data.
func (s *Server) BuildWebhookBody(ctx context.Context, delivery model.WebhookDelivery) ([]byte, error) {
	data, err := findWebhookData(s.DB.WithContext(ctx), delivery)
	if err != nil {
		return nil, err
	}
	return json.Marshal(gen.WebhookMessage{Type: string(delivery.Event), Timestamp: delivery.CreatedAt.UTC(), Data: data})
}

func findWebhookData(db *gorm.DB, delivery model.WebhookDelivery) (any, error) {
	switch delivery.Event {
	case model.EventMarkCreated, model.EventMarkUpdated, model.EventMarkVoided:
		found, err := mark.FindDetail(db, delivery.OrgID, delivery.ResourceID)
		return toMarkResponse(found), err
	case model.EventEmployeeCreated, model.EventEmployeeUpdated:
		found, err := employee.Find(db, delivery.OrgID, delivery.ResourceID)
		return toEmployeeResponse(found), err
	case model.EventStationStatusChanged, model.EventStationOffline, model.EventStationOnline:
		found, err := device.Find(db, delivery.OrgID, delivery.ResourceID)
		return toWebhookStation(found), err
	case model.EventTest:
		return struct{}{}, nil
	default:
		return nil, fmt.Errorf("unknown webhook event %q", delivery.Event)
	}
}

func toWebhookStation(station model.Device) gen.WebhookStation {
	return gen.WebhookStation{
		ID:         station.ID,
		OrgID:      station.OrgID,
		Name:       station.Name,
		SiteID:     station.SiteID,
		Status:     gen.DeviceStatus(station.Status),
		LastSeenAt: station.LastSeenAt,
	}
}
