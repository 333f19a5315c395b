package payperiod_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// markTenHourDays marks 08:00 to 18:00 on each day of March. The 2nd is a Monday.
func markTenHourDays(marker *testutil.Marker, days ...int) {
	for _, day := range days {
		marker.MarkAt(fmt.Sprintf("%02d 08:00", day), fmt.Sprintf("%02d 18:00", day))
	}
}

// createOvertimeMarker returns an employee who worked 50 hours from 2 to 6 March, with overtime past 35.
func createOvertimeMarker(t *testing.T) *testutil.Marker {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overtimeThresholdHours": 35})
	markTenHourDays(marker, 2, 3, 4, 5, 6)
	marker.SetClock("09 07:00")
	return marker
}

func buildQuery(fromDay, toDay int) string {
	return fmt.Sprintf("?from=2026-03-%02d&to=2026-03-%02d", fromDay, toDay)
}

func getPage(marker *testutil.Marker, query string) gen.PayPeriodPage {
	return testutil.Decode[gen.PayPeriodPage](marker.Org.Admin.Get("/pay-periods"+query), http.StatusOK)
}

func getTotals(marker *testutil.Marker, fromDay, toDay int) gen.PayPeriodTotals {
	return testutil.Decode[gen.PayPeriodTotals](marker.Org.Admin.Get("/pay-periods/totals"+buildQuery(fromDay, toDay)), http.StatusOK)
}

// getSplit returns the regular and the overtime hours of a range.
func getSplit(marker *testutil.Marker, fromDay, toDay int) [2]float64 {
	totals := getTotals(marker, fromDay, toDay)
	return [2]float64{totals.RegularHours, totals.OvertimeHours}
}

func TestListPayPeriodRows_HasNoOvertimeByDefault(t *testing.T) {
	marker := testutil.NewMarker(t)
	markTenHourDays(marker, 2, 3, 4, 5, 6)

	assert.Equal(t, []gen.PayPeriodRow{
		{EmployeeID: marker.EmployeeID, Code: "1042", Name: "Amara Okafor", DayCount: 5, RegularHours: 50, TotalHours: 50},
	}, getPage(marker, buildQuery(2, 8)).Items)
}

func TestListPayPeriodRows_CountsMissingOutAsIncompleteButNotStillIn(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "03 09:00")

	row := getPage(marker, buildQuery(2, 8)).Items[0]

	assert.Equal(t, 1, row.IncompleteDayCount)
	assert.Zero(t, row.DayCount)
}

func TestListPayPeriodRows_PagesByName(t *testing.T) {
	marker := testutil.NewMarker(t)
	markTenHourDays(marker.Org.AddMarker(marker.Station, "2", "Jonas Berg"), 2)
	markTenHourDays(marker, 3)

	first := getPage(marker, buildQuery(2, 8)+"&limit=1")
	require.NotNil(t, first.NextCursor)
	second := getPage(marker, buildQuery(2, 8)+"&limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Amara Okafor", "Jonas Berg"}, []string{first.Items[0].Name, second.Items[0].Name})
}

func TestListPayPeriodRows_FillsAPageOnlyWithEmployeesWhoWorked(t *testing.T) {
	marker := testutil.NewMarker(t)
	markTenHourDays(marker, 2)
	markTenHourDays(marker.Org.AddMarker(marker.Station, "2", "Jonas Berg"), 3)

	page := getPage(marker, buildQuery(3, 8)+"&limit=1")

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Jonas Berg", page.Items[0].Name)
	assert.Nil(t, page.NextCursor)
}

func TestListPayPeriodRows_CountsOtherSitesTowardTheThreshold(t *testing.T) {
	marker := createOvertimeMarker(t)
	siteID := marker.Org.CreateSite("Harbour Shop")
	marker.Station = marker.Org.PairStationAt(siteID)
	markTenHourDays(marker, 7)

	row := getPage(marker, buildQuery(2, 8)+"&siteId="+siteID.String()).Items[0]

	assert.Equal(t, [2]float64{0, 10}, [2]float64{row.RegularHours, row.OvertimeHours})
}

func TestListPayPeriodRows_RefusesRangeOver31Days(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	org.Admin.Get("/pay-periods?from=2026-03-01&to=2026-04-01").AssertError(http.StatusUnprocessableEntity, "range_too_long")
}

func TestGetPayPeriodTotals_AppliesTheThresholdToEachWeek(t *testing.T) {
	marker := createOvertimeMarker(t)
	markTenHourDays(marker, 9, 10)

	assert.Equal(t, [2]float64{55, 15}, getSplit(marker, 2, 15))
}

func TestGetPayPeriodTotals_AppliesTheThresholdToEachEmployee(t *testing.T) {
	marker := createOvertimeMarker(t)
	markTenHourDays(marker.Org.AddMarker(marker.Station, "2", "Jonas Berg"), 7)

	assert.Equal(t, [2]float64{45, 15}, getSplit(marker, 2, 8))
}

func TestGetPayPeriodTotals_GivesOvertimeOfStraddlingWeekToTheDaysPastTheThreshold(t *testing.T) {
	marker := createOvertimeMarker(t)

	assert.Equal(t, [2]float64{30, 0}, getSplit(marker, 1, 4))
	assert.Equal(t, [2]float64{5, 15}, getSplit(marker, 5, 12))
}

func TestGetPayPeriodTotals_FollowsTheFirstDayOfTheWeek(t *testing.T) {
	marker := createOvertimeMarker(t)

	marker.Org.UpdateSettings(testutil.Object{"weekStartDay": 5, "overtimeThresholdHours": 37.5})

	assert.Equal(t, [2]float64{47.5, 2.5}, getSplit(marker, 2, 8))
}

func TestExportPayPeriod_WritesRowsWithFormulasEscaped(t *testing.T) {
	marker := createOvertimeMarker(t)
	marker.UpdateEmployee(testutil.Object{"name": "=Amara, O"})

	response := marker.Org.Admin.Get("/pay-periods/export" + buildQuery(2, 8)).RequireStatus(http.StatusOK)

	assert.Equal(t, "\uFEFFfrom,to,code,name,days,regular_hours,overtime_hours,total_hours,incomplete_days\r\n"+
		"2026-03-02,2026-03-08,1042,\"'=Amara, O\",5,35.00,15.00,50.00,0\r\n", string(response.Body))
}

func TestListIntegrationPayPeriodRows_ReturnsRowsAndLockState(t *testing.T) {
	marker := createOvertimeMarker(t)
	marker.Org.LockPeriod("2026-03-02", "2026-03-08")

	page := testutil.Decode[gen.PayPeriodPage](marker.Org.CreateAPIKey().Get("/api/v1/pay-periods"+buildQuery(2, 8)), http.StatusOK)

	assert.True(t, page.Locked)
	assert.Equal(t, 15.0, page.Items[0].OvertimeHours)
}
