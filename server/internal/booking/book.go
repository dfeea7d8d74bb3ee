package booking

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

const maxFutureAppointments = 2

// BookAppointment holds a slot and then books it, in two transactions. A retry with the same id
// resumes the hold, or returns the appointment that an earlier request booked.
func (s *Service) BookAppointment(ctx context.Context, patientID uuid.UUID, input openapi.BookingInput) (openapi.Appointment, error) {
	if bookingErr := s.holdAndBook(ctx, patientID, input); bookingErr != nil {
		// Checked after the attempt, so that a retry also finds a request that ran in parallel.
		var isRetry bool
		err := s.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM appointments WHERE id = $1 AND patient_id = $2 AND slot_id = $3)`,
			input.ID, patientID, input.SlotID).Scan(&isRetry)
		if err != nil {
			return openapi.Appointment{}, fmt.Errorf("find appointment %s: %w", input.ID, err)
		}
		if !isRetry {
			return openapi.Appointment{}, fmt.Errorf("book slot %s: %w", input.SlotID, bookingErr)
		}
	}
	return s.GetAppointment(ctx, patientID, input.ID)
}

func (s *Service) holdAndBook(ctx context.Context, patientID uuid.UUID, input openapi.BookingInput) error {
	if err := s.holdSlot(ctx, input.SlotID, input.ID); err != nil {
		return err
	}
	bookingErr := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		return bookHeldSlot(ctx, tx, patientID, input, s.Clock.Now())
	})
	if bookingErr != nil {
		// The hold expires anyway, so a failed release does not replace the reason for the refusal.
		if err := s.releaseHold(ctx, input.SlotID, input.ID); err != nil && !errors.Is(err, context.Canceled) {
			s.Logger.WarnContext(ctx, "hold release failed", "slotId", input.SlotID, "error", err)
		}
	}
	return bookingErr
}

func bookHeldSlot(ctx context.Context, tx pgx.Tx, patientID uuid.UUID, input openapi.BookingInput, now time.Time) error {
	// Lock the user row first: the count must see concurrent inserts.
	if err := postgres.LockUser(ctx, tx, patientID); err != nil {
		return err
	}
	if err := lockMidwives(ctx, tx, `SELECT midwife_id FROM slots WHERE id = $1`, input.SlotID); err != nil {
		return err
	}
	slot, err := claimSlot(ctx, tx, patientID, input.ID, input.SlotID, now)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO appointments (id, slot_id, patient_id, midwife_id, mode, centre_id, starts_at, duration_min, reason, call_channel, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		input.ID, slot.ID, patientID, slot.MidwifeID, slot.Mode, slot.CentreID, slot.StartsAt, slot.DurationMin,
		input.Reason, generateCallChannel(slot.Mode), now)
	if postgres.ViolatesConstraint(err, "appointments_pkey") {
		return problem.New(openapi.ErrorCodeIDConflict, "id %s names another appointment", input.ID)
	}
	if err != nil {
		return fmt.Errorf("insert appointment %s: %w", input.ID, err)
	}
	if err := enqueueNotice(ctx, tx, slot.MidwifeID, noticeBooked, now); err != nil {
		return err
	}
	return publishAppointmentChange(ctx, tx, input.ID, patientID, slot.MidwifeID)
}

// claimSlot marks a slot booked if the patient may have appointmentID in it. The caller holds the
// locks of the patient and of the slot's midwife.
func claimSlot(ctx context.Context, tx pgx.Tx, patientID, appointmentID, slotID uuid.UUID, now time.Time) (openapi.Slot, error) {
	slot, err := lockAvailableSlot(ctx, tx, slotID, appointmentID, now)
	if err != nil {
		return slot, err
	}
	var hasScore bool
	var futureCount, overlapCount int
	err = tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM submissions WHERE user_id = $1 AND status = 'submitted'),
			count(*) FILTER (WHERE starts_at > $3),
			count(*) FILTER (WHERE (starts_at, make_interval(mins => duration_min)) OVERLAPS ($4::timestamptz, make_interval(mins => $5)))
		FROM appointments WHERE patient_id = $1 AND id <> $2 AND status = 'booked'`,
		patientID, appointmentID, now, slot.StartsAt, slot.DurationMin).Scan(&hasScore, &futureCount, &overlapCount)
	switch {
	case err != nil:
		return slot, fmt.Errorf("count appointments of patient %s: %w", patientID, err)
	case !hasScore:
		return slot, problem.New(openapi.ErrorCodeScoreRequired, "booking needs a submitted score")
	case futureCount >= maxFutureAppointments:
		return slot, problem.New(openapi.ErrorCodeAppointmentLimitReached, "the patient has %d future appointments", futureCount)
	case overlapCount > 0:
		return slot, problem.New(openapi.ErrorCodeAppointmentOverlap, "slot %s overlaps another appointment", slotID)
	default:
		return slot, markSlotBooked(ctx, tx, slotID)
	}
}

// generateCallChannel returns nil for a consultation that has no call.
func generateCallChannel(mode openapi.ConsultationMode) *string {
	if mode != openapi.ConsultationModeVideo {
		return nil
	}
	return new(rand.Text())
}
