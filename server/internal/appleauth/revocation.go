package appleauth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/postgres"
)

const (
	revocationRetryDelay = time.Hour
	// revocationRetention bounds how long the token of a deleted account is stored.
	revocationRetention = 7 * 24 * time.Hour
	revocationBatchSize = 50
)

type revocation struct {
	SubjectHash           []byte
	EncryptedRefreshToken []byte
	RequestedAt           time.Time
}

// DetachIdentity frees the user's Apple subjects for a new account and queues the revocation of
// their tokens. It does not contact Apple, and does nothing for a user without an Apple identity.
func (s *Service) DetachIdentity(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH detached AS (DELETE FROM apple_identities WHERE user_id = $1 RETURNING subject, encrypted_refresh_token)
		INSERT INTO apple_revocations (subject_hash, encrypted_refresh_token, requested_at, next_attempt_at)
		SELECT sha256(convert_to(subject, 'UTF8')), encrypted_refresh_token, $2, $2 FROM detached`, userID, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("detach Apple identity of user %s: %w", userID, err)
	}
	return nil
}

// cancelRevocation keeps a revocation queued for a deleted account from ending the authorization
// that the same subject has given since.
func cancelRevocation(ctx context.Context, tx pgx.Tx, subject string) error {
	if _, err := tx.Exec(ctx, `DELETE FROM apple_revocations WHERE subject_hash = sha256(convert_to($1, 'UTF8'))`, subject); err != nil {
		return fmt.Errorf("cancel Apple revocation: %w", err)
	}
	return nil
}

func (s *Service) revokeQueuedTokens(ctx context.Context) error {
	now := s.Clock.Now()
	revocations, err := postgres.QueryAll[revocation](ctx, s.Pool, `
		UPDATE apple_revocations SET next_attempt_at = $2
		WHERE subject_hash IN (SELECT subject_hash FROM apple_revocations WHERE next_attempt_at <= $1 ORDER BY next_attempt_at LIMIT $3)
		RETURNING subject_hash, encrypted_refresh_token, requested_at`, now, now.Add(revocationRetryDelay), revocationBatchSize)
	if err != nil {
		return fmt.Errorf("claim due Apple revocations: %w", err)
	}
	for _, pending := range revocations {
		if err := s.Provider.RevokeToken(ctx, pending.EncryptedRefreshToken); err != nil {
			willRetry := now.Sub(pending.RequestedAt) < revocationRetention
			s.Logger.WarnContext(ctx, "Apple token revocation failed", "willRetry", willRetry, "error", err)
			if willRetry {
				continue
			}
		}
		_, err := s.Pool.Exec(ctx,
			`DELETE FROM apple_revocations WHERE subject_hash = $1 AND requested_at = $2`, pending.SubjectHash, pending.RequestedAt)
		if err != nil {
			return fmt.Errorf("delete Apple revocation: %w", err)
		}
	}
	return nil
}
