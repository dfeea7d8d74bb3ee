package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) DeleteMe(ctx context.Context, _ openapi.DeleteMeRequestObject) (openapi.DeleteMeResponseObject, error) {
	return openapi.DeleteMe204Response{}, h.Deletion.RequestDeletion(ctx, getPrincipal(ctx).UserID)
}
