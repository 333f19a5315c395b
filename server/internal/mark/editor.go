package mark

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/timesheet"
)

// Editor changes one employee's marks in memory while its transaction holds that employee's lock.
// Save then writes the marks, the work days and the last mark that result.
type Editor struct {
	Org      model.Organisation
	Employee model.Employee
	Rules    timesheet.Rules
	// Marks holds, in time order, every mark from the first loaded work date on. A stored mark has only
	// the fields that loadMarks reads.
	Marks []*model.Mark

	tx *gorm.DB
	// storedByID holds the loaded marks as they are in the database.
	storedByID map[uuid.UUID]model.Mark
}

// OpenEditor locks the employee and loads the marks that a change at or after earliest can affect.
func OpenEditor(tx *gorm.DB, orgID, employeeID uuid.UUID, earliest time.Time) (*Editor, error) {
	locked, err := employee.Lock(tx, orgID, employeeID)
	if err != nil {
		return nil, err
	}
	// The settings are read after the lock, which is held while they change or a period is locked.
	organisation, err := org.Find(tx, orgID)
	if err != nil {
		return nil, err
	}
	rules, err := org.BuildRules(organisation)
	if err != nil {
		return nil, err
	}
	firstDate := rules.GetLocalDate(earliest).AddDate(0, 0, -timesheet.MaxShiftDays)
	marks, err := loadMarks(tx.Where("employee_id = ?", employeeID), firstDate)
	if err != nil {
		return nil, err
	}
	return newEditor(tx, organisation, rules, locked, marks), nil
}

// OpenEditorForMark is OpenEditor for a change to a stored mark, which it also returns. otherTimes
// are the times of any marks that the caller will insert.
func OpenEditorForMark(tx *gorm.DB, orgID, markID uuid.UUID, otherTimes ...time.Time) (*Editor, *model.Mark, error) {
	found, err := FindDetail(tx, orgID, markID)
	if err != nil {
		return nil, nil, err
	}
	earliest := slices.MinFunc(append(otherTimes, found.At, found.ShiftStartedAt), time.Time.Compare)
	editor, err := OpenEditor(tx, orgID, found.EmployeeID, earliest)
	if err != nil {
		return nil, nil, err
	}
	index := slices.IndexFunc(editor.Marks, func(mark *model.Mark) bool { return mark.ID == markID })
	if index < 0 {
		return nil, nil, fmt.Errorf("mark %s is outside the work dates loaded from %s", markID, earliest)
	}
	return editor, editor.Marks[index], nil
}

func newEditor(tx *gorm.DB, organisation model.Organisation, rules timesheet.Rules, locked model.Employee, marks []*model.Mark) *Editor {
	storedByID := make(map[uuid.UUID]model.Mark, len(marks))
	for _, mark := range marks {
		storedByID[mark.ID] = *mark
	}
	return &Editor{Org: organisation, Employee: locked, Rules: rules, Marks: marks, tx: tx, storedByID: storedByID}
}

// loadMarks reads only the columns that resolving and Save use. It scans them by hand because GORM's
// reflection is most of the cost of resolving a whole organisation.
func loadMarks(query *gorm.DB, firstDate time.Time) ([]*model.Mark, error) {
	rows, err := query.Table("marks").
		// The subquery hides its value from the planner, which then reuses one plan for every mark.
		Where("work_date >= ? AND at >= (SELECT ?::timestamptz)", firstDate, getEarliestInstant(firstDate)).
		Select(`id, org_id, employee_id, site_id, type, reported_type, type_fixed, type_changed, at, work_date,
			shift_started_at, voided, needs_review, review_cause, reason, corrected_by, corrected_at`).
		Order("employee_id, at, received_at, id").Rows()
	if err != nil {
		return nil, fmt.Errorf("load marks from %s: %w", firstDate.Format(time.DateOnly), err)
	}
	defer rows.Close()

	var marks []*model.Mark
	for rows.Next() {
		m := &model.Mark{}
		err := rows.Scan(&m.ID, &m.OrgID, &m.EmployeeID, &m.SiteID, &m.Type, &m.ReportedType, &m.TypeFixed, &m.TypeChanged, &m.At, &m.WorkDate,
			&m.ShiftStartedAt, &m.Voided, &m.NeedsReview, &m.ReviewCause, &m.Reason, &m.CorrectedBy, &m.CorrectedAt)
		if err != nil {
			return nil, fmt.Errorf("scan mark: %w", err)
		}
		marks = append(marks, m)
	}
	return marks, rows.Err()
}

// Insert adds a mark, setting its type and work date. If the mark counts, the later marks are resolved.
func (e *Editor) Insert(mark *model.Mark) {
	e.Marks = e.Rules.InsertMark(e.Marks, mark)
	if !mark.Voided {
		e.Rules.ResolveMarks(e.Marks, mark.At, mark.At)
	}
}

// SetVoided voids or restores one of Marks and ends its review. If that changes whether the mark
// counts, the later marks are resolved.
func (e *Editor) SetVoided(mark *model.Mark, voided bool) {
	wasVoided := mark.Voided
	mark.Voided, mark.NeedsReview = voided, false
	if wasVoided != voided {
		e.Rules.ResolveMarks(e.Marks, mark.At, mark.At)
	}
}

// ListChangedDates returns, in order, the work dates that Save builds again.
func (e *Editor) ListChangedDates() []time.Time {
	var dates []time.Time
	for _, mark := range e.Marks {
		stored, isStored := e.storedByID[mark.ID]
		switch {
		case !isStored:
			dates = append(dates, mark.WorkDate)
		case isChanged(stored, mark):
			dates = append(dates, mark.WorkDate, stored.WorkDate)
		}
	}
	slices.SortFunc(dates, time.Time.Compare)
	return slices.CompactFunc(dates, time.Time.Equal)
}

func isChanged(stored model.Mark, mark *model.Mark) bool {
	return stored.Type != mark.Type || stored.Voided != mark.Voided || stored.NeedsReview != mark.NeedsReview ||
		!stored.WorkDate.Equal(mark.WorkDate) || !stored.ShiftStartedAt.Equal(mark.ShiftStartedAt)
}
