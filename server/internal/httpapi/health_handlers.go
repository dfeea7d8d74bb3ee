package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) GetLiveness(_ context.Context, _ openapi.GetLivenessRequestObject) (openapi.GetLivenessResponseObject, error) {
	return openapi.GetLiveness200Response{}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	return openapi.GetReadiness200Response{}, h.Pool.Ping(ctx)
}
