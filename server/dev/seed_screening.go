package main

import (
	"cmp"
	"context"
	"maps"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// releaseScreeningContent does what the clinical team does in the console after its review.
func (s seeder) releaseScreeningContent(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE questionnaire_versions SET published = true WHERE NOT published;
		UPDATE advice_items SET reviewed_at = current_date`)
	return err
}

func (s seeder) seedScores(ctx context.Context) error {
	wellnessAnswers := openapi.Answers{
		"period_pain": "severe", "pain_days": "three_or_more", "painkillers": "partly",
		"missed_activities": "most", "toilet_pain": "some", "heavy_flow": "sometimes",
	}
	moderateAnswers := openapi.Answers{
		"period_pain": "severe", "missed_activities": "most", "painkillers": "partly", "chronic_pelvic_pain": "recent",
		"deep_sex_pain": "sometimes", "heavy_flow": "sometimes", "bowel_pain": "some", "bloating": "often",
		"fatigue": "often", "family_history": "yes", "short_cycle": "usual", "early_first_period": "usual",
	}
	highAnswers := maps.Clone(moderateAnswers)
	maps.Copy(highAnswers, openapi.Answers{
		"painkillers": "barely", "chronic_pelvic_pain": "chronic", "bowel_pain": "most", "heavy_flow": "usually",
		"pain_before_period": "often", "radiating_pain": "often", "nausea": "often", "missed_activities": "every",
	})

	results := []struct {
		userID  uuid.UUID
		kind    openapi.QuestionnaireKind
		daysAgo int
		answers openapi.Answers
	}{
		{memberUserID, openapi.QuestionnaireKindWellness, 240, wellnessAnswers},
		{memberUserID, openapi.QuestionnaireKindRisk, 238, moderateAnswers},
		{memberUserID, openapi.QuestionnaireKindRisk, 50, highAnswers},
		{lapsedUserID, openapi.QuestionnaireKindWellness, 130, wellnessAnswers},
		{lapsedUserID, openapi.QuestionnaireKindRisk, 120, moderateAnswers},
	}
	for _, result := range results {
		s.setClock(s.now.AddDate(0, 0, -result.daysAgo))
		if err := s.submitAnswers(ctx, result.userID, result.kind, result.answers); err != nil {
			return err
		}
	}
	return nil
}

// submitAnswers chooses the first option of each question that chosenAnswers omits.
func (s seeder) submitAnswers(ctx context.Context, userID uuid.UUID, kind openapi.QuestionnaireKind, chosenAnswers openapi.Answers) error {
	version, err := s.Screening.GetQuestionnaire(ctx, kind, nil)
	if err != nil {
		return err
	}
	answers := openapi.Answers{}
	for _, question := range version.Questions {
		answers[question.ID] = cmp.Or(chosenAnswers[question.ID], question.Options[0].ID)
	}
	_, err = s.Screening.SubmitAnswers(ctx, userID, uuid.New(), openapi.SubmitInput{VersionID: version.ID, Answers: answers})
	return err
}
