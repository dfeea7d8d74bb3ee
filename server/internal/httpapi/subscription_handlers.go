package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) GetSubscription(ctx context.Context, _ openapi.GetSubscriptionRequestObject) (openapi.GetSubscriptionResponseObject, error) {
	current, err := h.Subscription.GetSubscription(ctx, getPrincipal(ctx).UserID)
	return openapi.GetSubscription200JSONResponse(current), err
}

func (h *Handlers) VerifySubscription(ctx context.Context, request openapi.VerifySubscriptionRequestObject) (openapi.VerifySubscriptionResponseObject, error) {
	current, err := h.Subscription.VerifyReceipt(ctx, getPrincipal(ctx).UserID, *request.Body)
	return openapi.VerifySubscription200JSONResponse(current), err
}
