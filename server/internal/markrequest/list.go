package markrequest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/database"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
)

var newestFirst = database.Keyset[Detail]{
	Columns:    []string{"at", "id"},
	Descending: true,
	GetValues:  func(row Detail) []string { return []string{row.At.Format(time.RFC3339Nano), row.ID.String()} },
}

// List returns one page of requests by the time of the mark, newest first. An employee gets only their
// own. A nil status matches every request.
func (s *Service) List(
	ctx context.Context, caller access.Caller, filter mark.Filter, status *model.ApprovalStatus, page database.PageRequest,
) (database.Page[Detail], error) {
	db := s.db.WithContext(ctx)
	filter, err := filter.Authorize(db, caller)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	query := queryRequests(db, caller.OrgID, filter).Preload("Employee")
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	return database.FindPage(query, page, newestFirst)
}

// CountPending returns the number of the organisation's requests that await a decision.
func (s *Service) CountPending(ctx context.Context, orgID uuid.UUID) (int, error) {
	return CountPending(s.db.WithContext(ctx), orgID, mark.Filter{})
}

// CountPending returns the number of requests that match filter and await a decision.
func CountPending(db *gorm.DB, orgID uuid.UUID, filter mark.Filter) (int, error) {
	var requestCount int64
	err := queryRequests(db.Model(&model.MarkRequest{}), orgID, filter).Where("status = ?", model.ApprovalPending).Count(&requestCount).Error
	if err != nil {
		return 0, fmt.Errorf("count pending mark requests: %w", err)
	}
	return int(requestCount), nil
}

// queryRequests filters by the employee's site, which an approved request's mark would get.
func queryRequests(db *gorm.DB, orgID uuid.UUID, filter mark.Filter) *gorm.DB {
	query := db.Where("org_id = ?", orgID)
	if filter.EmployeeID != nil {
		query = query.Where("employee_id = ?", *filter.EmployeeID)
	}
	if filter.SiteID != nil {
		query = query.Where("EXISTS (SELECT FROM employees WHERE id = employee_id AND site_id = ?)", *filter.SiteID)
	}
	if filter.From != nil {
		query = query.Where("work_date >= ?", *filter.From)
	}
	if filter.To != nil {
		query = query.Where("work_date <= ?", *filter.To)
	}
	return query
}
