package exam_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

const (
	samplePNG  = "\x89PNG\r\n\x1a\n image"
	sampleJPEG = "\xff\xd8\xff\xe0 image"
)

func buildPDF(sizeBytes int) string {
	return apitest.SamplePDF + strings.Repeat("a", sizeBytes-len(apitest.SamplePDF))
}

func TestAttachmentIsDownloadedAsUploaded(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)

	response := patient.Get(t, apitest.BuildAttachmentPath(patient.CreateExamWithAttachment(t).ID))

	assert.Equal(t, apitest.SamplePDF, string(response.Body))
}

func TestMediaTypeIsDetectedFromContent(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	examID := patient.CreateExam(t).ID
	for content, expected := range map[string]string{apitest.SamplePDF: "application/pdf", samplePNG: "image/png", sampleJPEG: "image/jpeg"} {
		saved := apitest.DecodeBody[openapi.Exam](t, patient.UploadAttachment(t, examID, "scan.pdf", content))

		assert.Equal(t, expected, string(saved.Attachment.MediaType))
	}
}

func TestFileNameIsSafeToSaveOnDevice(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	examID := patient.CreateExam(t).ID
	for fileName, expected := range map[string]string{
		"Scan.PDF":               "Scan.PDF",
		"100%.pdf":               "100%.pdf",
		"%C3%89cho%20mars.pdf":   "Écho mars.pdf",
		"scans%2Fmri.pdf":        "mri.pdf",
		`C:\scans\mri.pdf`:       "mri.pdf",
		"report.html":            "report.html.pdf",
		"..":                     "report.pdf",
		strings.Repeat("é", 200): strings.Repeat("é", 120) + ".pdf",
	} {
		saved := apitest.DecodeBody[openapi.Exam](t, patient.UploadAttachment(t, examID, fileName, apitest.SamplePDF))

		assert.Equal(t, expected, saved.Attachment.FileName)
	}
}

func TestFileOfExactly10MiBIsAccepted(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)

	response := patient.UploadAttachment(t, patient.CreateExam(t).ID, "scan.pdf", buildPDF(10<<20))

	assert.Equal(t, 10<<20, apitest.DecodeBody[openapi.Exam](t, response).Attachment.SizeBytes)
}

func TestRejectedFileKeepsEarlierAttachment(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	saved := patient.CreateExamWithAttachment(t)
	for _, testCase := range []struct{ fileName, content, expected string }{
		{"page.pdf", "<html></html>", "unsupported_file_type"},
		{"empty.pdf", "", "unsupported_file_type"},
		{"large.pdf", buildPDF(10<<20 + 1), "body_too_large"},
		{"nul%00.pdf", apitest.SamplePDF, "invalid_value"},
	} {
		response := patient.UploadAttachment(t, saved.ID, testCase.fileName, testCase.content)

		assert.Equal(t, testCase.expected, response.ErrorCode, testCase.fileName)
	}
	assert.Equal(t, []openapi.Exam{saved}, listExams(t, patient))
}

func TestMalformedFormIsBadRequest(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	url := patient.Server.URL + apitest.BuildAttachmentPath(patient.CreateExam(t).ID)
	for name, body := range map[string]string{
		"no file part":   "--b\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\n%PDF-\r\n--b--\r\n",
		"truncated file": "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-",
	} {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, url, strings.NewReader(body))
		require.NoError(t, err)
		request.Header.Set("Content-Type", "multipart/form-data; boundary=b")

		assert.Equal(t, http.StatusBadRequest, patient.SendRequest(t, request).Status, name)
	}
}

func TestDeleteAttachmentKeepsExam(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	expected := patient.CreateExamWithAttachment(t)
	expected.Attachment = nil

	patient.Delete(t, apitest.BuildAttachmentPath(expected.ID))

	assert.Equal(t, []openapi.Exam{expected}, listExams(t, patient))
}
