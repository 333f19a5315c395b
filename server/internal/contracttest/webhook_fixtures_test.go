package contracttest

import (
	"strings"

	"daymark/server/internal/testutil"
)

func init() {
	registerResource(func(org *testutil.Org) any {
		return org.CreateWebhook(startReceiver(org), "mark.created").Webhook.ID
	}, "/webhooks/{id}")
	for _, operationID := range []string{"createWebhook", "updateWebhook"} {
		overrides[operationID] = func(org *testutil.Org) testutil.Object { return testutil.Object{"url": startReceiver(org)} }
	}
}

// startReceiver returns an https URL, the only scheme that the default settings accept.
func startReceiver(org *testutil.Org) string {
	return strings.Replace(org.Server.StartReceiver().URL, "http:", "https:", 1)
}
