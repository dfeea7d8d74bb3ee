// Package booking manages centres, slots and appointments.
package booking

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/jobs"
	"avens/server/internal/mail"
)

// Mailer delivers booking notices.
type Mailer interface {
	SendMessage(ctx context.Context, message mail.Message) error
}

// Service holds the dependencies of the package.
type Service struct {
	Pool   *pgxpool.Pool
	Clock  clockwork.Clock
	Logger *slog.Logger
	Mailer Mailer
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	return nil
}
