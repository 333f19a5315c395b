package timesheet

import (
	"slices"
	"time"

	"daymark/server/internal/model"
)

const (
	maxDeviationFromUsual = 2 * time.Hour
	defaultShiftDuration  = 8 * time.Hour
)

// Suggestion is a mark that would probably complete a day.
type Suggestion struct {
	Type model.MarkType
	At   time.Time
}

// SuggestMissingMark proposes the mark that day lacks, or returns nil. unpaired is the interval with
// a missing end. usualDay, which may be nil, is a complete day of the same employee.
func (r Rules) SuggestMissingMark(day, usualDay *model.WorkDay, unpaired model.Interval) *Suggestion {
	if usualDay != nil {
		if suggestion := r.suggestFromUsualDay(day, usualDay); suggestion != nil {
			return suggestion
		}
	}
	var suggestion Suggestion
	if unpaired.Out == nil {
		suggestion = Suggestion{Type: model.MarkOut, At: unpaired.In.Add(defaultShiftDuration)}
	} else {
		suggestion = Suggestion{Type: model.MarkIn, At: unpaired.Out.Add(-defaultShiftDuration)}
	}
	isOnAnotherDay := !r.OvernightEnabled && !r.GetLocalDate(suggestion.At).Equal(day.WorkDate)
	if isOnAnotherDay || len(day.Intervals) > 1 {
		return nil
	}
	return &suggestion
}

// suggestFromUsualDay finds the one mark of usualDay without which it best matches day.
func (r Rules) suggestFromUsualDay(day, usualDay *model.WorkDay) *Suggestion {
	times, usualTimes := listMarkTimes(day), listMarkTimes(usualDay)
	if len(usualTimes) != len(times)+1 {
		return nil
	}
	dayOffset := int(day.WorkDate.Sub(usualDay.WorkDate) / (24 * time.Hour))
	for index, usualTime := range usualTimes {
		usualTimes[index] = usualTime.In(r.Location).AddDate(0, 0, dayOffset).UTC().Truncate(time.Minute)
	}
	var best *Suggestion
	leastDeviation := maxDeviationFromUsual
	for index, usualTime := range usualTimes {
		completed := slices.Insert(slices.Clone(times), index, usualTime)
		deviation := getMaxDeviation(completed, usualTimes)
		if deviation < leastDeviation && slices.IsSortedFunc(completed, time.Time.Compare) {
			leastDeviation = deviation
			best = &Suggestion{Type: []model.MarkType{model.MarkIn, model.MarkOut}[index%2], At: usualTime}
		}
	}
	return best
}

func listMarkTimes(day *model.WorkDay) []time.Time {
	var times []time.Time
	for _, interval := range day.Intervals {
		if interval.In != nil {
			times = append(times, *interval.In)
		}
		if interval.Out != nil {
			times = append(times, *interval.Out)
		}
	}
	return times
}

func getMaxDeviation(times, usualTimes []time.Time) time.Duration {
	var deviation time.Duration
	for index := range times {
		deviation = max(deviation, times[index].Sub(usualTimes[index]).Abs())
	}
	return deviation
}
