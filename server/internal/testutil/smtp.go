package testutil

import (
	"crypto/tls"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
)

// MailFrom is the sender address of a server that is configured with SMTPServer.Configure.
const MailFrom = "daymark@example.com"

// SMTPServer is a local SMTP server that keeps the messages it receives.
type SMTPServer struct {
	URL string

	mutex      sync.Mutex
	messages   []ReceivedMessage
	isRefusing bool
}

// ReceivedMessage is a decoded plain-text message.
type ReceivedMessage struct {
	// Login is "user:password" when the client authenticated.
	Login string
	// IsEncrypted reports that the login and the message both arrived over TLS.
	IsEncrypted bool
	Recipients  []string
	Header      mail.Header
	Subject     string
	Body        string
}

// StartSMTPServer starts a server on a loopback port, which is closed after the test.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return serveSMTP(t, "smtp", listener, nil)
}

// StartSTARTTLSServer is StartSMTPServer with the STARTTLS extension.
func StartSTARTTLSServer(t testing.TB, certificate tls.Certificate) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return serveSMTP(t, "smtp", listener, &tls.Config{Certificates: []tls.Certificate{certificate}})
}

// StartSMTPSServer is StartSMTPServer with TLS from the start of each connection.
func StartSMTPSServer(t testing.TB, certificate tls.Certificate) *SMTPServer {
	t.Helper()
	listener, err := tls.Listen("tcp", "127.0.0.1:0", &tls.Config{Certificates: []tls.Certificate{certificate}})
	require.NoError(t, err)
	return serveSMTP(t, "smtps", listener, nil)
}

func serveSMTP(t testing.TB, scheme string, listener net.Listener, startTLSConfig *tls.Config) *SMTPServer {
	inbox := &SMTPServer{URL: scheme + "://" + listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &smtpSession{inbox: inbox, isEncrypted: isEncrypted}, nil
	}))
	server.TLSConfig = startTLSConfig
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.
	t.Cleanup(func() { _ = listener.Close() })
	return inbox
}

// Configure is an argument for NewServer that sends the server's mail here.
func (s *SMTPServer) Configure(options *app.Options) {
	options.Config.SMTPURL, options.Config.MailFrom = s.URL, MailFrom
}

// ListMessages returns the messages received so far.
func (s *SMTPServer) ListMessages() []ReceivedMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// SetRefusing makes the server answer messages with a temporary failure, or accept them again.
func (s *SMTPServer) SetRefusing(isRefusing bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isRefusing = isRefusing
}

type smtpSession struct {
	inbox       *SMTPServer
	isEncrypted bool
	login       string
	recipients  []string
}

func (s *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.login = username + ":" + password
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}

	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	if s.inbox.isRefusing {
		return &smtp.SMTPError{Code: 451, Message: "temporary failure"}
	}
	s.inbox.messages = append(s.inbox.messages, ReceivedMessage{
		Login: s.login, IsEncrypted: s.isEncrypted, Recipients: s.recipients, Header: message.Header, Subject: subject,
		Body: strings.TrimSpace(strings.ReplaceAll(string(body), "\r\n", "\n")),
	})
	return nil
}
