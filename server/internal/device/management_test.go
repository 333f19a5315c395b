package device_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/access"
	"daymark/server/internal/device"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

func TestListDevices_PagesOwnStationsByName(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()
	server.CreateOrg().PairStation()
	org.PairStation()
	org.Admin.Patch("/devices/"+org.PairStation().ID.String(), object{"name": "Dock"}).RequireStatus(http.StatusOK)

	firstPage := testutil.Decode[gen.DeviceList](org.Admin.Get("/devices?limit=1"), http.StatusOK)
	lastPage := testutil.Decode[gen.DeviceList](org.Admin.Get("/devices?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, "Dock", firstPage.Items[0].Name)
	assert.Equal(t, "Front gate", lastPage.Items[0].Name)
	assert.Nil(t, lastPage.NextCursor)
}

func TestUpdateDevice_HidesStationOfAnotherOrg(t *testing.T) {
	server := testutil.NewServer(t)
	station := server.CreateOrg().PairStation()

	server.CreateOrg().Admin.Patch("/devices/"+station.ID.String(), object{"status": "revoked"}).AssertError(http.StatusNotFound, "not_found")

	sendHeartbeat(station.Client).RequireStatus(http.StatusOK)
}

func TestUpdateDevice_RefusesDisabledStationUntilEnabled(t *testing.T) {
	station := testutil.NewServer(t).CreateOrg().PairStation()

	station.SetStatus("disabled")
	refusal := station.Get("/devices/roster").AssertError(http.StatusForbidden, "station_disabled")
	station.SetStatus("active")

	assert.Equal(t, &map[string]string{"status": "disabled"}, refusal.Fields)
	station.Get("/devices/roster").RequireStatus(http.StatusOK)
}

func TestUpdateDevice_RefusesEvenHeartbeatOfRevokedStation(t *testing.T) {
	station := testutil.NewServer(t).CreateOrg().PairStation()

	station.SetStatus("revoked")

	refusal := sendHeartbeat(station.Client).AssertError(http.StatusForbidden, "station_disabled")
	assert.Equal(t, &map[string]string{"status": "revoked"}, refusal.Fields)
}

func TestAuthenticate_ReportsNoStatusOnEmptyDatabase(t *testing.T) {
	client := testutil.NewServer(t).NewClient(access.GenerateToken(access.StationTokenPrefix))

	refusal := sendHeartbeat(client).AssertError(http.StatusUnauthorized, "unauthenticated")

	assert.Nil(t, refusal.Fields)
}

func TestAuthenticate_ReportsUnknownTokenAsRevoked(t *testing.T) {
	client := testutil.NewServer(t).CreateOrg().Server.NewClient(access.GenerateToken(access.StationTokenPrefix))

	refusal := sendHeartbeat(client).AssertError(http.StatusUnauthorized, "unauthenticated")

	assert.Equal(t, &map[string]string{"status": "revoked"}, refusal.Fields)
}

func TestAuthenticate_ReportsNoStatusWithoutToken(t *testing.T) {
	client := testutil.NewServer(t).NewClient("")

	refusal := sendHeartbeat(client).AssertError(http.StatusUnauthorized, "unauthenticated")

	assert.Nil(t, refusal.Fields)
}

func TestUpdateDevice_CannotUndoRevocation(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	station.SetStatus("revoked")

	org.Admin.Patch("/devices/"+station.ID.String(), object{"status": "active"}).AssertError(http.StatusConflict, "device_status_conflict")
}

func TestUpdateDevice_NotifiesThenDisconnectsStationOnAnotherInstance(t *testing.T) {
	server := testutil.NewServer(t)
	station := server.CreateOrg().PairStation()
	socket := station.WithServer(server.StartInstance()).OpenSocket()

	station.SetStatus("disabled")

	assert.Contains(t, string(socket.WaitForEvent("device:status")), `"status":"disabled"`)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestUpdateDevice_DoesNotNotifyOtherStations(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	otherSocket := org.PairStation().OpenSocket()

	station.SetStatus("disabled")

	assert.Empty(t, otherSocket.ListPendingEvents())
}

func TestFindStatusAt_ReturnsStatusInForce(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()
	station := org.PairStation()
	for _, status := range []string{"disabled", "active", "revoked"} {
		server.Clock.Advance(time.Hour)
		station.SetStatus(status)
	}
	stored, err := device.Find(server.DB, org.ID, station.ID)
	require.NoError(t, err)

	for offset, expected := range map[time.Duration]model.DeviceStatus{
		-time.Hour:              model.DeviceActive,
		time.Hour - time.Second: model.DeviceActive,
		time.Hour:               model.DeviceDisabled,
		2 * time.Hour:           model.DeviceActive,
		3 * time.Hour:           model.DeviceRevoked,
	} {
		actual, err := device.FindStatusAt(server.DB, stored, testutil.StartTime.Add(offset))
		require.NoError(t, err)
		assert.Equal(t, expected, actual, "%s after pairing", offset)
	}
}
