package correction

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/access"
	"daymark/server/internal/database"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
)

// Entry is a correction with its author and the current state of its mark.
type Entry struct {
	model.Correction
	AuthorEmail string
	// PreviousAt is the time of the mark that a change of time replaced.
	PreviousAt *time.Time
	Detail     mark.Detail `gorm:"-"`
}

// List returns a page of the organisation's corrections, or of one employee's, newest first.
func (s *Service) List(
	ctx context.Context, admin access.Caller, employeeID *uuid.UUID, request database.PageRequest,
) (database.Page[Entry], error) {
	db := s.db.WithContext(ctx)
	if _, err := (mark.Filter{EmployeeID: employeeID}).Authorize(db, admin); err != nil {
		return database.Page[Entry]{}, err
	}
	query := db.Table("corrections").
		Select("corrections.*, users.email AS author_email, replaced.at AS previous_at").
		Joins("JOIN users ON users.id = corrections.created_by").
		Joins("LEFT JOIN marks replaced ON replaced.id = corrections.replaced_mark_id").
		Where("corrections.org_id = ?", admin.OrgID)
	if employeeID != nil {
		query = query.Where("corrections.employee_id = ?", *employeeID)
	}
	page, err := database.FindPage(query, request, database.Keyset[Entry]{
		Columns:    []string{"corrections.created_at", "corrections.id"},
		Descending: true,
		GetValues:  func(row Entry) []string { return []string{row.CreatedAt.Format(time.RFC3339Nano), row.ID.String()} },
	})
	if err != nil {
		return page, err
	}

	markIDs := make([]uuid.UUID, len(page.Items))
	for index, entry := range page.Items {
		markIDs[index] = entry.MarkID
	}
	detailsByID, err := mark.FindDetails(db, admin.OrgID, markIDs)
	for index, entry := range page.Items {
		page.Items[index].Detail = detailsByID[entry.MarkID]
	}
	return page, err
}
