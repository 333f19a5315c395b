package model

import (
	"time"

	"github.com/google/uuid"
)

// StationOutage is a period in which an active station sent no heartbeat.
type StationOutage struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	DeviceID   uuid.UUID
	LastSeenAt time.Time
	DetectedAt time.Time
	// EndedAt is nil until the station reports again or stops being active.
	EndedAt *time.Time
}
