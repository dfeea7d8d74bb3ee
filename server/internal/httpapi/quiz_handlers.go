package httpapi

import (
	"context"

	"avens/server/internal/openapi"
)

func (h *Handlers) ListQuizzes(ctx context.Context, _ openapi.ListQuizzesRequestObject) (openapi.ListQuizzesResponseObject, error) {
	list, err := h.Quiz.ListQuizzes(ctx, getPrincipal(ctx).UserID)
	return openapi.ListQuizzes200JSONResponse(list), err
}

func (h *Handlers) CreateQuizAttempt(ctx context.Context, request openapi.CreateQuizAttemptRequestObject) (openapi.CreateQuizAttemptResponseObject, error) {
	attempt, err := h.Quiz.CreateAttempt(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return openapi.CreateQuizAttempt200JSONResponse(attempt), err
}
