package model

import (
	"time"

	"github.com/google/uuid"
)

// AlertKind is what an alert reports.
type AlertKind string

// The kinds of alert.
const (
	AlertStationOffline    AlertKind = "station_offline"
	AlertStationClock      AlertKind = "station_clock"
	AlertPINLockout        AlertKind = "pin_lockout"
	AlertEnrollmentWaiting AlertKind = "enrollment_waiting"
	AlertNoShow            AlertKind = "no_show"
	AlertDigest            AlertKind = "digest"
)

// AlertSettings holds an organisation's choice of alerts.
type AlertSettings struct {
	OrgID      uuid.UUID   `gorm:"primaryKey"`
	AppKinds   []AlertKind `gorm:"serializer:json"`
	EmailKinds []AlertKind `gorm:"serializer:json"`
	// DigestHour is in the organisation's time zone.
	DigestHour   int
	Language     string
	LastMailedAt *time.Time
}

// Alert reports everything of one kind that one scan found.
type Alert struct {
	ID             uuid.UUID
	OrgID          uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	Kind           AlertKind
	SubjectCount   int
	// Subjects may be fewer than SubjectCount.
	Subjects []AlertSubject `gorm:"serializer:json"`
	// Digest is set only for the kind AlertDigest.
	Digest        *DigestCounts `gorm:"serializer:json"`
	IsInApp       bool
	IsMailPending bool
	// IsUnread is set only by queries for one administrator.
	IsUnread  bool `gorm:"->"`
	CreatedAt time.Time
}

// AlertSubject is a station or a person, as they were named when the alert was raised.
type AlertSubject struct {
	// ID is nil, and Name empty, for the lockout of an unknown code.
	ID   *uuid.UUID `json:"id"`
	Name string     `json:"name"`
	// LocationName is the station of a lockout, and otherwise the site.
	LocationName string    `json:"locationName"`
	At           time.Time `json:"at"`
}

// DigestCounts is what awaits an administrator's decision.
type DigestCounts struct {
	ReviewCount     int `json:"reviewCount"`
	EnrollmentCount int `json:"enrollmentCount"`
}

// AlertCause records that one occurrence has been reported.
type AlertCause struct {
	OrgID     uuid.UUID
	Kind      AlertKind
	Key       string
	CreatedAt time.Time
}
