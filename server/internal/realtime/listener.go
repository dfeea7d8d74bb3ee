package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"avens/server/internal/openapi"
)

const listenRetryDelay = time.Second

// Run delivers notifications until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	defer h.drainSockets()
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.ErrorContext(ctx, "notification listener failed", "error", err)
			}
		},
		ReconnectDelay: listenRetryDelay,
	}
	listener.Handle(notificationChannel, h)
	if err := listener.Listen(ctx); ctx.Err() == nil {
		return fmt.Errorf("listen on channel %s: %w", notificationChannel, err)
	}
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler, which runs after each LISTEN. A socket that
// is already open may have missed events or its revocation; its client reconnects and refetches.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.closeAllSockets(errEventsMissed)
	h.readyOnce.Do(func() { close(h.ready) })
	return nil
}

// HandleNotification implements pgxlisten.Handler. It never waits for a client.
func (h *Hub) HandleNotification(ctx context.Context, received *pgconn.Notification, connection *pgx.Conn) error {
	var payload notification
	if err := json.Unmarshal([]byte(received.Payload), &payload); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	switch payload.Kind {
	case kindBroadcast:
		return sendEvent(payload.Event, h.listAllSockets()...)
	case kindUserEvent:
		return sendEvent(payload.Event, h.listUserSockets(payload.UserIDs)...)
	case kindSocketEvent:
		return h.sendStoredEvent(ctx, connection, payload)
	case kindSessionRevoked:
		h.closeSessionSockets(payload)
		return nil
	default:
		return fmt.Errorf("unknown notification kind %q", payload.Kind)
	}
}

func (h *Hub) sendStoredEvent(ctx context.Context, connection *pgx.Conn, payload notification) error {
	sockets := h.listUserSockets(payload.UserIDs)
	index := slices.IndexFunc(sockets, func(socket *Socket) bool { return socket.SocketID == payload.SocketID })
	if index == -1 {
		return nil
	}
	var data []byte
	err := connection.QueryRow(ctx, `DELETE FROM socket_events WHERE id = $1 RETURNING event`, payload.EventID).Scan(&data)
	if err != nil {
		return fmt.Errorf("read stored event %s: %w", payload.EventID, err)
	}
	sockets[index].enqueueData(data)
	return nil
}

func (h *Hub) closeSessionSockets(payload notification) {
	for _, socket := range h.listUserSockets(payload.UserIDs) {
		if socket.sessionID == payload.SessionID {
			socket.cancel(errSessionRevoked)
		}
	}
}

func sendEvent(event openapi.ServerEvent, sockets ...*Socket) error {
	data, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event %s: %w", event.Type, err)
	}
	for _, socket := range sockets {
		socket.enqueueData(data)
	}
	return nil
}
