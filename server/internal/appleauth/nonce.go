package appleauth

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/ratelimit"
)

const nonceLifetime = 10 * time.Minute

// CreateNonce issues the value that one identity token must carry.
func (s *Service) CreateNonce(ctx context.Context, clientNetwork string) (string, error) {
	if s.Provider == nil {
		return "", errNotConfigured
	}
	err := s.Limiter.CountRequest(ctx,
		ratelimit.Limit{Name: "apple_nonces_per_ip", Subject: clientNetwork, MaxCount: 60, Window: time.Hour})
	if err != nil {
		return "", err
	}
	nonce := rand.Text()
	_, err = s.Pool.Exec(ctx, `INSERT INTO apple_nonces (nonce, expires_at) VALUES ($1, $2)`, nonce, s.Clock.Now().Add(nonceLifetime))
	if err != nil {
		return "", fmt.Errorf("store Apple nonce: %w", err)
	}
	return nonce, nil
}

func (s *Service) consumeNonce(ctx context.Context, nonce string) error {
	tag, err := s.Pool.Exec(ctx, `DELETE FROM apple_nonces WHERE nonce = $1 AND expires_at > $2`, nonce, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("consume Apple nonce: %w", err)
	}
	if tag.RowsAffected() == 0 {
		return problem.New(openapi.ErrorCodeInvalidIdentityToken, "nonce is unknown, used or expired")
	}
	return nil
}

func (s *Service) deleteExpiredNonces(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM apple_nonces WHERE expires_at <= $1`, s.Clock.Now())
	return err
}
