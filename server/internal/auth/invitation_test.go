package auth_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/jobs"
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

func TestInviteEmployee_StalledMailServerDelaysNoOtherJob(t *testing.T) {
	const invitationCount = 10 // The number of ordinary workers.
	// The listener never accepts, so each connection waits for its greeting.
	stalled, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer stalled.Close()
	server := testutil.NewServer(t, func(options *app.Options) {
		options.Config.SMTPURL, options.Config.MailFrom = "smtp://"+stalled.Addr().String(), "daymark@example.com"
	})
	waitForJobCount := func(condition string, expectedCount int64) {
		require.Eventually(t, func() bool {
			var jobCount int64
			return server.DB.Table("jobs").Where(condition).Count(&jobCount).Error == nil && jobCount == expectedCount
		}, testutil.WaitTimeout, testutil.PollInterval)
	}
	org := server.CreateOrg()
	for range invitationCount {
		invited := org.CreateEmployee(testutil.Object{"email": testutil.GenerateEmail()})
		org.Admin.Post("/employees/"+invited.ID.String()+"/invite", testutil.Object{"language": "en"}).RequireStatus(http.StatusNoContent)
	}
	otherJob := jobs.Kind[int]{Name: "test:other"}
	otherJob.Register(server.Services.Jobs, func(context.Context, int) error { return nil })
	server.StartJobs(testutil.StartRedis(t))
	waitForJobCount("is_running", invitationCount)

	require.NoError(t, otherJob.Enqueue(server.DB, 1))

	waitForJobCount("kind = 'test:other'", 0)
	waitForJobCount("is_running", invitationCount)
}
