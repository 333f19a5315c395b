package shift_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// createAssignedMarker returns an employee who is on a new shift from Monday 2 March.
func createAssignedMarker(t *testing.T, overrides ...testutil.Object) (*testutil.Marker, gen.Shift) {
	marker := testutil.NewMarker(t)
	created := marker.Org.CreateShift(overrides...)
	marker.Org.AssignShift(created.ID, "2026-03-02", marker.EmployeeID)
	return marker, created
}

func listShifts(org *testutil.Org) []gen.Shift {
	return testutil.Decode[gen.ShiftList](org.Admin.Get("/shifts"), http.StatusOK).Items
}

func listOwnDays(marker *testutil.Marker, from, to string) []gen.ShiftDay {
	account := marker.Org.CreateEmployeeAccount(marker.EmployeeID)
	return testutil.Decode[gen.ShiftDayList](account.Get("/me/shift-days?from="+from+"&to="+to), http.StatusOK).Items
}

// describeOwnDays returns the employee's shifts from 1 to 4 March as "day start name".
func describeOwnDays(marker *testutil.Marker) []string {
	var descriptions []string
	for _, day := range listOwnDays(marker, "2026-03-01", "2026-03-04") {
		descriptions = append(descriptions, day.StartsAt.Format("02 15:04 ")+day.Name)
	}
	return descriptions
}

func TestListShifts_OrdersByStartAndCountsActiveEmployees(t *testing.T) {
	marker, day := createAssignedMarker(t)
	early := marker.Org.CreateShift(testutil.Object{"name": "Early", "startTime": "06:30", "weekdays": []int{7, 6, 6}})
	former := marker.Org.CreateEmployee()
	marker.Org.AssignShift(day.ID, "2026-03-02", former.ID)
	marker.Org.UpdateEmployee(former.ID, testutil.Object{"status": "inactive"})

	assert.Equal(t, []gen.Shift{
		{ID: early.ID, Name: "Early", StartTime: "06:30", EndTime: "17:00", Weekdays: []int{6, 7}, GraceMinutes: 5},
		{ID: day.ID, Name: "Day", StartTime: "09:00", EndTime: "17:00", Weekdays: []int{1, 2, 3, 4, 5}, GraceMinutes: 5, EmployeeCount: 1},
	}, listShifts(marker.Org))
}

func TestCreateShift_RefusesInvalidField(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	for field, value := range map[string]any{"name": " ", "startTime": "24:00", "endTime": "09:00", "weekdays": []int{}, "graceMinutes": -1} {
		org.Admin.Post("/shifts", testutil.BuildShiftRequest(testutil.Object{field: value})).AssertInvalidField(field)
	}
}

func TestCreateShift_RefusesNameInUseInAnyCase(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateShift()

	org.Admin.Post("/shifts", testutil.BuildShiftRequest(testutil.Object{"name": "DAY"})).AssertError(http.StatusConflict, "shift_name_taken")
}

func TestUpdateShift_KeepsTheTimesOfPastDays(t *testing.T) {
	marker, day := createAssignedMarker(t)
	marker.SetClock("03 12:00")

	for _, startTime := range []string{"07:00", "08:00"} {
		marker.Org.Admin.SendJSON(http.MethodPut, "/shifts/"+day.ID.String(), testutil.BuildShiftRequest(testutil.Object{"startTime": startTime})).
			RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"02 09:00 Day", "03 08:00 Day", "04 08:00 Day"}, describeOwnDays(marker))
}

func TestRemoveShift_KeepsPastDays(t *testing.T) {
	marker, day := createAssignedMarker(t)
	marker.SetClock("03 12:00")

	marker.Org.Admin.Delete("/shifts/" + day.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listShifts(marker.Org))
	assert.Equal(t, []string{"02 09:00 Day"}, describeOwnDays(marker))
}

func TestAssignShift_KeepsTheShiftOfEarlierDays(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	late := marker.Org.CreateShift(testutil.Object{"name": "Late", "startTime": "12:00"})

	marker.Org.AssignShift(late.ID, "2026-03-04", marker.EmployeeID)

	assert.Equal(t, []string{"02 09:00 Day", "03 09:00 Day", "04 12:00 Late"}, describeOwnDays(marker))
}

func TestAssignShift_WithoutShiftEndsCurrentAndLaterAssignments(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	marker.Org.AssignShift(marker.Org.CreateShift(testutil.Object{"name": "Late"}).ID, "2026-03-04", marker.EmployeeID)

	marker.Org.Admin.Post("/shift-assignments", testutil.Object{"employeeIds": []uuid.UUID{marker.EmployeeID}, "from": "2026-03-03"}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"02 09:00 Day"}, describeOwnDays(marker))
}

func TestAssignShift_AssignsNobodyWhenOneEmployeeIsUnknown(t *testing.T) {
	marker := testutil.NewMarker(t)
	request := testutil.Object{"shiftId": marker.Org.CreateShift().ID, "employeeIds": []uuid.UUID{marker.EmployeeID, uuid.New()}, "from": "2026-03-02"}

	marker.Org.Admin.Post("/shift-assignments", request).AssertError(http.StatusNotFound, "not_found")

	assert.Empty(t, describeOwnDays(marker))
}

func TestListShiftAssignments_LeavesOutEndedOnes(t *testing.T) {
	marker, _ := createAssignedMarker(t)
	late := marker.Org.CreateShift(testutil.Object{"name": "Late"})
	marker.Org.AssignShift(late.ID, "2026-03-04", marker.EmployeeID, marker.EmployeeID)
	marker.SetClock("04 08:00")

	items := testutil.Decode[gen.ShiftAssignmentList](marker.Org.Admin.Get("/shift-assignments"), http.StatusOK).Items

	assert.Len(t, items, 1)
	assert.Equal(t, late.ID, items[0].ShiftID)
}

func TestListOwnShiftDays_FollowsDaylightSavingTime(t *testing.T) {
	marker, _ := createAssignedMarker(t, testutil.Object{"startTime": "22:00", "endTime": "06:00", "weekdays": []int{6}})
	marker.Org.UpdateSettings(testutil.Object{"timeZone": "Europe/Madrid"})

	day := listOwnDays(marker, "2026-03-28", "2026-03-28")[0]

	assert.Equal(t, testutil.ParseTime(t, "28 21:00"), day.StartsAt)
	assert.Equal(t, testutil.ParseTime(t, "29 04:00"), day.EndsAt)
}
