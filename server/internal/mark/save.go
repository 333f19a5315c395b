package mark

import (
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

// updateMarksSQL writes the columns of stored marks that Save may change, from the JSON of model.Mark.
const updateMarksSQL = `
UPDATE marks SET type = "Type", work_date = "WorkDate", shift_started_at = "ShiftStartedAt", type_changed = "TypeChanged",
	voided = "Voided", needs_review = "NeedsReview", reason = "Reason", corrected_by = "CorrectedBy", corrected_at = "CorrectedAt"
FROM json_to_recordset(?::json) AS changed (
	"ID" uuid, "Type" text, "WorkDate" date, "ShiftStartedAt" timestamptz, "TypeChanged" boolean,
	"Voided" boolean, "NeedsReview" boolean, "Reason" text, "CorrectedBy" uuid, "CorrectedAt" timestamptz)
WHERE id = "ID" AND employee_id = ?`

// replaceDay overwrites a stored day. An accepted fault stays accepted while the intervals are the same.
var replaceDay = clause.OnConflict{
	Columns: []clause.Column{{Name: "employee_id"}, {Name: "work_date"}},
	DoUpdates: append(
		clause.AssignmentColumns([]string{
			"site_id", "first_in", "last_out", "first_mark_at", "last_mark_at", "worked_seconds", "worked_hundredths",
			"intervals", "missing_out_count", "missing_in", "long_interval", "ambiguous_pairs", "ends_with_in", "closable_until",
		}),
		clause.Assignment{
			Column: clause.Column{Name: "needs_review"},
			Value:  gorm.Expr("excluded.needs_review AND (work_days.needs_review OR work_days.intervals <> excluded.intervals)"),
		},
		clause.Assignment{
			Column: clause.Column{Name: "accepted_while_in"},
			Value:  gorm.Expr("work_days.accepted_while_in AND work_days.intervals = excluded.intervals"),
		},
	),
}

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
	events, err := e.saveMarks()
	if err != nil {
		return nil, err
	}
	if err := e.saveDays(dates); err != nil {
		return nil, err
	}
	if e.Rules.OvernightEnabled {
		if err := e.saveAmbiguousFlags(dates[0]); err != nil {
			return nil, err
		}
	}
	last, err := e.saveLastMark()
	if err != nil {
		return nil, err
	}
	presence, err := findPresence(e.tx, e.Rules, e.Employee.ID, last, now)
	for index := range events {
		events[index].Presence = presence
	}
	return events, err
}

func (e *Editor) saveMarks() ([]Event, error) {
	var events []Event
	var changed []*model.Mark
	for _, mark := range e.Marks {
		stored, isStored := e.storedByID[mark.ID]
		switch {
		case !isStored:
			if err := e.tx.Create(mark).Error; err != nil {
				return nil, fmt.Errorf("insert mark %s: %w", mark.ID, err)
			}
			events = append(events, Event{Mark: mark})
		case isChanged(stored, mark):
			mark.TypeChanged = stored.TypeChanged || stored.Type != mark.Type
			changed = append(changed, mark)
			if stored.Voided != mark.Voided || stored.IsPendingReview() != mark.IsPendingReview() {
				events = append(events, Event{Mark: mark, IsVoid: mark.Voided})
			}
		}
	}
	return events, e.updateMarks(changed)
}

func (e *Editor) updateMarks(changed []*model.Mark) error {
	if len(changed) == 0 {
		return nil
	}
	changedJSON, err := json.Marshal(changed)
	if err == nil {
		err = e.tx.Exec(updateMarksSQL, string(changedJSON), e.Employee.ID).Error
	}
	if err != nil {
		return fmt.Errorf("update %d marks of employee %s: %w", len(changed), e.Employee.ID, err)
	}
	return nil
}

func (e *Editor) saveDays(dates []time.Time) error {
	var days []*model.WorkDay
	var emptyDates []time.Time
	for _, date := range dates {
		if day := e.Rules.BuildDay(e.Marks, date); day != nil {
			days = append(days, day)
		} else {
			emptyDates = append(emptyDates, date)
		}
	}
	if len(days) > 0 {
		if err := e.tx.Clauses(replaceDay).Create(days).Error; err != nil {
			return fmt.Errorf("write %d work days: %w", len(days), err)
		}
	}
	if len(emptyDates) > 0 {
		err := e.tx.Where("employee_id = ? AND work_date IN ?", e.Employee.ID, emptyDates).Delete(&model.WorkDay{}).Error
		if err != nil {
			return fmt.Errorf("delete %d empty work days: %w", len(emptyDates), err)
		}
	}
	return nil
}

func (e *Editor) saveAmbiguousFlags(firstChangedDate time.Time) error {
	var days []*model.WorkDay
	err := e.tx.Select("employee_id", "work_date", "first_mark_at", "last_mark_at", "missing_out_count", "ambiguous_pairs").
		Where("employee_id = ? AND work_date >= ?", e.Employee.ID, firstChangedDate.AddDate(0, 0, -timesheet.MaxAmbiguousDays)).
		Order("work_date").Find(&days).Error
	if err != nil {
		return fmt.Errorf("load work days of employee %s: %w", e.Employee.ID, err)
	}
	var changedDates []time.Time
	for _, day := range timesheet.FlagAmbiguousDays(days) {
		changedDates = append(changedDates, day.WorkDate)
	}
	if len(changedDates) == 0 {
		return nil
	}
	return e.tx.Exec("UPDATE work_days SET ambiguous_pairs = NOT ambiguous_pairs WHERE employee_id = ? AND work_date IN ?",
		e.Employee.ID, changedDates).Error
}

// saveLastMark copies the latest non-voided mark onto the employee and returns it, or nil.
func (e *Editor) saveLastMark() (*model.Mark, error) {
	last := timesheet.FindLastMark(e.Marks)
	if last == nil {
		var err error
		if last, err = findLatestMark(e.tx.Where("employee_id = ?", e.Employee.ID)); err != nil {
			return nil, err
		}
	}
	copied := model.NewLastMark(last)
	err := e.tx.Exec(`
		UPDATE employees
		SET last_mark_id = ?, last_mark_at = ?, last_mark_type = ?, last_work_date = ?, last_shift_started_at = ?
		WHERE id = ?`,
		copied.LastMarkID, copied.LastMarkAt, copied.LastMarkType, copied.LastWorkDate, copied.LastShiftStartedAt,
		e.Employee.ID).Error
	if err != nil {
		return nil, fmt.Errorf("update last mark of employee %s: %w", e.Employee.ID, err)
	}
	return last, nil
}
