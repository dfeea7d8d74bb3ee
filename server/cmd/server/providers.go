package main

import (
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"

	"avens/server/internal/appleauth"
	"avens/server/internal/config"
	"avens/server/internal/openapi"
	"avens/server/internal/subscription"
	"avens/server/internal/subscription/appstore"
	"avens/server/internal/subscription/googleplay"
)

// providerClient calls Apple and Google. One API request makes up to three calls in sequence,
// which must fit in its 12 s timeout.
var providerClient = &http.Client{Timeout: 3500 * time.Millisecond}

// buildStores returns the configured stores.
func buildStores(settings config.Config, clock clockwork.Clock) (map[openapi.StorePlatform]subscription.Store, error) {
	stores := map[openapi.StorePlatform]subscription.Store{}
	if settings.AppStore.IssuerID != "" {
		store, err := appstore.NewStore(settings.AppStore, appstore.AppleEndpoints, providerClient, clock)
		if err != nil {
			return nil, err
		}
		stores[openapi.StorePlatformIos] = store
	}
	if settings.GooglePlay.ClientEmail != "" {
		store, err := googleplay.NewStore(settings.GooglePlay, googleplay.GoogleEndpoints, providerClient, clock)
		if err != nil {
			return nil, err
		}
		stores[openapi.StorePlatformAndroid] = store
	}
	return stores, nil
}

// buildAppleIdentity returns nil when Apple sign-in is not configured.
func buildAppleIdentity(settings config.AppleSignIn, clock clockwork.Clock) (appleauth.IdentityProvider, error) {
	if settings.TeamID == "" {
		return nil, nil
	}
	return appleauth.NewClient(settings, appleauth.IssuerURL, providerClient, clock)
}
