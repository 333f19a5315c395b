package mark

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/model"
)

const markColumns = `id, org_id, employee_id, site_id, type, reported_type, type_fixed, at, received_at, work_date,
	shift_started_at, source, device_id, photo_ref, face_count, offline, voided, created_by, reason, corrected_by,
	corrected_at, late_sync, unverified_time, type_changed, clock_skew_seconds, review_cause, needs_review`

const insertMarksSQL = `
INSERT INTO marks (` + markColumns + `) SELECT ` + markColumns + ` FROM json_populate_recordset(NULL::marks, ?)`

const updateMarksSQL = `
UPDATE marks SET type = changed.type, work_date = changed.work_date, shift_started_at = changed.shift_started_at,
	type_changed = changed.type_changed, voided = changed.voided, needs_review = changed.needs_review,
	reason = changed.reason, corrected_by = changed.corrected_by, corrected_at = changed.corrected_at
FROM json_populate_recordset(NULL::marks, ?) AS changed
WHERE marks.id = changed.id AND marks.employee_id = ?`

const dayColumns = `org_id, employee_id, work_date, site_id, first_in, last_out, first_mark_at, last_mark_at,
	worked_seconds, worked_hundredths, intervals, missing_out_count, missing_in, long_interval, ambiguous_pairs,
	ends_with_in, closable_until, needs_review`

// upsertDaysSQL overwrites a stored day. An accepted fault stays accepted while the intervals are the same.
const upsertDaysSQL = `
INSERT INTO work_days (` + dayColumns + `) SELECT ` + dayColumns + ` FROM json_populate_recordset(NULL::work_days, ?)
ON CONFLICT (employee_id, work_date) DO UPDATE SET
	site_id = excluded.site_id, first_in = excluded.first_in, last_out = excluded.last_out,
	first_mark_at = excluded.first_mark_at, last_mark_at = excluded.last_mark_at,
	worked_seconds = excluded.worked_seconds, worked_hundredths = excluded.worked_hundredths,
	intervals = excluded.intervals, missing_out_count = excluded.missing_out_count, missing_in = excluded.missing_in,
	long_interval = excluded.long_interval, ambiguous_pairs = excluded.ambiguous_pairs,
	ends_with_in = excluded.ends_with_in, closable_until = excluded.closable_until,
	needs_review = excluded.needs_review AND (work_days.needs_review OR work_days.intervals <> excluded.intervals),
	accepted_while_in = work_days.accepted_while_in AND work_days.intervals = excluded.intervals`

const writeMarksAndDaysSQL = `
WITH new_marks AS (` + insertMarksSQL + `), days AS (` + upsertDaysSQL + `)
UPDATE employees
SET last_mark_id = ?, last_mark_at = ?, last_mark_type = ?, last_work_date = ?, last_shift_started_at = ?
WHERE id = ?`

// jsonRows passes any number of rows as one parameter, so that one prepared statement serves them all.
type jsonRows[Row any] []Row

// Value implements driver.Valuer. It is NULL without rows, which json_populate_recordset reads as none.
func (rows jsonRows[Row]) Value() (driver.Value, error) {
	if len(rows) == 0 {
		return nil, nil
	}
	return json.Marshal([]Row(rows))
}

// writeMarksAndDays inserts newMarks, replaces days and copies last onto the employee. It is one
// statement because these are all the writes of an ordinary mark.
func writeMarksAndDays(
	tx *gorm.DB, employeeID uuid.UUID, newMarks jsonRows[*model.Mark], days jsonRows[*model.WorkDay], last *model.Mark,
) error {
	copied := model.NewLastMark(last)
	err := tx.Exec(writeMarksAndDaysSQL, newMarks, days,
		copied.LastMarkID, copied.LastMarkAt, copied.LastMarkType, copied.LastWorkDate, copied.LastShiftStartedAt, employeeID).Error
	if err != nil {
		return fmt.Errorf("write %d marks and %d work days of employee %s: %w", len(newMarks), len(days), employeeID, err)
	}
	return nil
}

// markUpdate holds the columns that updateMarksSQL reads. PostgreSQL parses it in a third of the time
// of a whole mark, and a change of rules can update millions.
type markUpdate struct {
	ID             uuid.UUID      `json:"id"`
	Type           model.MarkType `json:"type"`
	WorkDate       time.Time      `json:"work_date"`
	ShiftStartedAt time.Time      `json:"shift_started_at"`
	TypeChanged    bool           `json:"type_changed"`
	Voided         bool           `json:"voided"`
	NeedsReview    bool           `json:"needs_review"`
	Reason         *string        `json:"reason,omitempty"`
	CorrectedBy    *uuid.UUID     `json:"corrected_by,omitempty"`
	CorrectedAt    *time.Time     `json:"corrected_at,omitempty"`
}

func updateMarks(tx *gorm.DB, employeeID uuid.UUID, changed []*model.Mark) error {
	if len(changed) == 0 {
		return nil
	}
	updates := make(jsonRows[markUpdate], len(changed))
	for index, m := range changed {
		updates[index] = markUpdate{
			ID: m.ID, Type: m.Type, WorkDate: m.WorkDate, ShiftStartedAt: m.ShiftStartedAt, TypeChanged: m.TypeChanged,
			Voided: m.Voided, NeedsReview: m.NeedsReview, Reason: m.Reason, CorrectedBy: m.CorrectedBy, CorrectedAt: m.CorrectedAt,
		}
	}
	if err := tx.Exec(updateMarksSQL, updates, employeeID).Error; err != nil {
		return fmt.Errorf("update %d marks of employee %s: %w", len(changed), employeeID, err)
	}
	return nil
}

func deleteDays(tx *gorm.DB, employeeID uuid.UUID, dates []time.Time) error {
	if len(dates) == 0 {
		return nil
	}
	if err := tx.Where("employee_id = ? AND work_date IN ?", employeeID, dates).Delete(&model.WorkDay{}).Error; err != nil {
		return fmt.Errorf("delete %d work days of employee %s: %w", len(dates), employeeID, err)
	}
	return nil
}
