package call_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"avens/server/internal/openapi"
)

func TestOpenWindowIsAnnouncedOnceToEachParticipant(t *testing.T) {
	t.Parallel()
	call := createUpcomingCall(t)
	patientSocket, midwifeSocket := call.patient.OpenSocket(t), call.midwife.OpenSocket(t)
	call.server.SetClock(call.appointment.JoinOpensAt)

	call.patient.Server.RunJob(t, "announce_call_windows")
	call.midwife.Server.RunJob(t, "announce_call_windows")

	expected := []openapi.ServerEvent{{Type: openapi.ServerEventTypeCallWindowOpened, AppointmentID: &call.appointment.ID}}
	assert.Equal(t, expected, patientSocket.DrainEvents(t))
	assert.Equal(t, expected, midwifeSocket.DrainEvents(t))
}

func TestWindowIsNotAnnouncedBeforeItOpens(t *testing.T) {
	t.Parallel()
	call := createUpcomingCall(t)
	socket := call.patient.OpenSocket(t)
	call.server.SetClock(call.appointment.JoinOpensAt.Add(-time.Second))

	call.server.RunJob(t, "announce_call_windows")

	assert.Empty(t, socket.DrainEvents(t))
}

func TestJobDeletesParticipantsOnlyOnceChannelExpires(t *testing.T) {
	t.Parallel()
	for elapsed, expected := range map[time.Duration]int{2 * time.Hour: 1, 2*time.Hour + time.Second: 0} {
		call := createOpenCall(t)
		call.joinCall(t, call.patient)
		call.server.Clock.Advance(elapsed)

		call.server.RunJob(t, "delete_expired_calls")

		assert.Equal(t, expected, call.server.CountRows(t, "call_participants"), "elapsed %s", elapsed)
	}
}
