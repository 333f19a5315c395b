package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/mail"
	"daymark/server/internal/testutil"
)

var message = mail.Message{To: "ana@example.com", Subject: "Estación sin conexión", Body: "Recepción lleva 20 minutos sin conexión.\n.\nDaymark"}

func sendMessage(t *testing.T, smtpURL string, message mail.Message) error {
	sender, err := mail.NewSender(smtpURL, testutil.MailFrom)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSend_DeliversUnicodeText(t *testing.T) {
	inbox := testutil.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, inbox.URL, message))

	received := inbox.ListMessages()
	require.Len(t, received, 1)
	assert.Equal(t, []string{message.To}, received[0].Recipients)
	assert.Equal(t, message.Subject, received[0].Subject)
	assert.Equal(t, message.Body, received[0].Body)
}

func TestSend_AuthenticatesWithCredentialsFromURL(t *testing.T) {
	inbox := testutil.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, strings.Replace(inbox.URL, "//", "//daymark:p%40ss@", 1), message))

	assert.Equal(t, "daymark:p@ss", inbox.ListMessages()[0].Login)
}

func TestSend_KeepsLineBreakInSubjectOutOfHeaders(t *testing.T) {
	inbox := testutil.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, inbox.URL, mail.Message{To: message.To, Subject: "Depot\r\nBcc: other@example.com"}))

	received := inbox.ListMessages()[0]
	assert.Equal(t, "Depot Bcc: other@example.com", received.Subject)
	assert.Empty(t, received.Header.Get("Bcc"))
}

func TestSend_ReturnsRefusal(t *testing.T) {
	inbox := testutil.StartSMTPServer(t)
	inbox.SetRefusing(true)

	assert.ErrorContains(t, sendMessage(t, inbox.URL, message), "temporary failure")
}

func TestSend_RefusesPlainServerForSMTPS(t *testing.T) {
	inbox := testutil.StartSMTPServer(t)

	assert.Error(t, sendMessage(t, strings.Replace(inbox.URL, "smtp:", "smtps:", 1), message))
	assert.Empty(t, inbox.ListMessages())
}

func TestSend_FailsWithoutURL(t *testing.T) {
	assert.ErrorIs(t, sendMessage(t, "", message), mail.ErrNotConfigured)
}

func TestNewSender_RejectsInvalidURLWithoutRepeatingPassword(t *testing.T) {
	for _, smtpURL := range []string{"https://user:hunter2@mail.invalid", "smtp://user:hunter2@mail.invalid:port", "user:hunter2@mail.invalid"} {
		_, err := mail.NewSender(smtpURL, testutil.MailFrom)

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestNewSender_RequiresFromAddress(t *testing.T) {
	_, err := mail.NewSender("smtp://mail.invalid", "")

	assert.ErrorContains(t, err, "MAIL_FROM")
}
