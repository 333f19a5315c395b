package webhook_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func listWebhooks(org *testutil.Org) []gen.Webhook {
	return testutil.Decode[gen.WebhookList](org.Admin.Get("/webhooks"), http.StatusOK).Items
}

func TestCreate_DoesNotStoreTheSecret(t *testing.T) {
	f := newFixture(t, "mark.created")

	var row string
	require.NoError(t, f.server.DB.Raw("SELECT webhooks::text FROM webhooks").Scan(&row).Error)

	assert.Contains(t, row, f.receiver.URL)
	assert.NotContains(t, row, strings.TrimPrefix(f.secret, "whsec_"))
}

func TestCreate_RefusesAnUnusableURL(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	host := strings.TrimPrefix(org.Server.StartReceiver().URL, "http://")

	for _, url := range []string{host, "http://" + host, "ftp://" + host, "https://user:password@" + host, "https://"} {
		org.Admin.Post("/webhooks", testutil.Object{"url": url, "events": []string{"mark.created"}}).
			AssertError(http.StatusUnprocessableEntity, "webhook_url_invalid")
	}
}

func TestCreate_RefusesMissingOrUnknownEvents(t *testing.T) {
	f := newFixture(t, "mark.created")

	for _, events := range [][]string{nil, {}, {"mark.deleted"}} {
		f.Org.Admin.Post("/webhooks", testutil.Object{"url": f.receiver.URL, "events": events}).
			AssertError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestCreate_RefusesAnEleventhWebhook(t *testing.T) {
	f := newFixture(t, "mark.created")
	for range 9 {
		f.Org.CreateWebhook(f.receiver.URL, "mark.created")
	}

	f.Org.Admin.Post("/webhooks", testutil.Object{"url": f.receiver.URL, "events": []string{"mark.created"}}).
		AssertError(http.StatusConflict, "webhook_limit_reached")
}

func TestUpdate_AppliesTheNewURLAndEvents(t *testing.T) {
	f := newFixture(t, "mark.voided")
	newReceiver := f.server.StartReceiver()

	f.Org.Admin.Patch(f.path, testutil.Object{"url": newReceiver.URL, "events": []string{"mark.created"}}).RequireStatus(http.StatusOK)

	f.Mark(nil)
	assert.Empty(t, f.waitForMessages())
	assert.Len(t, newReceiver.ListMessages(), 1)
}

func TestReplaceSecret_SignsWithTheNewSecretOnly(t *testing.T) {
	f := newFixture(t, "mark.created")

	replaced := testutil.Decode[gen.WebhookWithSecret](f.Org.Admin.Post(f.path+"/secret", nil), http.StatusOK)

	sendTest(f.Org, f.path)
	message := f.receiver.ListMessages()[0]
	assert.NoError(t, verifySignature(t, replaced.Secret, message))
	assert.Error(t, verifySignature(t, f.secret, message))
}

func TestDelete_RemovesPendingDeliveries(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.receiver.SetStatus(http.StatusInternalServerError)
	f.Mark(nil)

	f.Org.Admin.Delete(f.path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listWebhooks(f.Org))
	assert.Zero(t, f.server.CountRows("webhook_deliveries"))
}

func TestSendTest_LogsAFailureWithoutARetry(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.receiver.SetStatus(http.StatusUnauthorized)

	delivery := sendTest(f.Org, f.path)

	assert.Equal(t, gen.WebhookDeliveryStatusFailed, delivery.Status)
	assert.Equal(t, new(http.StatusUnauthorized), delivery.ResponseStatus)
	assert.Equal(t, []gen.WebhookDelivery{delivery}, f.listDeliveries())
}

func TestList_ReportsFailingUntilAnAttemptSucceeds(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.receiver.SetStatus(http.StatusInternalServerError)
	sendTest(f.Org, f.path)
	require.True(t, listWebhooks(f.Org)[0].IsFailing)

	f.receiver.SetStatus(http.StatusOK)
	sendTest(f.Org, f.path)

	assert.False(t, listWebhooks(f.Org)[0].IsFailing)
}
