package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) JoinCall(ctx context.Context, request openapi.JoinCallRequestObject) (openapi.JoinCallResponseObject, error) {
	access, err := h.Call.IssueAccess(ctx, getPrincipal(ctx).UserID, request.ID)
	return openapi.JoinCall200JSONResponse(access), err
}
