package privacy_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

const accountEmail = "leaver@example.com"

func sendDeletion(account *testutil.Account, password string) *testutil.Response {
	return account.Post("/auth/delete-account", object{"currentPassword": password})
}

func deleteAccount(account *testutil.Account) {
	sendDeletion(account, testutil.Password).RequireStatus(http.StatusNoContent)
}

// newLinkedMarker returns an employee with an account and one worked day.
func newLinkedMarker(t *testing.T) (*testutil.Marker, *testutil.Account) {
	marker := testutil.NewMarker(t)
	account := enrollAndApprove(marker.Org, accountEmail, "1042")
	marker.MarkAt("02 09:00", "02 17:30")
	return marker, account
}

func TestDeleteAccount_RefusesWrongPassword(t *testing.T) {
	account := testutil.NewServer(t).CreateOrg().Join(accountEmail)

	sendDeletion(account, "wrong").AssertError(http.StatusUnprocessableEntity, "wrong_password")

	account.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeleteAccount_LimitsWrongPasswords(t *testing.T) {
	account := testutil.NewServer(t).CreateOrg().Join(accountEmail)
	for range 10 {
		sendDeletion(account, "wrong")
	}

	sendDeletion(account, testutil.Password).AssertError(http.StatusTooManyRequests, "rate_limited")
}

func TestDeleteAccount_EndsSession(t *testing.T) {
	_, account := newLinkedMarker(t)

	deleteAccount(account)

	account.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeleteAccount_LeavesLoginInNoTable(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := enrollAndApprove(org, accountEmail, "2001")

	deleteAccount(account)

	dump := fmt.Sprint(dumpTables(t, org.Server))
	assert.NotContains(t, dump, accountEmail)
	assert.NotContains(t, dump, account.User.ID.String())
}

func TestDeleteAccount_RemovesOnlyOwnPhotos(t *testing.T) {
	marker, account := newLinkedMarker(t)
	colleagueMark := marker.Org.AddMarker(marker.Station, "7", "Ravi Menon").Mark(nil)

	deleteAccount(account)
	runJobs(t, marker.Org.Server, 0)

	files := listPhotoFiles(t, marker.Org)
	assert.Len(t, files, 1)
	assert.Contains(t, files[0], *colleagueMark.PhotoRef)
}

func TestDeleteAccount_KeepsTimeRecords(t *testing.T) {
	marker, account := newLinkedMarker(t)
	expectedDays, expectedMarks := marker.ListDays(), marker.ListMarks()
	expectedMarks[0].PhotoRef, expectedMarks[1].PhotoRef = nil, nil

	deleteAccount(account)

	assert.Equal(t, expectedMarks, marker.ListMarks())
	assert.Equal(t, expectedDays, marker.ListDays())
}

func TestDeleteAccount_KeepsEmployeeWithoutPhoto(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	expected := org.CreateEmployee(object{"email": accountEmail})

	deleteAccount(enrollAndApprove(org, accountEmail, expected.Code))

	assert.Equal(t, []gen.Employee{expected}, org.ListEmployees())
}

func TestDeleteAccount_AllowsEnrollingAgain(t *testing.T) {
	marker, account := newLinkedMarker(t)
	deleteAccount(account)

	me := testutil.Decode[gen.Me](enrollAndApprove(marker.Org, accountEmail, "1042").Get("/me"), http.StatusOK)

	assert.Equal(t, marker.EmployeeID, me.Employee.ID)
}

func TestDeleteAccount_AnonymizesUnapprovedEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join(accountEmail)
	org.Enroll(account, object{"name": "Ravi Menon"})

	deleteAccount(account)

	assert.NotContains(t, fmt.Sprint(dumpTables(t, org.Server)), "Ravi Menon")
	assert.EqualValues(t, "rejected", org.ListEmployees()[0].Status)
}

func TestDeleteAccount_RemovesOnlyOwnNameFromAlerts(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	settings := object{"appKinds": []string{"enrollment_waiting"}, "emailKinds": []string{}, "digestHour": 8, "language": "en"}
	org.Admin.SendJSON(http.MethodPut, "/alert-settings", settings).RequireStatus(http.StatusOK)
	account := org.Join(accountEmail)
	org.Enroll(account, object{"code": "1", "name": "Ravi Menon"})
	org.Enroll(org.Join(testutil.GenerateEmail()), object{"code": "2", "name": "Amara Okafor"})
	require.NoError(t, org.Server.Services.Alerts.ScanAll(t.Context()))

	deleteAccount(account)

	subjects := testutil.Decode[gen.AlertList](org.Admin.Get("/alerts"), http.StatusOK).Items[0].Subjects
	require.Len(t, subjects, 2)
	assert.Equal(t, []string{"Deleted account", "Amara Okafor"}, []string{subjects[0].Name, subjects[1].Name})
}

func TestDeleteAccount_LeavesEmployeeOfUnapprovedMatch(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Mark(nil)
	expectedEmployees, expectedMarks := marker.Org.ListEmployees(), marker.ListMarks()
	account := marker.Org.Join(accountEmail)
	marker.Org.Enroll(account, object{"code": "1042"})

	deleteAccount(account)

	assert.Equal(t, expectedEmployees, marker.Org.ListEmployees())
	assert.Equal(t, expectedMarks, marker.ListMarks())
}
