package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"avens/server/internal/openapi"
)

func TestBookingNotifiesMidwifeSocket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.midwife.OpenSocket(t)

	appointment := f.bookAppointment(t)

	assert.Equal(t, &appointment.ID, socket.WaitForEvent(t, openapi.ServerEventTypeAppointmentChanged).AppointmentID)
}

func TestOtherPatientReceivesOnlySlotEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.server.CreatePatient(t).UseReplica(f.server.StartReplica(t)).OpenSocket(t)

	appointment := f.bookAppointment(t)
	f.patient.CancelAppointment(t, appointment.ID)

	expected := []openapi.ServerEvent{
		{Type: openapi.ServerEventTypeSlotReleased, SlotID: appointment.SlotID},
		{Type: openapi.ServerEventTypeSlotTaken, SlotID: appointment.SlotID},
		{Type: openapi.ServerEventTypeSlotReleased, SlotID: appointment.SlotID},
	}
	assert.Equal(t, expected, socket.DrainEvents(t))
}

func TestSlotBatchPublishesOneEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.patient.OpenSocket(t)

	postSlots(t, f.midwife, buildVideoSlot(slotStart), buildVideoSlot(slotStart.Add(time.Hour)))

	assert.Equal(t, []openapi.ServerEvent{{Type: openapi.ServerEventTypeSlotReleased}}, socket.DrainEvents(t))
}
