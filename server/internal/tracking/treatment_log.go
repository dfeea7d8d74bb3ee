package tracking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
)

// ListTreatmentLogs returns the doses changed after sinceVersion, oldest first.
func (s *Service) ListTreatmentLogs(ctx context.Context, userID uuid.UUID, sinceVersion int64) (openapi.TreatmentLogList, error) {
	logs, syncVersion, err := listChangedRows(ctx, s.Pool, userID, sinceVersion, scanTreatmentLog, `
		SELECT treatment_id, date, taken, dose FROM treatment_logs
		WHERE user_id = $1 AND sync_version > $2 ORDER BY date, treatment_id`)
	return openapi.TreatmentLogList{TreatmentLogs: logs, SyncVersion: syncVersion}, err
}

// scanTreatmentLog scans the id as bytes: pgx would format it as text for uuid.UUID to parse.
func scanTreatmentLog(row pgx.CollectableRow) (log openapi.TreatmentLog, err error) {
	err = row.Scan((*[16]byte)(&log.TreatmentID), &log.Date, &log.Taken, &log.Dose)
	return log, err
}

// SaveTreatmentLogs applies inputs in order and returns one result for each.
func (s *Service) SaveTreatmentLogs(ctx context.Context, userID uuid.UUID, inputs []openapi.TreatmentLogChange) ([]openapi.ChangeResult, error) {
	changes := make([]change, len(inputs))
	for index, input := range inputs {
		changes[index] = change{
			updatedAt:         input.UpdatedAt,
			date:              &input.Date,
			texts:             []*string{&input.Dose},
			needsSubscription: input.Taken,
			queueWrite: func(batch *pgx.Batch, updatedAt time.Time) *pgx.QueuedQuery {
				return queueTreatmentLogWrite(batch, userID, input, updatedAt)
			},
		}
	}
	return s.saveChanges(ctx, userID, changes)
}

func queueTreatmentLogWrite(batch *pgx.Batch, userID uuid.UUID, input openapi.TreatmentLogChange, updatedAt time.Time) *pgx.QueuedQuery {
	return batch.Queue(`
		INSERT INTO treatment_logs AS stored (user_id, treatment_id, sync_version, date, taken, dose, updated_at)
		SELECT user_id, id, (SELECT sync_version FROM users WHERE id = $1), $3,
			$4 AND NOT is_deleted, CASE WHEN is_deleted THEN '' ELSE $5 END, $6
		FROM treatments WHERE user_id = $1 AND id = $2
		ON CONFLICT (treatment_id, date) DO UPDATE SET
			sync_version = excluded.sync_version,
			taken = select_latest_value(stored.taken, stored.updated_at, excluded.taken, excluded.updated_at),
			dose = select_latest_value(stored.dose, stored.updated_at, excluded.dose, excluded.updated_at),
			updated_at = greatest(stored.updated_at, excluded.updated_at)`,
		userID, input.TreatmentID, input.Date, input.Taken, input.Dose, updatedAt)
}
