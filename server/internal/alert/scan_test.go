package alert_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func TestScan_RaisesNothingByDefault(t *testing.T) {
	f := newFixture(t)
	f.PairStation()
	f.enroll("2001", "Ravi Menon")

	f.scanAfter(offlineDuration)

	assert.Zero(t, f.Server.CountRows("alerts"))
	assert.Equal(t, gen.AlertSummary{}, getSummary(f.Admin))
}

func TestScan_ReportsOfflineStationOnce(t *testing.T) {
	f := newFixture(t, "station_offline")
	station := f.PairStation()

	f.scanAfter(offlineDuration)
	f.scanAfter(time.Hour)

	expected := gen.AlertSubject{ID: &station.ID, Name: "Front gate", LocationName: "Main site", At: testutil.StartTime}
	assert.Equal(t, []gen.AlertSubject{expected}, f.requireOneAlert().Subjects)
}

func TestScan_ReportsSecondOutageOfOneStation(t *testing.T) {
	f := newFixture(t, "station_offline")
	station := f.PairStation()
	f.scanAfter(offlineDuration)

	f.sendHeartbeat(station, 0)
	f.scanAfter(offlineDuration)

	assert.Len(t, f.listAlerts(), 2)
}

func TestScan_ReportsWrongClockOnceUntilItIsCorrected(t *testing.T) {
	f := newFixture(t, "station_clock")
	station := f.PairStation()

	var alertCounts []int
	for _, skewSeconds := range []time.Duration{120, -121, 119, 300, 0, 300} {
		f.sendHeartbeat(station, skewSeconds*time.Second)
		f.scanAfter(time.Minute)
		alertCounts = append(alertCounts, len(f.listAlerts()))
	}

	assert.Equal(t, []int{0, 1, 1, 1, 1, 2}, alertCounts)
}

func TestScan_ReportsRepeatedLockoutsWithinAnHourOnce(t *testing.T) {
	f := newFixture(t, "pin_lockout")
	station, employee := f.PairStation(), f.CreateEmployee()

	for range 3 {
		f.reportLockout(station, &employee.ID)
		f.scanAfter(6 * time.Minute)
	}

	expected := gen.AlertSubject{ID: &employee.ID, Name: employee.Name, LocationName: "Front gate", At: testutil.StartTime}
	assert.Equal(t, []gen.AlertSubject{expected}, f.requireOneAlert().Subjects)
}

func TestScan_ReportsLockoutOfUnknownCodeWithoutEmployee(t *testing.T) {
	f := newFixture(t, "pin_lockout")
	f.reportLockout(f.PairStation(), nil)

	f.scanAfter(time.Minute)

	assert.Equal(t, []gen.AlertSubject{{LocationName: "Front gate", At: testutil.StartTime}}, f.requireOneAlert().Subjects)
}

func TestScan_ReportsOnlyPendingEnrollments(t *testing.T) {
	f := newFixture(t, "enrollment_waiting")
	f.enroll("2001", "Ravi Menon")
	f.Admin.Post("/enrollments/"+f.enroll("2002", "Lena Berg").ID.String()+"/approve", nil).RequireStatus(http.StatusOK)

	f.scanAfter(time.Minute)

	alert := f.requireOneAlert()
	require.Equal(t, 1, alert.SubjectCount)
	assert.Equal(t, "Ravi Menon", alert.Subjects[0].Name)
}

func TestScan_GroupsNoShowsIntoOneAlert(t *testing.T) {
	f := newFixture(t, "no_show")
	var employeeIDs []uuid.UUID
	for index := range 25 {
		employeeIDs = append(employeeIDs, f.CreateEmployee(testutil.Object{"code": fmt.Sprint(index)}).ID)
	}
	f.AssignShift(f.CreateShift().ID, "2026-03-02", employeeIDs...)

	f.scanAfter(6 * time.Minute)
	f.scanAfter(time.Minute)

	alert := f.requireOneAlert()
	assert.Equal(t, 25, alert.SubjectCount)
	assert.Len(t, alert.Subjects, 20)
}

func TestScan_ReportsNoShowAgainOnTheNextDay(t *testing.T) {
	f := newFixture(t, "no_show")
	f.AssignShift(f.CreateShift().ID, "2026-03-02", f.CreateEmployee().ID)

	f.scanAfter(6 * time.Minute)
	f.scanAfter(24 * time.Hour)

	assert.Len(t, f.listAlerts(), 2)
}

func TestScan_RaisesDigestOnceADayAtTheLocalHour(t *testing.T) {
	f := newFixture(t, "digest")
	f.UpdateSettings(testutil.Object{"timeZone": "America/New_York"})
	f.enroll("2001", "Ravi Menon")

	var alertCounts []int
	for _, utcTime := range []string{"02 12:59", "02 13:00", "03 04:59", "03 12:59", "03 13:00"} {
		f.Server.Clock.Set(testutil.ParseTime(t, utcTime))
		f.scanAfter(0)
		alertCounts = append(alertCounts, len(f.listAlerts()))
	}

	assert.Equal(t, []int{0, 1, 1, 1, 2}, alertCounts)
}

func TestScan_CountsMissingOutAndEnrollmentInDigest(t *testing.T) {
	f := newFixture(t, "digest")
	f.AddMarker(f.PairStation(), "1001", "Amara Okafor").MarkAt("02 09:00")
	f.enroll("2001", "Ravi Menon")

	f.scanAfter(24 * time.Hour)

	assert.Equal(t, &gen.AlertDigest{ReviewCount: 1, EnrollmentCount: 1}, f.requireOneAlert().Digest)
}

func TestScan_SkipsDigestWhenNothingNeedsReview(t *testing.T) {
	f := newFixture(t, "digest")

	f.scanAfter(time.Minute)

	assert.Empty(t, f.listAlerts())
}

func TestScan_IgnoresAnotherOrg(t *testing.T) {
	f := newFixture(t, "station_offline", "station_clock", "pin_lockout", "enrollment_waiting", "digest")
	other := fixture{Org: f.Server.CreateOrg(), t: t}
	station := other.PairStation()
	other.sendHeartbeat(station, time.Hour)
	other.reportLockout(station, nil)
	other.enroll("2001", "Ravi Menon")

	f.scanAfter(offlineDuration)

	assert.Zero(t, f.Server.CountRows("alerts"))
}

func TestScan_NotifiesAdministratorsSockets(t *testing.T) {
	f := newFixture(t, "enrollment_waiting")
	f.enroll("2001", "Ravi Menon")
	socket := f.Admin.OpenSocket()

	f.scanAfter(time.Minute)

	assert.Equal(t, []string{"alert:changed"}, socket.ListPendingEvents())
}
