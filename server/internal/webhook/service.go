// Package webhook sends an organisation's events to its own systems, signed as Standard Webhooks.
//
// An event becomes one delivery row per webhook, in the transaction of its cause: through the
// triggers of the webhooks migration, or RecordEvent. A job per webhook sends the rows that are due.
package webhook

import (
	"context"
	"crypto/hkdf"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/netip"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/ratelimit"
)

const (
	maxWebhookCount = 10
	secretByteCount = 32
)

var errLimitReached = apperror.New(apperror.Conflict, "webhook_limit_reached",
	fmt.Sprintf("An organisation can have at most %d webhooks", maxWebhookCount))

var oldestFirst = database.Keyset[model.Webhook]{
	Columns: []string{"created_at", "id"},
	GetValues: func(row model.Webhook) []string {
		return []string{row.CreatedAt.Format(time.RFC3339Nano), row.ID.String()}
	},
}

var newestDeliveryFirst = database.Keyset[model.WebhookDelivery]{
	Columns:    []string{"sequence"},
	Descending: true,
	GetValues:  func(row model.WebhookDelivery) []string { return []string{strconv.FormatInt(row.Sequence, 10)} },
}

// Options holds the settings and the dependency that the service takes from later layers.
type Options struct {
	// MasterSecret is the key material of every signing secret.
	MasterSecret string
	// AllowedRanges are the non-public addresses that deliveries may connect to.
	AllowedRanges []netip.Prefix
	// BuildBody returns the JSON body of a delivery.
	BuildBody func(ctx context.Context, delivery model.WebhookDelivery) ([]byte, error)
}

// Service manages webhooks and sends their deliveries.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	limiter *ratelimit.Limiter
	options Options
	sender  sender
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clk clock.Clock, limiter *ratelimit.Limiter, options Options) *Service {
	return &Service{db: db, clock: clk, limiter: limiter, options: options, sender: newSender(options.AllowedRanges)}
}

// Changes holds the fields of an update. A nil field stays as it is.
type Changes struct {
	URL       *string
	Events    []model.WebhookEvent
	IsEnabled *bool
}

// RecordEvent writes, in tx, a delivery for each of the organisation's webhooks that receives event.
func RecordEvent(tx *gorm.DB, orgID uuid.UUID, event model.WebhookEvent, resourceID uuid.UUID) error {
	if err := tx.Exec("SELECT record_webhook_event(?, ?, ?)", orgID, event, resourceID).Error; err != nil {
		return fmt.Errorf("record event %s of %s: %w", event, resourceID, err)
	}
	return nil
}

// Create adds an enabled webhook and returns it with its signing secret.
func (s *Service) Create(ctx context.Context, orgID uuid.UUID, url string, events []model.WebhookEvent) (model.Webhook, string, error) {
	if err := s.sender.validateURL(url); err != nil {
		return model.Webhook{}, "", err
	}
	created := model.Webhook{ID: uuid.New(), OrgID: orgID, URL: url, Events: removeDuplicates(events), IsEnabled: true, SecretSalt: rand.Text()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps concurrent requests within the limit.
		if _, err := org.Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID); err != nil {
			return err
		}
		var webhookCount int64
		if err := tx.Model(&model.Webhook{}).Where("org_id = ?", orgID).Count(&webhookCount).Error; err != nil {
			return err
		}
		if webhookCount >= maxWebhookCount {
			return errLimitReached
		}
		return tx.Create(&created).Error
	})
	if err != nil {
		return model.Webhook{}, "", fmt.Errorf("create webhook: %w", err)
	}
	secret, err := s.deriveSecret(created)
	return created, secret, err
}

// List returns a page of the organisation's webhooks, oldest first.
func (s *Service) List(ctx context.Context, orgID uuid.UUID, request database.PageRequest) (database.Page[model.Webhook], error) {
	return database.FindPage(s.selectWebhooks(ctx, orgID), request, oldestFirst)
}

