package appleauth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/auth"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
	"avens/server/internal/ratelimit"
)

// SignIn verifies an identity token and opens a session, creating the user on her first sign-in.
func (s *Service) SignIn(ctx context.Context, input openapi.AppleSignInInput, clientNetwork string) (auth.Credentials, error) {
	if s.Provider == nil {
		return auth.Credentials{}, errNotConfigured
	}
	err := s.Limiter.CountRequest(ctx,
		ratelimit.Limit{Name: "apple_sign_ins_per_ip", Subject: clientNetwork, MaxCount: 60, Window: time.Hour})
	if err != nil {
		return auth.Credentials{}, err
	}
	if err := s.consumeNonce(ctx, input.Nonce); err != nil {
		return auth.Credentials{}, err
	}
	identity, err := s.Provider.VerifyIdentityToken(ctx, input.IdentityToken, input.Nonce)
	if err != nil {
		return auth.Credentials{}, fmt.Errorf("verify Apple identity token: %w", err)
	}
	encryptedRefreshToken, err := s.Provider.ExchangeCode(ctx, input.AuthorizationCode, identity.Subject)
	if err != nil {
		return auth.Credentials{}, fmt.Errorf("exchange Apple authorization code: %w", err)
	}

	var credentials auth.Credentials
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		userID, err := s.findOrCreateUser(ctx, tx, identity)
		if err != nil {
			return err
		}
		if err := attachIdentity(ctx, tx, userID, identity.Subject, encryptedRefreshToken); err != nil {
			return err
		}
		credentials, err = s.Auth.CreateSession(ctx, tx, userID)
		return err
	})
	return credentials, err
}

// findOrCreateUser matches on the subject first, because the address of an Apple account can change.
func (s *Service) findOrCreateUser(ctx context.Context, tx pgx.Tx, identity Identity) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `SELECT user_id FROM apple_identities WHERE subject = $1`, identity.Subject).Scan(&userID)
	if err == nil {
		return userID, nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("find Apple identity: %w", err)
	}
	email, err := auth.NormalizeEmail(identity.VerifiedEmail)
	if err != nil {
		return uuid.Nil, problem.New(openapi.ErrorCodeInvalidIdentityToken, "identityToken of a new subject has no verified email")
	}
	return s.Auth.FindOrCreateUser(ctx, tx, email)
}

func attachIdentity(ctx context.Context, tx pgx.Tx, userID uuid.UUID, subject string, encryptedRefreshToken []byte) error {
	// Without the lock, a concurrent deletion could leave the subject attached to a deleted account.
	if err := postgres.LockUser(ctx, tx, userID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO apple_identities (subject, user_id, encrypted_refresh_token) VALUES ($1, $2, $3)
		ON CONFLICT (subject) DO UPDATE SET encrypted_refresh_token = $3`, subject, userID, encryptedRefreshToken)
	if err != nil {
		return fmt.Errorf("attach Apple identity to user %s: %w", userID, err)
	}
	return cancelRevocation(ctx, tx, subject)
}
