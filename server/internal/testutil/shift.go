package testutil

import (
	"maps"
	"net/http"

	"github.com/google/uuid"

	"daymark/server/internal/httpapi/gen"
)

// BuildShiftRequest returns the shift "Day", 09:00 to 17:00 from Monday to Friday with 5 grace
// minutes. Each of overrides replaces fields of it.
func BuildShiftRequest(overrides ...Object) Object {
	body := Object{"name": "Day", "startTime": "09:00", "endTime": "17:00", "weekdays": []int{1, 2, 3, 4, 5}, "graceMinutes": 5}
	for _, fields := range overrides {
		maps.Copy(body, fields)
	}
	return body
}

// CreateShift adds the shift of BuildShiftRequest.
func (o *Org) CreateShift(overrides ...Object) gen.Shift {
	o.Server.t.Helper()
	return Decode[gen.Shift](o.Admin.Post("/shifts", BuildShiftRequest(overrides...)), http.StatusCreated)
}

// AssignShift puts the employees on a shift from a date such as "2026-03-02".
func (o *Org) AssignShift(shiftID uuid.UUID, from string, employeeIDs ...uuid.UUID) {
	o.Server.t.Helper()
	o.Admin.Post("/shift-assignments", Object{"shiftId": shiftID, "employeeIds": employeeIDs, "from": from}).
		RequireStatus(http.StatusNoContent)
}

// LockPeriod locks an inclusive range of dates such as "2026-03-02".
func (o *Org) LockPeriod(from, to string) gen.PeriodLock {
	o.Server.t.Helper()
	return Decode[gen.PeriodLock](o.Admin.Post("/period-locks", Object{"from": from, "to": to}), http.StatusCreated)
}
