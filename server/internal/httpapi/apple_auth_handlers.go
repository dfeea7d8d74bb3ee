package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) CreateAppleNonce(ctx context.Context, _ openapi.CreateAppleNonceRequestObject) (openapi.CreateAppleNonceResponseObject, error) {
	nonce, err := h.AppleAuth.CreateNonce(ctx, getClientNetwork(ctx))
	return openapi.CreateAppleNonce200JSONResponse{Nonce: nonce}, err
}

func (h *Handlers) SignInWithApple(ctx context.Context, request openapi.SignInWithAppleRequestObject) (openapi.SignInWithAppleResponseObject, error) {
	credentials, err := h.AppleAuth.SignIn(ctx, *request.Body, getClientNetwork(ctx))
	if err != nil {
		return nil, err
	}
	user, err := h.Account.GetUser(ctx, credentials.UserID)
	return openapi.SignInWithApple200JSONResponse{Token: credentials.Token, User: user}, err
}
