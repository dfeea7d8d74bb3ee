package screening

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/tracking"
)

type draft struct {
	ID              uuid.UUID
	VersionID       uuid.UUID
	Answers         openapi.Answers
	AnswerUpdatedAt map[string]time.Time
}

// SaveDraft merges answers into the user's one draft of their kind, whose id may differ from
// submissionID when another device started it. The last write wins per question.
func (s *Service) SaveDraft(ctx context.Context, userID, submissionID uuid.UUID, input openapi.DraftInput) (openapi.Submission, error) {
	input.UpdatedAt = tracking.ClampTimestamp(input.UpdatedAt, s.Clock.Now())
	return s.writeSubmission(ctx, userID, submissionID, input, func(tx pgx.Tx, version questionnaire) (uuid.UUID, error) {
		current, err := postgres.QueryOne[draft](ctx, tx, `
			SELECT id, version_id, answers, answer_updated_at FROM submissions
			WHERE user_id = $1 AND kind = $2 AND status = 'draft'`, userID, version.Kind)
		if errors.Is(err, pgx.ErrNoRows) {
			current, err = postgres.QueryOne[draft](ctx, tx, `
				INSERT INTO submissions (id, user_id, version_id, kind, status, answers) VALUES ($1, $2, $3, $4, 'draft', '{}')
				RETURNING id, version_id, answers, answer_updated_at`, submissionID, userID, version.ID, version.Kind)
		}
		if err != nil {
			return uuid.Nil, fmt.Errorf("find or create %s draft: %w", version.Kind, err)
		}

		// A draft finishes on the version it started on.
		if current.VersionID != version.ID {
			if version, err = s.loadQuestionnaire(ctx, tx, current.VersionID); err != nil {
				return uuid.Nil, err
			}
		}
		current.mergeAnswers(version, input)
		_, err = tx.Exec(ctx, `UPDATE submissions SET answers = $2, answer_updated_at = $3 WHERE id = $1`,
			current.ID, current.Answers, current.AnswerUpdatedAt)
		return current.ID, err
	})
}

func (d *draft) mergeAnswers(version questionnaire, input openapi.DraftInput) {
	for questionID, optionID := range input.Answers {
		if version.hasOption(questionID, optionID) && !input.UpdatedAt.Before(d.AnswerUpdatedAt[questionID]) {
			d.Answers[questionID] = optionID
			d.AnswerUpdatedAt[questionID] = input.UpdatedAt
		}
	}
}
