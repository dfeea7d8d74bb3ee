package booking

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// SaveNote replaces the note, referral and follow-up plan. It is accepted once the consultation
// can begin, which is when the join window opens.
func (s *Service) SaveNote(ctx context.Context, midwifeID, appointmentID uuid.UUID, input openapi.ConsultationNoteInput) (openapi.Appointment, error) {
	if err := validateNote(input); err != nil {
		return openapi.Appointment{}, err
	}
	return s.changeAppointment(ctx, midwifeID, appointmentID, nil, func(tx pgx.Tx, current openapi.Appointment) error {
		now := s.Clock.Now()
		switch {
		case current.MidwifeID != midwifeID:
			return newNotFoundError(appointmentID)
		case current.Status == openapi.AppointmentStatusCancelled || current.Status == openapi.AppointmentStatusNoShow:
			return newNotBookedError(current)
		case now.Before(current.JoinOpensAt):
			return newNotStartedError(appointmentID)
		}
		if err := AuthorizePatientAccess(ctx, tx, midwifeID, current.PatientID, now); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE appointments SET note = $2, needs_no_imaging = $3 WHERE id = $1`,
			appointmentID, input.Note, input.NeedsNoImaging)
		if err != nil {
			return err
		}
		if err := replaceReferral(ctx, tx, current, input.Referral, now); err != nil {
			return err
		}
		return publishAppointmentChange(ctx, tx, appointmentID, current.PatientID, midwifeID)
	})
}

func validateNote(input openapi.ConsultationNoteInput) error {
	isImaging := func(examType openapi.ExamType) bool { return examType != openapi.ExamTypeOther }
	switch {
	case strings.TrimSpace(input.Note) == "":
		return problem.New(openapi.ErrorCodeInvalidValue, "note is blank")
	case input.Referral == nil:
		return nil
	case strings.TrimSpace(input.Referral.Specialty) == "":
		return problem.New(openapi.ErrorCodeInvalidValue, "referral.specialty is blank")
	case input.NeedsNoImaging && slices.ContainsFunc(input.Referral.PlannedExamTypes, isImaging):
		return problem.New(openapi.ErrorCodeInvalidValue, "needsNoImaging is true, but referral.plannedExamTypes includes imaging")
	default:
		return nil
	}
}
