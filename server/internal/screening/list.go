package screening

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

const submissionColumns = `id, version_id, kind, status, answers, raw_score, score, band, submitted_at`

// ListSubmissions returns the user's submissions, newest first. A nil status selects all of them.
func (s *Service) ListSubmissions(ctx context.Context, userID uuid.UUID, status *openapi.SubmissionStatus) ([]openapi.Submission, error) {
	submissions, err := postgres.QueryAll[openapi.Submission](ctx, s.Pool, `
		SELECT `+submissionColumns+` FROM submissions
		WHERE user_id = $1 AND ($2::text IS NULL OR status = $2)
		ORDER BY submitted_at DESC`, userID, status)
	if err != nil {
		return nil, fmt.Errorf("list submissions of user %s: %w", userID, err)
	}

	for index, submission := range submissions {
		version, err := s.loadQuestionnaire(ctx, s.Pool, submission.VersionID)
		if err != nil {
			return nil, err
		}
		submissions[index] = addVersionDetails(submission, version)
	}
	return submissions, nil
}

func (s *Service) getSubmission(ctx context.Context, db postgres.Querier, userID, submissionID uuid.UUID) (openapi.Submission, error) {
	submission, err := postgres.QueryOne[openapi.Submission](ctx, db,
		`SELECT `+submissionColumns+` FROM submissions WHERE user_id = $1 AND id = $2`, userID, submissionID)
	if err != nil {
		return submission, err
	}
	version, err := s.loadQuestionnaire(ctx, db, submission.VersionID)
	if err != nil {
		return submission, err
	}
	return addVersionDetails(submission, version), nil
}

// addVersionDetails derives the fields that are not stored. They are stable because a published
// version is frozen.
func addVersionDetails(submission openapi.Submission, version questionnaire) openapi.Submission {
	submission.Version = version.Version
	if submission.Status == openapi.SubmissionStatusSubmitted {
		answers := version.resolveAnswers(submission.Answers)
		submission.BandCuts = &version.BandCuts
		submission.Sections = new(sumSections(answers))
		submission.AnswerDetails = new(describeAnswers(answers))
		submission.ShouldSeeProfessional = new(slices.ContainsFunc(answers, answer.isFlagged))
	}
	return submission
}
