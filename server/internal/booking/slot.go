package booking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

const (
	slotDurationMin = 30
	// defaultScheduleLookback covers the whole of today in any time zone.
	defaultScheduleLookback = 24 * time.Hour
)

// selectSlots reports a hold that has expired at $1 as open, whether or not the job has run.
const selectSlots = `
	SELECT s.id, s.midwife_id, ` + MidwifeNameColumn + `, s.mode, s.centre_id, s.starts_at, s.duration_min,
		CASE WHEN s.held_until <= $1 THEN 'open' ELSE s.status END AS status
	FROM slots s JOIN users m ON m.id = s.midwife_id`

// ListSlots returns the bookable slots to a patient and her own slots to a midwife, earliest first.
func (s *Service) ListSlots(ctx context.Context, userID uuid.UUID, role openapi.Role, filter openapi.ListSlotsParams) ([]openapi.Slot, error) {
	now := s.Clock.Now()
	if filter.From == nil {
		filter.From = new(now.Add(-defaultScheduleLookback))
	}
	// An unnamed statement is planned for its arguments; the generic plan is several times slower.
	arguments := []any{pgx.QueryExecModeCacheDescribe, now, filter.From, filter.To, filter.Mode, filter.CentreID, maxListLength}
	// The subquery hides the role's statistics: the planner would infer that few slots belong to a
	// midwife, and sort the whole table instead of reading the start of the index.
	condition := `s.starts_at > $1 AND s.status <> 'booked' AND (s.status = 'open' OR s.held_until <= $1) AND (SELECT m.role = 'midwife')`
	if role == openapi.RoleMidwife {
		condition, arguments = `s.midwife_id = $7`, append(arguments, userID)
	}
	rows, err := s.Pool.Query(ctx, selectSlots+`
		WHERE `+condition+` AND s.starts_at >= $2 AND s.starts_at < coalesce($3, timestamptz 'infinity')
			AND ($4::text IS NULL OR s.mode = $4) AND ($5::uuid IS NULL OR s.centre_id = $5)
		ORDER BY s.starts_at, s.id LIMIT $6`, arguments...)
	if err != nil {
		return nil, fmt.Errorf("list slots for user %s: %w", userID, err)
	}
	return collectSlots(rows)
}

// collectSlots reads rows of selectSlots. It reuses one scan target of basic types, which pgx fills
// without reflection.
func collectSlots(rows pgx.Rows) ([]openapi.Slot, error) {
	var slot openapi.Slot
	columns := []any{
		(*[16]byte)(&slot.ID), (*[16]byte)(&slot.MidwifeID), &slot.MidwifeName, (*string)(&slot.Mode),
		&slot.CentreID, &slot.StartsAt, &slot.DurationMin, (*string)(&slot.Status),
	}
	slots := []openapi.Slot{}
	_, err := pgx.ForEachRow(rows, columns, func() error {
		slots = append(slots, slot)
		return nil
	})
	return slots, err
}

// CreateSlots publishes all of inputs or none. A slot that is already stored is returned unchanged.
func (s *Service) CreateSlots(ctx context.Context, midwifeID uuid.UUID, inputs []openapi.SlotInput) ([]openapi.Slot, error) {
	now := s.Clock.Now()
	var slots []openapi.Slot
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		if err := postgres.LockUser(ctx, tx, midwifeID); err != nil {
			return err
		}
		var slotIDs []uuid.UUID
		for _, input := range inputs {
			if err := insertSlot(ctx, tx, midwifeID, input, now); err != nil {
				return err
			}
			slotIDs = append(slotIDs, input.ID)
		}
		slots, err = postgres.QueryAll[openapi.Slot](ctx, tx, selectSlots+` WHERE s.id = ANY($2) ORDER BY s.starts_at`, now, slotIDs)
		if err != nil {
			return err
		}
		return publishSlotEvent(ctx, tx, openapi.ServerEventTypeSlotReleased, slotIDs...)
	})
	if err != nil {
		return nil, fmt.Errorf("create slots of midwife %s: %w", midwifeID, err)
	}
	return slots, nil
}

func insertSlot(ctx context.Context, tx pgx.Tx, midwifeID uuid.UUID, input openapi.SlotInput, now time.Time) error {
	var isStored, hasOverlap bool
	err := tx.QueryRow(ctx, `
		SELECT
			EXISTS (SELECT FROM slots
				WHERE id = $1 AND midwife_id = $2 AND mode = $3 AND centre_id IS NOT DISTINCT FROM $4 AND starts_at = $5),
			EXISTS (SELECT FROM slots
				WHERE id <> $1 AND midwife_id = $2 AND starts_at > $5 - $6::interval AND starts_at < $5 + $6::interval)`,
		input.ID, midwifeID, input.Mode, input.CentreID, input.StartsAt, slotDurationMin*time.Minute).Scan(&isStored, &hasOverlap)
	switch {
	case err != nil:
		return fmt.Errorf("check slot %s: %w", input.ID, err)
	case isStored:
		return nil
	case (input.Mode == openapi.ConsultationModeCentre) != (input.CentreID != nil):
		return problem.New(openapi.ErrorCodeInvalidValue, "slot %s: centreId must be present exactly when mode is centre", input.ID)
	case !input.StartsAt.After(now):
		return problem.New(openapi.ErrorCodeSlotInPast, "slot %s: startsAt has passed", input.ID)
	case input.StartsAt.After(now.AddDate(1, 0, 0)):
		return problem.New(openapi.ErrorCodeInvalidValue, "slot %s: startsAt is more than a year away", input.ID)
	case hasOverlap:
		return problem.New(openapi.ErrorCodeSlotOverlap, "slot %s overlaps another slot", input.ID)
	}

	_, err = tx.Exec(ctx, `
		INSERT INTO slots (id, midwife_id, mode, centre_id, starts_at, duration_min) VALUES ($1, $2, $3, $4, $5, $6)`,
		input.ID, midwifeID, input.Mode, input.CentreID, input.StartsAt, slotDurationMin)
	switch {
	case postgres.ViolatesConstraint(err, "slots_pkey"):
		return problem.New(openapi.ErrorCodeIDConflict, "id %s names another slot", input.ID)
	case postgres.ViolatesConstraint(err, "slots_centre_id_fkey"):
		return problem.New(openapi.ErrorCodeInvalidValue, "centre %s does not exist", input.CentreID)
	default:
		return err
	}
}

// DeleteSlot removes one of the midwife's open slots.
func (s *Service) DeleteSlot(ctx context.Context, midwifeID, slotID uuid.UUID) error {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, midwifeID); err != nil {
			return err
		}
		slot, err := postgres.QueryOne[openapi.Slot](ctx, tx,
			selectSlots+` WHERE s.id = $2 AND s.midwife_id = $3 FOR UPDATE OF s`, s.Clock.Now(), slotID, midwifeID)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return problem.New(openapi.ErrorCodeNotFound, "slot %s does not exist", slotID)
		case err != nil:
			return err
		case slot.Status != openapi.SlotStatusOpen:
			return problem.New(openapi.ErrorCodeSlotNotOpen, "slot %s is %s", slotID, slot.Status)
		default:
			return removeSlots(ctx, tx, `id = $1`, slotID)
		}
	})
	if err != nil {
		return fmt.Errorf("delete slot %s: %w", slotID, err)
	}
	return nil
}
