package appleauth

import (
	"context"
	"crypto/cipher"
	"errors"
	"fmt"
	"net/http"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/applejwt"
	"avens/server/internal/config"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// IssuerURL is the issuer of identity tokens and the base URL of Apple's endpoints.
const IssuerURL = "https://appleid.apple.com"

var errAppleUnavailable = problem.New(openapi.ErrorCodeServiceUnavailable, "Apple gave no usable response")

// Client implements IdentityProvider over HTTP.
type Client struct {
	baseURL     string
	httpClient  *http.Client
	clock       clockwork.Clock
	keySet      oidc.KeySet
	verifier    *oidc.IDTokenVerifier
	signer      *applejwt.Signer
	tokenCipher cipher.AEAD
}

// NewClient validates settings without connecting.
func NewClient(settings config.AppleSignIn, baseURL string, httpClient *http.Client, clock clockwork.Clock) (*Client, error) {
	signer, err := applejwt.NewSigner(settings.TeamID, settings.KeyID, settings.PrivateKeyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse APPLE_SIGN_IN_PRIVATE_KEY_FILE: %w", err)
	}
	tokenCipher, err := newTokenCipher(settings.EncryptionKey)
	if err != nil {
		return nil, err
	}
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), httpClient), baseURL+"/auth/keys")
	verifier := oidc.NewVerifier(IssuerURL, keySet,
		&oidc.Config{ClientID: config.BundleID, SupportedSigningAlgs: []string{oidc.RS256}, Now: clock.Now})
	return &Client{
		baseURL: baseURL, httpClient: httpClient, clock: clock,
		keySet: keySet, verifier: verifier, signer: signer, tokenCipher: tokenCipher,
	}, nil
}

// VerifyIdentityToken checks the signature, issuer, audience, expiry and nonce.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (Identity, error) {
	token, err := c.verifyToken(ctx, identityToken)
	if err != nil {
		return Identity{}, err
	}
	if token.Nonce != nonce {
		return Identity{}, problem.New(openapi.ErrorCodeInvalidIdentityToken, "identityToken was issued for another nonce")
	}

	var claims struct {
		Email string `json:"email"`
		// Apple sends a boolean or a string.
		EmailVerified any `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil {
		return Identity{}, newInvalidTokenError(err)
	}
	identity := Identity{Subject: token.Subject}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		identity.VerifiedEmail = claims.Email
	}
	return identity, nil
}

func (c *Client) verifyToken(ctx context.Context, rawToken string) (*oidc.IDToken, error) {
	// Verify reports a failed key download as a bad signature. The key set distinguishes them: it
	// wraps a cause only for the download.
	if _, err := c.keySet.VerifySignature(ctx, rawToken); errors.Unwrap(err) != nil {
		return nil, fmt.Errorf("%w: %w", errAppleUnavailable, err)
	} else if err != nil {
		return nil, newInvalidTokenError(err)
	}
	token, err := c.verifier.Verify(ctx, rawToken)
	if err != nil {
		return nil, newInvalidTokenError(err)
	}
	return token, nil
}

func newInvalidTokenError(cause error) error {
	return problem.New(openapi.ErrorCodeInvalidIdentityToken, "%.300s", cause)
}
