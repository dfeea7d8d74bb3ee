package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

// The trigger notify_session_revoked repeats notificationChannel and kindSessionRevoked.
const notificationChannel = "realtime"

type notificationKind string

const (
	kindBroadcast      notificationKind = "broadcast"
	kindUserEvent      notificationKind = "user_event"
	kindSocketEvent    notificationKind = "socket_event"
	kindSessionRevoked notificationKind = "session_revoked"
)

// notification is a NOTIFY payload. Any database user can LISTEN, so it carries ids only.
type notification struct {
	Kind      notificationKind    `json:"kind"`
	Event     openapi.ServerEvent `json:"event,omitzero"`
	UserIDs   []uuid.UUID         `json:"userIds,omitzero"`
	SessionID uuid.UUID           `json:"sessionId,omitzero"`
	SocketID  uuid.UUID           `json:"socketId,omitzero"`
	EventID   uuid.UUID           `json:"eventId,omitzero"`
}

// PublishToUsers sends event to the sockets of userIDs on every replica when db's transaction
// commits. The event must carry ids only.
func PublishToUsers(ctx context.Context, db postgres.Querier, event openapi.ServerEvent, userIDs ...uuid.UUID) error {
	return sendNotification(ctx, db, notification{Kind: kindUserEvent, Event: event, UserIDs: userIDs})
}

// PublishToAll is PublishToUsers for every user.
func PublishToAll(ctx context.Context, db postgres.Querier, event openapi.ServerEvent) error {
	return sendNotification(ctx, db, notification{Kind: kindBroadcast, Event: event})
}

// PublishToSocket sends event to one socket on any replica when db's transaction commits. The
// event passes through a table, so it may be confidential or large.
func PublishToSocket(ctx context.Context, db postgres.Querier, event openapi.ServerEvent, address Address) error {
	data, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event %s: %w", event.Type, err)
	}
	eventID := uuid.New()
	if _, err := db.Exec(ctx, `INSERT INTO socket_events (id, event) VALUES ($1, $2)`, eventID, data); err != nil {
		return fmt.Errorf("store event for socket %s: %w", address.SocketID, err)
	}
	return sendNotification(ctx, db, notification{
		Kind: kindSocketEvent, UserIDs: []uuid.UUID{address.UserID}, SocketID: address.SocketID, EventID: eventID,
	})
}

// deleteUndeliveredEvents removes what PublishToSocket stored for sockets that had closed.
func (h *Hub) deleteUndeliveredEvents(ctx context.Context) error {
	_, err := h.pool.Exec(ctx, `DELETE FROM socket_events WHERE created_at < now() - interval '1 minute'`)
	return err
}

func sendNotification(ctx context.Context, db postgres.Querier, payload notification) error {
	if _, err := db.Exec(ctx, `SELECT pg_notify($1, $2::json::text)`, notificationChannel, payload); err != nil {
		return fmt.Errorf("send notification %s: %w", payload.Kind, err)
	}
	return nil
}
