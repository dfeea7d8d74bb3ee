// Package deletion closes accounts and erases their data.
package deletion

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/appleauth"
	"avens/server/internal/booking"
	"avens/server/internal/jobs"
)

// Service holds the dependencies of the package.
type Service struct {
	Pool      *pgxpool.Pool
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Booking   *booking.Service
	AppleAuth *appleauth.Service
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "erase_deleted_users", Schedule: "@hourly", Run: s.eraseDeletedUsers}}
}
