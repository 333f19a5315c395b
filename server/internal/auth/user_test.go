package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

const newPassword = "a different password"

func changePassword(account *testutil.Account, currentPassword string) *testutil.Response {
	return account.Post("/auth/change-password", testutil.Object{"currentPassword": currentPassword, "newPassword": newPassword})
}

func removeAdmin(caller, removed *testutil.Account) *testutil.Response {
	return caller.Delete("/admins/" + removed.User.ID.String())
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	changePassword(org.Admin, testutil.Password).RequireStatus(http.StatusNoContent)

	login(org.Server.NewClient(""), org.Admin.User.Email, testutil.Password).RequireStatus(http.StatusUnauthorized)
	login(org.Server.NewClient(""), org.Admin.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePassword_EndsOnlyOtherSessions(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	other := org.Server.Login(org.Admin.User.Email)
	otherSocket := org.Server.NewClient(other.AccessToken).OpenSocket()

	changePassword(org.Admin, testutil.Password).RequireStatus(http.StatusNoContent)

	org.Admin.Get("/me").RequireStatus(http.StatusOK)
	getMe(org.Server, other).RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, otherSocket.WaitForClose())
}

func TestChangePassword_Allows10WrongPasswords(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	for range 10 {
		changePassword(org.Admin, "wrong password").AssertError(http.StatusUnprocessableEntity, "wrong_password")
	}

	changePassword(org.Admin, testutil.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestListAdmins_ListsOnlyCurrentAdminsOfOrg(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	second := org.CreateAdmin()
	removeAdmin(org.Admin, org.CreateAdmin()).RequireStatus(http.StatusNoContent)
	org.Join(testutil.GenerateEmail())
	org.Server.CreateOrg()

	page := testutil.Decode[gen.UserList](org.Admin.Get("/admins"), http.StatusOK)

	assert.ElementsMatch(t, []gen.User{org.Admin.User, second.User}, page.Items)
}

func TestRemoveAdmin_RevokesAccessAtOnce(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	removed := org.CreateAdmin()
	socket := removed.OpenSocket()

	removeAdmin(org.Admin, removed).RequireStatus(http.StatusNoContent)

	removed.Get("/org").RequireStatus(http.StatusUnauthorized)
	login(org.Server.NewClient(""), removed.User.Email, testutil.Password).RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestRemoveAdmin_FreesEmail(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	removed := org.CreateAdmin()

	removeAdmin(org.Admin, removed).RequireStatus(http.StatusNoContent)

	register(org.Server, removed.User.Email, testutil.Password).RequireStatus(http.StatusCreated)
}

func TestRemoveAdmin_RefusesLastAdmin(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	removeAdmin(org.Admin, org.Admin).AssertError(http.StatusConflict, "last_admin")
}

func TestRemoveAdmin_KeepsOneWhenAllLeaveAtOnce(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	admins := []*testutil.Account{org.Admin, org.CreateAdmin(), org.CreateAdmin(), org.CreateAdmin()}

	counts := countStatuses(len(admins), func(index int) *testutil.Response { return removeAdmin(admins[index], admins[index]) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusConflict: 1}, counts)
}

func TestVerifyAdminPassword_RejectsPasswordOfEmployeeAccount(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	changePassword(org.Join(testutil.GenerateEmail()), testutil.Password).RequireStatus(http.StatusNoContent)

	isMatch, err := org.Server.Services.Auth.VerifyAdminPassword(t.Context(), org.ID, newPassword)

	require.NoError(t, err)
	assert.False(t, isMatch)
}
