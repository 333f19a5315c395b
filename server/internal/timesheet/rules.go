// Package timesheet holds the pure attendance rules: work dates, mark types, duplicates, pairs and
// hours. docs/rules.md states them in prose.
//
// A calendar date is a time.Time at midnight UTC. Every slice of marks belongs to one employee and
// is in time order.
package timesheet

import (
	"time"

	"daymark/server/internal/model"
)

// DuplicateWindow is the distance, inclusive, within which a second mark is a duplicate.
const DuplicateWindow = 60 * time.Second

// The inclusive limits within which a mark continues an overnight shift.
const (
	maxOpenInAge         = 16 * time.Hour
	maxShiftAgeToClose   = 18 * time.Hour
	maxBreakDuration     = 6 * time.Hour
	maxShiftAgeToResume  = 12 * time.Hour
	maxOpenInAgeForFixed = 24 * time.Hour
)

// MaxShiftDays bounds the number of dates between a mark's work date and its local date. The longest
// shift is maxShiftAgeToResume plus maxOpenInAgeForFixed.
const MaxShiftDays = 2

// Rules are the settings of an organisation that decide work dates and types.
type Rules struct {
	Location         *time.Location
	OvernightEnabled bool
}

// Resolution is what the rules decide about one mark.
type Resolution struct {
	Type           model.MarkType
	WorkDate       time.Time
	ShiftStartedAt time.Time
}

// GetLocalDate returns the calendar date of instant in the organisation's time zone.
func (r Rules) GetLocalDate(instant time.Time) time.Time {
	year, month, day := instant.In(r.Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// ResolveMark decides the type and work date of mark. previous is the latest earlier non-voided
// mark, or nil.
func (r Rules) ResolveMark(previous, mark *model.Mark) Resolution {
	resolution := Resolution{Type: model.MarkIn, WorkDate: r.GetLocalDate(mark.At), ShiftStartedAt: mark.At}
	if previous != nil && r.continuesShift(previous, mark) {
		resolution.WorkDate = previous.WorkDate
		resolution.ShiftStartedAt = previous.ShiftStartedAt
		if previous.Type == model.MarkIn {
			resolution.Type = model.MarkOut
		}
	}
	if mark.TypeFixed {
		resolution.Type = mark.ReportedType
	}
	return resolution
}

// continuesShift reports whether mark belongs to the shift of previous. Without overnight shifts,
// a shift is a local day.
func (r Rules) continuesShift(previous, mark *model.Mark) bool {
	if !r.OvernightEnabled {
		return previous.WorkDate.Equal(r.GetLocalDate(mark.At))
	}
	if mark.TypeFixed && previous.Type == model.MarkIn {
		return mark.ReportedType == model.MarkOut && mark.At.Sub(previous.At) <= maxOpenInAgeForFixed
	}
	return !mark.At.After(getShiftDeadline(previous))
}

// getShiftDeadline returns the last instant at which a mark continues the overnight shift of last.
func getShiftDeadline(last *model.Mark) time.Time {
	maxGap, maxShiftAge := maxBreakDuration, maxShiftAgeToResume
	if last.Type == model.MarkIn {
		maxGap, maxShiftAge = maxOpenInAge, maxShiftAgeToClose
	}
	gapDeadline, shiftDeadline := last.At.Add(maxGap), last.ShiftStartedAt.Add(maxShiftAge)
	if gapDeadline.Before(shiftDeadline) {
		return gapDeadline
	}
	return shiftDeadline
}

// GetLiveStatus returns the status that an employee's latest non-voided mark gives at now. last may
// be nil. An overnight shift that ended today counts as out for the rest of the day.
func (r Rules) GetLiveStatus(last *model.Mark, now time.Time) model.LiveStatus {
	if last == nil {
		return model.LiveAbsent
	}
	today := r.GetLocalDate(now)
	isCurrent := last.WorkDate.Equal(today)
	if r.OvernightEnabled && last.WorkDate.Before(today) {
		endedToday := last.Type == model.MarkOut && r.GetLocalDate(last.At).Equal(today)
		isCurrent = endedToday || !now.After(getShiftDeadline(last))
	}
	if !isCurrent {
		return model.LiveAbsent
	}
	return model.LiveStatus(last.Type)
}

// IsDuplicate reports whether a non-voided mark lies within DuplicateWindow of at.
func IsDuplicate(marks []*model.Mark, at time.Time) bool {
	for _, mark := range marks {
		if !mark.Voided && at.Sub(mark.At).Abs() <= DuplicateWindow {
			return true
		}
	}
	return false
}
