package mark

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
)

var errPeriodLocked = apperror.New(apperror.Conflict, "period_locked", "The change would alter the hours of a locked pay period")

// FindLocks returns the locks in force on firstDate or later, oldest date first. It queries only when
// organisation has had such a lock, so an ordinary mark costs no round trip.
func FindLocks(db *gorm.DB, organisation model.Organisation, firstDate time.Time) (model.PeriodLocks, error) {
	if organisation.LastLockedDate == nil || organisation.LastLockedDate.Before(firstDate) {
		return nil, nil
	}
	var locks model.PeriodLocks
	err := db.Where("org_id = ? AND unlocked_at IS NULL AND to_date >= ?", organisation.ID, firstDate).
		Order("from_date").Find(&locks).Error
	if err != nil {
		return nil, fmt.Errorf("load period locks from %s: %w", firstDate.Format(time.DateOnly), err)
	}
	return locks, nil
}

// changesLockedHours reports whether Save would add, remove, move or retype a counted mark of a
// locked work date.
func (e *Editor) changesLockedHours() (bool, error) {
	var dates []time.Time
	for _, mark := range e.Marks {
		stored, isStored := e.storedByID[mark.ID]
		if isStored && stored.Voided == mark.Voided && stored.Type == mark.Type && stored.WorkDate.Equal(mark.WorkDate) {
			continue
		}
		if isStored && !stored.Voided {
			dates = append(dates, stored.WorkDate)
		}
		if !mark.Voided {
			dates = append(dates, mark.WorkDate)
		}
	}
	if len(dates) == 0 {
		return false, nil
	}
	locks, err := FindLocks(e.tx, e.Org, slices.MinFunc(dates, time.Time.Compare))
	return slices.ContainsFunc(dates, locks.ContainsDate), err
}

// insertOrHold inserts an uploaded mark. If it would change locked hours, it waits for review instead.
func (e *Editor) insertOrHold(uploaded *model.Mark) error {
	e.Insert(uploaded)
	isLocked, err := e.changesLockedHours()
	if err != nil || !isLocked {
		return err
	}
	for _, mark := range e.Marks {
		if stored, isStored := e.storedByID[mark.ID]; isStored {
			*mark = stored
		}
	}
	uploaded.Voided, uploaded.NeedsReview, uploaded.ReviewCause = true, true, new(model.CausePeriodLocked)
	return nil
}
