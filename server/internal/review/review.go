// Package review lists the marks and days that need an administrator's decision, and applies it.
package review

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/clock"
	"daymark/server/internal/mark"
	"daymark/server/internal/org"
	"daymark/server/internal/timesheet"
)

// Kind is the reason why an item is listed.
type Kind string

// The kinds of item. A day with several faults is one item, of the first kind that applies.
const (
	FlaggedMark  Kind = "flagged_mark"
	MissingOut   Kind = "missing_out"
	MissingIn    Kind = "missing_in"
	LongInterval Kind = "long_interval"
)

// isUnacceptedSQL is a condition on the rows of mark.QueryDays.
const isUnacceptedSQL = "needs_review AND NOT (accepted_while_in AND still_in)"

// Service lists and decides review items.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// QueryItems returns a query with one row per item: kind, work_date, employee_id and id, which is
// the mark's id for a flagged mark and the employee's id for a day.
func QueryItems(db *gorm.DB, orgID uuid.UUID, filter mark.Filter, rules timesheet.Rules, now time.Time) *gorm.DB {
	flaggedMarks := filter.ApplyToMarks(db.Table("marks")).
		Select("'flagged_mark' AS kind, work_date, employee_id, id").
		Where("org_id = ? AND needs_review", orgID)
	faultyDays := filter.ApplyToDays(mark.QueryDays(db, orgID, rules, now)).
		Select(`CASE
				WHEN missing_out_count > still_in::int THEN 'missing_out'
				WHEN missing_in THEN 'missing_in'
				WHEN long_interval THEN 'long_interval'
			END AS kind, work_date, employee_id, employee_id AS id`).
		Where(isUnacceptedSQL)
	return db.Table("(? UNION ALL ?) AS items", flaggedMarks, faultyDays).Where("kind IS NOT NULL")
}

// Count returns the number of the organisation's items.
func (s *Service) Count(ctx context.Context, orgID uuid.UUID) (int, error) {
	db := s.db.WithContext(ctx)
	rules, err := org.FindRules(db, orgID)
	if err != nil {
		return 0, err
	}
	var itemCount int64
	if err := QueryItems(db, orgID, mark.Filter{}, rules, s.clock.Now()).Count(&itemCount).Error; err != nil {
		return 0, fmt.Errorf("count review items: %w", err)
	}
	return int(itemCount), nil
}
