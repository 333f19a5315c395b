package review

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/correction"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

var errAlreadyReviewed = apperror.New(apperror.Conflict, "already_reviewed", "The item is no longer in the review list")

// Target identifies an item.
type Target struct {
	Kind   Kind
	MarkID uuid.UUID
}

// Skipped is an item that was refused with the error code Code.
type Skipped struct {
	MarkID uuid.UUID
	Code   string
}

// Outcome is the result of deciding several items. Events holds those of the committed decisions,
// also when an error is returned with it.
type Outcome struct {
	DecidedCount int
	Skipped      []Skipped
	Events       []mark.Event
}

type decideFunc func(tx *gorm.DB, target Target) ([]mark.Event, error)

// Accept makes each pending mark count, and takes any other item off the list as it is.
func (s *Service) Accept(ctx context.Context, admin access.Caller, targets []Target) (Outcome, error) {
	return s.decideEach(ctx, admin.OrgID, targets, func(tx *gorm.DB, target Target) ([]mark.Event, error) {
		editor, accepted, err := mark.OpenEditorForMark(tx, admin.OrgID, target.MarkID)
		if err != nil {
			return nil, err
		}
		if target.Kind != FlaggedMark {
			return nil, acceptDay(tx, editor, accepted.WorkDate, s.clock.Now())
		}
		return acceptMark(tx, admin, editor, accepted, s.clock.Now())
	})
}

// Void voids the mark of each item.
func (s *Service) Void(ctx context.Context, admin access.Caller, targets []Target, reason *string) (Outcome, error) {
	if reason == nil || *reason == "" {
		return Outcome{}, apperror.NewInvalidField("reason", "is required")
	}
	return s.decideEach(ctx, admin.OrgID, targets, func(tx *gorm.DB, target Target) ([]mark.Event, error) {
		request := correction.Request{Action: model.CorrectionVoid, MarkID: &target.MarkID, Reason: *reason}
		result, err := correction.Apply(tx, admin, request, s.clock.Now())
		return result.Events, err
	})
}

// decideEach gives each target its own transaction, so that it holds one employee's lock at a time.
func (s *Service) decideEach(ctx context.Context, orgID uuid.UUID, targets []Target, decide decideFunc) (Outcome, error) {
	db := s.db.WithContext(ctx)
	if err := requireMarks(db, orgID, targets); err != nil {
		return Outcome{}, err
	}
	var outcome Outcome
	for _, target := range targets {
		var events []mark.Event
		err := db.Transaction(func(tx *gorm.DB) (err error) {
			events, err = decide(tx, target)
			return err
		})
		if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.Conflict {
			outcome.Skipped = append(outcome.Skipped, Skipped{MarkID: target.MarkID, Code: refusal.Code})
			continue
		}
		if err != nil {
			return outcome, err
		}
		outcome.DecidedCount++
		outcome.Events = append(outcome.Events, events...)
	}
	return outcome, nil
}

func requireMarks(db *gorm.DB, orgID uuid.UUID, targets []Target) error {
	markIDs := make([]uuid.UUID, len(targets))
	for index, target := range targets {
		markIDs[index] = target.MarkID
	}
	detailsByID, err := mark.FindDetails(db, orgID, markIDs)
	if err != nil {
		return err
	}
	if slices.ContainsFunc(markIDs, func(id uuid.UUID) bool { _, isFound := detailsByID[id]; return !isFound }) {
		return apperror.NewNotFound("mark")
	}
	return nil
}

func acceptMark(tx *gorm.DB, admin access.Caller, editor *mark.Editor, accepted *model.Mark, now time.Time) ([]mark.Event, error) {
	if !accepted.NeedsReview {
		return nil, errAlreadyReviewed
	}
	if accepted.IsPendingReview() {
		if timesheet.IsDuplicate(editor.Marks, accepted.At) {
			return nil, mark.ErrAlreadyMarked
		}
		err := correction.Insert(tx, model.Correction{
			OrgID: admin.OrgID, EmployeeID: accepted.EmployeeID, Action: model.CorrectionAccept,
			MarkID: accepted.ID, CreatedBy: admin.UserID, CreatedAt: now,
		})
		if err != nil {
			return nil, err
		}
	}
	editor.SetVoided(accepted, false)
	return editor.Save(now)
}

// acceptDay accepts the faults that the day has now. An IN that is still open is not yet one of them.
func acceptDay(tx *gorm.DB, editor *mark.Editor, workDate, now time.Time) error {
	employeeID := editor.Employee.ID
	unaccepted := mark.QueryDays(tx, editor.Org.ID, editor.Rules, now).
		Where("employee_id = ? AND work_date = ?", employeeID, workDate).Where(isUnacceptedSQL)
	result := tx.Exec(`
		UPDATE work_days SET needs_review = day.still_in, accepted_while_in = day.still_in
		FROM (?) AS day WHERE work_days.employee_id = day.employee_id AND work_days.work_date = day.work_date`, unaccepted)
	if result.Error != nil {
		return fmt.Errorf("accept work day %s of employee %s: %w", workDate.Format(time.DateOnly), employeeID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errAlreadyReviewed
	}
	return nil
}
