package mark

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/changefeed"
	"daymark/server/internal/database"
)

// ListChanges returns the current state of the marks that are new or have changed since the cursor.
func (s *Service) ListChanges(ctx context.Context, orgID uuid.UUID, request database.PageRequest) (changefeed.Page[Detail], error) {
	db := s.db.WithContext(ctx)
	changes, err := changefeed.ReadPage[struct{ ID uuid.UUID }](db, "marks", orgID, request)
	if err != nil {
		return changefeed.Page[Detail]{}, err
	}
	markIDs := make([]uuid.UUID, len(changes.Items))
	for index, change := range changes.Items {
		markIDs[index] = change.ID
	}
	detailsByID, err := FindDetails(db, orgID, markIDs)
	if err != nil {
		return changefeed.Page[Detail]{}, err
	}

	page := changefeed.Page[Detail]{NextCursor: changes.NextCursor, HasMore: changes.HasMore}
	for _, markID := range markIDs {
		page.Items = append(page.Items, detailsByID[markID])
	}
	return page, nil
}
