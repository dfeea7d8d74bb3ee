package record

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"avens/server/internal/booking"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

// ListPatients returns the patients whose summary the midwife may read, by name.
func (s *Service) ListPatients(ctx context.Context, midwifeID uuid.UUID) ([]openapi.PatientListItem, error) {
	patients, err := postgres.QueryAll[openapi.PatientListItem](ctx, s.Pool, `
		SELECT build_patient_json($1, p.id, $2) AS patient,
			min(a.starts_at) FILTER (WHERE a.starts_at > $2) AS next_appointment_at,
			max(a.starts_at) FILTER (WHERE a.starts_at <= $2) AS last_appointment_at
		FROM appointments a JOIN users p ON p.id = a.patient_id
		WHERE a.midwife_id = $1 AND a.status IN ('booked', 'completed') AND can_read_patient($1, a.patient_id, $2)
		GROUP BY p.id ORDER BY lower(p.display_name), p.id`, midwifeID, s.Clock.Now())
	if err != nil {
		return nil, fmt.Errorf("list patients of midwife %s: %w", midwifeID, err)
	}
	return patients, nil
}

// ReadSummary logs the read, then returns the patient's record without drafts, billing or day notes.
func (s *Service) ReadSummary(ctx context.Context, midwifeID, patientID uuid.UUID) (summary openapi.PatientSummary, err error) {
	now := s.Clock.Now()
	if err := booking.AuthorizePatientAccess(ctx, s.Pool, midwifeID, patientID, now); err != nil {
		return summary, err
	}
	if err := s.logAccess(ctx, midwifeID, patientID, openapi.RecordAccessResourceSummary); err != nil {
		return summary, err
	}

	if err := s.Pool.QueryRow(ctx, `SELECT build_patient_json($1, $2, $3)`, midwifeID, patientID, now).Scan(&summary.Patient); err != nil {
		return summary, fmt.Errorf("get patient %s: %w", patientID, err)
	}
	if summary.Submissions, err = s.Screening.ListSubmissions(ctx, patientID, new(openapi.SubmissionStatusSubmitted)); err != nil {
		return summary, err
	}
	if summary.Exams, err = s.Exam.ListExams(ctx, patientID); err != nil {
		return summary, err
	}
	if summary.Appointments, err = s.Booking.ListPatientAppointments(ctx, midwifeID, patientID); err != nil {
		return summary, err
	}
	history, err := s.loadTrackingHistory(ctx, patientID)
	summary.CycleDays, summary.Treatments, summary.TreatmentLogs = removeNotes(history.cycleDays), history.treatments, history.treatmentLogs
	return summary, err
}

// removeNotes also removes what would reveal a note: updatedAt, and a day that holds nothing else.
func removeNotes(days []openapi.CycleDay) []openapi.CycleDay {
	for index := range days {
		days[index].Note, days[index].UpdatedAt = nil, nil
	}
	return slices.DeleteFunc(days, func(day openapi.CycleDay) bool {
		return day.Flow == nil && day.Pain == nil && day.Symptoms == nil && day.PainLocations == nil && day.ActivityImpact == nil
	})
}
