package correction

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
)

// HoursChange is one employee's work date before and after several voids.
type HoursChange struct {
	EmployeeID               uuid.UUID
	EmployeeName             string
	WorkDate                 time.Time
	PreviousWorkedHundredths int
	WorkedHundredths         int
}

// PreviewVoids returns the days that voiding all of markIDs would change, newest first, and saves
// nothing. A mark that cannot be voided, such as one in a locked period, changes no day.
func (s *Service) PreviewVoids(ctx context.Context, admin access.Caller, markIDs []uuid.UUID) ([]HoursChange, error) {
	detailsByID, err := mark.FindDetails(s.db.WithContext(ctx), admin.OrgID, markIDs)
	if err != nil {
		return nil, err
	}
	marksByEmployee := map[uuid.UUID][]mark.Detail{}
	for _, markID := range markIDs {
		detail, isFound := detailsByID[markID]
		if !isFound {
			return nil, apperror.NewNotFound("mark")
		}
		marksByEmployee[detail.EmployeeID] = append(marksByEmployee[detail.EmployeeID], detail)
	}

	var changes []HoursChange
	// A transaction per employee holds one employee's lock at a time.
	for _, marks := range marksByEmployee {
		err := s.runAndRollBack(ctx, func(tx *gorm.DB) error {
			employeeChanges, err := applyVoidsForPreview(tx, admin, marks, s.clock.Now())
			changes = append(changes, employeeChanges...)
			return err
		})
		if err != nil {
			return nil, err
		}
	}
	slices.SortFunc(changes, func(first, second HoursChange) int {
		return cmp.Or(second.WorkDate.Compare(first.WorkDate), cmp.Compare(first.EmployeeName, second.EmployeeName))
	})
	return changes, nil
}

// applyVoidsForPreview voids marks, which belong to one employee, in tx.
func applyVoidsForPreview(tx *gorm.DB, admin access.Caller, marks []mark.Detail, now time.Time) ([]HoursChange, error) {
	var changes []HoursChange
	for _, voided := range marks {
		var preview Preview
		// The nested transaction is a savepoint, so a refused void leaves no change.
		err := tx.Transaction(func(tx *gorm.DB) (err error) {
			preview, err = applyForPreview(tx, admin, Request{Action: model.CorrectionVoid, MarkID: &voided.ID}, now)
			return err
		})
		if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.Conflict {
			continue
		}
		if err != nil {
			return nil, err
		}
		for _, day := range preview.Days {
			index := slices.IndexFunc(changes, func(change HoursChange) bool { return change.WorkDate.Equal(day.WorkDate) })
			if index < 0 {
				index = len(changes)
				changes = append(changes, HoursChange{
					EmployeeID: voided.EmployeeID, EmployeeName: voided.EmployeeName,
					WorkDate: day.WorkDate, PreviousWorkedHundredths: day.PreviousWorkedHundredths,
				})
			}
			changes[index].WorkedHundredths = day.Day.WorkedHundredths
		}
	}
	return changes, nil
}
