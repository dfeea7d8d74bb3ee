package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	user, err := h.Account.GetUser(ctx, getPrincipal(ctx).UserID)
	return openapi.GetMe200JSONResponse(user), err
}

func (h *Handlers) UpdateMe(ctx context.Context, request openapi.UpdateMeRequestObject) (openapi.UpdateMeResponseObject, error) {
	user, err := h.Account.SaveProfile(ctx, getPrincipal(ctx).UserID, *request.Body)
	return openapi.UpdateMe200JSONResponse(user), err
}
