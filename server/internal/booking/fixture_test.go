package booking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

// slotStart is three days after the clock's start, so it is before any deadline.
var slotStart = time.Date(2027, time.January, 12, 10, 0, 0, 0, time.UTC)

type fixture struct {
	server  *apitest.Server
	midwife *apitest.Client
	patient *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{server: server, midwife: server.CreateMidwife(t), patient: server.CreateScoredPatient(t)}
}

func (f fixture) bookAppointment(t *testing.T) openapi.Appointment {
	t.Helper()
	return f.patient.BookAppointment(t, f.midwife, slotStart)
}

func (f fixture) completeAppointment(t *testing.T) openapi.Appointment {
	t.Helper()
	return f.midwife.CompleteAppointment(t, f.bookAppointment(t))
}

// createHeldSlot leaves a slot as a request does when it ends between its two transactions.
func (f fixture) createHeldSlot(t *testing.T, appointmentID uuid.UUID) openapi.Slot {
	t.Helper()
	slot := f.midwife.CreateSlot(t, slotStart)
	f.server.ExecuteSQL(t, `UPDATE slots SET status = 'held', held_until = $1, held_appointment_id = $2`,
		f.server.Clock.Now().Add(5*time.Minute), appointmentID)
	return slot
}

func rescheduleAppointment(t *testing.T, patient *apitest.Client, appointmentID, slotID uuid.UUID) apitest.Response {
	t.Helper()
	return patient.Post(t, "/appointments/"+appointmentID.String()+"/reschedule", openapi.RescheduleInput{SlotID: slotID})
}

func decodeAppointment(t *testing.T, response apitest.Response) openapi.Appointment {
	t.Helper()
	return apitest.DecodeBody[openapi.Appointment](t, response)
}
