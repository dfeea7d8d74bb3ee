package quiz

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

// CreateAttempt grades input and awards points and badges. A retry with the same input.ID returns
// the stored attempt.
func (s *Service) CreateAttempt(ctx context.Context, userID, quizID uuid.UUID, input openapi.QuizAttemptInput) (openapi.QuizAttempt, error) {
	var attempt openapi.QuizAttempt
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		// Lock the user row first: the previous best must include concurrent attempts.
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if attempt, err = getAttempt(ctx, tx, userID, quizID, input.ID); !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		now := s.Clock.Now()
		if err := insertAttempt(ctx, tx, userID, quizID, input, now); err != nil {
			return err
		}
		if err := awardBadges(ctx, tx, userID, input.ID, now); err != nil {
			return err
		}
		attempt, err = getAttempt(ctx, tx, userID, quizID, input.ID)
		return err
	})
	if err != nil {
		return attempt, fmt.Errorf("create attempt %s: %w", input.ID, err)
	}
	return attempt, nil
}

func getAttempt(ctx context.Context, tx pgx.Tx, userID, quizID, attemptID uuid.UUID) (openapi.QuizAttempt, error) {
	attempt, err := postgres.QueryOne[openapi.QuizAttempt](ctx, tx, `
		SELECT id, quiz_id, correct, total, points_earned, at FROM quiz_attempts
		WHERE user_id = $1 AND quiz_id = $2 AND id = $3`, userID, quizID, attemptID)
	if err != nil {
		return attempt, err
	}
	attempt.NewBadges, err = postgres.QueryAll[openapi.Badge](ctx, tx, `
		SELECT id, code, rule, earned_at FROM badges JOIN user_badges ON badge_id = id
		WHERE attempt_id = $1 ORDER BY sort_order, code`, attemptID)
	return attempt, err
}

// insertAttempt adds points only for the correct answers beyond the user's previous best.
func insertAttempt(ctx context.Context, tx pgx.Tx, userID, quizID uuid.UUID, input openapi.QuizAttemptInput, now time.Time) error {
	quiz, err := postgres.QueryOne[openapi.Quiz](ctx, tx,
		`SELECT points, questions FROM quizzes WHERE id = $1 AND reviewed_at IS NOT NULL`, quizID)
	if err != nil {
		return fmt.Errorf("load quiz %s: %w", quizID, err)
	}
	correctCount, err := countCorrectAnswers(quiz.Questions, input.AnswerIndexes)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		WITH attempt AS (
			INSERT INTO quiz_attempts (id, user_id, quiz_id, correct, total, points_earned, at)
			SELECT $1, $2, $3, $4, $5, greatest(0, $4 - coalesce(max(correct), 0)) * $6, $7
			FROM quiz_attempts WHERE user_id = $2 AND quiz_id = $3
			RETURNING points_earned)
		UPDATE users SET quiz_points = quiz_points + points_earned FROM attempt WHERE id = $2`,
		input.ID, userID, quizID, correctCount, len(quiz.Questions), quiz.Points, now)
	if postgres.ViolatesConstraint(err, "quiz_attempts_pkey") {
		return problem.New(openapi.ErrorCodeIDConflict, "id %s belongs to another attempt", input.ID)
	}
	return err
}

func countCorrectAnswers(questions []openapi.QuizQuestion, answerIndexes []int) (int, error) {
	if len(answerIndexes) != len(questions) {
		return 0, problem.New(openapi.ErrorCodeInvalidAnswers, "answerIndexes has %d items, expected %d", len(answerIndexes), len(questions))
	}
	correctCount := 0
	for index, question := range questions {
		if answerIndexes[index] >= len(question.Options) {
			return 0, problem.New(openapi.ErrorCodeInvalidAnswers, "answerIndexes[%d] must be below %d", index, len(question.Options))
		}
		if answerIndexes[index] == question.CorrectIndex {
			correctCount++
		}
	}
	return correctCount, nil
}

// awardBadges grants each badge whose rule the user's attempts now meet.
func awardBadges(ctx context.Context, tx pgx.Tx, userID, attemptID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `
		WITH progress AS (
			SELECT jsonb_build_object(
				'attempt_count', count(*),
				'topic_count', count(DISTINCT topic),
				'best_percent', max(100 * correct / total)) AS metrics
			FROM quiz_attempts JOIN quizzes ON quizzes.id = quiz_id WHERE user_id = $1)
		INSERT INTO user_badges (user_id, badge_id, attempt_id, earned_at)
		SELECT $1, id, $2, $3 FROM badges, progress
		WHERE (metrics ->> (rule ->> 'metric'))::integer >= (rule ->> 'minimum')::integer
		ON CONFLICT (user_id, badge_id) DO NOTHING`, userID, attemptID, now)
	if err != nil {
		return fmt.Errorf("award badges: %w", err)
	}
	return nil
}
