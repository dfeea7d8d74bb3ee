package call_test

import (
	"testing"
	"time"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

// callFixture is a booked video appointment, with the two participants on different replicas.
type callFixture struct {
	server      *apitest.Server
	patient     *apitest.Client
	midwife     *apitest.Client
	appointment openapi.Appointment
	channel     string
}

func createUpcomingCall(t *testing.T, options ...apitest.Option) callFixture {
	t.Helper()
	server := apitest.NewServer(t)
	patient, midwife := server.CreateScoredPatient(t), server.CreateMidwife(t)
	appointment := patient.BookAppointment(t, midwife, apitest.StartTime.Add(2*time.Hour))
	// These replicas start after the booking, so their sockets receive none of its events.
	return callFixture{
		server: server, appointment: appointment,
		patient: patient.UseReplica(server.StartReplica(t, options...)), midwife: midwife.UseReplica(server.StartReplica(t)),
	}
}

// createOpenCall sets the clock to the start of a call whose window has been announced.
func createOpenCall(t *testing.T, options ...apitest.Option) callFixture {
	t.Helper()
	call := createUpcomingCall(t, options...)
	call.server.ExecuteSQL(t, `INSERT INTO call_announcements SELECT id, starts_at FROM appointments`)
	call.server.SetClock(call.appointment.StartsAt)
	call.channel = apitest.DecodeBody[openapi.CallAccess](t, call.requestAccess(t, call.patient)).CallChannel
	return call
}

func (c callFixture) requestAccess(t *testing.T, user *apitest.Client) apitest.Response {
	t.Helper()
	return user.Post(t, "/appointments/"+c.appointment.ID.String()+"/call", nil)
}

// sendMessage returns the socket's unread events once the server has handled the message. Messages
// are handled in order, so the refusal of a following one serves as the acknowledgement.
func (c callFixture) sendMessage(t *testing.T, socket *apitest.Socket, messageType openapi.ClientMessageType, payload *string) []openapi.ServerEvent {
	t.Helper()
	socket.SendMessage(t, openapi.ClientMessage{Type: messageType, CallChannel: c.channel, Payload: payload})
	socket.SendMessage(t, openapi.ClientMessage{Type: openapi.ClientMessageTypeJoinCall, CallChannel: "sentinel"})
	var events []openapi.ServerEvent
	for event := socket.ReadEvent(t); event.CallChannel == nil || *event.CallChannel != "sentinel"; event = socket.ReadEvent(t) {
		events = append(events, event)
	}
	return append(events, socket.DrainEvents(t)...)
}

func (c callFixture) joinCall(t *testing.T, user *apitest.Client) *apitest.Socket {
	t.Helper()
	socket := user.OpenSocket(t)
	c.sendMessage(t, socket, openapi.ClientMessageTypeJoinCall, nil)
	return socket
}

func (c callFixture) buildPresenceEvent(eventType openapi.ServerEventType) openapi.ServerEvent {
	return openapi.ServerEvent{Type: eventType, AppointmentID: &c.appointment.ID}
}

func (c callFixture) buildInCallEvent(eventType openapi.ServerEventType) openapi.ServerEvent {
	return openapi.ServerEvent{Type: eventType, CallChannel: &c.channel}
}
