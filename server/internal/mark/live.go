package mark

import (
	"context"
	"database/sql"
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

// LiveEntry is the state of one active employee.
type LiveEntry struct {
	EmployeeID uuid.UUID
	Code       string
	Name       string
	SiteID     uuid.UUID
	PhotoRef   *string
	Status     model.LiveStatus
	// StatusMarkAt is the time of the mark that gives Status; nil when absent.
	StatusMarkAt *time.Time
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
	entries, futureMarkByEmployee, err := loadLiveEntries(filter.applyIDs(db, "employees"), caller.OrgID, rules, now)
	if err != nil {
		return Live{}, err
	}
	shiftByEmployee, err := shift.FindCurrentDays(db, caller.OrgID, rules, now)
	if err != nil {
		return Live{}, err
	}
	live := Live{Date: rules.GetLocalDate(now), Entries: entries, CountByStatus: map[model.LiveStatus]int{}}
	for index := range entries {
		entry := &entries[index]
		if last, isFuture := futureMarkByEmployee[entry.EmployeeID]; isFuture {
			presence, err := findPresence(db, rules, entry.EmployeeID, &last, now)
			if err != nil {
				return Live{}, err
			}
			entry.Status, entry.StatusMarkAt = presence.Status, presence.StatusMarkAt
		}
		entry.Shift = shiftByEmployee[entry.EmployeeID]
		live.CountByStatus[entry.Status]++
	}
	return live, nil
}

// loadLiveEntries returns each active employee with the status that the last mark gives, and the
// last marks that are on a future date. It scans by hand, because reflection would be most of the
// cost of Live.
func loadLiveEntries(query *gorm.DB, orgID uuid.UUID, rules timesheet.Rules, now time.Time) ([]LiveEntry, map[uuid.UUID]model.Mark, error) {
	rows, err := query.Table("employees").
		Select("id, code, name, site_id, photo_ref, last_mark_at, last_mark_type, last_work_date, last_shift_started_at").
		Where("org_id = ? AND status = ?", orgID, model.EmployeeActive).Order("name, id").Rows()
	if err != nil {
		return nil, nil, fmt.Errorf("list active employees: %w", err)
	}
	defer rows.Close()

	var entries []LiveEntry
	futureMarkByEmployee, today := map[uuid.UUID]model.Mark{}, rules.GetLocalDate(now)
	var at, workDate, shiftStartedAt sql.NullTime
	var markType sql.NullString
	for rows.Next() {
		entries = append(entries, LiveEntry{Status: model.LiveAbsent})
		e := &entries[len(entries)-1]
		if err := rows.Scan(&e.EmployeeID, &e.Code, &e.Name, &e.SiteID, &e.PhotoRef, &at, &markType, &workDate, &shiftStartedAt); err != nil {
			return nil, nil, fmt.Errorf("scan active employee: %w", err)
		}
		if !at.Valid {
			continue
		}
		last := model.Mark{At: at.Time, Type: model.MarkType(markType.String), WorkDate: workDate.Time, ShiftStartedAt: shiftStartedAt.Time}
		if last.WorkDate.After(today) {
			futureMarkByEmployee[e.EmployeeID] = last
		} else if e.Status = rules.GetLiveStatus(&last, now); e.Status != model.LiveAbsent {
			e.StatusMarkAt = new(last.At)
		}
	}
	return entries, futureMarkByEmployee, rows.Err()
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
