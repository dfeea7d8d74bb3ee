// Package googleplay verifies and acknowledges purchases with the Google Play Developer API.
package googleplay

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"

	"avens/server/internal/config"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/subscription"
	"avens/server/internal/subscription/storehttp"
)

// Endpoints locates the API and its OAuth server.
type Endpoints struct {
	APIURL   string
	TokenURL string
}

// GoogleEndpoints are Google's own.
var GoogleEndpoints = Endpoints{APIURL: "https://androidpublisher.googleapis.com", TokenURL: "https://oauth2.googleapis.com/token"}

// invalidTokenStatuses are the responses for a malformed, unknown or long-expired purchase token.
var invalidTokenStatuses = []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}

// Store implements subscription.Store. A receipt is a purchase token.
type Store struct {
	purchasesURL string
	httpClient   *http.Client
	clock        clockwork.Clock
}

// NewStore validates settings without connecting.
func NewStore(settings config.GooglePlay, endpoints Endpoints, httpClient *http.Client, clock clockwork.Clock) (*Store, error) {
	// oauth2 would report a malformed key only at the first purchase.
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(settings.PrivateKeyPEM)); err != nil {
		return nil, fmt.Errorf("parse GOOGLE_PLAY_PRIVATE_KEY_FILE: %w", err)
	}
	serviceAccount := oauth2jwt.Config{
		Email:      settings.ClientEmail,
		PrivateKey: []byte(settings.PrivateKeyPEM),
		Scopes:     []string{"https://www.googleapis.com/auth/androidpublisher"},
		TokenURL:   endpoints.TokenURL,
	}
	return &Store{
		purchasesURL: endpoints.APIURL + "/androidpublisher/v3/applications/" + config.BundleID + "/purchases",
		httpClient:   serviceAccount.Client(context.WithValue(context.Background(), oauth2.HTTPClient, httpClient)),
		clock:        clock,
	}, nil
}

// VerifyReceipt returns the current state of the purchase.
func (s *Store) VerifyReceipt(ctx context.Context, _ uuid.UUID, receipt string) (subscription.Purchase, error) {
	var response subscriptionPurchase
	err := s.sendRequest(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+url.PathEscape(receipt), &response)
	if cause, ok := errors.AsType[*storehttp.StatusError](err); ok && slices.Contains(invalidTokenStatuses, cause.StatusCode) {
		return subscription.Purchase{}, problem.New(openapi.ErrorCodeInvalidReceipt, "Google Play refused the purchase token: %s", cause)
	}
	if err != nil {
		return subscription.Purchase{}, err
	}
	return buildPurchase(receipt, response, s.clock.Now())
}

// AcknowledgePurchase prevents the refund that Google issues three days after a purchase.
func (s *Store) AcknowledgePurchase(ctx context.Context, receipt string) error {
	path := "/subscriptions/" + subscription.ProductID + "/tokens/" + url.PathEscape(receipt) + ":acknowledge"
	return s.sendRequest(ctx, http.MethodPost, path, nil)
}

func (s *Store) sendRequest(ctx context.Context, method, path string, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, s.purchasesURL+path, nil)
	if err != nil {
		return fmt.Errorf("build Google Play request: %w", err)
	}
	return storehttp.SendRequest(s.httpClient, request, result)
}
