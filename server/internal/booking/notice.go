package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/mail"
	"avens/server/internal/postgres"
)

const (
	// noticeBatchSize keeps a run within the job timeout when every delivery times out.
	noticeBatchSize  = 25
	noticeRetryDelay = 5 * time.Minute
	noticeLifetime   = 24 * time.Hour
)

type noticeKind string

const (
	noticeBooked      noticeKind = "booked"
	noticeRescheduled noticeKind = "rescheduled"
	noticeCancelled   noticeKind = "cancelled"
)

// noticeMessages name no person, profession, reason or condition, since an inbox can be shared.
var noticeMessages = map[noticeKind]mail.Message{
	noticeBooked: {
		Subject: "You have a new appointment",
		Body:    "An appointment has been booked with you.\n\nOpen Avens to see the details.\n",
	},
	noticeRescheduled: {
		Subject: "An appointment has moved",
		Body:    "One of your appointments has moved to another time.\n\nOpen Avens to see the details.\n",
	},
	noticeCancelled: {
		Subject: "An appointment was cancelled",
		Body:    "One of your appointments has been cancelled.\n\nOpen Avens to see the details.\n",
	},
}

type pendingNotice struct {
	ID    int64
	Kind  noticeKind
	Email string
}

// enqueueNotice writes to the outbox, so that a request never waits for SMTP.
func enqueueNotice(ctx context.Context, tx pgx.Tx, recipientID uuid.UUID, kind noticeKind, now time.Time) error {
	_, err := tx.Exec(ctx, `INSERT INTO booking_notices (user_id, kind, created_at, next_attempt_at) VALUES ($1, $2, $3, $3)`,
		recipientID, kind, now)
	if err != nil {
		return fmt.Errorf("enqueue notice for user %s: %w", recipientID, err)
	}
	return nil
}

// sendNotices delivers the due notices, and retries each failed one until noticeLifetime ends.
func (s *Service) sendNotices(ctx context.Context) error {
	now := s.Clock.Now()
	if _, err := s.Pool.Exec(ctx, `DELETE FROM booking_notices WHERE created_at < $1`, now.Add(-noticeLifetime)); err != nil {
		return fmt.Errorf("delete expired notices: %w", err)
	}
	notices, err := postgres.QueryAll[pendingNotice](ctx, s.Pool, `
		SELECT n.id, n.kind, u.email FROM booking_notices n JOIN users u ON u.id = n.user_id
		WHERE n.next_attempt_at <= $1 AND u.email IS NOT NULL
		ORDER BY n.next_attempt_at, n.id LIMIT $2`, now, noticeBatchSize)
	if err != nil {
		return fmt.Errorf("list due notices: %w", err)
	}
	for _, notice := range notices {
		if err := s.sendNotice(ctx, notice); err != nil {
			return fmt.Errorf("record delivery attempt of notice %d: %w", notice.ID, err)
		}
	}
	return nil
}

func (s *Service) sendNotice(ctx context.Context, notice pendingNotice) error {
	message := noticeMessages[notice.Kind]
	message.To = notice.Email
	if sendErr := s.Mailer.SendMessage(ctx, message); sendErr != nil {
		s.Logger.WarnContext(ctx, "notice delivery failed", "noticeId", notice.ID, "error", sendErr)
		_, err := s.Pool.Exec(ctx, `UPDATE booking_notices SET next_attempt_at = $2 WHERE id = $1`,
			notice.ID, s.Clock.Now().Add(noticeRetryDelay))
		return err
	}
	_, err := s.Pool.Exec(ctx, `DELETE FROM booking_notices WHERE id = $1`, notice.ID)
	return err
}
