package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

// CloseSchedule is the booking part of an account deletion. It cancels the user's future
// appointments regardless of their deadlines. For a midwife, it also removes her future slots and
// closes her started appointments. The caller holds the user's lock.
func (s *Service) CloseSchedule(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	now := s.Clock.Now()
	if err := cancelFutureAppointments(ctx, tx, userID, now); err != nil {
		return err
	}
	if err := closeStartedAppointments(ctx, tx, userID, now); err != nil {
		return err
	}
	return removeSlots(ctx, tx, `midwife_id = $1 AND starts_at > $2`, userID, now)
}

func cancelFutureAppointments(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	err := lockMidwives(ctx, tx, `SELECT midwife_id FROM appointments WHERE patient_id = $1 AND status = 'booked'`, userID)
	if err != nil {
		return err
	}
	appointments, err := postgres.QueryAll[openapi.Appointment](ctx, tx, `
		SELECT id, slot_id, patient_id, midwife_id FROM appointments
		WHERE (patient_id = $1 OR midwife_id = $1) AND status = 'booked' AND starts_at > $2`, userID, now)
	if err != nil {
		return fmt.Errorf("list future appointments: %w", err)
	}
	for _, appointment := range appointments {
		if err := cancelBookedAppointment(ctx, tx, userID, appointment, now); err != nil {
			return err
		}
	}
	return nil
}

// closeStartedAppointments sets the outcomes that the midwife can no longer record. A note shows
// that the consultation took place; an appointment without one is cancelled. It sends no mail: a
// notice names no date, so the patient would take it to mean an upcoming appointment.
func closeStartedAppointments(ctx context.Context, tx pgx.Tx, midwifeID uuid.UUID, now time.Time) error {
	appointments, err := postgres.QueryAll[openapi.Appointment](ctx, tx, `
		UPDATE appointments SET
			status = CASE WHEN note IS NULL THEN 'cancelled' ELSE 'completed' END,
			cancelled_by = CASE WHEN note IS NULL THEN 'midwife' END,
			cancelled_at = CASE WHEN note IS NULL THEN $2::timestamptz END
		WHERE midwife_id = $1 AND status = 'booked' AND starts_at <= $2
		RETURNING id, patient_id`, midwifeID, now)
	if err != nil {
		return fmt.Errorf("close started appointments: %w", err)
	}
	for _, appointment := range appointments {
		if err := publishAppointmentChange(ctx, tx, appointment.ID, appointment.PatientID); err != nil {
			return err
		}
	}
	return nil
}
