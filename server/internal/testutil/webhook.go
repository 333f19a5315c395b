package testutil

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"slices"
	"sync"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/httpapi/gen"
)

// AllowLoopbackWebhooks lets the server deliver to the receivers that a test starts.
func AllowLoopbackWebhooks(options *app.Options) {
	options.Config.WebhookAllowedRanges = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
}

// Receiver is a webhook receiver on a loopback port.
type Receiver struct {
	URL string

	mutex    sync.Mutex
	respond  http.HandlerFunc
	messages []WebhookMessage
}

// WebhookMessage is a request that a Receiver has read.
type WebhookMessage struct {
	Type   string          `json:"type"`
	Data   json.RawMessage `json:"data"`
	Header http.Header     `json:"-"`
	Body   []byte          `json:"-"`
}

// StartReceiver starts a receiver that answers 200 and is stopped after the test.
func (s *Server) StartReceiver() *Receiver {
	receiver := &Receiver{}
	receiver.SetStatus(http.StatusOK)
	listener := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(s.t, err)
		message := WebhookMessage{Header: request.Header, Body: body}
		assert.NoError(s.t, json.Unmarshal(body, &message))

		receiver.mutex.Lock()
		receiver.messages = append(receiver.messages, message)
		respond := receiver.respond
		receiver.mutex.Unlock()
		respond(writer, request)
	}))
	s.t.Cleanup(listener.Close)
	receiver.URL = listener.URL
	return receiver
}

// SetHandler makes respond answer the later requests.
func (r *Receiver) SetHandler(respond http.HandlerFunc) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.respond = respond
}

// SetStatus answers the later requests with status.
func (r *Receiver) SetStatus(status int) {
	r.SetHandler(func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) })
}

// ListMessages returns the requests so far, in order of arrival.
func (r *Receiver) ListMessages() []WebhookMessage {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

// CreateWebhook adds a webhook for events, of which there is at least one.
func (o *Org) CreateWebhook(url string, events ...string) gen.WebhookWithSecret {
	o.Server.t.Helper()
	require.NotEmpty(o.Server.t, events)
	return Decode[gen.WebhookWithSecret](o.Admin.Post("/webhooks", Object{"url": url, "events": events}), http.StatusCreated)
}
