// Package report reads work days for screens, exports and integrations. It computes no hours itself.
package report

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/mark"
	"daymark/server/internal/org"
	"daymark/server/internal/shift"
	"daymark/server/internal/timesheet"
)

// Service reads reports.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// Request selects the work days of a report. From and To are inclusive work dates.
type Request struct {
	From       time.Time
	To         time.Time
	SiteID     *uuid.UUID
	EmployeeID *uuid.UUID
}

// Row is one employee's work day.
type Row struct {
	mark.Day
	Code string
	Name string
	// MinutesLate is nil unless the day holds a late arrival.
	MinutesLate *int `gorm:"-"`
}

// DailyTotal sums the rows of one work date.
type DailyTotal struct {
	WorkDate         time.Time
	WorkedHundredths int
	EmployeeCount    int
	// MissingOutCount counts the rows with a missing OUT other than that of an employee who is still in.
	MissingOutCount int
	StillInCount    int
}

// Totals sums a report. Days has an entry for every date of the range, oldest first.
type Totals struct {
	WorkedHundredths int
	RowCount         int
	MissingOutCount  int
	StillInCount     int
	Days             []DailyTotal
}

// scope is a request that has been checked for its caller.
type scope struct {
	db     *gorm.DB
	orgID  uuid.UUID
	filter mark.Filter
	rules  timesheet.Rules
	now    time.Time
}

func (s *Service) openScope(ctx context.Context, caller access.Caller, request Request) (scope, error) {
	if err := timesheet.CheckRange(request.From, request.To); err != nil {
		return scope{}, err
	}
	db := s.db.WithContext(ctx)
	filter := mark.Filter{From: &request.From, To: &request.To, SiteID: request.SiteID, EmployeeID: request.EmployeeID}
	filter, err := filter.Authorize(db, caller)
	if err != nil {
		return scope{}, err
	}
	rules, err := org.FindRules(db, caller.OrgID)
	return scope{db: db, orgID: caller.OrgID, filter: filter, rules: rules, now: s.clock.Now()}, err
}

func (s scope) queryDays() *gorm.DB {
	return s.filter.ApplyToDays(mark.QueryDays(s.db, s.orgID, s.rules, s.now))
}

func (s scope) queryDaysWithEmployees() *gorm.DB {
	return s.queryDays().Joins("JOIN employees ON employees.id = days.employee_id AND employees.org_id = days.org_id")
}

// rowPosition is the last row of a page. The order mixes directions, which database.Keyset cannot.
type rowPosition struct {
	WorkDate   time.Time `json:"workDate"`
	Name       string    `json:"name"`
	EmployeeID uuid.UUID `json:"employeeId"`
}

// ListRows returns a page of rows, newest date first and then by name. An employee gets only their own.
func (s *Service) ListRows(
	ctx context.Context, caller access.Caller, request Request, pageRequest database.PageRequest,
) (database.Page[Row], error) {
	scope, err := s.openScope(ctx, caller, request)
	if err != nil {
		return database.Page[Row]{}, err
	}
	query := scope.queryDaysWithEmployees().Select("days.*, employees.code, employees.name")
	if pageRequest.Cursor != nil {
		after, err := database.DecodeCursor[rowPosition](*pageRequest.Cursor)
		if err != nil || after.EmployeeID == uuid.Nil || strings.ContainsRune(after.Name, 0) {
			return database.Page[Row]{}, database.ErrInvalidCursor
		}
		query = query.Where("days.work_date <= ? AND (days.work_date < ? OR (employees.name, employees.id) > (?, ?))",
			after.WorkDate, after.WorkDate, after.Name, after.EmployeeID)
	}

	limit := pageRequest.GetLimit()
	var rows []Row
	if err := query.Order("days.work_date DESC, employees.name, employees.id").Limit(limit + 1).Find(&rows).Error; err != nil {
		return database.Page[Row]{}, fmt.Errorf("list report rows: %w", err)
	}
	if err := scope.setMinutesLate(rows); err != nil {
		return database.Page[Row]{}, err
	}
	if len(rows) <= limit {
		return database.Page[Row]{Items: rows}, nil
	}
	last := rows[limit-1]
	nextCursor, err := database.EncodeCursor(rowPosition{WorkDate: last.WorkDate, Name: last.Name, EmployeeID: last.EmployeeID})
	return database.Page[Row]{Items: rows[:limit], NextCursor: &nextCursor}, err
}

// setMinutesLate completes rows, which are ordered newest date first.
func (s scope) setMinutesLate(rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	employeeIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		employeeIDs[index] = row.EmployeeID
	}
	minutesByWorkDay, err := shift.FindMinutesLate(s.db, s.orgID, s.rules, employeeIDs, rows[len(rows)-1].WorkDate, rows[0].WorkDate)
	for index, row := range rows {
		if minutes, isLate := minutesByWorkDay[shift.WorkDayKey{EmployeeID: row.EmployeeID, WorkDate: row.WorkDate}]; isLate {
			rows[index].MinutesLate = &minutes
		}
	}
	return err
}

// GetTotals sums the rounded hours of the rows that ListRows returns.
func (s *Service) GetTotals(ctx context.Context, caller access.Caller, request Request) (Totals, error) {
	scope, err := s.openScope(ctx, caller, request)
	if err != nil {
		return Totals{}, err
	}
	return scope.sumDays()
}

func (s scope) sumDays() (Totals, error) {
	var workedDays []DailyTotal
	err := s.queryDays().Select(`work_date, sum(worked_hundredths) AS worked_hundredths, count(*) AS employee_count,
			count(*) FILTER (WHERE missing_out_count > still_in::int) AS missing_out_count,
			count(*) FILTER (WHERE still_in) AS still_in_count`).
		Group("work_date").Order("work_date").Find(&workedDays).Error
	if err != nil {
		return Totals{}, fmt.Errorf("sum work days: %w", err)
	}
	var totals Totals
	for date := *s.filter.From; !date.After(*s.filter.To); date = date.AddDate(0, 0, 1) {
		day := DailyTotal{WorkDate: date}
		if len(workedDays) > 0 && workedDays[0].WorkDate.Equal(date) {
			day, workedDays = workedDays[0], workedDays[1:]
		}
		totals.Days = append(totals.Days, day)
		totals.WorkedHundredths += day.WorkedHundredths
		totals.RowCount += day.EmployeeCount
		totals.MissingOutCount += day.MissingOutCount
		totals.StillInCount += day.StillInCount
	}
	return totals, nil
}
