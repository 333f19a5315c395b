package alert

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/jobs"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

const maxSubjectCount = 20

// ScanJob scans the organisation with the given id, outside the schedule.
var ScanJob = jobs.Kind[uuid.UUID]{Name: "alert:scan-org", MaxAttempts: 1}

// scan is one check of one organisation. Its transaction holds the lock on the settings.
type scan struct {
	tx       *gorm.DB
	settings model.AlertSettings
	now      time.Time
}

// ScanAll scans every organisation that has an alert on. One that fails does not stop the others.
func (s *Service) ScanAll(ctx context.Context) error {
	var orgIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&model.AlertSettings{}).
		Where("app_kinds <> '[]' OR email_kinds <> '[]'").Pluck("org_id", &orgIDs).Error
	if err != nil {
		return fmt.Errorf("list organisations with alerts: %w", err)
	}
	for _, orgID := range orgIDs {
		err = errors.Join(err, s.ScanOrg(ctx, orgID))
	}
	return err
}

// ScanOrg raises one alert for each kind that has new causes, and enqueues the e-mail that is due.
func (s *Service) ScanOrg(ctx context.Context, orgID uuid.UUID) error {
	var alerts []model.Alert
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current := scan{tx: tx, now: s.clock.Now()}
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&current.settings, "org_id = ?", orgID).Error
		if err != nil {
			return err
		}
		if !s.mail.IsConfigured() {
			current.settings.EmailKinds = nil
		}
		if alerts, err = current.raiseAlerts(); err != nil {
			return err
		}
		return current.enqueueMail()
	})
	if err != nil {
		return fmt.Errorf("scan organisation %s: %w", orgID, err)
	}
	if slices.ContainsFunc(alerts, func(alert model.Alert) bool { return alert.IsInApp }) {
		s.publishChange(realtime.AdminRoom(orgID))
	}
	return nil
}

func (s scan) raiseAlerts() ([]model.Alert, error) {
	var alerts []model.Alert
	for _, kind := range normalizeKinds(slices.Concat(s.settings.AppKinds, s.settings.EmailKinds)) {
		alert, err := s.detect(kind)
		if err != nil {
			return nil, fmt.Errorf("detect %s: %w", kind, err)
		}
		if alert == nil {
			continue
		}
		alert.ID, alert.OrgID, alert.Kind = uuid.New(), s.settings.OrgID, kind
		alert.IsInApp, alert.IsMailPending = slices.Contains(s.settings.AppKinds, kind), slices.Contains(s.settings.EmailKinds, kind)
		if err := s.tx.Create(alert).Error; err != nil {
			return nil, fmt.Errorf("insert %s alert: %w", kind, err)
		}
		alerts = append(alerts, *alert)
	}
	return alerts, nil
}

// detect returns the content of an alert for the kind's new causes, or nil when there are none.
func (s scan) detect(kind model.AlertKind) (*model.Alert, error) {
	if kind == model.AlertDigest {
		return s.buildDigest()
	}
	causes, err := causeFinders[kind](s)
	if err != nil {
		return nil, err
	}
	if causes, err = s.claimCauses(kind, causes); err != nil || len(causes) == 0 {
		return nil, err
	}
	alert := model.Alert{SubjectCount: len(causes)}
	for _, claimed := range causes[:min(len(causes), maxSubjectCount)] {
		alert.Subjects = append(alert.Subjects, claimed.AlertSubject)
	}
	return &alert, nil
}

const claimCausesSQL = `
INSERT INTO alert_causes (org_id, kind, key, created_at)
SELECT ?, ?, jsonb_array_elements_text(CAST(? AS jsonb)), ?
ON CONFLICT DO NOTHING
RETURNING key`

// claimCauses records the causes that have not been reported, and returns them in their order.
func (s scan) claimCauses(kind model.AlertKind, causes []cause) ([]cause, error) {
	if len(causes) == 0 {
		return nil, nil
	}
	keys := make([]string, len(causes))
	for index, found := range causes {
		keys[index] = found.Key
	}
	encodedKeys, err := json.Marshal(keys)
	if err != nil {
		return nil, err
	}
	var claimedKeys []string
	if err := s.tx.Raw(claimCausesSQL, s.settings.OrgID, kind, string(encodedKeys), s.now).Scan(&claimedKeys).Error; err != nil {
		return nil, fmt.Errorf("claim %d causes: %w", len(keys), err)
	}
	slices.Sort(claimedKeys)
	return slices.DeleteFunc(causes, func(found cause) bool {
		_, isClaimed := slices.BinarySearch(claimedKeys, found.Key)
		return !isClaimed
	}), nil
}
