// Package model holds the GORM structs and enums. Constraints live in the SQL migrations.
package model

import (
	"time"

	"github.com/google/uuid"
)

// Organisation is the tenant that owns every other record.
type Organisation struct {
	ID                  uuid.UUID
	Name                string
	TimeZone            string
	EmployeeModeAllowed bool
	OvernightEnabled    bool
	// PhotoRetentionDays is 0 when the photos of marks are kept indefinitely.
	PhotoRetentionDays int
	// DeletionDueAt is nil unless an administrator has requested the organisation's deletion.
	DeletionDueAt *time.Time
	JoinCode      string
	CreatedAt     time.Time
	// WeekStartDay is an ISO weekday, 1 for Monday.
	WeekStartDay int `gorm:"default:1"`
	// OvertimeThresholdHundredths is the regular time of a week, in hundredths of an hour; 0 turns overtime off.
	OvertimeThresholdHundredths int
	// LastLockedDate is the latest work date that a period lock has ever covered, or nil.
	LastLockedDate *time.Time
}

// Site is a place of work.
type Site struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Name      string
	CreatedAt time.Time
}
