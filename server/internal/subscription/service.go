// Package subscription records what the stores report and decides who may use premium features.
package subscription

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/ratelimit"
)

// ProductID names the one subscription product, in both stores.
const ProductID = "avens_plus_monthly"

// Purchase is a store's current view of one subscription.
type Purchase struct {
	// ID is stable across renewals.
	ID        string
	ProductID string
	Status    openapi.SubscriptionStatus
	// ExpiresAt is the end of the paid or grace period, or the time of a refund.
	ExpiresAt time.Time
	// BuyerID is the user id that the device attached to the purchase. A purchase made outside
	// the app can have none.
	BuyerID uuid.UUID
	// ReplacedID is the ID of an earlier purchase that this one supersedes, if any.
	ReplacedID           string
	NeedsAcknowledgement bool
}

// ParseBuyerID returns uuid.Nil for an account identifier that is empty or not a user id.
func ParseBuyerID(accountIdentifier string) uuid.UUID {
	buyerID, err := uuid.Parse(accountIdentifier)
	if err != nil {
		return uuid.Nil
	}
	return buyerID
}

// Store verifies receipts. A refusal is a *problem.Error.
type Store interface {
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Purchase, error)
	// AcknowledgePurchase confirms the delivery of a purchase that NeedsAcknowledgement.
	AcknowledgePurchase(ctx context.Context, receipt string) error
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
	return []jobs.Job{{Name: "recheck_subscriptions", Schedule: "@every 1m", Run: s.recheckDueSubscriptions}}
}

// GetSubscription returns the user's subscription as of now.
func (s *Service) GetSubscription(ctx context.Context, userID uuid.UUID) (openapi.Subscription, error) {
	return LoadSubscription(ctx, s.Pool, userID, s.Clock.Now())
}

// VerifyReceipt asks the receipt's store for its status and records the answer.
func (s *Service) VerifyReceipt(ctx context.Context, userID uuid.UUID, input openapi.ReceiptInput) (openapi.Subscription, error) {
	err := s.Limiter.CountRequest(ctx,
		ratelimit.Limit{Name: "receipts_per_user", Subject: userID.String(), MaxCount: 30, Window: time.Hour})
	if err != nil {
		return openapi.Subscription{}, err
	}
	verified, err := s.fetchPurchase(ctx, userID, input)
	if err != nil {
		return openapi.Subscription{}, err
	}
	if err := s.savePurchase(ctx, userID, verified); err != nil {
		return openapi.Subscription{}, fmt.Errorf("save purchase of user %s: %w", userID, err)
	}
	s.acknowledgePurchase(ctx, verified)
	return s.GetSubscription(ctx, userID)
}

func (s *Service) fetchPurchase(ctx context.Context, userID uuid.UUID, input openapi.ReceiptInput) (verifiedPurchase, error) {
	store, isConfigured := s.Stores[input.Platform]
	if !isConfigured {
		return verifiedPurchase{}, problem.New(openapi.ErrorCodeInvalidReceipt, "no store is configured for platform %s", input.Platform)
	}
	verifiedAt := s.Clock.Now()
	purchase, err := store.VerifyReceipt(ctx, userID, input.Receipt)
	if err != nil {
		return verifiedPurchase{}, fmt.Errorf("verify %s receipt: %w", input.Platform, err)
	}
	return verifiedPurchase{Purchase: purchase, ReceiptInput: input, VerifiedAt: verifiedAt}, nil
}

// acknowledgePurchase only logs a failure: the purchase is saved, and the recheck job retries.
func (s *Service) acknowledgePurchase(ctx context.Context, verified verifiedPurchase) {
	if !verified.NeedsAcknowledgement {
		return
	}
	if err := s.Stores[verified.Platform].AcknowledgePurchase(ctx, verified.Receipt); err != nil {
		s.Logger.WarnContext(ctx, "purchase acknowledgement failed", "platform", verified.Platform, "error", err)
	}
}
