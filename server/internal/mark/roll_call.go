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

// rollCallSQL counts a mark from its arrival when a wrong phone clock has dated it later. Such a mark
// would otherwise stay the employee's latest. Only the marks dated since the last mark was made can
// have been made after it, which usually leaves the last mark alone.
const rollCallSQL = `
SELECT e.id AS employee_id, e.code, e.name, latest.site_id, latest.made_at AS clocked_in_at
FROM employees e JOIN marks last ON last.id = e.last_mark_id AND last.employee_id = e.id, LATERAL (
	SELECT type, site_id, work_date, least(at, received_at) AS made_at FROM marks
	WHERE employee_id = e.id AND at >= greatest(@scanStart, least(last.at, last.received_at)) AND NOT voided
	ORDER BY made_at DESC, at DESC LIMIT 1) latest
WHERE e.org_id = @orgID AND last.org_id = @orgID AND last.at >= @scanStart
	AND (last.type = 'in' OR last.at > last.received_at)
	AND latest.type = 'in' AND (latest.work_date = @today OR latest.made_at >= @windowStart)
ORDER BY e.name, e.id`

// ListRollCall returns, by name, the employees of any status who may be on the premises.
func (s *Service) ListRollCall(ctx context.Context, orgID uuid.UUID) ([]RollCallEntry, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	rules, err := org.FindRules(db, orgID)
	if err != nil {
		return nil, err
	}
	var entries []RollCallEntry
	err = db.Raw(rollCallSQL, map[string]any{
		"orgID": orgID, "today": rules.GetLocalDate(now), "windowStart": now.Add(-rollCallWindow), "scanStart": now.AddDate(0, 0, -2),
	}).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list clocked-in employees: %w", err)
	}
	return entries, nil
}
