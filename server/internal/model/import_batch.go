package model

import (
	"time"

	"github.com/google/uuid"
)

// ImportBatch records one committed import.
type ImportBatch struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Rows      int
	Accepted  int
	Rejected  int
	Errors    []ImportBatchError `gorm:"serializer:json"`
	CreatedAt time.Time
}

// ImportBatchError is the reason for which one row was rejected.
type ImportBatchError struct {
	Row     int    `json:"row"`
	Message string `json:"message"`
}

// ImportedEmployee links an employee to the batch that created them.
type ImportedEmployee struct {
	OrgID      uuid.UUID
	BatchID    uuid.UUID
	EmployeeID uuid.UUID
	RowNumber  int
	// PINHash is the hash of the temporary PIN that the batch issued last.
	PINHash string `gorm:"column:pin_hash"`
}
