package shift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/shift"
	"daymark/server/internal/testutil"
)

var nightShift = testutil.Object{"name": "Night", "startTime": "22:00", "endTime": "06:00"}

func getLiveShift(marker *testutil.Marker) *gen.ShiftDay {
	return testutil.Decode[gen.Live](marker.Org.Admin.Get("/live"), http.StatusOK).Items[0].Shift
}

func listNoShowNames(t *testing.T, marker *testutil.Marker, dayAndTime string) []string {
	noShows, err := shift.ListNoShows(marker.Org.Server.DB, marker.Org.ID, testutil.ParseTime(t, dayAndTime))
	require.NoError(t, err)
	var names []string
	for _, noShow := range noShows {
		names = append(names, noShow.Employee.Name)
	}
	return names
}

func TestGetLive_HasNoShiftForUnassignedEmployee(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.CreateShift()

	assert.Nil(t, getLiveShift(marker))
}

func TestGetLive_IsOnTimeUntilTheLastGraceMinuteEnds(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.Clock.Advance(5*time.Minute + 59*time.Second)
	marker.Mark(nil)

	day := getLiveShift(marker)

	assert.NotNil(t, day.ArrivedAt)
	assert.Zero(t, day.MinutesLate)
}

func TestGetLive_CountsMinutesLateFromTheStart(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.MarkAt("02 09:06", "02 12:00", "02 13:00")

	assert.Equal(t, 6, getLiveShift(marker).MinutesLate)
}

func TestGetLive_IsNeverLateOnDayOff(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.MarkAt("07 11:00")

	day := getLiveShift(marker)

	assert.True(t, day.IsDayOff)
	assert.Zero(t, day.MinutesLate)
}

func TestGetLive_ShowsYesterdaysShiftUntilItEnds(t *testing.T) {
	marker, _ := createAssignedMarker(t, nightShift)

	marker.SetClock("03 05:59")
	assert.Equal(t, "2026-03-02", getLiveShift(marker).Date.String())
	marker.SetClock("03 06:00")
	assert.Equal(t, "2026-03-03", getLiveShift(marker).Date.String())
}

func TestListReportRows_ShowsMinutesLateAndKeepsHours(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.MarkAt("02 09:30", "02 18:00", "03 08:00", "03 17:00")

	days := marker.ListDays()

	assert.Nil(t, days[0].MinutesLate)
	assert.Equal(t, new(30), days[1].MinutesLate)
	assert.Equal(t, []float64{9, 8.5}, []float64{days[0].WorkedHours, days[1].WorkedHours})
}

func TestListReportRows_ClearsMinutesLateAfterCorrection(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	late := marker.MarkAt("02 09:30")

	marker.Correct(testutil.Object{"action": "change_time", "markId": late.ID, "at": testutil.ParseTime(t, "02 08:55")})

	assert.Nil(t, marker.ListDays()[0].MinutesLate)
}

func TestListReportRows_CountsArrivalAfterMidnight(t *testing.T) {
	marker, _ := createAssignedMarker(t, nightShift)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("03 00:10", "03 06:00")

	assert.Equal(t, new(130), marker.ListDays()[0].MinutesLate)
}

func TestListReportRows_FindsNightArrivalWhileOvernightIsOff(t *testing.T) {
	marker, _ := createAssignedMarker(t, nightShift)
	marker.MarkAt("02 22:00", "03 05:58", "03 22:20")

	assert.Equal(t, new(20), marker.ListDays()[0].MinutesLate)
}

func TestExportReport_KeepsItsColumnsWithShifts(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.MarkAt("02 09:30", "02 17:00")

	response := marker.Org.Admin.Get("/reports/export?from=2026-03-02&to=2026-03-02").RequireStatus(http.StatusOK)

	assert.Equal(t, "\uFEFFdate,code,name,site,first_in,last_out,worked_hours,flags\r\n"+
		"2026-03-02,1042,Amara Okafor,Main site,09:30:00,17:00:00,7.50,\r\n", string(response.Body))
}

func TestListNoShows_ListsFromTheEndOfGraceUntilTheShiftEnds(t *testing.T) {
	marker, _ := createAssignedMarker(t)

	for dayAndTime, expected := range map[string][]string{
		"02 09:05": nil, "02 09:06": {"Amara Okafor"}, "02 16:59": {"Amara Okafor"}, "02 17:00": nil, "07 10:00": nil,
	} {
		assert.Equal(t, expected, listNoShowNames(t, marker, dayAndTime), dayAndTime)
	}
}

func TestListNoShows_LeavesOutEmployeeWhoArrivedAndLeft(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.MarkAt("02 09:00", "02 09:30")

	assert.Empty(t, listNoShowNames(t, marker, "02 10:00"))
}

func TestListNoShows_LeavesOutInactiveEmployee(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.UpdateEmployee(testutil.Object{"status": "inactive"})

	assert.Empty(t, listNoShowNames(t, marker, "02 10:00"))
}

func TestListNoShows_ListsNightWorkerWhoClockedOutThatMorning(t *testing.T) {
	marker, _ := createAssignedMarker(t, nightShift)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("02 22:00", "03 06:00")

	assert.Equal(t, []string{"Amara Okafor"}, listNoShowNames(t, marker, "03 22:30"))
}
