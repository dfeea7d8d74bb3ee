package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) GetQuestionnaire(ctx context.Context, request openapi.GetQuestionnaireRequestObject) (openapi.GetQuestionnaireResponseObject, error) {
	version, err := h.Screening.GetQuestionnaire(ctx, request.Kind, request.Params.VersionID)
	return openapi.GetQuestionnaire200JSONResponse(version), err
}

func (h *Handlers) ListSubmissions(ctx context.Context, request openapi.ListSubmissionsRequestObject) (openapi.ListSubmissionsResponseObject, error) {
	submissions, err := h.Screening.ListSubmissions(ctx, getPrincipal(ctx).UserID, request.Params.Status)
	return openapi.ListSubmissions200JSONResponse{Submissions: submissions}, err
}

func (h *Handlers) SaveDraft(ctx context.Context, request openapi.SaveDraftRequestObject) (openapi.SaveDraftResponseObject, error) {
	submission, err := h.Screening.SaveDraft(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return openapi.SaveDraft200JSONResponse(submission), err
}

func (h *Handlers) SubmitAnswers(ctx context.Context, request openapi.SubmitAnswersRequestObject) (openapi.SubmitAnswersResponseObject, error) {
	submission, err := h.Screening.SubmitAnswers(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return openapi.SubmitAnswers200JSONResponse(submission), err
}
