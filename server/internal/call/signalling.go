package call

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/realtime"
)

// HandleMessage implements realtime.Handler.
func (s *Service) HandleMessage(ctx context.Context, socket *realtime.Socket, message openapi.ClientMessage) error {
	switch message.Type {
	case openapi.ClientMessageTypeJoinCall:
		return s.joinCall(ctx, socket, message.CallChannel)
	case openapi.ClientMessageTypeLeaveCall:
		return s.leaveCalls(ctx, socket, &message.CallChannel)
	case openapi.ClientMessageTypeCallSignal:
		return s.relaySignal(ctx, socket, message)
	default:
		return fmt.Errorf("message type %s has no handler", message.Type)
	}
}

// relaySignal discards the signal unless both socket and the other participant are in the call.
func (s *Service) relaySignal(ctx context.Context, socket *realtime.Socket, message openapi.ClientMessage) error {
	recipient, err := postgres.QueryOne[realtime.Address](ctx, s.Pool, `
		SELECT recipient.user_id, recipient.socket_id
		FROM appointments a
		JOIN call_participants sender ON sender.appointment_id = a.id
		JOIN call_participants recipient ON recipient.appointment_id = a.id AND recipient.user_id <> sender.user_id
		WHERE a.call_channel = $1 AND a.status = 'booked' AND sender.socket_id = $2`, message.CallChannel, socket.SocketID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find recipient for socket %s: %w", socket.SocketID, err)
	}
	event := openapi.ServerEvent{Type: openapi.ServerEventTypeCallSignal, CallChannel: &message.CallChannel, Payload: message.Payload}
	return realtime.PublishToSocket(ctx, s.Pool, event, recipient)
}
