package mark_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func getLive(marker *testutil.Marker, query string) gen.Live {
	return testutil.Decode[gen.Live](marker.Org.Admin.Get("/live"+query), http.StatusOK)
}

func waitForMarkEvent(t *testing.T, socket *testutil.Socket, name string) gen.MarkEvent {
	t.Helper()
	var event gen.MarkEvent
	require.NoError(t, json.Unmarshal(socket.WaitForEvent(name), &event))
	return event
}

func TestGetLive_ListsActiveEmployeesByNameWithTheirStatus(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.AddMarker(marker.Station, "3", "Sara Haddad")
	marker.Org.AddMarker(marker.Station, "4", "Mei Tanaka").UpdateEmployee(testutil.Object{"status": "inactive"})
	marker.Org.AddMarker(marker.Station, "2", "Jonas Berg").MarkAt("02 09:00", "02 10:00")
	marker.MarkAt("02 11:00")

	live := getLive(marker, "")

	var rows []string
	for _, entry := range live.Items {
		rows = append(rows, fmt.Sprintf("%s %s", entry.Name, entry.Status))
	}
	assert.Equal(t, []string{"Amara Okafor in", "Jonas Berg out", "Sara Haddad absent"}, rows)
	assert.Equal(t, gen.LiveCounts{In: 1, Out: 1, Absent: 1}, live.Counts)
}

func TestGetLive_FiltersByTheEmployeesSite(t *testing.T) {
	marker := testutil.NewMarker(t)
	siteID := marker.Org.CreateSite("Harbour Shop")
	marker.Org.AddMarker(marker.Station, "2", "Jonas Berg").UpdateEmployee(testutil.Object{"siteId": siteID})

	live := getLive(marker, "?siteId="+siteID.String())

	require.Len(t, live.Items, 1)
	assert.Equal(t, "Jonas Berg", live.Items[0].Name)
}

func TestGetLive_ShowsYesterdaysMarkAsAbsent(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00")
	marker.SetClock("03 01:00")

	entry := getLive(marker, "").Items[0]

	assert.Equal(t, gen.LiveStatusAbsent, entry.Status)
	assert.Nil(t, entry.LastMarkAt)
}

func TestGetLive_IgnoresAMarkThatAWrongClockPutOnAFutureDate(t *testing.T) {
	marker := testutil.NewMarker(t)
	stationTime := marker.Clock.Now().AddDate(1, 0, 0)
	marker.Mark(testutil.Object{"at": stationTime, "sentAt": stationTime})
	today := marker.MarkAt("02 10:00")

	entry := getLive(marker, "").Items[0]

	assert.Equal(t, gen.LiveStatusIn, entry.Status)
	assert.Equal(t, &today.At, entry.LastMarkAt)
}

func TestGetOwnStatus_FallsBackToAnOldMarkAfterAVoid(t *testing.T) {
	marker := testutil.NewMarker(t)
	old := marker.MarkAt("02 09:00")
	marker.VoidMark(marker.MarkAt("20 09:00").ID)

	status := testutil.Decode[gen.OwnStatus](marker.Org.CreateEmployeeAccount(marker.EmployeeID).Get("/me/status"), http.StatusOK)

	assert.Equal(t, gen.LiveStatusAbsent, status.Status)
	assert.Equal(t, old.ID, status.LastMark.ID)
}

func TestCreateMark_PublishesTheNewStatus(t *testing.T) {
	marker := testutil.NewMarker(t)
	sockets := []*testutil.Socket{
		marker.Org.Admin.OpenSocket(), marker.Station.OpenSocket(), marker.Org.CreateEmployeeAccount(marker.EmployeeID).OpenSocket(),
	}

	created := marker.Mark(nil)

	for _, socket := range sockets {
		event := waitForMarkEvent(t, socket, "mark:created")
		assert.Equal(t, gen.LiveStatusIn, event.Status)
		assert.Equal(t, created.ID, event.LastMark.ID)
	}
}

func TestCreateMark_PublishesNothingToAColleague(t *testing.T) {
	marker := testutil.NewMarker(t)
	colleague := marker.Org.AddMarker(marker.Station, "2", "Jonas Berg")
	socket := marker.Org.CreateEmployeeAccount(colleague.EmployeeID).OpenSocket()

	marker.Mark(nil)

	assert.Empty(t, socket.ListPendingEvents())
}

func TestVoidMark_PublishesTheStatusWithoutTheMark(t *testing.T) {
	marker := testutil.NewMarker(t)
	out := marker.MarkAt("02 09:00", "02 12:00")
	socket := marker.Org.Admin.OpenSocket()

	marker.VoidMark(out.ID)

	event := waitForMarkEvent(t, socket, "mark:voided")
	assert.Equal(t, out.ID, event.ID)
	assert.Equal(t, gen.LiveStatusIn, event.Status)
}
