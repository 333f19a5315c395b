// Package enrollment links employees' accounts to the directory, with an administrator's approval.
package enrollment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/photo"
	"daymark/server/internal/ratelimit"
	"daymark/server/internal/realtime"
)

// Service submits, lists and decides enrollments.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	hub       *realtime.Hub
	limiter   *ratelimit.Limiter
	photos    *photo.Store
	pinSecret string
}

// NewService returns a service that derives PIN keys from pinSecret.
func NewService(db *gorm.DB, clk clock.Clock, hub *realtime.Hub, limiter *ratelimit.Limiter, photos *photo.Store, pinSecret string) *Service {
	return &Service{db: db, clock: clk, hub: hub, limiter: limiter, photos: photos, pinSecret: pinSecret}
}

// Detail is an enrollment with its account and its employee, for an administrator.
type Detail struct {
	model.Enrollment
	User     model.User
	Employee model.Employee
}

// TableName implements gorm's Tabler.
func (Detail) TableName() string { return "enrollments" }

// ListPending returns one page of the enrollments that await a decision, oldest first.
func (s *Service) ListPending(ctx context.Context, orgID uuid.UUID, page database.PageRequest) (database.Page[Detail], error) {
	query := s.db.WithContext(ctx).Preload("User").Preload("Employee").Where("org_id = ? AND status = ?", orgID, model.ApprovalPending)
	return database.FindPage(query, page, database.Keyset[Detail]{
		Columns:   []string{"id"},
		GetValues: func(row Detail) []string { return []string{row.ID.String()} },
	})
}

// FindLatest returns the user's newest enrollment, or nil when they have none.
func (s *Service) FindLatest(ctx context.Context, orgID, userID uuid.UUID) (*model.Enrollment, error) {
	return findOptional[model.Enrollment](s.db.WithContext(ctx).Where("org_id = ? AND user_id = ?", orgID, userID).Order("id DESC"))
}

func (s *Service) publishChange(changed model.Enrollment) {
	s.hub.Publish(realtime.Event{Name: "enrollment:changed"}, realtime.AdminRoom(changed.OrgID), realtime.UserRoom(changed.UserID))
	employee.PublishChange(s.hub, changed.OrgID, changed.EmployeeID)
}

// findOptional returns the first row of query, or nil when it has none.
func findOptional[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	result := query.Limit(1).Find(&row)
	if result.Error != nil {
		return nil, fmt.Errorf("find %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &row, nil
}
