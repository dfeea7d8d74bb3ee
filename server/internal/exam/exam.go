package exam

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

const selectUserExams = `
	SELECT id, type, status, date, place, result_note, referral_id, created_at,
		build_referral_json(referral_id) AS referral,
		(SELECT jsonb_build_object('fileName', file_name, 'mediaType', media_type, 'sizeBytes', octet_length(content))
			FROM exam_attachments WHERE exam_id = exams.id) AS attachment
	FROM exams WHERE user_id = $1`

// ListExams returns the user's planned exams, then the others, each by latest date.
func (s *Service) ListExams(ctx context.Context, userID uuid.UUID) ([]openapi.Exam, error) {
	exams, err := postgres.QueryAll[openapi.Exam](ctx, s.Pool, selectUserExams+`
		ORDER BY status <> 'planned', date DESC NULLS LAST, created_at DESC, type, id`, userID)
	if err != nil {
		return nil, fmt.Errorf("list exams of user %s: %w", userID, err)
	}
	return exams, nil
}

// SaveExam creates an exam or replaces its fields. Its referral and attachment are kept.
func (s *Service) SaveExam(ctx context.Context, userID, examID uuid.UUID, input openapi.ExamInput) (openapi.Exam, error) {
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO exams (user_id, id, type, status, date, place, result_note, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
		ON CONFLICT (id) DO UPDATE SET type = $3, status = $4, date = $5, place = $6, result_note = $7
		WHERE exams.user_id = $1`,
		userID, examID, input.Type, input.Status, input.Date, input.Place, input.ResultNote, s.Clock.Now())
	if err != nil {
		return openapi.Exam{}, fmt.Errorf("save exam %s: %w", examID, err)
	}
	return s.getExam(ctx, userID, examID)
}

// DeleteExam deletes an exam with its attachment.
func (s *Service) DeleteExam(ctx context.Context, userID, examID uuid.UUID) error {
	tag, err := s.Pool.Exec(ctx, `DELETE FROM exams WHERE user_id = $1 AND id = $2`, userID, examID)
	if err != nil {
		return fmt.Errorf("delete exam %s: %w", examID, err)
	}
	if tag.RowsAffected() == 0 {
		return problem.New(openapi.ErrorCodeNotFound, "exam %s does not exist", examID)
	}
	return nil
}

func (s *Service) getExam(ctx context.Context, userID, examID uuid.UUID) (openapi.Exam, error) {
	exam, err := postgres.QueryOne[openapi.Exam](ctx, s.Pool, selectUserExams+` AND id = $2`, userID, examID)
	if err != nil {
		return exam, fmt.Errorf("get exam %s: %w", examID, err)
	}
	return exam, nil
}
