package shift

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/timesheet"
)

// WorkDayKey identifies one employee's work date.
type WorkDayKey struct {
	EmployeeID uuid.UUID
	WorkDate   time.Time
}

// NoShow is an employee who has not arrived for a shift that is running. Employee.ID and Day.Date
// identify it.
type NoShow struct {
	Employee model.Employee
	Day      Day
}

// ListOwnDays returns the calling employee's shift for each date of the inclusive range that has one.
func (s *Service) ListOwnDays(ctx context.Context, caller access.Caller, from, to time.Time) ([]Day, error) {
	if caller.EmployeeID == nil {
		return nil, apperror.ErrForbidden
	}
	if err := timesheet.CheckRange(from, to); err != nil {
		return nil, err
	}
	db := s.db.WithContext(ctx)
	rules, err := org.FindRules(db, caller.OrgID)
	if err != nil {
		return nil, err
	}
	occurrences, err := findOccurrences(db, caller.OrgID, rules, from, to)
	if err != nil {
		return nil, err
	}
	return findDays(db, caller.OrgID, occurrences, dayFilter{employeeIDs: []uuid.UUID{*caller.EmployeeID}})
}

// FindCurrentDays returns, by employee id, yesterday's shift while it is still running, and otherwise
// today's. An employee without a shift has no entry.
func FindCurrentDays(db *gorm.DB, orgID uuid.UUID, rules timesheet.Rules, now time.Time) (map[uuid.UUID]*Day, error) {
	today := rules.GetLocalDate(now)
	occurrences, err := findOccurrences(db, orgID, rules, today.AddDate(0, 0, -1), today)
	if err != nil {
		return nil, err
	}
	occurrences = slices.DeleteFunc(occurrences, func(occurrence *Occurrence) bool {
		return occurrence.Date.Before(today) && (occurrence.IsDayOff || !now.Before(occurrence.EndsAt))
	})
	days, err := findDays(db, orgID, occurrences, dayFilter{})
	dayByEmployee := make(map[uuid.UUID]*Day, len(days))
	for index := range slices.Backward(days) {
		dayByEmployee[days[index].EmployeeID] = &days[index]
	}
	return dayByEmployee, err
}

// ListNoShows returns, by name, the active employees whose shift is running at now, past its grace,
// and who have neither arrived for it nor are clocked in.
func ListNoShows(db *gorm.DB, orgID uuid.UUID, now time.Time) ([]NoShow, error) {
	rules, err := org.FindRules(db, orgID)
	if err != nil {
		return nil, err
	}
	dayByEmployee, err := FindCurrentDays(db, orgID, rules, now)
	if err != nil {
		return nil, err
	}
	var overdueIDs []uuid.UUID
	for employeeID, day := range dayByEmployee {
		if !day.IsDayOff && day.ArrivedAt == nil && !now.Before(day.LateFrom) && now.Before(day.EndsAt) {
			overdueIDs = append(overdueIDs, employeeID)
		}
	}
	if len(overdueIDs) == 0 {
		return nil, nil
	}
	var employees []model.Employee
	err = db.Where("org_id = ? AND status = ? AND id = ANY(?::uuid[])", orgID, model.EmployeeActive, formatUUIDArray(overdueIDs)).
		Order("name, id").Find(&employees).Error
	if err != nil {
		return nil, fmt.Errorf("load %d overdue employees: %w", len(overdueIDs), err)
	}
	var noShows []NoShow
	for _, overdue := range employees {
		if rules.GetLiveStatus(overdue.LastMark.ToMark(), now) != model.LiveIn {
			noShows = append(noShows, NoShow{Employee: overdue, Day: *dayByEmployee[overdue.ID]})
		}
	}
	return noShows, nil
}

// FindMinutesLate returns the minutes late of each of the employees' work dates in the inclusive range
// that holds a late arrival.
func FindMinutesLate(
	db *gorm.DB, orgID uuid.UUID, rules timesheet.Rules, employeeIDs []uuid.UUID, from, to time.Time,
) (map[WorkDayKey]int, error) {
	// An arrival after midnight has the work date that follows the shift's date.
	occurrences, err := findOccurrences(db, orgID, rules, from.AddDate(0, 0, -1), to)
	if err != nil {
		return nil, err
	}
	days, err := findDays(db, orgID, occurrences, dayFilter{employeeIDs: employeeIDs, isLateOnly: true})
	minutesByWorkDay := make(map[WorkDayKey]int, len(days))
	for _, day := range days {
		minutesByWorkDay[WorkDayKey{EmployeeID: day.EmployeeID, WorkDate: *day.ArrivalWorkDate}] += day.GetMinutesLate()
	}
	return minutesByWorkDay, err
}
