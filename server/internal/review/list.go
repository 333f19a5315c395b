package review

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/correction"
	"daymark/server/internal/database"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/timesheet"
)

// Item is a flagged mark, or the mark at which a day's fault lies.
type Item struct {
	Kind             Kind
	Detail           mark.Detail
	EnrolledPhotoRef *string
	// Day is empty when the mark's work date has no non-voided mark.
	Day model.WorkDay
	// Suggestion is the likely correction, without a reason, or nil.
	Suggestion *correction.Request
}

type itemKey struct {
	Kind       Kind
	WorkDate   time.Time
	EmployeeID uuid.UUID
	ID         uuid.UUID
}

type dayKey struct {
	EmployeeID uuid.UUID
	WorkDate   time.Time
}

// pageData holds what the items of one page refer to.
type pageData struct {
	rules timesheet.Rules
	now   time.Time

	days               map[dayKey]model.WorkDay
	flaggedMarks       map[uuid.UUID]mark.Detail
	faultMarks         map[dayKey]mark.Detail
	usualDayByEmployee map[uuid.UUID]*model.WorkDay
	photoRefByEmployee map[uuid.UUID]*string
}

// List returns a page of the organisation's items, newest work date first.
func (s *Service) List(ctx context.Context, orgID uuid.UUID, request database.PageRequest) (page database.Page[Item], err error) {
	// A page takes several queries, whose results must agree.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		page, err = listItems(tx, orgID, request, s.clock.Now())
		return err
	}, snapshot)
	return page, err
}

func listItems(tx *gorm.DB, orgID uuid.UUID, request database.PageRequest, now time.Time) (database.Page[Item], error) {
	rules, err := org.FindRules(tx, orgID)
	if err != nil {
		return database.Page[Item]{}, err
	}
	keys, err := database.FindPage(QueryItems(tx, orgID, mark.Filter{}, rules, now), request, database.Keyset[itemKey]{
		Columns:    []string{"work_date", "employee_id", "id"},
		Descending: true,
		GetValues: func(key itemKey) []string {
			return []string{key.WorkDate.Format(time.DateOnly), key.EmployeeID.String(), key.ID.String()}
		},
	})
	if err != nil || len(keys.Items) == 0 {
		return database.Page[Item]{}, err
	}

	data := pageData{rules: rules, now: now}
	if err := data.loadDays(tx, keys.Items); err != nil {
		return database.Page[Item]{}, err
	}
	if err := data.loadMarks(tx, orgID, keys.Items); err != nil {
		return database.Page[Item]{}, err
	}
	if err := data.loadEmployees(tx, keys.Items); err != nil {
		return database.Page[Item]{}, err
	}
	page := database.Page[Item]{NextCursor: keys.NextCursor}
	for _, key := range keys.Items {
		page.Items = append(page.Items, data.buildItem(key))
	}
	return page, nil
}

func (d *pageData) loadDays(tx *gorm.DB, keys []itemKey) error {
	pairs := make([][]any, len(keys))
	for index, key := range keys {
		pairs[index] = []any{key.EmployeeID, key.WorkDate}
	}
	var days []model.WorkDay
	if err := tx.Where("(employee_id, work_date) IN ?", pairs).Find(&days).Error; err != nil {
		return fmt.Errorf("load work days to review: %w", err)
	}
	d.days = map[dayKey]model.WorkDay{}
	for _, day := range days {
		d.days[dayKey{day.EmployeeID, day.WorkDate}] = day
	}
	return nil
}

