package screening

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

// questionnaire is a published version with its weights, which never leave the server.
type questionnaire struct {
	ID        uuid.UUID
	Kind      openapi.QuestionnaireKind
	Version   int
	Questions []question
	BandCuts  openapi.BandCuts
	MaxRaw    int
}

type question struct {
	ID      string   `json:"id"`
	Section string   `json:"section"`
	Topic   string   `json:"topic"`
	Text    string   `json:"text"`
	Options []option `json:"options"`
}

type option struct {
	ID     string              `json:"id"`
	Label  string              `json:"label"`
	Weight int                 `json:"weight"`
	Flag   *openapi.AnswerFlag `json:"flag"`
}

// GetQuestionnaire returns the version that versionID names or, if it is nil, the latest published.
func (s *Service) GetQuestionnaire(ctx context.Context, kind openapi.QuestionnaireKind, versionID *uuid.UUID) (openapi.QuestionnaireVersion, error) {
	// The API type has no weight or flag field, so decoding into it drops both.
	version, err := postgres.QueryOne[openapi.QuestionnaireVersion](ctx, s.Pool, `
		SELECT id, kind, version, questions FROM questionnaire_versions
		WHERE kind = $1 AND published AND ($2::uuid IS NULL OR id = $2)
		ORDER BY version DESC LIMIT 1`, kind, versionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return version, problem.New(openapi.ErrorCodeContentUnavailable, "no matching %s questionnaire is published", kind)
	}
	if err != nil {
		return version, fmt.Errorf("get %s questionnaire: %w", kind, err)
	}
	return version, nil
}

// loadQuestionnaire caches each version, which cannot change once published. Callers must not
// modify the result.
func (s *Service) loadQuestionnaire(ctx context.Context, db postgres.Querier, versionID uuid.UUID) (questionnaire, error) {
	if cached, isCached := s.questionnaireByID.Load(versionID); isCached {
		return cached.(questionnaire), nil
	}
	version, err := postgres.QueryOne[questionnaire](ctx, db, `
		SELECT id, kind, version, questions, band_cuts, max_raw FROM questionnaire_versions
		WHERE id = $1 AND published`, versionID)
	if err != nil {
		return version, fmt.Errorf("load questionnaire version %s: %w", versionID, err)
	}
	s.questionnaireByID.Store(versionID, version)
	return version, nil
}

func (v questionnaire) hasOption(questionID, optionID string) bool {
	return slices.ContainsFunc(v.Questions, func(q question) bool {
		_, found := q.findOption(optionID)
		return q.ID == questionID && found
	})
}

func (v questionnaire) validateAnswers(answers openapi.Answers) error {
	for questionID, optionID := range answers {
		if !v.hasOption(questionID, optionID) {
			return problem.New(openapi.ErrorCodeInvalidAnswers, "version %s has no question %q with option %q", v.ID, questionID, optionID)
		}
	}
	return nil
}

func (q question) findOption(optionID string) (option, bool) {
	index := slices.IndexFunc(q.Options, func(o option) bool { return o.ID == optionID })
	if index < 0 {
		return option{}, false
	}
	return q.Options[index], true
}

func (q question) findHighestWeight() int {
	return slices.MaxFunc(q.Options, func(a, b option) int { return a.Weight - b.Weight }).Weight
}
