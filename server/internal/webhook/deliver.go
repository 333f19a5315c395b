package webhook

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/jobs"
	"daymark/server/internal/model"
	"daymark/server/internal/ratelimit"
)

const (
	// batchSize is the number of concurrent requests to one webhook.
	batchSize = 8
	// jobTimeLimit ends a job with a backlog, so that other webhooks get its worker.
	jobTimeLimit = 10 * time.Second
	// maxAttemptCount spreads the retries over about one day.
	maxAttemptCount = 12
	// maxLogLength is the number of finished deliveries that a webhook keeps.
	maxLogLength = 100
)

// deliverJob takes a webhook id. The index jobs_webhook_key names this kind.
var deliverJob = jobs.Kind[uuid.UUID]{Name: "webhook:deliver", IsSlow: true}

var testRule = ratelimit.Rule{Name: "webhook tests", Limit: 20, Window: time.Minute}

// RegisterJobs makes runner send the deliveries.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	deliverJob.Register(runner, s.sendDueDeliveries)
	runner.AddSource(s.enqueueDueWebhooks)
	runner.Schedule("webhook:delete-expired", "30 3 * * *", s.deleteExpiredDeliveries)
}

// SendTest makes one attempt at a test message, without the job queue, and logs it.
func (s *Service) SendTest(ctx context.Context, orgID, webhookID uuid.UUID) (model.WebhookDelivery, error) {
	target, err := s.findWebhook(ctx, orgID, webhookID)
	if err != nil {
		return model.WebhookDelivery{}, err
	}
	if _, err := s.limiter.Take(ctx, testRule, orgID.String()); err != nil {
		return model.WebhookDelivery{}, err
	}
	delivery := model.WebhookDelivery{
		ID: uuid.New(), OrgID: orgID, WebhookID: webhookID, Event: model.EventTest, ResourceID: webhookID, CreatedAt: s.clock.Now(),
	}
	if err := s.attemptDelivery(ctx, target, &delivery, 1); err != nil {
		return delivery, err
	}
	if err := s.db.WithContext(ctx).Create(&delivery).Error; err != nil {
		return delivery, fmt.Errorf("log test of webhook %s: %w", webhookID, err)
	}
	return delivery, s.trimLog(ctx, webhookID)
}

// enqueueDueWebhooks writes a job for each webhook that has a due delivery and no job.
func (s *Service) enqueueDueWebhooks(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var webhookIDs []uuid.UUID
	err := db.Model(&model.Webhook{}).Where(`is_enabled AND EXISTS (
		SELECT FROM webhook_deliveries WHERE webhook_id = webhooks.id AND status = 'pending' AND next_attempt_at <= ?)`,
		s.clock.Now()).Order("id").Pluck("id", &webhookIDs).Error
	if err != nil {
		return fmt.Errorf("list webhooks with due deliveries: %w", err)
	}
	return deliverJob.Enqueue(db.Clauses(clause.OnConflict{DoNothing: true}), webhookIDs...)
}

func (s *Service) sendDueDeliveries(ctx context.Context, webhookID uuid.UUID) error {
	for deadline := s.clock.Now().Add(jobTimeLimit); s.clock.Now().Before(deadline); {
		attemptedCount, err := s.sendBatch(ctx, webhookID)
		if err != nil {
			return err
		}
		if attemptedCount == 0 {
			break
		}
	}
	return s.trimLog(ctx, webhookID)
}

// sendBatch reads the webhook each time, so that a pause, a new URL or a new secret applies at once.
func (s *Service) sendBatch(ctx context.Context, webhookID uuid.UUID) (attemptedCount int, err error) {
	db := s.db.WithContext(ctx)
	var target model.Webhook
	found := db.Where("id = ? AND is_enabled", webhookID).Find(&target)
	if found.Error != nil || found.RowsAffected == 0 {
		return 0, found.Error
	}
	var deliveries []*model.WebhookDelivery
	err = db.Where("webhook_id = ? AND status = 'pending' AND next_attempt_at <= ?", webhookID, s.clock.Now()).
		Order("next_attempt_at, sequence").Limit(batchSize).Find(&deliveries).Error
	if err != nil {
		return 0, fmt.Errorf("list due deliveries of webhook %s: %w", webhookID, err)
	}

	sendErrors := make([]error, len(deliveries))
	var requests sync.WaitGroup
	for index, delivery := range deliveries {
		requests.Go(func() { sendErrors[index] = s.sendDelivery(ctx, target, delivery) })
	}
	requests.Wait()
	return len(deliveries), errors.Join(sendErrors...)
}

func (s *Service) sendDelivery(ctx context.Context, target model.Webhook, delivery *model.WebhookDelivery) error {
	err := s.attemptDelivery(ctx, target, delivery, maxAttemptCount)
	// The delivery of an erased record can never be sent, and would hold up the later ones.
	if errors.Is(err, apperror.ErrNotFound) {
		return s.db.WithContext(ctx).Delete(delivery).Error
	}
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).
		Select("status", "attempt_count", "next_attempt_at", "last_attempt_at", "response_status", "failure").Updates(delivery).Error
}

// attemptDelivery sends the message and sets the outcome on delivery, without storing it.
func (s *Service) attemptDelivery(ctx context.Context, target model.Webhook, delivery *model.WebhookDelivery, attemptLimit int) error {
	body, err := s.options.BuildBody(ctx, *delivery)
	if err != nil {
		return fmt.Errorf("build body of delivery %s: %w", delivery.ID, err)
	}
	secret, err := s.deriveSecret(target)
	if err != nil {
		return err
	}
	result, err := s.sender.send(ctx, message{id: delivery.ID.String(), url: target.URL, secret: secret, sentAt: s.clock.Now(), body: body})
	if err != nil {
		return err
	}

	now := s.clock.Now()
	delivery.AttemptCount++
	delivery.LastAttemptAt, delivery.ResponseStatus, delivery.Failure = &now, result.responseStatus, result.failure
	switch {
	case result.failure == nil:
		delivery.Status = model.DeliveryDelivered
	case delivery.AttemptCount >= attemptLimit:
		delivery.Status = model.DeliveryFailed
	default:
		delivery.NextAttemptAt = now.Add(jobs.ComputeRetryDelay(delivery.AttemptCount))
	}
	return nil
}

func (s *Service) trimLog(ctx context.Context, webhookID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		DELETE FROM webhook_deliveries WHERE id IN (
			SELECT id FROM webhook_deliveries WHERE webhook_id = ? AND status <> 'pending'
			ORDER BY last_attempt_at DESC, sequence DESC OFFSET ?)`, webhookID, maxLogLength).Error
}

// deleteExpiredDeliveries also bounds the backlog of a receiver that is slower than its events.
// It reads the database's clock, which also sets created_at.
func (s *Service) deleteExpiredDeliveries(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&model.WebhookDelivery{}, "created_at < now() - interval '30 days'").Error
}
