// Package app wires the services together for both entry points and the tests.
package app

import (
	"log/slog"
	"net/http"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/account"
	"avens/server/internal/appleauth"
	"avens/server/internal/auth"
	"avens/server/internal/booking"
	"avens/server/internal/call"
	"avens/server/internal/config"
	"avens/server/internal/deletion"
	"avens/server/internal/exam"
	"avens/server/internal/httpapi"
	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/quiz"
	"avens/server/internal/ratelimit"
	"avens/server/internal/realtime"
	"avens/server/internal/record"
	"avens/server/internal/screening"
	"avens/server/internal/subscription"
	"avens/server/internal/tracking"
)

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	Pool                *pgxpool.Pool
	Clock               clockwork.Clock
	Logger              *slog.Logger
	Mailer              auth.Mailer
	Stores              map[openapi.StorePlatform]subscription.Store
	AppleIdentity       appleauth.IdentityProvider
	GenerateCode        func() (string, error)
	BcryptCost          int
	RateLimitMultiplier int
	SessionSecret       []byte
	TrustedProxies      []string
	TURN                config.TURN
}

// App is one replica of the server.
type App struct {
	Services *httpapi.Handlers
	Jobs     []jobs.Job
	Handler  http.Handler
	logger   *slog.Logger
}

// New builds a replica. It starts nothing: see Serve.
func New(dependencies Dependencies) (*App, error) {
	pool, clock, logger := dependencies.Pool, dependencies.Clock, dependencies.Logger
	limiter := ratelimit.NewLimiter(pool, clock, dependencies.RateLimitMultiplier)

	services := &httpapi.Handlers{
		Pool:    pool,
		Hub:     realtime.NewHub(pool, clock, logger),
		Account: &account.Service{Pool: pool, Clock: clock},
		Auth: &auth.Service{
			Pool: pool, Clock: clock, Limiter: limiter, Mailer: dependencies.Mailer,
			GenerateCode: dependencies.GenerateCode, BcryptCost: dependencies.BcryptCost, SessionSecret: dependencies.SessionSecret,
		},
		Booking:      &booking.Service{Pool: pool, Clock: clock, Logger: logger, Mailer: dependencies.Mailer},
		Exam:         &exam.Service{Pool: pool, Clock: clock},
		Quiz:         &quiz.Service{Pool: pool, Clock: clock},
		Screening:    &screening.Service{Pool: pool, Clock: clock},
		Subscription: &subscription.Service{Pool: pool, Clock: clock, Logger: logger, Limiter: limiter, Stores: dependencies.Stores},
		Tracking:     &tracking.Service{Pool: pool, Clock: clock},
	}
	services.AppleAuth = &appleauth.Service{
		Pool: pool, Clock: clock, Logger: logger, Limiter: limiter, Auth: services.Auth, Provider: dependencies.AppleIdentity,
	}
	services.Call = &call.Service{Pool: pool, Clock: clock, TURN: dependencies.TURN}
	services.Deletion = &deletion.Service{
		Pool: pool, Clock: clock, Logger: logger, Booking: services.Booking, AppleAuth: services.AppleAuth,
	}
	services.Record = &record.Service{
		Pool: pool, Clock: clock,
		Screening: services.Screening, Tracking: services.Tracking, Booking: services.Booking, Exam: services.Exam,
	}

	handler, err := httpapi.NewRouter(services, clock, logger, dependencies.TrustedProxies)
	if err != nil {
		return nil, err
	}
	allJobs := slices.Concat(limiter.ListJobs(), services.Hub.ListJobs(), services.Auth.ListJobs(), services.AppleAuth.ListJobs(),
		services.Subscription.ListJobs(), services.Booking.ListJobs(), services.Call.ListJobs(), services.Deletion.ListJobs())
	return &App{Services: services, Jobs: allJobs, Handler: handler, logger: logger}, nil
}