// Update applies changes. Pending deliveries go to the new URL.
func (s *Service) Update(ctx context.Context, orgID, webhookID uuid.UUID, changes Changes) (model.Webhook, error) {
	var values model.Webhook
	var columns []string
	if changes.URL != nil {
		if err := s.sender.validateURL(*changes.URL); err != nil {
			return model.Webhook{}, err
		}
		values.URL, columns = *changes.URL, append(columns, "url")
	}
	if changes.Events != nil {
		values.Events, columns = removeDuplicates(changes.Events), append(columns, "events")
	}
	if changes.IsEnabled != nil {
		values.IsEnabled, columns = *changes.IsEnabled, append(columns, "is_enabled")
	}
	return s.updateColumns(ctx, orgID, webhookID, values, columns...)
}

// ReplaceSecret returns the webhook with a new signing secret. The old one signs nothing more.
func (s *Service) ReplaceSecret(ctx context.Context, orgID, webhookID uuid.UUID) (model.Webhook, string, error) {
	updated, err := s.updateColumns(ctx, orgID, webhookID, model.Webhook{SecretSalt: rand.Text()}, "secret_salt")
	if err != nil {
		return model.Webhook{}, "", err
	}
	secret, err := s.deriveSecret(updated)
	return updated, secret, err
}

// Delete removes a webhook and its deliveries.
func (s *Service) Delete(ctx context.Context, orgID, webhookID uuid.UUID) error {
	found, err := s.findWebhook(ctx, orgID, webhookID)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	// Marks wait for the webhook's row lock, so a long backlog is deleted before it is taken.
	if err := db.Delete(&model.WebhookDelivery{}, "webhook_id = ?", found.ID).Error; err != nil {
		return fmt.Errorf("delete deliveries of webhook %s: %w", found.ID, err)
	}
	return db.Delete(&found).Error
}

// ListDeliveries returns a page of a webhook's log, newest first.
func (s *Service) ListDeliveries(ctx context.Context, orgID, webhookID uuid.UUID, request database.PageRequest) (database.Page[model.WebhookDelivery], error) {
	if _, err := s.findWebhook(ctx, orgID, webhookID); err != nil {
		return database.Page[model.WebhookDelivery]{}, err
	}
	return database.FindPage(s.db.WithContext(ctx).Where("webhook_id = ?", webhookID), request, newestDeliveryFirst)
}

func (s *Service) selectWebhooks(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Where("org_id = ?", orgID).Select(`*, coalesce((
		SELECT failure IS NOT NULL FROM webhook_deliveries
		WHERE webhook_id = webhooks.id AND attempt_count > 0
		ORDER BY last_attempt_at DESC, sequence DESC LIMIT 1), false) AS is_failing`)
}

func (s *Service) findWebhook(ctx context.Context, orgID, webhookID uuid.UUID) (model.Webhook, error) {
	var found model.Webhook
	err := s.selectWebhooks(ctx, orgID).Take(&found, "id = ?", webhookID).Error
	return found, database.TranslateNotFound(err, "webhook")
}

func (s *Service) updateColumns(ctx context.Context, orgID, webhookID uuid.UUID, values model.Webhook, columns ...string) (model.Webhook, error) {
	if len(columns) > 0 {
		err := s.db.WithContext(ctx).Where("org_id = ? AND id = ?", orgID, webhookID).Select(columns).Updates(&values).Error
		if err != nil {
			return model.Webhook{}, fmt.Errorf("update %v of webhook %s: %w", columns, webhookID, err)
		}
	}
	return s.findWebhook(ctx, orgID, webhookID)
}

func (s *Service) deriveSecret(target model.Webhook) (string, error) {
	key, err := hkdf.Key(sha256.New, []byte(s.options.MasterSecret), []byte(target.SecretSalt), "daymark webhook secret", secretByteCount)
	if err != nil {
		return "", fmt.Errorf("derive secret of webhook %s: %w", target.ID, err)
	}
	return "whsec_" + base64.StdEncoding.EncodeToString(key), nil
}

func removeDuplicates(events []model.WebhookEvent) []model.WebhookEvent {
	return slices.Compact(slices.Sorted(slices.Values(events)))
}
