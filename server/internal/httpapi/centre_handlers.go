package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) ListCentres(ctx context.Context, _ openapi.ListCentresRequestObject) (openapi.ListCentresResponseObject, error) {
	centres, err := h.Booking.ListCentres(ctx)
	return openapi.ListCentres200JSONResponse{Centres: centres}, err
}
