package model

import (
	"time"

	"github.com/google/uuid"
)

// DayFlag names an irregularity of a work day.
type DayFlag string

// The flags of a work day.
const (
	FlagAmbiguousPairs DayFlag = "ambiguous_pairs"
	FlagLongInterval   DayFlag = "long_interval"
	FlagMissingIn      DayFlag = "missing_in"
	FlagMissingOut     DayFlag = "missing_out"
)

// Interval is an IN and its OUT. One end is nil when that mark is missing.
type Interval struct {
	In  *time.Time `json:"in"`
	Out *time.Time `json:"out"`
}

// WorkDay is the result of one employee's non-voided marks on one work date.
type WorkDay struct {
	OrgID      uuid.UUID
	EmployeeID uuid.UUID `gorm:"primaryKey"`
	// WorkDate is a calendar date, held as midnight UTC.
	WorkDate time.Time `gorm:"primaryKey"`
	// SiteID is the site of the day's first mark.
	SiteID        uuid.UUID
	FirstIn       *time.Time
	LastOut       *time.Time
	FirstMarkAt   time.Time
	LastMarkAt    time.Time
	WorkedSeconds int
	// WorkedHundredths is WorkedSeconds rounded to hundredths of an hour.
	WorkedHundredths int
	Intervals        []Interval `gorm:"serializer:json"`
	// MissingOutCount counts the INs without an OUT, including an IN that is still open.
	MissingOutCount int
	MissingIn       bool
	LongInterval    bool
	AmbiguousPairs  bool
	EndsWithIn      bool
	// ClosableUntil is the last instant at which a mark closes the final IN of an overnight shift.
	// It is nil when the day ends with an OUT or overnight shifts are off.
	ClosableUntil *time.Time
	// NeedsReview is true while the day has a fault that no administrator has accepted.
	NeedsReview bool
}

// Flags returns the day's flags in alphabetical order. The result is never nil.
func (d *WorkDay) Flags() []DayFlag {
	flags := []DayFlag{}
	if d.AmbiguousPairs {
		flags = append(flags, FlagAmbiguousPairs)
	}
	if d.LongInterval {
		flags = append(flags, FlagLongInterval)
	}
	if d.MissingIn {
		flags = append(flags, FlagMissingIn)
	}
	if d.MissingOutCount > 0 {
		flags = append(flags, FlagMissingOut)
	}
	return flags
}
