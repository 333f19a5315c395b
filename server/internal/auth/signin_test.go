package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/config"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func register(server *testutil.Server, email, password string) *testutil.Response {
	return server.NewClient("").Post("/auth/register-org", testutil.Object{
		"email": email, "password": password, "orgName": "Harbour Bakery", "timeZone": "Europe/Madrid",
	})
}

func login(client *testutil.Client, email, password string) *testutil.Response {
	return client.Post("/auth/login", testutil.Object{"email": email, "password": password})
}

func failLogins(client *testutil.Client, email string, attemptCount int) {
	for range attemptCount {
		login(client, email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

// countStatuses calls send concurrently and returns the number of responses with each status.
func countStatuses(requestCount int, send func(index int) *testutil.Response) map[int]int {
	var group sync.WaitGroup
	statuses := make([]int, requestCount)
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func newServerBehindProxy(t *testing.T) *testutil.Server {
	var loopback config.AddressRange
	require.NoError(t, loopback.UnmarshalText([]byte("127.0.0.0/8")))
	return testutil.NewServer(t, func(options *app.Options) { options.Config.TrustedProxies = []config.AddressRange{loopback} })
}

func newForwardedClient(server *testutil.Server, address string) *testutil.Client {
	return server.NewClient("").WithHeader("X-Forwarded-For", address)
}

func TestRegisterOrg_CreatesAdminWithDefaultSettings(t *testing.T) {
	server := testutil.NewServer(t)

	session := testutil.Decode[gen.AuthSession](register(server, " Ana@Example.com ", testutil.Password), http.StatusCreated)

	me := testutil.Decode[gen.Me](server.NewClient(session.AccessToken).Get("/me"), http.StatusOK)
	assert.Equal(t, gen.User{ID: session.User.ID, OrgID: me.Org.ID, Role: gen.UserRoleAdmin, Email: "ana@example.com"}, me.User)
	assert.Equal(t, gen.OrgSettings{ID: session.User.OrgID, Name: "Harbour Bakery", TimeZone: "Europe/Madrid", WeekStartDay: 1}, me.Org)
	require.Len(t, me.Sites, 1)
	assert.Equal(t, "Main site", me.Sites[0].Name)
}

func TestRegisterOrg_CreatesNothingForTakenEmail(t *testing.T) {
	server := testutil.NewServer(t)
	register(server, "ana@example.com", testutil.Password).RequireStatus(http.StatusCreated)

	register(server, "ANA@example.com", testutil.Password).AssertError(http.StatusConflict, "email_taken")

	assert.Equal(t, 1, server.CountRows("organisations"))
}

func TestRegisterOrg_RejectsPasswordOver72Bytes(t *testing.T) {
	register(testutil.NewServer(t), "ana@example.com", strings.Repeat("ñ", 37)).AssertInvalidField("password")
}

func TestRegisterOrg_Allows100PerAddressAnHour(t *testing.T) {
	server := testutil.NewServer(t)

	counts := countStatuses(101, func(int) *testutil.Response { return register(server, testutil.GenerateEmail(), testutil.Password) })

	assert.Equal(t, map[int]int{http.StatusCreated: 100, http.StatusTooManyRequests: 1}, counts)
}

func TestJoinOrg_AcceptsCodeAsPeopleTypeIt(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.JoinCode = strings.ToLower(org.JoinCode[:5] + "-" + org.JoinCode[5:])

	account := org.Join("ben@example.com")

	assert.Equal(t, gen.User{ID: account.User.ID, OrgID: org.ID, Role: gen.UserRoleEmployee, Email: "ben@example.com"}, account.User)
}

func TestGetMe_HidesJoinCodeFromEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	response := org.Join("ben@example.com").Get("/me").RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), org.JoinCode)
}

func TestLogin_IgnoresLetterCaseOfEmail(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	assert.Equal(t, org.Admin.User, org.Server.Login(strings.ToUpper(org.Admin.User.Email)).User)
}

func TestLogin_AnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	client := org.Server.NewClient("")

	wrongPassword := login(client, org.Admin.User.Email, "wrong password").AssertError(http.StatusUnauthorized, "invalid_credentials")
	unknownEmail := login(client, "nobody@example.com", testutil.Password).AssertError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestLogin_KeepsSpacesAroundPassword(t *testing.T) {
	server := testutil.NewServer(t)
	register(server, "ana@example.com", " padded password ").RequireStatus(http.StatusCreated)

	login(server.NewClient(""), "ana@example.com", "padded password").RequireStatus(http.StatusUnauthorized)
	login(server.NewClient(""), "ana@example.com", " padded password ").RequireStatus(http.StatusOK)
}

func TestLogin_RejectsExtraBytesAfter72BytePassword(t *testing.T) {
	server := testutil.NewServer(t)
	password := strings.Repeat("p", 72)
	register(server, "ana@example.com", password).RequireStatus(http.StatusCreated)

	login(server.NewClient(""), "ana@example.com", password+"x").RequireStatus(http.StatusUnauthorized)
}

func TestLogin_BlocksAccountFor15MinutesAfter10Failures(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	client, email := org.Server.NewClient(""), org.Admin.User.Email
	failLogins(client, email, 10)

	blocked := login(client, email, testutil.Password)
	org.Server.Clock.Advance(15 * time.Minute)

	blocked.AssertError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "900", blocked.Header.Get("Retry-After"))
	login(client, email, testutil.Password).RequireStatus(http.StatusOK)
}

func TestLogin_BlocksAddressAfter100Failures(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	client := org.Server.NewClient("")
	for index := range 10 {
		failLogins(client, fmt.Sprintf("user%d@example.com", index), 10)
	}

	login(client, org.Admin.User.Email, testutil.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestLogin_Checks10ConcurrentFailuresAcrossInstances(t *testing.T) {
	first := testutil.NewServer(t)
	servers := []*testutil.Server{first, first.StartInstance()}

	counts := countStatuses(30, func(index int) *testutil.Response {
		return login(servers[index%2].NewClient(""), "ana@example.com", "wrong password")
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, counts)
}

func TestLogin_DoesNotCountSuccesses(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	for range 11 {
		login(org.Server.NewClient(""), org.Admin.User.Email, testutil.Password).RequireStatus(http.StatusOK)
	}
}

func TestLogin_IgnoresForwardedAddressWithoutTrustedProxy(t *testing.T) {
	server := testutil.NewServer(t)
	failLogins(newForwardedClient(server, "192.0.2.1"), "ana@example.com", 10)

	login(newForwardedClient(server, "192.0.2.2"), "ana@example.com", "wrong password").RequireStatus(http.StatusTooManyRequests)
}

func TestLogin_LimitsEachClientOfTrustedProxySeparately(t *testing.T) {
	org := newServerBehindProxy(t).CreateOrg()
	failLogins(newForwardedClient(org.Server, "192.0.2.1"), org.Admin.User.Email, 10)

	login(newForwardedClient(org.Server, "192.0.2.2"), org.Admin.User.Email, testutil.Password).RequireStatus(http.StatusOK)
}

func TestLogin_LimitsIPv6ClientsByPrefix(t *testing.T) {
	server := newServerBehindProxy(t)
	failLogins(newForwardedClient(server, "2001:db8::1"), "ana@example.com", 10)

	login(newForwardedClient(server, "2001:db8::2"), "ana@example.com", "wrong password").RequireStatus(http.StatusTooManyRequests)
}
