package quiz_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func TestStarterQuizzesAreInstalledUnreleased(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)

	assert.Empty(t, patient.ListQuizzes(t).Quizzes)
}

func TestStarterQuizzesHaveTenQuestionsPerTopic(t *testing.T) {
	t.Parallel()
	_, quizzes := createPatientWithQuizzes(t)

	actual := map[openapi.QuizTopic]int{}
	for _, quiz := range quizzes {
		actual[quiz.Topic] += len(quiz.Questions)
	}

	assert.Equal(t, map[openapi.QuizTopic]int{"endometriosis": 10, "cycle": 10, "fertility": 10, "contraception": 10}, actual)
}

func TestStarterQuizzesVaryCorrectIndex(t *testing.T) {
	t.Parallel()
	_, quizzes := createPatientWithQuizzes(t)
	for _, quiz := range quizzes {
		countsByIndex := make([]int, 4)
		for _, question := range quiz.Questions {
			countsByIndex[question.CorrectIndex]++
		}

		assert.LessOrEqual(t, slices.Max(countsByIndex), 3, quiz.Topic)
	}
}

func TestDatabaseRejectsMalformedQuestions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, questions := range map[string]string{
		"no question":        `[]`,
		"no explanation":     `[{"text": "Q", "options": ["A", "B"], "correctIndex": 0}]`,
		"no correctIndex":    `[{"text": "Q", "options": ["A", "B"], "explanation": "E"}]`,
		"index out of range": `[{"text": "Q", "options": ["A", "B"], "correctIndex": 2, "explanation": "E"}]`,
		"one option":         `[{"text": "Q", "options": ["A"], "correctIndex": 0, "explanation": "E"}]`,
		"numeric option":     `[{"text": "Q", "options": ["A", 7], "correctIndex": 0, "explanation": "E"}]`,
	} {
		_, err := server.Pool.Exec(t.Context(), `UPDATE quizzes SET questions = $1`, questions)

		assert.ErrorContains(t, err, "quizzes_questions_check", name)
	}
}

func TestDatabaseRejectsMalformedBadgeRule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, rule := range []string{`{}`, `{"metric": "streak", "minimum": 1}`, `{"metric": "topic_count", "minimum": "4"}`} {
		_, err := server.Pool.Exec(t.Context(), `UPDATE badges SET rule = $1`, rule)

		assert.ErrorContains(t, err, "badges_rule_check", rule)
	}
}
