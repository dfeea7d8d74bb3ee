package exam_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

var reviewedMRI = openapi.ExamInput{Type: "mri", Status: "reviewed"}

func listExams(t *testing.T, patient *apitest.Client) []openapi.Exam {
	t.Helper()
	return apitest.DecodeBody[openapi.ExamList](t, patient.Get(t, "/exams")).Exams
}

func TestExamIsReturnedAsSaved(t *testing.T) {
	t.Parallel()
	patient, examID := apitest.NewServer(t).CreatePatient(t), uuid.NewString()
	fields := `"type": "mri", "status": "done", "date": "2026-11-03", "place": "Hôpital Nord", "resultNote": "Cyst < 3 cm & stable"`

	response := patient.Put(t, "/exams/"+examID, "{"+fields+"}")

	assert.JSONEq(t, fmt.Sprintf(`{"id": %q, "createdAt": "2027-01-09T12:00:00Z", %s}`, examID, fields), string(response.Body))
}

func TestSavingExamAgainReplacesItsFields(t *testing.T) {
	t.Parallel()
	patient, examID := apitest.NewServer(t).CreatePatient(t), uuid.New()
	patient.Put(t, "/exams/"+examID.String(), openapi.ExamInput{Type: "other", Status: "planned", Place: new("Lyon")})
	patient.Server.Clock.Advance(time.Hour)

	patient.Put(t, "/exams/"+examID.String(), reviewedMRI)

	assert.Equal(t, []openapi.Exam{{ID: examID, Type: "mri", Status: "reviewed", CreatedAt: apitest.StartTime}}, listExams(t, patient))
}

func TestEditedExamKeepsItsReferral(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient, midwife := server.CreateScoredPatient(t), server.CreateMidwife(t)
	appointment := midwife.CompleteAppointment(t, patient.BookAppointment(t, midwife, apitest.StartTime.Add(time.Hour)))
	expected := apitest.DecodeBody[openapi.Appointment](t, midwife.SaveReferral(t, appointment.ID, "mri")).Referral
	require.NotNil(t, expected)

	response := patient.Put(t, "/exams/"+listExams(t, patient)[0].ID.String(), reviewedMRI)

	assert.Equal(t, expected, apitest.DecodeBody[openapi.Exam](t, response).Referral)
}

func TestExamsAreListedPlannedFirstThenByLatestDate(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	var expected []openapi.Exam
	for _, body := range []string{
		`{"type": "mri", "status": "planned"}`,
		`{"type": "mri", "status": "done", "date": "2026-11-03"}`,
		`{"type": "mri", "status": "reviewed", "date": "2019-05-20"}`,
		`{"type": "mri", "status": "done"}`,
	} {
		expected = append(expected, apitest.DecodeBody[openapi.Exam](t, patient.Put(t, "/exams/"+uuid.NewString(), body)))
		patient.Server.Clock.Advance(time.Hour)
	}

	assert.Equal(t, expected, listExams(t, patient))
}

func TestUndatedExamsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	older := patient.CreateExam(t)
	patient.Server.Clock.Advance(time.Hour)
	newer := patient.CreateExam(t)

	assert.Equal(t, []openapi.Exam{newer, older}, listExams(t, patient))
}

func TestSaveExamRejectsNUL(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)

	response := patient.Put(t, "/exams/"+uuid.NewString(), openapi.ExamInput{Type: "mri", Status: "done", ResultNote: new("a\x00b")})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
}

func TestDeleteExamRemovesItWithItsAttachment(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)

	patient.Delete(t, "/exams/"+patient.CreateExamWithAttachment(t).ID.String())

	assert.Empty(t, listExams(t, patient))
	assert.Zero(t, patient.Server.CountRows(t, "exam_attachments"))
}

func TestExamOfAnotherUserIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, otherPatient := server.CreatePatient(t), server.CreatePatient(t)
	expected := owner.CreateExamWithAttachment(t)

	for operation, response := range map[string]apitest.Response{
		"save":              otherPatient.Put(t, "/exams/"+expected.ID.String(), reviewedMRI),
		"delete":            otherPatient.Delete(t, "/exams/"+expected.ID.String()),
		"get attachment":    otherPatient.Get(t, apitest.BuildAttachmentPath(expected.ID)),
		"save attachment":   otherPatient.UploadAttachment(t, expected.ID, "other.png", samplePNG),
		"delete attachment": otherPatient.Delete(t, apitest.BuildAttachmentPath(expected.ID)),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status, operation)
	}
	assert.Empty(t, listExams(t, otherPatient))
	assert.Equal(t, []openapi.Exam{expected}, listExams(t, owner))
}
