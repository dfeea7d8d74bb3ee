package realtime

import (
	"context"
	"fmt"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"avens/server/internal/auth"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

var upgrader = websocket.Upgrader{
	Subprotocols:     []string{"avens"},
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   1 << 10,
	WriteBufferPool:  &sync.Pool{},
	// The credential is a bearer token, which a page on another origin cannot attach.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of AcceptSocket sends the error as a problem document.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// AcceptSocket upgrades request and returns at once; the socket outlives the request. It receives
// every event that commits after the client has seen the handshake.
func (h *Hub) AcceptSocket(writer http.ResponseWriter, request *http.Request, principal auth.Principal, handler Handler) error {
	select {
	case <-h.ready:
	case <-request.Context().Done():
		return fmt.Errorf("wait for LISTEN: %w", request.Context().Err())
	}

	ctx, cancel := context.WithCancelCause(context.Background())
	socket := &Socket{
		Address:   Address{UserID: principal.UserID, SocketID: uuid.New()},
		sessionID: principal.SessionID,
		clock:     h.clock,
		handler:   handler,
		sendQueue: make(chan []byte, sendQueueLength),
		cancel:    cancel,
	}
	if err := h.registerSocket(socket); err != nil {
		return err
	}
	connection, err := h.upgradeRequest(writer, request, principal.SessionID)
	if err != nil {
		h.unregisterSocket(socket)
		return err
	}
	go func() {
		defer h.unregisterSocket(socket)
		if err := socket.serveConnection(ctx, connection); err != nil {
			h.logger.Error("socket handler failed", "error", err)
		}
	}()
	return nil
}

func (h *Hub) upgradeRequest(writer http.ResponseWriter, request *http.Request, sessionID uuid.UUID) (*websocket.Conn, error) {
	// A revocation between authentication and registration has found no socket to close.
	tag, err := h.pool.Exec(request.Context(), `SELECT FROM sessions WHERE id = $1`, sessionID)
	if err != nil {
		return nil, fmt.Errorf("read session %s: %w", sessionID, err)
	}
	if tag.RowsAffected() == 0 {
		return nil, problem.New(openapi.ErrorCodeInvalidSession, "session %s is revoked", sessionID)
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil, problem.New(openapi.ErrorCodeInvalidRequest, "%s", err)
	}
	return connection, nil
}
