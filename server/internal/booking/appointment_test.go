package booking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
	"avens/server/internal/booking"
	"avens/server/internal/openapi"
)

func TestAppointmentIsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	otherPatient, otherMidwife := f.server.CreateScoredPatient(t), f.server.CreateMidwife(t)

	responses := map[string]apitest.Response{
		"get":               otherPatient.Get(t, "/appointments/"+appointment.ID.String()),
		"cancel as patient": otherPatient.CancelAppointment(t, appointment.ID),
		"cancel as midwife": otherMidwife.CancelAppointment(t, appointment.ID),
		"reschedule":        rescheduleAppointment(t, otherPatient, appointment.ID, otherMidwife.CreateSlot(t, slotStart).ID),
		"outcome":           otherMidwife.SaveOutcome(t, appointment.ID, openapi.OutcomeInputStatusCompleted),
		"note":              otherMidwife.SaveReferral(t, appointment.ID),
	}

	for name, response := range responses {
		assert.Equal(t, "not_found", response.ErrorCode, name)
	}
}

func TestUserWhoLostMidwifeRoleListsNoAppointmentOfHerPatients(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(t)

	f.midwife.RevokeMidwifeRole(t)

	assert.Empty(t, apitest.DecodeBody[openapi.AppointmentList](t, f.midwife.Get(t, "/appointments")).Appointments)
}

func TestMidwifeSeesLatestResultOfBookedPatient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Clock.Advance(time.Hour)
	expected := f.patient.SubmitQuestionnaire(t, openapi.QuestionnaireKindWellness, openapi.Answers{"period_pain": "severe"})

	actual := f.midwife.GetAppointment(t, f.bookAppointment(t).ID).Patient

	assert.Equal(t, new(1997), actual.BirthYear)
	assert.Equal(t, *expected.Score, actual.LatestResult.Score)
}

func TestMidwifeSeesOnlyNameAfterCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)

	f.patient.CancelAppointment(t, appointment.ID)

	assert.Equal(t, &openapi.Patient{ID: f.patient.ID, DisplayName: "Maya"}, f.midwife.GetAppointment(t, appointment.ID).Patient)
}

func TestPatientAccessEndsTwelveMonthsAfterAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.completeAppointment(t)
	lastInstant := slotStart.AddDate(1, 0, 0)

	assert.NoError(t, booking.AuthorizePatientAccess(t.Context(), f.server.Pool, f.midwife.ID, f.patient.ID, lastInstant))
	assert.ErrorContains(t, booking.AuthorizePatientAccess(t.Context(), f.server.Pool, f.midwife.ID, f.patient.ID, lastInstant.Add(time.Second)), "not_found")
}

func TestListAppointmentsKeepsUnfinishedOnesBeforeFrom(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	decodeAppointment(t, f.midwife.SaveReferral(t, f.completeAppointment(t).ID))
	withoutNote := f.midwife.CompleteAppointment(t, f.patient.BookAppointment(t, f.midwife, slotStart.Add(time.Hour)))
	withoutOutcome := f.patient.BookAppointment(t, f.midwife, slotStart.Add(2*time.Hour))
	upcoming := f.patient.BookAppointment(t, f.midwife, slotStart.AddDate(0, 0, 2))

	response := f.midwife.Get(t, "/appointments?from=2027-01-13T00:00:00Z")

	var actual []uuid.UUID
	for _, appointment := range apitest.DecodeBody[openapi.AppointmentList](t, response).Appointments {
		actual = append(actual, appointment.ID)
	}
	assert.Equal(t, []uuid.UUID{withoutNote.ID, withoutOutcome.ID, upcoming.ID}, actual)
}

func TestOutcomeRequiresStartToHavePassed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	f.server.SetClock(slotStart.Add(-time.Second))

	assert.Equal(t, "appointment_not_started", f.midwife.SaveOutcome(t, appointment.ID, "no_show").ErrorCode)
}

func TestNoShowCanBeCorrectedToCompleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	f.server.SetClock(slotStart)
	decodeAppointment(t, f.midwife.SaveOutcome(t, appointment.ID, "no_show"))

	assert.Equal(t, openapi.AppointmentStatusCompleted, f.midwife.CompleteAppointment(t, appointment).Status)
}

func TestCompletedAppointmentCannotBecomeNoShow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "invalid_status_change", f.midwife.SaveOutcome(t, f.completeAppointment(t).ID, "no_show").ErrorCode)
}

func TestCancelledAppointmentTakesNoOutcome(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	f.patient.CancelAppointment(t, appointment.ID)
	f.server.SetClock(slotStart)

	assert.Equal(t, "appointment_not_booked", f.midwife.SaveOutcome(t, appointment.ID, "completed").ErrorCode)
}