func (d *pageData) loadMarks(tx *gorm.DB, orgID uuid.UUID, keys []itemKey) error {
	var flaggedIDs []uuid.UUID
	var faults [][]any
	for _, key := range keys {
		if key.Kind == FlaggedMark {
			flaggedIDs = append(flaggedIDs, key.ID)
			continue
		}
		interval := findFaultyInterval(d.days[dayKey{key.EmployeeID, key.WorkDate}], key.Kind)
		if interval.Out == nil {
			faults = append(faults, []any{key.EmployeeID, *interval.In})
		} else {
			faults = append(faults, []any{key.EmployeeID, *interval.Out})
		}
	}
	var err error
	if d.flaggedMarks, err = mark.FindDetails(tx, orgID, flaggedIDs); err != nil || len(faults) == 0 {
		return err
	}

	var details []mark.Detail
	err = mark.QueryDetails(tx, orgID).Where("(marks.employee_id, marks.at) IN ? AND NOT marks.voided", faults).Find(&details).Error
	if err != nil {
		return fmt.Errorf("load marks of faulty days: %w", err)
	}
	d.faultMarks = map[dayKey]mark.Detail{}
	for _, detail := range details {
		d.faultMarks[dayKey{detail.EmployeeID, detail.WorkDate}] = detail
	}
	return nil
}

// loadEmployees loads each employee's enrolled photo and latest complete day before today.
func (d *pageData) loadEmployees(tx *gorm.DB, keys []itemKey) error {
	employeeIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		employeeIDs[index] = key.EmployeeID
	}
	var employees []model.Employee
	if err := tx.Select("id", "photo_ref").Where("id IN ?", employeeIDs).Find(&employees).Error; err != nil {
		return fmt.Errorf("load enrolled photos: %w", err)
	}
	d.photoRefByEmployee = map[uuid.UUID]*string{}
	for _, employee := range employees {
		d.photoRefByEmployee[employee.ID] = employee.PhotoRef
	}

	var usualDays []*model.WorkDay
	err := tx.Raw(`
		SELECT usual.* FROM employees, LATERAL (
			SELECT * FROM work_days
			WHERE employee_id = employees.id AND work_date < ?
				AND missing_out_count = 0 AND NOT (missing_in OR long_interval OR ambiguous_pairs)
			ORDER BY work_date DESC LIMIT 1) usual
		WHERE employees.id IN ?`, d.rules.GetLocalDate(d.now), employeeIDs).Find(&usualDays).Error
	if err != nil {
		return fmt.Errorf("load complete work days: %w", err)
	}
	d.usualDayByEmployee = map[uuid.UUID]*model.WorkDay{}
	for _, day := range usualDays {
		d.usualDayByEmployee[day.EmployeeID] = day
	}
	return nil
}

func (d *pageData) buildItem(key itemKey) Item {
	day := dayKey{key.EmployeeID, key.WorkDate}
	item := Item{Kind: key.Kind, Detail: d.faultMarks[day], EnrolledPhotoRef: d.photoRefByEmployee[key.EmployeeID], Day: d.days[day]}
	switch key.Kind {
	case FlaggedMark:
		item.Detail = d.flaggedMarks[key.ID]
		item.Suggestion = suggestCorrectedTime(item.Detail.Mark)
	case MissingOut, MissingIn:
		missing := d.rules.SuggestMissingMark(&item.Day, d.usualDayByEmployee[key.EmployeeID], findFaultyInterval(item.Day, key.Kind))
		if missing != nil {
			item.Suggestion = &correction.Request{Action: model.CorrectionAdd, EmployeeID: &key.EmployeeID, Type: &missing.Type, At: &missing.At}
		}
	case LongInterval:
	}
	if item.Suggestion != nil && item.Suggestion.At.After(d.now) {
		item.Suggestion = nil
	}
	return item
}

func suggestCorrectedTime(flagged model.Mark) *correction.Request {
	if flagged.ClockSkewSeconds == nil {
		return nil
	}
	correctedAt := time.Unix(flagged.At.Unix()-*flagged.ClockSkewSeconds, 0).UTC()
	return &correction.Request{Action: model.CorrectionChangeTime, MarkID: &flagged.ID, At: &correctedAt}
}

// findFaultyInterval returns the first interval with the fault that day is listed for.
func findFaultyInterval(day model.WorkDay, kind Kind) model.Interval {
	index := slices.IndexFunc(day.Intervals, func(interval model.Interval) bool {
		return (kind == MissingOut && interval.Out == nil) || (kind == MissingIn && interval.In == nil) ||
			(kind == LongInterval && timesheet.IsLongInterval(interval))
	})
	return day.Intervals[index]
}
