package apikey_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func listKeys(org *testutil.Org) []gen.APIKey {
	return testutil.Decode[gen.APIKeyList](org.Admin.Get("/api-keys"), http.StatusOK).Items
}

func sendRequests(key *testutil.APIKey, requestCount int) {
	for range requestCount {
		key.Get("/api/v1/sites").RequireStatus(http.StatusOK)
	}
}

func TestCreateAPIKey_KeepsOnlyPrefixAndHash(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	key := org.CreateAPIKey()

	secret, hasPrefix := strings.CutPrefix(key.Key, key.Prefix)
	require.True(t, hasPrefix)
	var storedRow string
	require.NoError(t, org.Server.DB.Raw("SELECT api_keys::text FROM api_keys").Scan(&storedRow).Error)
	assert.Contains(t, storedRow, key.Prefix)
	assert.NotContains(t, storedRow, secret)
	assert.NotContains(t, string(org.Admin.Get("/api-keys").Body), secret)
}

func TestCreateAPIKey_RejectsBlankLabel(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	org.Admin.Post("/api-keys", testutil.Object{"label": "  "}).AssertInvalidField("label")
}

func TestListAPIKeys_ShowsLastUse(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	key := org.CreateAPIKey()
	assert.Nil(t, listKeys(org)[0].LastUsedAt)
	org.Server.Clock.Advance(time.Minute)

	sendRequests(key, 1)

	assert.True(t, org.Server.Clock.Now().Equal(*listKeys(org)[0].LastUsedAt))
}

func TestAuthenticate_RejectsMissingAndUnknownKey(t *testing.T) {
	server := testutil.NewServer(t)
	key := server.CreateOrg().CreateAPIKey()

	for _, token := range []string{"", key.Prefix, key.Key + "A"} {
		server.NewClient(token).Get("/api/v1/attendance").AssertError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestRevokeAPIKey_EndsAccess(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	key := org.CreateAPIKey()

	org.Admin.Delete("/api-keys/" + key.ID.String()).RequireStatus(http.StatusNoContent)

	key.Get("/api/v1/attendance").AssertError(http.StatusUnauthorized, "unauthenticated")
	assert.NotNil(t, listKeys(org)[0].RevokedAt)
}

func TestRevokeAPIKey_HidesKeyOfAnotherOrg(t *testing.T) {
	server := testutil.NewServer(t)
	key := server.CreateOrg().CreateAPIKey()

	server.CreateOrg().Admin.Delete("/api-keys/"+key.ID.String()).AssertError(http.StatusNotFound, "not_found")

	sendRequests(key, 1)
}

func TestRateLimit_AllowsSixtyRequestsInAnySixtySeconds(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	key := org.CreateAPIKey()
	sendRequests(key, 1)
	org.Server.Clock.Advance(50 * time.Second)
	sendRequests(key, 59)
	org.Server.Clock.Advance(10 * time.Second)

	sendRequests(key, 1)
	response := key.Get("/api/v1/sites")

	response.AssertError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "50", response.Header.Get("Retry-After"))
}

func TestRateLimit_CountsEachKeyApart(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	sendRequests(org.CreateAPIKey(), 60)

	org.CreateAPIKey().Get("/api/v1/sites").RequireStatus(http.StatusOK)
}

func TestRateLimit_HoldsAcrossInstancesUnderConcurrency(t *testing.T) {
	server := testutil.NewServer(t)
	key := server.CreateOrg().CreateAPIKey()
	clients := []*testutil.Client{key.Client, key.WithServer(server.StartInstance())}

	var acceptedCount atomic.Int32
	var group sync.WaitGroup
	for index := range 80 {
		group.Go(func() {
			if clients[index%2].Get("/api/v1/sites").Status == http.StatusOK {
				acceptedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 60, acceptedCount.Load())
}
