package booking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// CancelAppointment cancels as either participant. A repeated request changes nothing.
func (s *Service) CancelAppointment(ctx context.Context, userID, appointmentID uuid.UUID) (openapi.Appointment, error) {
	return s.changeAppointment(ctx, userID, appointmentID, nil, func(tx pgx.Tx, current openapi.Appointment) error {
		now := s.Clock.Now()
		switch {
		case current.Status == openapi.AppointmentStatusCancelled:
			return nil
		case current.Status != openapi.AppointmentStatusBooked:
			return newNotBookedError(current)
		case userID == current.PatientID && now.After(current.CancelDeadline):
			return newDeadlineError(current)
		default:
			return cancelBookedAppointment(ctx, tx, userID, current, now)
		}
	})
}

// cancelBookedAppointment reopens the slot when userID is the patient, and removes it when she is
// the midwife, who is no longer available at that time.
func cancelBookedAppointment(ctx context.Context, tx pgx.Tx, userID uuid.UUID, appointment openapi.Appointment, now time.Time) error {
	cancelledBy, otherPartyID, releaseSlots := openapi.RolePatient, appointment.MidwifeID, reopenSlots
	if userID == appointment.MidwifeID {
		cancelledBy, otherPartyID, releaseSlots = openapi.RoleMidwife, appointment.PatientID, removeSlots
	}
	_, err := tx.Exec(ctx, `UPDATE appointments SET status = 'cancelled', cancelled_by = $2, cancelled_at = $3 WHERE id = $1`,
		appointment.ID, cancelledBy, now)
	if err != nil {
		return err
	}
	if err := releaseSlots(ctx, tx, `id = $1`, appointment.SlotID); err != nil {
		return err
	}
	if err := enqueueNotice(ctx, tx, otherPartyID, noticeCancelled, now); err != nil {
		return err
	}
	return publishAppointmentChange(ctx, tx, appointment.ID, appointment.PatientID, appointment.MidwifeID)
}

func newDeadlineError(appointment openapi.Appointment) error {
	return problem.New(openapi.ErrorCodeCancelDeadlinePassed, "cancelDeadline was %s", appointment.CancelDeadline.Format(time.RFC3339))
}
