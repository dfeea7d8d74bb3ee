package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	return openapi.RequestSignInCode204Response{}, h.Auth.SendCode(ctx, request.Body.Email, getClientNetwork(ctx))
}

func (h *Handlers) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	credentials, err := h.Auth.VerifyCode(ctx, *request.Body, getClientNetwork(ctx))
	if err != nil {
		return nil, err
	}
	user, err := h.Account.GetUser(ctx, credentials.UserID)
	return openapi.VerifySignInCode200JSONResponse{Token: credentials.Token, User: user}, err
}

func (h *Handlers) DeleteSession(ctx context.Context, _ openapi.DeleteSessionRequestObject) (openapi.DeleteSessionResponseObject, error) {
	return openapi.DeleteSession204Response{}, h.Auth.RevokeSession(ctx, getPrincipal(ctx).SessionID)
}
