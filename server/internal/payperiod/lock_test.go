package payperiod_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/employee"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func sendLock(marker *testutil.Marker, from, to string) *testutil.Response {
	return marker.Org.Admin.Post("/period-locks", testutil.Object{"from": from, "to": to})
}

func sendUnlock(marker *testutil.Marker, lock gen.PeriodLock, reason string) *testutil.Response {
	return marker.Org.Admin.Post("/period-locks/"+lock.ID.String()+"/unlock", testutil.Object{"reason": reason})
}

func markOffline(t *testing.T, marker *testutil.Marker, dayAndTime string) gen.Mark {
	return marker.Mark(testutil.Object{"offline": true, "at": testutil.ParseTime(t, dayAndTime)})
}

func decideReview(marker *testutil.Marker, decision string, decided gen.Mark) gen.ReviewDecisionResult {
	items := []testutil.Object{{"kind": "flagged_mark", "markId": decided.ID}}
	response := marker.Org.Admin.Post("/review/decisions", testutil.Object{"decision": decision, "items": items, "reason": "Checked"})
	return testutil.Decode[gen.ReviewDecisionResult](response, http.StatusOK)
}

// createLockedMarker returns an employee with 10 hours on 2 March, which is locked. It is the 3rd at 07:00.
func createLockedMarker(t *testing.T) (*testutil.Marker, gen.PeriodLock) {
	marker := testutil.NewMarker(t)
	markTenHourDays(marker, 2)
	marker.SetClock("03 07:00")
	return marker, marker.Org.LockPeriod("2026-03-02", "2026-03-02")
}

func TestLockPeriod_RefusesRangeThatIncludesToday(t *testing.T) {
	sendLock(testutil.NewMarker(t), "2026-03-01", "2026-03-02").AssertError(http.StatusConflict, "period_not_ended")
}

func TestLockPeriod_RefusesWhileOvernightShiftIsOpen(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("02 22:00")
	marker.SetClock("03 05:00")

	sendLock(marker, "2026-03-01", "2026-03-02").AssertError(http.StatusConflict, "period_not_ended")
}

func TestLockPeriod_RefusesOverlap(t *testing.T) {
	marker, _ := createLockedMarker(t)

	sendLock(marker, "2026-02-24", "2026-03-02").AssertError(http.StatusConflict, "period_already_locked")
}

func TestGetPayPeriodTotals_IsLockedOnlyWhenEveryDateIs(t *testing.T) {
	marker, lock := createLockedMarker(t)

	partlyLocked := getTotals(marker, 1, 2)

	assert.True(t, getTotals(marker, 2, 2).Locked)
	assert.False(t, partlyLocked.Locked)
	assert.Equal(t, []gen.PeriodLock{lock}, partlyLocked.Locks)
}

func TestLockPeriod_RefusesEveryCorrection(t *testing.T) {
	marker, _ := createLockedMarker(t)
	lockedMarkID := marker.ListMarks()[1].ID
	unlockedMarkID := marker.Mark(nil).ID

	for _, request := range []testutil.Object{
		{"action": "add", "employeeId": marker.EmployeeID, "type": "in", "at": testutil.ParseTime(t, "02 19:00")},
		{"action": "void", "markId": lockedMarkID},
		{"action": "change_time", "markId": lockedMarkID, "at": testutil.ParseTime(t, "03 06:00")},
		{"action": "change_time", "markId": unlockedMarkID, "at": testutil.ParseTime(t, "02 19:00")},
	} {
		request["reason"] = testutil.CorrectionReason
		marker.Org.Admin.Post("/corrections/preview", request).AssertError(http.StatusConflict, "period_locked")
		marker.Org.Admin.Post("/corrections", request).AssertError(http.StatusConflict, "period_locked")
	}
}

func TestLockPeriod_LeavesOtherDatesOpen(t *testing.T) {
	marker, _ := createLockedMarker(t)

	marker.AddMark("in", testutil.ParseTime(t, "01 09:00"))
	marker.AddMark("out", testutil.ParseTime(t, "01 10:00"))
	markTenHourDays(marker, 3)

	assert.Equal(t, 21.0, getTotals(marker, 1, 3).TotalHours)
}

func TestLockPeriod_HoldsLateMarkForReview(t *testing.T) {
	marker, _ := createLockedMarker(t)

	late := markOffline(t, marker, "02 12:00")

	assert.Equal(t, []gen.MarkFlag{gen.MarkFlagPendingReview}, late.Flags)
	assert.Equal(t, new(gen.ReviewCausePeriodLocked), late.ReviewCause)
	assert.Equal(t, 10.0, getTotals(marker, 2, 2).TotalHours)
}

func TestLockPeriod_SkipsAcceptanceOfHeldMark(t *testing.T) {
	marker, _ := createLockedMarker(t)

	outcome := decideReview(marker, "accept", markOffline(t, marker, "02 12:00"))

	require.Len(t, outcome.Skipped, 1)
	assert.Equal(t, "period_locked", outcome.Skipped[0].Code)
}

func TestLockPeriod_AllowsVoidingHeldMark(t *testing.T) {
	marker, _ := createLockedMarker(t)

	assert.Equal(t, 1, decideReview(marker, "void", markOffline(t, marker, "02 12:00")).DecidedCount)
}

