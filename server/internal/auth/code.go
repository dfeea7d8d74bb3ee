package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	netmail "net/mail"
	"strings"
	"time"
	"unicode"

	"github.com/jackc/pgx/v5"

	"avens/server/internal/mail"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var errCodeExpired = problem.New(openapi.ErrorCodeCodeExpired, "the code is expired, used or out of attempts")

// GenerateRandomCode returns six uniformly random digits.
func GenerateRandomCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// NormalizeEmail trims and lowercases a bare address, and refuses anything else.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	// ParseAddress accepts every character outside ASCII.
	hasBlankCharacter := strings.ContainsFunc(email, unicode.IsControl) || strings.ContainsFunc(email, unicode.IsSpace)
	if parsed, err := netmail.ParseAddress(email); err != nil || parsed.Address != email || hasBlankCharacter {
		return "", problem.New(openapi.ErrorCodeInvalidEmail, "email is not a valid address")
	}
	return email, nil
}

// SendCode replaces the address's live code and mails it. It never reads users, so known and
// unknown addresses are indistinguishable.
func (s *Service) SendCode(ctx context.Context, emailInput, clientNetwork string) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	err = s.Limiter.CountRequest(ctx,
		ratelimit.Limit{Name: "codes_per_ip", Subject: clientNetwork, MaxCount: 30, Window: time.Hour},
		ratelimit.Limit{Name: "codes_per_minute", Subject: email, MaxCount: 1, Window: time.Minute},
		ratelimit.Limit{Name: "codes_per_hour", Subject: email, MaxCount: 5, Window: time.Hour},
		ratelimit.Limit{Name: "codes_per_day", Subject: email, MaxCount: 10, Window: 24 * time.Hour})
	if err != nil {
		return err
	}

	code, err := s.GenerateCode()
	if err != nil {
		return err
	}
	codeHash, err := hashCode(ctx, code, s.BcryptCost)
	if err != nil {
		return fmt.Errorf("hash sign-in code: %w", err)
	}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
		email, codeHash, s.Clock.Now().Add(codeLifetime))
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}

	if err := s.Mailer.SendMessage(ctx, buildCodeMessage(email, code)); err != nil {
		return errors.Join(problem.New(openapi.ErrorCodeMailUnavailable, "the code could not be sent"), err)
	}
	return nil
}

// VerifyCode consumes the code and opens a session, creating the user on her first sign-in.
func (s *Service) VerifyCode(ctx context.Context, input openapi.CodeVerificationInput, clientNetwork string) (Credentials, error) {
	email, err := NormalizeEmail(input.Email)
	if err != nil {
		return Credentials{}, err
	}
	err = s.Limiter.CountRequest(ctx,
		ratelimit.Limit{Name: "verifications_per_ip", Subject: clientNetwork, MaxCount: 100, Window: time.Hour})
	if err != nil {
		return Credentials{}, err
	}

	codeHash, err := s.countAttempt(ctx, email)
	if err != nil {
		return Credentials{}, err
	}
	if err := compareCode(ctx, input.Code, codeHash); err != nil {
		return Credentials{}, fmt.Errorf("compare sign-in code: %w", err)
	}

	var credentials Credentials
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		tag, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2`, email, codeHash)
		if err != nil {
			return fmt.Errorf("consume sign-in code: %w", err)
		}
		if tag.RowsAffected() == 0 {
			return errCodeExpired
		}
		userID, err := s.FindOrCreateUser(ctx, tx, email)
		if err != nil {
			return err
		}
		credentials, err = s.CreateSession(ctx, tx, userID)
		return err
	})
	return credentials, err
}

// countAttempt increments in the statement that reads the hash, so parallel guesses cannot
// exceed maxCodeAttempts.
func (s *Service) countAttempt(ctx context.Context, email string) ([]byte, error) {
	var codeHash []byte
	err := s.Pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND expires_at > $2 AND attempt_count < $3
		RETURNING code_hash`, email, s.Clock.Now(), maxCodeAttempts).Scan(&codeHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, errCodeExpired
	}
	if err != nil {
		return nil, fmt.Errorf("count sign-in attempt: %w", err)
	}
	return codeHash, nil
}

func (s *Service) deleteExpiredCodes(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE expires_at <= $1`, s.Clock.Now())
	return err
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: "Your Avens sign-in code",
		Body: fmt.Sprintf("Your Avens code is %s.\n\nIt works once, for the next %.0f minutes. "+
			"If you did not ask for it, you can ignore this email.\n", code, codeLifetime.Minutes()),
	}
}
