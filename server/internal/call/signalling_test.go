package call_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/openapi"
)

const callSignal = openapi.ClientMessageTypeCallSignal

func TestLargestSignalReachesAnotherReplicaUnchanged(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket, midwifeSocket := call.joinCall(t, call.patient), call.joinCall(t, call.midwife)
	payload := strings.Repeat("a", 59998) + "é\x00"

	call.sendMessage(t, patientSocket, callSignal, &payload)

	expected := openapi.ServerEvent{Type: openapi.ServerEventTypeCallSignal, CallChannel: &call.channel, Payload: &payload}
	assert.Equal(t, expected, midwifeSocket.ReadEvent(t))
}

func TestSignalsArriveInOrder(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	midwifeSocket, patientSocket := call.joinCall(t, call.midwife), call.joinCall(t, call.patient)

	for index := range 30 {
		midwifeSocket.SendMessage(t, openapi.ClientMessage{Type: callSignal, CallChannel: call.channel, Payload: new(strconv.Itoa(index))})
	}

	for index := range 30 {
		assert.Equal(t, new(strconv.Itoa(index)), patientSocket.ReadEvent(t).Payload)
	}
}

func TestSignalFromUnrelatedUserIsDiscarded(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket := call.joinCall(t, call.patient)

	call.sendMessage(t, call.joinCall(t, call.server.CreateMidwife(t)), callSignal, new("offer"))

	assert.Empty(t, patientSocket.DrainEvents(t))
}

func TestSignalDoesNotReachDeviceOutsideCall(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket, replacedSocket := call.joinCall(t, call.patient), call.joinCall(t, call.midwife)
	call.joinCall(t, call.midwife)
	replacedSocket.DrainEvents(t)

	call.sendMessage(t, patientSocket, callSignal, new("offer"))

	assert.Empty(t, replacedSocket.DrainEvents(t))
}

func TestDeliveredSignalIsNotStored(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket, midwifeSocket := call.joinCall(t, call.patient), call.joinCall(t, call.midwife)

	call.sendMessage(t, patientSocket, callSignal, new("offer"))
	midwifeSocket.WaitForEvent(t, openapi.ServerEventTypeCallSignal)

	assert.Zero(t, call.server.CountRows(t, "socket_events"))
}

func TestNotificationOfSignalCarriesOnlyIDs(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)
	patientSocket := call.joinCall(t, call.patient)
	call.joinCall(t, call.midwife)
	listener, err := pgx.Connect(t.Context(), call.server.DatabaseURL)
	require.NoError(t, err)
	defer listener.Close(t.Context())
	_, err = listener.Exec(t.Context(), "LISTEN realtime")
	require.NoError(t, err)

	call.sendMessage(t, patientSocket, callSignal, new("session description"))

	notification, err := listener.WaitForNotification(t.Context())
	require.NoError(t, err)
	assert.NotContains(t, notification.Payload, "session description")
	assert.NotContains(t, notification.Payload, call.channel)
}
