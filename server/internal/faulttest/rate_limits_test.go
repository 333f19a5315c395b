//go:build linux && heavy

package faulttest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

// overlongPassword passes the schema and exceeds bcrypt's 72 bytes, so an attempt counts without a hash.
var overlongPassword = strings.Repeat("é", 40)

func TestRateLimits_HoldAcrossInstancesWithinMemoryTarget(t *testing.T) {
	_, first, second, org := startTwoInstances(t)
	anonymous, marker := first.api.NewClient(""), addMarker(org)
	org.UpdateSettings(testutil.Object{"employeeModeAllowed": true})
	account := org.Join(testutil.GenerateEmail())
	enrollment := org.Enroll(account, testutil.Object{"code": "1042"})
	org.Admin.Post("/enrollments/"+enrollment.ID.String()+"/approve", nil).RequireStatus(http.StatusOK)

	limits := []struct {
		name   string
		limit  int
		client *testutil.Client
		send   func(*testutil.Client, int) *testutil.Response
	}{
		{"requests with this API key", 60, org.CreateAPIKey().Client, func(c *testutil.Client, _ int) *testutil.Response {
			return c.Get("/api/v1/employees")
		}},
		{"marks from one employee account", 200, account.Client, func(c *testutil.Client, index int) *testutil.Response {
			at := time.Now().Add(time.Duration(index-300) * 4 * time.Hour)
			return c.PostForm("/marks", marker.BuildForm(testutil.Object{"at": at, "sentAt": time.Now(), "offline": true}))
		}},
		{"failed sign-ins for this account", 10, anonymous, func(c *testutil.Client, _ int) *testutil.Response {
			return c.Post("/auth/login", testutil.Object{"email": org.Admin.User.Email, "password": overlongPassword})
		}},
		{"failed sign-ins from this address", 100, anonymous, func(c *testutil.Client, _ int) *testutil.Response {
			return c.Post("/auth/login", testutil.Object{"email": testutil.GenerateEmail(), "password": overlongPassword})
		}},
		{"failed kiosk exits", 5, marker.Station.Client, func(c *testutil.Client, _ int) *testutil.Response {
			return c.Post("/devices/verify-admin", testutil.Object{"password": overlongPassword})
		}},
		{"failed pairing codes", 10, anonymous, func(c *testutil.Client, _ int) *testutil.Response { return c.Pair("123456") }},
		{"new organisations from this address", 100, anonymous, func(c *testutil.Client, _ int) *testutil.Response {
			return c.Post("/auth/register-org", testutil.Object{
				"email": testutil.GenerateEmail(), "password": overlongPassword, "orgName": "Harbour Bakery", "timeZone": "UTC",
			})
		}},
		{"joins from this address", 1000, anonymous, func(c *testutil.Client, _ int) *testutil.Response {
			return c.Post("/auth/join", testutil.Object{"email": testutil.GenerateEmail(), "password": overlongPassword, "joinCode": org.JoinCode})
		}},
	}
	for limitIndex, testCase := range limits {
		// The test is the trusted proxy, and gives each case its own client address.
		client := testCase.client.WithHeader("X-Forwarded-For", fmt.Sprintf("127.0.1.%d", limitIndex+1))
		clients := []*testutil.Client{client.WithServer(first.api), client.WithServer(second.api)}
		for index := range testCase.limit {
			require.NotEqual(t, http.StatusTooManyRequests, testCase.send(clients[index%2], index).Status, testCase.name)
		}

		refusal := testCase.send(clients[0], testCase.limit)

		assert.Contains(t, refusal.AssertError(http.StatusTooManyRequests, "rate_limited").Message, testCase.name)
		assert.NotEmpty(t, refusal.Header.Get("Retry-After"), testCase.name)
	}
	assert.LessOrEqual(t, first.readPeakMemoryMiB(), memoryTargetMiB)
}

func TestPairing_NeedsConfirmationPastFiftyFailuresAcrossInstances(t *testing.T) {
	_, first, second, org := startTwoInstances(t)
	clients := []*testutil.Client{first.api.NewClient(""), second.api.NewClient("")}

	for index := range 51 {
		client := clients[index%2].WithHeader("X-Forwarded-For", fmt.Sprintf("127.0.1.%d", index+1))
		client.Pair("123456").RequireStatus(http.StatusUnprocessableEntity)
	}

	clients[0].Pair(org.CreatePairingCode(org.SiteID).Code).RequireStatus(http.StatusAccepted)
}
