package device_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func verifyAdmin(station *testutil.Station, password string) *testutil.Response {
	return station.Post("/devices/verify-admin", object{"password": password})
}

func changePIN(station *testutil.Station, employeeID uuid.UUID, currentPIN, newPIN string) *testutil.Response {
	return station.Post("/devices/change-pin", object{
		"employeeId": employeeID, "pinProof": station.PINKey.ComputeProof(employeeID, currentPIN), "newPin": newPIN,
	})
}

func TestVerifyAdmin_AcceptsPasswordOnDisabledStation(t *testing.T) {
	station := testutil.NewServer(t).CreateOrg().PairStation()
	station.SetStatus("disabled")

	verifyAdmin(station, testutil.Password).RequireStatus(http.StatusNoContent)
}

func TestVerifyAdmin_RefusesUnconfirmedPhone(t *testing.T) {
	_, phone := pairUnconfirmed(t, testutil.NewServer(t).CreateOrg())

	phone.Post("/devices/verify-admin", object{"password": testutil.Password}).AssertError(http.StatusForbidden, "station_disabled")
}

func TestVerifyAdmin_LimitsFailuresPerStation(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()

	for range 5 {
		verifyAdmin(station, "not the password").AssertError(http.StatusForbidden, "wrong_password")
	}

	verifyAdmin(station, testutil.Password).AssertError(http.StatusTooManyRequests, "rate_limited")
	verifyAdmin(org.PairStation(), testutil.Password).RequireStatus(http.StatusNoContent)
}

func TestChangePIN_PutsNewHashInRoster(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station, employeeID := org.PairStation(), createEmployee(t, org, "42", model.EmployeeActive)

	changePIN(station, employeeID, employeePIN, "007311").RequireStatus(http.StatusNoContent)

	assert.Equal(t, station.PINKey.ComputeHash(employeeID, "007311"), getRoster(station, "").Items[0].PinHash)
}

func TestChangePIN_NotifiesOtherStations(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station, employeeID := org.PairStation(), createEmployee(t, org, "42", model.EmployeeActive)
	otherSocket := org.PairStation().OpenSocket()

	changePIN(station, employeeID, employeePIN, "7311").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"employee:changed"}, otherSocket.ListPendingEvents())
}

func TestChangePIN_LimitsWrongProofs(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station, employeeID := org.PairStation(), createEmployee(t, org, "42", model.EmployeeActive)

	for range 5 {
		changePIN(station, employeeID, "0000", "7311").AssertError(http.StatusForbidden, "invalid_pin")
	}

	changePIN(station, employeeID, employeePIN, "7311").AssertError(http.StatusTooManyRequests, "rate_limited")
}

func TestChangePIN_RefusesInactiveEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	employeeID := createEmployee(t, org, "42", model.EmployeeInactive)

	changePIN(org.PairStation(), employeeID, employeePIN, "7311").AssertError(http.StatusForbidden, "employee_not_allowed")
}

func TestChangePIN_RejectsThreeDigits(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	changePIN(org.PairStation(), createEmployee(t, org, "42", model.EmployeeActive), employeePIN, "731").AssertInvalidField("newPin")
}
