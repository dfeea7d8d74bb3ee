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
)

// adviceRule is an item with the conditions under which it shows.
type adviceRule struct {
	openapi.AdviceItem
	Bands              []openapi.Band
	TriggerQuestionIDs []string
}

// GetAdvice selects reviewed items for the latest risk result, else the latest wellness result.
func (s *Service) GetAdvice(ctx context.Context, userID uuid.UUID) (openapi.Advice, error) {
	result, err := postgres.QueryOne[openapi.Submission](ctx, s.Pool, `
		SELECT `+submissionColumns+` FROM submissions WHERE user_id = $1 AND status = 'submitted'
		ORDER BY kind = 'risk' DESC, submitted_at DESC LIMIT 1`, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return openapi.Advice{Items: []openapi.AdviceItem{}}, nil
	}
	if err != nil {
		return openapi.Advice{}, fmt.Errorf("get latest result of user %s: %w", userID, err)
	}
	version, err := s.loadQuestionnaire(ctx, s.Pool, result.VersionID)
	if err != nil {
		return openapi.Advice{}, err
	}
	rules, err := postgres.QueryAll[adviceRule](ctx, s.Pool, `
		SELECT id, title, body, learn_more_url, reviewed_at, bands, trigger_question_ids
		FROM advice_items WHERE reviewed_at IS NOT NULL ORDER BY sort_order, title`)
	if err != nil {
		return openapi.Advice{}, fmt.Errorf("list advice items: %w", err)
	}

	items := selectAdvice(rules, *result.Band, version.resolveAnswers(result.Answers))
	return openapi.Advice{Kind: &result.Kind, Band: result.Band, Items: items}, nil
}

func selectAdvice(rules []adviceRule, band openapi.Band, answers []answer) []openapi.AdviceItem {
	items := []openapi.AdviceItem{}
	for _, rule := range rules {
		matchesBand := slices.Contains(rule.Bands, band)
		item := rule.AdviceItem
		item.TriggerTopics = []string{}
		for _, a := range answers {
			isTrigger := slices.Contains(rule.TriggerQuestionIDs, a.question.ID)
			if isTrigger && (a.isFlagged() || matchesBand && a.reachesHalfWeight()) {
				item.TriggerTopics = append(item.TriggerTopics, a.getTopic())
			}
		}
		if len(item.TriggerTopics) > 0 || matchesBand && len(rule.TriggerQuestionIDs) == 0 {
			items = append(items, item)
		}
	}
	return items
}

func (a answer) reachesHalfWeight() bool {
	return a.option.Weight > 0 && 2*a.option.Weight >= a.question.findHighestWeight()
}
