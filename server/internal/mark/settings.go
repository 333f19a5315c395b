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
	locked, err := listVersions(tx, organisation.ID)
	if err != nil {
		return err
	}
	affected := slices.DeleteFunc(locked, func(version employeeVersion) bool { return isUnaffected[version] })
	err = resolver.resolveEach(affected, func(_ employeeVersion, editor *Editor) error {
		_, err := editor.Save(now)
		return err
	})
	if err != nil || organisation.OvernightEnabled {
		return err
	}
	return tx.Exec("UPDATE work_days SET ambiguous_pairs = false WHERE org_id = ? AND work_date >= ? AND ambiguous_pairs",
		organisation.ID, resolver.firstDate).Error
}

func listVersions(query *gorm.DB, orgID uuid.UUID) ([]employeeVersion, error) {
	var versions []employeeVersion
	err := query.Table("employees").Select("id, change_xid::text").Where("org_id = ?", orgID).Order("id").Find(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("list employees of organisation %s: %w", orgID, err)
	}
	return versions, nil
}

// findUnaffected reads each version before its marks, so a concurrent change outdates the version.
func (r recentResolver) findUnaffected() (map[employeeVersion]bool, error) {
	versions, err := listVersions(r.tx, r.organisation.ID)
	if err != nil {
		return nil, err
	}
	isUnaffected := make(map[employeeVersion]bool, len(versions))
	err = r.resolveEach(versions, func(version employeeVersion, editor *Editor) error {
		isUnaffected[version] = len(editor.ListChangedDates()) == 0
		return nil
	})
	return isUnaffected, err
}

// resolveEach resolves each employee's marks in memory and passes the unsaved editor to visit.
func (r recentResolver) resolveEach(versions []employeeVersion, visit func(employeeVersion, *Editor) error) error {
	for batch := range slices.Chunk(versions, employeeBatchSize) {
		marksByEmployee, err := r.loadMarksByEmployee(batch)
		if err != nil {
			return err
		}
		for _, version := range batch {
			editor := newEditor(r.tx, r.organisation, r.rules, model.Employee{ID: version.ID}, marksByEmployee[version.ID])
			editor.resolveFrom(r.firstDate, r.locks)
			if err := visit(version, editor); err != nil {
				return err
			}
		}
	}
	return nil
}

func (r recentResolver) getFirstLoadedDate() time.Time {
	return r.firstDate.AddDate(0, 0, -timesheet.MaxShiftDays-maxZoneShiftDays)
}

func (r recentResolver) loadMarksByEmployee(versions []employeeVersion) (map[uuid.UUID][]*model.Mark, error) {
	employeeIDs := make([]uuid.UUID, len(versions))
	for index, version := range versions {
		employeeIDs[index] = version.ID
	}
	marks, err := loadMarks(r.tx.Where("employee_id IN ?", employeeIDs), r.getFirstLoadedDate())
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
