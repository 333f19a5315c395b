package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// PeriodLock fixes the hours of a range of work dates, both ends included, until it is unlocked.
type PeriodLock struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	FromDate     time.Time
	ToDate       time.Time
	LockedBy     uuid.UUID
	LockedAt     time.Time
	UnlockedBy   *uuid.UUID
	UnlockedAt   *time.Time
	UnlockReason *string
}

// PeriodLocks is a set of locks in force.
type PeriodLocks []PeriodLock

// ContainsDate reports whether one of the locks covers workDate.
func (l PeriodLocks) ContainsDate(workDate time.Time) bool {
	return slices.ContainsFunc(l, func(lock PeriodLock) bool {
		return !workDate.Before(lock.FromDate) && !workDate.After(lock.ToDate)
	})
}
