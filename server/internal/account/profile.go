// Package account manages a user's profile and consent.
package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

const (
	minAge = 13
	maxAge = 100

	userColumns = `id, role, email, display_name, birth_year, country, consent_at, advice_opened_at, quiz_points, created_at`
)

// Service holds the dependencies of profile operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clockwork.Clock
}

// GetUser returns one user.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (openapi.User, error) {
	user, err := postgres.QueryOne[openapi.User](ctx, s.Pool, `SELECT `+userColumns+` FROM users WHERE id = $1`, userID)
	if err != nil {
		return openapi.User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user, nil
}

// SaveProfile replaces the profile. The time of the first consent is kept.
func (s *Service) SaveProfile(ctx context.Context, userID uuid.UUID, input openapi.ProfileInput) (openapi.User, error) {
	if !input.HasConsented {
		return openapi.User{}, problem.New(openapi.ErrorCodeInvalidValue, "hasConsented must be true")
	}
	now := s.Clock.Now()
	if age := now.Year() - input.BirthYear; age < minAge || age > maxAge {
		return openapi.User{}, problem.New(openapi.ErrorCodeInvalidBirthYear, "birthYear must give an age of %d to %d", minAge, maxAge)
	}

	user, err := postgres.QueryOne[openapi.User](ctx, s.Pool, `
		UPDATE users SET
			display_name = nullif(btrim(regexp_replace($2, '\s+', ' ', 'g')), ''),
			birth_year = $3, country = upper($4), consent_at = coalesce(consent_at, $5)
		WHERE id = $1 AND deletion_requested_at IS NULL
		RETURNING `+userColumns, userID, input.DisplayName, input.BirthYear, input.Country, now)
	if err != nil {
		return openapi.User{}, fmt.Errorf("save profile of user %s: %w", userID, err)
	}
	return user, nil
}

// MarkAdviceOpened records the time that completes the journey's last step.
func (s *Service) MarkAdviceOpened(ctx context.Context, userID uuid.UUID) (openapi.User, error) {
	user, err := postgres.QueryOne[openapi.User](ctx, s.Pool,
		`UPDATE users SET advice_opened_at = $2 WHERE id = $1 RETURNING `+userColumns, userID, s.Clock.Now())
	if err != nil {
		return openapi.User{}, fmt.Errorf("mark advice opened for user %s: %w", userID, err)
	}
	return user, nil
}
