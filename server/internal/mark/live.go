package mark

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/shift"
	"daymark/server/internal/timesheet"
)

// Presence is an employee's state at one instant.
type Presence struct {
	Status model.LiveStatus
	// StatusMarkAt is the time of the mark that gives Status; nil when absent.
	StatusMarkAt *time.Time
	// LastMark is the latest non-voided mark of any date, or nil.
	LastMark *model.Mark
}

// LiveEntry is an active employee, of whom only the fields that Live shows are set.
type LiveEntry struct {
	Employee *model.Employee
	Presence Presence
	// Shift is nil for an employee without a current shift.
	Shift *shift.Day
}

// Live is the state of the active employees, ordered by name.
type Live struct {
	Date          time.Time
	Entries       []LiveEntry
	CountByStatus map[model.LiveStatus]int
}

// GetLive returns the state of the organisation's active employees, or of those at one site.
func (s *Service) GetLive(ctx context.Context, caller access.Caller, siteID *uuid.UUID) (Live, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	filter, err := Filter{SiteID: siteID}.Authorize(db, caller)
	if err != nil {
		return Live{}, err
	}
	rules, err := org.FindRules(db, caller.OrgID)
	if err != nil {
		return Live{}, err
	}
	employees, err := loadActiveEmployees(filter.applyIDs(db, "employees"), caller.OrgID)
	if err != nil {
		return Live{}, err
	}
	shiftByEmployee, err := shift.FindCurrentDays(db, caller.OrgID, rules, now)
	if err != nil {
		return Live{}, err
	}
	live := Live{Date: rules.GetLocalDate(now), Entries: make([]LiveEntry, len(employees)), CountByStatus: map[model.LiveStatus]int{}}
	for index, active := range employees {
		presence, err := findPresence(db, rules, active.ID, active.LastMark.ToMark(), now)
		if err != nil {
			return Live{}, err
		}
		live.Entries[index] = LiveEntry{Employee: active, Presence: presence, Shift: shiftByEmployee[active.ID]}
		live.CountByStatus[presence.Status]++
	}
	return live, nil
}

// loadActiveEmployees scans by hand, because GORM's reflection would be most of the cost of Live.
func loadActiveEmployees(query *gorm.DB, orgID uuid.UUID) ([]*model.Employee, error) {
	rows, err := query.Table("employees").
		Select("id, code, name, site_id, photo_ref, last_mark_id, last_mark_at, last_mark_type, last_work_date, last_shift_started_at").
		Where("org_id = ? AND status = ?", orgID, model.EmployeeActive).Order("name, id").Rows()
	if err != nil {
		return nil, fmt.Errorf("list active employees: %w", err)
	}
	defer rows.Close()

	var employees []*model.Employee
	for rows.Next() {
		e := &model.Employee{}
		last := &e.LastMark
		err := rows.Scan(&e.ID, &e.Code, &e.Name, &e.SiteID, &e.PhotoRef,
			&last.LastMarkID, &last.LastMarkAt, &last.LastMarkType, &last.LastWorkDate, &last.LastShiftStartedAt)
		if err != nil {
			return nil, fmt.Errorf("scan active employee: %w", err)
		}
		employees = append(employees, e)
	}
	return employees, rows.Err()
}

// GetOwnPresence returns the state of the calling employee.
func (s *Service) GetOwnPresence(ctx context.Context, caller access.Caller) (Presence, error) {
	if caller.EmployeeID == nil {
		return Presence{}, apperror.ErrForbidden
	}
	db := s.db.WithContext(ctx)
	rules, err := org.FindRules(db, caller.OrgID)
	if err != nil {
		return Presence{}, err
	}
	own, err := employee.Find(db, caller.OrgID, *caller.EmployeeID)
	if err != nil {
		return Presence{}, err
	}
	return findPresence(db, rules, own.ID, own.LastMark.ToMark(), s.clock.Now())
}

// findPresence queries only when a wrong phone clock has put the last mark on a future date.
func findPresence(db *gorm.DB, rules timesheet.Rules, employeeID uuid.UUID, last *model.Mark, now time.Time) (Presence, error) {
	statusMark := last
	if today := rules.GetLocalDate(now); last != nil && last.WorkDate.After(today) {
		var err error
		if statusMark, err = findLatestMark(db.Where("employee_id = ? AND work_date <= ?", employeeID, today)); err != nil {
			return Presence{}, err
		}
	}
	presence := Presence{Status: rules.GetLiveStatus(statusMark, now), LastMark: last}
	if presence.Status != model.LiveAbsent {
		presence.StatusMarkAt = &statusMark.At
	}
	return presence, nil
}
