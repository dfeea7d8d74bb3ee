package booking_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func (f fixture) listExams(t *testing.T) []openapi.Exam {
	t.Helper()
	return apitest.DecodeBody[openapi.ExamList](t, f.patient.Get(t, "/exams")).Exams
}

// planMRI returns a completed appointment's id and the one exam that its referral plans.
func (f fixture) planMRI(t *testing.T) (uuid.UUID, openapi.Exam) {
	t.Helper()
	appointment := decodeAppointment(t, f.midwife.SaveReferral(t, f.completeAppointment(t).ID, "mri"))
	exams := f.listExams(t)
	require.Len(t, exams, 1)
	return appointment.ID, exams[0]
}

func (f fixture) saveNote(t *testing.T, appointmentID uuid.UUID, input openapi.ConsultationNoteInput) apitest.Response {
	t.Helper()
	return f.midwife.Put(t, "/appointments/"+appointmentID.String()+"/note", input)
}

func (f fixture) saveExam(t *testing.T, examID uuid.UUID, input openapi.ExamInput) {
	t.Helper()
	apitest.DecodeBody[openapi.Exam](t, f.patient.Put(t, "/exams/"+examID.String(), input))
}

func TestPatientReadsNoteWithReferral(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointmentID, _ := f.planMRI(t)

	actual := f.patient.GetAppointment(t, appointmentID)

	assert.Equal(t, new("Cyclical pelvic pain."), actual.Note)
	assert.Equal(t, "Radiologist", actual.Referral.Specialty)
	assert.Equal(t, []openapi.ExamType{"mri"}, actual.PlannedExamTypes)
}

func TestFollowUpPlanCreatesPlannedExam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	appointmentID, actual := f.planMRI(t)

	assert.Equal(t, openapi.ExamStatusPlanned, actual.Status)
	assert.Equal(t, &f.patient.GetAppointment(t, appointmentID).Referral.ID, actual.ReferralID)
}

func TestParallelNoteSavesCreateEachExamOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.completeAppointment(t)

	counts := apitest.CountParallelResults(6, func(int) apitest.Response {
		return f.midwife.SaveReferral(t, appointment.ID, "ultrasound", "mri")
	})

	assert.Equal(t, map[string]int{"ok": 6}, counts)
	assert.Len(t, f.listExams(t), 2)
}

func TestSavingNoteAgainKeepsPatientEdits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointmentID, exam := f.planMRI(t)
	f.saveExam(t, exam.ID, openapi.ExamInput{Type: "ultrasound", Status: "done"})
	expected := f.listExams(t)

	decodeAppointment(t, f.midwife.SaveReferral(t, appointmentID, "mri"))

	assert.Equal(t, expected, f.listExams(t))
}

func TestSavingNoteAgainDoesNotRestoreDeletedExam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointmentID, exam := f.planMRI(t)
	f.patient.Delete(t, "/exams/"+exam.ID.String())

	decodeAppointment(t, f.midwife.SaveReferral(t, appointmentID, "mri"))

	assert.Empty(t, f.listExams(t))
}

func TestRemovingReferralDeletesUneditedExam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointmentID, _ := f.planMRI(t)

	actual := decodeAppointment(t, f.saveNote(t, appointmentID, openapi.ConsultationNoteInput{Note: "Revised.", NeedsNoImaging: true}))

	assert.Nil(t, actual.Referral)
	assert.Empty(t, f.listExams(t))
}

func TestRemovingTypeFromPlanKeepsEditedExam(t *testing.T) {
	t.Parallel()
	edits := map[string]openapi.ExamInput{
		"type":       {Type: "other", Status: "planned"},
		"status":     {Type: "mri", Status: "done"},
		"place":      {Type: "mri", Status: "planned", Place: new("Lyon")},
		"resultNote": {Type: "mri", Status: "planned", ResultNote: new("Normal")},
	}
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			appointmentID, exam := f.planMRI(t)
			f.saveExam(t, exam.ID, edit)

			decodeAppointment(t, f.midwife.SaveReferral(t, appointmentID))

			assert.Len(t, f.listExams(t), 1)
		})
	}
}

func TestRemovingTypeFromPlanKeepsExamWithReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointmentID, exam := f.planMRI(t)
	expected := apitest.DecodeBody[openapi.Exam](t, f.patient.UploadAttachment(t, exam.ID, "report.pdf", "%PDF-1.7\n"))

	decodeAppointment(t, f.midwife.SaveReferral(t, appointmentID))

	assert.Equal(t, []openapi.Exam{expected}, f.listExams(t))
}

func TestRestoredReferralReusesEditedExam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointmentID, exam := f.planMRI(t)
	f.saveExam(t, exam.ID, openapi.ExamInput{Type: "mri", Status: "done"})
	decodeAppointment(t, f.saveNote(t, appointmentID, openapi.ConsultationNoteInput{Note: "Revised."}))

	appointment := decodeAppointment(t, f.midwife.SaveReferral(t, appointmentID, "mri"))

	actual := f.listExams(t)
	require.Len(t, actual, 1)
	assert.Equal(t, &appointment.Referral.ID, actual[0].ReferralID)
}

func TestSaveNoteRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.completeAppointment(t)
	plan := []openapi.ExamType{"mri"}
	inputs := map[string]openapi.ConsultationNoteInput{
		"blank note":          {Note: " \n"},
		"NUL character":       {Note: "a\x00b"},
		"blank specialty":     {Note: "Seen.", Referral: &openapi.ReferralInput{Specialty: " ", PlannedExamTypes: plan}},
		"conflicting imaging": {Note: "Seen.", NeedsNoImaging: true, Referral: &openapi.ReferralInput{Specialty: "GP", PlannedExamTypes: plan}},
	}

	for name, input := range inputs {
		assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, f.saveNote(t, appointment.ID, input).Status, name)
	}
	assert.Nil(t, f.patient.GetAppointment(t, appointment.ID).Note)
}

func TestSaveNoteRejectsFutureAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "appointment_not_started", f.midwife.SaveReferral(t, f.bookAppointment(t).ID).ErrorCode)
}
