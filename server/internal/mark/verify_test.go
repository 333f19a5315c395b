package mark_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func assertPending(t *testing.T, created gen.Mark, expected gen.ReviewCause) {
	t.Helper()
	assert.True(t, created.Voided)
	assert.Contains(t, created.Flags, gen.MarkFlagPendingReview)
	assert.Equal(t, &expected, created.ReviewCause)
}

// createOwnPhone switches employee mode on and returns the employee's account.
func createOwnPhone(marker *testutil.Marker) *testutil.Account {
	marker.Org.UpdateSettings(testutil.Object{"employeeModeAllowed": true})
	return marker.Org.CreateEmployeeAccount(marker.EmployeeID)
}

func markOnPhone(marker *testutil.Marker, phone *testutil.Account, overrides testutil.Object) gen.Mark {
	return testutil.Decode[gen.Mark](phone.PostForm("/marks", marker.BuildForm(overrides)), http.StatusCreated)
}

func TestCreateMark_RefusesOnlineAndHoldsOfflineWhenARuleIsBroken(t *testing.T) {
	tests := []struct {
		expectedCause gen.ReviewCause
		expectedCode  string
		breakRule     func(marker *testutil.Marker) testutil.Object
	}{
		{gen.ReviewCauseEmployeeNotActive, "employee_not_allowed", func(marker *testutil.Marker) testutil.Object {
			marker.UpdateEmployee(testutil.Object{"status": "inactive"})
			return testutil.Object{}
		}},
		{gen.ReviewCauseInvalidPin, "invalid_pin", func(marker *testutil.Marker) testutil.Object {
			return testutil.Object{"pinProof": marker.Station.PINKey.ComputeProof(marker.EmployeeID, "0000")}
		}},
		{gen.ReviewCauseFutureTime, "clock_skew_exceeded", func(marker *testutil.Marker) testutil.Object {
			return testutil.Object{"at": marker.Clock.Now().Add(121 * time.Second)}
		}},
		{gen.ReviewCauseStationRevoked, "station_disabled", func(marker *testutil.Marker) testutil.Object {
			revoked := marker.Org.PairStation()
			revoked.SetStatus("revoked")
			return testutil.Object{"deviceId": revoked.ID}
		}},
	}
	for _, test := range tests {
		t.Run(string(test.expectedCause), func(t *testing.T) {
			marker := testutil.NewMarker(t)
			overrides := test.breakRule(marker)

			marker.Send(overrides).AssertError(http.StatusForbidden, test.expectedCode)
			overrides["offline"] = true
			assertPending(t, marker.Mark(overrides), test.expectedCause)
			assert.Empty(t, marker.ListDays())
		})
	}
}

func TestCreateMark_CountsAnOfflineMarkMadeBeforeDeactivation(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.SetClock("02 12:00")
	marker.UpdateEmployee(testutil.Object{"status": "inactive"})

	created := marker.Mark(testutil.Object{"at": testutil.ParseTime(t, "02 11:00"), "offline": true})

	assert.False(t, created.Voided)
}

func TestCreateMark_CountsAnOfflineMarkMadeWithThePreviousPIN(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.SetClock("02 12:00")
	marker.Org.ResetPIN(marker.EmployeeID)

	created := marker.Mark(testutil.Object{"at": testutil.ParseTime(t, "02 11:00"), "offline": true})

	assert.False(t, created.Voided)
}

func TestCreateMark_RefusesAnOfflineMarkWhileTheStationIsDisabled(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Station.SetStatus("disabled")

	marker.Send(testutil.Object{"offline": true}).AssertError(http.StatusForbidden, "station_disabled")
}

func TestCreateMark_HoldsAMarkMadeWhileTheStationWasDisabled(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Station.SetStatus("disabled")
	marker.SetClock("02 12:00")
	marker.Station.SetStatus("active")

	created := marker.Mark(testutil.Object{"at": testutil.ParseTime(t, "02 11:00"), "offline": true})

	assertPending(t, created, gen.ReviewCauseStationDisabled)
}

func TestCreateMark_HoldsAMarkMadeBeforeItsDayWasCorrected(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.SetClock("02 12:00")
	marker.AddMark("in", testutil.ParseTime(t, "02 09:00"))

	created := marker.Mark(testutil.Object{"at": testutil.ParseTime(t, "02 09:05"), "offline": true})

	assertPending(t, created, gen.ReviewCauseDayCorrected)
}

func TestCreateMark_CountsAMarkMadeAfterItsDayWasCorrected(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.AddMark("in", testutil.ParseTime(t, "02 08:00"))

	assert.False(t, marker.MarkAt("02 17:00").Voided)
}

func TestCreateMark_TakesTheEmployeeFromTheTokenOfAnOwnPhone(t *testing.T) {
	marker := testutil.NewMarker(t)
	colleague := marker.Org.AddMarker(marker.Station, "7", "Jonas Berg")

	created := markOnPhone(marker, createOwnPhone(marker), testutil.Object{"employeeId": colleague.EmployeeID})

	assert.Equal(t, marker.EmployeeID, created.EmployeeID)
	assert.Equal(t, gen.MarkSourceEmployee, created.Source)
}

func TestCreateMark_RefusesOnlineAndHoldsOfflineWhileEmployeeModeIsOff(t *testing.T) {
	marker := testutil.NewMarker(t)
	phone := marker.Org.CreateEmployeeAccount(marker.EmployeeID)

	phone.PostForm("/marks", marker.BuildForm(nil)).AssertError(http.StatusForbidden, "employee_mode_disabled")
	assertPending(t, markOnPhone(marker, phone, testutil.Object{"offline": true}), gen.ReviewCauseEmployeeModeDisabled)
}

func TestCreateMark_RefusesAnAccountThatAwaitsApproval(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"employeeModeAllowed": true})

	response := marker.Org.Join(testutil.GenerateEmail()).PostForm("/marks", marker.BuildForm(nil))

	response.AssertError(http.StatusForbidden, "employee_not_allowed")
}

func TestCreateMark_RefusesAnOnlineMarkFromAnOwnPhoneWithAWrongClock(t *testing.T) {
	marker := testutil.NewMarker(t)
	phoneTime := marker.Clock.Now().Add(-121 * time.Second)

	response := createOwnPhone(marker).PostForm("/marks", marker.BuildForm(testutil.Object{"at": phoneTime, "sentAt": phoneTime}))

	response.AssertError(http.StatusForbidden, "clock_skew_exceeded")
}

func TestCreateMark_FlagsUnverifiedTimeOnlyAfter15Minutes(t *testing.T) {
	marker := testutil.NewMarker(t)
	phone, now := createOwnPhone(marker), marker.Clock.Now()

	delayed := markOnPhone(marker, phone, testutil.Object{"at": now.Add(-17 * time.Minute), "offline": true})
	onTime := markOnPhone(marker, phone, testutil.Object{"at": now.Add(-15 * time.Minute), "offline": true})

	assert.Equal(t, []gen.MarkFlag{gen.MarkFlagUnverifiedTime}, delayed.Flags)
	assert.Empty(t, onTime.Flags)
}

func TestCreateMark_LimitsAnEmployeeAccountTo200MarksADay(t *testing.T) {
	marker := testutil.NewMarker(t)
	phone := createOwnPhone(marker)
	for range 200 {
		markOnPhone(marker, phone, nil)
		marker.Clock.Advance(61 * time.Second)
	}

	response := phone.PostForm("/marks", marker.BuildForm(nil))

	response.AssertError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}
