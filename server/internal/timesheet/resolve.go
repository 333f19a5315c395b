package timesheet

import (
	"slices"
	"time"

	"daymark/server/internal/model"
)

// Change records that resolving altered a mark.
type Change struct {
	Mark             *model.Mark
	PreviousWorkDate time.Time
}

// InsertMark resolves mark against its predecessor and returns marks with it in time order. The
// caller then resolves the later marks with ResolveMarks.
func (r Rules) InsertMark(marks []*model.Mark, mark *model.Mark) []*model.Mark {
	index := len(marks)
	for index > 0 && marks[index-1].At.After(mark.At) {
		index--
	}
	resolution := r.ResolveMark(FindLastMark(marks[:index]), mark)
	mark.Type, mark.WorkDate, mark.ShiftStartedAt = resolution.Type, resolution.WorkDate, resolution.ShiftStartedAt
	return slices.Insert(marks, index, mark)
}

// ResolveMarks resolves, in place, the marks from one instant until another, inclusive, and the later
// marks that depend on them. It returns the marks that changed. A voided mark keeps its type.
func (r Rules) ResolveMarks(marks []*model.Mark, from, until time.Time) []Change {
	var changes []Change
	var previous *model.Mark
	for _, mark := range marks {
		if !mark.At.Before(from) {
			resolution := r.ResolveMark(previous, mark)
			if mark.At.After(until) && r.isIndependent(mark, resolution, until) {
				break
			}
			previousWorkDate := mark.WorkDate
			if applyResolution(mark, resolution) {
				changes = append(changes, Change{Mark: mark, PreviousWorkDate: previousWorkDate})
			}
		}
		if !mark.Voided {
			previous = mark
		}
	}
	return changes
}

// isIndependent reports whether no change up to the instant until can affect mark or its successors.
// Stopping there leaves alone the history that was resolved under earlier settings.
func (r Rules) isIndependent(mark *model.Mark, resolution Resolution, until time.Time) bool {
	if !r.OvernightEnabled {
		return resolution.WorkDate.After(r.GetLocalDate(until))
	}
	return !mark.Voided && mark.ShiftStartedAt.Equal(mark.At) && resolution.ShiftStartedAt.Equal(mark.At)
}

// applyResolution stores resolution in mark and reports whether mark changed.
func applyResolution(mark *model.Mark, resolution Resolution) bool {
	changed := !mark.WorkDate.Equal(resolution.WorkDate) || !mark.ShiftStartedAt.Equal(resolution.ShiftStartedAt)
	mark.WorkDate, mark.ShiftStartedAt = resolution.WorkDate, resolution.ShiftStartedAt
	if !mark.Voided && mark.Type != resolution.Type {
		mark.Type, mark.TypeChanged = resolution.Type, true
		changed = true
	}
	return changed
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
