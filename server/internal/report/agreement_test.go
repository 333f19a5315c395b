package report_test

import (
	"encoding/csv"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func getHoursByDate(response *testutil.Response) map[string]string {
	hoursByDate := map[string]string{}
	for _, row := range testutil.Decode[gen.ReportPage](response, http.StatusOK).Items {
		hoursByDate[row.WorkDate.String()] = fmt.Sprintf("%.2f", row.WorkedHours)
	}
	return hoursByDate
}

func parseHoursByDate(t *testing.T, csvText string) map[string]string {
	records, err := csv.NewReader(strings.NewReader(csvText)).ReadAll()
	require.NoError(t, err)
	hoursIndex := slices.Index(records[0], "worked_hours")
	hoursByDate := map[string]string{}
	for _, record := range records[1:] {
		hoursByDate[record[0]] = record[hoursIndex]
	}
	return hoursByDate
}

func TestWorkedHours_AgreeInReportCSVEmployeeHistoryAndAPI(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 12:20", "02 13:00", "02 17:20")
	marker.MarkAt("03 09:00", "03 12:10", "03 13:00")
	marker.MarkAt("04 09:00")
	marker.VoidMark(marker.MarkAt("04 10:00").ID)
	marker.MarkAt("04 17:30")
	employee := marker.Org.CreateEmployeeAccount(marker.EmployeeID)
	expected := map[string]string{"2026-03-02": "7.67", "2026-03-03": "3.17", "2026-03-04": "8.50"}

	assert.Equal(t, expected, getHoursByDate(marker.Org.Admin.Get("/reports"+march)), "report")
	assert.Equal(t, expected, parseHoursByDate(t, exportCSV(marker)), "CSV")
	assert.Equal(t, expected, getHoursByDate(employee.Get("/reports"+march)), "employee's history")
	assert.Equal(t, expected, getHoursByDate(marker.Org.CreateAPIKey().Get("/api/v1/timesheets"+march)), "API")
}
