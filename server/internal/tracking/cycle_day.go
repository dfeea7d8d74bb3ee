package tracking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"avens/server/internal/openapi"
)

// ListCycleDays returns the days changed after sinceVersion, oldest first.
func (s *Service) ListCycleDays(ctx context.Context, userID uuid.UUID, sinceVersion int64) (openapi.CycleDayList, error) {
	days, syncVersion, err := listChangedRows(ctx, s.Pool, userID, sinceVersion, scanCycleDay, `
		SELECT date, symptoms, pain_locations,
			flow, flow_updated_at IS NOT NULL,
			pain, pain_updated_at IS NOT NULL,
			activity_impact, activity_impact_updated_at IS NOT NULL,
			note, note_updated_at IS NOT NULL,
			greatest(flow_updated_at, pain_updated_at, symptoms_updated_at, pain_locations_updated_at,
				activity_impact_updated_at, note_updated_at)
		FROM cycle_days WHERE user_id = $1 AND sync_version > $2 ORDER BY date`)
	return openapi.CycleDayList{CycleDays: days, SyncVersion: syncVersion}, err
}

// scanCycleDay scans into basic types: pgx fills a named type by reflection, several times more slowly.
func scanCycleDay(row pgx.CollectableRow) (openapi.CycleDay, error) {
	var columns struct {
		date                                 pgtype.Date
		symptoms, painLocations              []string
		flow, impact, note                   pgtype.Text
		pain                                 pgtype.Int4
		hasFlow, hasPain, hasImpact, hasNote bool
		updatedAt                            *time.Time
	}
	err := row.Scan(&columns.date, &columns.symptoms, &columns.painLocations, &columns.flow, &columns.hasFlow,
		&columns.pain, &columns.hasPain, &columns.impact, &columns.hasImpact, &columns.note, &columns.hasNote, &columns.updatedAt)
	return openapi.CycleDay{
		Date:           columns.date,
		Symptoms:       convertItems[openapi.Symptom](columns.symptoms),
		PainLocations:  convertItems[openapi.PainLocation](columns.painLocations),
		Flow:           buildField(openapi.Flow(columns.flow.String), columns.flow.Valid, columns.hasFlow),
		Pain:           buildField(int(columns.pain.Int32), columns.pain.Valid, columns.hasPain),
		ActivityImpact: buildField(openapi.ActivityImpact(columns.impact.String), columns.impact.Valid, columns.hasImpact),
		Note:           buildField(columns.note.String, columns.note.Valid, columns.hasNote),
		UpdatedAt:      columns.updatedAt,
	}, err
}

// SaveCycleDays applies inputs in order and returns one result for each.
func (s *Service) SaveCycleDays(ctx context.Context, userID uuid.UUID, inputs []openapi.CycleDayChange) ([]openapi.ChangeResult, error) {
	changes := make([]change, len(inputs))
	for index, input := range inputs {
		changes[index] = change{
			updatedAt:         input.UpdatedAt,
			date:              &input.Date,
			texts:             []*string{getValue(input.Note)},
			needsSubscription: !isClearOnly(input),
			queueWrite: func(batch *pgx.Batch, updatedAt time.Time) *pgx.QueuedQuery {
				return queueCycleDayWrite(batch, userID, input, updatedAt)
			},
		}
	}
	return s.saveChanges(ctx, userID, changes)
}

func isClearOnly(input openapi.CycleDayChange) bool {
	note := getValue(input.Note)
	return !hasValue(input.Flow) && !hasValue(input.Pain) && !hasValue(input.ActivityImpact) &&
		!hasItems(input.Symptoms) && !hasItems(input.PainLocations) && (note == nil || *note == "")
}

func queueCycleDayWrite(batch *pgx.Batch, userID uuid.UUID, input openapi.CycleDayChange, updatedAt time.Time) *pgx.QueuedQuery {
	return batch.Queue(`
		INSERT INTO cycle_days AS stored (user_id, date, sync_version,
			flow, flow_updated_at, pain, pain_updated_at, symptoms, symptoms_updated_at,
			pain_locations, pain_locations_updated_at, activity_impact, activity_impact_updated_at, note, note_updated_at)
		VALUES ($1, $2, (SELECT sync_version FROM users WHERE id = $1), $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
		ON CONFLICT (user_id, date) DO UPDATE SET
			sync_version = excluded.sync_version,
			flow = select_latest_value(stored.flow, stored.flow_updated_at, $3, $4),
			flow_updated_at = greatest(stored.flow_updated_at, $4),
			pain = select_latest_value(stored.pain, stored.pain_updated_at, $5, $6),
			pain_updated_at = greatest(stored.pain_updated_at, $6),
			symptoms = select_latest_value(stored.symptoms, stored.symptoms_updated_at, $7, $8),
			symptoms_updated_at = greatest(stored.symptoms_updated_at, $8),
			pain_locations = select_latest_value(stored.pain_locations, stored.pain_locations_updated_at, $9, $10),
			pain_locations_updated_at = greatest(stored.pain_locations_updated_at, $10),
			activity_impact = select_latest_value(stored.activity_impact, stored.activity_impact_updated_at, $11, $12),
			activity_impact_updated_at = greatest(stored.activity_impact_updated_at, $12),
			note = select_latest_value(stored.note, stored.note_updated_at, $13, $14),
			note_updated_at = greatest(stored.note_updated_at, $14)`,
		userID, input.Date,
		getValue(input.Flow), stampField(input.Flow.IsSpecified(), updatedAt),
		getValue(input.Pain), stampField(input.Pain.IsSpecified(), updatedAt),
		input.Symptoms, stampField(input.Symptoms != nil, updatedAt),
		input.PainLocations, stampField(input.PainLocations != nil, updatedAt),
		getValue(input.ActivityImpact), stampField(input.ActivityImpact.IsSpecified(), updatedAt),
		getValue(input.Note), stampField(input.Note.IsSpecified(), updatedAt))
}
