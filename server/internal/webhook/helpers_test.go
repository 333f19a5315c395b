package webhook_test

import (
	"encoding/json"
	"net/http"
	"testing"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// fixture is an organisation with an employee, a station and a webhook, on a server that runs jobs.
type fixture struct {
	*testutil.Marker
	server   *testutil.Server
	redis    *testutil.Redis
	receiver *testutil.Receiver
	path     string
	secret   string
}

func newFixture(t *testing.T, events ...string) fixture {
	server := testutil.NewServer(t, testutil.AllowLoopbackWebhooks)
	org := server.CreateOrg()
	f := fixture{
		Marker:   org.AddMarker(org.PairStation(), "1042", "Amara Okafor"),
		server:   server,
		redis:    testutil.StartRedis(t),
		receiver: server.StartReceiver(),
	}
	created := org.CreateWebhook(f.receiver.URL, events...)
	f.path, f.secret = getPath(created), created.Secret
	server.StartJobs(f.redis)
	t.Cleanup(server.Stop) // The workers stop before their Redis does.
	return f
}

func getPath(created gen.WebhookWithSecret) string {
	return "/webhooks/" + created.Webhook.ID.String()
}

// waitForMessages attempts every due delivery and returns all requests so far.
func (f fixture) waitForMessages() []testutil.WebhookMessage {
	f.server.WaitForJobs() // A schedule may record an event after the last relay of this wait.
	f.server.WaitForJobs()
	return f.receiver.ListMessages()
}

func (f fixture) listDeliveries() []gen.WebhookDelivery {
	return testutil.Decode[gen.WebhookDeliveryList](f.Org.Admin.Get(f.path+"/deliveries?limit=1000"), http.StatusOK).Items
}

func sendTest(org *testutil.Org, path string) gen.WebhookDelivery {
	return testutil.Decode[gen.WebhookDelivery](org.Admin.Post(path+"/test", nil), http.StatusOK)
}

func decodeData[T any](t *testing.T, messages []testutil.WebhookMessage) []T {
	records := make([]T, len(messages))
	for index, message := range messages {
		require.NoError(t, json.Unmarshal(message.Data, &records[index]))
	}
	return records
}

// verifySignature ignores the timestamp's age, because it comes from the fake clock.
func verifySignature(t *testing.T, secret string, message testutil.WebhookMessage) error {
	verifier, err := standardwebhooks.NewWebhook(secret)
	require.NoError(t, err)
	return verifier.VerifyIgnoringTimestamp(message.Body, message.Header)
}
