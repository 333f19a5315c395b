package model

import (
	"time"

	"github.com/google/uuid"
)

// MarkRequest is an employee's correction request for a missing mark.
type MarkRequest struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	EmployeeID      uuid.UUID
	Type            MarkType
	At              time.Time
	WorkDate        time.Time
	Reason          string
	RejectionReason *string
	CreatedAt       time.Time
	Approval
}
