package alert_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// offlineDuration is just past the delay after which a station is offline.
const offlineDuration = 16 * time.Minute

// fixture is an organisation on a server with a mail inbox. Its jobs run only after startJobs.
type fixture struct {
	*testutil.Org
	t     *testing.T
	inbox *testutil.SMTPServer
}

// newFixture turns kinds on for the app and for e-mail.
func newFixture(t *testing.T, kinds ...string) fixture {
	inbox := testutil.StartSMTPServer(t)
	f := fixture{Org: testutil.NewServer(t, inbox.Configure).CreateOrg(), t: t, inbox: inbox}
	if len(kinds) > 0 {
		f.replaceSettings(testutil.Object{"appKinds": kinds, "emailKinds": kinds})
	}
	return f
}

func (f fixture) sendSettings(overrides testutil.Object) *testutil.Response {
	body := testutil.Object{"appKinds": []string{}, "emailKinds": []string{}, "digestHour": 8, "language": "en"}
	maps.Copy(body, overrides)
	return f.Admin.SendJSON(http.MethodPut, "/alert-settings", body)
}

func (f fixture) replaceSettings(overrides testutil.Object) {
	f.sendSettings(overrides).RequireStatus(http.StatusOK)
}

func (f fixture) startJobs() *testutil.Redis {
	redis := testutil.StartRedis(f.t)
	f.Server.StartJobs(redis)
	f.Server.WaitForJobs()
	return redis
}

// runJobsAfter advances the clock and waits for the scheduled scan and its e-mail.
func (f fixture) runJobsAfter(duration time.Duration) {
	f.Server.Clock.Advance(duration)
	f.Server.WaitForJobs()
}

// scanAfter advances the clock and scans without the job runner.
func (f fixture) scanAfter(duration time.Duration) {
	f.Server.Clock.Advance(duration)
	require.NoError(f.t, f.Server.Services.Outages.Detect(f.t.Context()))
	require.NoError(f.t, f.Server.Services.Alerts.ScanAll(f.t.Context()))
}

func (f fixture) listAlerts() []gen.Alert {
	return testutil.Decode[gen.AlertList](f.Admin.Get("/alerts"), http.StatusOK).Items
}

func (f fixture) requireOneAlert() gen.Alert {
	f.t.Helper()
	alerts := f.listAlerts()
	require.Len(f.t, alerts, 1)
	return alerts[0]
}

func (f fixture) enroll(code, name string) gen.OwnEnrollment {
	return f.Enroll(f.Join(testutil.GenerateEmail()), testutil.Object{"code": code, "name": name})
}

func (f fixture) sendHeartbeat(station *testutil.Station, clockSkew time.Duration) {
	station.Post("/devices/heartbeat", testutil.Object{"queuedMarkCount": 0, "sentAt": f.Server.Clock.Now().Add(clockSkew)}).
		RequireStatus(http.StatusOK)
}

func (f fixture) reportLockout(station *testutil.Station, employeeID *uuid.UUID) {
	station.Post("/devices/lockouts", testutil.Object{"id": uuid.New(), "employeeId": employeeID, "lockedAt": f.Server.Clock.Now()}).
		RequireStatus(http.StatusNoContent)
}

func getSummary(account *testutil.Account) gen.AlertSummary {
	return testutil.Decode[gen.AlertSummary](account.Get("/alerts/summary"), http.StatusOK)
}
