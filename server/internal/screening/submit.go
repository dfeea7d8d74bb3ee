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
	"avens/server/internal/problem"
	"avens/server/internal/subscription"
)

// SubmitAnswers scores a complete set of answers, which replaces the user's draft of that kind.
func (s *Service) SubmitAnswers(ctx context.Context, userID, submissionID uuid.UUID, input openapi.SubmitInput) (openapi.Submission, error) {
	now := s.Clock.Now()
	change := openapi.DraftInput{VersionID: input.VersionID, Answers: input.Answers, UpdatedAt: now}
	return s.writeSubmission(ctx, userID, submissionID, change, func(tx pgx.Tx, version questionnaire) (uuid.UUID, error) {
		if len(input.Answers) != len(version.Questions) {
			return uuid.Nil, problem.New(openapi.ErrorCodeInvalidAnswers, "answers covers %d of %d questions", len(input.Answers), len(version.Questions))
		}
		_, err := tx.Exec(ctx, `DELETE FROM submissions WHERE user_id = $1 AND kind = $2 AND status = 'draft'`, userID, version.Kind)
		if err != nil {
			return uuid.Nil, fmt.Errorf("delete %s draft: %w", version.Kind, err)
		}

		rawScore := sumWeights(version.resolveAnswers(input.Answers))
		score := calculateScore(rawScore, version.MaxRaw)
		_, err = tx.Exec(ctx, `
			INSERT INTO submissions (id, user_id, version_id, kind, status, answers, raw_score, score, band, submitted_at)
			VALUES ($1, $2, $3, $4, 'submitted', $5, $6, $7, $8, $9)`,
			submissionID, userID, version.ID, version.Kind, input.Answers, rawScore, score, selectBand(score, version.BandCuts), now)
		return submissionID, err
	})
}

// writeSubmission runs the checks that drafts and submissions share, then writeRow, and returns
// the submission whose id writeRow returned. An id that is already submitted is returned
// unchanged, which makes a retry or a late draft upload harmless.
func (s *Service) writeSubmission(
	ctx context.Context, userID, submissionID uuid.UUID, change openapi.DraftInput,
	writeRow func(tx pgx.Tx, version questionnaire) (uuid.UUID, error),
) (openapi.Submission, error) {
	resultID := submissionID
	var result openapi.Submission
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		isSubmitted, err := checkSubmitted(ctx, tx, userID, submissionID)
		if err != nil {
			return err
		}
		if !isSubmitted {
			version, err := s.authorizeChange(ctx, tx, userID, change, s.Clock.Now())
			if err != nil {
				return err
			}
			if resultID, err = writeRow(tx, version); err != nil {
				return err
			}
		}
		result, err = s.getSubmission(ctx, tx, userID, resultID)
		return err
	})
	if postgres.ViolatesConstraint(err, "submissions_pkey") {
		return result, problem.New(openapi.ErrorCodeIDConflict, "id %s names another submission", submissionID)
	}
	if err != nil {
		return result, fmt.Errorf("write submission %s: %w", submissionID, err)
	}
	return result, nil
}

// checkSubmitted reports whether submissionID is already scored, and refuses another user's id.
func checkSubmitted(ctx context.Context, tx pgx.Tx, userID, submissionID uuid.UUID) (bool, error) {
	var isOwner, isSubmitted bool
	err := tx.QueryRow(ctx, `SELECT user_id = $2, status = 'submitted' FROM submissions WHERE id = $1`,
		submissionID, userID).Scan(&isOwner, &isSubmitted)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return false, nil
	case err != nil:
		return false, err
	case !isOwner:
		return false, problem.New(openapi.ErrorCodeNotFound, "submission %s does not exist", submissionID)
	default:
		return isSubmitted, nil
	}
}

// authorizeChange returns the change's version if the user may answer it and the answers fit it.
func (s *Service) authorizeChange(ctx context.Context, tx pgx.Tx, userID uuid.UUID, change openapi.DraftInput, now time.Time) (questionnaire, error) {
	version, err := s.loadQuestionnaire(ctx, tx, change.VersionID)
	if err != nil {
		return version, err
	}
	if version.Kind == openapi.QuestionnaireKindRisk {
		current, err := subscription.LoadSubscription(ctx, tx, userID, now)
		if err != nil {
			return version, err
		}
		if !subscription.IsEntitledAt(current, change.UpdatedAt) {
			return version, subscription.ErrRequired
		}
	}
	return version, version.validateAnswers(change.Answers)
}
