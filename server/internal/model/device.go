package model

import (
	"time"

	"github.com/google/uuid"
)

// DeviceStatus decides whether a station may record marks.
type DeviceStatus string

// The statuses of a station.
const (
	// DevicePairing awaits an administrator's confirmation of the phone.
	DevicePairing  DeviceStatus = "pairing"
	DeviceActive   DeviceStatus = "active"
	DeviceDisabled DeviceStatus = "disabled"
	DeviceRevoked  DeviceStatus = "revoked"
)

// Device is a phone that is paired as a station.
type Device struct {
	ID     uuid.UUID
	OrgID  uuid.UUID
	SiteID uuid.UUID
	// SiteName is set only by queries that join sites.
	SiteName      string `gorm:"->"`
	PairingCodeID uuid.UUID
	Name          string
	DeviceUID     string
	Model         string
	Status        DeviceStatus
	TokenHash     string
	// IsPINKeyPending is true from a pairing that withheld the PIN key until the first roster request.
	IsPINKeyPending bool `gorm:"column:is_pin_key_pending"`
	CreatedAt       time.Time
	LastSeenAt      *time.Time
	LastLockoutAt   *time.Time

	QueuedMarkCount   int
	SetAsideMarkCount int
	SetAsideMarks     []SetAsideMark `gorm:"serializer:json"`
	// ClockSkewSeconds is the phone's clock minus the server's.
	ClockSkewSeconds *int64
	BatteryPercent   *int
	AppVersion       *string
}

// SetAsideMark describes a mark that was refused as invalid and exists only on the station.
type SetAsideMark struct {
	EmployeeName string    `json:"employeeName"`
	At           time.Time `json:"at"`
	ErrorCode    string    `json:"errorCode"`
}

// DevicePastStatus is a status that a station had until ValidUntil.
type DevicePastStatus struct {
	ID         int64
	OrgID      uuid.UUID
	DeviceID   uuid.UUID
	Status     DeviceStatus
	ValidUntil time.Time
}

// PairingCode lets one phone become a station with the given site and name.
type PairingCode struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	SiteID    uuid.UUID
	Code      string
	Name      string
	ExpiresAt time.Time
	UsedAt    *time.Time
}

// Lockout records that wrong PINs locked an employee code on a station.
type Lockout struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	DeviceID uuid.UUID
	// EmployeeID is nil for a code that no employee has.
	EmployeeID *uuid.UUID
	// EmployeeName is set only by queries that join employees.
	EmployeeName *string `gorm:"->"`
	LockedAt     time.Time
}
