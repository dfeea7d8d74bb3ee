// Package call admits the two participants to a video call and relays their signalling.
package call

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/config"
	"avens/server/internal/jobs"
	"avens/server/internal/realtime"
)

// Service holds the dependencies of the package.
type Service struct {
	Pool   *pgxpool.Pool
	Clock  clockwork.Clock
	Logger *slog.Logger
	Hub    *realtime.Hub
	TURN   config.TURN
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	return nil
}
