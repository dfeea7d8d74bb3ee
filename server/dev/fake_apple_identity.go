package main

import (
	"context"

	"avens/server/internal/appleauth"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// fakeAppleIdentity knows one Apple account.
type fakeAppleIdentity struct{}

func (fakeAppleIdentity) VerifyIdentityToken(_ context.Context, identityToken, _ string) (appleauth.Identity, error) {
	if identityToken != "dev:apple" {
		return appleauth.Identity{}, problem.New(openapi.ErrorCodeInvalidIdentityToken, "expected identityToken dev:apple")
	}
	return appleauth.Identity{Subject: "dev:apple", VerifiedEmail: "apple@avens.test"}, nil
}

func (fakeAppleIdentity) ExchangeCode(context.Context, string, string) ([]byte, error) {
	return []byte("dev:refresh-token"), nil
}

func (fakeAppleIdentity) RevokeToken(context.Context, []byte) error {
	return nil
}
