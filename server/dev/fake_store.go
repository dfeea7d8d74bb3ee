package main

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/subscription"
)

// fakeStore reads the status from the receipt and gives each user her own purchase.
type fakeStore struct {
	clock clockwork.Clock
}

func (s fakeStore) VerifyReceipt(_ context.Context, userID uuid.UUID, receipt string) (subscription.Purchase, error) {
	purchase := subscription.Purchase{ID: userID.String(), ProductID: subscription.ProductID}
	now := s.clock.Now()
	switch receipt {
	case "dev:active":
		purchase.Status, purchase.ExpiresAt = openapi.SubscriptionStatusActive, now.AddDate(0, 1, 0)
	case "dev:grace":
		purchase.Status, purchase.ExpiresAt = openapi.SubscriptionStatusGrace, now.AddDate(0, 0, 6)
	case "dev:expired":
		purchase.Status, purchase.ExpiresAt = openapi.SubscriptionStatusExpired, now
	default:
		return purchase, problem.New(openapi.ErrorCodeInvalidReceipt, "expected receipt dev:active, dev:grace or dev:expired")
	}
	return purchase, nil
}

func (fakeStore) AcknowledgePurchase(context.Context, string) error {
	return nil
}
