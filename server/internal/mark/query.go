package mark

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/timesheet"
)

// Detail is a mark with the names that screens show beside it.
type Detail struct {
	model.Mark
	EmployeeName   string
	EmployeeCode   string
	DeviceName     *string
	CorrectorEmail *string
}

// Day is a work day as of one instant.
type Day struct {
	model.WorkDay
	// StillIn is true when the day ends with an IN that the employee's next mark would close.
	StillIn bool
}

// Filter selects marks or work days. A nil field does not restrict; the dates are inclusive.
type Filter struct {
	EmployeeID *uuid.UUID
	SiteID     *uuid.UUID
	From       *time.Time
	To         *time.Time
}

// Authorize checks the filter and, for an employee, restricts it to their own records.
func (f Filter) Authorize(db *gorm.DB, caller access.Caller) (Filter, error) {
	if f.From != nil && f.To != nil && f.To.Before(*f.From) {
		return f, timesheet.ErrRangeReversed
	}
	if f.EmployeeID != nil {
		if _, err := employee.Find(db, caller.OrgID, *f.EmployeeID); err != nil {
			return f, err
		}
	}
	if f.SiteID != nil {
		if _, err := org.FindSite(db, caller.OrgID, *f.SiteID); err != nil {
			return f, err
		}
	}
	if caller.Kind != access.Employee {
		return f, nil
	}
	if caller.EmployeeID == nil || (f.EmployeeID != nil && *f.EmployeeID != *caller.EmployeeID) {
		return f, apperror.ErrForbidden
	}
	f.EmployeeID = caller.EmployeeID
	return f, nil
}

// ApplyToMarks restricts a query of the marks table.
func (f Filter) ApplyToMarks(query *gorm.DB) *gorm.DB {
	return filterByWorkDate(f.applyIDs(query, "marks"), f.From, f.To)
}

// ApplyToDays restricts a query from QueryDays.
func (f Filter) ApplyToDays(query *gorm.DB) *gorm.DB {
	if f.From != nil {
		query = query.Where("days.work_date >= ?", *f.From)
	}
	if f.To != nil {
		query = query.Where("days.work_date <= ?", *f.To)
	}
	return f.applyIDs(query, "days")
}

func (f Filter) applyIDs(query *gorm.DB, table string) *gorm.DB {
	if f.EmployeeID != nil {
		query = query.Where(table+".employee_id = ?", *f.EmployeeID)
	}
	if f.SiteID != nil {
		query = query.Where(table+".site_id = ?", *f.SiteID)
	}
	return query
}

// filterByWorkDate adds wider bounds on `at`, valid in any time zone, because the indexes are on `at`.
func filterByWorkDate(query *gorm.DB, from, to *time.Time) *gorm.DB {
	if from != nil {
		query = query.Where("marks.work_date >= ? AND marks.at >= ?", *from, getEarliestInstant(*from))
	}
	if to != nil {
		query = query.Where("marks.work_date <= ? AND marks.at < ?", *to, to.AddDate(0, 0, timesheet.MaxShiftDays+2))
	}
	return query
}

// getEarliestInstant returns a time before every mark of workDate in every time zone.
func getEarliestInstant(workDate time.Time) time.Time {
	return workDate.AddDate(0, 0, -1)
}

// QueryDetails returns a query of the organisation's marks whose rows scan into Detail.
func QueryDetails(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Table("marks").
		Select(`marks.*, employees.name AS employee_name, employees.code AS employee_code,
			devices.name AS device_name, users.email AS corrector_email`).
		Joins("JOIN employees ON employees.id = marks.employee_id").
		Joins("LEFT JOIN devices ON devices.id = marks.device_id").
		Joins("LEFT JOIN users ON users.id = marks.corrected_by").
		Where("marks.org_id = ?", orgID)
}

// QueryDays returns a query of the organisation's work days, aliased `days`, whose rows scan into Day.
func QueryDays(db *gorm.DB, orgID uuid.UUID, rules timesheet.Rules, now time.Time) *gorm.DB {
	return db.Table(`(
		SELECT *, ends_with_in AND (work_date >= ? OR (closable_until >= ?) IS TRUE) AS still_in
		FROM work_days WHERE org_id = ?) AS days`,
		rules.GetLocalDate(now), now, orgID).Select("days.*")
}

// FindDetail returns one mark of the organisation.
func FindDetail(db *gorm.DB, orgID, markID uuid.UUID) (Detail, error) {
	var detail Detail
	err := QueryDetails(db, orgID).Where("marks.id = ?", markID).Take(&detail).Error
	return detail, database.TranslateNotFound(err, "mark")
}

// FindDetails returns the organisation's marks with the given ids.
func FindDetails(db *gorm.DB, orgID uuid.UUID, markIDs []uuid.UUID) (map[uuid.UUID]Detail, error) {
	var details []Detail
	if err := QueryDetails(db, orgID).Where("marks.id IN ?", markIDs).Find(&details).Error; err != nil {
		return nil, fmt.Errorf("find %d marks: %w", len(markIDs), err)
	}
	detailsByID := make(map[uuid.UUID]Detail, len(details))
	for _, detail := range details {
		detailsByID[detail.ID] = detail
	}
	return detailsByID, nil
}

// List returns a page of the marks that the caller may read, voided ones included, in time order.
func (s *Service) List(
	ctx context.Context, caller access.Caller, filter Filter, newestFirst bool, request database.PageRequest,
) (database.Page[Detail], error) {
	db := s.db.WithContext(ctx)
	filter, err := filter.Authorize(db, caller)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	return database.FindPage(filter.ApplyToMarks(QueryDetails(db, caller.OrgID)), request, database.Keyset[Detail]{
		Columns:    []string{"marks.at", "marks.id"},
		Descending: newestFirst,
		GetValues:  func(row Detail) []string { return []string{row.At.Format(time.RFC3339Nano), row.ID.String()} },
	})
}

// findLatestMark returns the latest non-voided mark that query selects, or nil.
func findLatestMark(query *gorm.DB) (*model.Mark, error) {
	var marks []*model.Mark
	if err := query.Where("NOT voided").Order("at DESC, received_at DESC, id DESC").Limit(1).Find(&marks).Error; err != nil {
		return nil, fmt.Errorf("find latest mark: %w", err)
	}
	return timesheet.FindLastMark(marks), nil
}
