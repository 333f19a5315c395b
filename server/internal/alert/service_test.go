package alert_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func createTwoAlerts(t *testing.T) fixture {
	f := newFixture(t, "enrollment_waiting")
	f.enroll("2001", "Ravi Menon")
	f.scanAfter(time.Minute)
	f.enroll("2002", "Lena Berg")
	f.scanAfter(time.Minute)
	return f
}

func (f fixture) markRead(alert gen.Alert) {
	f.Admin.Post("/alerts/"+alert.ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)
}

func TestList_PagesNewestFirst(t *testing.T) {
	f := createTwoAlerts(t)

	first := testutil.Decode[gen.AlertList](f.Admin.Get("/alerts?limit=1"), http.StatusOK)
	second := testutil.Decode[gen.AlertList](f.Admin.Get("/alerts?limit=1&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, "Lena Berg", first.Items[0].Subjects[0].Name)
	assert.Equal(t, "Ravi Menon", second.Items[0].Subjects[0].Name)
}

func TestMarkRead_LeavesNewerAlertUnread(t *testing.T) {
	f := createTwoAlerts(t)

	f.markRead(f.listAlerts()[1])

	alerts := f.listAlerts()
	assert.Equal(t, []bool{true, false}, []bool{alerts[0].IsUnread, alerts[1].IsUnread})
	assert.Equal(t, 1, getSummary(f.Admin).UnreadCount)
}

func TestMarkRead_NeverMovesBack(t *testing.T) {
	f := createTwoAlerts(t)

	for _, alert := range f.listAlerts() {
		f.markRead(alert)
	}

	assert.Zero(t, getSummary(f.Admin).UnreadCount)
}

func TestMarkRead_AppliesToOneAdministrator(t *testing.T) {
	f := createTwoAlerts(t)

	f.markRead(f.listAlerts()[0])

	assert.Equal(t, 2, getSummary(f.CreateAdmin()).UnreadCount)
}

func TestReplaceSettings_StoresEveryField(t *testing.T) {
	f := newFixture(t, "digest")

	f.replaceSettings(testutil.Object{"appKinds": []string{"no_show", "no_show"}, "digestHour": 0, "language": "es"})

	expected := gen.AlertSettings{AppKinds: []gen.AlertKind{"no_show"}, EmailKinds: []gen.AlertKind{}, DigestHour: 0, Language: "es"}
	assert.Equal(t, expected, testutil.Decode[gen.AlertSettings](f.Admin.Get("/alert-settings"), http.StatusOK))
}

func TestReplaceSettings_RejectsUnknownKind(t *testing.T) {
	newFixture(t).sendSettings(testutil.Object{"appKinds": []string{"weather"}}).
		AssertError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestDeleteExpired_DoesNotRaiseOldCausesAgain(t *testing.T) {
	f := newFixture(t, "station_offline", "station_clock", "enrollment_waiting")
	f.sendHeartbeat(f.PairStation(), time.Hour)
	f.enroll("2001", "Ravi Menon")
	f.scanAfter(offlineDuration)
	require.Len(t, f.listAlerts(), 3)
	f.Server.Clock.Advance(31 * 24 * time.Hour)

	require.NoError(t, f.Server.Services.Alerts.DeleteExpired(t.Context()))
	f.scanAfter(time.Minute)

	assert.Empty(t, f.listAlerts())
}
