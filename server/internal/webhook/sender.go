package webhook

import (
	"bytes"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"strconv"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
)

const (
	// requestTimeout is below the app's 15 seconds, so that a test's timeout reaches the screen.
	requestTimeout        = 10 * time.Second
	idleConnectionTimeout = 30 * time.Second
	maxResponseBytes      = 16 << 10
)

var errURLInvalid = apperror.New(apperror.Invalid, "webhook_url_invalid", "url must be an https URL without a user name or password").
	WithField("url", "must be an https URL without a user name or password")

// sender posts signed messages. It follows no redirect and uses no proxy.
type sender struct {
	clientByScheme map[string]*http.Client
}

// message is one signed request.
type message struct {
	id     string
	url    string
	secret string
	sentAt time.Time
	body   []byte
}

// outcome is the result of one attempt. failure is nil when the receiver accepted the message.
type outcome struct {
	responseStatus *int
	failure        *model.DeliveryFailure
}

func newSender(allowedRanges []netip.Prefix) sender {
	clientByScheme := map[string]*http.Client{"https": newClient(addressPolicy{allowsPublic: true, allowedRanges: allowedRanges})}
	// Unencrypted messages never leave the operator's own ranges.
	if len(allowedRanges) > 0 {
		clientByScheme["http"] = newClient(addressPolicy{allowedRanges: allowedRanges})
	}
	return sender{clientByScheme: clientByScheme}
}

func newClient(policy addressPolicy) *http.Client {
	return &http.Client{
		Timeout:       requestTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		Transport: &http.Transport{
			// A proxy would resolve the host itself, out of the policy's reach.
			Proxy:                  nil,
			DialContext:            (&net.Dialer{Timeout: requestTimeout, Control: policy.checkDial}).DialContext,
			TLSHandshakeTimeout:    requestTimeout,
			MaxIdleConnsPerHost:    batchSize,
			IdleConnTimeout:        idleConnectionTimeout,
			MaxResponseHeaderBytes: maxResponseBytes,
		},
	}
}

func (s sender) validateURL(text string) error {
	parsed, err := url.Parse(text)
	if err != nil || s.clientByScheme[parsed.Scheme] == nil || parsed.Hostname() == "" || parsed.User != nil {
		return errURLInvalid
	}
	return nil
}

// send reports the receiver's faults in the outcome, and only its own as an error.
func (s sender) send(ctx context.Context, sent message) (outcome, error) {
	request, err := buildRequest(ctx, sent)
	if err != nil {
		return outcome{}, fmt.Errorf("build request of delivery %s: %w", sent.id, err)
	}
	client, isSchemeAllowed := s.clientByScheme[request.URL.Scheme]
	if !isSchemeAllowed {
		return outcome{failure: new(model.FailureAddressNotAllowed)}, nil
	}
	response, err := client.Do(request)
	if err != nil {
		// A request that a shutdown cancelled is not an attempt.
		return outcome{failure: new(classifyError(err))}, ctx.Err()
	}
	defer response.Body.Close()
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes) // Only a drained connection is reused.

	result := outcome{responseStatus: &response.StatusCode}
	switch response.StatusCode / 100 {
	case 2:
	case 3:
		result.failure = new(model.FailureRedirect)
	default:
		result.failure = new(model.FailureErrorStatus)
	}
	return result, nil
}

func buildRequest(ctx context.Context, sent message) (*http.Request, error) {
	signer, err := standardwebhooks.NewWebhook(sent.secret)
	if err != nil {
		return nil, err
	}
	signature, err := signer.Sign(sent.id, sent.sentAt, sent.body)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, sent.url, bytes.NewReader(sent.body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("User-Agent", "Daymark-Webhooks")
	request.Header.Set(standardwebhooks.HeaderWebhookID, sent.id)
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(sent.sentAt.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return request, nil
}

func classifyError(err error) model.DeliveryFailure {
	var (
		dnsError         *net.DNSError
		certificateError *tls.CertificateVerificationError
		networkError     net.Error
	)
	switch {
	case errors.Is(err, errAddressNotAllowed):
		return model.FailureAddressNotAllowed
	case errors.As(err, &dnsError):
		return model.FailureHostNotFound
	case errors.As(err, &certificateError):
		return model.FailureCertificateInvalid
	case errors.As(err, &networkError) && networkError.Timeout():
		return model.FailureTimeout
	default:
		return model.FailureConnectionFailed
	}
}
