package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/realtime"
)

// lockedCall is a call whose appointment row is locked, which serializes joining and leaving.
type lockedCall struct {
	appointment
	tx              pgx.Tx
	channel         string
	addressByUserID map[uuid.UUID]realtime.Address
}

func lockCall(ctx context.Context, tx pgx.Tx, appointmentID uuid.UUID) (lockedCall, error) {
	call := lockedCall{tx: tx, addressByUserID: map[uuid.UUID]realtime.Address{}}
	err := tx.QueryRow(ctx, `SELECT id, patient_id, midwife_id, call_channel FROM appointments WHERE id = $1 FOR NO KEY UPDATE`,
		appointmentID).Scan(&call.ID, &call.PatientID, &call.MidwifeID, &call.channel)
	if err != nil {
		return lockedCall{}, fmt.Errorf("lock appointment %s: %w", appointmentID, err)
	}
	addresses, err := postgres.QueryAll[realtime.Address](ctx, tx,
		`SELECT user_id, socket_id FROM call_participants WHERE appointment_id = $1`, appointmentID)
	if err != nil {
		return lockedCall{}, fmt.Errorf("list participants of appointment %s: %w", appointmentID, err)
	}
	for _, address := range addresses {
		call.addressByUserID[address.UserID] = address
	}
	return call, nil
}

func (c lockedCall) addParticipant(ctx context.Context, address realtime.Address) error {
	// A user takes part on one device: the latest replaces the previous one.
	if c.addressByUserID[address.UserID] != address {
		if err := c.publishInCall(ctx, openapi.ServerEventTypeCallRefused, address.UserID); err != nil {
			return err
		}
	}
	_, err := c.tx.Exec(ctx, `
		INSERT INTO call_participants (appointment_id, user_id, socket_id) VALUES ($1, $2, $3)
		ON CONFLICT (appointment_id, user_id) DO UPDATE SET socket_id = excluded.socket_id`, c.ID, address.UserID, address.SocketID)
	if err != nil {
		return fmt.Errorf("add user %s to call: %w", address.UserID, err)
	}
	c.addressByUserID[address.UserID] = address

	if err := c.publishPresence(ctx, openapi.ServerEventTypeParticipantJoined, c.getPeerID(address.UserID)); err != nil {
		return err
	}
	if len(c.addressByUserID) < 2 {
		return nil
	}
	// Its recipient makes the offer. It is always the patient, so that offers never collide.
	return c.publishInCall(ctx, openapi.ServerEventTypeParticipantJoined, c.PatientID)
}

func (c lockedCall) removeParticipant(ctx context.Context, address realtime.Address) error {
	// After a reconnection, the old socket can close later than the new one joins.
	if c.addressByUserID[address.UserID] != address {
		return nil
	}
	_, err := c.tx.Exec(ctx, `DELETE FROM call_participants WHERE appointment_id = $1 AND user_id = $2`, c.ID, address.UserID)
	if err != nil {
		return fmt.Errorf("remove user %s from call: %w", address.UserID, err)
	}
	peerID := c.getPeerID(address.UserID)
	if err := c.publishPresence(ctx, openapi.ServerEventTypeParticipantLeft, peerID); err != nil {
		return err
	}
	return c.publishInCall(ctx, openapi.ServerEventTypeParticipantLeft, peerID)
}

// publishPresence sends an event with appointmentId to every socket of userID.
func (c lockedCall) publishPresence(ctx context.Context, eventType openapi.ServerEventType, userID uuid.UUID) error {
	return realtime.PublishToUsers(ctx, c.tx, openapi.ServerEvent{Type: eventType, AppointmentID: &c.ID}, userID)
}

// publishInCall sends an event with callChannel to the socket that userID has in the call, if any.
func (c lockedCall) publishInCall(ctx context.Context, eventType openapi.ServerEventType, userID uuid.UUID) error {
	address, isPresent := c.addressByUserID[userID]
	if !isPresent {
		return nil
	}
	return realtime.PublishToSocket(ctx, c.tx, openapi.ServerEvent{Type: eventType, CallChannel: &c.channel}, address)
}
