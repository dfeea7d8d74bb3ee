package main

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// seedTracking is deterministic: its random source has a fixed seed, and its dates are relative to today.
func (s seeder) seedTracking(ctx context.Context) error {
	random := rand.New(rand.NewPCG(1, 2))
	today := time.Date(s.now.Year(), s.now.Month(), s.now.Day(), 0, 0, 0, 0, time.UTC)

	// Each last length counts the elapsed days of an unfinished cycle: the member is on day 17.
	memberDays := generateDays(random, today, []int{29, 27, 28, 31, 28, 27, 30, 29, 16})
	magnesium := buildTreatment("Magnesium", "300 mg", openapi.TreatmentScheduleDaily, today.AddDate(0, 0, -210))
	magnesium.Active = new(false)
	magnesium.EndDate.Set(buildCalendarDate(today.AddDate(0, 0, -130)))
	iron := buildTreatment("Ferrous sulfate", "200 mg", openapi.TreatmentScheduleDaily, today.AddDate(0, 0, -100))
	iron.ReminderTime.Set("08:00")
	ibuprofen := buildTreatment("Ibuprofen", "400 mg", openapi.TreatmentScheduleAsNeeded, memberDays[0].Date.Time)
	if err := s.saveHistory(ctx, random, memberUserID, memberDays, ibuprofen, iron, magnesium); err != nil {
		return err
	}

	lapsedDays := generateDays(random, today.AddDate(0, 0, -10), []int{30, 31, 29, 24})
	paracetamol := buildTreatment("Paracetamol", "1 g", openapi.TreatmentScheduleAsNeeded, lapsedDays[0].Date.Time)
	return s.saveHistory(ctx, random, lapsedUserID, lapsedDays, paracetamol)
}

func (s seeder) saveHistory(
	ctx context.Context, random *rand.Rand, userID uuid.UUID, days []openapi.CycleDayChange, treatments ...openapi.TreatmentChange,
) error {
	var doses []openapi.TreatmentLogChange
	for _, treatment := range treatments {
		for _, day := range days {
			if isDoseTaken(random, treatment, day) {
				doses = append(doses, openapi.TreatmentLogChange{
					TreatmentID: treatment.ID, Date: day.Date, UpdatedAt: day.UpdatedAt, Taken: true, Dose: *treatment.Dose,
				})
			}
		}
	}
	return errors.Join(
		requireAccepted(s.Tracking.SaveCycleDays(ctx, userID, days)),
		requireAccepted(s.Tracking.SaveTreatments(ctx, userID, treatments)),
		requireAccepted(s.Tracking.SaveTreatmentLogs(ctx, userID, doses)))
}

func requireAccepted(results []openapi.ChangeResult, err error) error {
	for index, result := range results {
		if result.Status == openapi.ChangeStatusRejected {
			return fmt.Errorf("seed change %d was rejected with %s", index, *result.Code)
		}
	}
	return err
}

func isDoseTaken(random *rand.Rand, treatment openapi.TreatmentChange, day openapi.CycleDayChange) bool {
	hasEnded := treatment.EndDate.IsSpecified() && day.Date.Time.After(treatment.EndDate.MustGet().Time)
	if hasEnded || day.Date.Time.Before(treatment.StartDate.Time) {
		return false
	}
	if *treatment.Schedule == openapi.TreatmentScheduleAsNeeded {
		return day.Pain.MustGet() >= limitingPain
	}
	return random.IntN(100) < 92
}

func buildTreatment(name, dose string, schedule openapi.TreatmentSchedule, startDate time.Time) openapi.TreatmentChange {
	return openapi.TreatmentChange{
		ID: uuid.New(), UpdatedAt: startDate, Name: &name, Dose: &dose, Schedule: &schedule,
		Active: new(true), StartDate: new(buildCalendarDate(startDate)),
	}
}

func buildCalendarDate(date time.Time) openapi.CalendarDate {
	return openapi.CalendarDate{Time: date, Valid: true}
}
