package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/openapi"
)

const (
	// sendQueueLength exceeds the burst of one transaction, such as cancelling a midwife's appointments.
	sendQueueLength = 512
	writeTimeout    = 10 * time.Second
	closeTimeout    = time.Second
	handlerTimeout  = 10 * time.Second
	pingInterval    = 25 * time.Second
	pongTimeout     = 60 * time.Second
)

// The causes of a closure, as sent in the close frame.
var (
	errShuttingDown   = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "shutting_down"}
	errEventsMissed   = &websocket.CloseError{Code: websocket.CloseServiceRestart, Text: "events_missed"}
	errSessionRevoked = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "invalid_session"}
	errTooManySockets = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "too_many_sockets"}
	errRateLimited    = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "rate_limited"}
	errInvalidMessage = &websocket.CloseError{Code: websocket.CloseInvalidFramePayloadData, Text: "invalid_message"}
	errHandlerFailed  = &websocket.CloseError{Code: websocket.CloseInternalServerErr, Text: "internal_error"}
)

// Handler receives what happens on a socket, in order. An error closes the socket.
type Handler interface {
	HandleOpen(ctx context.Context, socket *Socket) error
	HandleMessage(ctx context.Context, socket *Socket, message openapi.ClientMessage) error
	// HandleClose is called only for a socket whose client has sent a message.
	HandleClose(ctx context.Context, socket *Socket) error
}

// Address identifies a socket across replicas.
type Address struct {
	UserID   uuid.UUID
	SocketID uuid.UUID
}

// Socket is one client's connection to this replica.
type Socket struct {
	Address
	sessionID uuid.UUID
	clock     clockwork.Clock
	handler   Handler
	sendQueue chan []byte
	// cancel starts closing the socket and does not block.
	cancel             context.CancelCauseFunc
	hasReceivedMessage bool
}

// SendEvent queues event for the client without passing through the database.
func (s *Socket) SendEvent(event openapi.ServerEvent) error {
	return sendEvent(event, s)
}

// enqueueData closes the socket of a client that does not keep up.
func (s *Socket) enqueueData(data []byte) {
	select {
	case s.sendQueue <- data:
	default:
		s.cancel(errEventsMissed)
	}
}

// serveConnection returns once connection is closed. It reports the handler's errors only: a
// network failure is the usual end of a phone's socket.
func (s *Socket) serveConnection(ctx context.Context, connection *websocket.Conn) error {
	handlerErrors := make(chan error)
	go func() { s.cancel(s.writeEvents(ctx, connection)) }()
	go func() {
		err := s.readMessages(ctx, connection)
		if err != nil {
			s.cancel(errHandlerFailed)
		}
		handlerErrors <- err
	}()

	<-ctx.Done()
	closeConnection(connection, context.Cause(ctx))
	err := <-handlerErrors
	if s.hasReceivedMessage {
		return errors.Join(err, s.callHandler(s.handler.HandleClose))
	}
	return err
}

func (s *Socket) callHandler(handle func(context.Context, *Socket) error) error {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	return handle(ctx, s)
}

func (s *Socket) writeEvents(ctx context.Context, connection *websocket.Conn) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case data := <-s.sendQueue:
			err = writeMessage(connection, websocket.TextMessage, data)
		case <-pingTicker.C:
			err = writeMessage(connection, websocket.PingMessage, nil)
		case <-ctx.Done():
			err = ctx.Err()
		}
		if err != nil {
			return err
		}
	}
}

func writeMessage(connection *websocket.Conn, messageType int, data []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, data)
}

func closeConnection(connection *websocket.Conn, cause error) {
	defer connection.Close()
	// The protocol forbids sending CloseAbnormalClosure, which stands for a lost connection.
	if frame, ok := errors.AsType[*websocket.CloseError](cause); ok && frame.Code != websocket.CloseAbnormalClosure {
		// The write fails when the client is gone or does not read; the connection closes either way.
		_ = connection.WriteControl(websocket.CloseMessage,
			websocket.FormatCloseMessage(frame.Code, frame.Text), time.Now().Add(closeTimeout))
	}
}
