package privacy_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// createPopulatedOrg returns an organisation with two photos and a row in every table. The server
// needs testutil.AllowLoopbackWebhooks.
func createPopulatedOrg(t *testing.T, server *testutil.Server) *testutil.Org {
	t.Helper()
	org := server.CreateOrg()
	org.CreateAPIKey()
	org.CreateWebhook(server.StartReceiver().URL, "mark.created")
	org.Admin.PostForm("/employees/import/commit", object{"file": []byte("code,name\n7,Ravi Menon\n")}).RequireStatus(http.StatusOK)

	marker := org.AddMarker(org.PairStation(), "1042", "Amara Okafor")
	account := enrollAndApprove(org, testutil.GenerateEmail(), "1042")
	marker.Mark(nil)
	now := server.Clock.Now()
	account.Post("/mark-requests", object{"type": "in", "at": now.Add(-day), "reason": "Forgot"}).RequireStatus(http.StatusCreated)
	org.AssignShift(org.CreateShift().ID, now.Format(time.DateOnly), marker.EmployeeID)

	lockOvertime(marker)
	raiseAlerts(t, marker)
	marker.Station.SetStatus("disabled")
	return org
}

func lockOvertime(marker *testutil.Marker) {
	start := time.Date(2026, time.January, 5, 9, 0, 0, 0, time.UTC)
	marker.Org.UpdateSettings(object{"overtimeThresholdHours": 5})
	marker.AddMark("in", start)
	marker.AddMark("out", start.Add(8*time.Hour))
	marker.Org.LockPeriod("2026-01-01", "2026-01-31")
}

// raiseAlerts reports a lockout, lets the station go offline and reads an alert.
func raiseAlerts(t *testing.T, marker *testutil.Marker) {
	t.Helper()
	admin, services := marker.Org.Admin, marker.Org.Server.Services
	settings := object{"appKinds": []string{"station_offline"}, "emailKinds": []string{}, "digestHour": 8, "language": "en"}
	admin.SendJSON(http.MethodPut, "/alert-settings", settings).RequireStatus(http.StatusOK)
	lockout := object{"id": uuid.New(), "employeeId": marker.EmployeeID, "lockedAt": marker.Clock.Now()}
	marker.Station.Post("/devices/lockouts", lockout).RequireStatus(http.StatusNoContent)

	marker.Clock.Advance(16 * time.Minute)
	require.NoError(t, services.Outages.Detect(t.Context()))
	require.NoError(t, services.Alerts.ScanAll(t.Context()))
	alerts := testutil.Decode[gen.AlertList](admin.Get("/alerts"), http.StatusOK).Items
	require.NotEmpty(t, alerts)
	admin.Post("/alerts/"+alerts[0].ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)
}
