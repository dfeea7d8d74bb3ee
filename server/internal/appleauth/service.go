// Package appleauth signs users in with Apple.
package appleauth

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/auth"
	"avens/server/internal/jobs"
	"avens/server/internal/ratelimit"
)

// IdentityProvider is Apple's identity service.
type IdentityProvider any

// Service holds the dependencies of the package.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Limiter *ratelimit.Limiter
	Auth    *auth.Service
	// Provider is nil when Apple sign-in is not configured.
	Provider IdentityProvider
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	return nil
}
