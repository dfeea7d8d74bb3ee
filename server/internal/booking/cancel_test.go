package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"avens/server/internal/openapi"
)

func TestCancelDeadlineIsElapsedTimeAcrossClockChange(t *testing.T) {
	t.Parallel()
	parisWinter, parisSummer := time.FixedZone("CET", 3600), time.FixedZone("CEST", 7200)
	cases := map[string]struct {
		now          time.Time
		expectedCode string
	}{
		"before deadline": {time.Date(2027, time.March, 27, 8, 59, 0, 0, parisWinter), ""},
		"at deadline":     {time.Date(2027, time.March, 27, 9, 0, 0, 0, parisWinter), ""},
		"after deadline":  {time.Date(2027, time.March, 27, 9, 30, 0, 0, parisWinter), "cancel_deadline_passed"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			appointment := f.patient.BookAppointment(t, f.midwife, time.Date(2027, time.March, 28, 10, 0, 0, 0, parisSummer))
			f.server.SetClock(testCase.now)

			assert.Equal(t, testCase.expectedCode, f.patient.CancelAppointment(t, appointment.ID).ErrorCode)
		})
	}
}

func TestPatientCancellationReopensSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)

	actual := decodeAppointment(t, f.patient.CancelAppointment(t, appointment.ID))

	assert.Equal(t, new(openapi.RolePatient), actual.CancelledBy)
	assert.Equal(t, []uuid.UUID{*appointment.SlotID}, f.patient.ListSlotIDs(t, ""))
}

func TestMidwifeCancellationAfterDeadlineRemovesSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	f.server.SetClock(slotStart.Add(-time.Minute))

	f.midwife.CancelAppointment(t, appointment.ID)

	actual := f.patient.GetAppointment(t, appointment.ID)
	assert.Equal(t, new(openapi.RoleMidwife), actual.CancelledBy)
	assert.Equal(t, slotStart, actual.StartsAt)
	assert.Zero(t, f.server.CountRows(t, "slots"))
}

func TestCancellationRecordsItsTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	expected := slotStart.Add(-time.Hour)
	f.server.SetClock(expected)

	f.midwife.CancelAppointment(t, appointment.ID)

	assert.Equal(t, &expected, f.patient.GetAppointment(t, appointment.ID).CancelledAt)
}

func TestRepeatedCancellationKeepsLaterBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	f.patient.CancelAppointment(t, appointment.ID)
	decodeAppointment(t, f.server.CreateScoredPatient(t).BookSlot(t, *appointment.SlotID))

	response := f.patient.CancelAppointment(t, appointment.ID)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, 1, f.server.CountRows(t, "slots WHERE status = 'booked'"))
}

func TestCancelAppointmentRejectsCompletedAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "appointment_not_booked", f.midwife.CancelAppointment(t, f.completeAppointment(t).ID).ErrorCode)
}
