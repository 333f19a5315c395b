package timesheet

import (
	"time"

	"daymark/server/internal/model"
)

// HistoryResolver resolves one employee's stored marks again under new rules. It takes them one at a
// time, in time order, and keeps no reference to them.
type HistoryResolver struct {
	Rules Rules
	// FirstDate is the work date at whose first mark resolving starts.
	FirstDate time.Time
	Locks     model.PeriodLocks

	hasStarted bool
	previous   *model.Mark
}

// ResolveNext resolves mark in place, unless it precedes FirstDate, is on a locked work date or would
// move to one.
func (h *HistoryResolver) ResolveNext(mark *model.Mark) {
	resolved := *mark
	h.hasStarted = h.hasStarted || !mark.WorkDate.Before(h.FirstDate)
	if h.hasStarted {
		applyResolution(&resolved, h.Rules.ResolveMark(h.previous, mark))
	}
	if !h.Locks.ContainsDate(mark.WorkDate) && !h.Locks.ContainsDate(resolved.WorkDate) {
		*mark = resolved
	}
	switch {
	case mark.Voided:
	case h.Rules.OvernightEnabled:
		// Continuing from a type that a lock has kept could invert every later shift.
		h.setPrevious(&resolved)
	default:
		h.setPrevious(mark)
	}
}

func (h *HistoryResolver) setPrevious(mark *model.Mark) {
	if h.previous == nil {
		h.previous = &model.Mark{}
	}
	*h.previous = *mark
}
