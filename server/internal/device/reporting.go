package device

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
	"daymark/server/internal/model"
)

// Heartbeat is a station's report of its own state.
type Heartbeat struct {
	QueuedMarkCount   int
	SetAsideMarkCount int
	SetAsideMarks     []model.SetAsideMark
	// SentAt is the phone's clock at sending.
	SentAt         *time.Time
	BatteryPercent *int
	AppVersion     *string
}

// RecordHeartbeat replaces the station's previous report. The result's LastSeenAt is the server's time.
func (s *Service) RecordHeartbeat(ctx context.Context, caller access.Caller, heartbeat Heartbeat) (model.Device, error) {
	now := s.clock.Now()
	report := model.Device{
		LastSeenAt:        &now,
		QueuedMarkCount:   heartbeat.QueuedMarkCount,
		SetAsideMarkCount: heartbeat.SetAsideMarkCount,
		SetAsideMarks:     heartbeat.SetAsideMarks,
		BatteryPercent:    heartbeat.BatteryPercent,
		AppVersion:        heartbeat.AppVersion,
	}
	if heartbeat.SentAt != nil {
		report.ClockSkewSeconds = new(heartbeat.SentAt.Unix() - now.Unix())
	}
	return updateColumns(s.db.WithContext(ctx), caller.OrgID, caller.DeviceID, report, "last_seen_at",
		"queued_mark_count", "set_aside_mark_count", "set_aside_marks", "clock_skew_seconds", "battery_percent", "app_version")
}

// RecordLockout stores a lockout once per lockoutID. employeeID is nil for an unknown code.
func (s *Service) RecordLockout(ctx context.Context, caller access.Caller, lockoutID uuid.UUID, employeeID *uuid.UUID, lockedAt time.Time) (model.Device, error) {
	// lockedAt comes from the phone's clock. A future value would stay "recent" indefinitely.
	if now := s.clock.Now(); lockedAt.After(now) {
		lockedAt = now
	}
	lockout := model.Lockout{ID: lockoutID, OrgID: caller.OrgID, DeviceID: caller.DeviceID, EmployeeID: employeeID, LockedAt: lockedAt}

	var station model.Device
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&lockout).Error
		if database.IsForeignKeyViolation(err, "lockouts_employee_fkey") {
			return apperror.NewNotFound("employee")
		}
		if err != nil {
			return fmt.Errorf("create lockout %s: %w", lockoutID, err)
		}
		err = tx.Exec("UPDATE devices SET last_lockout_at = greatest(last_lockout_at, ?) WHERE org_id = ? AND id = ?",
			lockedAt, caller.OrgID, caller.DeviceID).Error
		if err != nil {
			return fmt.Errorf("update last lockout of device %s: %w", caller.DeviceID, err)
		}
		station, err = Find(tx, caller.OrgID, caller.DeviceID)
		return err
	})
	return station, err
}
