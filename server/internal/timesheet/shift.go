package timesheet

import (
	"slices"
	"time"

	"daymark/server/internal/model"
)

const (
	daysPerWeek = 7
	dayDuration = 24 * time.Hour
)

// ShiftWindow is a shift on one date, as instants.
type ShiftWindow struct {
	Date     time.Time
	IsDayOff bool
	// OpensAt is halfway between the previous day's end and StartsAt. The first IN from OpensAt until
	// EndsAt is the arrival.
	OpensAt  time.Time
	StartsAt time.Time
	// LateFrom is the first instant at which more whole minutes than the grace have passed.
	LateFrom time.Time
	EndsAt   time.Time
	// IgnoresMarkType makes an OUT an arrival too. It is set for a shift past midnight while overnight
	// shifts are off, because the morning's clock-out is then that date's IN.
	IgnoresMarkType bool
}

// BuildShiftWindow returns the shift with the given times that starts on date.
func (r Rules) BuildShiftWindow(times model.ShiftTimes, date time.Time) ShiftWindow {
	endsNextDay := times.EndMinute < times.StartMinute
	endDate := date
	if endsNextDay {
		endDate = date.AddDate(0, 0, 1)
	}
	startsAt, endsAt := r.getInstant(date, times.StartMinute), r.getInstant(endDate, times.EndMinute)
	restDuration := dayDuration - endsAt.Sub(startsAt)
	return ShiftWindow{
		Date:            date,
		IsDayOff:        !slices.Contains(times.Weekdays, getISOWeekday(date)),
		OpensAt:         startsAt.Add(-restDuration / 2),
		StartsAt:        startsAt,
		LateFrom:        startsAt.Add(time.Duration(times.GraceMinutes+1) * time.Minute),
		EndsAt:          endsAt,
		IgnoresMarkType: endsNextDay && !r.OvernightEnabled,
	}
}

// CountMinutesLate returns the whole minutes from the start to arrivedAt, or 0 within the grace.
func (w ShiftWindow) CountMinutesLate(arrivedAt time.Time) int {
	if arrivedAt.Before(w.LateFrom) {
		return 0
	}
	return int(arrivedAt.Sub(w.StartsAt) / time.Minute)
}

// GetWeekStart returns the first date of the week that holds date. weekStartDay is an ISO weekday.
func GetWeekStart(date time.Time, weekStartDay int) time.Time {
	return date.AddDate(0, 0, -((getISOWeekday(date) - weekStartDay + daysPerWeek) % daysPerWeek))
}

// getInstant moves a local time that daylight saving skips forward by the length of the gap. West of
// UTC, time.Date moves it back, which would start a shift early.
func (r Rules) getInstant(date time.Time, minuteOfDay int) time.Time {
	instant := time.Date(date.Year(), date.Month(), date.Day(), 0, minuteOfDay, 0, 0, r.Location)
	_, offsetSeconds := instant.Zone()
	requestedWallTime := date.Add(time.Duration(minuteOfDay) * time.Minute)
	actualWallTime := instant.Add(time.Duration(offsetSeconds) * time.Second)
	return instant.Add(max(0, requestedWallTime.Sub(actualWallTime))).UTC()
}

func getISOWeekday(date time.Time) int {
	if date.Weekday() == time.Sunday {
		return daysPerWeek
	}
	return int(date.Weekday())
}
