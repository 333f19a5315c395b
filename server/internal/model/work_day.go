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

// WorkDay is the result of one employee's non-voided marks on one work date. Its JSON names are
// its column names, as in Mark.
type WorkDay struct {
	OrgID      uuid.UUID `json:"org_id"`
	EmployeeID uuid.UUID `json:"employee_id" gorm:"primaryKey"`
	// WorkDate is a calendar date, held as midnight UTC.
	WorkDate time.Time `json:"work_date" gorm:"primaryKey"`
	// SiteID is the site of the day's first mark.
	SiteID        uuid.UUID  `json:"site_id"`
	FirstIn       *time.Time `json:"first_in"`
	LastOut       *time.Time `json:"last_out"`
	FirstMarkAt   time.Time  `json:"first_mark_at"`
	LastMarkAt    time.Time  `json:"last_mark_at"`
	WorkedSeconds int        `json:"worked_seconds"`
	// WorkedHundredths is WorkedSeconds rounded to hundredths of an hour.
	WorkedHundredths int        `json:"worked_hundredths"`
	Intervals        []Interval `json:"intervals" gorm:"serializer:json"`
	// MissingOutCount counts the INs without an OUT, including an IN that is still open.
	MissingOutCount int  `json:"missing_out_count"`
	MissingIn       bool `json:"missing_in"`
	LongInterval    bool `json:"long_interval"`
	AmbiguousPairs  bool `json:"ambiguous_pairs"`
	EndsWithIn      bool `json:"ends_with_in"`
	// ClosableUntil is the last instant at which a mark closes the final IN of an overnight shift.
	// It is nil when the day ends with an OUT or overnight shifts are off.
	ClosableUntil *time.Time `json:"closable_until"`
	// NeedsReview is true while the day has a fault that no administrator has accepted.
	NeedsReview bool `json:"needs_review"`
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
