package mark_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/employee"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func summarizeDays(marker *testutil.Marker) []string {
	var summaries []string
	for _, day := range marker.ListDays() {
		summaries = append(summaries, fmt.Sprintf("%s %.2f %v", day.WorkDate.Format("02"), day.WorkedHours, day.Flags))
	}
	return summaries
}

func TestUpdateOrg_SwitchingOvernightOnPairsRecentNightShifts(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00", "03 06:00", "03 22:00", "04 06:00")

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, []string{"03 8.00 []", "02 8.00 []"}, summarizeDays(marker))
}

func TestUpdateOrg_SwitchingOvernightOnKeepsAnOpenInPastMidnight(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00")
	marker.SetClock("03 01:00")

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.True(t, marker.ListDays()[0].StillIn)
}

func TestUpdateOrg_SwitchingOvernightOffClearsAmbiguousPairs(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("02 09:00", "02 21:00", "03 09:00")
	require.Equal(t, []string{"03 0.00 [missing_out]", "02 12.00 [ambiguous_pairs]"}, summarizeDays(marker))

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": false})

	assert.Equal(t, []string{"03 0.00 [missing_out]", "02 12.00 []"}, summarizeDays(marker))
}

func TestUpdateOrg_ChangingTheTimeZoneMovesRecentMarksToTheirNewDate(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00", "03 06:00")

	marker.Org.UpdateSettings(testutil.Object{"timeZone": "Australia/Brisbane"})

	assert.Equal(t, []string{"03 8.00 []"}, summarizeDays(marker))
}

func TestUpdateOrg_LeavesMarksOlderThan31DaysUnchanged(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00", "03 06:00")
	marker.Clock.Advance(33 * 24 * time.Hour)

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, []string{"03 0.00 [missing_out]", "02 0.00 [missing_out]"}, summarizeDays(marker))
}

func TestUpdateOrg_ResolvesAMarkThatCommitsDuringTheChange(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 08:00", "02 12:00")
	marker.SetClock("03 07:00")
	db, orgID := marker.Org.Server.DB, marker.Org.ID
	var update sync.WaitGroup

	err := db.Transaction(func(tx *gorm.DB) error {
		locked, err := employee.Lock(tx, orgID, marker.EmployeeID)
		require.NoError(t, err)
		update.Go(func() {
			assert.Equal(t, http.StatusOK, marker.Org.Admin.Patch("/org", testutil.Object{"timeZone": "America/New_York"}).Status)
		})
		marker.Org.Server.WaitForBlockedQueries(1)
		at := testutil.ParseTime(t, "03 02:00")
		editor, err := mark.OpenEditor(tx, orgID, locked.ID, at)
		require.NoError(t, err)
		editor.Insert(&model.Mark{
			ID: uuid.New(), OrgID: orgID, EmployeeID: locked.ID, SiteID: locked.SiteID, ReportedType: model.MarkIn, At: at, Source: model.SourceAdmin,
		})
		_, err = editor.Save(marker.Clock.Now())
		return err
	})
	update.Wait()

	require.NoError(t, err)
	assert.Equal(t, []string{"02 4.00 [missing_out]"}, summarizeDays(marker))
}

func TestUpdateOrg_AppliesToAnEmployeeCreatedDuringTheChange(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	// The request stops at this table, after it has locked the employees.
	blocker := org.Server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("LOCK TABLE mark_requests").Error)
	var requests sync.WaitGroup
	var created *testutil.Marker

	requests.Go(func() { org.UpdateSettings(testutil.Object{"timeZone": "America/New_York"}) })
	org.Server.WaitForBlockedQueries(1)
	requests.Go(func() {
		created = org.AddMarker(station, "1042", "Amara Okafor")
		created.AddMark("in", testutil.ParseTime(t, "02 02:00"))
	})
	org.Server.WaitForBlockedQueries(2)
	require.NoError(t, blocker.Commit().Error)
	requests.Wait()

	assert.Equal(t, []string{"01 0.00 [missing_out]"}, summarizeDays(created))
}

func TestUpdateOrg_SwitchingOvernightOffEndsAnOpenInAtMidnight(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("02 22:00")
	marker.SetClock("03 01:00")

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": false})

	assert.False(t, marker.ListDays()[0].StillIn)
}

func TestUpdateOrg_SwitchingOvernightOnFlagsAmbiguousPairsWhereNoMarkChanges(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 21:00", "03 09:00")

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, []string{"03 0.00 [missing_out]", "02 12.00 [ambiguous_pairs]"}, summarizeDays(marker))
}

func TestUpdateOrg_ResolvesInterleavedMarksByEmployee(t *testing.T) {
	nightWorker := testutil.NewMarker(t)
	dayWorker := nightWorker.Org.AddMarker(nightWorker.Station, "1043", "Ben Carter")
	dayWorker.MarkAt("02 14:00")
	nightWorker.MarkAt("02 22:00")
	dayWorker.MarkAt("02 23:00")
	nightWorker.MarkAt("03 06:00")

	nightWorker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, []string{"02 8.00 []"}, summarizeDays(nightWorker))
	assert.Equal(t, []string{"02 9.00 []"}, summarizeDays(dayWorker))
}
