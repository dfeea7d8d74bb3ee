package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/config"
	"avens/server/internal/mail"
)

func sendMessage(t *testing.T, settings config.SMTP, message mail.Message) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.SendMessage(t.Context(), message)
}

func TestSendMessageDeliversBody(t *testing.T) {
	t.Parallel()
	settings, messages := apitest.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, settings, mail.Message{To: "maya@example.com", Subject: "Code", Body: "004217"}))

	assert.Contains(t, <-messages, "004217")
}

func TestSubjectCannotAddHeader(t *testing.T) {
	t.Parallel()
	settings, messages := apitest.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, settings, mail.Message{To: "maya@example.com", Subject: "Code\r\nBcc: other@example.com"}))

	assert.NotContains(t, <-messages, "\r\nBcc:")
}

func TestSendErrorOmitsRecipient(t *testing.T) {
	t.Parallel()
	settings, _ := apitest.StartSMTPServer(t)

	err := sendMessage(t, settings, mail.Message{To: apitest.RejectedRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), apitest.RejectedRecipient)
}

func TestStartTLSRefusesServerWithoutEncryption(t *testing.T) {
	t.Parallel()
	settings, _ := apitest.StartSMTPServer(t)
	settings.Security = "starttls"

	assert.ErrorContains(t, sendMessage(t, settings, mail.Message{To: "maya@example.com"}), "STARTTLS")
}