func TestLockPeriod_HoldsMarkOfEarlierDayThatWouldRetypeLockedMarks(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	markTenHourDays(marker, 3)
	marker.SetClock("04 07:00")
	marker.Org.LockPeriod("2026-03-03", "2026-03-03")

	neighbour := markOffline(t, marker, "02 23:00")

	assert.Equal(t, new(gen.ReviewCausePeriodLocked), neighbour.ReviewCause)
	assert.Equal(t, gen.MarkTypeIn, marker.ListMarks()[1].Type)
	assert.Equal(t, 10.0, getTotals(marker, 3, 3).TotalHours)
}

func TestLockPeriod_KeepsHoursOfLockedAndNextDayWhenZoneChanges(t *testing.T) {
	marker, _ := createLockedMarker(t)
	marker.MarkAt("03 08:00", "03 12:00")

	// In Tokyo, the locked OUT is on the 3rd.
	marker.Org.UpdateSettings(testutil.Object{"timeZone": "Asia/Tokyo"})

	assert.Equal(t, 10.0, getTotals(marker, 2, 2).TotalHours)
	assert.Equal(t, 4.0, getTotals(marker, 3, 3).TotalHours)
}

func TestLockPeriod_KeepsHoursWhenOvernightIsSwitchedOn(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00", "03 06:00", "03 22:00", "04 06:00")
	marker.Org.LockPeriod("2026-03-02", "2026-03-02")

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Zero(t, getTotals(marker, 2, 2).TotalHours)
	assert.Equal(t, 8.0, getTotals(marker, 3, 4).TotalHours)
}

func TestLockPeriod_KeepsOvertimeWhenSettingsChange(t *testing.T) {
	marker := createOvertimeMarker(t)
	marker.Org.LockPeriod("2026-03-02", "2026-03-08")

	marker.Org.UpdateSettings(testutil.Object{"overtimeThresholdHours": 5, "weekStartDay": 4})

	assert.Equal(t, [2]float64{35, 15}, getSplit(marker, 2, 8))
}

func TestLockPeriod_KeepsOvertimeWhenEarlierDayOfTheWeekChanges(t *testing.T) {
	marker := createOvertimeMarker(t)
	marker.Org.LockPeriod("2026-03-05", "2026-03-08")

	marker.VoidMark(marker.ListMarks()[1].ID)

	assert.Equal(t, [2]float64{5, 15}, getSplit(marker, 5, 8))
}

func TestLockPeriod_HoldsMarkThatWaitedBehindIt(t *testing.T) {
	marker := testutil.NewMarker(t)
	markTenHourDays(marker, 2)
	marker.SetClock("03 07:00")
	db := marker.Org.Server.DB
	// This transaction stands for a mark in progress.
	tx := db.Begin()
	defer tx.Rollback()
	_, err := employee.Lock(tx, marker.Org.ID, marker.EmployeeID)
	require.NoError(t, err)

	lockResponse, markResponse := make(chan *testutil.Response, 1), make(chan *testutil.Response, 1)
	go func() { lockResponse <- sendLock(marker, "2026-03-02", "2026-03-02") }()
	marker.Org.Server.WaitForBlockedQueries(1)
	form := marker.BuildForm(testutil.Object{"offline": true, "at": testutil.ParseTime(t, "02 12:00")})
	go func() { markResponse <- marker.Station.PostForm("/marks", form) }()
	marker.Org.Server.WaitForBlockedQueries(2)
	require.NoError(t, tx.Commit().Error)

	(<-lockResponse).RequireStatus(http.StatusCreated)
	assert.Equal(t, new(gen.ReviewCausePeriodLocked), testutil.Decode[gen.Mark](<-markResponse, http.StatusCreated).ReviewCause)
}

func TestUnlockPeriod_RecordsReasonAndAuthor(t *testing.T) {
	marker, lock := createLockedMarker(t)

	sendUnlock(marker, lock, "Late timesheet").RequireStatus(http.StatusOK)

	listed := testutil.Decode[gen.PeriodLockList](marker.Org.Admin.Get("/period-locks"), http.StatusOK).Items[0]
	assert.Equal(t, new("Late timesheet"), listed.UnlockReason)
	assert.Equal(t, &marker.Org.Admin.User.Email, listed.UnlockedByEmail)
}

func TestUnlockPeriod_RequiresReason(t *testing.T) {
	marker, lock := createLockedMarker(t)

	sendUnlock(marker, lock, " ").AssertInvalidField("reason")
}

func TestUnlockPeriod_RefusesSecondUnlock(t *testing.T) {
	marker, lock := createLockedMarker(t)
	sendUnlock(marker, lock, "Late timesheet").RequireStatus(http.StatusOK)

	sendUnlock(marker, lock, "Again").AssertError(http.StatusConflict, "period_already_unlocked")
}

func TestUnlockPeriod_LetsHeldMarkBeAccepted(t *testing.T) {
	marker, lock := createLockedMarker(t)
	late := markOffline(t, marker, "02 12:00")
	sendUnlock(marker, lock, "Late timesheet").RequireStatus(http.StatusOK)

	decideReview(marker, "accept", late)

	assert.Equal(t, 4.0, getTotals(marker, 2, 2).TotalHours)
}
