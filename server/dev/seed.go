package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/app"
	"avens/server/internal/httpapi"
)

// The ids of the test logins, which dev/README.md lists, and of a midwife who only offers slots.
var (
	freeUserID          = uuid.MustParse("00000000-0000-4000-8000-000000000001")
	memberUserID        = uuid.MustParse("00000000-0000-4000-8000-000000000002")
	lapsedUserID        = uuid.MustParse("00000000-0000-4000-8000-000000000003")
	midwifeUserID       = uuid.MustParse("00000000-0000-4000-8000-000000000004")
	secondMidwifeUserID = uuid.MustParse("00000000-0000-4000-8000-000000000005")
)

// seeder writes sample data through the domain services, on a clock that it can set to the past.
type seeder struct {
	*httpapi.Handlers
	clock  *clockwork.FakeClock
	now    time.Time
	logger *slog.Logger
}

func (s seeder) setClock(instant time.Time) {
	s.clock.Advance(instant.Sub(s.clock.Now()))
}

// seedDatabase creates the test logins once, and tops up slots and appointments on every start.
func seedDatabase(ctx context.Context, dependencies app.Dependencies) error {
	now := dependencies.Clock.Now()
	clock := clockwork.NewFakeClockAt(now)
	dependencies.Clock = clock
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	s := seeder{Handlers: application.Services, clock: clock, now: now, logger: dependencies.Logger}

	var isSeeded bool
	if err := s.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users)`).Scan(&isSeeded); err != nil {
		return fmt.Errorf("count users: %w", err)
	}
	var steps []func(context.Context) error
	if !isSeeded {
		steps = append(steps, s.releaseScreeningContent, s.seedAccounts, s.seedScores,
			s.seedTracking, s.seedQuizzes, s.seedCare, s.expireLapsedSubscription)
	}
	for _, runStep := range append(steps, s.topUpCare) {
		s.setClock(now)
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}
