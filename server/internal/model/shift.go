package model

import (
	"time"

	"github.com/google/uuid"
)

// Shift is a named working time. Its times are in its versions.
type Shift struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Name      string
	CreatedAt time.Time
	RemovedAt *time.Time
}

// ShiftTimes is when a shift runs.
type ShiftTimes struct {
	// StartMinute and EndMinute count from local midnight. An end before the start is on the next date.
	StartMinute int
	EndMinute   int
	// Weekdays holds the ISO numbers, 1 for Monday, of the dates on which the shift starts.
	Weekdays     []int `gorm:"serializer:json"`
	GraceMinutes int
}

// ShiftVersion holds a shift's times from FromDate until its next version.
type ShiftVersion struct {
	OrgID    uuid.UUID
	ShiftID  uuid.UUID `gorm:"primaryKey"`
	FromDate time.Time `gorm:"primaryKey"`
	ShiftTimes
}

// ShiftAssignment puts an employee on a shift for a range of dates, both ends included.
type ShiftAssignment struct {
	OrgID      uuid.UUID
	EmployeeID uuid.UUID
	ShiftID    uuid.UUID
	FromDate   time.Time
	// ToDate is nil while the assignment has no end.
	ToDate *time.Time
}
