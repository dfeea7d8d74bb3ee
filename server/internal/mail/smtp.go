// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"avens/server/internal/config"
)

const sendTimeout = 8 * time.Second

// Message is one plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// SMTPMailer opens one connection per message and is safe for concurrent use.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer validates settings without connecting.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendMessage delivers message. Its errors never contain the recipient, so they can be logged.
func (m *SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if errors.Join(envelope.From(m.from), envelope.To(message.To)) != nil {
		return errors.New("sender or recipient address is malformed")
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := m.sendWithTimeout(ctx, envelope)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP server refused the message: %s (code %d)", sendError.Reason, sendError.ErrorCode())
	}
	return err
}

// sendWithTimeout bounds the whole exchange. After dialling, go-mail ignores ctx and restarts its
// own timeout at each stage; that timeout ends the goroutine.
func (m *SMTPMailer) sendWithTimeout(ctx context.Context, envelope *gomail.Msg) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	sendErrors := make(chan error, 1)
	go func() { sendErrors <- m.client.DialAndSendWithContext(ctx, envelope) }()
	select {
	case err := <-sendErrors:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for SMTP server: %w", ctx.Err())
	}
}
