// Package auth signs users in and checks their sessions.
package auth

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/jobs"
	"avens/server/internal/mail"
	"avens/server/internal/ratelimit"
)

// Mailer delivers sign-in codes.
type Mailer interface {
	SendMessage(ctx context.Context, message mail.Message) error
}

// Service holds the dependencies of sign-in.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clockwork.Clock
	Limiter       *ratelimit.Limiter
	Mailer        Mailer
	GenerateCode  func() (string, error)
	BcryptCost    int
	SessionSecret []byte
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "delete_expired_codes", Schedule: "@every 5m", Run: s.deleteExpiredCodes},
		{Name: "delete_idle_sessions", Schedule: "@hourly", Run: s.deleteIdleSessions},
	}
}
