package device_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/testutil"
)

type object = testutil.Object

const employeePIN = "4821"

func createEmployee(t *testing.T, org *testutil.Org, code string, status model.EmployeeStatus) uuid.UUID {
	t.Helper()
	pinKey, err := pin.DeriveKey(org.Server.Config.PINSecret, org.ID)
	require.NoError(t, err)
	id := uuid.New()
	require.NoError(t, org.Server.DB.Create(&model.Employee{
		ID: id, OrgID: org.ID, SiteID: org.SiteID, Code: code, Name: "Employee " + code,
		PINHash: pinKey.ComputeHash(id, employeePIN), Status: status,
	}).Error)
	return id
}

func getDetail(org *testutil.Org, station *testutil.Station) gen.DeviceDetail {
	return testutil.Decode[gen.DeviceDetail](org.Admin.Get("/devices/"+station.ID.String()), http.StatusOK)
}

func getRoster(station *testutil.Station, query string) gen.Roster {
	return testutil.Decode[gen.Roster](station.Get("/devices/roster?"+query), http.StatusOK)
}

func sendHeartbeat(client *testutil.Client) *testutil.Response {
	return client.Post("/devices/heartbeat", object{"queuedMarkCount": 0})
}
