package call

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha1"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/booking"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// IssueAccess returns the call channel to a participant of the appointment inside its join window.
func (s *Service) IssueAccess(ctx context.Context, userID, appointmentID uuid.UUID) (openapi.CallAccess, error) {
	var status openapi.AppointmentStatus
	var startsAt time.Time
	var callChannel *string
	err := s.Pool.QueryRow(ctx, `
		SELECT status, starts_at, call_channel FROM appointments a WHERE `+booking.ParticipantCondition+` AND id = $2`,
		userID, appointmentID).Scan(&status, &startsAt, &callChannel)

	switch now := s.Clock.Now(); {
	case err != nil:
		return openapi.CallAccess{}, fmt.Errorf("read appointment %s: %w", appointmentID, err)
	case status != openapi.AppointmentStatusBooked:
		return openapi.CallAccess{}, problem.New(openapi.ErrorCodeAppointmentNotBooked, "appointment %s has status %s", appointmentID, status)
	case callChannel == nil:
		return openapi.CallAccess{}, problem.New(openapi.ErrorCodeCallNotOpen, "appointment %s has mode centre", appointmentID)
	case now.Before(startsAt.Add(-booking.JoinOpensBefore)) || now.After(startsAt.Add(booking.JoinClosesAfter)):
		return openapi.CallAccess{}, problem.New(openapi.ErrorCodeCallNotOpen, "appointment %s is outside its join window", appointmentID)
	}
	return openapi.CallAccess{CallChannel: *callChannel, IceServers: s.buildIceServers(startsAt.Add(channelLifetime))}, nil
}

// buildIceServers follows coturn's use-auth-secret scheme. The username is random because TURN
// sends it unencrypted and the relay logs it.
func (s *Service) buildIceServers(expiresAt time.Time) []openapi.IceServer {
	if len(s.TURN.URLs) == 0 {
		return []openapi.IceServer{}
	}
	username := fmt.Sprintf("%d:%s", expiresAt.Unix(), rand.Text())
	return []openapi.IceServer{{Urls: s.TURN.URLs, Username: &username, Credential: new(signTURNUsername(s.TURN.Secret, username))}}
}

func signTURNUsername(secret, username string) string {
	mac := hmac.New(sha1.New, []byte(secret))
	mac.Write([]byte(username))
	return base64.StdEncoding.EncodeToString(mac.Sum(nil))
}
