package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
)

// replaceReferral applies only the difference between the saved plan and the new one, so that an
// exam that the patient has edited or deleted stays as she left it. A nil input removes the referral.
func replaceReferral(ctx context.Context, tx pgx.Tx, appointment openapi.Appointment, input *openapi.ReferralInput, now time.Time) error {
	for _, examType := range appointment.PlannedExamTypes {
		if input != nil && slices.Contains(input.PlannedExamTypes, examType) {
			continue
		}
		if err := deleteUneditedExam(ctx, tx, appointment, examType); err != nil {
			return fmt.Errorf("delete planned exam: %w", err)
		}
	}
	if input == nil {
		_, err := tx.Exec(ctx, `DELETE FROM referrals WHERE appointment_id = $1`, appointment.ID)
		return err
	}

	var referralID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO referrals (appointment_id, patient_id, specialty, text, planned_exam_types, created_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (appointment_id) DO UPDATE SET specialty = $3, text = $4, planned_exam_types = $5
		RETURNING id`, appointment.ID, appointment.PatientID, input.Specialty, input.Text, input.PlannedExamTypes, now).Scan(&referralID)
	if err != nil {
		return fmt.Errorf("save referral: %w", err)
	}
	for _, examType := range input.PlannedExamTypes {
		if slices.Contains(appointment.PlannedExamTypes, examType) {
			continue
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO exams (id, user_id, referral_id, type, status, created_at) VALUES ($1, $2, $3, $4, 'planned', $5)
			ON CONFLICT (id) DO UPDATE SET referral_id = $3 WHERE exams.user_id = $2`,
			derivePlannedExamID(appointment, examType), appointment.PatientID, referralID, examType, now)
		if err != nil {
			return fmt.Errorf("insert planned exam: %w", err)
		}
	}
	return nil
}

// derivePlannedExamID is deterministic, so that planning a type again finds the exam that outlived
// its removal from the plan instead of duplicating it.
func derivePlannedExamID(appointment openapi.Appointment, examType openapi.ExamType) uuid.UUID {
	return uuid.NewSHA1(appointment.ID, []byte(examType))
}

func deleteUneditedExam(ctx context.Context, tx pgx.Tx, appointment openapi.Appointment, examType openapi.ExamType) error {
	examID := derivePlannedExamID(appointment, examType)
	// Lock in a separate statement: the DELETE must see an attachment that is being uploaded.
	if _, err := tx.Exec(ctx, `SELECT FROM exams WHERE id = $1 FOR UPDATE`, examID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		DELETE FROM exams
		WHERE id = $1 AND user_id = $2 AND type = $3 AND status = 'planned' AND num_nonnulls(date, place, result_note) = 0
			AND NOT EXISTS (SELECT FROM exam_attachments WHERE exam_id = $1)`, examID, appointment.PatientID, examType)
	return err
}
