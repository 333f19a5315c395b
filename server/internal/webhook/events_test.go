package webhook_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func TestMarkCreated_CarriesTheMarkOfTheIntegrationAPI(t *testing.T) {
	f := newFixture(t, "mark.created")

	f.Mark(nil)

	messages := f.waitForMessages()
	expected := testutil.Decode[gen.MarkPage](f.Org.CreateAPIKey().Get("/api/v1/attendance"), http.StatusOK).Items
	require.Len(t, messages, 1)
	assert.Equal(t, "mark.created", messages[0].Type)
	assert.Equal(t, expected, decodeData[gen.Mark](t, messages))
}

func TestMarkCreated_IsSentOnceForAReplayedMark(t *testing.T) {
	f := newFixture(t, "mark.created")
	markID := f.Mark(nil).ID

	f.Send(testutil.Object{"id": markID}).RequireStatus(http.StatusOK)

	assert.Len(t, f.waitForMessages(), 1)
}

func TestMarkVoided_IsTheOnlyEventOfAWebhookThatChoseIt(t *testing.T) {
	f := newFixture(t, "mark.voided")

	voided := f.VoidMark(f.Mark(nil).ID)

	assert.Equal(t, []gen.Mark{voided}, decodeData[gen.Mark](t, f.waitForMessages()))
}

func TestMarkUpdated_ReportsATypeThatACorrectionChanged(t *testing.T) {
	f := newFixture(t, "mark.updated")
	first, second := f.MarkAt("02 09:00"), f.MarkAt("02 12:00")

	f.VoidMark(first.ID)

	marks := decodeData[gen.Mark](t, f.waitForMessages())
	require.Len(t, marks, 1)
	assert.Equal(t, second.ID, marks[0].ID)
	assert.Equal(t, gen.MarkTypeIn, marks[0].Type)
}

func TestEmployeeCreated_ReportsEachImportedEmployee(t *testing.T) {
	f := newFixture(t, "employee.created")

	f.Org.Admin.PostForm("/employees/import/commit", testutil.Object{"file": []byte("code,name\n7,Mei Tanaka\n8,Jonas Berg\n")}).
		RequireStatus(http.StatusOK)

	// The first employee by name, Amara, is older than the webhook.
	assert.ElementsMatch(t, f.Org.ListEmployees()[1:], decodeData[gen.Employee](t, f.waitForMessages()))
}

func TestEmployeeEvents_ReportAnEnrollmentAndItsApproval(t *testing.T) {
	f := newFixture(t, "employee.created", "employee.updated")
	enrollment := f.Org.Enroll(f.Org.Join(testutil.GenerateEmail()), nil)
	f.server.WaitForJobs()

	f.Org.Admin.Post("/enrollments/"+enrollment.ID.String()+"/approve", nil).RequireStatus(http.StatusOK)

	employees := decodeData[gen.Employee](t, f.waitForMessages())
	require.Len(t, employees, 2)
	assert.Equal(t, gen.EmployeeStatusPending, employees[0].Status)
	assert.Equal(t, gen.EmployeeStatusActive, employees[1].Status)
}

func TestEmployeeUpdated_IsSentOnceForSeveralFields(t *testing.T) {
	f := newFixture(t, "employee.updated")

	updated := f.Org.UpdateEmployee(f.EmployeeID, testutil.Object{"name": "Amara Berg", "status": "inactive"})

	assert.Equal(t, []gen.Employee{updated}, decodeData[gen.Employee](t, f.waitForMessages()))
}

func TestEmployeeUpdated_IgnoresMarksAndPINResets(t *testing.T) {
	f := newFixture(t, "employee.updated")

	f.Mark(nil)
	f.Org.ResetPIN(f.EmployeeID)

	assert.Empty(t, f.listDeliveries())
}

func TestEmployeeUpdated_IsNotSentForARolledBackChange(t *testing.T) {
	f := newFixture(t, "employee.updated")
	f.Org.Enroll(f.Org.Join(testutil.GenerateEmail()), nil)
	pendingID := f.Org.ListEmployees()[1].ID

	// The name is written before the status is refused.
	f.Org.Admin.Patch("/employees/"+pendingID.String(), testutil.Object{"name": "Ravi Berg", "status": "active"}).
		AssertError(http.StatusConflict, "employee_not_approved")

	assert.Empty(t, f.listDeliveries())
}

func TestStationStatusChanged_ReportsADisabledStation(t *testing.T) {
	f := newFixture(t, "station.status_changed")

	f.Station.SetStatus("disabled")

	stations := decodeData[gen.WebhookStation](t, f.waitForMessages())
	require.Len(t, stations, 1)
	assert.Equal(t, f.Station.ID, stations[0].ID)
	assert.Equal(t, gen.DeviceStatusDisabled, stations[0].Status)
}

// detectOutagesAfter runs the outage schedule and returns the types of all messages so far.
func (f fixture) detectOutagesAfter(duration time.Duration) []string {
	f.Clock.Advance(duration)
	var types []string
	for _, message := range f.waitForMessages() {
		types = append(types, message.Type)
	}
	return types
}

func TestStationEvents_ReportAnOutageAndItsEnd(t *testing.T) {
	f := newFixture(t, "station.offline", "station.online")
	require.Equal(t, []string{"station.offline"}, f.detectOutagesAfter(16*time.Minute))

	f.Station.Post("/devices/heartbeat", testutil.Object{"queuedMarkCount": 0}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"station.offline", "station.online"}, f.detectOutagesAfter(time.Minute))
}

func TestStationOnline_IsNotSentWhenAnOfflineStationIsDisabled(t *testing.T) {
	f := newFixture(t, "station.offline", "station.online")
	f.detectOutagesAfter(16 * time.Minute)

	f.Station.SetStatus("disabled")

	assert.Equal(t, []string{"station.offline"}, f.detectOutagesAfter(time.Minute))
}

func TestEvents_StayInTheirOrganisation(t *testing.T) {
	f := newFixture(t, "employee.created")

	f.server.CreateOrg().CreateEmployee()

	assert.Zero(t, f.server.CountRows("webhook_deliveries"))
}

func TestEvents_AreNotRecordedWhilePaused(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.Org.Admin.Patch(f.path, testutil.Object{"isEnabled": false}).RequireStatus(http.StatusOK)

	f.Mark(nil)

	assert.Empty(t, f.listDeliveries())
}
