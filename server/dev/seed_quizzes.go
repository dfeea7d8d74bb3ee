package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// seedQuizzes releases the quizzes as the clinical team would, and plays the first two as the member.
func (s seeder) seedQuizzes(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, `UPDATE quizzes SET reviewed_at = current_date`); err != nil {
		return fmt.Errorf("release quizzes: %w", err)
	}
	list, err := s.Quiz.ListQuizzes(ctx, memberUserID)
	if err != nil {
		return err
	}

	attempts := []struct{ daysAgo, correctCount int }{{21, 10}, {6, 7}}
	for quizIndex, attempt := range attempts {
		quiz := list.Quizzes[quizIndex]
		input := openapi.QuizAttemptInput{ID: uuid.New()}
		for questionIndex, question := range quiz.Questions {
			answerIndex := question.CorrectIndex
			if questionIndex >= attempt.correctCount {
				answerIndex = (answerIndex + 1) % len(question.Options)
			}
			input.AnswerIndexes = append(input.AnswerIndexes, answerIndex)
		}
		s.setClock(s.now.AddDate(0, 0, -attempt.daysAgo))
		if _, err := s.Quiz.CreateAttempt(ctx, memberUserID, quiz.ID, input); err != nil {
			return err
		}
	}
	return nil
}
