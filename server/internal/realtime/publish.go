package realtime

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

const eventChannel = "server_event"

// eventNotification is a NOTIFY payload. Any database user can LISTEN, so it carries ids only.
type eventNotification struct {
	Event       openapi.ServerEvent `json:"event"`
	UserIDs     []uuid.UUID         `json:"userIds,omitempty"`
	IsBroadcast bool                `json:"isBroadcast,omitempty"`
}

// PublishToUsers sends event to the sockets of userIDs on every replica when db's transaction commits.
func PublishToUsers(ctx context.Context, db postgres.Querier, event openapi.ServerEvent, userIDs ...uuid.UUID) error {
	return Notify(ctx, db, eventChannel, eventNotification{Event: event, UserIDs: userIDs})
}

// PublishToAll sends event to every socket on every replica when db's transaction commits.
func PublishToAll(ctx context.Context, db postgres.Querier, event openapi.ServerEvent) error {
	return Notify(ctx, db, eventChannel, eventNotification{Event: event, IsBroadcast: true})
}

// Notify sends payload as JSON to the listeners of channel when db's transaction commits.
func Notify(ctx context.Context, db postgres.Querier, channel string, payload any) error {
	if _, err := db.Exec(ctx, `SELECT pg_notify($1, $2::json::text)`, channel, payload); err != nil {
		return fmt.Errorf("notify channel %s: %w", channel, err)
	}
	return nil
}
