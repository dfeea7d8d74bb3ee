package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"avens/server/internal/openapi"
	"avens/server/internal/realtime"
)

// Socket is a user's connection to /events.
type Socket struct {
	Connection *websocket.Conn
	client     *Client
}

// OpenSocket connects as the app does. The socket is closed when the test ends.
func (c *Client) OpenSocket(t testing.TB) *Socket {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"avens", "bearer." + c.Token}}
	connection, response, err := dialer.DialContext(t.Context(), strings.Replace(c.Server.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	return &Socket{Connection: connection, client: c}
}

// SendMessage sends message as JSON.
func (s *Socket) SendMessage(t testing.TB, message openapi.ClientMessage) {
	t.Helper()
	require.NoError(t, s.Connection.WriteJSON(message))
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent(t testing.TB) openapi.ServerEvent {
	t.Helper()
	require.NoError(t, s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	var event openapi.ServerEvent
	require.NoError(t, s.Connection.ReadJSON(&event))
	return event
}

// WaitForEvent returns the next event of eventType and discards those before it.
func (s *Socket) WaitForEvent(t testing.TB, eventType openapi.ServerEventType) openapi.ServerEvent {
	t.Helper()
	for {
		if event := s.ReadEvent(t); event.Type == eventType {
			return event
		}
	}
}

// DrainEvents returns every unread event committed so far. Notifications arrive in commit order,
// so it publishes a sentinel and reads up to it.
func (s *Socket) DrainEvents(t testing.TB) []openapi.ServerEvent {
	t.Helper()
	sentinel := openapi.ServerEvent{Type: openapi.ServerEventType(uuid.NewString())}
	require.NoError(t, realtime.PublishToUsers(t.Context(), s.client.Server.Pool, sentinel, s.client.ID))
	var events []openapi.ServerEvent
	for event := s.ReadEvent(t); event != sentinel; event = s.ReadEvent(t) {
		events = append(events, event)
	}
	return events
}

// WaitForClose discards events until the server closes the socket, and returns the close frame.
func (s *Socket) WaitForClose(t testing.TB) *websocket.CloseError {
	t.Helper()
	require.NoError(t, s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	var err error
	for err == nil {
		_, _, err = s.Connection.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError
}
