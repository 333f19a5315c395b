package mark

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

// dayKey identifies a row of work_days.
type dayKey struct {
	EmployeeID uuid.UUID `json:"employee_id"`
	WorkDate   time.Time `json:"work_date"`
}

type dayDeadline struct {
	dayKey
	ClosableUntil *time.Time `json:"closable_until"`
}

// refreshOvernightFields brings ClosableUntil and AmbiguousPairs in line with rules, for the missing
// OUTs from firstDate on. Both follow the overnight switch even where no mark changes.
func refreshOvernightFields(tx *gorm.DB, orgID uuid.UUID, rules timesheet.Rules, firstDate time.Time) error {
	days := tx.Table("work_days").Where("org_id = ? AND work_date >= ?", orgID, firstDate)
	if !rules.OvernightEnabled {
		return days.Where("ambiguous_pairs OR closable_until IS NOT NULL").
			Updates(map[string]any{"ambiguous_pairs": false, "closable_until": nil}).Error
	}
	var firstMissingOuts []dayKey
	err := days.Select("employee_id, min(work_date) AS work_date").Where("missing_out_count > 0").
		Group("employee_id").Order("work_date").Find(&firstMissingOuts).Error
	if err != nil {
		return fmt.Errorf("list employees with a missing OUT: %w", err)
	}
	for batch := range slices.Chunk(firstMissingOuts, employeeBatchSize) {
		employeeIDs := make([]uuid.UUID, len(batch))
		for index, day := range batch {
			employeeIDs[index] = day.EmployeeID
		}
		if err := saveDeadlines(tx, rules, employeeIDs, batch[0].WorkDate); err != nil {
			return err
		}
		if err := saveAmbiguousFlags(tx, employeeIDs, batch[0].WorkDate); err != nil {
			return err
		}
	}
	return nil
}

// saveDeadlines sets ClosableUntil on the employees' days from firstDate on that end with an IN.
func saveDeadlines(tx *gorm.DB, rules timesheet.Rules, employeeIDs []uuid.UUID, firstDate time.Time) error {
	var openMarks []*model.Mark
	err := tx.Raw(`
		SELECT days.employee_id, days.work_date, last.* FROM work_days days, LATERAL (
			SELECT type, at, shift_started_at FROM marks
			WHERE employee_id = days.employee_id AND at = days.last_mark_at AND NOT voided
			ORDER BY received_at DESC, id DESC LIMIT 1) last
		WHERE days.employee_id IN ? AND days.work_date >= ? AND days.ends_with_in`, employeeIDs, firstDate).Scan(&openMarks).Error
	if err != nil {
		return fmt.Errorf("load open INs of %d employees: %w", len(employeeIDs), err)
	}
	deadlines := make(jsonRows[dayDeadline], len(openMarks))
	for index, open := range openMarks {
		deadlines[index] = dayDeadline{dayKey{open.EmployeeID, open.WorkDate}, rules.GetClosableUntil(open)}
	}
	err = tx.Exec(`
		UPDATE work_days days SET closable_until = changed.closable_until
		FROM json_populate_recordset(NULL::work_days, ?) AS changed
		WHERE days.employee_id = changed.employee_id AND days.work_date = changed.work_date`, deadlines).Error
	if err != nil {
		return fmt.Errorf("update deadlines of %d work days: %w", len(deadlines), err)
	}
	return nil
}

// saveAmbiguousFlags updates AmbiguousPairs on the employees' days that a change from firstChangedDate
// on can affect.
func saveAmbiguousFlags(tx *gorm.DB, employeeIDs []uuid.UUID, firstChangedDate time.Time) error {
	daysByEmployee, err := loadDaysByEmployee(tx, employeeIDs, firstChangedDate.AddDate(0, 0, -timesheet.MaxAmbiguousDays))
	if err != nil {
		return err
	}
	var changedKeys jsonRows[dayKey]
	for _, days := range daysByEmployee {
		for _, day := range timesheet.FlagAmbiguousDays(days) {
			changedKeys = append(changedKeys, dayKey{day.EmployeeID, day.WorkDate})
		}
	}
	if len(changedKeys) == 0 {
		return nil
	}
	err = tx.Exec(`
		UPDATE work_days days SET ambiguous_pairs = NOT days.ambiguous_pairs
		FROM json_populate_recordset(NULL::work_days, ?) AS changed
		WHERE days.employee_id = changed.employee_id AND days.work_date = changed.work_date`, changedKeys).Error
	if err != nil {
		return fmt.Errorf("update ambiguous_pairs of %d work days: %w", len(changedKeys), err)
	}
	return nil
}

// loadDaysByEmployee reads, in date order, only the columns that timesheet.FlagAmbiguousDays uses.
func loadDaysByEmployee(tx *gorm.DB, employeeIDs []uuid.UUID, firstDate time.Time) (map[uuid.UUID][]*model.WorkDay, error) {
	rows, err := tx.Table("work_days").Select("employee_id, work_date, first_mark_at, last_mark_at, missing_out_count, ambiguous_pairs").
		Where("employee_id IN ? AND work_date >= ?", employeeIDs, firstDate).Order("employee_id, work_date").Rows()
	if err != nil {
		return nil, fmt.Errorf("load work days of %d employees: %w", len(employeeIDs), err)
	}
	defer rows.Close()

	daysByEmployee := map[uuid.UUID][]*model.WorkDay{}
	for rows.Next() {
		day := &model.WorkDay{}
		err := rows.Scan(&day.EmployeeID, &day.WorkDate, &day.FirstMarkAt, &day.LastMarkAt, &day.MissingOutCount, &day.AmbiguousPairs)
		if err != nil {
			return nil, fmt.Errorf("scan work day: %w", err)
		}
		daysByEmployee[day.EmployeeID] = append(daysByEmployee[day.EmployeeID], day)
	}
	return daysByEmployee, rows.Err()
}
