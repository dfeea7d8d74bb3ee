package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) ListSlots(ctx context.Context, request openapi.ListSlotsRequestObject) (openapi.ListSlotsResponseObject, error) {
	principal := getPrincipal(ctx)
	slots, err := h.Booking.ListSlots(ctx, principal.UserID, principal.Role, request.Params)
	return openapi.ListSlots200JSONResponse{Slots: slots}, err
}

func (h *Handlers) CreateSlots(ctx context.Context, request openapi.CreateSlotsRequestObject) (openapi.CreateSlotsResponseObject, error) {
	slots, err := h.Booking.CreateSlots(ctx, getPrincipal(ctx).UserID, request.Body.Slots)
	return openapi.CreateSlots200JSONResponse{Slots: slots}, err
}

func (h *Handlers) DeleteSlot(ctx context.Context, request openapi.DeleteSlotRequestObject) (openapi.DeleteSlotResponseObject, error) {
	return openapi.DeleteSlot204Response{}, h.Booking.DeleteSlot(ctx, getPrincipal(ctx).UserID, request.ID)
}
