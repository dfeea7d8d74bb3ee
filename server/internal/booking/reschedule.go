package booking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
)

// RescheduleAppointment moves an appointment to another slot and keeps its id. On any refusal the
// patient keeps the old slot. A repeated request changes nothing.
func (s *Service) RescheduleAppointment(ctx context.Context, patientID, appointmentID, slotID uuid.UUID) (openapi.Appointment, error) {
	return s.changeAppointment(ctx, patientID, appointmentID, &slotID, func(tx pgx.Tx, current openapi.Appointment) error {
		now := s.Clock.Now()
		switch {
		case current.PatientID != patientID:
			return newNotFoundError(appointmentID)
		case current.Status != openapi.AppointmentStatusBooked:
			return newNotBookedError(current)
		case current.SlotID != nil && *current.SlotID == slotID:
			return nil
		case now.After(current.CancelDeadline):
			return newDeadlineError(current)
		default:
			return moveAppointment(ctx, tx, current, slotID, now)
		}
	})
}

func moveAppointment(ctx context.Context, tx pgx.Tx, current openapi.Appointment, slotID uuid.UUID, now time.Time) error {
	slot, err := claimSlot(ctx, tx, current.PatientID, current.ID, slotID, now)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE appointments
		SET slot_id = $2, midwife_id = $3, mode = $4, centre_id = $5, starts_at = $6, duration_min = $7, call_channel = $8
		WHERE id = $1`,
		current.ID, slot.ID, slot.MidwifeID, slot.Mode, slot.CentreID, slot.StartsAt, slot.DurationMin, generateCallChannel(slot.Mode))
	if err != nil {
		return err
	}
	if err := reopenSlots(ctx, tx, `id = $1`, current.SlotID); err != nil {
		return err
	}
	if err := enqueueMoveNotices(ctx, tx, current.MidwifeID, slot.MidwifeID, now); err != nil {
		return err
	}
	recipientIDs := []uuid.UUID{current.PatientID, current.MidwifeID}
	if slot.MidwifeID != current.MidwifeID {
		recipientIDs = append(recipientIDs, slot.MidwifeID)
	}
	return publishAppointmentChange(ctx, tx, current.ID, recipientIDs...)
}

// enqueueMoveNotices reports a change of midwife as a cancellation to one and a booking to the other.
func enqueueMoveNotices(ctx context.Context, tx pgx.Tx, oldMidwifeID, newMidwifeID uuid.UUID, now time.Time) error {
	if oldMidwifeID == newMidwifeID {
		return enqueueNotice(ctx, tx, oldMidwifeID, noticeRescheduled, now)
	}
	if err := enqueueNotice(ctx, tx, oldMidwifeID, noticeCancelled, now); err != nil {
		return err
	}
	return enqueueNotice(ctx, tx, newMidwifeID, noticeBooked, now)
}
