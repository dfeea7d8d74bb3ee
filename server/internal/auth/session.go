package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// sessionRefreshInterval keeps the write of last_used_at off almost every request.
	sessionRefreshInterval = 24 * time.Hour
)

var errInvalidSession = problem.New(openapi.ErrorCodeInvalidSession, "the bearer token names no live session")

// Credentials is the result of a sign-in.
type Credentials struct {
	Token  string
	UserID uuid.UUID
}

// Principal is the authenticated caller of a request.
type Principal struct {
	SessionID    uuid.UUID
	UserID       uuid.UUID
	Role         openapi.Role
	HasConsented bool
}

// FindOrCreateUser returns the id of the account that owns a normalized, verified address.
func (s *Service) FindOrCreateUser(ctx context.Context, tx pgx.Tx, email string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO users (email, created_at) VALUES ($1, $2)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email
		RETURNING id`, email, s.Clock.Now()).Scan(&userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("find or create user: %w", err)
	}
	return userID, nil
}

// CreateSession inserts a session row and signs a token that names it.
func (s *Service) CreateSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (Credentials, error) {
	var sessionID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO sessions (user_id, created_at, last_used_at) VALUES ($1, $2, $2)
		RETURNING id`, userID, s.Clock.Now()).Scan(&sessionID)
	if err != nil {
		return Credentials{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SessionSecret)
	if err != nil {
		return Credentials{}, fmt.Errorf("sign token for session %s: %w", sessionID, err)
	}
	return Credentials{Token: token, UserID: userID}, nil
}

// AuthenticateToken reads the session, role and consent from the database on every call, so a
// revocation or a role change applies to the next request.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Principal, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Principal{}, errInvalidSession
	}

	now := s.Clock.Now()
	principal := Principal{SessionID: sessionID}
	var lastUsedAt time.Time
	err = s.Pool.QueryRow(ctx, `
		SELECT u.id, u.role, u.consent_at IS NOT NULL, s.last_used_at
		FROM sessions s JOIN users u ON u.id = s.user_id
		WHERE s.id = $1 AND s.last_used_at > $2 AND u.deletion_requested_at IS NULL`,
		sessionID, now.Add(-sessionIdleTimeout),
	).Scan(&principal.UserID, &principal.Role, &principal.HasConsented, &lastUsedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return Principal{}, errInvalidSession
	}
	if err != nil {
		return Principal{}, fmt.Errorf("read session %s: %w", sessionID, err)
	}

	if now.Sub(lastUsedAt) > sessionRefreshInterval {
		if _, err := s.Pool.Exec(ctx, `UPDATE sessions SET last_used_at = $2 WHERE id = $1`, sessionID, now); err != nil {
			return Principal{}, fmt.Errorf("refresh session %s: %w", sessionID, err)
		}
	}
	return principal, nil
}

// RevokeSession signs one device out.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID); err != nil {
		return fmt.Errorf("revoke session %s: %w", sessionID, err)
	}
	return nil
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.SessionSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func (s *Service) deleteIdleSessions(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE last_used_at <= $1`, s.Clock.Now().Add(-sessionIdleTimeout))
	return err
}
