package enrollment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

func approveAccount(marker *testutil.Marker, email string) *testutil.Account {
	account := marker.Org.Join(email)
	enrollment := marker.Org.Enroll(account, testutil.Object{"code": marker.Org.ListEmployees()[0].Code})
	sendDecision(marker.Org, enrollment, "approve").RequireStatus(http.StatusOK)
	return account
}

func sendUnlink(marker *testutil.Marker) *testutil.Response {
	return marker.Org.Admin.Post("/employees/"+marker.EmployeeID.String()+"/unlink-account", nil)
}

func TestUnlinkAccount_EndsAccessOfSignedInAccount(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00")
	account := approveAccount(marker, "wrong@example.com")

	sendUnlink(marker).RequireStatus(http.StatusOK)

	account.Get("/marks").AssertError(http.StatusForbidden, "forbidden")
	me := getMe(account)
	assert.Nil(t, me.Employee)
	assert.EqualValues(t, "rejected", me.Enrollment.Status)
}

func TestUnlinkAccount_ReconnectsAccount(t *testing.T) {
	marker := testutil.NewMarker(t)
	socket := approveAccount(marker, "wrong@example.com").OpenSocket()

	sendUnlink(marker).RequireStatus(http.StatusOK)

	assert.Equal(t, realtime.CloseReconnect, socket.WaitForClose())
}

func TestUnlinkAccount_KeepsMarks(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:00")
	approveAccount(marker, "wrong@example.com")
	expected := marker.ListMarks()

	sendUnlink(marker).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, marker.ListMarks())
}

func TestUnlinkAccount_ReplacesPIN(t *testing.T) {
	marker := testutil.NewMarker(t)
	approveAccount(marker, "wrong@example.com")

	issued := testutil.Decode[gen.ResetPin](sendUnlink(marker), http.StatusOK)

	assert.False(t, marker.Org.HasPIN(marker.EmployeeID, testutil.EnrollmentPIN))
	assert.True(t, marker.Org.HasPIN(marker.EmployeeID, issued.TemporaryPin))
}

func TestUnlinkAccount_RemovesPhotoAndAddressOfAccount(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.UpdateEmployee(testutil.Object{"email": "wrong@example.com"})
	approveAccount(marker, "wrong@example.com")

	sendUnlink(marker).RequireStatus(http.StatusOK)

	unlinked := marker.Org.ListEmployees()[0]
	assert.Nil(t, unlinked.PhotoRef)
	assert.Nil(t, unlinked.Email)
}

func TestUnlinkAccount_LetsAnotherAccountEnroll(t *testing.T) {
	marker := testutil.NewMarker(t)
	approveAccount(marker, "wrong@example.com")
	sendUnlink(marker).RequireStatus(http.StatusOK)

	account := approveAccount(marker, "right@example.com")

	assert.Equal(t, marker.EmployeeID, getMe(account).Employee.ID)
}

func TestUnlinkAccount_RefusesEmployeeWithoutAccount(t *testing.T) {
	sendUnlink(testutil.NewMarker(t)).AssertError(http.StatusConflict, "employee_has_no_account")
}
