// Package appstore verifies StoreKit 2 transactions with the App Store Server API.
package appstore

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/applejwt"
	"avens/server/internal/config"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/subscription"
	"avens/server/internal/subscription/storehttp"
)

// Endpoints locates the API and identifies its signer.
type Endpoints struct {
	URLByEnvironment map[string]string
	// RootFingerprint is the hexadecimal SHA-256 digest of the trusted root certificate.
	RootFingerprint string
}

// AppleEndpoints trusts Apple Root CA - G3. It includes Sandbox, where App Review buys.
var AppleEndpoints = Endpoints{
	URLByEnvironment: map[string]string{
		"Production": "https://api.storekit.apple.com",
		"Sandbox":    "https://api.storekit-sandbox.apple.com",
	},
	RootFingerprint: "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179",
}

var statusByCode = map[int]openapi.SubscriptionStatus{
	1: openapi.SubscriptionStatusActive,
	2: openapi.SubscriptionStatusExpired,
	3: openapi.SubscriptionStatusExpired, // billing retry
	4: openapi.SubscriptionStatusGrace,
	5: openapi.SubscriptionStatusExpired, // revoked
}

type lastTransaction struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// Store implements subscription.Store. A receipt is a transaction's JWS.
type Store struct {
	endpoints  Endpoints
	signer     *applejwt.Signer
	httpClient *http.Client
	clock      clockwork.Clock
}

// NewStore validates settings without connecting.
func NewStore(settings config.AppStore, endpoints Endpoints, httpClient *http.Client, clock clockwork.Clock) (*Store, error) {
	signer, err := applejwt.NewSigner(settings.IssuerID, settings.KeyID, settings.PrivateKeyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	return &Store{endpoints: endpoints, signer: signer, httpClient: httpClient, clock: clock}, nil
}

// VerifyReceipt uses the receipt only to identify the subscription: a refund or a renewal leaves
// a signed transaction unchanged, so the status comes from the API.
func (s *Store) VerifyReceipt(ctx context.Context, _ uuid.UUID, receipt string) (subscription.Purchase, error) {
	transaction, err := s.verifyTransaction(receipt)
	if err != nil {
		return subscription.Purchase{}, problem.New(openapi.ErrorCodeInvalidReceipt, "%.300s", err)
	}
	latest, err := s.fetchLastTransaction(ctx, transaction)
	if err != nil {
		return subscription.Purchase{}, err
	}
	purchase, err := s.buildPurchase(latest)
	if err != nil {
		return subscription.Purchase{}, fmt.Errorf("%w: %w", storehttp.ErrUnavailable, err)
	}
	return purchase, nil
}

// AcknowledgePurchase is unsupported: the device finishes a transaction, so no purchase needs it.
func (s *Store) AcknowledgePurchase(context.Context, string) error {
	return errors.ErrUnsupported
}

func (s *Store) verifyTransaction(jws string) (signedPayload, error) {
	transaction, err := verifySignature(jws, s.endpoints.RootFingerprint)
	switch {
	case err != nil:
		return signedPayload{}, err
	case transaction.BundleID != config.BundleID:
		return signedPayload{}, fmt.Errorf("bundleId is %q, expected %s", transaction.BundleID, config.BundleID)
	case transaction.ProductID != subscription.ProductID:
		return signedPayload{}, fmt.Errorf("productId is %q, expected %s", transaction.ProductID, subscription.ProductID)
	case s.endpoints.URLByEnvironment[transaction.Environment] == "":
		return signedPayload{}, fmt.Errorf("environment %q is not supported", transaction.Environment)
	}
	return transaction, nil
}

func (s *Store) fetchLastTransaction(ctx context.Context, transaction signedPayload) (lastTransaction, error) {
	token, err := s.signer.SignToken(s.clock.Now(), map[string]any{"aud": "appstoreconnect-v1", "bid": config.BundleID})
	if err != nil {
		return lastTransaction{}, fmt.Errorf("sign App Store API token: %w", err)
	}
	statusURL := s.endpoints.URLByEnvironment[transaction.Environment] +
		"/inApps/v1/subscriptions/" + url.PathEscape(transaction.OriginalTransactionID)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, statusURL, nil)
	if err != nil {
		return lastTransaction{}, fmt.Errorf("build App Store request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+token)

	var response struct {
		Groups []struct {
			LastTransactions []lastTransaction `json:"lastTransactions"`
		} `json:"data"`
	}
	// Apple signed this transaction, so even a 404 does not show that the receipt is invalid.
	if err := storehttp.SendRequest(s.httpClient, request, &response); err != nil {
		return lastTransaction{}, err
	}
	for _, group := range response.Groups {
		for _, latest := range group.LastTransactions {
			if latest.OriginalTransactionID == transaction.OriginalTransactionID {
				return latest, nil
			}
		}
	}
	return lastTransaction{}, fmt.Errorf("%w: lastTransactions omits the requested originalTransactionId", storehttp.ErrUnavailable)
}

func (s *Store) buildPurchase(latest lastTransaction) (subscription.Purchase, error) {
	status, isKnown := statusByCode[latest.Status]
	if !isKnown {
		return subscription.Purchase{}, fmt.Errorf("status %d is unknown", latest.Status)
	}
	transaction, err := s.verifyTransaction(latest.SignedTransactionInfo)
	if err != nil {
		return subscription.Purchase{}, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	renewal, err := verifySignature(latest.SignedRenewalInfo, s.endpoints.RootFingerprint)
	if err != nil {
		return subscription.Purchase{}, fmt.Errorf("verify signedRenewalInfo: %w", err)
	}
	endDate := max(transaction.ExpiresDate, renewal.GracePeriodExpiresDate)
	if transaction.RevocationDate != 0 {
		endDate = min(endDate, transaction.RevocationDate)
	}
	return subscription.Purchase{
		ID:        transaction.OriginalTransactionID,
		ProductID: transaction.ProductID,
		Status:    status,
		ExpiresAt: time.UnixMilli(endDate).UTC(),
		BuyerID:   subscription.ParseBuyerID(transaction.AppAccountToken),
	}, nil
}
