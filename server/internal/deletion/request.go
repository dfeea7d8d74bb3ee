package deletion

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/postgres"
)

// isMidwifeCondition also matches a user who lost the role but still appears in patients' records.
const isMidwifeCondition = `(users.role = 'midwife'
	OR EXISTS (SELECT FROM appointments WHERE midwife_id = users.id)
	OR EXISTS (SELECT FROM record_accesses WHERE midwife_id = users.id))`

// RequestDeletion closes an account in one transaction. Its records are erased after erasureDelay.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.Booking.CloseSchedule(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.AppleAuth.DetachIdentity(ctx, tx, userID); err != nil {
			return err
		}

		var batch pgx.Batch
		batch.Queue(`DELETE FROM subscriptions WHERE user_id = $1`, userID)
		batch.Queue(`DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)`, userID)
		batch.Queue(`UPDATE users SET email = NULL, deletion_requested_at = $2 WHERE id = $1`, userID, s.Clock.Now())
		batch.Queue(`
			UPDATE users SET display_name = 'Former midwife', birth_year = NULL, country = NULL, consent_at = NULL,
				advice_opened_at = NULL, quiz_points = 0
			WHERE id = $1 AND `+isMidwifeCondition, userID)
		batch.Queue(`DELETE FROM sessions WHERE user_id = $1`, userID)
		return tx.SendBatch(ctx, &batch).Close()
	})
	if err != nil {
		return fmt.Errorf("request deletion of user %s: %w", userID, err)
	}
	return nil
}
