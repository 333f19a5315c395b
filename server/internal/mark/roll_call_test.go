package mark_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func listRollCall(org *testutil.Org) []gen.RollCallEntry {
	return testutil.Decode[gen.RollCall](org.Admin.Get("/roll-call"), http.StatusOK).Items
}

func TestRollCall_ListsAnEmployeeAtTheSiteOfTheStation(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	depotID := org.CreateSite("North Depot")
	marker := org.AddMarker(org.PairStationAt(depotID), "1042", "Amara Okafor")

	clockIn := marker.MarkAt("02 09:00")

	expected := gen.RollCallEntry{EmployeeID: marker.EmployeeID, Code: "1042", Name: "Amara Okafor", SiteID: depotID, ClockedInAt: clockIn.At}
	assert.Equal(t, []gen.RollCallEntry{expected}, listRollCall(org))
}

func TestRollCall_OmitsAnEmployeeWhoClockedOut(t *testing.T) {
	marker := testutil.NewMarker(t)

	marker.MarkAt("02 09:00", "02 12:00")

	assert.Empty(t, listRollCall(marker.Org))
}

func TestRollCall_KeepsANightWorkerForSixteenHours(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00")

	marker.SetClock("03 14:00")
	assert.Len(t, listRollCall(marker.Org), 1)
	marker.SetClock("03 14:01")
	assert.Empty(t, listRollCall(marker.Org))
}

func TestRollCall_KeepsAnEmployeeDeactivatedWhileClockedIn(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00")

	marker.UpdateEmployee(testutil.Object{"status": "inactive"})

	assert.Len(t, listRollCall(marker.Org), 1)
}

// markWithFastClock marks at a station whose clock is a year ahead.
func markWithFastClock(marker *testutil.Marker) {
	stationTime := marker.Clock.Now().AddDate(1, 0, 0)
	marker.Mark(testutil.Object{"at": stationTime, "sentAt": stationTime})
}

func TestRollCall_ListsAFutureDatedInFromItsArrival(t *testing.T) {
	marker := testutil.NewMarker(t)

	markWithFastClock(marker)

	entries := listRollCall(marker.Org)
	require.Len(t, entries, 1)
	assert.Equal(t, testutil.StartTime, entries[0].ClockedInAt)
}

func TestRollCall_FollowsTheMarksMadeAfterAFutureDatedOne(t *testing.T) {
	marker := testutil.NewMarker(t)
	markWithFastClock(marker)

	marker.MarkAt("03 09:00", "03 17:00")

	assert.Empty(t, listRollCall(marker.Org))
}
