package enrollment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func TestSubmit_CreatesPendingEmployeeWithoutMatch(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join("ravi@example.com")

	org.Enroll(account, nil)

	employees := org.ListEmployees()
	require.Len(t, employees, 1)
	assert.Equal(t, gen.EmployeeStatusPending, employees[0].Status)
	assert.Equal(t, "ravi@example.com", *employees[0].Email)
	assert.Nil(t, listEnrollments(org)[0].Match)
	assert.Equal(t, gen.ApprovalStatusPending, getMe(account).Enrollment.Status)
}

func TestSubmit_MatchesByEmailBeforeCode(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateEmployee(testutil.Object{"code": "2001"})
	expected := org.CreateEmployee(testutil.Object{"email": "ravi@example.com"})

	org.Enroll(org.Join("Ravi@Example.com"), testutil.Object{"code": "2001"})

	assert.Equal(t, &gen.EnrollmentMatch{Field: "email", Employee: expected}, listEnrollments(org)[0].Match)
}

func TestSubmit_MatchesByCodeInAnyLetterCase(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	expected := org.CreateEmployee(testutil.Object{"code": "AB7"})

	org.Enroll(org.Join("ravi@example.com"), testutil.Object{"code": "ab7"})

	assert.Equal(t, &gen.EnrollmentMatch{Field: "code", Employee: expected}, listEnrollments(org)[0].Match)
}

func TestSubmit_PrefersCodeAmongEmployeesWithSameEmail(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	for _, code := range []string{"1", "2", "3"} {
		org.CreateEmployee(testutil.Object{"code": code, "email": "family@example.com"})
	}

	org.Enroll(org.Join("family@example.com"), testutil.Object{"code": "2"})

	assert.Equal(t, "2", listEnrollments(org)[0].Match.Employee.Code)
}

func TestSubmit_ReportsSamePINToAdministrator(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateEmployee(testutil.Object{"code": "2001"})

	org.Enroll(org.Join("ravi@example.com"), testutil.Object{"pin": testutil.PIN})

	assert.True(t, listEnrollments(org)[0].Match.IsSamePin)
}

func TestSubmit_LeavesMatchedEmployeeAbleToMark(t *testing.T) {
	marker := testutil.NewMarker(t)

	marker.Org.Enroll(marker.Org.Join("ravi@example.com"), testutil.Object{"code": "1042"})

	marker.Send(nil).RequireStatus(http.StatusCreated)
}

func TestSubmit_RevealsNothingOfMatchedEmployee(t *testing.T) {
	marker := testutil.NewMarker(t)
	account := marker.Org.Join("ravi@example.com")
	response := marker.Org.SendEnrollment(account, testutil.Object{"code": "1042"}).RequireStatus(http.StatusCreated)
	socket := account.OpenSocket()
	stored := marker.Mark(nil)

	for _, body := range [][]byte{response.Body, account.Get("/me").Body} {
		assert.NotContains(t, string(body), marker.EmployeeID.String())
		assert.NotContains(t, string(body), "Amara")
	}
	for _, path := range []string{
		"/marks", "/marks?employeeId=" + marker.EmployeeID.String(), "/mark-requests",
		"/reports?from=2026-03-01&to=2026-03-31", "/reports/totals?from=2026-03-01&to=2026-03-31",
	} {
		assert.Equal(t, http.StatusForbidden, account.Get(path).Status, path)
	}
	account.Get("/photos/" + *stored.PhotoRef).RequireStatus(http.StatusNotFound)
	assert.Empty(t, socket.ListPendingEvents())
}

func TestSubmit_RefusesCodeOfEmployeeWithAccount(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateEmployeeAccount(org.CreateEmployee(testutil.Object{"code": "2001"}).ID)

	org.SendEnrollment(org.Join("ravi@example.com"), nil).AssertError(http.StatusConflict, "employee_code_taken")
}

func TestSubmit_RefusesCodeOfAnotherPendingEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.Enroll(org.Join("first@example.com"), nil)

	org.SendEnrollment(org.Join("second@example.com"), nil).AssertError(http.StatusConflict, "employee_code_taken")
}

func TestSubmit_RefusesSecondPendingEnrollment(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join("ravi@example.com")
	org.Enroll(account, nil)

	org.SendEnrollment(account, testutil.Object{"code": "2002"}).AssertError(http.StatusConflict, "enrollment_pending")
}

func TestSubmit_RefusesLinkedAccount(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.CreateEmployeeAccount(org.CreateEmployee().ID)

	org.SendEnrollment(account, nil).AssertError(http.StatusConflict, "already_enrolled")
}

func TestSubmit_NamesInvalidField(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join("ravi@example.com")

	for field, value := range (testutil.Object{"name": "  ", "code": "20-01", "pin": "123", "photo": []byte("text")}) {
		org.SendEnrollment(account, testutil.Object{field: value}).AssertInvalidField(field)
	}
}

func TestSubmit_ReusesOwnRejectedEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	account := org.Join("ravi@example.com")
	sendDecision(org, org.Enroll(account, nil), "reject").RequireStatus(http.StatusOK)

	org.Enroll(account, testutil.Object{"code": "2002"})

	employees := org.ListEmployees()
	require.Len(t, employees, 1)
	assert.Equal(t, "2002", employees[0].Code)
	assert.Equal(t, gen.EmployeeStatusPending, employees[0].Status)
	assert.Equal(t, gen.ApprovalStatusPending, getMe(account).Enrollment.Status)
}

func TestSubmit_AcceptsCodeOfAnotherRejectedEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	sendDecision(org, org.Enroll(org.Join("first@example.com"), nil), "reject").RequireStatus(http.StatusOK)

	org.Enroll(org.Join("second@example.com"), nil)

	assert.Equal(t, "second@example.com", *org.ListEmployees()[0].Email)
}

func TestSubmit_NotifiesAdministrators(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	socket := org.Admin.OpenSocket()

	org.Enroll(org.Join("ravi@example.com"), nil)

	assert.Contains(t, socket.ListPendingEvents(), "enrollment:changed")
}

func TestSubmit_RefusesCodeOfRejectedEmployeeWhoHasMarks(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	rejected := org.Enroll(org.Join(testutil.GenerateEmail()), testutil.Object{"code": "2001"})
	org.Admin.Post("/corrections", testutil.Object{
		"action": "add", "employeeId": org.ListEmployees()[0].ID, "type": "in", "at": testutil.StartTime, "reason": "First day",
	}).RequireStatus(http.StatusCreated)
	org.Admin.Post("/enrollments/"+rejected.ID.String()+"/reject", nil).RequireStatus(http.StatusOK)

	response := org.SendEnrollment(org.Join(testutil.GenerateEmail()), testutil.Object{"code": "2001"})

	response.AssertError(http.StatusConflict, "employee_code_taken")
}
