package call

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/booking"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/realtime"
)

// HandleOpen implements realtime.Handler: it reports who is already waiting for socket's user.
func (s *Service) HandleOpen(ctx context.Context, socket *realtime.Socket) error {
	appointments, err := postgres.QueryAll[appointment](ctx, s.Pool, `
		SELECT a.id FROM appointments a JOIN call_participants p ON p.appointment_id = a.id
		WHERE `+booking.ParticipantCondition+` AND p.user_id <> $1 AND a.status = 'booked' AND a.starts_at >= $2`,
		socket.UserID, s.Clock.Now().Add(-booking.JoinClosesAfter))
	if err != nil {
		return fmt.Errorf("list calls of user %s: %w", socket.UserID, err)
	}
	for _, current := range appointments {
		if err := socket.SendEvent(openapi.ServerEvent{Type: openapi.ServerEventTypeParticipantJoined, AppointmentID: &current.ID}); err != nil {
			return err
		}
	}
	return nil
}

// HandleClose implements realtime.Handler.
func (s *Service) HandleClose(ctx context.Context, socket *realtime.Socket) error {
	return s.leaveCalls(ctx, socket, nil)
}

func (s *Service) joinCall(ctx context.Context, socket *realtime.Socket, callChannel string) error {
	var appointmentID uuid.UUID
	err := s.Pool.QueryRow(ctx, `
		SELECT id FROM appointments a
		WHERE `+booking.ParticipantCondition+` AND call_channel = $2 AND status = 'booked' AND starts_at BETWEEN $3 AND $4`,
		socket.UserID, callChannel, s.Clock.Now().Add(-channelLifetime), s.Clock.Now().Add(booking.JoinOpensBefore),
	).Scan(&appointmentID)
	if errors.Is(err, pgx.ErrNoRows) {
		return socket.SendEvent(openapi.ServerEvent{Type: openapi.ServerEventTypeCallRefused, CallChannel: &callChannel})
	}
	if err != nil {
		return fmt.Errorf("find call of user %s: %w", socket.UserID, err)
	}
	return s.updateCall(ctx, appointmentID, func(call lockedCall) error { return call.addParticipant(ctx, socket.Address) })
}

// leaveCalls removes socket from the call of callChannel, or from every call when it is nil.
func (s *Service) leaveCalls(ctx context.Context, socket *realtime.Socket, callChannel *string) error {
	appointments, err := postgres.QueryAll[appointment](ctx, s.Pool, `
		SELECT a.id FROM appointments a JOIN call_participants p ON p.appointment_id = a.id
		WHERE p.user_id = $1 AND a.call_channel = coalesce($2, a.call_channel)`, socket.UserID, callChannel)
	if err != nil {
		return fmt.Errorf("list joined calls of user %s: %w", socket.UserID, err)
	}
	for _, current := range appointments {
		err := s.updateCall(ctx, current.ID, func(call lockedCall) error { return call.removeParticipant(ctx, socket.Address) })
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) updateCall(ctx context.Context, appointmentID uuid.UUID, update func(lockedCall) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		call, err := lockCall(ctx, tx, appointmentID)
		if err != nil {
			return err
		}
		return update(call)
	})
}
