// Package call admits the two participants to a video call and relays their signalling.
package call

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/booking"
	"avens/server/internal/config"
	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/realtime"
)

// channelLifetime is how long after the start an issued channel and TURN credential work. It
// exceeds the join window, so that a call that began late can recover from a drop.
const channelLifetime = booking.JoinClosesAfter + time.Hour

// Service holds the dependencies of the package.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clockwork.Clock
	TURN  config.TURN
}

type appointment struct {
	ID        uuid.UUID
	PatientID uuid.UUID
	MidwifeID uuid.UUID
}

func (a appointment) getPeerID(userID uuid.UUID) uuid.UUID {
	if userID == a.PatientID {
		return a.MidwifeID
	}
	return a.PatientID
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "announce_call_windows", Schedule: "@every 15s", Run: s.announceCallWindows},
		{Name: "delete_expired_calls", Schedule: "@hourly", Run: s.deleteExpiredCalls},
	}
}

func (s *Service) announceCallWindows(ctx context.Context) error {
	now := s.Clock.Now()
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		appointments, err := postgres.QueryAll[appointment](ctx, tx, `
			WITH announced AS (
				INSERT INTO call_announcements (appointment_id, starts_at)
				SELECT id, starts_at FROM appointments
				WHERE status = 'booked' AND mode = 'video' AND starts_at BETWEEN $1 AND $2
				ON CONFLICT DO NOTHING
				RETURNING appointment_id)
			SELECT a.id, a.patient_id, a.midwife_id FROM announced JOIN appointments a ON a.id = appointment_id`,
			now.Add(-booking.JoinClosesAfter), now.Add(booking.JoinOpensBefore))
		if err != nil {
			return fmt.Errorf("record open call windows: %w", err)
		}
		for _, current := range appointments {
			event := openapi.ServerEvent{Type: openapi.ServerEventTypeCallWindowOpened, AppointmentID: &current.ID}
			if err := realtime.PublishToUsers(ctx, tx, event, current.PatientID, current.MidwifeID); err != nil {
				return err
			}
		}
		return nil
	})
}

// deleteExpiredCalls also removes the participants of a replica that was killed.
func (s *Service) deleteExpiredCalls(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		WITH announcements AS (DELETE FROM call_announcements WHERE starts_at < $1)
		DELETE FROM call_participants p USING appointments a WHERE a.id = p.appointment_id AND a.starts_at < $1`,
		s.Clock.Now().Add(-channelLifetime))
	return err
}
