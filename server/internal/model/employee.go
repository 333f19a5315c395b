package model

import (
	"time"

	"github.com/google/uuid"
)

// EmployeeStatus decides whether an employee may mark.
type EmployeeStatus string

// The statuses of an employee. Only an active employee may mark.
const (
	EmployeePending  EmployeeStatus = "pending"
	EmployeeActive   EmployeeStatus = "active"
	EmployeeInactive EmployeeStatus = "inactive"
	EmployeeRejected EmployeeStatus = "rejected"
)

// Employee is a person whose attendance is recorded.
type Employee struct {
	ID     uuid.UUID
	OrgID  uuid.UUID
	SiteID uuid.UUID
	// Code is unique in the organisation in any letter case.
	Code string
	Name string
	// Email is stored in lower case.
	Email     *string
	PINHash   string `gorm:"column:pin_hash"`
	PhotoRef  *string
	Status    EmployeeStatus
	CreatedAt time.Time
	// LastMark is written only by the mark package.
	LastMark LastMark `gorm:"embedded;->"`
}

// EmployeeState is the part of an employee that an offline mark is checked against.
type EmployeeState struct {
	Status  EmployeeStatus
	PINHash string `gorm:"column:pin_hash"`
}

// EmployeePastState is a state that was in force before ValidUntil.
type EmployeePastState struct {
	OrgID      uuid.UUID
	EmployeeID uuid.UUID
	EmployeeState
	ValidUntil time.Time
}
