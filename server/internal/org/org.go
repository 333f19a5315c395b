// Package org manages an organisation's settings, join code and sites.
package org

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
	"daymark/server/internal/timesheet"
)

const (
	defaultSiteName = "Main site"
	joinCodeLength  = 10
)

// ErrJoinCodeInvalid reports a join code that belongs to no organisation.
var ErrJoinCodeInvalid = apperror.New(apperror.Invalid, "join_code_invalid", "The join code is invalid").
	WithField("joinCode", "must be the organisation's current join code")

// joinCodeNormalizer drops separators and reads digits that base32 lacks as the letters they resemble.
var joinCodeNormalizer = strings.NewReplacer(" ", "", "-", "", "0", "O", "1", "I", "8", "B")

// Service changes organisations and their sites.
type Service struct {
	db            *gorm.DB
	hub           *realtime.Hub
	onRulesChange RulesChangeFunc
}

// RulesChangeFunc runs in the transaction that changes the time zone or the overnight switch.
type RulesChangeFunc func(tx *gorm.DB, updated model.Organisation) error

// NewService returns a Service.
func NewService(db *gorm.DB, hub *realtime.Hub, onRulesChange RulesChangeFunc) *Service {
	return &Service{db: db, hub: hub, onRulesChange: onRulesChange}
}

// Changes holds the settings to update. A nil field keeps its value.
type Changes struct {
	Name                   *string
	TimeZone               *string
	EmployeeModeAllowed    *bool
	OvernightEnabled       *bool
	PhotoRetentionDays     *int
	WeekStartDay           *int
	OvertimeThresholdHours *float64
}

// Create inserts an organisation and its first site in the caller's transaction.
func Create(tx *gorm.DB, name, timeZone string) (model.Organisation, error) {
	organisation := model.Organisation{ID: uuid.New(), Name: name, TimeZone: timeZone, JoinCode: generateJoinCode()}
	if err := tx.Create(&organisation).Error; err != nil {
		return model.Organisation{}, fmt.Errorf("insert organisation: %w", err)
	}
	_, err := insertSite(tx, organisation.ID, defaultSiteName)
	return organisation, err
}

// Find returns the organisation with the given id.
func Find(db *gorm.DB, orgID uuid.UUID) (model.Organisation, error) {
	var organisation model.Organisation
	err := db.Take(&organisation, "id = ?", orgID).Error
	return organisation, database.TranslateNotFound(err, "organisation")
}

// FindByJoinCode returns the organisation of a join code as a person typed it.
func FindByJoinCode(db *gorm.DB, joinCode string) (model.Organisation, error) {
	var organisation model.Organisation
	err := db.Take(&organisation, "join_code = ?", joinCodeNormalizer.Replace(strings.ToUpper(joinCode))).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return organisation, ErrJoinCodeInvalid
	}
	return organisation, err
}

// Get returns the organisation with the given id.
func (s *Service) Get(ctx context.Context, orgID uuid.UUID) (model.Organisation, error) {
	return Find(s.db.WithContext(ctx), orgID)
}

// Update applies changes and returns the updated organisation.
func (s *Service) Update(ctx context.Context, orgID uuid.UUID, changes Changes) (model.Organisation, error) {
	var updated model.Organisation
	// onRulesChange can outlast the timeout of the app or a proxy, which must not undo the change.
	err := s.db.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		current, err := Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID)
		if err != nil {
			return err
		}
		updated = applyChanges(current, changes)
		err = tx.Select("name", "time_zone", "employee_mode_allowed", "overnight_enabled", "photo_retention_days", "week_start_day", "overtime_threshold_hundredths").
			Updates(&updated).Error
		if err != nil || (updated.TimeZone == current.TimeZone && updated.OvernightEnabled == current.OvernightEnabled) {
			return err
		}
		return s.onRulesChange(tx, updated)
	})
	if err != nil {
		return model.Organisation{}, fmt.Errorf("update organisation: %w", err)
	}
	s.publishUpdate(orgID)
	return updated, nil
}

// ReplaceJoinCode gives the organisation a new join code, which invalidates the old one.
func (s *Service) ReplaceJoinCode(ctx context.Context, orgID uuid.UUID) (model.Organisation, error) {
	organisation := model.Organisation{ID: orgID}
	err := s.db.WithContext(ctx).Model(&organisation).Clauses(clause.Returning{}).Update("join_code", generateJoinCode()).Error
	if err != nil {
		return model.Organisation{}, fmt.Errorf("replace join code: %w", err)
	}
	s.publishUpdate(orgID)
	return organisation, nil
}

func (s *Service) publishUpdate(orgID uuid.UUID) {
	s.hub.Publish(realtime.Event{Name: "org:updated"}, realtime.MemberRoom(orgID))
}

func applyChanges(organisation model.Organisation, changes Changes) model.Organisation {
	if changes.Name != nil {
		organisation.Name = *changes.Name
	}
	if changes.TimeZone != nil {
		organisation.TimeZone = *changes.TimeZone
	}
	if changes.EmployeeModeAllowed != nil {
		organisation.EmployeeModeAllowed = *changes.EmployeeModeAllowed
	}
	if changes.OvernightEnabled != nil {
		organisation.OvernightEnabled = *changes.OvernightEnabled
	}
	if changes.PhotoRetentionDays != nil {
		organisation.PhotoRetentionDays = *changes.PhotoRetentionDays
	}
	if changes.WeekStartDay != nil {
		organisation.WeekStartDay = *changes.WeekStartDay
	}
	if changes.OvertimeThresholdHours != nil {
		organisation.OvertimeThresholdHundredths = timesheet.ConvertToHundredths(*changes.OvertimeThresholdHours)
	}
	return organisation
}

func generateJoinCode() string {
	return rand.Text()[:joinCodeLength]
}
