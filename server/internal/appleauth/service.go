// Package appleauth signs users in with Apple.
package appleauth

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/auth"
	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/ratelimit"
)

var errNotConfigured = problem.New(openapi.ErrorCodeServiceUnavailable, "Apple sign-in is not configured")

// Identity is what a verified identity token asserts.
type Identity struct {
	Subject string
	// VerifiedEmail is empty when the token has no address or Apple has not verified it.
	VerifiedEmail string
}

// IdentityProvider is Apple's identity service. A refusal is a *problem.Error. Refresh tokens
// cross this interface only in encrypted form.
type IdentityProvider interface {
	VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (Identity, error)
	ExchangeCode(ctx context.Context, authorizationCode, subject string) (encryptedRefreshToken []byte, err error)
	RevokeToken(ctx context.Context, encryptedRefreshToken []byte) error
}

// Service holds the dependencies of the package.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Limiter *ratelimit.Limiter
	Auth    *auth.Service
	// Provider is nil when Apple sign-in is not configured.
	Provider IdentityProvider
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	if s.Provider == nil {
		return nil
	}
	return []jobs.Job{
		{Name: "delete_expired_apple_nonces", Schedule: "@every 10m", Run: s.deleteExpiredNonces},
		{Name: "revoke_apple_tokens", Schedule: "@every 1m", Run: s.revokeQueuedTokens},
	}
}
