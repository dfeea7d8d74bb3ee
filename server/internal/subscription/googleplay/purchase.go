package googleplay

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/subscription"
	"avens/server/internal/subscription/storehttp"
)

// subscriptionPurchase has the fields read from the API's SubscriptionPurchaseV2.
type subscriptionPurchase struct {
	SubscriptionState          string             `json:"subscriptionState"`
	AcknowledgementState       string             `json:"acknowledgementState"`
	LinkedPurchaseToken        string             `json:"linkedPurchaseToken"`
	LineItems                  []lineItem         `json:"lineItems"`
	ExternalAccountIdentifiers accountIdentifiers `json:"externalAccountIdentifiers"`
	// OutOfAppPurchaseContext names the previous buyer of a subscription bought again in the Play Store.
	OutOfAppPurchaseContext struct {
		ExpiredExternalAccountIdentifiers accountIdentifiers `json:"expiredExternalAccountIdentifiers"`
	} `json:"outOfAppPurchaseContext"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

type accountIdentifiers struct {
	AccountID string `json:"obfuscatedExternalAccountId"`
}

func buildPurchase(purchaseToken string, response subscriptionPurchase, now time.Time) (subscription.Purchase, error) {
	itemIndex := slices.IndexFunc(response.LineItems, func(item lineItem) bool { return item.ProductID == subscription.ProductID })
	if itemIndex == -1 {
		return subscription.Purchase{}, problem.New(openapi.ErrorCodeInvalidReceipt, "lineItems has no productId %s", subscription.ProductID)
	}
	expiresAt := response.LineItems[itemIndex].ExpiryTime
	status, err := mapState(response.SubscriptionState, expiresAt, now)
	if err != nil {
		return subscription.Purchase{}, err
	}
	accountID := cmp.Or(response.ExternalAccountIdentifiers.AccountID,
		response.OutOfAppPurchaseContext.ExpiredExternalAccountIdentifiers.AccountID)
	isUnacknowledged := response.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
	return subscription.Purchase{
		ID:                   purchaseToken,
		ProductID:            subscription.ProductID,
		Status:               status,
		ExpiresAt:            expiresAt,
		BuyerID:              subscription.ParseBuyerID(accountID),
		ReplacedID:           response.LinkedPurchaseToken,
		NeedsAcknowledgement: isUnacknowledged && status != openapi.SubscriptionStatusExpired,
	}, nil
}

func mapState(state string, expiresAt, now time.Time) (openapi.SubscriptionStatus, error) {
	switch state {
	case "SUBSCRIPTION_STATE_ACTIVE":
		return openapi.SubscriptionStatusActive, nil
	case "SUBSCRIPTION_STATE_CANCELED":
		if expiresAt.After(now) {
			return openapi.SubscriptionStatusActive, nil
		}
		return openapi.SubscriptionStatusExpired, nil
	case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
		return openapi.SubscriptionStatusGrace, nil
	case "SUBSCRIPTION_STATE_ON_HOLD", "SUBSCRIPTION_STATE_PAUSED", "SUBSCRIPTION_STATE_EXPIRED":
		return openapi.SubscriptionStatusExpired, nil
	case "SUBSCRIPTION_STATE_PENDING":
		return "", problem.New(openapi.ErrorCodePurchasePending, "the payment is not complete")
	case "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
		return "", problem.New(openapi.ErrorCodeInvalidReceipt, "the pending payment was cancelled")
	default:
		return "", fmt.Errorf("%w: subscriptionState %q is unknown", storehttp.ErrUnavailable, state)
	}
}
