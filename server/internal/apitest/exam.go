package apitest

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"avens/server/internal/openapi"
)

// SamplePDF is detected as a PDF by its content.
const SamplePDF = "%PDF-1.7\n\x00\xff report"

// CreateExam records a planned ultrasound.
func (c *Client) CreateExam(t testing.TB) openapi.Exam {
	t.Helper()
	input := openapi.ExamInput{Type: openapi.ExamTypeUltrasound, Status: openapi.ExamStatusPlanned}
	return DecodeBody[openapi.Exam](t, c.Put(t, "/exams/"+uuid.NewString(), input))
}

// CreateExamWithAttachment records an exam whose report is SamplePDF.
func (c *Client) CreateExamWithAttachment(t testing.TB) openapi.Exam {
	t.Helper()
	return DecodeBody[openapi.Exam](t, c.UploadAttachment(t, c.CreateExam(t).ID, "report.pdf", SamplePDF))
}

// UploadAttachment sends content as the exam's report.
func (c *Client) UploadAttachment(t testing.TB, examID uuid.UUID, fileName, content string) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = io.WriteString(part, content)
	require.NoError(t, err)
	require.NoError(t, form.Close())

	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, c.Server.URL+BuildAttachmentPath(examID), &body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return c.SendRequest(t, request)
}

// BuildAttachmentPath returns the path of the exam's report.
func BuildAttachmentPath(examID uuid.UUID) string {
	return "/exams/" + examID.String() + "/attachment"
}
