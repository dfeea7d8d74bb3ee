package apitest

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// ReleaseScreeningContent publishes the starter questionnaires and marks the advice reviewed.
func (s *Server) ReleaseScreeningContent(t testing.TB) {
	t.Helper()
	s.ExecuteSQL(t, `
		UPDATE questionnaire_versions SET published = true WHERE NOT published;
		UPDATE advice_items SET reviewed_at = '2027-01-01'`)
}

// BuildAnswers releases the content and completes chosenAnswers with each question's first option.
func (c *Client) BuildAnswers(t testing.TB, kind openapi.QuestionnaireKind, chosenAnswers openapi.Answers) openapi.SubmitInput {
	t.Helper()
	c.Server.ReleaseScreeningContent(t)
	version := DecodeBody[openapi.QuestionnaireVersion](t, c.Get(t, "/questionnaires/"+string(kind)))
	answers := openapi.Answers{}
	for _, question := range version.Questions {
		answers[question.ID] = question.Options[0].ID
	}
	maps.Copy(answers, chosenAnswers)
	return openapi.SubmitInput{VersionID: version.ID, Answers: answers}
}

// SubmitQuestionnaire submits the result of BuildAnswers.
func (c *Client) SubmitQuestionnaire(t testing.TB, kind openapi.QuestionnaireKind, chosenAnswers openapi.Answers) openapi.Submission {
	t.Helper()
	input := c.BuildAnswers(t, kind, chosenAnswers)
	return DecodeBody[openapi.Submission](t, c.Post(t, "/submissions/"+uuid.NewString()+"/submit", input))
}
