package payperiod_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

func TestLockPeriod_CoversAnEmployeeCreatedWhileItIsSaved(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.SetClock("03 07:00")
	org := marker.Org
	// The request stops at this table, after it has locked the employees.
	blocker := org.Server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("LOCK TABLE locked_overtime").Error)
	var requests sync.WaitGroup
	var lockResponse, correctionResponse *testutil.Response

	requests.Go(func() { lockResponse = sendLock(marker, "2026-03-02", "2026-03-02") })
	org.Server.WaitForBlockedQueries(1)
	requests.Go(func() {
		correctionResponse = org.Admin.Post("/corrections", testutil.Object{
			"action": "add", "employeeId": org.CreateEmployee().ID, "type": "in", "at": testutil.ParseTime(t, "02 09:00"), "reason": "Forgot",
		})
	})
	org.Server.WaitForBlockedQueries(2)
	require.NoError(t, blocker.Commit().Error)
	requests.Wait()

	lockResponse.RequireStatus(http.StatusCreated)
	correctionResponse.AssertError(http.StatusConflict, "period_locked")
}
