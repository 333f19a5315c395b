//go:debug x509usefallbackroots=1
package mail_test

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"net"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

// getTrustedCertificate returns the only root of this process. The go:debug line above makes the
// fallback roots replace the system's, and they can be set only once.
var getTrustedCertificate = sync.OnceValues(func() (tls.Certificate, error) {
	certificate, err := createCertificate()
	if err == nil {
		roots := x509.NewCertPool()
		roots.AddCert(certificate.Leaf)
		x509.SetFallbackRoots(roots)
	}
	return certificate, err
})

// createCertificate returns a self-signed certificate for 127.0.0.1 and 0.0.0.0.
func createCertificate() (tls.Certificate, error) {
	publicKey, privateKey, err := ed25519.GenerateKey(rand.Reader)
	if err != nil {
		return tls.Certificate{}, err
	}
	template := &x509.Certificate{IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1), net.IPv4zero}, NotAfter: time.Now().Add(24 * time.Hour)}
	encoded, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	if err != nil {
		return tls.Certificate{}, err
	}
	leaf, err := x509.ParseCertificate(encoded)
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: privateKey, Leaf: leaf}, err
}

func TestSend_AuthenticatesAndDeliversOverTLS(t *testing.T) {
	certificate, err := getTrustedCertificate()
	require.NoError(t, err)
	inbox := testutil.StartSMTPSServer(t, certificate)

	require.NoError(t, sendMessage(t, strings.Replace(inbox.URL, "//", "//daymark:secret@", 1), message))

	assert.Equal(t, "daymark:secret", inbox.ListMessages()[0].Login)
}

func TestSend_RefusesUntrustedCertificate(t *testing.T) {
	certificate, err := createCertificate()
	require.NoError(t, err)

	err = sendMessage(t, testutil.StartSMTPSServer(t, certificate).URL, message)

	assert.ErrorContains(t, err, "certificate")
}

// getNonLoopbackURL addresses inbox as 0.0.0.0, with a login. Go dials that address on the local
// system, while the sender treats it as any remote host and so requires STARTTLS.
func getNonLoopbackURL(inbox *testutil.SMTPServer) string {
	return strings.Replace(inbox.URL, "127.0.0.1", "daymark:secret@0.0.0.0", 1)
}

func TestSend_AuthenticatesAndDeliversAfterSTARTTLS(t *testing.T) {
	certificate, err := getTrustedCertificate()
	require.NoError(t, err)
	inbox := testutil.StartSTARTTLSServer(t, certificate)

	require.NoError(t, sendMessage(t, getNonLoopbackURL(inbox), message))

	received := inbox.ListMessages()
	require.Len(t, received, 1)
	assert.True(t, received[0].IsEncrypted)
	assert.Equal(t, "daymark:secret", received[0].Login)
}

func TestSend_RefusesUntrustedCertificateAfterSTARTTLS(t *testing.T) {
	certificate, err := createCertificate()
	require.NoError(t, err)
	inbox := testutil.StartSTARTTLSServer(t, certificate)

	assert.ErrorContains(t, sendMessage(t, getNonLoopbackURL(inbox), message), "certificate")
	assert.Empty(t, inbox.ListMessages())
}

func TestSend_RefusesServerWithoutSTARTTLS(t *testing.T) {
	inbox := testutil.StartSMTPServer(t)

	assert.ErrorContains(t, sendMessage(t, getNonLoopbackURL(inbox), message), "STARTTLS")
	assert.Empty(t, inbox.ListMessages())
}

func TestSend_SkipsSTARTTLSWithTLSNone(t *testing.T) {
	certificate, err := createCertificate()
	require.NoError(t, err)
	inbox := testutil.StartSTARTTLSServer(t, certificate)

	require.NoError(t, sendMessage(t, getNonLoopbackURL(inbox)+"?tls=none", message))

	received := inbox.ListMessages()
	require.Len(t, received, 1)
	assert.False(t, received[0].IsEncrypted)
}
