package device_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func sendFullHeartbeat(station *testutil.Station, sentAt time.Time) gen.Heartbeat {
	return testutil.Decode[gen.Heartbeat](station.Post("/devices/heartbeat", object{
		"queuedMarkCount": 3, "setAsideMarkCount": 1, "sentAt": sentAt, "batteryPercent": 0, "appVersion": "1.2.0",
		"setAsideMarks": []object{{"employeeName": "Amara Okafor", "at": testutil.StartTime, "errorCode": "validation_failed"}},
	}), http.StatusOK)
}

func TestHeartbeat_StoresReport(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	org.Server.Clock.Advance(5 * time.Minute)
	now := org.Server.Clock.Now()

	heartbeat := sendFullHeartbeat(station, now.Add(-7*time.Minute))

	detail := getDetail(org, station)
	assert.True(t, now.Equal(heartbeat.ServerTime))
	assert.True(t, now.Equal(*detail.Device.LastSeenAt))
	assert.Equal(t, 3, detail.Device.QueuedMarkCount)
	assert.Equal(t, new(int64(-420)), detail.Device.ClockSkewSeconds)
	assert.Equal(t, new(0), detail.Device.BatteryPercent)
	assert.Equal(t, new("1.2.0"), detail.Device.AppVersion)
	assert.Equal(t, []gen.SetAsideMark{{EmployeeName: "Amara Okafor", At: testutil.StartTime, ErrorCode: "validation_failed"}}, detail.SetAsideMarks)
}

func TestHeartbeat_ReplacesPreviousReport(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	sendFullHeartbeat(station, testutil.StartTime)

	sendHeartbeat(station.Client).RequireStatus(http.StatusOK)

	detail := getDetail(org, station)
	assert.Zero(t, detail.Device.QueuedMarkCount)
	assert.Zero(t, detail.Device.SetAsideMarkCount)
	assert.Empty(t, detail.SetAsideMarks)
}

func TestHeartbeat_NotifiesAdministrators(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	socket := org.Admin.OpenSocket()

	sendFullHeartbeat(station, testutil.StartTime)

	assert.Contains(t, string(socket.WaitForEvent("device:status")), `"queuedMarkCount":3`)
}

func TestHeartbeat_TellsDisabledStationItsStatus(t *testing.T) {
	station := testutil.NewServer(t).CreateOrg().PairStation()
	station.SetStatus("disabled")

	assert.Equal(t, gen.DeviceStatusDisabled, sendFullHeartbeat(station, testutil.StartTime).Status)
}

func TestHeartbeat_RejectsNegativeQueueLength(t *testing.T) {
	station := testutil.NewServer(t).CreateOrg().PairStation()

	station.Post("/devices/heartbeat", object{"queuedMarkCount": -1}).AssertInvalidField("queuedMarkCount")
}

func TestReportLockout_StoresRepeatedReportOnce(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	report := object{"id": uuid.New(), "employeeId": createEmployee(t, org, "42", model.EmployeeActive), "lockedAt": testutil.StartTime}

	station.Post("/devices/lockouts", report).RequireStatus(http.StatusNoContent)
	station.Post("/devices/lockouts", report).RequireStatus(http.StatusNoContent)

	lockouts := getDetail(org, station).Lockouts
	require.Len(t, lockouts, 1)
	assert.Equal(t, new("Employee 42"), lockouts[0].EmployeeName)
}

func TestReportLockout_LimitsFutureTimeToNow(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()

	station.Post("/devices/lockouts", object{"id": uuid.New(), "lockedAt": testutil.StartTime.AddDate(1, 0, 0)}).RequireStatus(http.StatusNoContent)

	assert.True(t, testutil.StartTime.Equal(*getDetail(org, station).Device.LastLockoutAt))
}

func TestReportLockout_RejectsEmployeeOfAnotherOrg(t *testing.T) {
	server := testutil.NewServer(t)
	employeeID := createEmployee(t, server.CreateOrg(), "42", model.EmployeeActive)

	response := server.CreateOrg().PairStation().Post("/devices/lockouts", object{"id": uuid.New(), "employeeId": employeeID, "lockedAt": testutil.StartTime})

	response.AssertError(http.StatusNotFound, "not_found")
}
