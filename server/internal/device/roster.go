package device

import (
	"context"

	"daymark/server/internal/access"
	"daymark/server/internal/changefeed"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
)

// Roster is what a station needs to check PINs and resolve marks without a network.
type Roster struct {
	Org       model.Organisation
	Device    model.Device
	Employees changefeed.Page[model.Employee]
}

// GetRoster returns a page of the employees that changed since the cursor, or of all of them without one.
func (s *Service) GetRoster(ctx context.Context, caller access.Caller, request database.PageRequest) (Roster, error) {
	db := s.db.WithContext(ctx)
	station, err := Find(db, caller.OrgID, caller.DeviceID)
	if err != nil {
		return Roster{}, err
	}
	if station.IsPINKeyPending {
		station, err = updateColumns(db, caller.OrgID, caller.DeviceID, model.Device{IsPINKeyPending: false}, "is_pin_key_pending")
		if err != nil {
			return Roster{}, err
		}
	}

	roster := Roster{Device: station}
	if roster.Org, err = org.Find(db, caller.OrgID); err != nil {
		return Roster{}, err
	}
	roster.Employees, err = changefeed.ReadPage[model.Employee](db, "employees", caller.OrgID, request)
	return roster, err
}
