package report_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

const march = "?from=2026-03-01&to=2026-03-31"

func listRows(client *testutil.Client, query string) ([]string, *string) {
	page := testutil.Decode[gen.ReportPage](client.Get("/reports"+march+query), http.StatusOK)
	var summaries []string
	for _, row := range page.Items {
		summaries = append(summaries, fmt.Sprintf("%s %s %.2f", row.WorkDate.Format("02"), row.Name, row.WorkedHours))
	}
	return summaries, page.NextCursor
}

func getTotals(marker *testutil.Marker, query string) gen.ReportTotals {
	return testutil.Decode[gen.ReportTotals](marker.Org.Admin.Get("/reports/totals"+query), http.StatusOK)
}

func getExportCheck(marker *testutil.Marker, query string) gen.ExportCheck {
	return testutil.Decode[gen.ExportCheck](marker.Org.Admin.Get("/reports/export-check"+query), http.StatusOK)
}

func exportCSV(marker *testutil.Marker) string {
	return string(marker.Org.Admin.Get("/reports/export" + march).RequireStatus(http.StatusOK).Body)
}

func TestListReportRows_PagesByNewestDateThenName(t *testing.T) {
	marker := testutil.NewMarker(t)
	colleague := marker.Org.AddMarker(marker.Station, "7", "Jonas Berg")
	colleague.MarkAt("02 09:00", "02 10:00")
	marker.MarkAt("02 11:00", "02 13:00", "03 09:00", "03 17:30")

	firstPage, cursor := listRows(marker.Org.Admin.Client, "&limit=2")
	secondPage, lastCursor := listRows(marker.Org.Admin.Client, "&limit=2&cursor="+*cursor)

	assert.Equal(t, []string{"03 Amara Okafor 8.50", "02 Amara Okafor 2.00"}, firstPage)
	assert.Equal(t, []string{"02 Jonas Berg 1.00"}, secondPage)
	assert.Nil(t, lastCursor)
}

func TestListReportRows_GivesTheIntervalsOfAnEmployeeWhoIsStillIn(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 12:00", "02 13:00")

	row := marker.ListDays()[0]

	expected := []gen.WorkInterval{
		{In: new(testutil.ParseTime(t, "02 09:00")), Out: new(testutil.ParseTime(t, "02 12:00"))},
		{In: new(testutil.ParseTime(t, "02 13:00"))},
	}
	assert.Equal(t, expected, row.Intervals)
	assert.True(t, row.StillIn)
}

func TestListReportRows_KeepsPastHoursAtTheirSiteAfterATransfer(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:00")
	newSiteID := marker.Org.CreateSite("Harbour Shop")
	marker.UpdateEmployee(testutil.Object{"siteId": newSiteID})

	atOldSite, _ := listRows(marker.Org.Admin.Client, "&siteId="+marker.Org.SiteID.String())
	atNewSite, _ := listRows(marker.Org.Admin.Client, "&siteId="+newSiteID.String())

	assert.Len(t, atOldSite, 1)
	assert.Empty(t, atNewSite)
}

func TestListReportRows_KeepsTheHistoryOfAnInactiveEmployee(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:00")

	marker.UpdateEmployee(testutil.Object{"status": "inactive"})

	assert.Len(t, marker.ListDays(), 1)
}

func TestListReportRows_GivesAnEmployeeOnlyTheirOwn(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.AddMarker(marker.Station, "7", "Jonas Berg").MarkAt("02 09:00")
	marker.MarkAt("02 10:00", "02 11:00")

	rows, _ := listRows(marker.Org.CreateEmployeeAccount(marker.EmployeeID).Client, "")

	assert.Equal(t, []string{"02 Amara Okafor 1.00"}, rows)
}

func TestListReportRows_RefusesABadCursor(t *testing.T) {
	admin := testutil.NewMarker(t).Org.Admin
	for _, cursor := range []string{"not-a-cursor", "e30", "W10"} {
		admin.Get("/reports" + march + "&cursor=" + cursor).AssertInvalidField("cursor")
	}
}

func TestReports_NameTheFaultOfARange(t *testing.T) {
	admin := testutil.NewMarker(t).Org.Admin
	for _, path := range []string{"/reports", "/reports/totals", "/reports/export-check", "/reports/export"} {
		admin.Get(path+"?from=2026-03-01&to=2026-04-01").AssertError(http.StatusUnprocessableEntity, "range_too_long")
		admin.Get(path+"?from=2026-03-02&to=2026-03-01").AssertError(http.StatusUnprocessableEntity, "range_reversed")
		admin.Get(path + "?from=2026-02-30&to=2026-03-01").AssertInvalidField("from")
		admin.Get(path + "?from=2026-03-01").AssertInvalidField("to")
	}
}

func TestGetReportTotals_SumsRoundedDaysAndListsEveryDate(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 09:20", "04 09:00", "04 09:20")

	totals := getTotals(marker, "?from=2026-03-02&to=2026-03-05")

	var dailyHours []float64
	for _, day := range totals.Days {
		dailyHours = append(dailyHours, day.WorkedHours)
	}
	assert.Equal(t, []float64{0.33, 0, 0.33, 0}, dailyHours)
	assert.Equal(t, 0.66, totals.WorkedHours)
}

func TestGetReportTotals_DoesNotCountAnEmployeeWhoIsStillInAsMissingOut(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "03 09:00")

	assert.Equal(t, 1, getTotals(marker, march).MissingOutCount)
}

func TestGetExportCheck_CountsWhatCouldChangeTheHours(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "03 06:00", "03 21:00", "04 09:00")

	check := getExportCheck(marker, march)

	assert.Equal(t, []int{1, 1, 1}, []int{check.MissingOutCount, check.StillInCount, check.OpenReviewCount})
}

func TestGetExportCheck_ListsAStationWithUnsentMarks(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.PairStation()
	marker.Station.Post("/devices/heartbeat", testutil.Object{"queuedMarkCount": 3}).RequireStatus(http.StatusOK)

	stations := getExportCheck(marker, march).Stations

	require.Len(t, stations, 1)
	assert.Equal(t, 3, stations[0].QueuedMarkCount)
}

func TestGetExportCheck_ListsAnOfflineStationOnlyForDatesSinceItWasSeen(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.SetClock("02 09:16")

	assert.Len(t, getExportCheck(marker, march).Stations, 1)
	assert.Empty(t, getExportCheck(marker, "?from=2026-03-01&to=2026-03-01").Stations)
}

func TestExportReport_WritesLocalTimesAndTwoDecimalsForExcel(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"timeZone": "Europe/Berlin"})
	marker.UpdateEmployee(testutil.Object{"code": "0042", "name": `Rivera, Tomás "Tom"`})
	marker.MarkAt("03 08:00", "03 16:30", "04 08:00")

	expected := "\uFEFFdate,code,name,site,first_in,last_out,worked_hours,flags\r\n" +
		`2026-03-03,0042,"Rivera, Tomás ""Tom""",Main site,09:00:00,17:30:00,8.50,` + "\r\n" +
		`2026-03-04,0042,"Rivera, Tomás ""Tom""",Main site,09:00:00,,0.00,missing_out` + "\r\n"
	assert.Equal(t, expected, exportCSV(marker))
}

func TestExportReport_KeepsANameThatStartsLikeAFormulaAsText(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00")
	for _, name := range []string{"=1+1", "+Amara", "-Amara", "@Amara"} {
		marker.UpdateEmployee(testutil.Object{"name": name})

		assert.Contains(t, exportCSV(marker), ",'"+name+",")
	}
}
