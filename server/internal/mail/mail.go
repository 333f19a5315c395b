// Package mail sends plain-text e-mail through the organisation's SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

const (
	submissionPort    = 587
	submissionTLSPort = 465
)

// ErrNotConfigured reports that SMTP_URL is not set.
var ErrNotConfigured = errors.New("mail is not configured")

// The URL may hold a password, so this error does not repeat it.
var errInvalidURL = errors.New("invalid SMTP_URL: expected smtp:// or smtps://, then [user:password@]host[:port]")

// Message is an e-mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender sends each message over a new connection. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a sender for smtpURL, or one that is not configured when smtpURL is empty.
//
// smtps:// uses TLS from the start, on port 465 by default. smtp:// requires STARTTLS, on port 587
// by default, unless the host is this machine or the URL ends in ?tls=none.
func NewSender(smtpURL, from string) (*Sender, error) {
	if smtpURL == "" {
		return &Sender{}, nil
	}
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("invalid MAIL_FROM %q: %w", from, err)
	}
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" {
		return nil, errInvalidURL
	}
	options, err := buildClientOptions(address)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(address.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildClientOptions(address *url.URL) ([]gomail.Option, error) {
	var options []gomail.Option
	port, authType := submissionPort, gomail.SMTPAuthAutoDiscover
	switch {
	case address.Scheme == "smtps":
		options, port = append(options, gomail.WithSSL()), submissionTLSPort
	case address.Scheme != "smtp":
		return nil, errInvalidURL
	case address.Query().Get("tls") == "none" || isLoopback(address.Hostname()):
		options, authType = append(options, gomail.WithTLSPolicy(gomail.NoTLS)), gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}

	if address.Port() != "" {
		var err error
		if port, err = strconv.Atoi(address.Port()); err != nil {
			return nil, errInvalidURL
		}
	}
	options = append(options, gomail.WithPort(port))

	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return options, nil
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

// IsConfigured reports whether Send can be used.
func (s *Sender) IsConfigured() bool {
	return s.client != nil
}

// Send delivers message to the SMTP server. Call it from a job, so that a failure is retried.
func (s *Sender) Send(ctx context.Context, message Message) error {
	if !s.IsConfigured() {
		return ErrNotConfigured
	}
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(email.From(s.from), email.To(message.To)); err != nil {
		return fmt.Errorf("address message: %w", err)
	}
	// A subject may quote users' text, which can contain line breaks.
	email.Subject(strings.Join(strings.Fields(message.Subject), " "))
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send message: %w", err)
	}
	return nil
}
