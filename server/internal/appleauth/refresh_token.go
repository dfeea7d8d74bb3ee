package appleauth

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"golang.org/x/oauth2"

	"avens/server/internal/config"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

const encryptionKeyBytes = 32

// ExchangeCode returns the encrypted refresh token for an authorization code issued to subject.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode, subject string) ([]byte, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return nil, err
	}
	exchange := oauth2.Config{
		ClientID:     config.BundleID,
		ClientSecret: clientSecret,
		Endpoint:     oauth2.Endpoint{TokenURL: c.baseURL + "/auth/token", AuthStyle: oauth2.AuthStyleInParams},
	}
	tokens, err := exchange.Exchange(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient), authorizationCode)
	if cause, ok := errors.AsType[*oauth2.RetrieveError](err); ok && cause.ErrorCode == "invalid_grant" {
		return nil, problem.New(openapi.ErrorCodeInvalidIdentityToken, "authorizationCode is unknown, used or expired")
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errAppleUnavailable, err)
	}

	identityToken, hasIdentityToken := tokens.Extra("id_token").(string)
	if !hasIdentityToken || tokens.RefreshToken == "" {
		return nil, fmt.Errorf("%w: id_token or refresh_token is missing", errAppleUnavailable)
	}
	token, err := c.verifyToken(ctx, identityToken)
	if err != nil {
		return nil, err
	}
	if token.Subject != subject {
		return nil, problem.New(openapi.ErrorCodeInvalidIdentityToken, "authorizationCode was issued to another subject")
	}
	return c.tokenCipher.Seal(nil, nil, []byte(tokens.RefreshToken), nil), nil
}

// RevokeToken ends the app's authorization for the Apple account.
func (c *Client) RevokeToken(ctx context.Context, encryptedRefreshToken []byte) error {
	refreshToken, err := c.tokenCipher.Open(nil, nil, encryptedRefreshToken, nil)
	if err != nil {
		return fmt.Errorf("decrypt refresh token with APPLE_SIGN_IN_ENCRYPTION_KEY: %w", err)
	}
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {config.BundleID},
		"client_secret":   {clientSecret},
		"token":           {string(refreshToken)},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+"/auth/revoke", strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build revocation request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revocation returned HTTP status %d, expected 200", response.StatusCode)
	}
	return nil
}

func (c *Client) signClientSecret() (string, error) {
	return c.signer.SignToken(c.clock.Now(), map[string]any{"aud": IssuerURL, "sub": config.BundleID})
}

func newTokenCipher(hexadecimalKey string) (cipher.AEAD, error) {
	key, err := hex.DecodeString(hexadecimalKey)
	if err != nil || len(key) != encryptionKeyBytes {
		return nil, fmt.Errorf("APPLE_SIGN_IN_ENCRYPTION_KEY must be %d hexadecimal digits", hex.EncodedLen(encryptionKeyBytes))
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}
