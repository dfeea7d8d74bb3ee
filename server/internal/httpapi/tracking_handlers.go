package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) ListCycleDays(ctx context.Context, request openapi.ListCycleDaysRequestObject) (openapi.ListCycleDaysResponseObject, error) {
	list, err := h.Tracking.ListCycleDays(ctx, getPrincipal(ctx).UserID, getSinceVersion(request.Params.SinceVersion))
	return openapi.ListCycleDays200JSONResponse(list), err
}

func (h *Handlers) SaveCycleDays(ctx context.Context, request openapi.SaveCycleDaysRequestObject) (openapi.SaveCycleDaysResponseObject, error) {
	results, err := h.Tracking.SaveCycleDays(ctx, getPrincipal(ctx).UserID, request.Body.Changes)
	return openapi.SaveCycleDays200JSONResponse{Results: results}, err
}

func (h *Handlers) ListTreatments(ctx context.Context, request openapi.ListTreatmentsRequestObject) (openapi.ListTreatmentsResponseObject, error) {
	list, err := h.Tracking.ListTreatments(ctx, getPrincipal(ctx).UserID, getSinceVersion(request.Params.SinceVersion))
	return openapi.ListTreatments200JSONResponse(list), err
}

func (h *Handlers) SaveTreatments(ctx context.Context, request openapi.SaveTreatmentsRequestObject) (openapi.SaveTreatmentsResponseObject, error) {
	results, err := h.Tracking.SaveTreatments(ctx, getPrincipal(ctx).UserID, request.Body.Changes)
	return openapi.SaveTreatments200JSONResponse{Results: results}, err
}

func (h *Handlers) ListTreatmentLogs(ctx context.Context, request openapi.ListTreatmentLogsRequestObject) (openapi.ListTreatmentLogsResponseObject, error) {
	list, err := h.Tracking.ListTreatmentLogs(ctx, getPrincipal(ctx).UserID, getSinceVersion(request.Params.SinceVersion))
	return openapi.ListTreatmentLogs200JSONResponse(list), err
}

func (h *Handlers) SaveTreatmentLogs(ctx context.Context, request openapi.SaveTreatmentLogsRequestObject) (openapi.SaveTreatmentLogsResponseObject, error) {
	results, err := h.Tracking.SaveTreatmentLogs(ctx, getPrincipal(ctx).UserID, request.Body.Changes)
	return openapi.SaveTreatmentLogs200JSONResponse{Results: results}, err
}

func getSinceVersion(parameter *openapi.SinceVersion) int64 {
	if parameter == nil {
		return 0
	}
	return *parameter
}
