package model

import (
	"time"

	"github.com/google/uuid"
)

// MatchField is the value by which an enrollment matched an existing employee.
type MatchField string

// The fields that can match, in order of precedence.
const (
	MatchByEmail MatchField = "email"
	MatchByCode  MatchField = "code"
)

// Enrollment is an account's request to be linked to an employee.
type Enrollment struct {
	// ID is a version 7 UUID, so ids sort by creation.
	ID         uuid.UUID
	OrgID      uuid.UUID
	UserID     uuid.UUID
	EmployeeID uuid.UUID
	// MatchField is nil when the enrollment created its employee.
	MatchField *MatchField
	Name       string
	Code       string
	SiteID     uuid.UUID
	PINHash    string `gorm:"column:pin_hash"`
	PhotoRef   string
	CreatedAt  time.Time
	Approval
}
