// Package booking manages centres, slots and appointments.
//
// A patient's user row guards her appointment count, and a midwife's guards her slots and
// appointments. Every transaction locks in the same order: patient, midwives by id, slot.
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
	return []jobs.Job{
		{Name: "release_expired_holds", Schedule: "@every 1m", Run: s.releaseExpiredHolds},
		{Name: "send_booking_notices", Schedule: "@every 15s", Run: s.sendNotices},
	}
}
