package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

// unverifiedAllowance is how long the last known status holds while the store is unreachable.
const unverifiedAllowance = 7 * 24 * time.Hour

// ErrRequired refuses a premium write.
var ErrRequired = problem.New(openapi.ErrorCodeSubscriptionRequired, "this write needs an active subscription")

// LoadSubscription returns the user's subscription with its status as of now.
func LoadSubscription(ctx context.Context, db postgres.Querier, userID uuid.UUID, now time.Time) (openapi.Subscription, error) {
	current, err := postgres.QueryOne[openapi.Subscription](ctx, db,
		`SELECT status, product_id, platform, expires_at, last_verified_at FROM subscriptions WHERE user_id = $1`, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return openapi.Subscription{Status: openapi.SubscriptionStatusNone}, nil
	}
	if err != nil {
		return openapi.Subscription{}, fmt.Errorf("load subscription of user %s: %w", userID, err)
	}

	current.EntitledUntil = new(calculateEntitlementEnd(current))
	if !IsEntitledAt(current, now) {
		current.Status = openapi.SubscriptionStatusExpired
	}
	return current, nil
}

// IsEntitledAt reports whether a premium change made at changedAt is covered. A change queued
// before the entitlement ended is therefore accepted after it.
func IsEntitledAt(current openapi.Subscription, changedAt time.Time) bool {
	return current.EntitledUntil != nil && changedAt.Before(*current.EntitledUntil)
}

func calculateEntitlementEnd(stored openapi.Subscription) time.Time {
	expiresAt, lastVerifiedAt := *stored.ExpiresAt, *stored.LastVerifiedAt
	if stored.Status == openapi.SubscriptionStatusExpired {
		// A store can revoke a purchase before the end of its period.
		if lastVerifiedAt.Before(expiresAt) {
			return lastVerifiedAt
		}
		return expiresAt
	}
	if allowanceEnd := lastVerifiedAt.Add(unverifiedAllowance); allowanceEnd.After(expiresAt) {
		return allowanceEnd
	}
	return expiresAt
}
