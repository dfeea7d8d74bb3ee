package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) ListPatients(ctx context.Context, _ openapi.ListPatientsRequestObject) (openapi.ListPatientsResponseObject, error) {
	patients, err := h.Record.ListPatients(ctx, getPrincipal(ctx).UserID)
	return openapi.ListPatients200JSONResponse{Patients: patients}, err
}

func (h *Handlers) GetPatientSummary(ctx context.Context, request openapi.GetPatientSummaryRequestObject) (openapi.GetPatientSummaryResponseObject, error) {
	summary, err := h.Record.ReadSummary(ctx, getPrincipal(ctx).UserID, request.ID)
	return openapi.GetPatientSummary200JSONResponse(summary), err
}

func (h *Handlers) ListRecordAccesses(ctx context.Context, _ openapi.ListRecordAccessesRequestObject) (openapi.ListRecordAccessesResponseObject, error) {
	accesses, err := h.Record.ListAccesses(ctx, getPrincipal(ctx).UserID)
	return openapi.ListRecordAccesses200JSONResponse{Accesses: accesses}, err
}

func (h *Handlers) ExportData(ctx context.Context, _ openapi.ExportDataRequestObject) (openapi.ExportDataResponseObject, error) {
	export, err := h.Record.ExportData(ctx, getPrincipal(ctx).UserID)
	return openapi.ExportData200JSONResponse(export), err
}
