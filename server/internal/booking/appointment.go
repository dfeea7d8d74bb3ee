package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

// The join window of a call, relative to the appointment's start. Both ends are inclusive.
const (
	JoinOpensBefore = 10 * time.Minute
	JoinClosesAfter = 60 * time.Minute
)

const (
	cancelClosesBefore = 24 * time.Hour
	maxListLength      = 2000
)

// MidwifeNameColumn selects from the users table aliased as m. A display name is optional.
const MidwifeNameColumn = `coalesce(m.display_name, 'Avens midwife') AS midwife_name`

// ListAppointments returns the user's appointments by start time. A non-nil from omits earlier
// ones, except those that still need an outcome or a note.
func (s *Service) ListAppointments(ctx context.Context, userID uuid.UUID, from *time.Time) ([]openapi.Appointment, error) {
	return s.queryAppointments(ctx, s.Pool, userID, `
		$3::timestamptz IS NULL OR a.starts_at >= $3 OR a.status = 'booked'
		OR (a.status = 'completed' AND a.note IS NULL AND can_read_patient(a.midwife_id, a.patient_id, $2))`, from)
}

// ListPatientAppointments returns a midwife's appointments with one patient, by start time.
func (s *Service) ListPatientAppointments(ctx context.Context, midwifeID, patientID uuid.UUID) ([]openapi.Appointment, error) {
	return s.queryAppointments(ctx, s.Pool, midwifeID, `a.patient_id = $3`, patientID)
}

// GetAppointment returns an appointment to one of its two participants.
func (s *Service) GetAppointment(ctx context.Context, userID, appointmentID uuid.UUID) (openapi.Appointment, error) {
	return s.loadAppointment(ctx, s.Pool, userID, appointmentID)
}

func (s *Service) loadAppointment(ctx context.Context, db postgres.Querier, userID, appointmentID uuid.UUID) (openapi.Appointment, error) {
	appointments, err := s.queryAppointments(ctx, db, userID, `a.id = $3`, appointmentID)
	if err != nil {
		return openapi.Appointment{}, err
	}
	if len(appointments) == 0 {
		return openapi.Appointment{}, newNotFoundError(appointmentID)
	}
	return appointments[0], nil
}

// queryAppointments returns the user's latest maxListLength appointments that match condition,
// oldest first. In condition, $2 is the current time and $3 is argument.
func (s *Service) queryAppointments(ctx context.Context, db postgres.Querier, userID uuid.UUID, condition string, argument any) ([]openapi.Appointment, error) {
	appointments, err := postgres.QueryAll[openapi.Appointment](ctx, db, `
		SELECT a.id, a.slot_id, a.patient_id, a.midwife_id, `+MidwifeNameColumn+`, a.mode, a.starts_at, a.duration_min,
			a.reason, a.status, a.cancelled_by, a.cancelled_at, a.note, a.needs_no_imaging, a.created_at,
			(SELECT to_jsonb(c) || jsonb_build_object('timeZone', c.time_zone) FROM centres c WHERE c.id = a.centre_id) AS centre,
			CASE WHEN a.midwife_id = $1 THEN build_patient_json($1, a.patient_id, $2) END AS patient,
			build_referral_json(r.id) AS referral,
			coalesce(r.planned_exam_types, '{}') AS planned_exam_types
		FROM appointments a
		JOIN users m ON m.id = a.midwife_id
		LEFT JOIN referrals r ON r.appointment_id = a.id
		WHERE `+ParticipantCondition+` AND (`+condition+`)
		ORDER BY a.starts_at DESC, a.created_at DESC, a.id LIMIT $4`, userID, s.Clock.Now(), argument, maxListLength)
	if err != nil {
		return nil, fmt.Errorf("query appointments of user %s: %w", userID, err)
	}
	slices.Reverse(appointments)
	for index := range appointments {
		appointment := &appointments[index]
		appointment.CancelDeadline = appointment.StartsAt.Add(-cancelClosesBefore)
		appointment.JoinOpensAt = appointment.StartsAt.Add(-JoinOpensBefore)
		appointment.JoinClosesAt = appointment.StartsAt.Add(JoinClosesAfter)
	}
	return appointments, nil
}

func newNotFoundError(appointmentID uuid.UUID) error {
	return problem.New(openapi.ErrorCodeNotFound, "appointment %s does not exist", appointmentID)
}
