package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

const (
	recheckInterval   = 24 * time.Hour
	recheckRetryDelay = 15 * time.Minute
	// recoveryWindow covers both stores' 60 days of billing retry and Google's three-month pause.
	recoveryWindow     = 95 * 24 * time.Hour
	recheckBatchSize   = 100
	recheckConcurrency = 4
)

type dueSubscription struct {
	openapi.ReceiptInput
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// calculateNextCheck returns nil for a purchase that can no longer recover.
func calculateNextCheck(purchase Purchase, now time.Time) *time.Time {
	switch {
	case purchase.Status == openapi.SubscriptionStatusExpired:
		return calculateRecoveryCheck(purchase.ExpiresAt, now)
	case purchase.NeedsAcknowledgement, !purchase.ExpiresAt.After(now):
		return new(now.Add(recheckRetryDelay))
	default:
		return new(now.Add(min(recheckInterval, purchase.ExpiresAt.Sub(now))))
	}
}

func calculateRecoveryCheck(expiresAt, now time.Time) *time.Time {
	if now.Sub(expiresAt) > recoveryWindow {
		return nil
	}
	return new(now.Add(recheckInterval))
}

func (s *Service) recheckDueSubscriptions(ctx context.Context) error {
	// Scheduling the retry first keeps rows that always fail from filling every batch.
	now := s.Clock.Now()
	dueSubscriptions, err := postgres.QueryAll[dueSubscription](ctx, s.Pool, `
		UPDATE subscriptions SET next_check_at = $2
		WHERE user_id IN (
			SELECT user_id FROM subscriptions WHERE next_check_at <= $1 ORDER BY next_check_at LIMIT $3 FOR UPDATE SKIP LOCKED)
		RETURNING user_id, platform, receipt, expires_at`, now, now.Add(recheckRetryDelay), recheckBatchSize)
	if err != nil {
		return fmt.Errorf("claim due subscriptions: %w", err)
	}

	var group errgroup.Group
	group.SetLimit(recheckConcurrency)
	for _, due := range dueSubscriptions {
		group.Go(func() error {
			if err := s.recheckSubscription(ctx, due); err != nil && ctx.Err() == nil {
				s.Logger.WarnContext(ctx, "subscription recheck failed", "platform", due.Platform, "error", err)
			}
			return ctx.Err()
		})
	}
	return group.Wait()
}

// recheckSubscription changes the status only when the store reports one.
func (s *Service) recheckSubscription(ctx context.Context, due dueSubscription) error {
	verified, err := s.fetchPurchase(ctx, due.UserID, due.ReceiptInput)
	if cause, ok := errors.AsType[*problem.Error](err); ok && cause.Code != openapi.ErrorCodeStoreUnavailable {
		// A refusal, unlike an outage, is unlikely to change within recheckRetryDelay.
		_, updateErr := s.Pool.Exec(ctx, `UPDATE subscriptions SET next_check_at = $3 WHERE user_id = $1 AND receipt = $2`,
			due.UserID, due.Receipt, calculateRecoveryCheck(due.ExpiresAt, s.Clock.Now()))
		return errors.Join(err, updateErr)
	}
	if err != nil {
		return err
	}

	err = s.savePurchase(ctx, due.UserID, verified)
	if errors.Is(err, errPurchaseInUse) {
		_, err := s.Pool.Exec(ctx, releaseStatement+` WHERE user_id = $2 AND purchase_id = $3`, verified.VerifiedAt, due.UserID, verified.ID)
		return err
	}
	if err != nil {
		return err
	}
	s.acknowledgePurchase(ctx, verified)
	return nil
}
