package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"
	_ "time/tzdata" // A developer's machine may have no zone database.

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/booking"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

const (
	scheduleDayCount = 14
	// followUpReason also identifies the joinable appointment of an earlier start.
	followUpReason = "Follow-up: I’d like to go through my ultrasound result."
)

func (s seeder) topUpCare(ctx context.Context) error {
	userIDs := []uuid.UUID{memberUserID, midwifeUserID, secondMidwifeUserID}
	var liveCount int
	err := s.Pool.QueryRow(ctx, `SELECT count(*) FROM users WHERE id = ANY($1) AND deletion_requested_at IS NULL`, userIDs).Scan(&liveCount)
	if err != nil {
		return fmt.Errorf("count test logins: %w", err)
	}
	if liveCount < len(userIDs) {
		s.logger.WarnContext(ctx, "slots and appointments are not topped up, because a test login was deleted; the -reset flag restores it")
		return nil
	}
	if err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return s.topUpJoinableAppointment(ctx, tx) }); err != nil {
		return fmt.Errorf("top up joinable appointment: %w", err)
	}
	return s.topUpSlots(ctx)
}

func (s seeder) topUpSlots(ctx context.Context) error {
	paris, err := time.LoadLocation("Europe/Paris")
	if err != nil {
		return err
	}
	shifts := []struct {
		midwifeID                 uuid.UUID
		centreID                  *uuid.UUID
		firstWeekday, lastWeekday time.Weekday
		startHour, endHour        int
	}{
		{midwifeUserID, nil, time.Monday, time.Saturday, 9, 11},
		{midwifeUserID, &parisCentreID, time.Monday, time.Friday, 14, 17},
		{secondMidwifeUserID, &lyonCentreID, time.Monday, time.Wednesday, 10, 12},
		{secondMidwifeUserID, &bordeauxCentreID, time.Friday, time.Saturday, 10, 12},
		{secondMidwifeUserID, nil, time.Monday, time.Friday, 17, 19},
	}
	for dayOffset := range scheduleDayCount + 1 {
		day := s.now.In(paris).AddDate(0, 0, dayOffset)
		for _, shift := range shifts {
			if day.Weekday() < shift.firstWeekday || day.Weekday() > shift.lastWeekday {
				continue
			}
			for minute := shift.startHour * 60; minute < shift.endHour*60; minute += 30 {
				startsAt := time.Date(day.Year(), day.Month(), day.Day(), 0, minute, 0, 0, paris)
				if err := s.createSlotIfFree(ctx, shift.midwifeID, buildSlotInput(startsAt, shift.centreID)); err != nil {
					return err
				}
			}
		}
	}
	return nil
}

func (s seeder) createSlotIfFree(ctx context.Context, midwifeID uuid.UUID, slot openapi.SlotInput) error {
	_, err := s.Booking.CreateSlots(ctx, midwifeID, []openapi.SlotInput{slot})
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	if isRefusal && (refusal.Code == openapi.ErrorCodeSlotOverlap || refusal.Code == openapi.ErrorCodeSlotInPast) {
		return nil
	}
	return err
}

// buildSlotInput returns a video slot for a nil centreID.
func buildSlotInput(startsAt time.Time, centreID *uuid.UUID) openapi.SlotInput {
	mode := openapi.ConsultationModeVideo
	if centreID != nil {
		mode = openapi.ConsultationModeCentre
	}
	return openapi.SlotInput{ID: uuid.New(), Mode: mode, CentreID: centreID, StartsAt: startsAt}
}

// topUpJoinableAppointment writes SQL because the start may have to be in the past, which the
// booking service refuses.
func (s seeder) topUpJoinableAppointment(ctx context.Context, tx pgx.Tx) error {
	earliestStart := s.now.Add(-booking.JoinClosesAfter + 5*time.Minute)
	var joinableCount, futureCount int
	err := tx.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE midwife_id = $2 AND mode = 'video' AND starts_at BETWEEN $3 AND $4),
			count(*) FILTER (WHERE starts_at > $5)
		FROM appointments WHERE patient_id = $1 AND status = 'booked'`,
		memberUserID, midwifeUserID, earliestStart, s.now.Add(booking.JoinOpensBefore), s.now).Scan(&joinableCount, &futureCount)
	if err != nil || joinableCount > 0 {
		return err
	}
	_, err = tx.Exec(ctx, `
		WITH expired AS (
			DELETE FROM appointments WHERE patient_id = $1 AND reason = $2 AND status = 'booked' AND note IS NULL RETURNING slot_id)
		DELETE FROM slots WHERE id IN (SELECT slot_id FROM expired)`, memberUserID, followUpReason)
	if err != nil {
		return err
	}

	// An appointment that has started does not count toward the limit of two.
	preferredStart := s.now.Truncate(5 * time.Minute)
	if futureCount == 0 {
		preferredStart = preferredStart.Add(booking.JoinOpensBefore)
	}
	// The nearest free start; a later one is used only when bookings fill the whole join window.
	var startsAt time.Time
	err = tx.QueryRow(ctx, `
		SELECT candidate FROM generate_series($2::timestamptz + interval '1 day', $3, interval '-5 minutes') candidate
		WHERE NOT EXISTS (SELECT FROM slots WHERE midwife_id = $1 AND status = 'booked'
			AND (starts_at, interval '30 minutes') OVERLAPS (candidate, interval '30 minutes'))
		ORDER BY candidate > $2, abs(extract(epoch FROM candidate - $2)) LIMIT 1`,
		midwifeUserID, preferredStart, earliestStart).Scan(&startsAt)
	if err != nil || (futureCount > 0 && startsAt.After(s.now)) {
		return err
	}

	slotID := uuid.New()
	var batch pgx.Batch
	batch.Queue(`
		DELETE FROM slots WHERE midwife_id = $1 AND (starts_at, interval '30 minutes') OVERLAPS ($2::timestamptz, interval '30 minutes')`,
		midwifeUserID, startsAt)
	batch.Queue(`INSERT INTO slots (id, midwife_id, mode, starts_at, status) VALUES ($1, $2, 'video', $3, 'booked')`,
		slotID, midwifeUserID, startsAt)
	batch.Queue(`
		INSERT INTO appointments (id, slot_id, patient_id, midwife_id, mode, starts_at, reason, call_channel, created_at)
		VALUES ($1, $2, $3, $4, 'video', $5, $6, $7, $8)`,
		uuid.New(), slotID, memberUserID, midwifeUserID, startsAt, followUpReason, rand.Text(), s.now.AddDate(0, 0, -4))
	return tx.SendBatch(ctx, &batch).Close()
}
