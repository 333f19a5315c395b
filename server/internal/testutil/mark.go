package testutil

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
)

// CorrectionReason is the reason of the corrections that a Marker makes.
const CorrectionReason = "Forgot to clock"

// Marker is an active employee together with a station to mark at.
type Marker struct {
	EmployeeID uuid.UUID
	Org        *Org
	Station    *Station
	Clock      *FakeClock

	t testing.TB
}

// NewMarker starts a server with an organisation, a station and the employee 1042, Amara Okafor.
func NewMarker(t testing.TB) *Marker {
	t.Helper()
	org := NewServer(t).CreateOrg()
	return org.AddMarker(org.PairStation(), "1042", "Amara Okafor")
}

// AddMarker creates an employee at the organisation's first site who marks at station.
func (o *Org) AddMarker(station *Station, code, name string) *Marker {
	o.Server.t.Helper()
	created := o.CreateEmployee(Object{"code": code, "name": name})
	return &Marker{EmployeeID: created.ID, Org: o, Station: station, Clock: o.Server.Clock, t: o.Server.t}
}

// ParseTime reads a UTC time in the month of StartTime, such as "02 17:30".
func ParseTime(t testing.TB, dayAndTime string) time.Time {
	t.Helper()
	instant, err := time.Parse("2006-01-02 15:04", StartTime.Format("2006-01-")+dayAndTime)
	require.NoError(t, err)
	return instant
}

// BuildForm returns the fields of a valid online mark made now, with overrides applied.
func (m *Marker) BuildForm(overrides Object) Object {
	form := Object{
		"id":         uuid.New(),
		"employeeId": m.EmployeeID,
		"type":       "in",
		"at":         m.Clock.Now(),
		"sentAt":     m.Clock.Now(),
		"faceCount":  1,
		"offline":    false,
		"pinProof":   m.Station.PINKey.ComputeProof(m.EmployeeID, PIN),
		"photo":      EncodeJPEG(m.t, 48, 64),
	}
	maps.Copy(form, overrides)
	return form
}

// Send posts BuildForm(overrides) from the station.
func (m *Marker) Send(overrides Object) *Response {
	return m.Station.PostForm("/marks", m.BuildForm(overrides))
}

// Mark is Send for a mark that is expected to be stored.
func (m *Marker) Mark(overrides Object) gen.Mark {
	m.t.Helper()
	return Decode[gen.Mark](m.Send(overrides), http.StatusCreated)
}

// MarkAt moves the clock to each time, in the format of ParseTime, and marks. It returns the last mark.
func (m *Marker) MarkAt(times ...string) gen.Mark {
	m.t.Helper()
	var last gen.Mark
	for _, dayAndTime := range times {
		m.SetClock(dayAndTime)
		last = m.Mark(nil)
	}
	return last
}

// SetClock moves the clock to a time in the format of ParseTime.
func (m *Marker) SetClock(dayAndTime string) {
	m.Clock.Set(ParseTime(m.t, dayAndTime))
}

// UpdateEmployee sends changes to PATCH /employees/{id}.
func (m *Marker) UpdateEmployee(changes Object) {
	m.t.Helper()
	m.Org.UpdateEmployee(m.EmployeeID, changes)
}

// AddMark adds a mark as the administrator.
func (m *Marker) AddMark(markType string, at time.Time) gen.Mark {
	m.t.Helper()
	return m.Correct(Object{"action": "add", "employeeId": m.EmployeeID, "type": markType, "at": at})
}

// VoidMark voids a mark as the administrator.
func (m *Marker) VoidMark(markID uuid.UUID) gen.Mark {
	m.t.Helper()
	return m.Correct(Object{"action": "void", "markId": markID})
}

// Correct saves a correction with CorrectionReason and returns its mark.
func (m *Marker) Correct(request Object) gen.Mark {
	m.t.Helper()
	request["reason"] = CorrectionReason
	return Decode[gen.CorrectionResult](m.Org.Admin.Post("/corrections", request), http.StatusCreated).Mark
}

// ListMarks returns the employee's marks in time order.
func (m *Marker) ListMarks() []gen.Mark {
	m.t.Helper()
	return Decode[gen.MarkPage](m.Org.Admin.Get("/marks?limit=1000&employeeId="+m.EmployeeID.String()), http.StatusOK).Items
}

// ListDays returns the employee's report rows for the month of StartTime, newest first.
func (m *Marker) ListDays() []gen.ReportRow {
	m.t.Helper()
	path := "/reports?from=2026-03-01&to=2026-03-31&employeeId=" + m.EmployeeID.String()
	return Decode[gen.ReportPage](m.Org.Admin.Get(path), http.StatusOK).Items
}
