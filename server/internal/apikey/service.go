// Package apikey issues, authenticates and revokes the keys of the integration API.
package apikey

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/ratelimit"
)

// identifierLength is the number of random characters in a key's visible prefix.
const identifierLength = 6

var requestsRule = ratelimit.Rule{Name: "requests with this API key", Limit: 60, Window: time.Minute}

var newestFirst = database.Keyset[model.APIKey]{
	Columns:    []string{"created_at", "id"},
	Descending: true,
	GetValues: func(key model.APIKey) []string {
		return []string{key.CreatedAt.Format(time.RFC3339Nano), key.ID.String()}
	},
}

// Service holds the operations on API keys.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	limiter *ratelimit.Limiter
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clk clock.Clock, limiter *ratelimit.Limiter) *Service {
	return &Service{db: db, clock: clk, limiter: limiter}
}

// Create issues a key and returns its record and its full text, which cannot be read again.
func (s *Service) Create(ctx context.Context, orgID uuid.UUID, label string) (model.APIKey, string, error) {
	prefix := access.GenerateToken(access.APIKeyPrefix)[:len(access.APIKeyPrefix)+identifierLength]
	token := access.GenerateToken(prefix)
	key := model.APIKey{
		ID:        uuid.New(),
		OrgID:     orgID,
		Prefix:    prefix,
		Hash:      access.HashToken(token),
		Label:     label,
		CreatedAt: s.clock.Now(),
	}
	if err := s.db.WithContext(ctx).Create(&key).Error; err != nil {
		return model.APIKey{}, "", fmt.Errorf("create API key: %w", err)
	}
	return key, token, nil
}

// List returns a page of the organisation's keys, newest first, revoked ones included.
func (s *Service) List(ctx context.Context, orgID uuid.UUID, request database.PageRequest) (database.Page[model.APIKey], error) {
	return database.FindPage(s.db.WithContext(ctx).Where("org_id = ?", orgID), request, newestFirst)
}

// Revoke ends a key's access. Revoking it again keeps the first time.
func (s *Service) Revoke(ctx context.Context, orgID, keyID uuid.UUID) error {
	result := s.db.WithContext(ctx).Model(&model.APIKey{}).Where("org_id = ? AND id = ?", orgID, keyID).
		Update("revoked_at", gorm.Expr("coalesce(revoked_at, ?)", s.clock.Now()))
	if result.Error != nil {
		return fmt.Errorf("revoke API key %s: %w", keyID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("API key")
	}
	return nil
}

// Authenticate resolves a key, records its use and counts the request against its rate limit.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Caller, error) {
	var key model.APIKey
	result := s.db.WithContext(ctx).Model(&key).Clauses(clause.Returning{}).
		Where("hash = ? AND revoked_at IS NULL", access.HashToken(token)).Update("last_used_at", s.clock.Now())
	if result.Error != nil {
		return access.Caller{}, fmt.Errorf("record use of API key: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return access.Caller{}, apperror.ErrUnauthenticated
	}
	if _, err := s.limiter.Take(ctx, requestsRule, key.ID.String()); err != nil {
		return access.Caller{}, err
	}
	return access.Caller{Kind: access.APIKey, OrgID: key.OrgID}, nil
}
