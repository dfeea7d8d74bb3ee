package httpapi

import (
	"bytes"
	"context"
	"errors"
	"mime/multipart"
	"net/url"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

func (h *Handlers) ListExams(ctx context.Context, _ openapi.ListExamsRequestObject) (openapi.ListExamsResponseObject, error) {
	exams, err := h.Exam.ListExams(ctx, getPrincipal(ctx).UserID)
	return openapi.ListExams200JSONResponse{Exams: exams}, err
}

func (h *Handlers) SaveExam(ctx context.Context, request openapi.SaveExamRequestObject) (openapi.SaveExamResponseObject, error) {
	exam, err := h.Exam.SaveExam(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return openapi.SaveExam200JSONResponse(exam), err
}

func (h *Handlers) DeleteExam(ctx context.Context, request openapi.DeleteExamRequestObject) (openapi.DeleteExamResponseObject, error) {
	return openapi.DeleteExam204Response{}, h.Exam.DeleteExam(ctx, getPrincipal(ctx).UserID, request.ID)
}

func (h *Handlers) GetExamAttachment(ctx context.Context, request openapi.GetExamAttachmentRequestObject) (openapi.GetExamAttachmentResponseObject, error) {
	content, err := h.Record.ReadAttachment(ctx, getPrincipal(ctx).UserID, request.ID)
	return openapi.GetExamAttachment200ApplicationOctetStreamResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h *Handlers) SaveExamAttachment(ctx context.Context, request openapi.SaveExamAttachmentRequestObject) (openapi.SaveExamAttachmentResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	exam, err := h.Exam.SaveAttachment(ctx, getPrincipal(ctx).UserID, request.ID, decodeFileName(part), part)
	return openapi.SaveExamAttachment200JSONResponse(exam), err
}

func (h *Handlers) DeleteExamAttachment(ctx context.Context, request openapi.DeleteExamAttachmentRequestObject) (openapi.DeleteExamAttachmentResponseObject, error) {
	return openapi.DeleteExamAttachment204Response{}, h.Exam.DeleteAttachment(ctx, getPrincipal(ctx).UserID, request.ID)
}

// findFilePart streams the form, so that no report is written to a temporary file.
func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, errors.Join(err, problem.New(openapi.ErrorCodeInvalidRequest, `the body has no valid part named "file"`))
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// decodeFileName reverses the percent-encoding that RFC 7578 allows and React Native applies.
// A name that is not valid percent-encoding, such as "100%.pdf", was sent as typed.
func decodeFileName(part *multipart.Part) string {
	if fileName, err := url.PathUnescape(part.FileName()); err == nil {
		return fileName
	}
	return part.FileName()
}
