package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) GetAdvice(ctx context.Context, _ openapi.GetAdviceRequestObject) (openapi.GetAdviceResponseObject, error) {
	advice, err := h.Screening.GetAdvice(ctx, getPrincipal(ctx).UserID)
	return openapi.GetAdvice200JSONResponse(advice), err
}

func (h *Handlers) MarkAdviceOpened(ctx context.Context, _ openapi.MarkAdviceOpenedRequestObject) (openapi.MarkAdviceOpenedResponseObject, error) {
	user, err := h.Account.MarkAdviceOpened(ctx, getPrincipal(ctx).UserID)
	return openapi.MarkAdviceOpened200JSONResponse(user), err
}
