package deletion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

// fixture has one appointment that is already past its cancel deadline.
type fixture struct {
	server      *apitest.Server
	midwife     *apitest.Client
	patient     *apitest.Client
	appointment openapi.Appointment
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	midwife, patient := server.CreateMidwife(t), server.CreateScoredPatient(t)
	appointment := patient.BookAppointment(t, midwife, apitest.StartTime.Add(2*time.Hour))
	return fixture{server: server, midwife: midwife, patient: patient, appointment: appointment}
}

func requestDeletion(t *testing.T, client *apitest.Client) {
	t.Helper()
	response := client.Delete(t, "/me")
	require.Equal(t, http.StatusNoContent, response.Status, "body: %s", response.Body)
}

func TestDeletionRevokesEverySession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondDevice := f.server.SignIn(t, f.patient.Email)

	requestDeletion(t, f.patient)

	assert.Equal(t, "invalid_session", secondDevice.Get(t, "/me").ErrorCode)
	assert.Zero(t, f.server.CountRows(t, "sessions WHERE user_id = $1", f.patient.ID))
}

func TestDeletionNeedsNoConsent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, http.StatusNoContent, f.server.SignIn(t, "new@example.com").Delete(t, "/me").Status)
}

func TestSignInAfterDeletionOpensNewAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	requestDeletion(t, f.patient)

	assert.NotEqual(t, f.patient.ID, f.server.SignIn(t, f.patient.Email).ID)
}

func TestDeletionCancelsAppointmentAfterDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	requestDeletion(t, f.patient)

	assert.Equal(t, openapi.AppointmentStatusCancelled, f.midwife.GetAppointment(t, f.appointment.ID).Status)
	assert.Equal(t, []uuid.UUID{*f.appointment.SlotID}, f.server.CreatePatient(t).ListSlotIDs(t, ""))
}

func TestDeletionEndsMidwifeAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.midwife.CompleteAppointment(t, f.appointment)

	requestDeletion(t, f.patient)

	assert.Nil(t, f.midwife.GetAppointment(t, f.appointment.ID).Patient.LatestResult)
	assert.Equal(t, "not_found", f.midwife.SaveReferral(t, f.appointment.ID).ErrorCode)
}

func TestDeletionDetachesPurchase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.patient.SetSubscription(t, openapi.SubscriptionStatusActive, apitest.StartTime.AddDate(0, 1, 0))

	requestDeletion(t, f.patient)

	receipt := openapi.ReceiptInput{Platform: openapi.StorePlatformIos, Receipt: f.patient.ID.String()}
	assert.Equal(t, http.StatusOK, f.server.CreatePatient(t).Post(t, "/subscription/verify", receipt).Status)
}

func TestFailedDeletionChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.ExecuteSQL(t, `ALTER TABLE users ADD CHECK (deletion_requested_at IS NULL)`)

	response := f.patient.Delete(t, "/me")

	require.NotEmpty(t, response.ErrorCode)
	assert.Equal(t, f.appointment, f.patient.GetAppointment(t, f.appointment.ID))
}

func TestMidwifeDeletionRemovesFutureSlots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.midwife.CreateSlot(t, apitest.StartTime.AddDate(0, 0, 1))

	requestDeletion(t, f.midwife)

	assert.Equal(t, new(openapi.RoleMidwife), f.patient.GetAppointment(t, f.appointment.ID).CancelledBy)
	assert.Zero(t, f.server.CountRows(t, "slots"))
}

func TestDeletionOfUserWhoLostMidwifeRoleCancelsHerAppointments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.midwife.RevokeMidwifeRole(t)

	requestDeletion(t, f.midwife)

	assert.Equal(t, openapi.AppointmentStatusCancelled, f.patient.GetAppointment(t, f.appointment.ID).Status)
}

func TestMidwifeDeletionCancelsStartedAppointmentWithoutNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(f.appointment.StartsAt)
	expected := f.appointment
	expected.MidwifeName, expected.Status = "Former midwife", openapi.AppointmentStatusCancelled
	expected.CancelledBy, expected.CancelledAt = new(openapi.RoleMidwife), &f.appointment.StartsAt

	requestDeletion(t, f.midwife)

	assert.Equal(t, expected, f.patient.GetAppointment(t, f.appointment.ID))
}

func TestMidwifeDeletionCompletesStartedAppointmentWithNote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(f.appointment.StartsAt)
	require.Empty(t, f.midwife.SaveReferral(t, f.appointment.ID).ErrorCode)
	expected := f.patient.GetAppointment(t, f.appointment.ID)
	expected.MidwifeName, expected.Status = "Former midwife", openapi.AppointmentStatusCompleted

	requestDeletion(t, f.midwife)

	assert.Equal(t, expected, f.patient.GetAppointment(t, f.appointment.ID))
}

func TestMidwifeDeletionSendsNoMailForStartedAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(f.appointment.StartsAt)

	requestDeletion(t, f.midwife)

	assert.Zero(t, f.server.CountRows(t, "booking_notices WHERE user_id = $1", f.patient.ID))
}

func TestPatientDeletionLeavesOutcomeOfStartedAppointmentToMidwife(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.SetClock(f.appointment.StartsAt)

	requestDeletion(t, f.patient)

	assert.Equal(t, openapi.AppointmentStatusBooked, f.midwife.GetAppointment(t, f.appointment.ID).Status)
}

func TestMidwifeDeletionDuringBookingsLeavesNoneBooked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var requests []func() apitest.Response
	for index := range 10 {
		patient, slot := f.server.CreateScoredPatient(t), f.midwife.CreateSlot(t, apitest.StartTime.AddDate(0, 0, index+1))
		requests = append(requests, func() apitest.Response { return patient.BookSlot(t, slot.ID) })
	}
	for _, client := range []*apitest.Client{f.midwife, f.patient} {
		requests = append(requests, func() apitest.Response { return client.Delete(t, "/me") })
	}

	counts := apitest.CountParallelResults(len(requests), func(index int) apitest.Response { return requests[index]() })

	assert.Equal(t, len(requests), counts["ok"]+counts["slot_taken"], "counts: %v", counts)
	assert.Zero(t, f.server.CountRows(t, "appointments WHERE status = 'booked'"))
}

func TestDeletionClosesSockets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.patient.OpenSocket(t)

	requestDeletion(t, f.patient)

	assert.NotNil(t, socket.WaitForClose(t))
}
