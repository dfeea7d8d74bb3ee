package record_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

const privateNote = "Private day note"

// careFixture is a subscriber with a score, a draft, a day, a dose, a report and a booked appointment.
type careFixture struct {
	server           *apitest.Server
	patient, midwife *apitest.Client
	appointment      openapi.Appointment
	summaryPath      string
	attachmentPath   string
}

func createCareFixture(t *testing.T) careFixture {
	t.Helper()
	server := apitest.NewServer(t)
	patient, midwife := server.CreateSubscriber(t), server.CreateMidwife(t)
	result := patient.SubmitQuestionnaire(t, openapi.QuestionnaireKindRisk, nil)
	draft := openapi.DraftInput{VersionID: result.VersionID, Answers: result.Answers, UpdatedAt: apitest.StartTime}
	apitest.DecodeBody[openapi.Submission](t, patient.Put(t, "/submissions/"+uuid.NewString(), draft))
	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-09", "pain": 6, "note": privateNote})
	patient.SaveChanges(t, "/treatment-logs",
		apitest.Change{"treatmentId": patient.CreateTreatment(t), "date": "2027-01-09", "taken": true, "dose": "2 mg"})
	return careFixture{
		server: server, patient: patient, midwife: midwife,
		appointment:    patient.BookAppointment(t, midwife, apitest.StartTime.Add(48*time.Hour)),
		summaryPath:    "/patients/" + patient.ID.String() + "/summary",
		attachmentPath: apitest.BuildAttachmentPath(patient.CreateExamWithAttachment(t).ID),
	}
}

func (f careFixture) readSummary(t *testing.T) openapi.PatientSummary {
	t.Helper()
	return apitest.DecodeBody[openapi.PatientSummary](t, f.midwife.Get(t, f.summaryPath))
}

func (f careFixture) listPatients(t *testing.T) []openapi.PatientListItem {
	t.Helper()
	return apitest.DecodeBody[openapi.PatientList](t, f.midwife.Get(t, "/patients")).Patients
}

func TestSummaryHoldsEverySection(t *testing.T) {
	t.Parallel()

	summary := createCareFixture(t).readSummary(t)

	assert.Equal(t, new(1997), summary.Patient.BirthYear)
	assert.Len(t, summary.CycleDays, 1)
	assert.Len(t, summary.Treatments, 1)
	assert.Len(t, summary.TreatmentLogs, 1)
	assert.Len(t, summary.Exams, 1)
}

func TestSummaryExcludesDrafts(t *testing.T) {
	t.Parallel()

	submissions := createCareFixture(t).readSummary(t).Submissions

	require.Len(t, submissions, 1)
	assert.Equal(t, openapi.SubmissionStatusSubmitted, submissions[0].Status)
}

func TestSummaryHoldsNoTraceOfDayNotes(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	fixture.patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-08", "note": privateNote})

	summary := apitest.DecodeBody[map[string]json.RawMessage](t, fixture.midwife.Get(t, fixture.summaryPath))

	assert.JSONEq(t, `[{"date": "2027-01-09", "pain": 6}]`, string(summary["cycleDays"]))
}

func TestSummaryExcludesAppointmentsWithOtherMidwives(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	fixture.patient.BookAppointment(t, fixture.server.CreateMidwife(t), apitest.StartTime.Add(time.Hour))

	appointments := fixture.readSummary(t).Appointments

	require.Len(t, appointments, 1)
	assert.Equal(t, fixture.appointment.ID, appointments[0].ID)
}

func TestPatientIsListedOnceWithAppointmentTimes(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	last := fixture.midwife.CompleteAppointment(t, fixture.appointment)
	next := fixture.patient.BookAppointment(t, fixture.midwife, last.StartsAt.Add(72*time.Hour))

	expected := openapi.PatientListItem{Patient: fixture.readSummary(t).Patient, LastAppointmentAt: &last.StartsAt, NextAppointmentAt: &next.StartsAt}
	assert.Equal(t, []openapi.PatientListItem{expected}, fixture.listPatients(t))
}
