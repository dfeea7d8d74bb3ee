package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// SaveOutcome marks a started appointment completed or no-show. Only a no-show can be corrected.
func (s *Service) SaveOutcome(ctx context.Context, midwifeID, appointmentID uuid.UUID, outcome openapi.OutcomeInputStatus) (openapi.Appointment, error) {
	status := openapi.AppointmentStatus(outcome)
	return s.changeAppointment(ctx, midwifeID, appointmentID, nil, func(tx pgx.Tx, current openapi.Appointment) error {
		switch {
		case current.MidwifeID != midwifeID:
			return newNotFoundError(appointmentID)
		case current.Status == status:
			return nil
		case current.Status == openapi.AppointmentStatusCancelled:
			return newNotBookedError(current)
		case current.Status == openapi.AppointmentStatusCompleted:
			return problem.New(openapi.ErrorCodeInvalidStatusChange, "status cannot change from completed to %s", status)
		case s.Clock.Now().Before(current.StartsAt):
			return newNotStartedError(appointmentID)
		}
		if _, err := tx.Exec(ctx, `UPDATE appointments SET status = $2 WHERE id = $1`, appointmentID, status); err != nil {
			return err
		}
		return publishAppointmentChange(ctx, tx, appointmentID, current.PatientID, midwifeID)
	})
}

func newNotStartedError(appointmentID uuid.UUID) error {
	return problem.New(openapi.ErrorCodeAppointmentNotStarted, "appointment %s has not started", appointmentID)
}
