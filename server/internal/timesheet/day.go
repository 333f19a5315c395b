package timesheet

import (
	"math"
	"slices"
	"time"

	"daymark/server/internal/model"
)

const (
	maxUsualInterval    = 14 * time.Hour
	maxLinkingGap       = 14 * time.Hour
	secondsPerHundredth = 36
)

// MaxAmbiguousDays is the number of dates before a missing OUT that can be flagged as ambiguous.
const MaxAmbiguousDays = 31

// BuildDay pairs the non-voided marks of workDate and sums their hours. It returns nil when there
// are none. AmbiguousPairs depends on later days and is left to FlagAmbiguousDays.
func (r Rules) BuildDay(marks []*model.Mark, workDate time.Time) *model.WorkDay {
	dayMarks := slices.DeleteFunc(slices.Clone(marks), func(mark *model.Mark) bool {
		return mark.Voided || !mark.WorkDate.Equal(workDate)
	})
	if len(dayMarks) == 0 {
		return nil
	}
	first, last := dayMarks[0], dayMarks[len(dayMarks)-1]
	day := &model.WorkDay{
		OrgID:       first.OrgID,
		EmployeeID:  first.EmployeeID,
		WorkDate:    workDate,
		SiteID:      first.SiteID,
		FirstMarkAt: first.At,
		LastMarkAt:  last.At,
		Intervals:   pairMarks(dayMarks),
		EndsWithIn:  last.Type == model.MarkIn,
	}
	for _, interval := range day.Intervals {
		addInterval(day, interval)
	}
	day.WorkedHundredths = (day.WorkedSeconds + secondsPerHundredth/2) / secondsPerHundredth
	day.NeedsReview = day.MissingOutCount > 0 || day.MissingIn || day.LongInterval
	day.ClosableUntil = r.GetClosableUntil(last)
	return day
}

// GetClosableUntil returns the ClosableUntil of the day whose last non-voided mark is last.
func (r Rules) GetClosableUntil(last *model.Mark) *time.Time {
	if !r.OvernightEnabled || last.Type != model.MarkIn {
		return nil
	}
	return new(getShiftDeadline(last))
}

func pairMarks(marks []*model.Mark) []model.Interval {
	var intervals []model.Interval
	for index, mark := range marks {
		at := new(mark.At.UTC())
		switch {
		case mark.Type == model.MarkIn:
			intervals = append(intervals, model.Interval{In: at})
		case index > 0 && marks[index-1].Type == model.MarkIn:
			intervals[len(intervals)-1].Out = at
		default:
			intervals = append(intervals, model.Interval{Out: at})
		}
	}
	return intervals
}

func addInterval(day *model.WorkDay, interval model.Interval) {
	if day.FirstIn == nil {
		day.FirstIn = interval.In
	}
	if interval.Out != nil {
		day.LastOut = interval.Out
	}
	switch {
	case interval.Out == nil:
		day.MissingOutCount++
	case interval.In == nil:
		day.MissingIn = true
	default:
		day.WorkedSeconds += countSeconds(interval)
		day.LongInterval = day.LongInterval || IsLongInterval(interval)
	}
}

// countSeconds drops the fraction of each end, so that the result matches the times that users see.
func countSeconds(pair model.Interval) int {
	return int(pair.Out.Unix() - pair.In.Unix())
}

// IsLongInterval reports whether interval is a complete pair that flags its day `long_interval`.
func IsLongInterval(interval model.Interval) bool {
	return interval.In != nil && interval.Out != nil &&
		time.Duration(countSeconds(interval))*time.Second > maxUsualInterval
}

// FlagAmbiguousDays sets AmbiguousPairs on each day that short gaps link to a later day with a
// missing OUT, clears it on the others, and returns the days that changed. days is in date order
// and runs to the employee's latest day. The rule applies only to overnight shifts.
func FlagAmbiguousDays(days []*model.WorkDay) []*model.WorkDay {
	var changed []*model.WorkDay
	var next, linkedMissingOut *model.WorkDay
	for _, day := range slices.Backward(days) {
		if next != nil && next.FirstMarkAt.Sub(day.LastMarkAt) > maxLinkingGap {
			linkedMissingOut = nil
		}
		isAmbiguous := linkedMissingOut != nil &&
			!day.WorkDate.AddDate(0, 0, MaxAmbiguousDays).Before(linkedMissingOut.WorkDate)
		if day.AmbiguousPairs != isAmbiguous {
			day.AmbiguousPairs = isAmbiguous
			changed = append(changed, day)
		}
		if day.MissingOutCount > 0 {
			linkedMissingOut = day
		}
		next = day
	}
	return changed
}

// ConvertToHours converts hundredths of an hour to the number that the API sends.
func ConvertToHours(hundredths int) float64 {
	return float64(hundredths) / 100
}

// ConvertToHundredths reverses ConvertToHours, rounding to the nearest hundredth.
func ConvertToHundredths(hours float64) int {
	return int(math.Round(hours * 100))
}
