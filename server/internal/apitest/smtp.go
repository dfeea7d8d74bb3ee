package apitest

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/config"
)

// RejectedRecipient is the one address that StartSMTPServer's server refuses.
const RejectedRecipient = "rejected@example.com"

// StartSMTPServer listens on loopback and sends each message it accepts to the returned channel.
func StartSMTPServer(t testing.TB) (config.SMTP, <-chan string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	messages := make(chan string, 100)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{messages}, nil }))
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		assert.ErrorIs(t, <-serveErrors, net.ErrClosed)
	})

	port := listener.Addr().(*net.TCPAddr).Port
	return config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "Avens <hello@example.com>"}, messages
}

type smtpSession struct {
	messages chan<- string
}

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }

func (smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	return nil
}

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- string(content)
	return err
}
