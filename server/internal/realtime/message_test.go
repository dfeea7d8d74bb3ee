package realtime_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func TestInvalidMessageClosesSocket(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	messages := map[string]string{
		"malformed JSON":  `{"type":`,
		"null":            `null`,
		"unknown type":    `{"type":"record_call","callChannel":"a"}`,
		"missing channel": `{"type":"join_call"}`,
		"NUL in channel":  `{"type":"join_call","callChannel":"\u0000"}`,
		"long payload":    `{"type":"call_signal","callChannel":"a","payload":"` + strings.Repeat("a", 60001) + `"}`,
	}
	for name, message := range messages {
		t.Run(name, func(t *testing.T) {
			socket := patient.OpenSocket(t)

			require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(message)))

			assert.Equal(t, "invalid_message", socket.WaitForClose(t).Text)
		})
	}
}

func TestMessageOverReadLimitClosesSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).CreatePatient(t).OpenSocket(t)

	require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, make([]byte, 128<<10+1)))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.WaitForClose(t).Code)
}

func TestMessageOverRateLimitClosesSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).CreatePatient(t).OpenSocket(t)

	for range 201 {
		socket.SendMessage(t, openapi.ClientMessage{Type: openapi.ClientMessageTypeCallSignal, CallChannel: "unknown"})
	}

	assert.Equal(t, "rate_limited", socket.WaitForClose(t).Text)
}
