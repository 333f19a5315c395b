package mark

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/org"
)

// rollCallWindow keeps a night worker listed after midnight, whatever the overnight switch says.
const rollCallWindow = 16 * time.Hour

// RollCallEntry is an employee who is clocked in.
type RollCallEntry struct {
	EmployeeID uuid.UUID
	Code       string
	Name       string
	// SiteID is the site of the mark, which may differ from the employee's.
	SiteID      uuid.UUID
	ClockedInAt time.Time
}

// ListRollCall returns, by name, the employees of any status who may be on the premises.
func (s *Service) ListRollCall(ctx context.Context, orgID uuid.UUID) ([]RollCallEntry, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	rules, err := org.FindRules(db, orgID)
	if err != nil {
		return nil, err
	}
	var entries []RollCallEntry
	err = db.Raw(`
		SELECT e.id AS employee_id, e.code, e.name, m.site_id, m.at AS clocked_in_at
		FROM employees e JOIN marks m ON m.id = e.last_mark_id
		WHERE e.org_id = ? AND e.last_mark_type = 'in' AND (e.last_work_date = ? OR e.last_mark_at >= ?)
		ORDER BY e.name, e.id`,
		orgID, rules.GetLocalDate(now), now.Add(-rollCallWindow)).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list clocked-in employees: %w", err)
	}
	return entries, nil
}
