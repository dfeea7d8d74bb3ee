package main

import (
	"context"
	"log/slog"

	"avens/server/internal/mail"
)

type logMailer struct {
	logger *slog.Logger
}

func (m logMailer) SendMessage(ctx context.Context, message mail.Message) error {
	m.logger.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}
