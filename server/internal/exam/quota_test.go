package exam_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
)

// createPatientNearQuota returns a patient whose 100 MiB have room for exactly one SamplePDF.
func createPatientNearQuota(t *testing.T) *apitest.Client {
	t.Helper()
	patient := apitest.NewServer(t).CreatePatient(t)
	for remainingBytes := 100<<20 - len(apitest.SamplePDF); remainingBytes > 0; remainingBytes -= 10 << 20 {
		patient.Server.ExecuteSQL(t, `
			INSERT INTO exam_attachments (exam_id, file_name, media_type, content) VALUES ($1, 'scan.pdf', 'application/pdf', $2)`,
			patient.CreateExam(t).ID, make([]byte, min(remainingBytes, 10<<20)))
	}
	return patient
}

func TestParallelUploadsStopAtQuota(t *testing.T) {
	t.Parallel()
	patient := createPatientNearQuota(t)
	examIDs := make([]uuid.UUID, 4)
	for index := range examIDs {
		examIDs[index] = patient.CreateExam(t).ID
	}

	actual := apitest.CountParallelResults(len(examIDs), func(index int) apitest.Response {
		return patient.UploadAttachment(t, examIDs[index], "scan.pdf", apitest.SamplePDF)
	})

	assert.Equal(t, map[string]int{"ok": 1, "body_too_large": 3}, actual)
}

func TestQuotaOmitsReplacedAttachment(t *testing.T) {
	t.Parallel()
	patient := createPatientNearQuota(t)

	response := patient.UploadAttachment(t, patient.CreateExamWithAttachment(t).ID, "scan.pdf", apitest.SamplePDF)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestQuotaOmitsAttachmentsOfOtherUsers(t *testing.T) {
	t.Parallel()
	patient := createPatientNearQuota(t).Server.CreatePatient(t)

	response := patient.UploadAttachment(t, patient.CreateExam(t).ID, "scan.pdf", buildPDF(1<<10))

	assert.Equal(t, http.StatusOK, response.Status)
}
