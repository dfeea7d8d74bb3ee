package booking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
	"avens/server/internal/realtime"
)

const holdDuration = 5 * time.Minute

// lockAvailableSlot locks a future slot that is open, or held for appointmentID. A removed slot
// is reported as taken, since the patient's grid is stale in the same way.
func lockAvailableSlot(ctx context.Context, tx pgx.Tx, slotID, appointmentID uuid.UUID, now time.Time) (openapi.Slot, error) {
	slot, err := postgres.QueryOne[openapi.Slot](ctx, tx, selectSlots+`
		WHERE s.id = $2 AND m.role = 'midwife' AND (s.status = 'open' OR s.held_until <= $1 OR s.held_appointment_id = $3)
		FOR NO KEY UPDATE OF s`, now, slotID, appointmentID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return slot, problem.New(openapi.ErrorCodeSlotTaken, "slot %s is not available", slotID)
	case err != nil:
		return slot, fmt.Errorf("lock slot %s: %w", slotID, err)
	case !slot.StartsAt.After(now):
		return slot, problem.New(openapi.ErrorCodeSlotInPast, "slot %s has started", slotID)
	default:
		return slot, nil
	}
}

func (s *Service) holdSlot(ctx context.Context, slotID, appointmentID uuid.UUID) error {
	now := s.Clock.Now()
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := lockAvailableSlot(ctx, tx, slotID, appointmentID, now); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE slots SET status = 'held', held_until = $2, held_appointment_id = $3 WHERE id = $1`,
			slotID, now.Add(holdDuration), appointmentID)
		return err
	})
}

func (s *Service) releaseHold(ctx context.Context, slotID, appointmentID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		return reopenSlots(ctx, tx, `id = $1 AND held_appointment_id = $2`, slotID, appointmentID)
	})
}

func (s *Service) releaseExpiredHolds(ctx context.Context) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		return reopenSlots(ctx, tx, `held_until <= $1`, s.Clock.Now())
	})
}

func markSlotBooked(ctx context.Context, tx pgx.Tx, slotID uuid.UUID) error {
	return changeSlots(ctx, tx, openapi.ServerEventTypeSlotTaken,
		`UPDATE slots SET status = 'booked', held_until = NULL, held_appointment_id = NULL WHERE id = $1`, slotID)
}

func reopenSlots(ctx context.Context, tx pgx.Tx, condition string, arguments ...any) error {
	return changeSlots(ctx, tx, openapi.ServerEventTypeSlotReleased,
		`UPDATE slots SET status = 'open', held_until = NULL, held_appointment_id = NULL WHERE `+condition, arguments...)
}

func removeSlots(ctx context.Context, tx pgx.Tx, condition string, arguments ...any) error {
	return changeSlots(ctx, tx, openapi.ServerEventTypeSlotTaken, `DELETE FROM slots WHERE `+condition, arguments...)
}

// changeSlots runs an UPDATE or DELETE on slots and publishes eventType for the affected rows.
func changeSlots(ctx context.Context, tx pgx.Tx, eventType openapi.ServerEventType, statement string, arguments ...any) error {
	var slotIDs []uuid.UUID
	err := tx.QueryRow(ctx, `WITH changed AS (`+statement+` RETURNING id) SELECT array_agg(id) FROM changed`, arguments...).Scan(&slotIDs)
	if err != nil {
		return fmt.Errorf("change slots for event %s: %w", eventType, err)
	}
	return publishSlotEvent(ctx, tx, eventType, slotIDs...)
}

// publishSlotEvent sends several slots as one event without slotId, so that clients refetch once.
func publishSlotEvent(ctx context.Context, tx pgx.Tx, eventType openapi.ServerEventType, slotIDs ...uuid.UUID) error {
	if len(slotIDs) == 0 {
		return nil
	}
	event := openapi.ServerEvent{Type: eventType}
	if len(slotIDs) == 1 {
		event.SlotID = &slotIDs[0]
	}
	return realtime.PublishToAll(ctx, tx, event)
}
