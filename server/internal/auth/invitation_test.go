package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

var employeeEmail = testutil.Object{"email": "amara@example.com"}

func sendInvitation(org *testutil.Org, employee gen.Employee, language string) *testutil.Response {
	return org.Admin.Post("/employees/"+employee.ID.String()+"/invite", testutil.Object{"language": language})
}

func TestInviteEmployee_SendsJoinCode(t *testing.T) {
	for language, expectedSubject := range map[string]string{"en": "Join Harbour Bakery on Daymark", "es": "Únete a Harbour Bakery en Daymark"} {
		f := newMailFixture(t)

		sendInvitation(f.Org, f.CreateEmployee(employeeEmail), language).RequireStatus(http.StatusNoContent)
		f.Server.WaitForJobs()

		messages := f.inbox.ListMessages()
		require.Len(t, messages, 1)
		assert.Equal(t, []string{"amara@example.com"}, messages[0].Recipients)
		assert.Equal(t, expectedSubject, messages[0].Subject)
		assert.Contains(t, messages[0].Body, f.JoinCode)
	}
}

func TestInviteEmployee_RefusesFourthInvitationInADay(t *testing.T) {
	f := newMailFixture(t)
	employee := f.CreateEmployee(employeeEmail)
	for range 3 {
		sendInvitation(f.Org, employee, "en").RequireStatus(http.StatusNoContent)
	}

	sendInvitation(f.Org, employee, "en").AssertError(http.StatusTooManyRequests, "rate_limited")
}

func TestInviteEmployee_RefusesEmployeeWithoutEmail(t *testing.T) {
	f := newMailFixture(t)

	sendInvitation(f.Org, f.CreateEmployee(), "en").AssertError(http.StatusConflict, "employee_has_no_email")
}

func TestInviteEmployee_RefusesEmployeeWithAccount(t *testing.T) {
	f := newMailFixture(t)
	employee := f.CreateEmployee(employeeEmail)
	f.CreateEmployeeAccount(employee.ID)

	sendInvitation(f.Org, employee, "en").AssertError(http.StatusConflict, "employee_has_account")
}

func TestInviteEmployee_SaysThatMailIsNotConfigured(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	sendInvitation(org, org.CreateEmployee(employeeEmail), "en").AssertError(http.StatusConflict, "mail_not_configured")
}
