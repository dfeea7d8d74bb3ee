package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) ListAppointments(ctx context.Context, request openapi.ListAppointmentsRequestObject) (openapi.ListAppointmentsResponseObject, error) {
	appointments, err := h.Booking.ListAppointments(ctx, getPrincipal(ctx).UserID, request.Params.From)
	return openapi.ListAppointments200JSONResponse{Appointments: appointments}, err
}

func (h *Handlers) BookAppointment(ctx context.Context, request openapi.BookAppointmentRequestObject) (openapi.BookAppointmentResponseObject, error) {
	appointment, err := h.Booking.BookAppointment(ctx, getPrincipal(ctx).UserID, *request.Body)
	return openapi.BookAppointment200JSONResponse(appointment), err
}

func (h *Handlers) GetAppointment(ctx context.Context, request openapi.GetAppointmentRequestObject) (openapi.GetAppointmentResponseObject, error) {
	appointment, err := h.Booking.GetAppointment(ctx, getPrincipal(ctx).UserID, request.ID)
	return openapi.GetAppointment200JSONResponse(appointment), err
}

func (h *Handlers) CancelAppointment(ctx context.Context, request openapi.CancelAppointmentRequestObject) (openapi.CancelAppointmentResponseObject, error) {
	appointment, err := h.Booking.CancelAppointment(ctx, getPrincipal(ctx).UserID, request.ID)
	return openapi.CancelAppointment200JSONResponse(appointment), err
}

func (h *Handlers) RescheduleAppointment(ctx context.Context, request openapi.RescheduleAppointmentRequestObject) (openapi.RescheduleAppointmentResponseObject, error) {
	appointment, err := h.Booking.RescheduleAppointment(ctx, getPrincipal(ctx).UserID, request.ID, request.Body.SlotID)
	return openapi.RescheduleAppointment200JSONResponse(appointment), err
}

func (h *Handlers) SaveAppointmentOutcome(ctx context.Context, request openapi.SaveAppointmentOutcomeRequestObject) (openapi.SaveAppointmentOutcomeResponseObject, error) {
	appointment, err := h.Booking.SaveOutcome(ctx, getPrincipal(ctx).UserID, request.ID, request.Body.Status)
	return openapi.SaveAppointmentOutcome200JSONResponse(appointment), err
}

func (h *Handlers) SaveConsultationNote(ctx context.Context, request openapi.SaveConsultationNoteRequestObject) (openapi.SaveConsultationNoteResponseObject, error) {
	appointment, err := h.Booking.SaveNote(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return openapi.SaveConsultationNote200JSONResponse(appointment), err
}
