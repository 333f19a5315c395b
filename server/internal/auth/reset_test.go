package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

const (
	replacementPassword = "a replacement password"
	wrongResetCode      = "xxxxxxxx"
)

var resetCodePattern = regexp.MustCompile(`\d{8}`)

// mailFixture is an organisation on a server that runs jobs and sends mail to inbox.
type mailFixture struct {
	*testutil.Org
	t     *testing.T
	inbox *testutil.SMTPServer
}

func newMailFixture(t *testing.T) mailFixture {
	inbox := testutil.StartSMTPServer(t)
	server := testutil.NewServer(t, inbox.Configure)
	server.StartJobs(testutil.StartRedis(t))
	return mailFixture{Org: server.CreateOrg(), t: t, inbox: inbox}
}

func requestReset(server *testutil.Server, email string) *testutil.Response {
	return server.NewClient("").Post("/auth/request-password-reset", testutil.Object{"email": email, "language": "en"})
}

func sendLogin(server *testutil.Server, email, password string) *testutil.Response {
	return server.NewClient("").Post("/auth/login", testutil.Object{"email": email, "password": password})
}

// receiveResetCode requests a code for the administrator and reads it from the inbox.
func (f mailFixture) receiveResetCode() string {
	requestReset(f.Server, strings.ToUpper(f.Admin.User.Email)).RequireStatus(http.StatusNoContent)
	f.Server.WaitForJobs()
	messages := f.inbox.ListMessages()
	require.NotEmpty(f.t, messages)
	return resetCodePattern.FindString(messages[len(messages)-1].Body)
}

func (f mailFixture) sendReset(email, code string) *testutil.Response {
	return f.Server.NewClient("").Post("/auth/reset-password", testutil.Object{"email": email, "code": code, "newPassword": replacementPassword})
}

func (f mailFixture) assertCodeInvalid(code string) {
	f.t.Helper()
	f.sendReset(f.Admin.User.Email, code).AssertError(http.StatusUnprocessableEntity, "reset_code_invalid")
}

func TestResetPassword_ReplacesPasswordAndSignsIn(t *testing.T) {
	f := newMailFixture(t)

	session := testutil.Decode[gen.AuthSession](f.sendReset(f.Admin.User.Email, f.receiveResetCode()), http.StatusOK)

	f.Server.NewClient(session.AccessToken).Get("/me").RequireStatus(http.StatusOK)
	sendLogin(f.Server, f.Admin.User.Email, replacementPassword).RequireStatus(http.StatusOK)
	sendLogin(f.Server, f.Admin.User.Email, testutil.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetPassword_EndsOtherSessions(t *testing.T) {
	f := newMailFixture(t)
	socket := f.Admin.OpenSocket()

	f.sendReset(f.Admin.User.Email, f.receiveResetCode()).RequireStatus(http.StatusOK)

	f.Admin.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestResetPassword_RefusesUsedCode(t *testing.T) {
	f := newMailFixture(t)
	code := f.receiveResetCode()
	f.sendReset(f.Admin.User.Email, code).RequireStatus(http.StatusOK)

	f.assertCodeInvalid(code)
}

func TestResetPassword_RefusesCodeAfter30Minutes(t *testing.T) {
	f := newMailFixture(t)
	code := f.receiveResetCode()

	f.Server.Clock.Advance(30 * time.Minute)

	f.assertCodeInvalid(code)
}

func TestResetPassword_RefusesCodeAfterFiveWrongAttempts(t *testing.T) {
	f := newMailFixture(t)
	code := f.receiveResetCode()

	for range 5 {
		f.assertCodeInvalid(wrongResetCode)
	}

	f.assertCodeInvalid(code)
}

func TestResetPassword_AcceptsOnlyNewestCode(t *testing.T) {
	f := newMailFixture(t)
	firstCode, secondCode := f.receiveResetCode(), f.receiveResetCode()

	f.assertCodeInvalid(firstCode)
	f.sendReset(f.Admin.User.Email, secondCode).RequireStatus(http.StatusOK)
}

func TestResetPassword_RefusesCodeAfterPasswordChange(t *testing.T) {
	f := newMailFixture(t)
	code := f.receiveResetCode()

	f.Admin.Post("/auth/change-password", testutil.Object{"currentPassword": testutil.Password, "newPassword": "another password"}).
		RequireStatus(http.StatusNoContent)

	f.assertCodeInvalid(code)
}

func TestResetPassword_RefusesCodeOfAnotherAccount(t *testing.T) {
	f := newMailFixture(t)
	code, otherEmail := f.receiveResetCode(), f.CreateAdmin().User.Email
	requestReset(f.Server, otherEmail).RequireStatus(http.StatusNoContent)

	f.sendReset(otherEmail, code).AssertError(http.StatusUnprocessableEntity, "reset_code_invalid")
}

func TestRequestPasswordReset_AnswersUnknownAddressLikeAnAccount(t *testing.T) {
	f := newMailFixture(t)
	listStatuses := func(email string) (statuses []int) {
		for range 6 {
			statuses = append(statuses, requestReset(f.Server, email).Status)
		}
		return append(statuses, f.sendReset(email, wrongResetCode).Status)
	}

	expected := []int{204, 204, 204, 204, 204, 429, 422}
	assert.Equal(t, expected, listStatuses(f.Admin.User.Email))
	assert.Equal(t, expected, listStatuses(testutil.GenerateEmail()))
}

func TestRequestPasswordReset_SendsNothingToUnknownAddress(t *testing.T) {
	f := newMailFixture(t)

	requestReset(f.Server, testutil.GenerateEmail()).RequireStatus(http.StatusNoContent)
	f.Server.WaitForJobs()

	assert.Empty(t, f.inbox.ListMessages())
}

func TestRequestPasswordReset_PutsOnlyAnIDInTheJob(t *testing.T) {
	server := testutil.NewServer(t, testutil.StartSMTPServer(t).Configure)

	requestReset(server, server.CreateOrg().Admin.User.Email).RequireStatus(http.StatusNoContent)

	var job model.Job
	require.NoError(t, server.DB.Take(&job, "kind = 'auth:send-reset-code'").Error)
	assert.Regexp(t, `^"[0-9a-f-]{36}"$`, job.Payload)
}

func TestRequestPasswordReset_SaysThatMailIsNotConfigured(t *testing.T) {
	server := testutil.NewServer(t)

	requestReset(server, testutil.GenerateEmail()).AssertError(http.StatusConflict, "mail_not_configured")
	assert.False(t, testutil.Decode[gen.MailStatus](server.NewClient("").Get("/mail-status"), http.StatusOK).IsConfigured)
}

func TestResetEmployeePassword_ReplacesPasswordAndEndsSessions(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	employee := org.CreateEmployee()
	account := org.CreateEmployeeAccount(employee.ID)

	issued := testutil.Decode[gen.TemporaryPassword](org.Admin.Post("/employees/"+employee.ID.String()+"/reset-password", nil), http.StatusOK)

	account.Get("/me").RequireStatus(http.StatusUnauthorized)
	sendLogin(org.Server, issued.Email, issued.TemporaryPassword).RequireStatus(http.StatusOK)
}

func TestResetEmployeePassword_RefusesEmployeeWithoutAccount(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	org.Admin.Post("/employees/"+org.CreateEmployee().ID.String()+"/reset-password", nil).
		AssertError(http.StatusConflict, "employee_has_no_account")
}
