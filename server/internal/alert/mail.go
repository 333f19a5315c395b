package alert

import (
	"context"
	"embed"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/auth"
	"daymark/server/internal/clock"
	"daymark/server/internal/jobs"
	"daymark/server/internal/mail"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
)

// minMailInterval separates an organisation's e-mails. Alerts raised in between share the next one.
const minMailInterval = 10 * time.Minute

// Delivery is one e-mail to one administrator, so that a retry repeats nobody else's.
type Delivery struct {
	OrgID    uuid.UUID   `json:"orgId"`
	UserID   uuid.UUID   `json:"userId"`
	AlertIDs []uuid.UUID `json:"alertIds"`
	Language string      `json:"language"`
}

// MailJob sends one delivery.
var MailJob = jobs.Kind[Delivery]{Name: "alert:send-mail", IsSlow: true}

//go:embed mail.*.tmpl
var templateFiles embed.FS

var mailTemplates = mail.MustParseTemplates(templateFiles)

// mailData is the input of the message "alerts".
type mailData struct {
	OrgName string
	Alerts  []mailAlert
}

type mailAlert struct {
	model.Alert
	// OmittedCount is the number of subjects that the alert does not name.
	OmittedCount int
}

// enqueueMail hands the pending alerts to one job per administrator. An alert whose kind has been
// turned off since it was raised is not sent.
func (s scan) enqueueMail() error {
	orgID, lastMailedAt := s.settings.OrgID, s.settings.LastMailedAt
	if lastMailedAt != nil && s.now.Sub(*lastMailedAt) < minMailInterval {
		return nil
	}
	var pending []model.Alert
	err := s.tx.Raw("UPDATE alerts SET is_mail_pending = false WHERE org_id = ? AND is_mail_pending RETURNING id, kind", orgID).Scan(&pending).Error
	if err != nil {
		return fmt.Errorf("claim alerts to mail: %w", err)
	}
	var alertIDs []uuid.UUID
	for _, alert := range pending {
		if slices.Contains(s.settings.EmailKinds, alert.Kind) {
			alertIDs = append(alertIDs, alert.ID)
		}
	}
	if len(alertIDs) == 0 {
		return nil
	}

	admins, err := auth.FindAdmins(s.tx, orgID)
	if err != nil {
		return err
	}
	for _, admin := range admins {
		if err := MailJob.Enqueue(s.tx, Delivery{OrgID: orgID, UserID: admin.ID, AlertIDs: alertIDs, Language: s.settings.Language}); err != nil {
			return err
		}
	}
	return s.tx.Model(&s.settings).Update("last_mailed_at", s.now).Error
}

// SendMail handles MailJob. It sends nothing to an administrator who has since been removed.
func (s *Service) SendMail(ctx context.Context, delivery Delivery) error {
	var recipient model.User
	result := s.db.WithContext(ctx).Find(&recipient, "org_id = ? AND id = ? AND removed_at IS NULL", delivery.OrgID, delivery.UserID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	data, err := s.loadMailData(ctx, delivery)
	if err != nil || len(data.Alerts) == 0 {
		return err
	}
	message, err := mailTemplates.Render(delivery.Language, "alerts", recipient.Email, data)
	if err != nil {
		return err
	}
	return s.mail.Send(ctx, message)
}

// loadMailData returns the delivery's alerts with their times in the organisation's time zone.
func (s *Service) loadMailData(ctx context.Context, delivery Delivery) (mailData, error) {
	db := s.db.WithContext(ctx)
	organisation, err := org.Find(db, delivery.OrgID)
	if err != nil {
		return mailData{}, err
	}
	location, err := clock.LoadLocation(organisation.TimeZone)
	if err != nil {
		return mailData{}, err
	}
	var alerts []model.Alert
	if err := db.Order("sequence_number").Find(&alerts, "org_id = ? AND id IN ?", delivery.OrgID, delivery.AlertIDs).Error; err != nil {
		return mailData{}, fmt.Errorf("load alerts to mail: %w", err)
	}
	data := mailData{OrgName: organisation.Name}
	for _, alert := range alerts {
		for index, subject := range alert.Subjects {
			alert.Subjects[index].At = subject.At.In(location)
		}
		data.Alerts = append(data.Alerts, mailAlert{Alert: alert, OmittedCount: alert.SubjectCount - len(alert.Subjects)})
	}
	return data, nil
}
