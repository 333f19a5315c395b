package enrollment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

func TestApprove_ActivatesPendingEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join("ravi@example.com")

	sendDecision(org, org.Enroll(account, nil), "approve").RequireStatus(http.StatusOK)

	linked := getMe(account).Employee
	assert.Equal(t, gen.EmployeeStatusActive, linked.Status)
	assert.True(t, org.HasPIN(linked.ID, testutil.EnrollmentPIN))
	assert.Empty(t, listEnrollments(org))
}

func TestApprove_AppliesOnlyPINAndPhotoToMatchedEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	expected := org.UpdateEmployee(org.CreateEmployee(testutil.Object{"code": "2001"}).ID, testutil.Object{"status": "inactive"})
	account := org.Join("ravi@example.com")
	enrollment := org.Enroll(account, nil)
	expected.PhotoRef = &listEnrollments(org)[0].PhotoRef

	sendDecision(org, enrollment, "approve").RequireStatus(http.StatusOK)

	assert.Equal(t, &expected, getMe(account).Employee)
	assert.True(t, org.HasPIN(expected.ID, testutil.EnrollmentPIN))
}

func TestApprove_RefusesSecondAccountForEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	matched := org.CreateEmployee(testutil.Object{"code": "2001"})
	first := org.Enroll(org.Join("first@example.com"), nil)
	second := org.Enroll(org.Join("second@example.com"), testutil.Object{"pin": "1111"})
	sendDecision(org, first, "approve").RequireStatus(http.StatusOK)

	sendDecision(org, second, "approve").AssertError(http.StatusConflict, "employee_has_account")

	assert.True(t, org.HasPIN(matched.ID, testutil.EnrollmentPIN))
}

func TestApprove_RefusesDecidedEnrollment(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	enrollment := org.Enroll(org.Join("ravi@example.com"), nil)
	sendDecision(org, enrollment, "reject").RequireStatus(http.StatusOK)

	sendDecision(org, enrollment, "approve").AssertError(http.StatusConflict, "already_decided")
}

func TestApprove_NotifiesAndReconnectsAccount(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join("ravi@example.com")
	enrollment := org.Enroll(account, nil)
	socket := account.OpenSocket()

	sendDecision(org, enrollment, "approve").RequireStatus(http.StatusOK)

	assert.Equal(t, "enrollment:changed", socket.ReadEvent().Event)
	assert.Equal(t, realtime.CloseReconnect, socket.WaitForClose())
}

func TestReject_RejectsPendingEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join("ravi@example.com")

	sendDecision(org, org.Enroll(account, nil), "reject").RequireStatus(http.StatusOK)

	assert.Equal(t, gen.EmployeeStatusRejected, org.ListEmployees()[0].Status)
	assert.Equal(t, gen.ApprovalStatusRejected, getMe(account).Enrollment.Status)
	assert.Nil(t, getMe(account).Employee)
}

func TestReject_LeavesMatchedEmployeeUnchanged(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	matched := org.CreateEmployee(testutil.Object{"code": "2001"})

	sendDecision(org, org.Enroll(org.Join("ravi@example.com"), nil), "reject").RequireStatus(http.StatusOK)

	assert.Equal(t, []gen.Employee{matched}, org.ListEmployees())
	assert.True(t, org.HasPIN(matched.ID, testutil.PIN))
}
