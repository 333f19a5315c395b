package correction

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/mark"
)

// Preview is the outcome of a correction that was not saved.
type Preview struct {
	MarkID uuid.UUID
	Days   []PreviewDay
}

// PreviewDay is a work date after the correction. Day is empty when no non-voided mark is left.
type PreviewDay struct {
	WorkDate                 time.Time
	Day                      mark.Day
	PreviousWorkedHundredths int
	Marks                    []mark.Detail
}

// Preview makes a correction, reads the days that it changed and rolls it back.
func (s *Service) Preview(ctx context.Context, admin access.Caller, request Request) (preview Preview, err error) {
	err = s.runAndRollBack(ctx, func(tx *gorm.DB) (err error) {
		preview, err = applyForPreview(tx, admin, request, s.clock.Now())
		return err
	})
	return preview, err
}

func (s *Service) runAndRollBack(ctx context.Context, run func(tx *gorm.DB) error) (err error) {
	tx := s.db.WithContext(ctx).Begin()
	if tx.Error != nil {
		return fmt.Errorf("begin preview: %w", tx.Error)
	}
	defer func() { err = errors.Join(err, tx.Rollback().Error) }()
	return run(tx)
}

// applyForPreview changes the marks in tx, which the caller rolls back, and reads the changed days.
func applyForPreview(tx *gorm.DB, admin access.Caller, request Request, now time.Time) (Preview, error) {
	editor, record, err := editMarks(tx, admin, request, now)
	if err != nil {
		return Preview{}, err
	}
	dates := editor.ListChangedDates()
	previousDays, err := findDays(tx, editor, dates, now)
	if err != nil {
		return Preview{}, err
	}
	if _, err := editor.Save(now); err != nil {
		return Preview{}, err
	}
	days, err := findDays(tx, editor, dates, now)
	if err != nil {
		return Preview{}, err
	}

	preview := Preview{MarkID: record.MarkID}
	for _, date := range dates {
		day := PreviewDay{WorkDate: date, Day: days[date], PreviousWorkedHundredths: previousDays[date].WorkedHundredths}
		filter := mark.Filter{EmployeeID: &record.EmployeeID, From: &date, To: &date}
		if err := filter.ApplyToMarks(mark.QueryDetails(tx, admin.OrgID)).Order("marks.at").Find(&day.Marks).Error; err != nil {
			return Preview{}, fmt.Errorf("list marks of %s: %w", date.Format(time.DateOnly), err)
		}
		preview.Days = append(preview.Days, day)
	}
	return preview, nil
}

func findDays(tx *gorm.DB, editor *mark.Editor, dates []time.Time, now time.Time) (map[time.Time]mark.Day, error) {
	var days []mark.Day
	err := mark.QueryDays(tx, editor.Org.ID, editor.Rules, now).
		Where("employee_id = ? AND work_date IN ?", editor.Employee.ID, dates).Find(&days).Error
	if err != nil {
		return nil, fmt.Errorf("find %d work days: %w", len(dates), err)
	}
	daysByDate := map[time.Time]mark.Day{}
	for _, day := range days {
		daysByDate[day.WorkDate] = day
	}
	return daysByDate, nil
}
