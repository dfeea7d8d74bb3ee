package call_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/openapi"
)

const (
	joinCall          = openapi.ClientMessageTypeJoinCall
	leaveCall         = openapi.ClientMessageTypeLeaveCall
	participantJoined = openapi.ServerEventTypeParticipantJoined
	participantLeft   = openapi.ServerEventTypeParticipantLeft
	callRefused       = openapi.ServerEventTypeCallRefused
)

func TestJoinReachesParticipantOutsideCall(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket := call.patient.OpenSocket(t)

	call.joinCall(t, call.midwife)

	assert.Equal(t, call.buildPresenceEvent(participantJoined), patientSocket.ReadEvent(t))
}

func TestNewSocketLearnsOfWaitingParticipant(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	call.joinCall(t, call.midwife)

	patientSocket := call.patient.UseReplica(call.midwife.Server).OpenSocket(t)

	assert.Equal(t, call.buildPresenceEvent(participantJoined), patientSocket.ReadEvent(t))
}

func TestPatientAloneIsNotAskedToOffer(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)

	assert.Empty(t, call.sendMessage(t, call.patient.OpenSocket(t), joinCall, nil))
}

func TestPatientWhoJoinsFirstIsAskedToOffer(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket := call.joinCall(t, call.patient)

	call.joinCall(t, call.midwife)

	assert.Contains(t, patientSocket.DrainEvents(t), call.buildInCallEvent(participantJoined))
}

func TestPatientWhoJoinsSecondIsAskedToOffer(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	call.joinCall(t, call.midwife)

	events := call.sendMessage(t, call.patient.OpenSocket(t), joinCall, nil)

	assert.Contains(t, events, call.buildInCallEvent(participantJoined))
}

func TestPatientIsAskedToOfferWhenBothJoinAtOnce(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket, midwifeSocket := call.patient.OpenSocket(t), call.midwife.OpenSocket(t)

	var events []openapi.ServerEvent
	var group sync.WaitGroup
	group.Go(func() { call.sendMessage(t, midwifeSocket, joinCall, nil) })
	group.Go(func() { events = call.sendMessage(t, patientSocket, joinCall, nil) })
	group.Wait()

	assert.Contains(t, append(events, patientSocket.DrainEvents(t)...), call.buildInCallEvent(participantJoined))
}

func TestMidwifeIsNotAskedToOffer(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	midwifeSocket := call.joinCall(t, call.midwife)

	call.joinCall(t, call.patient)

	assert.Equal(t, []openapi.ServerEvent{call.buildPresenceEvent(participantJoined)}, midwifeSocket.DrainEvents(t))
}

func TestLeaveReachesOtherParticipant(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket, midwifeSocket := call.joinCall(t, call.patient), call.joinCall(t, call.midwife)

	call.sendMessage(t, patientSocket, leaveCall, nil)

	expected := []openapi.ServerEvent{call.buildPresenceEvent(participantLeft), call.buildInCallEvent(participantLeft)}
	assert.Equal(t, expected, midwifeSocket.DrainEvents(t))
}

func TestClosedSocketLeavesCall(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket, midwifeSocket := call.joinCall(t, call.patient), call.joinCall(t, call.midwife)

	require.NoError(t, patientSocket.Connection.Close())

	assert.Equal(t, call.buildPresenceEvent(participantLeft), midwifeSocket.WaitForEvent(t, participantLeft))
}

func TestSecondDeviceReplacesFirst(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	firstSocket := call.joinCall(t, call.patient)

	call.joinCall(t, call.patient)

	assert.Equal(t, call.buildInCallEvent(callRefused), firstSocket.ReadEvent(t))
}

func TestReplacedSocketCannotRemoveParticipant(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	replacedSocket := call.joinCall(t, call.patient)
	call.joinCall(t, call.patient)

	call.sendMessage(t, replacedSocket, leaveCall, nil)

	assert.Equal(t, 1, call.server.CountRows(t, "call_participants"))
}

func TestUnrelatedUserWithChannelIsRefused(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)

	events := call.sendMessage(t, call.server.CreateMidwife(t).OpenSocket(t), joinCall, nil)

	assert.Contains(t, events, call.buildInCallEvent(callRefused))
}

func TestUserWhoLostMidwifeRoleIsRefused(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	call.midwife.RevokeMidwifeRole(t)

	events := call.sendMessage(t, call.midwife.OpenSocket(t), joinCall, nil)

	assert.Contains(t, events, call.buildInCallEvent(callRefused))
}

func TestChannelIsRefusedAfterCancellation(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	call.midwife.CancelAppointment(t, call.appointment.ID)

	events := call.sendMessage(t, call.patient.OpenSocket(t), joinCall, nil)

	assert.Contains(t, events, call.buildInCallEvent(callRefused))
}

func TestIssuedChannelRejoinsAfterWindowCloses(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	call.server.SetClock(call.appointment.JoinClosesAt.Add(time.Minute))

	call.joinCall(t, call.patient)

	assert.Equal(t, 1, call.server.CountRows(t, "call_participants"))
}

func TestExpiredChannelIsRefused(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	call.server.Clock.Advance(2*time.Hour + time.Second)

	events := call.sendMessage(t, call.patient.OpenSocket(t), joinCall, nil)

	assert.Contains(t, events, call.buildInCallEvent(callRefused))
}
