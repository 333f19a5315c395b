package payperiod

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/realtime"
	"daymark/server/internal/report"
)

var (
	errNotEnded        = apperror.New(apperror.Conflict, "period_not_ended", "The range includes today or an overnight shift that is still open")
	errAlreadyLocked   = apperror.New(apperror.Conflict, "period_already_locked", "A date of the range is already locked")
	errAlreadyUnlocked = apperror.New(apperror.Conflict, "period_already_unlocked", "The period is already unlocked")

	lockKeyset = database.Keyset[LockDetail]{
		Columns:    []string{"locked_at", "period_locks.id"},
		Descending: true,
		GetValues: func(lock LockDetail) []string {
			return []string{lock.LockedAt.Format(time.RFC3339Nano), lock.ID.String()}
		},
	}
)

// LockDetail is a lock with the addresses of its authors.
type LockDetail struct {
	model.PeriodLock
	LockedByEmail   string
	UnlockedByEmail *string
}

// Lock fixes the hours and the overtime of the inclusive range from..to.
func (s *Service) Lock(ctx context.Context, admin access.Caller, from, to time.Time) (LockDetail, error) {
	lock := model.PeriodLock{ID: uuid.New(), OrgID: admin.OrgID, FromDate: from, ToDate: to, LockedBy: admin.UserID, LockedAt: s.clock.Now()}
	return s.changeLock(ctx, admin.OrgID, lock.ID, func(tx *gorm.DB) error {
		opened, err := s.openPeriod(tx, admin, report.Request{From: from, To: to})
		if err != nil {
			return err
		}
		if err := employee.LockAll(tx, admin.OrgID); err != nil {
			return err
		}
		if err := opened.checkLockable(); err != nil {
			return err
		}
		return opened.insertLock(lock)
	})
}

// Unlock ends a lock and keeps its record. Marks that it held stay in the review list.
func (s *Service) Unlock(ctx context.Context, admin access.Caller, lockID uuid.UUID, reason string) (LockDetail, error) {
	return s.changeLock(ctx, admin.OrgID, lockID, func(tx *gorm.DB) error {
		found, err := findLockDetail(tx, admin.OrgID, lockID)
		if err != nil {
			return err
		}
		if found.UnlockedAt != nil {
			return errAlreadyUnlocked
		}
		err = tx.Exec("UPDATE period_locks SET unlocked_by = ?, unlocked_at = ?, unlock_reason = ? WHERE id = ?",
			admin.UserID, s.clock.Now(), reason, lockID).Error
		if err != nil {
			return fmt.Errorf("end period lock %s: %w", lockID, err)
		}
		return tx.Exec("DELETE FROM locked_overtime WHERE lock_id = ?", lockID).Error
	})
}

// ListLocks returns a page of the organisation's locks, newest first, unlocked ones included.
func (s *Service) ListLocks(ctx context.Context, orgID uuid.UUID, page database.PageRequest) (database.Page[LockDetail], error) {
	return database.FindPage(queryLockDetails(s.db.WithContext(ctx), orgID), page, lockKeyset)
}

// changeLock runs apply in a transaction that excludes other changes to the organisation's locks and
// settings, publishes the event and returns the lock lockID.
func (s *Service) changeLock(ctx context.Context, orgID, lockID uuid.UUID, apply func(tx *gorm.DB) error) (detail LockDetail, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := org.Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID); err != nil {
			return err
		}
		if err := apply(tx); err != nil {
			return err
		}
		detail, err = findLockDetail(tx, orgID, lockID)
		return err
	})
	if err == nil {
		s.hub.Publish(realtime.Event{Name: "lock:changed"}, realtime.AdminRoom(orgID))
	}
	return detail, err
}

func (p period) checkLockable() error {
	var stillInCount int64
	if err := p.queryDays().Where("still_in").Count(&stillInCount).Error; err != nil {
		return fmt.Errorf("count open shifts: %w", err)
	}
	if stillInCount > 0 || !p.request.To.Before(p.rules.GetLocalDate(p.now)) {
		return errNotEnded
	}
	overlapping, err := p.findLockDetails()
	if err == nil && len(overlapping) > 0 {
		return errAlreadyLocked
	}
	return err
}

func (p period) insertLock(lock model.PeriodLock) error {
	if err := p.db.Create(&lock).Error; err != nil {
		return fmt.Errorf("insert period lock: %w", err)
	}
	overtimeDays := p.queryDays().Select("org_id, ?::uuid, employee_id, work_date, overtime_hundredths", lock.ID).Where("overtime_hundredths > 0")
	err := p.db.Exec("INSERT INTO locked_overtime (org_id, lock_id, employee_id, work_date, overtime_hundredths) ?", overtimeDays).Error
	if err != nil {
		return fmt.Errorf("store overtime of period lock %s: %w", lock.ID, err)
	}
	return p.db.Exec("UPDATE organisations SET last_locked_date = greatest(last_locked_date, ?) WHERE id = ?", lock.ToDate, lock.OrgID).Error
}

// filterLocksInForce restricts a query of period_locks to those in force on a date of the range.
func (p period) filterLocksInForce(query *gorm.DB) *gorm.DB {
	return query.Where("period_locks.org_id = ? AND unlocked_at IS NULL AND from_date <= ? AND to_date >= ?",
		p.org.ID, p.request.To, p.request.From)
}

func (p period) findLockDetails() ([]LockDetail, error) {
	var details []LockDetail
	if err := p.filterLocksInForce(queryLockDetails(p.db, p.org.ID)).Order("from_date").Find(&details).Error; err != nil {
		return nil, fmt.Errorf("list locks of pay period: %w", err)
	}
	return details, nil
}

func queryLockDetails(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Table("period_locks").
		Select("period_locks.*, lockers.email AS locked_by_email, unlockers.email AS unlocked_by_email").
		Joins("JOIN users lockers ON lockers.id = locked_by").
		Joins("LEFT JOIN users unlockers ON unlockers.id = unlocked_by").
		Where("period_locks.org_id = ?", orgID)
}

func findLockDetail(db *gorm.DB, orgID, lockID uuid.UUID) (LockDetail, error) {
	var detail LockDetail
	err := queryLockDetails(db, orgID).Where("period_locks.id = ?", lockID).Take(&detail).Error
	return detail, database.TranslateNotFound(err, "period lock")
}
