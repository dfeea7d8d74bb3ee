// Package subscription records what the stores report and decides who may use premium features.
package subscription

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
	"avens/server/internal/ratelimit"
)

// Purchase is a store's current view of one subscription.
type Purchase struct {
	// ID is stable across renewals.
	ID        string
	ProductID string
	Status    openapi.SubscriptionStatus
	// ExpiresAt is the end of the paid or grace period, or the time of a refund.
	ExpiresAt time.Time
}

// Store verifies receipts. A refusal is a *problem.Error.
type Store interface {
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Purchase, error)
}

// Service holds the dependencies of receipt verification.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Limiter *ratelimit.Limiter
	Stores  map[openapi.StorePlatform]Store
}

// ListJobs returns the package's periodic work.
func (s *Service) ListJobs() []jobs.Job {
	return nil
}

// GetSubscription returns the user's subscription as of now.
func (s *Service) GetSubscription(ctx context.Context, userID uuid.UUID) (openapi.Subscription, error) {
	return LoadSubscription(ctx, s.Pool, userID, s.Clock.Now())
}

// VerifyReceipt asks the receipt's store for its status and records the answer.
func (s *Service) VerifyReceipt(ctx context.Context, userID uuid.UUID, input openapi.ReceiptInput) (openapi.Subscription, error) {
	store, isConfigured := s.Stores[input.Platform]
	if !isConfigured {
		return openapi.Subscription{}, problem.New(openapi.ErrorCodeInvalidReceipt, "no store is configured for platform %s", input.Platform)
	}
	err := s.Limiter.CountRequest(ctx,
		ratelimit.Limit{Name: "receipts_per_user", Subject: userID.String(), MaxCount: 30, Window: time.Hour})
	if err != nil {
		return openapi.Subscription{}, err
	}
	purchase, err := store.VerifyReceipt(ctx, userID, input.Receipt)
	if err != nil {
		return openapi.Subscription{}, fmt.Errorf("verify %s receipt: %w", input.Platform, err)
	}
	if err := s.savePurchase(ctx, userID, input, purchase); err != nil {
		return openapi.Subscription{}, fmt.Errorf("save purchase of user %s: %w", userID, err)
	}
	return s.GetSubscription(ctx, userID)
}

func (s *Service) savePurchase(ctx context.Context, userID uuid.UUID, input openapi.ReceiptInput, purchase Purchase) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO subscriptions (user_id, platform, purchase_id, receipt, product_id, status, expires_at, last_verified_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
			ON CONFLICT (user_id) DO UPDATE SET
				platform = $2, purchase_id = $3, receipt = $4, product_id = $5, status = $6, expires_at = $7, last_verified_at = $8`,
			userID, input.Platform, purchase.ID, input.Receipt, purchase.ProductID, purchase.Status, purchase.ExpiresAt, s.Clock.Now())
		if postgres.ViolatesConstraint(err, "subscriptions_purchase_key") {
			return problem.New(openapi.ErrorCodePurchaseInUse, "the purchase belongs to another account")
		}
		return err
	})
}
