package realtime

import (
	"context"
	"encoding/json"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"avens/server"
	"avens/server/internal/openapi"
)

const (
	// maxMessageBytes leaves room for JSON escapes in the longest payload that the contract allows.
	maxMessageBytes = 128 << 10
	// One negotiation sends a session description and a few dozen ICE candidates.
	maxMessagesPerWindow = 200
	rateWindow           = 10 * time.Second
)

// readMessages passes the client's messages to the handler until the socket is cancelled or the
// handler returns an error.
func (s *Socket) readMessages(ctx context.Context, connection *websocket.Conn) error {
	reader, err := newMessageReader(connection, s.clock)
	if err != nil {
		return err
	}
	if err := s.callHandler(s.handler.HandleOpen); err != nil {
		return err
	}
	for ctx.Err() == nil {
		message, err := reader.readMessage()
		if err != nil {
			s.cancel(err)
			break
		}
		s.hasReceivedMessage = true
		err = s.callHandler(func(ctx context.Context, socket *Socket) error {
			return s.handler.HandleMessage(ctx, socket, message)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// messageReader enforces the size limit, the rate limit and the contract on one connection.
type messageReader struct {
	connection   *websocket.Conn
	clock        clockwork.Clock
	schema       *openapi3.Schema
	windowEndsAt time.Time
	messageCount int
}

func newMessageReader(connection *websocket.Conn, clock clockwork.Clock) (*messageReader, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	reader := &messageReader{connection: connection, clock: clock, schema: contract.Components.Schemas["ClientMessage"].Value}
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(func(string) error { return reader.extendDeadline() })
	return reader, nil
}

func (r *messageReader) extendDeadline() error {
	return r.connection.SetReadDeadline(time.Now().Add(pongTimeout))
}

func (r *messageReader) readMessage() (openapi.ClientMessage, error) {
	if err := r.extendDeadline(); err != nil {
		return openapi.ClientMessage{}, err
	}
	_, data, err := r.connection.ReadMessage()
	if err != nil {
		return openapi.ClientMessage{}, err
	}
	if now := r.clock.Now(); now.After(r.windowEndsAt) {
		r.windowEndsAt, r.messageCount = now.Add(rateWindow), 0
	}
	r.messageCount++
	if r.messageCount > maxMessagesPerWindow {
		return openapi.ClientMessage{}, errRateLimited
	}
	return r.parseMessage(data)
}

func (r *messageReader) parseMessage(data []byte) (openapi.ClientMessage, error) {
	var document any
	if json.Unmarshal(data, &document) != nil || r.schema.VisitJSON(document) != nil {
		return openapi.ClientMessage{}, errInvalidMessage
	}
	var message openapi.ClientMessage
	// PostgreSQL refuses a NUL character in a text parameter.
	if json.Unmarshal(data, &message) != nil || strings.ContainsRune(message.CallChannel, 0) {
		return openapi.ClientMessage{}, errInvalidMessage
	}
	return message, nil
}
