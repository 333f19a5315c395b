package mark

import (
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

// Event reports that a mark was created, restored or voided. Publish it after the commit.
type Event struct {
	Mark *model.Mark
	// IsVoid is true when a stored mark was voided.
	IsVoid bool
	// Presence is the employee's state after all changes of the transaction.
	Presence Presence
}

// Save writes the changes and returns their events. It refuses a change to the hours of a locked
// period. The editor is not used afterwards.
func (e *Editor) Save(now time.Time) ([]Event, error) {
	dates := e.ListChangedDates()
	if len(dates) == 0 {
		return nil, nil
	}
	isLocked, err := e.changesLockedHours()
	if err != nil {
		return nil, err
	}
	if isLocked {
		return nil, errPeriodLocked
	}
	changes := e.listChanges(dates)
	if err := updateMarks(e.tx, e.Employee.ID, changes.changedMarks); err != nil {
		return nil, err
	}
	if err := deleteDays(e.tx, e.Employee.ID, changes.emptyDates); err != nil {
		return nil, err
	}
	last, err := e.findLastMark()
	if err != nil {
		return nil, err
	}
	if err := writeMarksAndDays(e.tx, e.Employee.ID, changes.newMarks, changes.days, last); err != nil {
		return nil, err
	}
	if e.Rules.OvernightEnabled {
		if err := saveAmbiguousFlags(e.tx, []uuid.UUID{e.Employee.ID}, dates[0]); err != nil {
			return nil, err
		}
	}
	presence, err := findPresence(e.tx, e.Rules, e.Employee.ID, last, now)
	for index := range changes.events {
		changes.events[index].Presence = presence
	}
	return changes.events, err
}

// changeSet holds the rows that an editor's changes produce.
type changeSet struct {
	newMarks     []*model.Mark
	changedMarks []*model.Mark
	days         []*model.WorkDay
	// emptyDates are the work dates that have no non-voided mark left.
	emptyDates []time.Time
	events     []Event
}

// listChanges builds the days of dates, and sets TypeChanged on each retyped mark.
func (e *Editor) listChanges(dates []time.Time) changeSet {
	var changes changeSet
	for _, mark := range e.Marks {
		stored, isStored := e.storedByID[mark.ID]
		switch {
		case !isStored:
			changes.newMarks = append(changes.newMarks, mark)
			changes.events = append(changes.events, Event{Mark: mark})
		case isChanged(stored, mark):
			mark.TypeChanged = stored.TypeChanged || stored.Type != mark.Type
			changes.changedMarks = append(changes.changedMarks, mark)
			if stored.Voided != mark.Voided || stored.IsPendingReview() != mark.IsPendingReview() {
				changes.events = append(changes.events, Event{Mark: mark, IsVoid: mark.Voided})
			}
		}
	}
	for _, date := range dates {
		if day := e.Rules.BuildDay(e.Marks, date); day != nil {
			changes.days = append(changes.days, day)
		} else {
			changes.emptyDates = append(changes.emptyDates, date)
		}
	}
	return changes
}

// findLastMark returns the latest non-voided mark, or nil. The changed marks must have been written.
func (e *Editor) findLastMark() (*model.Mark, error) {
	if last := timesheet.FindLastMark(e.Marks); last != nil {
		return last, nil
	}
	return findLatestMark(e.tx.Where("employee_id = ?", e.Employee.ID))
}
