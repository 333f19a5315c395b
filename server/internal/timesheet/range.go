package timesheet

import (
	"time"

	"daymark/server/internal/apperror"
)

const maxRangeDays = 31

var (
	// ErrRangeReversed reports a date range whose end is before its start.
	ErrRangeReversed = apperror.New(apperror.Invalid, "range_reversed", "to must not be before from").
				WithField("to", "must not be before from")

	errRangeTooLong = apperror.New(apperror.Invalid, "range_too_long", "The range from..to must be at most 31 days").
			WithField("to", "must be within 31 days of from, both included")
)

// CheckRange refuses an inclusive range of dates that is reversed or longer than 31 days.
func CheckRange(from, to time.Time) error {
	switch {
	case to.Before(from):
		return ErrRangeReversed
	case !to.Before(from.AddDate(0, 0, maxRangeDays)):
		return errRangeTooLong
	default:
		return nil
	}
}
