package model

import (
	"time"

	"github.com/google/uuid"
)

// Job is a row of the outbox: background work that has not yet succeeded.
type Job struct {
	ID   uuid.UUID
	Kind string
	// Payload is JSON.
	Payload      string
	AttemptCount int
	RunAt        time.Time
	LeasedUntil  *time.Time
	IsRunning    bool
	LastError    *string
	// FailedAt is set when the job has used all of its attempts.
	FailedAt  *time.Time
	CreatedAt time.Time
}

// JobSchedule records when a recurring job is next due.
type JobSchedule struct {
	Name      string
	NextRunAt time.Time
}
