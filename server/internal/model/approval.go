package model

import (
	"time"

	"github.com/google/uuid"
)

// ApprovalStatus is the state of something that an administrator approves or rejects.
type ApprovalStatus string

// The states of an approval.
const (
	ApprovalPending  ApprovalStatus = "pending"
	ApprovalApproved ApprovalStatus = "approved"
	ApprovalRejected ApprovalStatus = "rejected"
)

// Approval is an administrator's decision. DecidedBy and DecidedAt are nil while it is pending.
type Approval struct {
	Status    ApprovalStatus
	DecidedBy *uuid.UUID
	DecidedAt *time.Time
}
