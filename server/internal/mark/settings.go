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

const (
	recentDayCount    = 31
	employeeBatchSize = 100
	// maxZoneShiftDays bounds the difference between an instant's dates in two time zones.
	maxZoneShiftDays = 2
)

// employeeVersion identifies one state of an employee's marks: every Save updates the employee's row.
type employeeVersion struct {
	ID        uuid.UUID
	ChangeXID string `gorm:"column:change_xid"`
}

// recentResolver resolves the recent marks of an organisation's employees under its settings.
type recentResolver struct {
	tx           *gorm.DB
	organisation model.Organisation
	rules        timesheet.Rules
	locks        model.PeriodLocks
	firstDate    time.Time
}

// ResolveRecentMarks resolves the last 31 days again under the settings of organisation, locked
// periods excepted. Call it in the transaction that changes the time zone or the overnight switch.
//
// It finds the unaffected employees before it locks any, so that marks wait only for the writes.
func ResolveRecentMarks(tx *gorm.DB, organisation model.Organisation, now time.Time) error {
	rules, err := org.BuildRules(organisation)
	if err != nil {
		return err
	}
	resolver := recentResolver{
		tx: tx, organisation: organisation, rules: rules, firstDate: rules.GetLocalDate(now).AddDate(0, 0, -recentDayCount),
	}
	if resolver.locks, err = FindLocks(tx, organisation, resolver.getFirstLoadedDate()); err != nil {
		return err
	}
	isUnaffected, err := resolver.findUnaffected()
	if err != nil {
		return err
	}
	if err := employee.LockAll(tx, organisation.ID); err != nil {
		return err
	}
	locked, err := resolver.listVersions()
	if err != nil {
		return err
	}
	var affectedIDs []uuid.UUID
	for _, version := range locked {
		if !isUnaffected[version] {
			affectedIDs = append(affectedIDs, version.ID)
		}
	}
	for employeeIDs := range slices.Chunk(affectedIDs, employeeBatchSize) {
		if err := resolver.resolveAndSave(employeeIDs, now); err != nil {
			return err
		}
	}
	return refreshOvernightFields(tx, organisation.ID, rules, resolver.firstDate)
}

func (r recentResolver) listVersions() ([]employeeVersion, error) {
	var versions []employeeVersion
	err := r.tx.Table("employees").Select("id, change_xid::text").Where("org_id = ?", r.organisation.ID).Find(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("list employees of organisation %s: %w", r.organisation.ID, err)
	}
	return versions, nil
}

// findUnaffected reads the versions before the marks, so a concurrent change outdates its version.
func (r recentResolver) findUnaffected() (map[employeeVersion]bool, error) {
	versions, err := r.listVersions()
	if err != nil {
		return nil, err
	}
	hasChangedMark, err := r.findEmployeesWithChangedMarks()
	if err != nil {
		return nil, err
	}
	isUnaffected := make(map[employeeVersion]bool, len(versions))
	for _, version := range versions {
		isUnaffected[version] = !hasChangedMark[version.ID]
	}
	return isUnaffected, nil
}

// findEmployeesWithChangedMarks streams the whole organisation's marks in time order, which is the
// order of the table. Reading them by employee would fetch a page for each mark.
func (r recentResolver) findEmployeesWithChangedMarks() (map[uuid.UUID]bool, error) {
	rows, err := filterByWorkDate(r.tx.Table("marks"), new(r.getFirstLoadedDate()), nil).
		Select("employee_id, type, reported_type, type_fixed, at, work_date, shift_started_at, voided").
		Where("org_id = ?", r.organisation.ID).Order("at, received_at, id").Rows()
	if err != nil {
		return nil, fmt.Errorf("query recent marks of organisation %s: %w", r.organisation.ID, err)
	}
	defer rows.Close()

	historyByEmployee := map[uuid.UUID]*timesheet.HistoryResolver{}
	hasChangedMark := map[uuid.UUID]bool{}
	var m model.Mark
	for rows.Next() {
		if err := rows.Scan(&m.EmployeeID, &m.Type, &m.ReportedType, &m.TypeFixed, &m.At, &m.WorkDate, &m.ShiftStartedAt, &m.Voided); err != nil {
			return nil, fmt.Errorf("scan recent mark: %w", err)
		}
		history := historyByEmployee[m.EmployeeID]
		if history == nil {
			history = r.newHistoryResolver()
			historyByEmployee[m.EmployeeID] = history
		}
		stored := m
		history.ResolveNext(&m)
		if isChanged(stored, &m) {
			hasChangedMark[m.EmployeeID] = true
		}
	}
	return hasChangedMark, rows.Err()
}

func (r recentResolver) resolveAndSave(employeeIDs []uuid.UUID, now time.Time) error {
	marks, err := loadMarks(r.tx.Where("employee_id IN ?", employeeIDs), r.getFirstLoadedDate())
	if err != nil {
		return err
	}
	marksByEmployee := map[uuid.UUID][]*model.Mark{}
	for _, mark := range marks {
		marksByEmployee[mark.EmployeeID] = append(marksByEmployee[mark.EmployeeID], mark)
	}
	for employeeID, employeeMarks := range marksByEmployee {
		editor := newEditor(r.tx, r.organisation, r.rules, model.Employee{ID: employeeID}, employeeMarks)
		history := r.newHistoryResolver()
		for _, mark := range editor.Marks {
			history.ResolveNext(mark)
		}
		if _, err := editor.Save(now); err != nil {
			return err
		}
	}
	return nil
}

func (r recentResolver) newHistoryResolver() *timesheet.HistoryResolver {
	return &timesheet.HistoryResolver{Rules: r.rules, FirstDate: r.firstDate, Locks: r.locks}
}

func (r recentResolver) getFirstLoadedDate() time.Time {
	return r.firstDate.AddDate(0, 0, -timesheet.MaxShiftDays-maxZoneShiftDays)
}
