package timesheet

import (
	"slices"
	"sort"
	"time"

	"daymark/server/internal/model"
)

// InsertMark resolves mark against its predecessor and returns marks with it in time order. The
// caller then resolves the later marks with ResolveMarks.
func (r Rules) InsertMark(marks []*model.Mark, mark *model.Mark) []*model.Mark {
	index := FindInsertIndex(marks, mark.At)
	resolution := r.ResolveMark(FindLastMark(marks[:index]), mark)
	mark.Type, mark.WorkDate, mark.ShiftStartedAt = resolution.Type, resolution.WorkDate, resolution.ShiftStartedAt
	return slices.Insert(marks, index, mark)
}

// ResolveMarks resolves, in place, the marks from one instant until another, inclusive, and the later
// marks that depend on them. A voided mark keeps its type.
func (r Rules) ResolveMarks(marks []*model.Mark, from, until time.Time) {
	var previous *model.Mark
	for _, mark := range marks {
		if !mark.At.Before(from) {
			resolution := r.ResolveMark(previous, mark)
			if mark.At.After(until) && r.isIndependent(mark, resolution, until) {
				return
			}
			applyResolution(mark, resolution)
		}
		if !mark.Voided {
			previous = mark
		}
	}
}

func applyResolution(mark *model.Mark, resolution Resolution) {
	mark.WorkDate, mark.ShiftStartedAt = resolution.WorkDate, resolution.ShiftStartedAt
	if !mark.Voided {
		mark.Type = resolution.Type
	}
}

// isIndependent reports whether no change up to the instant until can affect mark or its successors.
// Stopping there leaves alone the history that was resolved under earlier settings.
func (r Rules) isIndependent(mark *model.Mark, resolution Resolution, until time.Time) bool {
	if !r.OvernightEnabled {
		return resolution.WorkDate.After(r.GetLocalDate(until))
	}
	return !mark.Voided && mark.ShiftStartedAt.Equal(mark.At) && resolution.ShiftStartedAt.Equal(mark.At)
}

// FindInsertIndex returns the index of the first mark after at, or len(marks).
func FindInsertIndex(marks []*model.Mark, at time.Time) int {
	return sort.Search(len(marks), func(index int) bool { return marks[index].At.After(at) })
}

// FindLastMark returns the latest non-voided mark, or nil.
func FindLastMark(marks []*model.Mark) *model.Mark {
	for _, mark := range slices.Backward(marks) {
		if !mark.Voided {
			return mark
		}
	}
	return nil
}
