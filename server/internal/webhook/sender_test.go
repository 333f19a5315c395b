package webhook_test

import (
	"net"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// startTLSReceiver starts a loopback server with a self-signed certificate and counts its connections.
func startTLSReceiver(t *testing.T) (url string, connectionCount *atomic.Int32) {
	connectionCount = &atomic.Int32{}
	receiver := httptest.NewUnstartedServer(http.NotFoundHandler())
	receiver.Config.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateNew {
			connectionCount.Add(1)
		}
	}
	receiver.StartTLS()
	t.Cleanup(receiver.Close)
	return receiver.URL, connectionCount
}

func TestSend_DoesNotConnectToLoopbackByDefault(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	url, connectionCount := startTLSReceiver(t)

	delivery := sendTest(org, getPath(org.CreateWebhook(url, "mark.created")))

	assert.Equal(t, new(gen.WebhookFailureAddressNotAllowed), delivery.Failure)
	assert.Zero(t, connectionCount.Load())
}

func TestSend_RefusesAnUntrustedCertificate(t *testing.T) {
	org := testutil.NewServer(t, testutil.AllowLoopbackWebhooks).CreateOrg()
	url, _ := startTLSReceiver(t)

	delivery := sendTest(org, getPath(org.CreateWebhook(url, "mark.created")))

	assert.Equal(t, new(gen.WebhookFailureCertificateInvalid), delivery.Failure)
}

func TestSend_FollowsNoRedirect(t *testing.T) {
	f := newFixture(t, "mark.created")
	redirectTarget := f.server.StartReceiver()
	f.receiver.SetHandler(http.RedirectHandler(redirectTarget.URL, http.StatusTemporaryRedirect).ServeHTTP)

	delivery := sendTest(f.Org, f.path)

	assert.Equal(t, new(gen.WebhookFailureRedirect), delivery.Failure)
	assert.Empty(t, redirectTarget.ListMessages())
}

func TestSend_ReportsADroppedConnection(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.receiver.SetHandler(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	assert.Equal(t, new(gen.WebhookFailureConnectionFailed), sendTest(f.Org, f.path).Failure)
}
