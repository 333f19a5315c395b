// Package alert tells administrators what needs their attention, in the app and by e-mail.
//
// A scan reads the current state of an organisation, so a missed scan loses nothing that is still
// true. Each occurrence has a key in alert_causes, which makes a repeated scan raise nothing.
package alert

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/access"
	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/mail"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

const (
	defaultDigestHour = 8
	// retention exceeds the period in which any detector finds a cause, so none is reported again.
	retention = 30 * 24 * time.Hour
)

var newestFirst = database.Keyset[model.Alert]{
	Columns:    []string{"sequence_number"},
	Descending: true,
	GetValues:  func(alert model.Alert) []string { return []string{strconv.FormatInt(alert.SequenceNumber, 10)} },
}

// Service raises, lists and mails alerts.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	hub   *realtime.Hub
	mail  *mail.Sender
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clk clock.Clock, hub *realtime.Hub, sender *mail.Sender) *Service {
	return &Service{db: db, clock: clk, hub: hub, mail: sender}
}

// GetSettings returns the organisation's settings. Every kind is off until they are first replaced.
func (s *Service) GetSettings(ctx context.Context, orgID uuid.UUID) (model.AlertSettings, error) {
	settings := model.AlertSettings{DigestHour: defaultDigestHour, Language: "en"}
	err := s.db.WithContext(ctx).Find(&settings, "org_id = ?", orgID).Error
	return settings, err
}

// ReplaceSettings stores settings and enqueues a scan, so that a kind reports as soon as it is on.
func (s *Service) ReplaceSettings(ctx context.Context, settings model.AlertSettings) (model.AlertSettings, error) {
	settings.AppKinds, settings.EmailKinds = normalizeKinds(settings.AppKinds), normalizeKinds(settings.EmailKinds)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "org_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"app_kinds", "email_kinds", "digest_hour", "language"}),
		}).Create(&settings).Error
		if err != nil {
			return fmt.Errorf("store alert settings: %w", err)
		}
		return ScanJob.Enqueue(tx, settings.OrgID)
	})
	if err != nil {
		return settings, err
	}
	s.publishChange(realtime.AdminRoom(settings.OrgID))
	return settings, nil
}

const isUnreadSQL = "sequence_number > coalesce((SELECT sequence_number FROM alert_reads WHERE user_id = ?), 0)"

// List returns a page of the alerts that are shown in the app, with IsUnread set for the caller.
func (s *Service) List(ctx context.Context, caller access.Caller, page database.PageRequest) (database.Page[model.Alert], error) {
	query := s.queryInApp(ctx, caller.OrgID).Select("*, "+isUnreadSQL+" AS is_unread", caller.UserID)
	return database.FindPage(query, page, newestFirst)
}

// CountUnread returns the number of alerts that the caller has not read.
func (s *Service) CountUnread(ctx context.Context, caller access.Caller) (int, error) {
	var unreadCount int64
	err := s.queryInApp(ctx, caller.OrgID).Where(isUnreadSQL, caller.UserID).Count(&unreadCount).Error
	return int(unreadCount), err
}

const storeReadSQL = `
INSERT INTO alert_reads AS existing (user_id, org_id, sequence_number) VALUES (?, ?, ?)
ON CONFLICT (user_id) DO UPDATE SET sequence_number = greatest(existing.sequence_number, excluded.sequence_number)`

// MarkRead records that the caller has read the alert and all earlier ones.
func (s *Service) MarkRead(ctx context.Context, caller access.Caller, alertID uuid.UUID) error {
	var newest model.Alert
	if err := s.queryInApp(ctx, caller.OrgID).Take(&newest, "id = ?", alertID).Error; err != nil {
		return database.TranslateNotFound(err, "alert")
	}
	if err := s.db.WithContext(ctx).Exec(storeReadSQL, caller.UserID, caller.OrgID, newest.SequenceNumber).Error; err != nil {
		return fmt.Errorf("store read position: %w", err)
	}
	s.publishChange(realtime.UserRoom(caller.UserID))
	return nil
}

// DeleteExpired removes the alerts and causes that are older than retention. The cause of a wrong
// clock stays until the clock is corrected.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, threshold := s.db.WithContext(ctx), s.clock.Now().Add(-retention)
	if err := db.Delete(&model.Alert{}, "created_at < ?", threshold).Error; err != nil {
		return err
	}
	return db.Delete(&model.AlertCause{}, "created_at < ? AND kind <> ?", threshold, model.AlertStationClock).Error
}

func (s *Service) queryInApp(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.Alert{}).Where("org_id = ? AND is_in_app", orgID)
}

func (s *Service) publishChange(room realtime.Room) {
	s.hub.Publish(realtime.Event{Name: "alert:changed"}, room)
}

// normalizeKinds returns kinds sorted and without repeats. The result is never nil.
func normalizeKinds(kinds []model.AlertKind) []model.AlertKind {
	sorted := append([]model.AlertKind{}, kinds...)
	slices.Sort(sorted)
	return slices.Compact(sorted)
}
