package mark

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/timesheet"
)

const (
	recentDayCount    = 31
	employeeBatchSize = 100
	// maxZoneShiftDays bounds the difference between an instant's dates in two time zones.
	maxZoneShiftDays = 2
)

// ResolveRecentMarks resolves the last 31 days again under the settings of organisation, locked
// periods excepted. Call it in the transaction that changes the time zone or the overnight switch.
func ResolveRecentMarks(tx *gorm.DB, organisation model.Organisation, now time.Time) error {
	rules, err := org.BuildRules(organisation)
	if err != nil {
		return err
	}
	var employees []model.Employee
	err = tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("org_id = ?", organisation.ID).Order("id").Find(&employees).Error
	if err != nil {
		return fmt.Errorf("lock employees of organisation %s: %w", organisation.ID, err)
	}
	firstDate := rules.GetLocalDate(now).AddDate(0, 0, -recentDayCount)
	firstLoadedDate := firstDate.AddDate(0, 0, -timesheet.MaxShiftDays-maxZoneShiftDays)
	locks, err := FindLocks(tx, organisation, firstLoadedDate)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(employees, employeeBatchSize) {
		marksByEmployee, err := loadMarksByEmployee(tx, batch, firstLoadedDate)
		if err != nil {
			return err
		}
		for _, locked := range batch {
			editor := newEditor(tx, organisation, rules, locked, marksByEmployee[locked.ID])
			editor.resolveFrom(firstDate, locks)
			if _, err := editor.Save(now); err != nil {
				return err
			}
		}
	}
	if organisation.OvernightEnabled {
		return nil
	}
	return tx.Exec("UPDATE work_days SET ambiguous_pairs = false WHERE org_id = ? AND work_date >= ? AND ambiguous_pairs",
		organisation.ID, firstDate).Error
}

func loadMarksByEmployee(tx *gorm.DB, employees []model.Employee, firstDate time.Time) (map[uuid.UUID][]*model.Mark, error) {
	employeeIDs := make([]uuid.UUID, len(employees))
	for index := range employees {
		employeeIDs[index] = employees[index].ID
	}
	marks, err := loadMarks(tx.Where("employee_id IN ?", employeeIDs), firstDate)
	marksByEmployee := map[uuid.UUID][]*model.Mark{}
	for _, mark := range marks {
		marksByEmployee[mark.EmployeeID] = append(marksByEmployee[mark.EmployeeID], mark)
	}
	return marksByEmployee, err
}

// resolveFrom resolves the marks of the shifts from firstDate on that locks leave free.
func (e *Editor) resolveFrom(firstDate time.Time, locks model.PeriodLocks) {
	firstIndex := slices.IndexFunc(e.Marks, func(mark *model.Mark) bool { return !mark.WorkDate.Before(firstDate) })
	if firstIndex < 0 {
		return
	}
	recent := e.Marks[firstIndex:]
	e.Rules.ResolveUnlockedMarks(timesheet.FindLastMark(e.Marks[:firstIndex]), recent, locks)
	// An open IN's deadline and the flags that it causes depend on the overnight switch.
	for _, mark := range recent {
		if mark.ShiftStartedAt.Equal(mark.At) {
			if day := e.Rules.BuildDay(recent, mark.WorkDate); day != nil && day.MissingOutCount > 0 {
				e.staleDates = append(e.staleDates, day.WorkDate)
			}
		}
	}
}
