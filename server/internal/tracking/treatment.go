package tracking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"avens/server/internal/openapi"
)

// ListTreatments returns the treatments changed after sinceVersion, by start date.
func (s *Service) ListTreatments(ctx context.Context, userID uuid.UUID, sinceVersion int64) (openapi.TreatmentList, error) {
	treatments, syncVersion, err := listChangedRows(ctx, s.Pool, userID, sinceVersion, scanTreatment, `
		SELECT id, name, dose, schedule, active, start_date,
			end_date, end_date_updated_at IS NOT NULL,
			weekday, weekday_updated_at IS NOT NULL,
			reminder_time, reminder_time_updated_at IS NOT NULL, nullif(is_deleted, false)
		FROM treatments WHERE user_id = $1 AND sync_version > $2 ORDER BY start_date, id`)
	return openapi.TreatmentList{Treatments: treatments, SyncVersion: syncVersion}, err
}

func scanTreatment(row pgx.CollectableRow) (openapi.Treatment, error) {
	var (
		treatment                               openapi.Treatment
		endDate                                 pgtype.Date
		weekday                                 pgtype.Int4
		reminderTime                            pgtype.Text
		hasEndDate, hasWeekday, hasReminderTime bool
	)
	err := row.Scan(&treatment.ID, &treatment.Name, &treatment.Dose, &treatment.Schedule, &treatment.Active, &treatment.StartDate,
		&endDate, &hasEndDate, &weekday, &hasWeekday, &reminderTime, &hasReminderTime, &treatment.IsDeleted)
	treatment.EndDate = buildField(endDate, endDate.Valid, hasEndDate)
	treatment.Weekday = buildField(int(weekday.Int32), weekday.Valid, hasWeekday)
	treatment.ReminderTime = buildField(reminderTime.String, reminderTime.Valid, hasReminderTime)
	return treatment, err
}

// SaveTreatments applies inputs in order and returns one result for each. An input that lacks a
// required field creates nothing: if its id is unknown, it is rejected with not_found.
func (s *Service) SaveTreatments(ctx context.Context, userID uuid.UUID, inputs []openapi.TreatmentChange) ([]openapi.ChangeResult, error) {
	changes := make([]change, len(inputs))
	for index, input := range inputs {
		changes[index] = change{
			updatedAt:         input.UpdatedAt,
			texts:             []*string{input.Name, input.Dose},
			needsSubscription: !isRemovalOnly(input),
			queueWrite: func(batch *pgx.Batch, updatedAt time.Time) *pgx.QueuedQuery {
				write := queueTreatmentWrite(batch, userID, input, updatedAt)
				queueErasureIfDeleted(batch, userID, input.ID)
				return write
			},
		}
	}
	return s.saveChanges(ctx, userID, changes)
}

// isRemovalOnly reports whether input at most stops the treatment, deletes it or removes its reminder.
func isRemovalOnly(input openapi.TreatmentChange) bool {
	isEdit := input.Name != nil || input.Dose != nil || input.Schedule != nil || input.StartDate != nil ||
		input.Weekday.IsSpecified() || hasValue(input.ReminderTime)
	isRestart := (input.Active != nil && *input.Active) || input.EndDate.IsNull()
	return !isEdit && !isRestart
}

func hasRequiredFields(input openapi.TreatmentChange) bool {
	return input.Name != nil && input.Dose != nil && input.Schedule != nil && input.Active != nil && input.StartDate != nil
}

func queueTreatmentWrite(batch *pgx.Batch, userID uuid.UUID, input openapi.TreatmentChange, updatedAt time.Time) *pgx.QueuedQuery {
	if hasRequiredFields(input) {
		// The UPDATE below sets the version, the timestamps and the optional fields of a new row.
		batch.Queue(`
			INSERT INTO treatments (user_id, id, sync_version, name, dose, schedule, active, start_date)
			VALUES ($1, $2, 0, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
			userID, input.ID, input.Name, input.Dose, input.Schedule, input.Active, input.StartDate)
	}
	return batch.Queue(`
		UPDATE treatments SET
			sync_version = (SELECT sync_version FROM users WHERE id = $1),
			name = select_latest_value(name, name_updated_at, $3, $4),
			name_updated_at = greatest(name_updated_at, $4),
			dose = select_latest_value(dose, dose_updated_at, $5, $6),
			dose_updated_at = greatest(dose_updated_at, $6),
			schedule = select_latest_value(schedule, schedule_updated_at, $7, $8),
			schedule_updated_at = greatest(schedule_updated_at, $8),
			active = select_latest_value(active, active_updated_at, $9, $10),
			active_updated_at = greatest(active_updated_at, $10),
			start_date = select_latest_value(start_date, start_date_updated_at, $11, $12),
			start_date_updated_at = greatest(start_date_updated_at, $12),
			end_date = select_latest_value(end_date, end_date_updated_at, $13, $14),
			end_date_updated_at = greatest(end_date_updated_at, $14),
			weekday = select_latest_value(weekday, weekday_updated_at, $15, $16),
			weekday_updated_at = greatest(weekday_updated_at, $16),
			reminder_time = select_latest_value(reminder_time, reminder_time_updated_at, $17, $18),
			reminder_time_updated_at = greatest(reminder_time_updated_at, $18),
			is_deleted = is_deleted OR coalesce($19, false)
		WHERE user_id = $1 AND id = $2`,
		userID, input.ID,
		input.Name, stampField(input.Name != nil, updatedAt),
		input.Dose, stampField(input.Dose != nil, updatedAt),
		input.Schedule, stampField(input.Schedule != nil, updatedAt),
		input.Active, stampField(input.Active != nil, updatedAt),
		input.StartDate, stampField(input.StartDate != nil, updatedAt),
		getValue(input.EndDate), stampField(input.EndDate.IsSpecified(), updatedAt),
		getValue(input.Weekday), stampField(input.Weekday.IsSpecified(), updatedAt),
		getValue(input.ReminderTime), stampField(input.ReminderTime.IsSpecified(), updatedAt),
		input.IsDeleted)
}

// queueErasureIfDeleted follows every write, so that an edit from a device that has not seen the
// deletion is accepted without restoring anything.
func queueErasureIfDeleted(batch *pgx.Batch, userID, treatmentID uuid.UUID) {
	batch.Queue(`
		WITH deleted AS (
			UPDATE treatments SET name = 'Deleted', dose = '', active = false, reminder_time = NULL
			WHERE user_id = $1 AND id = $2 AND is_deleted RETURNING id, sync_version
		)
		UPDATE treatment_logs SET taken = false, dose = '', sync_version = deleted.sync_version
		FROM deleted WHERE treatment_id = deleted.id`, userID, treatmentID)
}
