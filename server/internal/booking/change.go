package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
	"avens/server/internal/realtime"
)

// changeAppointment runs applyChange in one transaction on an appointment of userID, and returns
// the result. A non-nil targetSlotID also locks the midwife of that slot.
func (s *Service) changeAppointment(
	ctx context.Context, userID, appointmentID uuid.UUID, targetSlotID *uuid.UUID,
	applyChange func(tx pgx.Tx, current openapi.Appointment) error,
) (openapi.Appointment, error) {
	var result openapi.Appointment
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		err := lockMidwives(ctx, tx, `
			SELECT midwife_id FROM appointments WHERE id = $1 AND patient_id = $2
			UNION SELECT midwife_id FROM slots WHERE id = $3`, appointmentID, userID, targetSlotID)
		if err != nil {
			return err
		}
		current, err := s.loadAppointment(ctx, tx, userID, appointmentID)
		if err != nil {
			return err
		}
		if err := applyChange(tx, current); err != nil {
			return err
		}
		result, err = s.loadAppointment(ctx, tx, userID, appointmentID)
		return err
	})
	if err != nil {
		return result, fmt.Errorf("change appointment %s: %w", appointmentID, err)
	}
	return result, nil
}

// lockMidwives locks the users whose ids idQuery selects.
func lockMidwives(ctx context.Context, tx pgx.Tx, idQuery string, arguments ...any) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id IN (`+idQuery+`) ORDER BY id FOR NO KEY UPDATE`, arguments...); err != nil {
		return fmt.Errorf("lock midwives: %w", err)
	}
	return nil
}

func publishAppointmentChange(ctx context.Context, tx pgx.Tx, appointmentID uuid.UUID, userIDs ...uuid.UUID) error {
	event := openapi.ServerEvent{Type: openapi.ServerEventTypeAppointmentChanged, AppointmentID: &appointmentID}
	return realtime.PublishToUsers(ctx, tx, event, userIDs...)
}

func newNotBookedError(appointment openapi.Appointment) error {
	return problem.New(openapi.ErrorCodeAppointmentNotBooked, "appointment %s is %s", appointment.ID, appointment.Status)
}
