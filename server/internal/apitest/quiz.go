package apitest

import (
	"testing"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// ReleaseQuizzes marks the starter quizzes reviewed.
func (s *Server) ReleaseQuizzes(t testing.TB) {
	t.Helper()
	s.ExecuteSQL(t, `UPDATE quizzes SET reviewed_at = '2027-01-01'`)
}

// ListQuizzes returns the released quizzes with the user's progress.
func (c *Client) ListQuizzes(t testing.TB) openapi.QuizList {
	t.Helper()
	return DecodeBody[openapi.QuizList](t, c.Get(t, "/quizzes"))
}

// BuildAttempt answers the first correctCount questions correctly and the rest incorrectly.
func BuildAttempt(quiz openapi.Quiz, correctCount int) openapi.QuizAttemptInput {
	answerIndexes := make([]int, len(quiz.Questions))
	for index, question := range quiz.Questions {
		answerIndexes[index] = question.CorrectIndex
		if index >= correctCount {
			answerIndexes[index] = (question.CorrectIndex + 1) % len(question.Options)
		}
	}
	return openapi.QuizAttemptInput{ID: uuid.New(), AnswerIndexes: answerIndexes}
}

// PostAttempt sends input as an attempt at quiz.
func (c *Client) PostAttempt(t testing.TB, quiz openapi.Quiz, input openapi.QuizAttemptInput) Response {
	t.Helper()
	return c.Post(t, "/quizzes/"+quiz.ID.String()+"/attempts", input)
}

// AttemptQuiz submits the result of BuildAttempt.
func (c *Client) AttemptQuiz(t testing.TB, quiz openapi.Quiz, correctCount int) openapi.QuizAttempt {
	t.Helper()
	return DecodeBody[openapi.QuizAttempt](t, c.PostAttempt(t, quiz, BuildAttempt(quiz, correctCount)))
}
