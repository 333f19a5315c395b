// Package shift manages shifts and their assignments, and compares arrivals with them. It never
// changes a mark or an hour.
package shift

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/realtime"
)

const maxShiftCount = 500

var (
	errNameTaken = apperror.New(apperror.Conflict, "shift_name_taken", "A shift with this name already exists").
			WithField("name", "is the name of another shift")
	errTooManyShifts = apperror.New(apperror.Conflict, "too_many_shifts", "An organisation has at most 500 shifts")

	// firstVersionDate precedes every date that the API accepts, so an assignment may start in the past.
	firstVersionDate = time.Date(1800, time.January, 1, 0, 0, 0, 0, time.UTC)
)

// Service changes and lists shifts and assignments.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	hub   *realtime.Hub
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clk clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clk, hub: hub}
}

// Summary is a shift with its latest times.
type Summary struct {
	ID   uuid.UUID
	Name string
	model.ShiftTimes
	// EmployeeCount counts the active employees who are on the shift today or later.
	EmployeeCount int
}

// List returns the organisation's shifts by start time.
func (s *Service) List(ctx context.Context, orgID uuid.UUID) ([]Summary, error) {
	db := s.db.WithContext(ctx)
	today, err := s.findToday(db, orgID)
	if err != nil {
		return nil, err
	}
	var summaries []Summary
	if err := querySummaries(db, orgID, today).Find(&summaries).Error; err != nil {
		return nil, fmt.Errorf("list shifts: %w", err)
	}
	slices.SortFunc(summaries, func(a, b Summary) int {
		return cmp.Or(cmp.Compare(a.StartMinute, b.StartMinute), cmp.Compare(a.Name, b.Name))
	})
	return summaries, nil
}

// Create adds a shift.
func (s *Service) Create(ctx context.Context, orgID uuid.UUID, name string, times model.ShiftTimes) (Summary, error) {
	var summary Summary
	err := s.change(ctx, orgID, func(tx *gorm.DB, today time.Time) error {
		var shiftCount int64
		if err := queryShifts(tx, orgID).Count(&shiftCount).Error; err != nil {
			return fmt.Errorf("count shifts: %w", err)
		}
		if shiftCount >= maxShiftCount {
			return errTooManyShifts
		}
		created := model.Shift{ID: uuid.New(), OrgID: orgID, Name: name}
		if err := tx.Create(&created).Error; err != nil {
			return translateNameError(err)
		}
		if err := insertVersion(tx, created, firstVersionDate, times); err != nil {
			return err
		}
		return querySummaries(tx, orgID, today).Where("shifts.id = ?", created.ID).Take(&summary).Error
	})
	return summary, err
}

// Update renames a shift and gives it times that apply from today.
func (s *Service) Update(ctx context.Context, orgID, shiftID uuid.UUID, name string, times model.ShiftTimes) (Summary, error) {
	var summary Summary
	err := s.change(ctx, orgID, func(tx *gorm.DB, today time.Time) error {
		found, err := findShift(tx, orgID, shiftID)
		if err != nil {
			return err
		}
		if err := tx.Model(&found).Update("name", name).Error; err != nil {
			return translateNameError(err)
		}
		if err := tx.Where("shift_id = ? AND from_date >= ?", shiftID, today).Delete(&model.ShiftVersion{}).Error; err != nil {
			return fmt.Errorf("delete today's version of shift %s: %w", shiftID, err)
		}
		if err := insertVersion(tx, found, today, times); err != nil {
			return err
		}
		return querySummaries(tx, orgID, today).Where("shifts.id = ?", shiftID).Take(&summary).Error
	})
	return summary, err
}

// Remove takes a shift off the list and ends its assignments before today.
func (s *Service) Remove(ctx context.Context, orgID, shiftID uuid.UUID) error {
	return s.change(ctx, orgID, func(tx *gorm.DB, today time.Time) error {
		found, err := findShift(tx, orgID, shiftID)
		if err != nil {
			return err
		}
		if err := tx.Model(&found).Update("removed_at", s.clock.Now()).Error; err != nil {
			return fmt.Errorf("remove shift %s: %w", shiftID, err)
		}
		return endAssignments(tx, orgID, gorm.Expr("shift_id = ?", shiftID), today)
	})
}

// change runs apply in a transaction that excludes the organisation's other changes to shifts, and
// then publishes the event.
func (s *Service) change(ctx context.Context, orgID uuid.UUID, apply func(tx *gorm.DB, today time.Time) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		today, err := s.findToday(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID)
		if err != nil {
			return err
		}
		return apply(tx, today)
	})
	if err == nil {
		s.hub.Publish(realtime.Event{Name: "shift:changed"}, realtime.MemberRoom(orgID))
	}
	return err
}

func (s *Service) findToday(db *gorm.DB, orgID uuid.UUID) (time.Time, error) {
	rules, err := org.FindRules(db, orgID)
	if err != nil {
		return time.Time{}, err
	}
	return rules.GetLocalDate(s.clock.Now()), nil
}

func queryShifts(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Table("shifts").Where("shifts.org_id = ? AND removed_at IS NULL", orgID)
}

func querySummaries(db *gorm.DB, orgID uuid.UUID, today time.Time) *gorm.DB {
	return queryShifts(db, orgID).
		Select(`shifts.id, shifts.name, start_minute, end_minute, weekdays, grace_minutes, (
			SELECT count(DISTINCT a.employee_id) FROM shift_assignments a JOIN employees e ON e.id = a.employee_id
			WHERE a.org_id = shifts.org_id AND a.shift_id = shifts.id AND (a.to_date IS NULL OR a.to_date >= ?) AND e.status = ?
		) AS employee_count`, today, model.EmployeeActive).
		Joins("CROSS JOIN LATERAL (SELECT * FROM shift_versions WHERE shift_id = shifts.id ORDER BY from_date DESC LIMIT 1) AS latest")
}

func findShift(db *gorm.DB, orgID, shiftID uuid.UUID) (model.Shift, error) {
	var found model.Shift
	err := queryShifts(db, orgID).Where("id = ?", shiftID).Take(&found).Error
	return found, database.TranslateNotFound(err, "shift")
}

func insertVersion(tx *gorm.DB, owner model.Shift, fromDate time.Time, times model.ShiftTimes) error {
	if times.EndMinute == times.StartMinute {
		return apperror.NewInvalidField("endTime", "must differ from startTime")
	}
	times.Weekdays = slices.Compact(slices.Sorted(slices.Values(times.Weekdays)))
	if err := tx.Create(&model.ShiftVersion{OrgID: owner.OrgID, ShiftID: owner.ID, FromDate: fromDate, ShiftTimes: times}).Error; err != nil {
		return fmt.Errorf("insert version of shift %s: %w", owner.ID, err)
	}
	return nil
}

func translateNameError(err error) error {
	if database.IsUniqueViolation(err, "shifts_name_key") {
		return errNameTaken
	}
	return fmt.Errorf("write shift: %w", err)
}
