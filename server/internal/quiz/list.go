package quiz

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

// ListQuizzes returns the reviewed quizzes and every badge, with the user's progress.
func (s *Service) ListQuizzes(ctx context.Context, userID uuid.UUID) (list openapi.QuizList, err error) {
	list.Quizzes, err = postgres.QueryAll[openapi.Quiz](ctx, s.Pool, `
		SELECT id, topic, points, questions, reviewed_at,
			(SELECT max(correct) FROM quiz_attempts WHERE user_id = $1 AND quiz_id = quizzes.id) AS best_correct
		FROM quizzes WHERE reviewed_at IS NOT NULL ORDER BY sort_order, id`, userID)
	if err != nil {
		return list, fmt.Errorf("list quizzes of user %s: %w", userID, err)
	}
	list.Badges, err = postgres.QueryAll[openapi.Badge](ctx, s.Pool, `
		SELECT id, code, rule, earned_at
		FROM badges LEFT JOIN user_badges ON badge_id = id AND user_id = $1 ORDER BY sort_order, code`, userID)
	if err != nil {
		return list, fmt.Errorf("list badges of user %s: %w", userID, err)
	}
	if err := s.Pool.QueryRow(ctx, `SELECT quiz_points FROM users WHERE id = $1`, userID).Scan(&list.QuizPoints); err != nil {
		return list, fmt.Errorf("get quiz points of user %s: %w", userID, err)
	}
	return list, nil
}
