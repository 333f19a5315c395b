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

// Filter narrows a list of corrections. A nil field matches all.
type Filter struct {
	EmployeeID *uuid.UUID
	// WorkDate matches the date of the corrected mark, and that of the mark it replaced.
	WorkDate *time.Time
}

// List returns a page of the organisation's corrections, newest first.
func (s *Service) List(
	ctx context.Context, admin access.Caller, filter Filter, request database.PageRequest,
) (database.Page[Entry], error) {
	db := s.db.WithContext(ctx)
	if _, err := (mark.Filter{EmployeeID: filter.EmployeeID}).Authorize(db, admin); err != nil {
		return database.Page[Entry]{}, err
	}
	query := db.Table("corrections").
		Select("corrections.*, users.email AS author_email, replaced.at AS previous_at").
		Joins("JOIN users ON users.id = corrections.created_by").
		Joins("LEFT JOIN marks replaced ON replaced.id = corrections.replaced_mark_id").
		Where("corrections.org_id = ?", admin.OrgID)
	if filter.EmployeeID != nil {
		query = query.Where("corrections.employee_id = ?", *filter.EmployeeID)
	}
	if filter.WorkDate != nil {
		query = query.Joins("JOIN marks corrected ON corrected.id = corrections.mark_id").
			Where("? IN (corrected.work_date, replaced.work_date)", *filter.WorkDate)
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
